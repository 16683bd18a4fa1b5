import { useNavigation } from '@react-navigation/native';
import { canChangeLocation } from '@rotunda/protocol/permissions.js';
import { MenuTile } from '../world/menu/MenuTile.js';
import { selectOwnRole, selectSession } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { ChangeLocationSheet } from './ChangeLocationSheet.js';
import { useEndSession } from './useEndSession.js';

export function LocationTile() {
  const session = useWorldSelector(selectSession);
  const role = useWorldSelector(selectOwnRole);
  const { openSheet } = useWorldSheet();
  if (session.kind === 'apartment' || !canChangeLocation(role, session)) return null;
  return (
    <MenuTile
      icon="map-marker-outline"
      label="Location"
      onPress={() => openSheet(ChangeLocationSheet)}
    />
  );
}

export function SettingsTile() {
  const navigation = useNavigation();
  const session = useWorldSelector(selectSession);
  if (useWorldSelector(selectOwnRole) !== 'host') return null;
  return (
    <MenuTile
      icon="cog-outline"
      label="Settings"
      onPress={() => navigation.navigate('SessionSettings', { sessionId: session.id })}
    />
  );
}

export function EndSessionTile() {
  const session = useWorldSelector(selectSession);
  const confirmEnd = useEndSession();
  if (useWorldSelector(selectOwnRole) !== 'host' || session.kind === 'event') return null;
  return (
    <MenuTile
      icon="stop-circle-outline"
      label="End session"
      tone="error"
      onPress={() => confirmEnd(session)}
    />
  );
}
