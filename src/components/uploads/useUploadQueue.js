import { subscribeToSignOut } from '../../data/accessToken.js';
import { useCurrentUser } from '../../data/currentUser.js';
import { useServices } from '../../global/services.js';
import { createUploadQueue } from './uploadQueue.js';

const queuesByUserId = new Map();

subscribeToSignOut(() => {
  queuesByUserId.forEach((queue) => queue.abortUploads());
  queuesByUserId.clear();
});

/** Returns the signed-in user's upload queue. */
export function useUploadQueue() {
  const { id: userId } = useCurrentUser();
  const { uploadFiles } = useServices();
  if (!queuesByUserId.has(userId)) {
    queuesByUserId.set(userId, createUploadQueue(userId, uploadFiles));
  }
  return queuesByUserId.get(userId);
}
