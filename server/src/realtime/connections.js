import { CLIENT_EVENTS } from '#protocol/socketEvents.js';
import { authenticateSocket } from '../auth/socketAuthentication.js';
import { leaveSession } from '../liveSessions/leaveSession.js';
import { ApiError, toApiError } from '../platform/errors.js';
import { createConnectionLimits, createFloodDetector } from './connectionLimits.js';
import { SessionChannel } from './sessionChannel.js';
import { getUserRoom } from './rooms.js';

/** Bounds the work that one socket can queue on a session's mutex. */
const MAX_PENDING_EVENTS = 20;

function listenForEvents(context, socket, handleFlood) {
  const countEvent = createFloodDetector(handleFlood);
  const sessionChannel = new SessionChannel(socket, countEvent);
  socket.data.sessionChannel = sessionChannel;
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
    countEvent();
    if (socket.disconnected) return;
    if (eventName === CLIENT_EVENTS.position) sessionChannel.receivePose(eventArguments[0]);
    else dispatchEvent(eventName, eventArguments);
  });
}

export function acceptConnections(context) {
  const { assertCanConnect, disconnectFloodingSocket } = createConnectionLimits(context);

  context.io.use(async (socket, next) => {
    try {
      await authenticateSocket(context, socket);
      assertCanConnect(socket.data.user);
      next();
    } catch (error) {
      const apiError = toApiError(error, context.logger);
      next(Object.assign(new Error(apiError.code), { data: apiError.toJSON() }));
    }
  });

  context.io.on('connection', (socket) => {
    socket.join(getUserRoom(socket.data.user.id));
    listenForEvents(context, socket, () => disconnectFloodingSocket(socket));
    socket.on('disconnect', () => leaveSession(context, socket, 'disconnected'));
  });
}
