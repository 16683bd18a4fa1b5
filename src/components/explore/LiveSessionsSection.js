import { useIsOffline } from '../../data/connectivity.js';
import { useLiveSessionsQuery } from '../sessions/api.js';
import { SessionRow } from '../sessions/SessionRow.js';
import { useJoinFlow } from '../sessions/useJoinFlow.js';
import { useStartSessionAction } from '../sessions/useStartSessionAction.js';
import { EmptyState } from '../ui/EmptyState.js';
import { PagedGroup } from '../ui/PagedGroup.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

export const SESSION_PAGE_SIZE = 8;

/** The open sessions that the user may see. `search` matches their titles and locations. */
export function LiveSessionsSection({ search }) {
  const query = useLiveSessionsQuery({ search, limit: SESSION_PAGE_SIZE });
  const isOffline = useIsOffline();
  const joinFlow = useJoinFlow();
  return (
    <Section title="Live sessions">
      {isOffline ? (
        <EmptyState
          icon="wifi-off"
          tone="neutral"
          title="Live sessions need a connection"
          message="They'll appear as soon as you're back online."
        />
      ) : (
        <PagedGroup
          query={query}
          renderItem={(session) => <SessionRow session={session} joinFlow={joinFlow} />}
          moreLabel="Show more sessions"
          errorTitle="The sessions didn't load"
          empty={
            search ? (
              <Text variant="caption">No live sessions match “{search}”.</Text>
            ) : (
              <NoLiveSessions />
            )
          }
        />
      )}
      {joinFlow.sheets}
    </Section>
  );
}

function NoLiveSessions() {
  const { canHost, openStartSession } = useStartSessionAction();
  if (!canHost) {
    return (
      <EmptyState
        icon="account-group-outline"
        title="No live sessions"
        message="The plazas are always open."
      />
    );
  }
  return (
    <EmptyState
      icon="account-group-outline"
      title="No live sessions — start one"
      actionLabel="Start a session"
      onAction={openStartSession}
    />
  );
}
