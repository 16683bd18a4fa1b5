import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../../global/theme.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { useBackButton } from '../../ui/useBackButton.js';
import { useEditor } from '../editorContext.js';
import { CharactersTab } from './CharactersTab.js';
import { ContentTab } from './ContentTab.js';
import { Inspector } from './Inspector.js';
import { ObjectsTab } from './ObjectsTab.js';
import { RegionsTab } from './RegionsTab.js';

const MAX_PANEL_HEIGHT = 320;
const MAX_HEIGHT_FRACTION = 0.44;
const LANDSCAPE_PANEL_WIDTH = 360;

const TABS = [
  { value: 'objects', label: 'Objects', kinds: ['prop', 'text'], Body: ObjectsTab },
  { value: 'content', label: 'My content', kinds: ['content'], Body: ContentTab },
  {
    value: 'regions',
    label: 'Zones',
    kinds: ['spawn', 'portal', 'outfitRegion', 'tableRegion'],
    Body: RegionsTab,
  },
  { value: 'characters', label: 'Characters', kinds: ['character'], Body: CharactersTab },
];

/** Shows what can be added, or the selected item's settings. Its size is fixed, so the scene never resizes. */
export function EditorPanel({ isLandscape, steps }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { selectedItem, selectItem } = useEditor();
  const [openTabValue, setOpenTabValue] = useState(TABS[0].value);
  const { value, kinds, Body } = TABS.find((tab) =>
    selectedItem ? tab.kinds.includes(selectedItem.kind) : tab.value === openTabValue,
  );

  function openTab(tabValue) {
    setOpenTabValue(tabValue);
    selectItem(null);
  }

  useBackButton(selectedItem !== null, () => openTab(value));

  const frameStyle = isLandscape
    ? [
        styles.landscape,
        {
          width: LANDSCAPE_PANEL_WIDTH + insets.right,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]
    : [
        styles.portrait,
        { height: Math.min(MAX_PANEL_HEIGHT, height * MAX_HEIGHT_FRACTION) + insets.bottom },
      ];
  return (
    <View style={[styles.panel, frameStyle]}>
      <SegmentedControl
        label="What to add"
        options={TABS}
        value={value}
        onChange={openTab}
        style={styles.tabs}
      />
      {selectedItem ? (
        <Inspector
          key={selectedItem.id}
          item={selectedItem}
          steps={steps}
          onDone={() => openTab(value)}
        />
      ) : (
        <Body kinds={kinds} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radii.panel, backgroundColor: colors.surface },
  portrait: { marginTop: -radii.panel, borderTopRightRadius: radii.panel },
  landscape: { marginLeft: -radii.panel, borderBottomLeftRadius: radii.panel },
  tabs: { marginTop: spacing.medium, marginHorizontal: sizes.screenPadding },
});
