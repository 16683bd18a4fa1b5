import { withLiveSession } from '../liveSessions/liveSession.js';
import { listAffectedSessionNames } from './contentAccess.js';
import {
  getPresentingSnapshot,
  loadPresentingState,
  publishPresentingChanges,
} from './liveState.js';
import { deleteSessionContent, deleteUnconfirmedUses, hasParticipantGrant } from './queries.js';
import { registerPresentingSocketHandlers } from './socketHandlers.js';
import { pauseVideo, stopStreamsWithoutScreen } from './streams.js';

/** Publishes the changes of this node's sessions that have a matching object or stream. */
async function publishWhereUsed(context, isMatch) {
  for (const liveSession of [...context.liveSessions.values()]) {
    const state = getPresentingSnapshot(liveSession);
    if (!state || ![...state.placedObjects, ...state.streams].some(isMatch)) continue;
    await withLiveSession(context, liveSession.id, (lockedSession) =>
      publishPresentingChanges(context, lockedSession),
    );
  }
}

function addSessionHooks(context) {
  const { database, hooks } = context;
  hooks.add('liveSessionLoaded', async ({ liveSession }) => {
    await loadPresentingState(context, liveSession);
    await stopStreamsWithoutScreen(context, liveSession);
  });
  hooks.add('sessionSnapshot', ({ liveSession }) => getPresentingSnapshot(liveSession));
  hooks.add('sessionLocationChanging', ({ transaction, sessionId }) =>
    deleteSessionContent(transaction, sessionId),
  );
  hooks.add('liveSessionUpdated', async ({ liveSession, previousSession }) => {
    // A participant can add a row between the location change's commit and this hook.
    if (liveSession.session.locationId !== previousSession.locationId) {
      await deleteSessionContent(database, liveSession.id);
    }
    await publishPresentingChanges(context, liveSession);
  });
  hooks.add('liveSessionReleased', async ({ liveSession, reason }) => {
    if (reason === 'empty') await pauseVideo(context, liveSession);
  });
  hooks.add('sessionClosed', ({ sessionId }) => deleteSessionContent(database, sessionId));
}

function addContentHooks(context) {
  const { clock, database, hooks } = context;
  hooks.add('privateContentAccess', ({ user, item }) =>
    hasParticipantGrant(database, { userId: user.id, contentId: item.id, now: clock.now() }),
  );
  hooks.add('beforeContentRestriction', (restriction) =>
    listAffectedSessionNames(context, restriction),
  );
  hooks.add('contentChanged', async ({ contentId }) => {
    await deleteUnconfirmedUses(database, contentId);
    await publishWhereUsed(context, (record) => record.contentId === contentId);
  });
}

export function registerPresenting(context) {
  registerPresentingSocketHandlers(context);
  addSessionHooks(context);
  addContentHooks(context);
  // Deleting a user deletes their streams and clears `placedById`, through the foreign keys.
  context.hooks.add('userChanged', ({ userId }) =>
    publishWhereUsed(context, (record) => [record.placedById, record.presenterId].includes(userId)),
  );
}
