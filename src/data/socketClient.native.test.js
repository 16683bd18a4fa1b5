import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { getAccessToken, saveAccessToken } from './accessToken.js';
import { getApiUrl } from './apiClient.js';
import {
  connectSocket,
  disconnectSocket,
  emitEvent,
  requestEvent,
  subscribeToEvent,
} from './socketClient.js';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const NODE_URL = 'http://127.0.0.1:3001';
let socket;

function createMockSocket(url) {
  const emitter = new EventEmitter();
  socket = {
    url,
    connected: false,
    on: (eventName, handler) => emitter.on(eventName, handler),
    off: (eventName, handler) =>
      eventName ? emitter.off(eventName, handler) : emitter.removeAllListeners(),
    receiveEvent: (eventName, payload) => emitter.emit(eventName, payload),
    timeout: () => socket,
    connect: jest.fn(),
    disconnect: jest.fn(),
    emit: jest.fn(),
  };
  return socket;
}

async function completeConnection(url) {
  const connecting = connectSocket(url);
  socket.connected = true;
  socket.receiveEvent('connect');
  await connecting;
}

beforeEach(async () => {
  io.mockReset().mockImplementation(createMockSocket);
  await saveAccessToken('token');
  await completeConnection(getApiUrl());
});

afterEach(() => {
  disconnectSocket();
  jest.useRealTimers();
});

test('connectSocket keeps a socket that is already connected to the url', async () => {
  await connectSocket(getApiUrl());

  expect(io).toHaveBeenCalledTimes(1);
});

test('a subscription survives a move to another url', async () => {
  const handler = jest.fn();
  const unsubscribe = subscribeToEvent('chat:message', handler);

  await completeConnection(NODE_URL);
  socket.receiveEvent('chat:message', 'before unsubscribe');
  unsubscribe();
  socket.receiveEvent('chat:message', 'after unsubscribe');

  expect(handler.mock.calls).toEqual([['before unsubscribe']]);
});

test('returns to the API address when another node is unreachable', async () => {
  const connecting = connectSocket(NODE_URL);

  socket.receiveEvent('connect_error', new Error('websocket error'));

  await expect(connecting).rejects.toMatchObject({ code: 'unreachable' });
  expect(socket.url).toBe(getApiUrl());
});

test('signs out when the handshake is unauthorized', () => {
  socket.receiveEvent('connect_error', { data: { error: 'unauthorized' } });

  expect(getAccessToken()).toBeNull();
});

test('reconnects after the server disconnects the socket', () => {
  jest.useFakeTimers();

  socket.receiveEvent('disconnect', 'io server disconnect');
  jest.runOnlyPendingTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('requestEvent rejects with the error of the acknowledgement', async () => {
  socket.emit.mockImplementation((_eventName, _payload, acknowledge) =>
    acknowledge(null, { error: 'forbidden', message: 'Only the host can.' }),
  );

  await expect(requestEvent('recording:start')).rejects.toMatchObject({
    code: 'forbidden',
    message: 'Only the host can.',
  });
});

test('requestEvent rejects with the code unreachable after a timeout', async () => {
  socket.emit.mockImplementation((_eventName, _payload, acknowledge) =>
    acknowledge(new Error('operation has timed out')),
  );

  await expect(requestEvent('chat:send')).rejects.toMatchObject({ code: 'unreachable' });
});

test('emitEvent drops an event while the socket is disconnected', () => {
  socket.connected = false;

  emitEvent('position', { x: 0, y: 0, z: 0, yaw: 0 });

  expect(socket.emit).not.toHaveBeenCalled();
});
