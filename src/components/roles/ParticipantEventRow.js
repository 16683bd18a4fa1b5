import { useMutation } from '@tanstack/react-query';
import { requestEvent } from '../../data/socketClient.js';
import { ListRow } from '../ui/ListRow.js';
import { useToast } from '../ui/useToast.js';

/** A row of a participant's card that sends a session event, and closes the card when it succeeds. */
export function ParticipantEventRow({ eventName, payload, successMessage, onClose, ...rowProps }) {
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await requestEvent(eventName, payload);
      showToast(successMessage, { tone: 'success' });
      onClose();
    },
    onError: showError,
  });
  return <ListRow chevron={false} disabled={isPending} onPress={() => mutate()} {...rowProps} />;
}
