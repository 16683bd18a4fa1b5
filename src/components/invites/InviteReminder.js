import { Banner } from '../ui/Banner.js';
import { selectOwnRole, selectParticipantCount, selectSession } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { useSessionInvitesQuery } from './api.js';
import { InviteSheet } from './InviteSheet.js';

function selectIsPrivateHostAlone(state) {
  return (
    selectSession(state)?.visibility === 'private' &&
    selectOwnRole(state) === 'host' &&
    selectParticipantCount(state) === 1
  );
}

/** Tells a host who is alone in a private session that it has no invite link. */
export function InviteReminder() {
  return useWorldSelector(selectIsPrivateHostAlone) ? <MissingInviteBanner /> : null;
}

function MissingInviteBanner() {
  const session = useWorldSelector(selectSession);
  const { data } = useSessionInvitesQuery(session.id);
  const { openSheet } = useWorldSheet();
  if (data?.items.length !== 0) return null;
  return (
    <Banner
      floating
      tone="action"
      icon="account-plus-outline"
      message="People need a link to join you."
      actionLabel="Invite"
      onAction={() => openSheet(InviteSheet, { session })}
    />
  );
}
