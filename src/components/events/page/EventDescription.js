import { Section } from '../../ui/Section.js';
import { Text } from '../../ui/Text.js';

export function EventDescription({ event }) {
  if (event.description === '') return null;
  return (
    <Section title="About">
      <Text isUserText selectable>
        {event.description}
      </Text>
    </Section>
  );
}
