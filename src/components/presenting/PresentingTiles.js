import { MenuTile } from '../world/menu/MenuTile.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { LoadContentSheet } from './objects/LoadContentSheet.js';
import { PlacedObjectsSheet } from './objects/PlacedObjectsSheet.js';
import { selectCanControlPlayback, selectCanLoadContent } from './selectors.js';
import { StreamSheet } from './streams/StreamSheet.js';

const selectHasScreens = (state) => state.layout?.screens.length > 0;
const selectHasObjects = (state) => state.placedObjects.length > 0;

/** The menu tiles for streaming and loading content. */
export function PresentingTiles() {
  const { openSheet } = useWorldSheet();
  const canLoadContent = useWorldSelector(selectCanLoadContent);
  const canPlayVideo = useWorldSelector(selectCanControlPlayback);
  const hasScreens = useWorldSelector(selectHasScreens);
  return (
    <>
      {canLoadContent && hasScreens && (
        <MenuTile
          icon="cast"
          label={canPlayVideo ? 'Stream' : 'Present'}
          onPress={() => openSheet(StreamSheet)}
        />
      )}
      {canLoadContent && (
        <MenuTile
          icon="cube-outline"
          label="Load content"
          onPress={() => openSheet(LoadContentSheet)}
        />
      )}
    </>
  );
}

export function PlacedObjectsTile() {
  const { openSheet } = useWorldSheet();
  if (!useWorldSelector(selectHasObjects)) return null;
  return (
    <MenuTile
      icon="shape-outline"
      label="Placed items"
      onPress={() => openSheet(PlacedObjectsSheet)}
    />
  );
}
