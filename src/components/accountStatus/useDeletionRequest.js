import { DELETION_DEADLINE_DAYS } from '@rotunda/protocol/organisations.js';
import { useEffect, useSyncExternalStore } from 'react';
import { signOut, useCurrentUser } from '../../data/currentUser.js';
import { createObservableValue } from '../../data/observableValue.js';
import { useAction } from '../ui/useAction.js';
import { useToast } from '../ui/useToast.js';
import { requestDeletion } from './api.js';

/** Outlives the sign-out, which unmounts every screen and toast. */
const isToastPending = createObservableValue(false);

function createQuestion({ organisation }) {
  const paragraphs = [
    `You'll be signed out everywhere now. Within ${DELETION_DEADLINE_DAYS} days we'll erase your account, avatar, uploads, messages, contacts and recordings, and take you out of other people's recordings.`,
    organisation &&
      `What you shared with ${organisation.name} passes to its longest-serving admin.`,
    'Until then, you can sign in to cancel.',
  ];
  return {
    title: 'Request data deletion?',
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: 'Request deletion',
    destructive: true,
  };
}

export function useDeletionRequest() {
  const user = useCurrentUser();
  const { runAction, isPending } = useAction([]);

  async function sendRequest() {
    await requestDeletion();
    await signOut(user.id);
    isToastPending.setValue(true);
  }

  return {
    confirmDeletionRequest: () => runAction({ question: createQuestion(user), sendRequest }),
    isRequesting: isPending,
  };
}

/** Confirms on the sign-in screen that the request was stored. */
export function useDeletionRequestedToast() {
  const { showToast } = useToast();
  const isPending = useSyncExternalStore(isToastPending.subscribe, isToastPending.getValue);
  useEffect(() => {
    if (!isPending) return;
    isToastPending.setValue(false);
    showToast(`Your data will be deleted within ${DELETION_DEADLINE_DAYS} days.`, {
      tone: 'success',
    });
  }, [isPending, showToast]);
}
