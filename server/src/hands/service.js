import { hasSpeakerRights } from '#protocol/permissions.js';
import { updateParticipant, updateParticipants } from '../liveSessions/liveSession.js';
import { getManagedParticipant, setParticipantRole } from '../roles/service.js';
import { assertHostRights } from '../sessions/access.js';
import { findRaisedHand, updateHands } from './queries.js';

function listQueuedParticipants(liveSession) {
  return [...liveSession.participants.values()].filter(({ state }) => state.handRaisedAt);
}

async function saveHands({ database }, liveSession, participants, handRaisedAt) {
  const userIds = participants.map(({ state }) => state.userId);
  await updateHands(database, { sessionId: liveSession.id, userIds, handRaisedAt });
  updateParticipants(liveSession, participants, { handRaisedAt });
}

export async function raiseHand(context, participant) {
  if (participant.state.handRaisedAt) return;
  const { liveSession } = participant;
  // Hands raised within one millisecond still get distinct times, in order of arrival.
  const timeMs = Math.max(
    context.clock.now().getTime(),
    ...listQueuedParticipants(liveSession).map(({ state }) => Date.parse(state.handRaisedAt) + 1),
  );
  await saveHands(context, liveSession, [participant], new Date(timeMs).toISOString());
}

export async function lowerHand(context, participant) {
  if (participant.state.handRaisedAt) {
    await saveHands(context, participant.liveSession, [participant], null);
  }
}

export async function lowerAllHands(context, { liveSession, state }) {
  assertHostRights(state.role);
  await saveHands(context, liveSession, listQueuedParticipants(liveSession), null);
}

/** Lowers the hand, and grants `speaker` unless the whole session already hears the participant. */
export async function inviteToSpeak(context, actor, userId) {
  const participant = getManagedParticipant(actor, userId);
  if (!hasSpeakerRights(participant.state.role)) {
    await setParticipantRole(context, actor, { userId, role: 'speaker' });
  }
  await lowerHand(context, participant);
}

export async function restoreHand({ database }, participant) {
  const row = await findRaisedHand(database, participant.liveSession.id, participant.state.userId);
  if (row) updateParticipant(participant, { handRaisedAt: row.handRaisedAt.toISOString() });
}
