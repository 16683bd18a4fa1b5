import { ListGroup } from './ListGroup.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/**
 * A Sheet of actions below its `children`. Choosing one closes the sheet. Falsy entries are skipped.
 *
 * @param {{ actions: { label: string, icon: string, subtitle?: string, destructive?: boolean,
 *   disabled?: boolean, onPress: () => void }[] }} props
 */
export function ActionSheet({ actions, onClose, children, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <ListGroup>
        {actions.filter(Boolean).map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            chevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
