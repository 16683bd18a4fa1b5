import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../data/connectivity.js';
import { useCurrentUser } from '../../data/currentUser.js';
import { sizes, spacing } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { NotificationBell } from '../notifications/NotificationBell.js';
import { HeaderTitle } from '../ui/HeaderTitle.js';
import { IconButton } from '../ui/IconButton.js';
import { Logo } from '../ui/Logo.js';
import { Touchable } from '../ui/Touchable.js';
import { useCurrentTime } from '../ui/useCurrentTime.js';
import { ExploreActions } from './ExploreActions.js';
import { formatGreeting, formatLastUpdate, formatPresence } from './headerText.js';
import { usePlazasQuery } from './usePlazasQuery.js';

function useSubtitle(now) {
  const { data, dataUpdatedAt } = usePlazasQuery();
  const isOffline = useIsOffline();
  if (!data) return 'Pick a plaza and meet people';
  return isOffline ? formatLastUpdate(dataUpdatedAt, now) : formatPresence(data.items);
}

export function ExploreHeader() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const now = useCurrentTime();
  const subtitle = useSubtitle(now);

  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <Logo withName />
        <View style={styles.iconButtons}>
          <IconButton
            variant="onBrand"
            icon="magnify"
            label="Search"
            onPress={() => navigation.navigate('Search')}
          />
          <NotificationBell />
          <Touchable
            aria-label="Your profile"
            onPress={() => navigation.navigate('Profile')}
            style={styles.portrait}
          >
            <AvatarPortrait avatar={user.avatar} size={sizes.portrait} />
          </Touchable>
        </View>
      </View>
      <HeaderTitle title={formatGreeting(user.displayName, now)} subtitle={subtitle} />
      <ExploreActions />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.small },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  iconButtons: { flexDirection: 'row', marginRight: -spacing.tiny },
  portrait: { padding: spacing.tiny },
});
