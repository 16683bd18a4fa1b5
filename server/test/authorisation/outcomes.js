import assert from 'node:assert/strict';

/**
 * The expected result for each caller: 'allowed' or an error code. An array accepts any of its codes.
 *
 * @typedef {Record<'anonymous' | 'freeUser' | 'otherMember' | 'otherAdmin' | 'owner', string | string[]>} Outcomes
 */

/** @returns {Outcomes} */
export function refuseOthers(errorCode) {
  return {
    anonymous: 'unauthorized',
    freeUser: errorCode,
    otherMember: errorCode,
    otherAdmin: errorCode,
    owner: 'allowed',
  };
}

export const SIGNED_IN = refuseOthers('allowed');
export const EVERYONE = { ...SIGNED_IN, anonymous: 'allowed' };
export const PAID_TIERS = { ...SIGNED_IN, freeUser: 'upgrade_required' };

/** Others may see the record, but not do this to it. */
export const FORBIDDEN_TO_OTHERS = refuseOthers('forbidden');

/** Others may not learn that the record exists. */
export const HIDDEN_FROM_OTHERS = refuseOthers('not_found');

/** Each admin acts on their own organisation. */
export const ANY_ADMIN = { ...FORBIDDEN_TO_OTHERS, otherAdmin: 'allowed' };

/** An admin's operation on a record of the owner's organisation. */
export const OWN_ADMIN = { ...FORBIDDEN_TO_OTHERS, otherAdmin: 'not_found' };

/** For a paid feature on someone else's record, where either check can refuse the free user first. */
export function addTierGate(outcomes) {
  return { ...outcomes, freeUser: [outcomes.freeUser, 'upgrade_required'] };
}

export function assertOutcomes(actualOutcomes, expectedOutcomes) {
  const expectedEntries = Object.entries(expectedOutcomes).map(([callerName, expected]) => {
    const actual = actualOutcomes[callerName];
    return [callerName, [expected].flat().includes(actual) ? actual : expected];
  });
  assert.deepEqual(actualOutcomes, Object.fromEntries(expectedEntries));
}
