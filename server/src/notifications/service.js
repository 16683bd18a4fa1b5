import { loadPage } from '../http/paging.js';
import {
  deleteSubjectNotifications,
  findNotifications,
  markNotificationsRead,
  upsertNotifications,
} from './queries.js';

function announceChange({ changes }, users) {
  changes.notifyUsers(
    users.map(({ id }) => id),
    ['notifications'],
  );
}

/**
 * Adds an unread notification for each recipient, in place of one with the same `kind` and
 * `subjectId`. The texts are stored, so they must not name a user.
 *
 * @param {object} notification
 * @param {string[]} [notification.userIds]
 * @param {string[]} [notification.emails] Normalised addresses, with or without an account.
 * @param {string} notification.kind Selects the icon, for example 'recordingReady'.
 * @param {string} notification.subjectId A row whose table has the `delete_subject_notifications` trigger.
 * @param {string} notification.title The subject's title.
 * @param {string} notification.message
 * @param {string} notification.path The app path that it opens, for example 'event/ID'.
 */
export async function addNotifications(context, notification) {
  announceChange(
    context,
    await upsertNotifications(context.database, notification, context.clock.now()),
  );
}

/** @param {{ subjectId: string, emails?: string[], kind?: string }} filter */
export async function removeNotifications(context, filter) {
  announceChange(context, await deleteSubjectNotifications(context.database, filter));
}

export function listNotifications({ database }, user, query) {
  return loadPage(query, ['createdAt', 'id'], (page) =>
    findNotifications(database, user.email, page),
  );
}

export async function readNotifications(context, user, { ids = null } = {}) {
  await markNotificationsRead(context.database, user.email, ids);
  announceChange(context, [user]);
}
