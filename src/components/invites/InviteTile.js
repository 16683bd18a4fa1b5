import { MenuTile } from '../world/menu/MenuTile.js';
import { selectHasHostRights, selectSession } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { InviteSheet } from './InviteSheet.js';

export function InviteTile() {
  const session = useWorldSelector(selectSession);
  const { openSheet } = useWorldSheet();
  if (!useWorldSelector(selectHasHostRights)) return null;
  return (
    <MenuTile
      icon="account-plus-outline"
      label="Invite"
      onPress={() => openSheet(InviteSheet, { session })}
    />
  );
}
