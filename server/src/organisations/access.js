import { TIER_LABELS, getAvailableTiers } from '#protocol/organisations.js';
import { isOrganisationAdmin } from '#protocol/permissions.js';
import { ApiError } from '../platform/errors.js';

export function assertOrganisationAdmin(user, orgId = user.orgId) {
  if (!isOrganisationAdmin(user, orgId)) {
    throw new ApiError('forbidden', "Only your organisation's admins can do that.");
  }
}

/**
 * Returns the `org_id` of the queues and audit log that `user` manages in `role`: their
 * organisation's as an admin, and null as an operator.
 *
 * @param {'admin' | 'operator'} [role]
 */
export function getManagedOrgId(user, role = user.isOrgAdmin ? 'admin' : 'operator') {
  if (role === 'admin' && user.isOrgAdmin) return user.orgId;
  if (role === 'operator' && user.isOperator) return null;
  throw new ApiError('forbidden', "You don't have permission to manage this.");
}

/** Operators manage the records that have a null `orgId`. */
export function canManageRecord(user, { orgId }) {
  return orgId === null ? user.isOperator : isOrganisationAdmin(user, orgId);
}

/** Throws `not_found` unless `request` exists and is in a queue that `user` manages. */
export function assertManagesRequest(user, request) {
  if (!request || !canManageRecord(user, request)) {
    throw new ApiError('not_found', 'That request has been handled or withdrawn.');
  }
}

export function assertTierAvailable(tier, organisation) {
  if (getAvailableTiers(organisation).includes(tier)) return;
  throw new ApiError(
    'invalid_request',
    `${organisation.name} is on the ${TIER_LABELS[organisation.plan]} plan, which doesn't include ${TIER_LABELS[tier]}.`,
  );
}
