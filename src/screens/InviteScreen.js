import { useInviteQuery } from '../components/invites/api.js';
import { InviteDetails } from '../components/invites/InviteDetails.js';
import { parseInviteToken } from '../components/invites/inviteText.js';
import { DetailSkeleton } from '../components/ui/DetailSkeleton.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { QueryState } from '../components/ui/QueryState.js';
import { StackScreen } from '../components/ui/StackScreen.js';

const INCOMPLETE_LINK_MESSAGE = 'The link is incomplete. Ask the host to send it again.';

/** Opens from `rotunda://invite/TOKEN` and from Use an invite. */
export function InviteScreen({ navigation, route }) {
  const token = parseInviteToken(route.params.token);
  const query = useInviteQuery(token);
  const isUnusable = token === null || query.error?.code === 'not_found';
  return (
    <StackScreen title={isUnusable ? 'Invite' : "You're invited"} scroll={false}>
      {isUnusable ? (
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title="This invite doesn't work"
          message={query.error?.message ?? INCOMPLETE_LINK_MESSAGE}
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      ) : (
        <QueryState query={query} skeleton={<DetailSkeleton />} errorTitle="The invite didn't load">
          {({ session }) => <InviteDetails key={token} session={session} token={token} />}
        </QueryState>
      )}
    </StackScreen>
  );
}
