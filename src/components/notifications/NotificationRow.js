import { MINUTE_MS } from '@rotunda/protocol/limits.js';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { colors, spacing } from '../../global/theme.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';
import { Text } from '../ui/Text.js';

const DEFAULT_APPEARANCE = { icon: 'bell-outline' };
const APPEARANCES_BY_KIND = {
  eventInvitation: { icon: 'email-outline', tone: 'brand' },
  eventChange: { icon: 'calendar-edit-outline', tone: 'warning' },
  eventCancellation: { icon: 'calendar-remove-outline', tone: 'error' },
  eventReminder: { icon: 'clock-outline', tone: 'success' },
  recordingReady: { icon: 'play-circle-outline' },
  recordingShared: { icon: 'play-circle-outline' },
  recordingFailed: { icon: 'alert-circle-outline', tone: 'error' },
};

function formatAge(createdAt, now) {
  if (now - new Date(createdAt) < MINUTE_MS) return 'Just now';
  return formatDistanceStrict(createdAt, now, { addSuffix: true });
}

export function NotificationRow({ notification, now, onPress }) {
  const { kind, title, message, createdAt, isRead } = notification;
  return (
    <ListRow
      {...(APPEARANCES_BY_KIND[kind] ?? DEFAULT_APPEARANCE)}
      title={title}
      accessory={
        !isRead && <Icon name="circle" label="Unread" size={spacing.medium} color={colors.action} />
      }
      onPress={onPress}
    >
      <Text variant="metadata" color={colors.body}>
        {message}
      </Text>
      <Text variant="metadata">{formatAge(createdAt, now)}</Text>
    </ListRow>
  );
}
