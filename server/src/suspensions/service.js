import { isOrganisationAdmin } from '#protocol/permissions.js';
import { insertAuditEntry } from '../auditLog/queries.js';
import { isAccountActive } from '../auth/accessTokens.js';
import { loadPage } from '../http/paging.js';
import {
  assertOrganisationAdmin,
  canManageRecord,
  getManagedOrgId,
} from '../organisations/access.js';
import { findLockedUser } from '../organisations/membership.js';
import {
  notifyAccountChanged,
  notifyManagers,
  sendNotice,
} from '../organisations/notifications.js';
import { lockUser } from '../organisations/queries.js';
import { ApiError } from '../platform/errors.js';
import { findUser } from '../users/queries.js';
import { deleteSuspension, findSuspension, findSuspensions, upsertSuspension } from './queries.js';

const SUSPENDED_NOTICE = {
  heading: 'Your Rotunda account is suspended',
  paragraphs: ["You can't join sessions or events until the suspension is lifted."],
};
const LIFTED_NOTICE = {
  heading: 'You can use Rotunda again',
  paragraphs: ['Your suspension has been lifted.'],
};

async function announceSuspensionChange(context, user, notice) {
  await notifyAccountChanged(context, user);
  if (user.orgId !== null) await notifyManagers(context, null);
  sendNotice(context, user.email, notice);
}

/** Checks the manager again under both locks, because two managers can suspend each other concurrently. */
async function getSuspendableUser(transaction, manager, { userId, orgId }) {
  for (const id of [manager.id, userId.toLowerCase()].sort()) await lockUser(transaction, id);
  const currentManager = await findUser(transaction, manager.id);
  if (!isAccountActive(currentManager) || !canManageRecord(currentManager, { orgId })) {
    throw new ApiError('forbidden', "You don't have permission to manage this.");
  }

  const user = await findUser(transaction, userId);
  if (!user || (orgId !== null && user.orgId !== orgId)) {
    throw new ApiError('not_found', "That person isn't a member of your organisation.");
  }
  if (user.id === manager.id) throw new ApiError('forbidden', "You can't suspend yourself.");
  if (orgId !== null && user.isOperator) {
    throw new ApiError('forbidden', 'Only the Rotunda team can suspend this person.');
  }
  return user;
}

/** @param {{ userId: string, orgId: string | null }} suspension A null `orgId` acts as an operator. */
export async function suspendUser(context, manager, { userId, orgId }) {
  const previousUser = await context.database.runTransaction(async (transaction) => {
    const user = await getSuspendableUser(transaction, manager, { userId, orgId });
    await upsertSuspension(transaction, { userId, orgId, now: context.clock.now() });
    await insertAuditEntry(transaction, {
      orgId,
      action: 'userSuspended',
      actor: manager,
      subjectId: userId,
    });
    return user;
  });
  if (!previousUser.isSuspended) {
    await announceSuspensionChange(context, previousUser, SUSPENDED_NOTICE);
  }
}

export function suspendMember(context, admin, userId) {
  assertOrganisationAdmin(admin);
  return suspendUser(context, admin, { userId, orgId: admin.orgId });
}

function assertCanLiftSuspension(manager, user, suspension) {
  if (suspension && canManageRecord(manager, suspension)) return;
  throw suspension && isOrganisationAdmin(manager, user.orgId)
    ? new ApiError('forbidden', 'Only the Rotunda team can lift this suspension.')
    : new ApiError('not_found', "We couldn't find that suspension. It may have been lifted.");
}

export async function liftSuspension(context, manager, userId) {
  const restoredUser = await context.database.runTransaction(async (transaction) => {
    const user = await findLockedUser(transaction, userId);
    const suspension = await findSuspension(transaction, userId);
    assertCanLiftSuspension(manager, user, suspension);
    await deleteSuspension(transaction, userId);
    await insertAuditEntry(transaction, {
      orgId: suspension.orgId,
      action: 'suspensionLifted',
      actor: manager,
      subjectId: userId,
    });
    return user;
  });
  await announceSuspensionChange(context, restoredUser, LIFTED_NOTICE);
}

export function listSuspensions({ database }, manager, query) {
  const orgId = getManagedOrgId(manager, query.role);
  return loadPage(query, ['createdAt', 'userId'], (page) =>
    findSuspensions(database, { ...page, orgId }),
  );
}
