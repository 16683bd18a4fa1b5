import { TITLE_LENGTH } from '#protocol/limits.js';
import { assertCanHoldAtLocation, getVisibleLocation } from '../locations/service.js';
import { ApiError } from '../platform/errors.js';
import { assertPaidTier, assertScopeAvailable, parseLine } from '../platform/validation.js';
import { hashPassword } from './passwords.js';

async function resolvePasswordHash(session, visibility, password) {
  if (visibility !== 'password') {
    if (password) {
      throw new ApiError('invalid_request', 'Only a password session can have a password.');
    }
    return null;
  }
  if (password !== undefined) return hashPassword(password);
  if (session.passwordHash) return session.passwordHash;
  throw new ApiError('invalid_request', 'Choose a password for this session.');
}

/**
 * Validates the settings that `user` sent against the current ones.
 *
 * @param {object} session The current row, or the defaults of a new session.
 * @returns {Promise<object>} The columns to change.
 */
export async function resolveSettingsChanges(context, user, session, body) {
  const { title, password, locationId, visibility = session.visibility, ...changes } = body;
  if (title !== undefined) changes.title = parseLine(title, TITLE_LENGTH, 'The title');

  const isVisibilityChanging = visibility !== session.visibility;
  if (isVisibilityChanging) {
    if (visibility !== 'public') assertPaidTier(user, 'Limiting who can join');
    assertScopeAvailable(user, visibility);
    changes.orgId = user.orgId;
  }

  const audience = { visibility, orgId: isVisibilityChanging ? user.orgId : session.orgId };
  if (locationId !== undefined && locationId.toLowerCase() !== session.locationId) {
    const location = await getVisibleLocation(context, user, locationId);
    assertCanHoldAtLocation(user, location, audience);
    changes.locationId = location.id;
    changes.locationVersion = location.version;
  } else if (isVisibilityChanging) {
    assertCanHoldAtLocation(user, session.location, audience);
  }

  if (isVisibilityChanging || password !== undefined) {
    changes.visibility = visibility;
    changes.passwordHash = await resolvePasswordHash(session, visibility, password);
  }
  return changes;
}
