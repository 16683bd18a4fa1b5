import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { PagedGroup } from '../../ui/PagedGroup.js';
import { Section } from '../../ui/Section.js';
import { Text } from '../../ui/Text.js';
import { useAction } from '../../ui/useAction.js';
import { RECORDINGS_RESOURCE, revokeShare, useShareList } from '../api.js';

export function ShareList({ recordingId }) {
  return (
    <Section title="Shared with">
      <PagedGroup
        query={useShareList(recordingId)}
        moreLabel="Show more people"
        renderItem={(item) => <ShareRow recordingId={recordingId} share={item} />}
        errorTitle="The list didn't load"
        empty={<Text variant="caption">Nobody yet. Add email addresses above.</Text>}
      />
    </Section>
  );
}

function ShareRow({ recordingId, share }) {
  const { runAction, isPending } = useAction([RECORDINGS_RESOURCE]);
  const name = share.email ?? share.displayName;

  function confirmRevocation() {
    runAction({
      question: {
        title: 'Stop sharing?',
        message: `${name} will lose access, unless the recording is public or open to their organisation.`,
        confirmLabel: 'Stop sharing',
        destructive: true,
      },
      sendRequest: () => revokeShare(recordingId, share.id),
    });
  }

  return (
    <ListRow
      icon={share.email ? 'email-outline' : 'account-outline'}
      title={name}
      trailing={
        <IconButton
          icon="close"
          label={`Stop sharing with ${name}`}
          loading={isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
