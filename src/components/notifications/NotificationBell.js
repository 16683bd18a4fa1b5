import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../ui/IconButton.js';
import { useUnreadCount } from './api.js';

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      variant="onBrand"
      icon="bell-outline"
      label="Notifications"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
