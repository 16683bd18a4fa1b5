import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { PARTICIPANTS_ROOM, getUserRoom } from './rooms.js';

const BATCH_INTERVAL_MS = 1000;

function createBatch(getRecipients) {
  const pendingResources = new Set();
  let batchTimer = null;

  function flush() {
    clearTimeout(batchTimer);
    batchTimer = null;
    if (pendingResources.size === 0) return;
    getRecipients().emit(SERVER_EVENTS.resourcesChanged, { resources: [...pendingResources] });
    pendingResources.clear();
  }

  function addResources(resources) {
    for (const resource of resources) pendingResources.add(resource);
    batchTimer ??= setTimeout(flush, BATCH_INTERVAL_MS).unref();
  }

  return { addResources, flush };
}

/**
 * Tells apps on any node which resources to refetch. A resource name is the first element of a
 * query key in the app, for example 'sessions'. The event carries no data, so it needs no access check.
 */
export function createChangeNotifier(io) {
  const everyoneBatch = createBatch(() => io);
  const nonParticipantBatch = createBatch(() => io.except(PARTICIPANTS_ROOM));

  function notifyUsers(userIds, resources) {
    // An empty room list would address every socket.
    if (userIds.length === 0) return;
    io.to(userIds.map(getUserRoom)).emit(SERVER_EVENTS.resourcesChanged, { resources });
  }

  return {
    notifyEveryone: everyoneBatch.addResources,
    notifyNonParticipants: nonParticipantBatch.addResources,
    notifyUsers,
    flush() {
      everyoneBatch.flush();
      nonParticipantBatch.flush();
    },
  };
}
