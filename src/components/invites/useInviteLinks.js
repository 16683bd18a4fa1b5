import { setStringAsync } from 'expo-clipboard';
import { useRef } from 'react';
import { useServices } from '../../global/services.js';
import { useAction } from '../ui/useAction.js';
import { INVITES_RESOURCE, createInvite, revokeInvite } from './api.js';
import { formatInviteMessage } from './inviteText.js';

/** Shares, copies and revokes links. `pendingKey` is 'share', 'copy' or the id being revoked. */
export function useInviteLinks(session) {
  const { shareSheet } = useServices();
  const { runAction, pendingKey } = useAction([INVITES_RESOURCE]);
  // The server returns a link only once. Share and Copy reuse it until it is revoked.
  const currentInvite = useRef(null);

  async function getInviteUrl() {
    currentInvite.current ??= await createInvite(session.id);
    return currentInvite.current.url;
  }

  function shareLink() {
    runAction({
      key: 'share',
      sendRequest: async () =>
        shareSheet.shareText(formatInviteMessage(session, await getInviteUrl())),
    });
  }

  function copyLink() {
    runAction({
      key: 'copy',
      sendRequest: async () => setStringAsync(await getInviteUrl()),
      successMessage: 'Link copied',
    });
  }

  async function revokeLink(inviteId) {
    if (currentInvite.current?.id === inviteId) currentInvite.current = null;
    await revokeInvite(session.id, inviteId);
  }

  function confirmRevocation(inviteId) {
    runAction({
      key: inviteId,
      question: {
        title: 'Revoke this link?',
        message: 'It stops working at once. People who have already used it can still join.',
        confirmLabel: 'Revoke link',
        destructive: true,
      },
      sendRequest: () => revokeLink(inviteId),
      successMessage: 'Link revoked',
    });
  }

  return { shareLink, copyLink, confirmRevocation, pendingKey };
}
