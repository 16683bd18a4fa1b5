import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

export function RuleSection({ title, rules, tone }) {
  return (
    <Section title={title}>
      <ListGroup>
        {rules.map((rule) => (
          <ListRow key={rule.title} tone={tone} {...rule} />
        ))}
      </ListGroup>
    </Section>
  );
}
