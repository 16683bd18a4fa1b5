import { useRef } from 'react';
import { useConfirm } from '../ui/useConfirm.js';
import { selectSession } from '../world/state/selectors.js';
import { useSessionRequest } from '../world/useSessionRequest.js';
import { useWorldSelector } from '../world/worldContext.js';

function getSharingQuestion(item, session) {
  if (item.scope === 'private') {
    return {
      title: 'Show a private item?',
      message: `Everyone in this session will be able to see “${item.title}” until you remove it. It stays private everywhere else.`,
      confirmLabel: 'Show it here',
    };
  }
  if (item.scope === 'org' && session.visibility !== 'org') {
    return {
      title: 'Only your organisation will see it',
      message: `“${item.title}” is shared with your organisation. Anyone else in this session will see a placeholder.`,
      confirmLabel: 'Show it here',
    };
  }
  return null;
}

/**
 * Returns `shareItem(eventName, item, payload)`, which says who will see the item and then sends it.
 * It resolves to the acknowledgement, or to null after a cancellation, a refusal or a double press.
 */
export function useShareItem() {
  const session = useWorldSelector(selectSession);
  const confirm = useConfirm();
  const sendRequest = useSessionRequest();
  const isPending = useRef(false);

  return async (eventName, item, payload) => {
    if (isPending.current) return null;
    isPending.current = true;
    const question = getSharingQuestion(item, session);
    const isAccepted = question === null || (await confirm(question));
    const request = { ...payload, contentId: item.id, confirmed: item.scope === 'private' };
    const result = isAccepted ? await sendRequest(eventName, request) : null;
    isPending.current = false;
    return result;
  };
}
