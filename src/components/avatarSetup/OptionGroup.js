import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { playHaptic } from '../ui/haptics.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const RING_WIDTH = 2;

/** The distance from an option's content to the outer edge of its selection ring. */
export const OPTION_INSET = spacing.tiny;

/**
 * A titled row of pictures of which one is selected. `inline` puts them beside the title.
 *
 * @param {object} props
 * @param {Record<string, string>} props.labels The label of each option id, in display order.
 * @param {(optionId: string) => import('react').ReactNode} props.renderOption
 */
export function OptionGroup({
  title,
  labels,
  value,
  onChange,
  renderOption,
  cornerRadius = radii.pill,
  inline = false,
}) {
  const { width: windowWidth } = useWindowDimensions();
  const options = Object.entries(labels);
  // On a narrow phone the row extends into the screen padding, to keep full-size touch targets.
  const minWidth = Math.min(options.length * sizes.touchTarget, windowWidth);

  function selectOption(optionId) {
    playHaptic('selection');
    onChange(optionId);
  }

  return (
    <View style={[styles.group, inline && styles.inlineGroup]}>
      <View aria-hidden style={styles.heading}>
        <Text variant="sectionLabel">{title}</Text>
        <Text variant="metadata">{labels[value]}</Text>
      </View>
      <View
        role="radiogroup"
        aria-label={title}
        style={[styles.options, !inline && styles.fullWidth, { minWidth }]}
      >
        {options.map(([optionId, label]) => (
          <Touchable
            key={optionId}
            role="radio"
            aria-label={`${title}: ${label}`}
            aria-checked={optionId === value}
            onPress={() => selectOption(optionId)}
            style={[
              styles.option,
              { borderRadius: cornerRadius },
              optionId === value && styles.selectedOption,
            ]}
          >
            {renderOption(optionId)}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.tiny, marginHorizontal: -OPTION_INSET },
  inlineGroup: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.small,
    paddingHorizontal: OPTION_INSET,
  },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    justifyContent: 'space-between',
  },
  fullWidth: { width: '100%' },
  option: {
    padding: OPTION_INSET - RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
  },
  selectedOption: { borderColor: colors.action },
});
