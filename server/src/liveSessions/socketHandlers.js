import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { CLIENT_EVENTS } from '#protocol/socketEvents.js';
import { handleSocketEvent } from '../realtime/socketEvents.js';
import { claimReservation } from './claimReservation.js';
import { leaveSession } from './leaveSession.js';
import { setSeat } from './seats.js';
import { handleSessionEvent } from './sessionEvents.js';

const joinSchema = z.object({ sessionId: z.guid().toLowerCase() });
const seatSchema = z.object({ seatId: z.string().max(200).nullable() });

/** The joins and leaves of one socket run in the order in which it sent them. */
function runInSocketOrder(socket, callback) {
  socket.data.joinMutex ??= new Mutex();
  return socket.data.joinMutex.runExclusive(callback);
}

export function registerSessionSocketHandlers(context) {
  handleSocketEvent(
    context,
    CLIENT_EVENTS.sessionJoin,
    joinSchema,
    ({ socket, payload, acknowledge }) =>
      runInSocketOrder(socket, () =>
        claimReservation(context, socket, payload.sessionId, acknowledge),
      ),
  );

  handleSocketEvent(context, CLIENT_EVENTS.sessionLeave, z.object({}), ({ socket }) =>
    runInSocketOrder(socket, () => leaveSession(context, socket, 'left')),
  );

  handleSessionEvent(context, CLIENT_EVENTS.seatSet, seatSchema, ({ participant, payload }) =>
    setSeat(participant, payload.seatId),
  );
}
