/** In ascending order. */
export const TIERS = ['free', 'plus', 'enterprise'];
export const PLANS = ['plus', 'enterprise'];
export const TIER_LABELS = { free: 'Free', plus: 'Plus', enterprise: 'Enterprise' };

/** The server completes a deletion request that is still pending after this many days. */
export const DELETION_DEADLINE_DAYS = 30;
export const INVITATION_LIFETIME_DAYS = 30;

/** Returns the tiers that a member of `organisation` can have. A null `organisation` allows all. */
export function getAvailableTiers(organisation) {
  return organisation ? TIERS.slice(0, TIERS.indexOf(organisation.plan) + 1) : TIERS;
}

/** Returns the available tiers above `tier`. */
export function getUpgradeTiers(tier, organisation) {
  return getAvailableTiers(organisation).slice(TIERS.indexOf(tier) + 1);
}
