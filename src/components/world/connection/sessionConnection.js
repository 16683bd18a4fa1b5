import { RECONNECT_DELAYS_MS } from '@rotunda/protocol/limits.js';
import { CLIENT_EVENTS, SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { onlineManager } from '@tanstack/react-query';
import { subscribeToSignOut } from '../../../data/accessToken.js';
import { apiClient } from '../../../data/apiClient.js';
import { getErrorMessage, isTemporaryError } from '../../../data/apiError.js';
import {
  connectSocket,
  disconnectSocket,
  emitEvent,
  requestEvent,
  subscribeToEvent,
} from '../../../data/socketClient.js';
import { LOCAL_EVENTS } from '../state/coreSlices.js';
import { selectIsJoined } from '../state/selectors.js';
import { SESSION_EVENT_NAMES } from '../state/worldReducer.js';
import { CONNECTION_LOST_REASON, getCloseMessage } from './closeReasons.js';
import { createPositionSender } from './positionSender.js';

async function requestReservation({ path, body }) {
  const response = await apiClient.post(path, body);
  return response.data;
}

/** Calls `onSnapshot` before the next socket event, which can be a delta against that snapshot. */
async function claimReservation({ session, realtimeUrl }, onSnapshot) {
  await connectSocket(realtimeUrl);
  await requestEvent(
    CLIENT_EVENTS.sessionJoin,
    { sessionId: session.id },
    { onResult: onSnapshot },
  );
}

/** Connects `world` to a live session, and reconnects it after a network failure. */
export function createSessionConnection(world) {
  let joinRequest = null;
  let joinCount = 0;
  /** End the subscriptions or the retry of the current status. */
  let cleanupFunctions = [];

  function updateConnection(changes) {
    world.applyEvent(LOCAL_EVENTS.connectionChanged, changes);
  }

  function setStatus(status, changes) {
    cleanupFunctions.splice(0).forEach((cleanUp) => cleanUp());
    updateConnection({ status, ...changes });
  }

  function closeSession(closeReason, closeMessage = getCloseMessage(closeReason)) {
    setStatus('closed', { closeReason, closeMessage });
  }

  function handleNetworkChange(hasNetwork) {
    if (hasNetwork) return;
    // Socket.IO itself would notice only after its heartbeat timeout.
    disconnectSocket();
    scheduleRetry(0);
  }

  function enterSession(snapshot) {
    joinCount += 1;
    const serverTimeOffsetMs = new Date(snapshot.serverTime) - Date.now();
    world.applyEvent(SERVER_EVENTS.sessionSnapshot, snapshot);
    setStatus('joined', { joinCount, serverTimeOffsetMs });
    const sendPose = (pose) => emitEvent(CLIENT_EVENTS.position, pose);
    cleanupFunctions = [
      ...SESSION_EVENT_NAMES.map((eventName) =>
        subscribeToEvent(eventName, (payload) => world.applyEvent(eventName, payload)),
      ),
      subscribeToEvent(SERVER_EVENTS.sessionClosed, ({ reason }) => closeSession(reason)),
      subscribeToEvent('disconnect', () => scheduleRetry(0)),
      onlineManager.subscribe(handleNetworkChange),
      world.subscribeToFrames(createPositionSender(world, sendPose)),
    ];
  }

  async function runRetry(retryIndex, signal) {
    updateConnection({ retryAt: null });
    try {
      const reservation = await requestReservation(joinRequest);
      if (signal.aborted) return;
      await claimReservation(reservation, (snapshot) => {
        if (!signal.aborted) enterSession(snapshot);
        else if (joinRequest === null) emitEvent(CLIENT_EVENTS.sessionLeave, {});
      });
    } catch (error) {
      if (signal.aborted) return;
      if (isTemporaryError(error)) scheduleRetry(retryIndex + 1);
      else closeSession(CONNECTION_LOST_REASON, getErrorMessage(error));
    }
  }

  function scheduleRetry(retryIndex) {
    if (retryIndex === RECONNECT_DELAYS_MS.length) {
      closeSession(CONNECTION_LOST_REASON);
      return;
    }
    const delayMs = RECONNECT_DELAYS_MS[retryIndex];
    setStatus('reconnecting', { retryIndex, retryAt: Date.now() + delayMs });
    const abortController = new AbortController();
    const timer = setTimeout(() => runRetry(retryIndex, abortController.signal), delayMs);
    cleanupFunctions = [() => clearTimeout(timer), () => abortController.abort()];
  }

  /** Joins through the REST call `POST path`. A refusal rejects, and keeps any current session. */
  async function joinSession(path, body = {}) {
    const reservation = await requestReservation({ path, body });
    try {
      await claimReservation(reservation, (snapshot) => {
        joinRequest = { path, body };
        world.reset();
        enterSession(snapshot);
      });
    } catch (error) {
      // The socket may already have left the current session.
      if (selectIsJoined(world.store.getState())) scheduleRetry(0);
      throw error;
    }
  }

  /** The world keeps its last state, so that World view can animate out. */
  function leaveSession() {
    if (selectIsJoined(world.store.getState())) emitEvent(CLIENT_EVENTS.sessionLeave, {});
    joinRequest = null;
    setStatus('idle');
  }

  /** Leaves the session and discards the world's state. */
  function resetSession() {
    leaveSession();
    world.reset();
  }

  subscribeToSignOut(resetSession);

  return { joinSession, leaveSession, resetSession };
}
