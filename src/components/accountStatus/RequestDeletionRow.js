import { ListRow } from '../ui/ListRow.js';
import { useDeletionRequest } from './useDeletionRequest.js';

export function RequestDeletionRow() {
  const { confirmDeletionRequest, isRequesting } = useDeletionRequest();
  return (
    <ListRow
      destructive
      icon="trash-can-outline"
      title="Request data deletion"
      disabled={isRequesting}
      onPress={confirmDeletionRequest}
    />
  );
}
