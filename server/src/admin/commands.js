// Each command takes a context and its parsed options, and returns the line to print.
import { TITLE_LENGTH } from '#protocol/limits.js';
import { normalizeLine } from '#protocol/text.js';
import { COMMAND_LINE_ACTOR } from '../auditLog/actors.js';
import { insertAuditEntry } from '../auditLog/queries.js';
import { findFlags, updateFlag } from '../flags/queries.js';
import { addMember, changeAdminRole, changeTier } from '../organisations/membership.js';
import {
  notifyAccountChanged,
  notifyManagers,
  notifyMembershipChanged,
} from '../organisations/notifications.js';
import {
  findManagers,
  findOrganisationByName,
  insertOrganisation,
  lockOrganisation,
  markOperator,
} from '../organisations/queries.js';
import { StartupError } from '../platform/startup.js';
import { parseLine } from '../platform/validation.js';
import { findUserByEmail, upsertUser } from '../users/queries.js';

const actor = COMMAND_LINE_ACTOR;

export async function getOrganisationByName(database, name) {
  const organisation = await findOrganisationByName(database, normalizeLine(name));
  if (!organisation) throw new StartupError(`No organisation is named "${normalizeLine(name)}".`);
  return organisation;
}

/** Marks an address without an account, so that the operator notices a typing error. */
async function describeAccount(database, email) {
  return (await findUserByEmail(database, email)) ? email : `${email} (a new account)`;
}

function assertNoOrganisation({ email, organisation }) {
  if (!organisation) return;
  throw new StartupError(
    `${email} is a member of ${organisation.name}, and must leave it or be removed first.`,
  );
}

export async function createOrganisation(context, { name, plan, adminEmail }) {
  const organisationName = parseLine(name, TITLE_LENGTH, '--name');
  const account = await describeAccount(context.database, adminEmail);
  const { orgId, userId } = await context.database.runTransaction(async (transaction) => {
    const organisation = await insertOrganisation(transaction, { name: organisationName, plan });
    if (!organisation) {
      throw new StartupError(`An organisation is already named "${organisationName}".`);
    }
    const user = await upsertUser(transaction, adminEmail);
    assertNoOrganisation(user);
    await addMember(transaction, { actor, user, organisation, tier: plan, isOrgAdmin: true });
    const details = { organisationName, plan };
    await insertAuditEntry(transaction, {
      orgId: null,
      action: 'organisationCreated',
      actor,
      details,
    });
    return { orgId: organisation.id, userId: user.id };
  });
  await notifyMembershipChanged(context, userId, orgId);
  return `Created ${organisationName} on the ${plan} plan. Its admin is ${account}.`;
}

/** In an organisation without an active admin, the member also becomes its admin. */
export async function addOrganisationMember(context, { organisation: name, email, tier }) {
  const organisation = await getOrganisationByName(context.database, name);
  const account = await describeAccount(context.database, email);
  const member = await context.database.runTransaction(async (transaction) => {
    await lockOrganisation(transaction, organisation.id);
    const admins = await findManagers(transaction, organisation.id);
    const user = await upsertUser(transaction, email);
    const isOrgAdmin = user.isOrgAdmin || admins.length === 0;
    if (user.orgId === organisation.id) {
      await changeTier(transaction, { actor, user, tier });
      await changeAdminRole(transaction, { actor, user, isOrgAdmin });
    } else {
      assertNoOrganisation(user);
      await addMember(transaction, { actor, user, organisation, tier, isOrgAdmin });
    }
    return { id: user.id, isOrgAdmin };
  });
  await notifyMembershipChanged(context, member.id, organisation.id);
  return `${account} is ${member.isOrgAdmin ? 'an admin' : 'a member'} of ${organisation.name} on the ${tier} tier.`;
}

export async function setTier(context, { email, tier }) {
  const account = await describeAccount(context.database, email);
  const changedUser = await context.database.runTransaction(async (transaction) => {
    const user = await upsertUser(transaction, email);
    await changeTier(transaction, { actor, user, tier });
    return user;
  });
  await notifyAccountChanged(context, changedUser);
  return `${account} is on the ${tier} tier.`;
}

export async function grantOperator(context, { email }) {
  const account = await describeAccount(context.database, email);
  const userId = await context.database.runTransaction(async (transaction) => {
    const { id } = await upsertUser(transaction, email);
    await markOperator(transaction, id);
    await insertAuditEntry(transaction, {
      orgId: null,
      action: 'operatorGranted',
      actor,
      subjectId: id,
    });
    return id;
  });
  await notifyAccountChanged(context, { id: userId, orgId: null });
  return `${account} is an operator.`;
}

export async function setFlag(context, { name, isEnabled }) {
  await context.database.runTransaction(async (transaction) => {
    if (!(await updateFlag(transaction, name, isEnabled))) {
      const flagNames = Object.keys(await findFlags(transaction));
      throw new StartupError(`name must be one of ${flagNames.join(', ')}, received "${name}".`);
    }
    await insertAuditEntry(transaction, {
      orgId: null,
      action: 'flagChanged',
      actor,
      details: { name, isEnabled },
    });
  });
  context.changes.notifyEveryone(['flags']);
  await notifyManagers(context, null);
  return `The ${name} flag is ${isEnabled ? 'on' : 'off'}.`;
}
