import { addNotifications } from '../notifications/service.js';

const MESSAGES_BY_KIND = {
  eventInvitation: "You're invited to this event.",
  eventChange: 'The time or place has changed.',
  eventCancellation: 'This event was cancelled.',
  eventReminder: 'Starting soon. The doors are open.',
};

/** @param {{ userIds?: string[], emails?: string[] }} recipients */
export function addEventNotifications(context, event, kind, recipients) {
  return addNotifications(context, {
    ...recipients,
    kind,
    subjectId: event.id,
    title: event.title,
    message: MESSAGES_BY_KIND[kind],
    path: `event/${event.id}`,
  });
}

export function notifyEventsChanged({ changes }) {
  changes.notifyEveryone(['events']);
}

/** Apps refetch this resource on every screen, so only the affected users are told. */
export function notifyRemindersChanged({ changes }, userIds) {
  changes.notifyUsers(userIds, ['eventReminders']);
}
