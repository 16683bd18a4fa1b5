import { formatCostGroup, listCostGroups } from '@rotunda/protocol/draftCosts.js';
import { PLACED_CONTENT_BUDGET } from '@rotunda/protocol/limits.js';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../global/formatters.js';
import { colors, spacing } from '../../../global/theme.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Section } from '../../ui/Section.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { useItemActions } from '../draft/useItemActions.js';
import { useEditor } from '../editorContext.js';
import { ItemPicture } from '../ItemPicture.js';

function BudgetBar({ label, count, limit }) {
  const isExceeded = count > limit;
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="count" color={isExceeded ? colors.error : colors.secondary}>
          {`${count.toLocaleString('en')} of ${limit.toLocaleString('en')}`}
        </Text>
      </View>
      <ProgressBar
        label={label}
        progress={Math.min(count / limit, 1)}
        color={isExceeded ? colors.error : colors.action}
      />
    </View>
  );
}

function formatCost({ triangleCount, drawCallCount }) {
  return `${formatCount(triangleCount, 'triangle')} · ${formatCount(drawCallCount, 'draw call')}`;
}

export function BudgetSheet(sheetProps) {
  return (
    <Sheet
      title="Budget"
      subtitle="It keeps your world smooth on every phone. What people load during a session uses the rest."
      {...sheetProps}
    >
      <BudgetDetails onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function BudgetDetails({ onClose }) {
  const { document, resources, layout, selectedItem } = useEditor();
  const { focusItem } = useItemActions();
  const groups = listCostGroups(document, resources);

  /** Each press selects the group's next copy. */
  function selectNextCopy({ items }) {
    const selectedIndex = items.findIndex(({ id }) => id === selectedItem?.id);
    onClose();
    focusItem(items[(selectedIndex + 1) % items.length]);
  }

  return (
    <>
      <BudgetBar
        label="Triangles"
        count={layout.objectCost.triangleCount}
        limit={PLACED_CONTENT_BUDGET.triangleCount}
      />
      <BudgetBar
        label="Draw calls"
        count={layout.objectCost.drawCallCount}
        limit={PLACED_CONTENT_BUDGET.drawCallCount}
      />
      {groups.length > 0 && (
        <Section title="Heaviest first">
          <ListGroup>
            {groups.map((group) => (
              <ListRow
                key={group.items[0].id}
                leading={<ItemPicture item={group.items[0]} />}
                title={formatCostGroup(group)}
                subtitle={formatCost(group.cost)}
                onPress={() => selectNextCopy(group)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.tiny },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
