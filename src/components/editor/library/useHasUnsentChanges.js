import { useQuery } from '@tanstack/react-query';
import { useCurrentUser } from '../../../data/currentUser.js';
import { useIsScreenFocused } from '../../../global/useIsScreenFocused.js';
import { readRecord } from '../draft/draftRecords.js';

/** True when the editor was closed before the server had its last changes. Opening it sends them. */
export function useHasUnsentChanges(locationId) {
  const userId = useCurrentUser().id;
  const { data: isDirty = false } = useQuery({
    queryKey: ['locationDrafts', 'isDirty', locationId],
    queryFn: async () => (await readRecord(userId, locationId))?.isDirty ?? false,
    subscribed: useIsScreenFocused(),
    staleTime: 0,
  });
  return isDirty;
}
