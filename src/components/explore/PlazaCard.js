import { View } from 'react-native';
import { formatPeople } from '../../global/formatters.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { CoverCard } from '../ui/CoverCard.js';

/** A location with its live count and a Join button. Offline it is greyed and has neither. */
export function PlazaCard({ plaza, isOffline, isJoining, onJoin }) {
  const status = isOffline ? 'unavailable offline' : `${formatPeople(plaza.participantCount)} here`;
  return (
    <CoverCard
      imageUrl={plaza.coverUrl}
      title={plaza.name}
      greyed={isOffline}
      badge={
        <View accessible role="img" aria-label={`${plaza.name}, ${status}`}>
          <Badge
            pill
            tone="world"
            icon="account-group"
            label={isOffline ? '–' : plaza.participantCount}
          />
        </View>
      }
      action={
        !isOffline && (
          <Button
            pill
            variant="onBrand"
            label="Join"
            accessibilityLabel={`Join ${plaza.name}`}
            loading={isJoining}
            onPress={onJoin}
          />
        )
      }
    />
  );
}
