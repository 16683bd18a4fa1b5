import { useCurrentUser } from '../../data/currentUser.js';
import { useConfirm } from '../ui/useConfirm.js';
import { GUEST_PRIVACY_NOTICE } from './eventText.js';

/**
 * Returns `confirmWalkIn(eventOrSession)`, which resolves to whether to join. It shows
 * GUEST_PRIVACY_NOTICE, except to the host and to a guest who saw it with their RSVP.
 */
export function useConfirmWalkIn() {
  const user = useCurrentUser();
  const confirm = useConfirm();
  return async function confirmWalkIn({ title, hostId, isGoing }) {
    if (isGoing || hostId === user.id) return true;
    return confirm({
      title: `Join ${title}?`,
      message: GUEST_PRIVACY_NOTICE,
      confirmLabel: 'Join event',
      cancelLabel: 'Not now',
    });
  };
}
