import { publishNotification } from './queries.js';

// The Socket.IO cluster protocol, as @socket.io/postgres-adapter carries it.
const CHANNEL = 'socket.io#/';
const MESSAGE_TYPES = { broadcast: 3, serverSideEmit: 9 };
const EVENT_PACKET_TYPE = 2;

/**
 * The sending half of a Socket.IO server, for a process that has no sockets. A real server cannot
 * report when its messages are published, so they would be lost when the process exits. The nodes'
 * adapter ignores @socket.io/postgres-emitter 0.1, whose messages have no `nsp`.
 */
export function createClusterEmitter(database) {
  const messages = [];

  function createBroadcaster(rooms) {
    return (...event) => {
      const packet = { type: EVENT_PACKET_TYPE, nsp: '/', data: event };
      messages.push({
        type: MESSAGE_TYPES.broadcast,
        data: { packet, opts: { rooms, except: [], flags: {} } },
      });
    };
  }

  function serverSideEmit(...packet) {
    messages.push({ type: MESSAGE_TYPES.serverSideEmit, data: { packet } });
  }

  async function publishMessages() {
    for (const message of messages.splice(0)) {
      await publishNotification(database, CHANNEL, { uid: 'emitter', nsp: '/', ...message });
    }
  }

  return {
    on: () => {},
    emit: createBroadcaster([]),
    to: (rooms) => ({ emit: createBroadcaster(rooms) }),
    serverSideEmit,
    publishMessages,
  };
}
