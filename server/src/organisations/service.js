import { insertAuditEntry } from '../auditLog/queries.js';
import { loadPage } from '../http/paging.js';
import { createSearchPattern } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { findUser } from '../users/queries.js';
import { assertOrganisationAdmin, getManagedOrgId } from './access.js';
import { transferAssets } from './assetTransfer.js';
import { assertNotLastAdmin, changeAdminRole, changeTier, findLockedUser } from './membership.js';
import { notifyAccountChanged, notifyMembershipChanged } from './notifications.js';
import {
  findAdministrationSummary,
  findMember,
  findMembers,
  findSuccessor,
  lockOrganisation,
  updateMembership,
} from './queries.js';

const NO_MEMBERSHIP = { orgId: null, tier: 'free', isOrgAdmin: false };

export function getAdministrationSummary({ clock, database }, user, role) {
  const orgId = getManagedOrgId(user, role);
  return findAdministrationSummary(database, { orgId, managerId: user.id, now: clock.now() });
}

export function listMembers({ database }, admin, query) {
  assertOrganisationAdmin(admin);
  const filter = { orgId: admin.orgId, searchPattern: createSearchPattern(query.search) };
  return loadPage(
    query,
    ['sortName', 'id'],
    (page) => findMembers(database, { ...page, ...filter }),
    ({ sortName, ...member }) => member,
  );
}

async function getLockedMember(transaction, orgId, userId) {
  await lockOrganisation(transaction, orgId);
  const member = await findLockedUser(transaction, userId);
  if (member?.orgId !== orgId) {
    throw new ApiError('not_found', "That person isn't a member of your organisation.");
  }
  return member;
}

/** Checks the role again under the lock, because two admins can demote each other concurrently. */
async function getManagedMember(transaction, admin, userId) {
  assertOrganisationAdmin(admin);
  const member = await getLockedMember(transaction, admin.orgId, userId);
  assertOrganisationAdmin(await findUser(transaction, admin.id), admin.orgId);
  return member;
}

export async function updateMember(context, admin, userId, { tier, isOrgAdmin }) {
  const member = await context.database.runTransaction(async (transaction) => {
    const user = await getManagedMember(transaction, admin, userId);
    if (tier !== undefined) await changeTier(transaction, { actor: admin, user, tier });
    if (isOrgAdmin !== undefined) {
      await changeAdminRole(transaction, { actor: admin, user, isOrgAdmin });
    }
    return findMember(transaction, admin.orgId, userId);
  });
  await notifyAccountChanged(context, { id: member.id, orgId: admin.orgId });
  return member;
}

/** @param {(transaction: object) => Promise<object>} getMember Locks and returns the leaving user. */
async function endMembership(context, actor, getMember) {
  const { member, announceTransfer } = await context.database.runTransaction(
    async (transaction) => {
      const user = await getMember(transaction);
      await assertNotLastAdmin(transaction, user);
      const isLeaving = user.id === actor.id;
      const successor = isLeaving ? await findSuccessor(transaction, user.orgId, user.id) : actor;
      if (!successor) {
        throw new ApiError(
          'conflict',
          `You're the only member of ${user.organisation.name}, so you can't leave it.`,
        );
      }

      await updateMembership(transaction, user.id, NO_MEMBERSHIP);
      await insertAuditEntry(transaction, {
        orgId: user.orgId,
        action: isLeaving ? 'memberLeft' : 'memberRemoved',
        actor,
        subjectId: user.id,
      });
      return {
        member: user,
        announceTransfer: await transferAssets(context, transaction, user, successor.id),
      };
    },
  );
  await notifyMembershipChanged(context, member.id, member.orgId);
  await announceTransfer();
}

export function removeMember(context, admin, userId) {
  return endMembership(context, admin, (transaction) =>
    getManagedMember(transaction, admin, userId),
  );
}

export function leaveOrganisation(context, user) {
  if (user.orgId === null) throw new ApiError('not_found', "You aren't in an organisation.");
  return endMembership(context, user, (transaction) =>
    getLockedMember(transaction, user.orgId, user.id),
  );
}
