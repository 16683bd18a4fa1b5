import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { isTemporaryError } from '../../data/apiError.js';
import { invalidateResources } from '../../data/queryClient.js';
import { formatCount, formatPeople } from '../../global/formatters.js';
import { RECORDINGS_RESOURCE } from '../recordings/api.js';
import { RECORDING_STATES, formatRecordingSummary } from '../recordings/library/recordingLabels.js';
import { usePrivateItemConfirmation } from '../recordings/library/usePrivateItemConfirmation.js';
import { Badge } from '../ui/Badge.js';
import { IconButton } from '../ui/IconButton.js';
import { ListRow } from '../ui/ListRow.js';
import { PagedGroup } from '../ui/PagedGroup.js';
import { Section } from '../ui/Section.js';
import { Thumbnail } from '../ui/Thumbnail.js';
import { useConfirm } from '../ui/useConfirm.js';
import { useToast } from '../ui/useToast.js';
import { shareWithAttendees, useEventRecordingsQuery } from './api.js';

/** The event's recordings that the user may watch. Most events have none, so it has no skeleton. */
export function EventRecordings({ event }) {
  const query = useEventRecordingsQuery(event.id);
  const hasFailed =
    event.state === 'ended' && !query.data && Boolean(query.error) && isTemporaryError(query.error);
  if (!query.data?.items.length && !hasFailed) return null;

  const renderItem = ({ recording, sharing }) => (
    <>
      <RecordingRow recording={recording} sharedCount={sharing?.sharedCount ?? 0} />
      {recording.state === 'ready' && sharing?.unsharedCount > 0 && (
        <ShareRow eventId={event.id} recording={recording} recipientCount={sharing.unsharedCount} />
      )}
    </>
  );

  return (
    <Section title="Recordings">
      <PagedGroup
        query={query}
        renderItem={renderItem}
        moreLabel="Show more recordings"
        errorTitle="Recordings didn't load"
      />
    </Section>
  );
}

function RecordingRow({ recording, sharedCount }) {
  const navigation = useNavigation();
  const params = { recordingId: recording.id };
  const isReady = recording.state === 'ready';
  const summary = formatRecordingSummary(recording);
  return (
    <ListRow
      leading={<Thumbnail imageUrl={recording.coverUrl} icon="record-circle-outline" />}
      title={recording.title}
      subtitle={
        sharedCount > 0
          ? `${summary}\nShared with ${formatCount(sharedCount, 'attendee')}`
          : summary
      }
      accessory={!isReady && <Badge {...RECORDING_STATES[recording.state]} />}
      trailing={
        isReady && (
          <IconButton
            variant="tint"
            icon="play"
            label={`Play ${recording.title}`}
            onPress={() => navigation.navigate('Playback', params)}
          />
        )
      }
      onPress={() => navigation.navigate('Recording', params)}
    />
  );
}

function ShareRow({ eventId, recording, recipientCount }) {
  const confirm = useConfirm();
  const sendSharingRequest = usePrivateItemConfirmation();
  const { showToast, showError } = useToast();

  async function shareRecording() {
    const isConfirmed = await confirm({
      title: `Share with ${formatCount(recipientCount, 'attendee')}?`,
      message: "They're notified, and can watch it from this event's page.",
      confirmLabel: 'Share',
    });
    const result =
      isConfirmed &&
      (await sendSharingRequest((options) => shareWithAttendees(eventId, recording.id, options)));
    if (!result) return;
    showToast(`Shared with ${formatCount(result.addedCount, 'attendee')}.`, { tone: 'success' });
    await invalidateResources([RECORDINGS_RESOURCE]);
  }

  const { mutate, isPending } = useMutation({ mutationFn: shareRecording, onError: showError });
  const people = formatPeople(recipientCount);
  return (
    <ListRow
      icon="share-variant-outline"
      title="Share with attendees"
      subtitle={recording.isLimitedToOrganisation ? `${people}, all in your organisation` : people}
      chevron={false}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
