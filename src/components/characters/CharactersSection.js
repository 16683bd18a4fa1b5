import { sizes } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { Badge } from '../ui/Badge.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { selectLayout } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { PromptSheet } from './PromptSheet.js';

/** The location's AI characters, for list view. */
export function CharactersSection() {
  const { characters } = useWorldSelector(selectLayout);
  const { openSheet } = useWorldSheet();
  if (characters.length === 0) return null;
  return (
    <Section title="Characters">
      <ListGroup>
        {characters.map((character) => (
          <ListRow
            key={character.id}
            title={character.name}
            subtitle="Ask a question"
            leading={<AvatarPortrait avatar={character.avatar} size={sizes.portrait} />}
            accessory={<Badge icon="creation" label="AI" />}
            onPress={() => openSheet(PromptSheet, { character })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
