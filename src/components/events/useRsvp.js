import { useAction } from '../ui/useAction.js';
import { EVENTS_RESOURCE, cancelRsvp, createRsvp } from './api.js';
import { GUEST_PRIVACY_NOTICE } from './eventText.js';
import { useEnableReminders } from './useEventReminders.js';

/** Both actions ask first. */
export function useRsvp(event, inviteToken) {
  const { runAction, pendingKey } = useAction([EVENTS_RESOURCE]);
  const enableReminders = useEnableReminders();

  async function sendRsvp() {
    await createRsvp(event.id, inviteToken);
    enableReminders();
  }

  function confirmRsvp() {
    runAction({
      key: event.id,
      question: {
        title: `Going to ${event.title}?`,
        message: `We'll keep you a place, email you a calendar invitation and remind you before it starts. ${GUEST_PRIVACY_NOTICE}`,
        confirmLabel: "Yes, I'm going",
        cancelLabel: 'Not now',
      },
      sendRequest: sendRsvp,
      successMessage: "You're going. The calendar invitation is on its way.",
    });
  }

  function confirmRsvpCancellation() {
    runAction({
      key: event.id,
      question: {
        title: 'Cancel your RSVP?',
        message: `Someone else can take your place at ${event.title}.`,
        confirmLabel: "I'm not going",
        cancelLabel: 'Keep my place',
        destructive: true,
      },
      sendRequest: () => cancelRsvp(event.id),
      successMessage: 'RSVP cancelled',
    });
  }

  return { confirmRsvp, confirmRsvpCancellation, isPending: pendingKey === event.id };
}
