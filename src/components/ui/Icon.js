import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors, sizes } from '../../global/theme.js';

/** A Material Community icon. Screen readers skip it unless it has a `label`. */
export function Icon({ name, size = sizes.icon, color = colors.secondary, label, style }) {
  const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color}
      style={style}
      {...accessibilityProps}
    />
  );
}
