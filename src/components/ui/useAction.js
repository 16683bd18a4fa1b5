import { useMutation } from '@tanstack/react-query';
import { invalidateResources } from '../../data/queryClient.js';
import { useConfirm } from './useConfirm.js';
import { useToast } from './useToast.js';

/**
 * `runAction({ key, question, sendRequest, successMessage })` asks `question` if there is one,
 * calls `sendRequest`, refetches `resources` and reports the result in a toast. Meanwhile
 * `pendingKey` is the action's `key`.
 */
export function useAction(resources) {
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const mutation = useMutation({
    mutationFn: ({ sendRequest }) => sendRequest(),
    onSuccess: (_result, { successMessage }) => {
      if (successMessage) showToast(successMessage, { tone: 'success' });
    },
    onError: showError,
    onSettled: () => invalidateResources(resources),
  });

  async function runAction(action) {
    if (!action.question || (await confirm(action.question))) mutation.mutate(action);
  }

  return {
    runAction,
    isPending: mutation.isPending,
    pendingKey: mutation.isPending ? mutation.variables.key : null,
  };
}
