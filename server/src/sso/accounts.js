import { findInvitationByEmail } from '../organisationInvitations/queries.js';
import { addMember, findLockedUser } from '../organisations/membership.js';
import { notifyMembershipChanged } from '../organisations/notifications.js';
import { ApiError } from '../platform/errors.js';
import { findUser, findUserByEmail, upsertUser } from '../users/queries.js';
import { findProvider, findUserByAuthId, updateAddressedRows, updateIdentity } from './queries.js';

const AUTH_ID_PREFIX = 'oidc|';

export function formatAuthId({ issuer, subject }) {
  return `${AUTH_ID_PREFIX}${issuer}|${subject}`;
}

function createAddressConflictError(email) {
  return new ApiError(
    'conflict',
    `${email} belongs to another Rotunda account. Ask your organisation's admin for help.`,
  );
}

/** Follows a change of address at the provider, which can give the previous one to someone else. */
async function updateBoundUser(database, user, identity) {
  if (user.email === identity.email) return;
  if (await findUserByEmail(database, identity.email)) {
    throw createAddressConflictError(identity.email);
  }
  await database.runTransaction(async (transaction) => {
    const { email: previousEmail } = await findLockedUser(transaction, user.id);
    if (previousEmail === identity.email) return;
    await updateIdentity(transaction, user.id, identity);
    await updateAddressedRows(transaction, previousEmail, identity.email);
  });
}

/** Binds a new identity to the account with its address, which is created if necessary. */
async function bindUser({ clock }, transaction, identity) {
  const { issuer, organisation } = await findProvider(transaction, identity.orgId);
  const user = await upsertUser(transaction, identity.email);
  // A provider can give a former employee's address to someone else.
  const hasOtherSubject =
    user.authId !== identity.authId &&
    user.authId.startsWith(formatAuthId({ issuer, subject: '' }));
  if (hasOtherSubject) throw createAddressConflictError(identity.email);
  await updateIdentity(transaction, user.id, identity);

  const isFirstSignIn = !user.authId.startsWith(AUTH_ID_PREFIX);
  if (isFirstSignIn && user.orgId === null) {
    const invitation = await findInvitationByEmail(transaction, { ...identity, now: clock.now() });
    await addMember(transaction, {
      actor: user,
      user,
      organisation,
      tier: invitation?.tier ?? 'free',
    });
  }
  return user.id;
}

/**
 * Returns the user of a verified identity.
 *
 * @param {{ orgId: string, authId: string, email: string }} identity
 */
export async function resolveUser(context, identity) {
  const { database } = context;
  const boundUser = await findUserByAuthId(database, identity.authId);
  if (boundUser) {
    await updateBoundUser(database, boundUser, identity);
    return findUser(database, boundUser.id);
  }
  const userId = await database.runTransaction((transaction) =>
    bindUser(context, transaction, identity),
  );
  await notifyMembershipChanged(context, userId, identity.orgId);
  return findUser(database, userId);
}
