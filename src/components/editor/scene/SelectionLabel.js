import { getItemName, isRegionItem } from '@rotunda/protocol/locationDrafts.js';
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, sizes, spacing } from '../../../global/theme.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';
import { useAnnouncement } from '../../ui/useAnnouncement.js';
import { WorldAnchor } from '../../world/renderer/WorldAnchor.js';
import { getItemSize } from '../draft/itemGeometry.js';
import { describeRegion } from '../itemText.js';

const MAX_LABEL_WIDTH = 260;

/** Names the selected item above it. The icon shows that it can be dragged. */
export function SelectionLabel({ item, resources }) {
  const label = isRegionItem(item) ? describeRegion(item) : getItemName(item, resources);
  const position = { ...item, y: item.y + getItemSize(item, resources).height };
  // A character has a name tag directly above its head.
  const gap = item.kind === 'character' ? sizes.touchTarget : spacing.medium;
  useAnnouncement(`${label} selected`);
  return (
    <WorldAnchor displacesNameTags position={position} gap={gap}>
      <View testID="selection-label" style={styles.label}>
        <Icon name="cursor-move" size={sizes.iconSmall} color={colors.white} />
        <Text
          variant="count"
          color={colors.white}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.text}
        >
          {label}
        </Text>
      </View>
    </WorldAnchor>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: MAX_LABEL_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
  text: { flexShrink: 1 },
});
