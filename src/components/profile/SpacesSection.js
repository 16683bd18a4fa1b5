import { useNavigation } from '@react-navigation/native';
import { useFlagsQuery } from '../apartment/api.js';
import { ComingSoonBadge } from '../apartment/ComingSoonBadge.js';
import { ContactsRow } from '../contacts/ContactsRow.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

export function SpacesSection() {
  const navigation = useNavigation();
  const { data: flags } = useFlagsQuery();
  return (
    <Section title="Your spaces and people">
      <ListGroup>
        <ListRow
          icon="home-city-outline"
          title="Apartment"
          accessory={flags?.apartment === false && <ComingSoonBadge />}
          onPress={() => navigation.navigate('Apartment')}
        />
        <ContactsRow />
        <ListRow
          icon="pin-outline"
          title="Your sessions"
          onPress={() => navigation.navigate('UserSessions')}
        />
        <ListRow
          icon="play-box-multiple-outline"
          title="Shared with you"
          onPress={() => navigation.navigate('SharedRecordings')}
        />
      </ListGroup>
    </Section>
  );
}
