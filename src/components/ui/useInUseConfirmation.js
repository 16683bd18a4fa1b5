import { useConfirm } from './useConfirm.js';

/**
 * Returns `sendRestriction(sendRequest, confirmLabel)` for a request that deletes a resource or
 * narrows its scope. After an `in_use` refusal it asks the user, and repeats the request with
 * `{ confirmed: true }`. It resolves to false when the user cancels.
 *
 * @param {string} consequence Follows the server's message in the question.
 */
export function useInUseConfirmation(consequence) {
  const confirm = useConfirm();

  return async function sendRestriction(sendRequest, confirmLabel) {
    try {
      await sendRequest();
      return true;
    } catch (error) {
      if (error.code !== 'in_use') throw error;
      const isConfirmed = await confirm({
        title: 'Still in use',
        message: `${error.message} ${consequence}`,
        confirmLabel,
        destructive: true,
      });
      if (isConfirmed) await sendRequest({ confirmed: true });
      return isConfirmed;
    }
  };
}
