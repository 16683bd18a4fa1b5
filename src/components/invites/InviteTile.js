import { hasHostRights } from '@rotunda/protocol/permissions.js';
import { MenuTile } from '../world/menu/MenuTile.js';
import { selectOwnRole, selectSession } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { InviteSheet } from './InviteSheet.js';

export function InviteTile() {
  const session = useWorldSelector(selectSession);
  const { openSheet } = useWorldSheet();
  if (!hasHostRights(useWorldSelector(selectOwnRole))) return null;
  return (
    <MenuTile
      icon="account-plus-outline"
      label="Invite"
      onPress={() => openSheet(InviteSheet, { session })}
    />
  );
}
