import { MenuTile } from '../world/menu/MenuTile.js';
import { selectHasHostRights } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { AudienceSheet } from './AudienceSheet.js';

export function AudienceTile() {
  const { openSheet } = useWorldSheet();
  if (!useWorldSelector(selectHasHostRights)) return null;
  return (
    <MenuTile
      icon="account-group-outline"
      label="Audience"
      onPress={() => openSheet(AudienceSheet)}
    />
  );
}
