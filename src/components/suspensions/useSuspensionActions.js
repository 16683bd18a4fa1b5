import { getAccountName } from '../../global/formatters.js';
import { ADMINISTRATION_RESOURCE } from '../administration/api.js';
import { useAction } from '../ui/useAction.js';
import { liftSuspension, suspendMember } from './api.js';

export function createSuspensionQuestion(name) {
  return {
    title: `Suspend ${name}?`,
    message: "They leave any session at once, and can't use Rotunda until you lift the suspension.",
    confirmLabel: 'Suspend account',
    destructive: true,
  };
}

export function useSuspensionActions(account) {
  const { runAction, pendingKey } = useAction([ADMINISTRATION_RESOURCE]);
  const name = getAccountName(account);

  function confirmSuspension() {
    runAction({
      key: account.id,
      question: createSuspensionQuestion(name),
      sendRequest: () => suspendMember(account.id),
      successMessage: `${name} is suspended.`,
    });
  }

  function confirmLift() {
    runAction({
      key: account.id,
      question: {
        title: `Let ${name} back in?`,
        message: "They can use Rotunda again at once, and we'll tell them by email.",
        confirmLabel: 'Let them back in',
      },
      sendRequest: () => liftSuspension(account.id),
      successMessage: `${name} can use Rotunda again.`,
    });
  }

  return { confirmSuspension, confirmLift, isPending: pendingKey === account.id };
}
