// The steps that routes, single sign-on and the CLI share. Each runs in the caller's transaction.
import { insertAuditEntry } from '../auditLog/queries.js';
import { deleteInvitationByEmail } from '../organisationInvitations/queries.js';
import { ApiError } from '../platform/errors.js';
import { findUser } from '../users/queries.js';
import { assertTierAvailable } from './access.js';
import {
  findSuccessor,
  lockUser,
  updateAdminRole,
  updateMembership,
  updateTier,
} from './queries.js';

/** Locks the user's row and returns its current values, or null when the user was deleted. */
export async function findLockedUser(transaction, userId) {
  await lockUser(transaction, userId);
  return findUser(transaction, userId);
}

/** `user` must be locked and have no organisation. */
export async function addMember(
  transaction,
  { actor, user, organisation, tier, isOrgAdmin = false },
) {
  assertTierAvailable(tier, organisation);
  const orgId = organisation.id;
  await updateMembership(transaction, user.id, { orgId, tier, isOrgAdmin });
  await deleteInvitationByEmail(transaction, orgId, user.email);
  await insertAuditEntry(transaction, {
    orgId,
    action: actor.id === user.id ? 'memberJoined' : 'memberAdded',
    actor,
    subjectId: user.id,
    details: { tier, isOrgAdmin },
  });
}

/** `user` must be locked. */
export async function changeTier(transaction, { actor, user, tier }) {
  if (tier === user.tier) return;
  assertTierAvailable(tier, user.organisation);
  await updateTier(transaction, user.id, tier);
  await insertAuditEntry(transaction, {
    orgId: user.orgId,
    action: 'tierChanged',
    actor,
    subjectId: user.id,
    details: { tier },
  });
}

export async function assertNotLastAdmin(transaction, member) {
  if (!member.isOrgAdmin) return;
  const successor = await findSuccessor(transaction, member.orgId, member.id);
  if (successor?.isActiveAdmin) return;
  throw new ApiError(
    'conflict',
    `${member.organisation.name} needs at least one admin. Make someone else an admin first.`,
  );
}

/** `user` and their organisation must be locked. */
export async function changeAdminRole(transaction, { actor, user, isOrgAdmin }) {
  if (isOrgAdmin === user.isOrgAdmin) return;
  await assertNotLastAdmin(transaction, user);
  await updateAdminRole(transaction, user.id, isOrgAdmin);
  await insertAuditEntry(transaction, {
    orgId: user.orgId,
    action: isOrgAdmin ? 'adminGranted' : 'adminRevoked',
    actor,
    subjectId: user.id,
  });
}
