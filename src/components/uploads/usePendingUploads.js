import { useSyncExternalStore } from 'react';
import { deleteContent, useContentList } from '../content/api.js';
import { useToast } from '../ui/useToast.js';
import { useUploadQueue } from './useUploadQueue.js';

/**
 * Lists what is not in the library yet: this phone's drafts, then the items that the server is
 * converting (status 'processing') or could not convert. Each has the actions that its status allows.
 */
export function usePendingUploads() {
  const { showError } = useToast();
  const queue = useUploadQueue();
  const drafts = useSyncExternalStore(queue.subscribe, queue.getDrafts);
  const items =
    useContentList({ source: 'mine', states: ['processing', 'failed'] }).data?.items ?? [];

  const draftUploads = drafts.map((draft) => ({
    ...draft,
    retry: () => queue.startUpload(draft.id).catch(showError),
    cancel: () => queue.cancelUpload(draft.id).catch(showError),
    remove: () => queue.discardDraft(draft.id).catch(showError),
  }));
  const serverUploads = items
    .filter((item) => !drafts.some((draft) => draft.item?.id === item.id))
    .map((item) => ({
      ...item,
      status: item.state === 'failed' ? 'invalidFile' : 'processing',
      remove: () => deleteContent(item.id).catch(showError),
    }));
  return [...draftUploads, ...serverUploads];
}
