import { CLIENT_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { act } from '@testing-library/react-native';
import { liveConnection } from '../components/world/liveWorld.js';
import { createEmitter } from '../components/world/simulation/emitter.js';
import { emitEvent, requestEvent, subscribeToEvent } from '../data/socketClient.js';
import { mockApi } from './mockApi.js';
import { buildSnapshot } from './worldFixtures.js';

const JOIN_PATH = '/sessions/session-1/join';

/**
 * Joins the live world to a session over the socket module, which the test file must mock with
 * `jest.mock`. Returns the function that delivers a server event.
 */
export async function joinMockSession(snapshotOverrides) {
  const serverEvents = createEmitter();
  const snapshot = buildSnapshot(snapshotOverrides);
  mockApi({ [`POST ${JOIN_PATH}`]: { session: snapshot.session } });
  subscribeToEvent.mockImplementation(serverEvents.subscribe);
  requestEvent.mockImplementation(async (eventName, _payload, options) =>
    eventName === CLIENT_EVENTS.sessionJoin ? options.onResult(snapshot) : {},
  );

  await liveConnection.joinSession(JOIN_PATH);
  requestEvent.mockClear();
  emitEvent.mockClear();
  return (eventName, payload) => act(async () => serverEvents.emit(eventName, payload));
}
