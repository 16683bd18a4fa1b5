import { DAY_MS, MINUTE_MS } from '#protocol/limits.js';
import { DELETION_DEADLINE_DAYS } from '#protocol/organisations.js';
import { SERVER_ACTOR } from '../auditLog/actors.js';
import { insertAuditEntry } from '../auditLog/queries.js';
import { transferAssets } from '../organisations/assetTransfer.js';
import {
  ORGANISATION_RESOURCES,
  notifyAccountChanged,
  notifyManagers,
} from '../organisations/notifications.js';
import { findManagers, findSuccessor, lockOrganisation } from '../organisations/queries.js';
import { getTimeAfter } from '../platform/clock.js';
import { findUser } from '../users/queries.js';
import {
  claimDeletionRequest,
  deleteUser,
  findDueDeletionRequests,
  markDeletionRequestDone,
} from './queries.js';

/** An erasure that has not finished after this long has failed, and is started again. */
export const ERASURE_TIMEOUT_MS = 15 * MINUTE_MS;

async function transferAssetsToSuccessor(context, user) {
  const announceTransfer = await context.database.runTransaction(async (transaction) => {
    await lockOrganisation(transaction, user.orgId);
    const successor = await findSuccessor(transaction, user.orgId, user.id);
    return successor && transferAssets(context, transaction, user, successor.id);
  });
  await announceTransfer?.();
}

async function reportMissingAdmin(context, organisation) {
  const admins = await findManagers(context.database, organisation.id);
  if (admins.length > 0) return;
  await insertAuditEntry(context.database, {
    orgId: null,
    action: 'lastAdminDeleted',
    actor: SERVER_ACTOR,
    details: { organisationName: organisation.name },
  });
  await notifyManagers(context, null, {
    heading: `${organisation.name} has no admin`,
    paragraphs: [
      "Its last admin's data was deleted at their request.",
      'Run the add-member command on the server. The person that you name becomes its admin.',
    ],
  });
}

/**
 * Erases the user of a pending request. Every step can be repeated, so a failed erasure is retried
 * from the start. Returns false when the request was cancelled or another erasure holds it.
 */
export async function eraseUser(context, actor, request) {
  const { clock, database } = context;
  const claim = await claimDeletionRequest(database, {
    requestId: request.id,
    now: clock.now(),
    staleCutoff: getTimeAfter(clock, -ERASURE_TIMEOUT_MS),
  });
  if (!claim) return false;

  const user = await findUser(database, request.userId);
  await context.hooks.run('userNameErasing', { user });
  if (user.orgId) await transferAssetsToSuccessor(context, user);
  await context.hooks.run('userErasing', { user });
  await context.jobs.deleteUserJobs(user.id);
  await database.runTransaction(async (transaction) => {
    await deleteUser(transaction, user.id);
    await markDeletionRequestDone(transaction, request.id, clock.now());
    await insertAuditEntry(transaction, { orgId: user.orgId, action: 'deletionCompleted', actor });
  });

  await notifyAccountChanged(context, user);
  context.changes.notifyEveryone(ORGANISATION_RESOURCES);
  if (user.isOrgAdmin) await reportMissingAdmin(context, user.organisation);
  return true;
}

export async function eraseDueUsers(context) {
  const requestCutoff = getTimeAfter(context.clock, -DELETION_DEADLINE_DAYS * DAY_MS);
  for (const request of await findDueDeletionRequests(context.database, requestCutoff)) {
    try {
      await eraseUser(context, SERVER_ACTOR, request);
    } catch (error) {
      context.logger.error({ err: error, requestId: request.id }, 'Erasure failed');
    }
  }
}
