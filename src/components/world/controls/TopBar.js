import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, sizes, spacing } from '../../../global/theme.js';
import { IconButton } from '../../ui/IconButton.js';
import { Text } from '../../ui/Text.js';

/** In landscape, the title ends before the centre of the scene. */
const MAX_TITLE_WIDTH = 256;

/** A back button and a title over a scene. `badges` precede the subtitle; `children` are buttons. */
export function TopBar({ title, subtitle, badges, backLabel, onBack, children }) {
  return (
    <View style={styles.bar}>
      <IconButton variant="world" icon="arrow-left" label={backLabel} onPress={onBack} />
      <View style={styles.titleArea}>
        <View style={styles.titlePill}>
          <Text
            role="heading"
            variant="label"
            color={colors.white}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.control}
          >
            {title}
          </Text>
          <View style={styles.subtitleRow}>
            {badges}
            <TopBarSubtitle style={styles.subtitle}>{subtitle}</TopBarSubtitle>
          </View>
        </View>
      </View>
      {children}
    </View>
  );
}

export function TopBarSubtitle(textProps) {
  return (
    <Text
      variant="metadata"
      color={colors.onWorldSecondary}
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.control}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  titleArea: { flex: 1, pointerEvents: 'box-none' },
  titlePill: {
    justifyContent: 'center',
    maxWidth: MAX_TITLE_WIDTH,
    minHeight: sizes.worldControl,
    paddingHorizontal: spacing.large,
    borderRadius: radii.pill,
    backgroundColor: colors.worldControl,
  },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  subtitle: { flexShrink: 1 },
});
