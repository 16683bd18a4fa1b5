import { onlineManager } from '@tanstack/react-query';
import { apiClient } from '../../../data/apiClient.js';
import { ApiError, createUnreachableError } from '../../../data/apiError.js';
import { emitEvent, requestEvent, subscribeToEvent } from '../../../data/socketClient.js';
import { advanceWorld, buildParticipant, buildSnapshot } from '../../../testing/worldFixtures.js';
import { createEmitter } from '../simulation/emitter.js';
import { createWorld } from '../simulation/world.js';
import { CONNECTION_LOST_REASON } from './closeReasons.js';
import { createSessionConnection } from './sessionConnection.js';

jest.mock('../../../data/accessToken.js', () => ({ subscribeToSignOut: jest.fn() }));
jest.mock('../../../data/apiClient.js', () => ({ apiClient: { post: jest.fn() } }));
jest.mock('../../../data/socketClient.js', () => ({
  connectSocket: jest.fn(),
  disconnectSocket: jest.fn(),
  emitEvent: jest.fn(),
  requestEvent: jest.fn(),
  subscribeToEvent: jest.fn(),
}));

const JOIN_PATH = '/sessions/session-1/join';
const JOIN_BODY = { password: 'teal42' };

let socketEvents;
let world;
let connection;

function getConnectionState() {
  return world.store.getState().connection;
}

function listSentPoses() {
  return emitEvent.mock.calls.filter(([name]) => name === 'position').map(([, pose]) => pose);
}

beforeEach(async () => {
  jest.useFakeTimers();
  socketEvents = createEmitter();
  subscribeToEvent.mockImplementation(socketEvents.subscribe);
  apiClient.post.mockResolvedValue({ data: { session: { id: 'session-1' } } });
  requestEvent.mockImplementation(async (_name, _payload, { onResult }) =>
    onResult(buildSnapshot()),
  );
  world = createWorld();
  connection = createSessionConnection(world);
  await connection.joinSession(JOIN_PATH, JOIN_BODY);
  jest.clearAllMocks();
});

afterEach(() => {
  connection.leaveSession();
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

test('applies session events to the world', () => {
  socketEvents.emit('chat:message', { id: 'message-1' });

  expect(world.store.getState().messages).toEqual([{ id: 'message-1' }]);
});

test('stays in the current session when another join is refused', async () => {
  const refusal = new ApiError({ code: 'session_full', message: 'Session full' });
  apiClient.post.mockRejectedValue(refusal);

  await expect(connection.joinSession('/sessions/session-2/join')).rejects.toBe(refusal);

  expect(getConnectionState().status).toBe('joined');
});

test('sends session:leave on leaving', () => {
  connection.leaveSession();

  expect(emitEvent).toHaveBeenCalledWith('session:leave', {});
});

test('resetSession leaves the session and discards its state', () => {
  connection.resetSession();

  expect(emitEvent).toHaveBeenCalledWith('session:leave', {});
  expect(world.store.getState().layout).toBeNull();
});

test('explains a session:closed event', () => {
  socketEvents.emit('session:closed', { reason: 'kicked' });

  expect(getConnectionState()).toMatchObject({
    status: 'closed',
    closeMessage: 'The host removed you from this session.',
  });
});

describe('positions', () => {
  test('sends ten a second while walking', () => {
    world.movement.setJoystick(0, 1);

    advanceWorld(world, 2.04);

    expect(listSentPoses()).toHaveLength(20);
  });

  test('sends none while standing still', () => {
    advanceWorld(world, 2);

    expect(listSentPoses()).toEqual([]);
  });

  test('sends none while the server has the participant seated', () => {
    const updated = [buildParticipant(0, { seatId: 'seat-1' })];
    socketEvents.emit('participants', { updated, removedIndexes: [] });
    world.movement.setJoystick(0, 1);

    advanceWorld(world, 1);

    expect(listSentPoses()).toEqual([]);
  });
});

describe('after a disconnect', () => {
  test('retries after 2, 4 and 8 seconds', async () => {
    const disconnectTime = Date.now();
    const retryOffsetsMs = [];
    apiClient.post.mockImplementation(async () => {
      retryOffsetsMs.push(Date.now() - disconnectTime);
      throw createUnreachableError();
    });

    socketEvents.emit('disconnect');
    await jest.runAllTimersAsync();

    expect(retryOffsetsMs).toEqual([2000, 6000, 14_000]);
  });

  test('closes when the last retry fails', async () => {
    apiClient.post.mockRejectedValue(createUnreachableError());

    socketEvents.emit('disconnect');
    await jest.runAllTimersAsync();

    expect(getConnectionState()).toMatchObject({
      status: 'closed',
      closeReason: CONNECTION_LOST_REASON,
    });
  });

  test('repeats the REST join and resumes', async () => {
    socketEvents.emit('disconnect');
    await jest.runAllTimersAsync();

    expect(apiClient.post.mock.calls).toEqual([[JOIN_PATH, JOIN_BODY]]);
    expect(getConnectionState()).toMatchObject({ status: 'joined', joinCount: 2 });
  });

  test('closes with the message of a refusal instead of retrying', async () => {
    apiClient.post.mockRejectedValue(
      new ApiError({ code: 'session_full', message: 'Session full' }),
    );

    socketEvents.emit('disconnect');
    await jest.advanceTimersByTimeAsync(2000);

    expect(getConnectionState()).toMatchObject({ status: 'closed', closeMessage: 'Session full' });
  });

  test('does not retry after the user leaves', async () => {
    socketEvents.emit('disconnect');
    connection.leaveSession();
    await jest.runAllTimersAsync();

    expect(apiClient.post).not.toHaveBeenCalled();
  });

  test('leaves again when a retry succeeds after the user left', async () => {
    requestEvent.mockImplementation(async (_name, _payload, { onResult }) => {
      connection.leaveSession();
      onResult(buildSnapshot());
    });

    socketEvents.emit('disconnect');
    await jest.runAllTimersAsync();

    expect(emitEvent).toHaveBeenCalledWith('session:leave', {});
    expect(getConnectionState().status).toBe('idle');
  });
});

test('starts reconnecting when the phone loses its network', () => {
  onlineManager.setOnline(false);

  expect(getConnectionState().status).toBe('reconnecting');
});
