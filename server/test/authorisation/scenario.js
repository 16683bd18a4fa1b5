import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import { assertOutcomes } from './outcomes.js';

/** Part of every address in the owner's organisation, and of the title of every non-public record. */
export const SECRET = 'confidential';

/** The owner is last, because their call can delete the record. */
const CALLER_NAMES = ['anonymous', 'freeUser', 'otherMember', 'otherAdmin', 'owner'];

export function createSecretEmail() {
  return `${SECRET}-${randomUUID()}@example.com`;
}

/** @param {string} scope A scope or a visibility. */
export function getTitle(scope) {
  return scope === 'org' || scope === 'private' ? `A ${SECRET} plan` : 'Open day';
}

/** Returns the signed-in callers, and `colleague`: a member of the organisation that `owner` administers. */
export async function createScenario(server) {
  const { id: orgId } = await server.createOrganisation();
  const [owner, colleague, freeUser, otherOrganisation] = await Promise.all([
    server.createUser({ email: createSecretEmail(), orgId, tier: 'enterprise', isOrgAdmin: true }),
    server.createUser({ email: createSecretEmail(), orgId, tier: 'plus' }),
    server.createUser(),
    createStaffedOrganisation(server),
  ]);
  const { member: otherMember, admin: otherAdmin } = otherOrganisation;
  return { server, owner, colleague, freeUser, otherMember, otherAdmin };
}

/** A rule's field is either its value or a function of the scenario. */
export function resolveField(field, scenario) {
  return typeof field === 'function' ? field(scenario) : field;
}

export function getRuleTitle(name, { condition }) {
  return condition ? `${name}: ${condition}` : name;
}

/**
 * Checks each caller's outcome, and that nobody but the owner receives `SECRET`.
 *
 * @param {(callerName: string) => Promise<{ outcome: string, text: string }>} callAs
 */
export async function assertRule({ expected, returnsSecret = false }, callAs) {
  const outcomes = {};
  for (const callerName of CALLER_NAMES) {
    const { outcome, text } = await callAs(callerName);
    outcomes[callerName] = outcome;
    if (callerName !== 'owner') assert.ok(!text.includes(SECRET), `${callerName} received ${text}`);
    else if (returnsSecret) assert.ok(text.includes(SECRET), `expected SECRET, received ${text}`);
  }
  assertOutcomes(outcomes, expected);
}
