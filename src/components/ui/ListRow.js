import { StyleSheet, View } from 'react-native';
import { colors, opacities, sizes, spacing } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useIsTextLarge } from './useIsTextLarge.js';

/**
 * One row of a ListGroup or PagedList.
 *
 * From start to end: `icon` or `leading`; `title` (with `titleAccessory`), `subtitle` and
 * `children`; `value` and `accessory`; a chevron; `trailing`. All but `trailing` belong to the
 * row's own press target, so buttons go in `trailing` and badges in `accessory`. With large text,
 * a wide `accessory` or `trailing` moves below the texts.
 */
export function ListRow({
  title,
  titleAccessory,
  titleLineCount = 2,
  subtitle,
  icon,
  destructive = false,
  tone = destructive ? 'error' : 'action',
  leading,
  value,
  accessory,
  trailing,
  onPress,
  chevron = Boolean(onPress) && !trailing && !destructive,
  disabled = false,
  children,
  style,
  ...contentProps
}) {
  const Content = onPress ? Touchable : View;
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.row, isTextLarge && largeTextStyles.row, style]}>
      <Content
        style={[
          styles.content,
          isTextLarge && largeTextStyles.content,
          disabled && styles.disabled,
        ]}
        {...(onPress && { onPress, disabled })}
        {...contentProps}
      >
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={[styles.details, isTextLarge && largeTextStyles.details]}>
          <View style={[styles.texts, isTextLarge && largeTextStyles.texts]}>
            <View style={styles.titleRow}>
              <Text
                variant="bodyStrong"
                color={destructive ? colors.error : colors.heading}
                numberOfLines={titleLineCount}
                style={styles.title}
              >
                {title}
              </Text>
              {titleAccessory}
            </View>
            {Boolean(subtitle) && <Text variant="metadata">{subtitle}</Text>}
            {children}
          </View>
          {value !== undefined && (
            <Text variant="metadata" numberOfLines={1} style={!isTextLarge && styles.value}>
              {value}
            </Text>
          )}
          {accessory}
        </View>
        {chevron && <Icon name="chevron-right" color={colors.muted} />}
      </Content>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.row,
    padding: spacing.medium,
  },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.medium },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  title: { flexShrink: 1, minWidth: 0 },
  value: { maxWidth: '45%' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingRight: spacing.medium,
  },
  disabled: { opacity: opacities.disabled },
});

const largeTextStyles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  content: { minWidth: '80%' },
  details: { flexWrap: 'wrap', rowGap: spacing.tiny },
  texts: { minWidth: '85%' },
});
