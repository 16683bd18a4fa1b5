import { VOICE_SERVER_EVENTS, canUnmute } from '#protocol/voice.js';
import {
  broadcastEvent,
  updateParticipant,
  updateParticipants,
} from '../liveSessions/liveSession.js';
import { ApiError } from '../platform/errors.js';
import { assertHostRights } from '../sessions/access.js';
import { deleteMicrophoneLock, insertMicrophoneLock } from './queries.js';

/** The only function that unmutes, and a participant can call it only for themselves. */
export function setOwnMuted(participant, muted) {
  const { areMicrophonesLocked } = participant.liveSession.voice;
  if (!muted && !canUnmute(participant.state.role, areMicrophonesLocked)) {
    throw new ApiError('forbidden', 'The host has locked microphones.');
  }
  updateParticipant(participant, { muted });
}

/**
 * Mutes participants on someone else's action, and tells each one why.
 *
 * @param {'host' | 'lock' | 'promotion'} reason
 */
export function muteParticipants(liveSession, participants, reason) {
  const unmutedParticipants = participants.filter(({ state }) => !state.muted);
  updateParticipants(liveSession, unmutedParticipants, { muted: true });
  for (const { socket } of unmutedParticipants) socket.emit(VOICE_SERVER_EVENTS.muted, { reason });
}

export function muteEveryoneElse(actor) {
  assertHostRights(actor.state.role);
  const { liveSession } = actor;
  const others = [...liveSession.participants.values()].filter(
    (participant) => participant !== actor,
  );
  muteParticipants(liveSession, others, 'host');
}

/** Mutes everyone who could not unmute now. */
export function enforceMicrophoneLock(liveSession) {
  const lockedParticipants = [...liveSession.participants.values()].filter(
    ({ state }) => !canUnmute(state.role, liveSession.voice.areMicrophonesLocked),
  );
  muteParticipants(liveSession, lockedParticipants, 'lock');
}

export async function setMicrophoneLock({ database }, actor, areMicrophonesLocked) {
  assertHostRights(actor.state.role);
  const { liveSession } = actor;
  if (areMicrophonesLocked) await insertMicrophoneLock(database, liveSession.id);
  else await deleteMicrophoneLock(database, liveSession.id);

  liveSession.voice.areMicrophonesLocked = areMicrophonesLocked;
  broadcastEvent(liveSession, VOICE_SERVER_EVENTS.lock, { areMicrophonesLocked });
  enforceMicrophoneLock(liveSession);
}
