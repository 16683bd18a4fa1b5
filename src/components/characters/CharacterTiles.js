import { MenuTile } from '../world/menu/MenuTile.js';
import { selectLayout } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { PromptSheet } from './PromptSheet.js';

/** One tile for each character, which opens its prompt without a tap on the scene. */
export function CharacterTiles() {
  const { characters } = useWorldSelector(selectLayout);
  const { openSheet } = useWorldSheet();
  return characters.map((character) => (
    <MenuTile
      key={character.id}
      icon="creation"
      tone="brand"
      label={`Ask ${character.name}`}
      onPress={() => openSheet(PromptSheet, { character })}
    />
  ));
}
