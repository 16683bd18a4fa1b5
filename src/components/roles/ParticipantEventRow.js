import { requestEvent } from '../../data/socketClient.js';
import { ListRow } from '../ui/ListRow.js';
import { useAction } from '../ui/useAction.js';

/** A row of a participant's card that sends a session event, and closes the card when it succeeds. */
export function ParticipantEventRow({ eventName, payload, successMessage, onClose, ...rowProps }) {
  const { runAction, isPending } = useAction([]);

  async function sendRequest() {
    await requestEvent(eventName, payload);
    onClose();
  }

  return (
    <ListRow
      chevron={false}
      disabled={isPending}
      onPress={() => runAction({ sendRequest, successMessage })}
      {...rowProps}
    />
  );
}
