import { MenuTile } from '../world/menu/MenuTile.js';
import { selectHasHostRights, selectSession } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { BanListSheet } from './BanListSheet.js';

export function BanListTile() {
  const session = useWorldSelector(selectSession);
  const { openSheet } = useWorldSheet();
  if (!useWorldSelector(selectHasHostRights)) return null;
  return (
    <MenuTile
      icon="account-cancel-outline"
      label="Removed"
      aria-label="Removed people"
      onPress={() => openSheet(BanListSheet, { sessionId: session.id })}
    />
  );
}
