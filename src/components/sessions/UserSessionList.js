import { isSessionHost } from '@rotunda/protocol/permissions.js';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../data/currentUser.js';
import { spacing } from '../../global/theme.js';
import { EmptyState } from '../ui/EmptyState.js';
import { IconButton } from '../ui/IconButton.js';
import { PagedList } from '../ui/PagedList.js';
import { Text } from '../ui/Text.js';
import { useUserSessionsQuery } from './api.js';
import { SessionRow } from './SessionRow.js';
import { useJoinFlow } from './useJoinFlow.js';
import { useSessionActions } from './useSessionActions.js';
import { useStartSessionAction } from './useStartSessionAction.js';

/** The sessions that the user hosts, and the persistent ones that they have joined. */
export function UserSessionList() {
  const user = useCurrentUser();
  const query = useUserSessionsQuery();
  const joinFlow = useJoinFlow();
  const sessionActions = useSessionActions();
  const { canHost, openStartSession } = useStartSessionAction();

  function renderSession({ item: session }) {
    const isHost = isSessionHost(user, session);
    return (
      <SessionRow
        session={session}
        joinFlow={joinFlow}
        action={
          isHost && (
            <IconButton
              icon="dots-vertical"
              label={`Manage ${session.title}`}
              onPress={() => sessionActions.openActions(session)}
              style={styles.manageButton}
            />
          )
        }
      >
        <Text variant="metadata" numberOfLines={1}>
          Hosted by {isHost ? 'you' : session.hostName}
        </Text>
      </SessionRow>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderSession}
        errorTitle="Your sessions didn't load"
        empty={
          <EmptyState
            icon="pin-outline"
            title="No sessions yet"
            message="Sessions that you host appear here, and so do kept sessions that you've joined."
            actionLabel="Start a session"
            onAction={canHost ? openStartSession : undefined}
          />
        }
      />
      {joinFlow.sheets}
      {sessionActions.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  manageButton: { marginLeft: -spacing.tiny, marginRight: -spacing.medium },
});
