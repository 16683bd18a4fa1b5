/**
 * Hooks let a feature take part in another feature's operation without an import cycle. Each entry
 * shows the payload. A hook with a `liveSession` runs on the owner node, while that session's
 * mutex is held.
 */
const HOOK_NAMES = new Set([
  // No payload. Before the port opens, and after the live sessions are released.
  'serverStarting',
  'serverStopping',

  // { user, session }. Return true to grant access to a private session.
  'privateSessionAccess',
  // { user, session, membership }. Throw an ApiError to refuse a REST join that is not a resume.
  'beforeSessionJoin',
  // { user, session, changes }. Throw an ApiError to refuse the settings change.
  'beforeSessionUpdate',
  // { sessionId }. After the row is closed, on the node that closed it.
  'sessionClosed',
  // { transaction, sessionId }. Deletes the rows that a location change resets.
  'sessionLocationChanging',

  // { liveSession }
  'liveSessionLoaded',
  // { liveSession, previousSession }. Before the participants receive the new settings.
  'liveSessionUpdated',
  // { liveSession, reason: 'empty' | 'closed' | 'leaseLost' | 'shutdown' }
  'liveSessionReleased',
  // { liveSession, participant }. Return the keys to add to that participant's snapshot.
  'sessionSnapshot',
  // { liveSession, participant, isResumed }
  'participantJoined',
  // { liveSession, participant, reason }. The reasons are in liveSessions/leaveSession.js.
  'participantLeft',
  // { liveSession, participant, text }. Return { text?, excludedUserIds? }, or throw to refuse.
  'chatMessageSending',
  // { liveSession, participant }. After `participant.blockRelatedUserIds` changed.
  'participantBlocksChanged',
  // { participant, promptId, locationId, question, text }. Before the asker receives the reply.
  'aiReplySending',
  // { user, timeZone }. Return the facts that an AI character may tell this user.
  'characterFacts',

  // On all nodes. { sessionId }: the session row, a member's role or a ban changed.
  'sessionChanged',
  // On all nodes. { userId }: the user row or the user's access tokens changed.
  'userChanged',
  // On all nodes. { userId, sessionId }: the user's connections to other sessions must end.
  'userJoinedSession',
  // { messageId }. Before a manager deletes the message. Must be idempotent.
  'chatMessageRemoving',
  // On all nodes. { sessionId, messageId }: a manager deleted the message.
  'chatMessageRemoved',
  // On all nodes. { userIds }: a block between the two users was added or removed.
  'blocksChanged',
  // { userId, blockedUserId }. After the block is stored. Must be idempotent.
  'userBlocked',
  // { socket }. `socket.data.user` was reloaded and differs from its previous value.
  'socketUserChanged',

  // { user, item }. Return true to let the user read another user's private content item.
  'privateContentAccess',
  // { user, item, scope }. Before an item is narrowed to `scope`, or deleted (`scope` is null).
  // Return the names of the sessions, locations or recordings that would lose it, as a string
  // array: the caller gets `in_use` and must confirm. Throw an ApiError to refuse outright.
  'beforeContentRestriction',
  // On all nodes. { contentId, isDeleted }: the title or scope changed, or the item was deleted.
  'contentChanged',

  // { user, location, isDeleted }. Before a location is deleted or gets the new `location.scope`.
  // Return the names of the events that would end, as a string array: the caller must confirm.
  'beforeLocationRestriction',
  // { user, location, isDeleted }. After that change, and before the affected sessions close.
  'locationRestricted',
  // { user, location }. Return true to show the cover and logo to a user outside the scope.
  'locationImageAccess',

  // { transaction, userId, orgId, successorId, onCommit }. Passes what a leaving member holds for
  // the organisation to `successorId`. `onCommit(callback)` defers work until after the commit.
  'organisationAssetsTransferring',
  // { user }. The first step of an erasure. Replaces the user's name in the titles that outlive
  // them, while those records still refer to the user. Must be idempotent.
  'userNameErasing',
  // { user }. Before the user row is deleted. Erases what no ON DELETE CASCADE reaches, such as
  // files. Must be idempotent.
  'userErasing',
]);

const CLUSTER_EVENT = 'hook';

export function createHooks(io, logger) {
  const handlersByName = new Map([...HOOK_NAMES].map((name) => [name, []]));

  function getHandlers(name) {
    if (!HOOK_NAMES.has(name)) throw new RangeError(`name must be in HOOK_NAMES, received ${name}`);
    return handlersByName.get(name);
  }

  function add(name, handler) {
    getHandlers(name).push(handler);
  }

  /** Runs the handlers in order and returns their results. The first error stops the operation. */
  async function run(name, payload) {
    const results = [];
    for (const handler of getHandlers(name)) results.push(await handler(payload));
    return results;
  }

  /** Like `run`, for handlers that only read. */
  function runConcurrently(name, payload) {
    return Promise.all(getHandlers(name).map(async (handler) => handler(payload)));
  }

  /** Runs every handler for a change that has already happened. Errors are logged. */
  async function notify(name, payload) {
    for (const handler of getHandlers(name)) {
      try {
        await handler(payload);
      } catch (error) {
        logger.error({ err: error, hook: name }, 'Hook handler failed');
      }
    }
  }

  /**
   * Like `notify`, on every node. Delivery to other nodes is at most once and is not awaited, so
   * store the change first and send only ids. Never call it while holding a session's mutex.
   */
  async function notifyAllNodes(name, payload) {
    io.serverSideEmit(CLUSTER_EVENT, name, payload);
    await notify(name, payload);
  }

  // A node of a newer version can send a name that this node lacks.
  io.on(CLUSTER_EVENT, (name, payload) => HOOK_NAMES.has(name) && notify(name, payload));

  return { add, run, runConcurrently, notify, notifyAllNodes };
}
