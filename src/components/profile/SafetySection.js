import { useNavigation } from '@react-navigation/native';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

export function SafetySection() {
  const navigation = useNavigation();
  return (
    <Section title="Safety">
      <ListGroup>
        <ListRow
          icon="cancel"
          title="Blocked people"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="shield-check-outline"
          title="Community rules"
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </ListGroup>
    </Section>
  );
}
