import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../global/theme.js';
import { Sheet } from '../../ui/Sheet.js';
import { ExtensionPoint } from '../ExtensionPoint.js';
import { PEOPLE_SHEET_HEIGHT, ParticipantList } from '../people/ParticipantList.js';
import { selectHasHostRights, selectTitle } from '../state/selectors.js';
import { useWorldSelector } from '../worldContext.js';
import { CompactMenuContext } from './MenuTile.js';

const HOST_SHEET_HEIGHT = 620;

export function MenuSheet(sheetProps) {
  const title = useWorldSelector(selectTitle);
  const isHost = useWorldSelector(selectHasHostRights);
  return (
    <Sheet
      title={isHost ? 'Host controls' : title}
      accessibilityLabel="Menu"
      scroll={false}
      height={isHost ? HOST_SHEET_HEIGHT : PEOPLE_SHEET_HEIGHT}
      {...sheetProps}
    >
      <ParticipantList>
        <View style={styles.tiles}>
          <ExtensionPoint name="menuTiles" />
          {isHost ? <CompactShortcuts /> : <ExtensionPoint name="menuShortcuts" />}
        </View>
      </ParticipantList>
    </Sheet>
  );
}

/** As tiles, a host's shortcuts would move the people below the sheet's visible area. */
function CompactShortcuts() {
  return (
    <View style={styles.shortcuts}>
      <CompactMenuContext value>
        <ExtensionPoint name="menuShortcuts" />
      </CompactMenuContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Not the kit's Grid, which would keep an empty cell for a tile that renders nothing.
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.tiny,
    marginTop: spacing.tiny,
  },
  shortcuts: { width: '100%', flexDirection: 'row', flexWrap: 'wrap' },
});
