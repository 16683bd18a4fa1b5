import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../data/connectivity.js';
import { formatTime } from '../../global/formatters.js';
import { spacing } from '../../global/theme.js';
import { Badge } from '../ui/Badge.js';
import { CoverCard } from '../ui/CoverCard.js';
import { formatLiveSummary } from './eventText.js';
import { JoinEventButton } from './JoinEventButton.js';
import { useConfirmWalkIn } from './useConfirmWalkIn.js';

export function LiveEventCard({ event }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const confirmWalkIn = useConfirmWalkIn();
  return (
    <CoverCard
      large
      greyed={isOffline}
      imageUrl={event.location?.coverUrl}
      title={event.title}
      subtitle={formatLiveSummary(event)}
      badge={
        <View style={styles.badges}>
          {!isOffline && <Badge tone="live" label="LIVE" />}
          <Badge
            tone="world"
            label={`${formatTime(event.startsAt)} to ${formatTime(event.endsAt)}`}
          />
        </View>
      }
      action={
        <JoinEventButton
          pill
          variant="onBrand"
          event={event}
          confirmJoin={confirmWalkIn}
          disabled={isOffline}
        />
      }
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: spacing.tiny },
});
