import { useCurrentUser } from '../../data/currentUser.js';
import { ListGroup } from '../ui/ListGroup.js';
import { RadioRow } from '../ui/RadioRow.js';
import { Section } from '../ui/Section.js';
import { SCOPES } from './contentLabels.js';

/**
 * Chooses private, org or public. Org is disabled for a user without an organisation.
 *
 * @param {{ value: string, onChange: (scope: string) => void, label?: string,
 *   descriptions?: Record<string, string> }} props `descriptions` replaces the text under a scope.
 */
export function ScopePicker({ value, onChange, label = 'Who can see it', descriptions }) {
  const { organisation } = useCurrentUser();
  const descriptionsByScope = {
    private: 'Only you, until you show it in a session',
    org: organisation ? `Everyone at ${organisation.name}` : 'Join an organisation to use this',
    public: 'Everyone on Rotunda',
    ...descriptions,
  };

  return (
    <Section title={label}>
      <ListGroup role="radiogroup" aria-label={label}>
        {Object.entries(SCOPES).map(([scope, { label: title, icon }]) => (
          <RadioRow
            key={scope}
            icon={icon}
            title={title}
            subtitle={descriptionsByScope[scope]}
            selected={scope === value}
            disabled={scope === 'org' && !organisation}
            onPress={() => onChange(scope)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
