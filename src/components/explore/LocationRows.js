import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../data/connectivity.js';
import { formatPeople } from '../../global/formatters.js';
import { opacities } from '../../global/theme.js';
import { describeLocation } from '../locations/locationText.js';
import { useJoinLocation } from '../locations/useJoinLocation.js';
import { Button } from '../ui/Button.js';
import { ListRow } from '../ui/ListRow.js';
import { PagedGroup } from '../ui/PagedGroup.js';
import { Text } from '../ui/Text.js';
import { Thumbnail } from '../ui/Thumbnail.js';

export const LOCATION_PAGE_SIZE = 8;

/** A PagedGroup of locations with their counts and Join buttons. Offline, rows have neither. */
export function LocationRows(groupProps) {
  const isOffline = useIsOffline();
  const { joinLocation, joiningLocationId } = useJoinLocation();

  function renderLocation(location) {
    return (
      <ListRow
        leading={<Thumbnail imageUrl={location.coverUrl} style={isOffline && styles.unavailable} />}
        title={location.name}
        subtitle={describeLocation(location)}
        trailing={
          !isOffline && (
            <Button
              pill
              variant="tint"
              label="Join"
              accessibilityLabel={`Join ${location.name}`}
              loading={joiningLocationId === location.id}
              onPress={() => joinLocation(location)}
            />
          )
        }
      >
        {!isOffline && (
          <Text variant="metadata">
            {location.participantCount > 0
              ? `${formatPeople(location.participantCount)} here`
              : 'Nobody here yet'}
          </Text>
        )}
      </ListRow>
    );
  }

  return <PagedGroup renderItem={renderLocation} moreLabel="Show more places" {...groupProps} />;
}

const styles = StyleSheet.create({
  unavailable: { opacity: opacities.disabled },
});
