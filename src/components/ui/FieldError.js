import { colors } from '../../global/theme.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

/** An inline error. Renders nothing without a `message`. */
export function FieldError({ message, style }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color={colors.error} style={style}>
      {message}
    </Text>
  );
}
