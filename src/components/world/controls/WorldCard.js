import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, sizes, spacing } from '../../../global/theme.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';
import { TopBarSubtitle } from './TopBar.js';

/** A dark row of controls over the scene. With one line, it matches the top bar's pill. */
export function WorldCard({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function WorldCardLabel({ icon, title, subtitle }) {
  return (
    <View style={styles.label}>
      <Icon name={icon} color={colors.white} />
      <View style={styles.texts}>
        <Text
          variant="label"
          color={colors.white}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
        >
          {title}
        </Text>
        <TopBarSubtitle>{subtitle}</TopBarSubtitle>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.worldControl,
    paddingHorizontal: spacing.tiny,
    borderRadius: sizes.worldControl / 2,
    backgroundColor: colors.worldControl,
  },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.worldControl,
    paddingStart: spacing.medium,
  },
  texts: { flex: 1 },
});
