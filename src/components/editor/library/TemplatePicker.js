import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../global/theme.js';
import { Badge } from '../../ui/Badge.js';
import { CardSkeleton } from '../../ui/CardSkeleton.js';
import { CoverCard } from '../../ui/CoverCard.js';
import { QueryState } from '../../ui/QueryState.js';
import { Section } from '../../ui/Section.js';
import { Touchable } from '../../ui/Touchable.js';
import { useTemplatesQuery } from '../api.js';

const CARD_WIDTH = 220;
const RING_WIDTH = 2;

function TemplateCard({ template, isSelected, onPress }) {
  const badge = isSelected
    ? { tone: 'action', icon: 'check-circle' }
    : { tone: 'world', icon: 'seat-outline' };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={template.name}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <CoverCard
        large
        imageUrl={template.coverUrl}
        title={template.name}
        subtitle={template.description}
        badge={<Badge pill label={`${template.seatCount} seats`} {...badge} />}
      />
    </Touchable>
  );
}

export function TemplatePicker({ value, onChange }) {
  const query = useTemplatesQuery();
  return (
    <Section title="Template">
      <QueryState
        query={query}
        skeleton={<CardSkeleton cardCount={2} />}
        errorTitle="The templates didn't load"
        offlineTitle="Templates need a connection"
      >
        {({ items }) => (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
          >
            <View role="radiogroup" aria-label="Template" style={styles.cards}>
              {items.map((template) => (
                <TemplateCard
                  key={template.id}
                  template={template}
                  isSelected={template.id === value}
                  onPress={() => onChange(template.id)}
                />
              ))}
            </View>
          </ScrollView>
        )}
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -sizes.screenPadding },
  cards: { flexDirection: 'row', gap: spacing.tiny, paddingHorizontal: sizes.screenPadding },
  card: {
    width: CARD_WIDTH,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.panel,
  },
  selected: { borderColor: colors.action },
});
