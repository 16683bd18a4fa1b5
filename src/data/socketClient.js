import { io } from 'socket.io-client';
import { clearAccessToken, getAccessToken } from './accessToken.js';
import { getApiUrl } from './apiClient.js';
import { createUnreachableError, parseErrorBody } from './apiError.js';
import { setIsOffline } from './connectivity.js';

const CONNECT_TIMEOUT_MS = 8000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const RECONNECT_AFTER_DISCONNECT_MS = 1000;
const RECONNECT_AFTER_REFUSAL_MS = 10_000;

/** @type {Set<{ eventName: string, handler: Function }>} */
const subscriptions = new Set();

/** The app's only socket, with its address and the `connectSocket` calls that wait for it. */
let connection = null;

/**
 * Connects the socket to `url`, and resolves when it is connected. It rejects with an ApiError when
 * this attempt fails; the socket then keeps reconnecting to the API address by itself.
 */
export async function connectSocket(url = connection?.url ?? getApiUrl()) {
  if (!getAccessToken()) throw createUnreachableError();
  const isSameUrl = connection?.url === url;
  if (isSameUrl && connection.socket.connected) return;

  const isAttemptPending = isSameUrl && connection.pendingCalls.length > 0;
  if (!isAttemptPending) openConnection(url);
  await new Promise((resolve, reject) => connection.pendingCalls.push({ resolve, reject }));
}

export function disconnectSocket() {
  if (!connection) return;
  const { socket, pendingCalls, reconnectTimer } = connection;
  connection = null;
  clearTimeout(reconnectTimer);
  // Listeners go first, so that subscribers do not take a move or sign-out for a lost connection.
  socket.off();
  socket.disconnect();
  pendingCalls.forEach(({ reject }) => reject(createUnreachableError()));
}

/** Treats the connection as lost now, without waiting for the heartbeat timeout, and reconnects. */
export function resetSocketConnection() {
  if (isSocketConnected()) connection.socket.disconnect().connect();
}

export function isSocketConnected() {
  return connection?.socket.connected ?? false;
}

/**
 * Calls `handler` for each `eventName`, including `connect` and `disconnect`, on this socket and
 * any that replaces it. Returns the unsubscribe function.
 */
export function subscribeToEvent(eventName, handler) {
  const subscription = { eventName, handler };
  subscriptions.add(subscription);
  connection?.socket.on(eventName, handler);
  return () => {
    subscriptions.delete(subscription);
    connection?.socket.off(eventName, handler);
  };
}

/**
 * Sends an event and resolves to its acknowledgement. Rejects with an ApiError. `onResult` gets a
 * successful acknowledgement before any later event is dispatched, which `await` cannot guarantee.
 */
export async function requestEvent(
  eventName,
  payload = {},
  { timeoutMs = ACKNOWLEDGEMENT_TIMEOUT_MS, onResult } = {},
) {
  if (!isSocketConnected()) throw createUnreachableError();
  const acknowledgement = await new Promise((resolve, reject) => {
    connection.socket.timeout(timeoutMs).emit(eventName, payload, (transportError, result) => {
      if (transportError) return reject(createUnreachableError());
      if (!result?.error) onResult?.(result);
      return resolve(result);
    });
  });
  if (acknowledgement?.error) throw parseErrorBody(acknowledgement);
  return acknowledgement;
}

/** Sends an event without an acknowledgement. While disconnected it is dropped, never buffered. */
export function emitEvent(eventName, payload) {
  if (isSocketConnected()) connection.socket.emit(eventName, payload);
}

function openConnection(url) {
  disconnectSocket();
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token: getAccessToken() },
    timeout: CONNECT_TIMEOUT_MS,
    forceNew: true,
  });
  connection = { url, socket, pendingCalls: [], reconnectTimer: null };
  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectError);
  socket.on('disconnect', handleDisconnect);
  subscriptions.forEach(({ eventName, handler }) => socket.on(eventName, handler));
}

function handleConnect() {
  setIsOffline(false);
  connection.pendingCalls.splice(0).forEach(({ resolve }) => resolve());
}

function handleConnectError({ data: refusal }) {
  const error = refusal ? parseErrorBody(refusal) : createUnreachableError();
  connection.pendingCalls.splice(0).forEach(({ reject }) => reject(error));

  if (error.code === 'unauthorized') clearAccessToken();
  else if (connection.url !== getApiUrl()) openConnection(getApiUrl());
  else if (refusal) scheduleReconnect(RECONNECT_AFTER_REFUSAL_MS);
  else setIsOffline(true);
}

function handleDisconnect(reason) {
  if (reason === 'io server disconnect') scheduleReconnect(RECONNECT_AFTER_DISCONNECT_MS);
}

/** Socket.IO retries after a network failure, but not after the server closes or refuses a socket. */
function scheduleReconnect(delayMs) {
  const { socket } = connection;
  connection.reconnectTimer = setTimeout(() => socket.connect(), delayMs);
}
