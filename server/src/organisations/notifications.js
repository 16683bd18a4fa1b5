import { renderEmail } from '../platform/emailLayout.js';
import { findManagers } from './queries.js';

/** The resources whose visibility or owner depends on a user's organisation. */
export const ORGANISATION_RESOURCES = ['sessions', 'locations', 'events', 'content', 'recordings'];

/**
 * Sends an email that only repeats what the app shows, so the caller does not wait for it and a
 * failure is only logged.
 *
 * @param {{ heading: string, paragraphs: string[] }} notice
 */
export async function sendNotice({ logger, mailer }, email, notice) {
  try {
    await mailer.sendMail({ to: email, subject: notice.heading, ...renderEmail(notice) });
  } catch (error) {
    logger.error({ code: error.code, responseCode: error.responseCode }, 'SMTP delivery failed');
  }
}

/**
 * Refreshes the administration screens of the admins of `orgId`, or of the operators when it is
 * null, and emails them `notice` if there is one.
 */
export async function notifyManagers(context, orgId, notice) {
  const managers = await findManagers(context.database, orgId);
  context.changes.notifyUsers(
    managers.map(({ id }) => id),
    ['administration'],
  );
  if (!notice) return;
  for (const { email } of managers) sendNotice(context, email, notice);
}

/** Applies a committed change of a user to their open sockets on every node. */
export async function notifyAccountChanged(context, { id, orgId }, managerNotice) {
  await context.hooks.notifyAllNodes('userChanged', { userId: id });
  await notifyManagers(context, orgId, managerNotice);
}

/** Like `notifyAccountChanged`, after the user joined or left `orgId`. */
export async function notifyMembershipChanged(context, userId, orgId) {
  await notifyAccountChanged(context, { id: userId, orgId });
  await notifyManagers(context, null);
  context.changes.notifyUsers([userId], ['organisationInvitations', ...ORGANISATION_RESOURCES]);
}
