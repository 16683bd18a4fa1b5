import { TIER_LABELS } from '@rotunda/protocol/organisations.js';
import { useSummaryQuery } from '../components/administration/api.js';
import { ManageMenu } from '../components/administration/ManageMenu.js';
import { useManagerRole } from '../components/administration/useManagerRole.js';
import { ListSkeleton } from '../components/ui/ListSkeleton.js';
import { QueryState } from '../components/ui/QueryState.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useCurrentUser } from '../data/currentUser.js';
import { sizes } from '../global/theme.js';

function getHeader(role, organisation) {
  return role === 'admin' && organisation
    ? { title: `Manage ${organisation.name}`, subtitle: `${TIER_LABELS[organisation.plan]} plan` }
    : { title: 'Manage Rotunda', subtitle: 'People without an organisation' };
}

export function ManageScreen() {
  const role = useManagerRole();
  const { organisation } = useCurrentUser();
  const summaryQuery = useSummaryQuery(role);
  return (
    <StackScreen {...getHeader(role, organisation)} onRefresh={summaryQuery.refetch}>
      <QueryState
        query={summaryQuery}
        skeleton={<ListSkeleton rowCount={6} leadingSize={sizes.iconTile} />}
        errorTitle="The overview didn't load"
      >
        {(summary) => <ManageMenu role={role} summary={summary} />}
      </QueryState>
    </StackScreen>
  );
}
