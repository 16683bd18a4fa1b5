import { findFlags } from '../flags/queries.js';
import { ApiError } from '../platform/errors.js';
import { assertPaidTier } from '../platform/validation.js';
import { SESSION_DEFAULTS } from '../sessions/defaults.js';
import { insertSession } from '../sessions/queries.js';
import { joinSession } from '../sessions/reservations.js';
import { getPublicProfile } from '../users/publicProfile.js';
import { findApartmentSession, upsertApartmentLocation } from './queries.js';

const DEFAULT_MAX_PARTICIPANTS = 12;

export async function assertApartmentsEnabled({ database }) {
  const flags = await findFlags(database);
  if (!flags.apartment) throw new ApiError('forbidden', 'Apartments are coming soon.');
}

/** The session is persistent, so its invite links keep working between visits. */
async function findOrCreateSessionId({ clock }, transaction, user) {
  const location = await upsertApartmentLocation(transaction, user.id);
  const session = await findApartmentSession(transaction, location.id);
  if (session) return session.id;
  const newSession = {
    ...SESSION_DEFAULTS,
    kind: 'apartment',
    title: `${getPublicProfile(user).displayName}'s apartment`,
    hostId: user.id,
    locationId: location.id,
    locationVersion: location.publishedVersion,
    visibility: 'private',
    maxParticipants: DEFAULT_MAX_PARTICIPANTS,
    persistent: true,
  };
  return insertSession(transaction, newSession, clock.now());
}

export async function joinApartment(context, user) {
  await assertApartmentsEnabled(context);
  assertPaidTier(user, 'An apartment');
  const sessionId = await context.database.runTransaction((transaction) =>
    findOrCreateSessionId(context, transaction, user),
  );
  return joinSession(context, user, sessionId);
}

export function assertApartmentChangesAllowed(changes) {
  if ('locationId' in changes || (changes.visibility ?? 'private') !== 'private') {
    throw new ApiError('forbidden', "An apartment is always private, and can't move.");
  }
}
