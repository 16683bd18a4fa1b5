import { hasSpeakerRights } from '#protocol/permissions.js';
import { canChangeRole } from '#protocol/roles.js';
import { updateParticipant } from '../liveSessions/liveSession.js';
import { ApiError } from '../platform/errors.js';
import { assertHostRights } from '../sessions/access.js';
import { upsertMember } from '../sessions/queries.js';
import { muteParticipants } from '../voice/muting.js';

/** Returns the participant that a host's action names. Throws unless `actor` has host rights. */
export function getManagedParticipant(actor, userId) {
  assertHostRights(actor.state.role);
  const participant = actor.liveSession.participants.get(userId.toLowerCase());
  if (!participant) throw new ApiError('not_found', 'That person has left the session.');
  return participant;
}

/**
 * Stores and broadcasts a participant's role. The caller holds the session's mutex.
 *
 * @param {import('../liveSessions/liveSession.js').Participant} actor
 * @param {{ userId: string, role: 'participant' | 'speaker' | 'coHost' }} assignment
 */
export async function setParticipantRole(context, actor, { userId, role }) {
  const participant = getManagedParticipant(actor, userId);
  if (!canChangeRole(actor.state.role, participant.state.role, role)) {
    const message =
      participant.state.role === 'host'
        ? "The host's role can't be changed."
        : 'Only the host can choose co-hosts.';
    throw new ApiError('forbidden', message);
  }
  await upsertMember(context.database, { sessionId: actor.liveSession.id, userId, role });
  // A conversation with the people nearby must not reach the whole session without the user's action.
  if (hasSpeakerRights(role) && !hasSpeakerRights(participant.state.role)) {
    muteParticipants(actor.liveSession, [participant], 'promotion');
  }
  updateParticipant(participant, { role });
}
