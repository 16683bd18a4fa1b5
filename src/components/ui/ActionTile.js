import { StyleSheet } from 'react-native';
import { colors, opacities, radii, spacing } from '../../global/theme.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A bordered button with an icon above its label, for a Grid of actions. */
export function ActionTile({ icon, label, tone, disabled, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.tile, disabled && styles.disabled]}
      {...touchableProps}
    >
      <IconTile icon={icon} tone={tone} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.medium,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  disabled: { opacity: opacities.disabled },
});
