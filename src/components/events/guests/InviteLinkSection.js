import { setStringAsync } from 'expo-clipboard';
import { useServices } from '../../../global/services.js';
import { sizes } from '../../../global/theme.js';
import { Button } from '../../ui/Button.js';
import { CardSkeleton } from '../../ui/CardSkeleton.js';
import { Grid } from '../../ui/Grid.js';
import { QueryState } from '../../ui/QueryState.js';
import { Section } from '../../ui/Section.js';
import { Text } from '../../ui/Text.js';
import { useAction } from '../../ui/useAction.js';
import { EVENTS_RESOURCE, resetInviteLink, useInviteLinkQuery } from '../api.js';
import { formatEventInviteMessage } from '../eventText.js';

const AUDIENCE_BY_VISIBILITY = {
  public: 'The link opens the event for anyone.',
  org: 'The link works only for members of your organisation.',
  private: 'Anyone with the link can see the event and RSVP, with a free account.',
};

const RESET_QUESTION = {
  title: 'Reset the link?',
  message: 'The old link stops working at once. People who have already RSVPed keep their place.',
  confirmLabel: 'Make a new link',
  destructive: true,
};

export function InviteLinkSection({ event }) {
  const { shareSheet } = useServices();
  const query = useInviteLinkQuery(event.id);
  const { runAction, pendingKey } = useAction([EVENTS_RESOURCE]);
  const isResetting = pendingKey === 'reset';

  function shareLink(url) {
    runAction({ sendRequest: () => shareSheet.shareText(formatEventInviteMessage(event, url)) });
  }

  function copyLink(url) {
    runAction({ sendRequest: () => setStringAsync(url), successMessage: 'Link copied' });
  }

  function confirmReset() {
    runAction({
      key: 'reset',
      question: RESET_QUESTION,
      sendRequest: () => resetInviteLink(event.id),
      successMessage: 'The new link is ready to share.',
    });
  }

  return (
    <Section
      title="Invite link"
      actionLabel={event.visibility === 'private' && 'Reset link'}
      onAction={confirmReset}
    >
      <QueryState
        query={query}
        skeleton={<CardSkeleton cardCount={2} cardHeight={sizes.control} />}
        errorTitle="The link didn't load"
      >
        {({ url }) => (
          <Grid>
            <Button
              variant="outline"
              icon="share-variant-outline"
              label="Share link"
              disabled={isResetting}
              onPress={() => shareLink(url)}
            />
            <Button
              variant="outline"
              icon="content-copy"
              label="Copy link"
              disabled={isResetting}
              onPress={() => copyLink(url)}
            />
          </Grid>
        )}
      </QueryState>
      <Text variant="metadata">{AUDIENCE_BY_VISIBILITY[event.visibility]}</Text>
    </Section>
  );
}
