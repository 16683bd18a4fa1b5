import { CLIENT_EVENTS } from '#protocol/socketEvents.js';
import { authenticateSocket } from '../auth/socketAuthentication.js';
import { leaveSession } from '../liveSessions/leaveSession.js';
import { receivePosition } from '../liveSessions/positions.js';
import { ApiError, toApiError } from '../platform/errors.js';
import { getUserRoom } from './rooms.js';

/** A socket that exceeds this rate is disconnected. A walking avatar sends 100 events in the window. */
const FLOOD_LIMIT = { eventCount: 1000, windowMs: 10_000 };

/** Bounds the work that one socket can queue on a session's mutex. */
const MAX_PENDING_EVENTS = 20;

/** Reads the time only once for each `eventCount` events, because it runs for every position. */
function createFloodDetector() {
  let batchStartTime = performance.now();
  let eventCount = 0;
  return function countEvent() {
    eventCount += 1;
    if (eventCount <= FLOOD_LIMIT.eventCount) return false;
    if (performance.now() - batchStartTime < FLOOD_LIMIT.windowMs) return true;
    batchStartTime = performance.now();
    eventCount = 0;
    return false;
  };
}

function listenForEvents(context, socket) {
  const isFlooding = createFloodDetector();
  let pendingEventCount = 0;

  async function dispatchEvent(eventName, eventArguments) {
    // Socket.IO ignores every call of an acknowledgement after the first.
    const acknowledge =
      typeof eventArguments.at(-1) === 'function' ? eventArguments.pop() : () => {};
    pendingEventCount += 1;
    try {
      const handler = context.socketHandlers.get(eventName);
      if (!handler) throw new ApiError('invalid_request', 'No client event has this name.');
      if (pendingEventCount > MAX_PENDING_EVENTS) {
        throw new ApiError('rate_limited', 'Too much at once. Try again.', {
          retryAfterSeconds: 1,
        });
      }
      acknowledge((await handler(socket, eventArguments[0], acknowledge)) ?? {});
    } catch (error) {
      acknowledge(toApiError(error, context.logger).toJSON());
    } finally {
      pendingEventCount -= 1;
    }
  }

  socket.onAny((eventName, ...eventArguments) => {
    if (isFlooding()) socket.disconnect(true);
    else if (eventName === CLIENT_EVENTS.position) receivePosition(socket, eventArguments[0]);
    else dispatchEvent(eventName, eventArguments);
  });
}

export function acceptConnections(context) {
  context.io.use(async (socket, next) => {
    try {
      await authenticateSocket(context, socket);
      next();
    } catch (error) {
      const apiError = toApiError(error, context.logger);
      next(Object.assign(new Error(apiError.code), { data: apiError.toJSON() }));
    }
  });

  context.io.on('connection', (socket) => {
    socket.join(getUserRoom(socket.data.user.id));
    listenForEvents(context, socket);
    socket.on('disconnect', () => leaveSession(context, socket, 'disconnected'));
  });
}
