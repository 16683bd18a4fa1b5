import { MenuTile } from '../menu/MenuTile.js';
import { useViewMode } from '../ViewModeProvider.js';

export function ViewModeTile() {
  const { isListView, setIsListView } = useViewMode();
  return (
    <MenuTile
      icon={isListView ? 'video-3d' : 'format-list-bulleted'}
      label={isListView ? '3D view' : 'List view'}
      onPress={() => setIsListView(!isListView)}
    />
  );
}
