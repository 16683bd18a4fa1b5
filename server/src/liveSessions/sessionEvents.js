import { ApiError } from '../platform/errors.js';
import { handleSocketEvent } from '../realtime/socketEvents.js';

/** @returns {import('./liveSession.js').Participant} */
export function getParticipant(socket) {
  if (!socket.data.participant) throw new ApiError('forbidden', 'Join a session first.');
  return socket.data.participant;
}

/**
 * Like `handleSocketEvent`, for an event that only a participant may send. The handler also gets
 * `participant` and `liveSession`, and runs under the session's mutex, so a joiner's snapshot either
 * includes its effect or is followed by its broadcast. Slow work would delay the whole session: use
 * `handleSocketEvent` with `getParticipant` for that.
 */
export function handleSessionEvent(context, eventName, schema, handler) {
  handleSocketEvent(context, eventName, schema, (request) => {
    const participant = getParticipant(request.socket);
    const { liveSession } = participant;
    return liveSession.mutex.runExclusive(() => {
      if (request.socket.data.participant !== participant) {
        throw new ApiError('forbidden', "You're no longer in this session.");
      }
      return handler({ ...request, participant, liveSession });
    });
  });
}
