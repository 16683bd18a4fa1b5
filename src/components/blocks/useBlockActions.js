import { useAction } from '../ui/useAction.js';
import { BLOCKS_RESOURCE, blockUser, unblockUser } from './api.js';

/** `onBlocked` runs after the server has stored the block. */
export function useBlockActions({ userId, displayName }, onBlocked) {
  const { runAction, pendingKey } = useAction([BLOCKS_RESOURCE]);

  function confirmBlock() {
    runAction({
      key: userId,
      question: {
        title: `Block ${displayName}?`,
        message:
          "You won't hear each other or see each other's messages, in any session. They won't be told.",
        confirmLabel: 'Block',
        destructive: true,
      },
      sendRequest: async () => {
        await blockUser(userId);
        onBlocked?.();
      },
      successMessage: `${displayName} is blocked.`,
    });
  }

  function confirmUnblock() {
    runAction({
      key: userId,
      question: {
        title: `Unblock ${displayName}?`,
        message: "You'll be able to talk and message again. They won't be told.",
        confirmLabel: 'Unblock',
      },
      sendRequest: () => unblockUser(userId),
      successMessage: `${displayName} is unblocked.`,
    });
  }

  return { confirmBlock, confirmUnblock, isPending: pendingKey === userId };
}
