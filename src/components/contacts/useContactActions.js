import { useAction } from '../ui/useAction.js';
import { CONTACTS_RESOURCE, agreeToExchange, endExchange } from './api.js';

/** @param {import('./api.js').Card} card */
export function useContactActions({ userId, displayName }) {
  const { runAction, isPending } = useAction([CONTACTS_RESOURCE]);
  const sendAgreement = () => agreeToExchange(userId);
  const sendRemoval = () => endExchange(userId);

  return {
    isPending,
    sendRequest: () => runAction({ sendRequest: sendAgreement }),
    withdrawRequest: () => runAction({ sendRequest: sendRemoval }),
    acceptRequest: () =>
      runAction({
        sendRequest: sendAgreement,
        successMessage: `${displayName} is now in your contacts.`,
      }),
    declineRequest: () => runAction({ sendRequest: sendRemoval }),
    removeContact: () =>
      runAction({
        question: {
          title: `Remove ${displayName}?`,
          message: "You'll no longer see each other's contact details.",
          confirmLabel: 'Remove',
          destructive: true,
        },
        sendRequest: sendRemoval,
        successMessage: `${displayName} was removed from your contacts.`,
      }),
  };
}
