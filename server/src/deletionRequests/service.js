import { DAY_MS } from '#protocol/limits.js';
import { DELETION_DEADLINE_DAYS } from '#protocol/organisations.js';
import { insertAuditEntry } from '../auditLog/queries.js';
import { deleteUserAccessTokens } from '../auth/queries.js';
import { loadPage } from '../http/paging.js';
import { assertManagesRequest, getManagedOrgId } from '../organisations/access.js';
import { findLockedUser } from '../organisations/membership.js';
import { notifyAccountChanged } from '../organisations/notifications.js';
import { ApiError } from '../platform/errors.js';
import { deleteUserUpgradeRequest } from '../upgradeRequests/queries.js';
import { eraseUser } from './erasure.js';
import {
  deleteCancellableRequest,
  findDeletionRequest,
  findDeletionRequests,
  findUserDeletionRequest,
  insertDeletionRequest,
  updateDeletionPending,
} from './queries.js';

/** It names nobody, because an email cannot be erased. */
const NEW_REQUEST_NOTICE = {
  heading: 'Someone has asked for their data to be deleted',
  paragraphs: [
    'To complete the request, open Profile in the app, then Manage, then Deletion requests.',
    `Otherwise Rotunda completes it in ${DELETION_DEADLINE_DAYS} days.`,
  ],
};

function formatRequest(request) {
  const dueAt = new Date(request.requestedAt.getTime() + DELETION_DEADLINE_DAYS * DAY_MS);
  return { ...request, dueAt };
}

export async function requestDeletion(context, requester) {
  const request = await context.database.runTransaction(async (transaction) => {
    const user = await findLockedUser(transaction, requester.id);
    if (user.isDeletionPending) {
      throw new ApiError('conflict', "You've already asked for your data to be deleted.");
    }
    await updateDeletionPending(transaction, user.id, true);
    await deleteUserAccessTokens(transaction, user.id);
    await deleteUserUpgradeRequest(transaction, user.id);
    await insertAuditEntry(transaction, {
      orgId: user.orgId,
      action: 'deletionRequested',
      actor: user,
    });
    return insertDeletionRequest(transaction, user, context.clock.now());
  });
  await notifyAccountChanged(context, requester, NEW_REQUEST_NOTICE);
  return formatRequest(request);
}

export async function getOwnDeletionRequest({ database }, user) {
  const request = await findUserDeletionRequest(database, user.id);
  if (!request) throw new ApiError('not_found', "You haven't asked for your data to be deleted.");
  return formatRequest(request);
}

export async function cancelDeletionRequest(context, user) {
  await getOwnDeletionRequest(context, user);
  await context.database.runTransaction(async (transaction) => {
    await updateDeletionPending(transaction, user.id, false);
    if (!(await deleteCancellableRequest(transaction, user.id))) {
      throw new ApiError(
        'conflict',
        "Your data is already being deleted, so it's too late to cancel.",
      );
    }
    await insertAuditEntry(transaction, {
      orgId: user.orgId,
      action: 'deletionCancelled',
      actor: user,
    });
  });
  await notifyAccountChanged(context, user);
}

export function listDeletionRequests({ database }, manager, query) {
  const filter = { orgId: getManagedOrgId(manager, query.role), state: query.state };
  const findRows = (page) => findDeletionRequests(database, { ...page, ...filter });
  return loadPage(query, ['requestedAt', 'id'], findRows, formatRequest);
}

export async function completeDeletionRequest(context, manager, requestId) {
  const request = await findDeletionRequest(context.database, requestId);
  assertManagesRequest(manager, request);
  if (request.state === 'pending' && !(await eraseUser(context, manager, request))) {
    throw new ApiError('conflict', 'That request is already being completed.');
  }
  return formatRequest(await findDeletionRequest(context.database, requestId));
}
