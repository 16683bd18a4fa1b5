import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Sheet } from '../ui/Sheet.js';
import { CardHeader } from './CardHeader.js';
import { ExchangeRows } from './ExchangeRows.js';
import { useContactActions } from './useContactActions.js';

/** Shows while there is a `card`. */
export function ContactSheet({ card, onClose }) {
  return (
    <Sheet visible={Boolean(card)} accessibilityLabel={card?.displayName} onClose={onClose}>
      {card && <ContactCard card={card} />}
    </Sheet>
  );
}

function ContactCard({ card }) {
  const { removeContact, isPending } = useContactActions(card);
  return (
    <>
      <CardHeader card={card} />
      <ListGroup>
        <ExchangeRows card={card} />
        {card.contactState === 'connected' && (
          <ListRow
            destructive
            icon="account-remove-outline"
            title="Remove contact"
            disabled={isPending}
            onPress={removeContact}
          />
        )}
      </ListGroup>
    </>
  );
}
