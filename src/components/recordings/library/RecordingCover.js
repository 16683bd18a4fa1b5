import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { Badge } from '../../ui/Badge.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { CoverCard } from '../../ui/CoverCard.js';
import { RECORDING_STATES } from './recordingLabels.js';
import { RetryButton } from './RetryButton.js';

function getStatusBanner({ state, stopReason, failureReason }) {
  const bannersByState = {
    recording: {
      icon: 'record-circle-outline',
      tone: 'neutral',
      message: 'Still recording. Stop it from the menu in the session.',
    },
    processing: {
      icon: 'progress-clock',
      message: "We're preparing this recording, and will tell you when it's ready.",
    },
    failed: { icon: 'alert-circle-outline', tone: 'error', message: failureReason },
    ready: stopReason === 'interrupted' && {
      icon: 'information-outline',
      tone: 'neutral',
      message: 'This recording was interrupted, so it ends early.',
    },
  };
  return bannersByState[state];
}

/** The picture, the state and the main action of a recording. */
export function RecordingCover({ recording }) {
  const navigation = useNavigation();
  const banner = getStatusBanner(recording);
  const actionsByState = {
    ready: (
      <Button
        pill
        variant="onBrand"
        icon="play"
        label="Play"
        onPress={() => navigation.navigate('Playback', { recordingId: recording.id })}
      />
    ),
    failed: <RetryButton pill variant="onBrand" icon="refresh" recording={recording} />,
  };

  return (
    <>
      <CoverCard
        large
        imageUrl={recording.coverUrl}
        title={`Hosted by ${recording.hostName}`}
        subtitle={format(recording.startedAt, "EEE d MMM 'at' HH:mm")}
        badge={recording.state !== 'ready' && <Badge pill {...RECORDING_STATES[recording.state]} />}
        action={actionsByState[recording.state]}
      />
      {banner && <Banner {...banner} />}
    </>
  );
}
