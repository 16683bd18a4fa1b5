import { MINUTE_MS, SECOND_MS } from '#protocol/limits.js';
import { getSecondsUntil, getTimeAfter } from '../platform/clock.js';
import { ApiError } from '../platform/errors.js';
import { findUserSockets } from './rooms.js';
import { findWebSocket } from './webSocketServer.js';

/** Allows for several devices, and for dead connections that have not yet timed out. */
export const MAX_SOCKETS_PER_USER = 10;
export const FLOOD_COOLDOWN_MS = 30 * SECOND_MS;

/** A socket that exceeds this rate is disconnected. A walking avatar sends 100 events in the window. */
const FLOOD_LIMIT = { eventCount: 1000, windowMs: 10 * SECOND_MS };

/** Reads the time only once for each `eventCount` events, because it runs for every position. */
export function createFloodDetector(handleFlood) {
  let batchStartTime = performance.now();
  let eventCount = 0;
  return function countEvent() {
    eventCount += 1;
    if (eventCount <= FLOOD_LIMIT.eventCount) return;
    if (performance.now() - batchStartTime < FLOOD_LIMIT.windowMs) handleFlood();
    batchStartTime = performance.now();
    eventCount = 0;
  };
}

/** These limits protect this node's CPU, so each node applies them separately. */
export function createConnectionLimits({ clock, io, sweeps }) {
  const cooldownEndsByUserId = new Map();

  function assertCanConnect(user) {
    const cooldownEnd = cooldownEndsByUserId.get(user.id);
    if (cooldownEnd && cooldownEnd > clock.now()) {
      throw new ApiError('rate_limited', 'Too much was sent at once. Try again in a moment.', {
        retryAfterSeconds: getSecondsUntil(clock, cooldownEnd),
      });
    }
    if (findUserSockets(io, user.id).length >= MAX_SOCKETS_PER_USER) {
      throw new ApiError(
        'rate_limited',
        'Rotunda is open on too many of your devices. Close it on one and try again.',
      );
    }
  }

  function disconnectFloodingSocket(socket) {
    cooldownEndsByUserId.set(socket.data.user.id, getTimeAfter(clock, FLOOD_COOLDOWN_MS));
    socket.disconnect(true);
    // A closing handshake would read the rest of the flood first.
    findWebSocket(socket)?.terminate();
  }

  sweeps.add('floodCooldowns', MINUTE_MS, () => {
    for (const [userId, cooldownEnd] of cooldownEndsByUserId) {
      if (cooldownEnd <= clock.now()) cooldownEndsByUserId.delete(userId);
    }
  });

  return { assertCanConnect, disconnectFloodingSocket };
}
