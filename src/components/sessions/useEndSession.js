import { useAction } from '../ui/useAction.js';
import { SESSIONS_RESOURCE, endSession } from './api.js';

/** Returns a function that ends a session after the host confirms. */
export function useEndSession() {
  const { runAction } = useAction([SESSIONS_RESOURCE]);
  return (session) =>
    runAction({
      question: {
        title: `End ${session.title}?`,
        message:
          "Everyone in it has to leave, and its invite links stop working. This can't be undone.",
        confirmLabel: 'End for everyone',
        destructive: true,
      },
      sendRequest: () => endSession(session.id),
      successMessage: 'This session has ended.',
    });
}
