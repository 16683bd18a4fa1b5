import { useNavigation } from '@react-navigation/native';
import { isEventHost } from '@rotunda/protocol/events.js';
import { useCurrentUser } from '../../data/currentUser.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';
import { Text } from '../ui/Text.js';
import { DateTile } from './DateTile.js';
import { formatStartAndLocation, getOrganiserName } from './eventText.js';
import { RsvpButton } from './RsvpButton.js';

export function EventRow({ event }) {
  const navigation = useNavigation();
  const isHost = isEventHost(useCurrentUser(), event);
  return (
    <ListRow
      leading={<DateTile date={event.startsAt} />}
      title={event.title}
      subtitle={formatStartAndLocation(event)}
      accessory={isHost && <Badge label="Hosting" />}
      trailing={!isHost && event.state === 'upcoming' && <RsvpButton pill event={event} />}
      chevron={false}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    >
      <Text variant="metadata" numberOfLines={1}>
        {event.visibility === 'private' && 'Private · '}
        {getOrganiserName(event)}
      </Text>
    </ListRow>
  );
}
