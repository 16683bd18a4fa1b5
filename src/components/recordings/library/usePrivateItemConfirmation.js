import { useState } from 'react';
import { formatCount } from '../../../global/formatters.js';
import { CONTENT_TYPES } from '../../content/contentLabels.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { SwitchRow } from '../../ui/SwitchRow.js';
import { useConfirm } from '../../ui/useConfirm.js';

function PrivateItemChoice({ items, onChange }) {
  const [isIncluded, setIsIncluded] = useState(true);

  function changeChoice(value) {
    setIsIncluded(value);
    onChange(value);
  }

  return (
    <ListGroup>
      {items.map(({ id, title, type }) => (
        <ListRow key={id} icon={CONTENT_TYPES[type].icon} title={title} />
      ))}
      <SwitchRow
        title="Show to viewers"
        subtitle="When off, they see a placeholder"
        value={isIncluded}
        onChange={changeChoice}
      />
    </ListGroup>
  );
}

/**
 * Returns `sendSharingRequest(sendRequest)` for a request that gives a recording more viewers. When
 * the server lists private items, it asks the host and repeats the request with
 * `{ sharePrivateItems }`. It resolves to the request's result, or to null when the host cancels.
 */
export function usePrivateItemConfirmation() {
  const confirm = useConfirm();

  return async function sendSharingRequest(sendRequest) {
    try {
      return await sendRequest({});
    } catch (error) {
      if (error.code !== 'confirmation_required') throw error;
      const { privateItems } = error.details;
      let sharePrivateItems = true;
      const isConfirmed = await confirm({
        title: 'Share your private items too?',
        message: `This recording shows ${formatCount(privateItems.length, 'private item')} of yours. Your choice applies to everyone who can watch it.`,
        content: (
          <PrivateItemChoice
            items={privateItems}
            onChange={(value) => (sharePrivateItems = value)}
          />
        ),
        confirmLabel: 'Share recording',
      });
      return isConfirmed ? sendRequest({ sharePrivateItems }) : null;
    }
  };
}
