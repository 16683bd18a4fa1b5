import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { DrawerProvider } from '../components/world/chat/DrawerProvider.js';
import { ReconnectOverlay } from '../components/world/connection/ReconnectOverlay.js';
import { useSessionExit } from '../components/world/connection/useSessionExit.js';
import { ExtensionPoint, WorldExtensionsContext } from '../components/world/ExtensionPoint.js';
import { SessionView } from '../components/world/SessionView.js';
import { selectHasSnapshot, selectIsReconnecting } from '../components/world/state/selectors.js';
import { ViewModeProvider } from '../components/world/ViewModeProvider.js';
import { useWorldSelector } from '../components/world/worldContext.js';
import { WorldSheetProvider } from '../components/world/WorldSheetProvider.js';
import { WORLD_EXTENSIONS } from './worldExtensions.js';

/** The live session. `useJoinSession` opens it after the server has sent a snapshot. */
export function WorldScreen() {
  const hasSnapshot = useWorldSelector(selectHasSnapshot);
  const isReconnecting = useWorldSelector(selectIsReconnecting);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useSessionExit();
  if (!hasSnapshot) return null;

  return (
    <WorldExtensionsContext value={WORLD_EXTENSIONS}>
      <View aria-hidden={isReconnecting} collapsable={false} style={StyleSheet.absoluteFill}>
        <ViewModeProvider>
          <DrawerProvider>
            <WorldSheetProvider>
              <SessionView />
              <ExtensionPoint name="controllers" />
            </WorldSheetProvider>
          </DrawerProvider>
        </ViewModeProvider>
      </View>
      {isReconnecting && <ReconnectOverlay />}
    </WorldExtensionsContext>
  );
}
