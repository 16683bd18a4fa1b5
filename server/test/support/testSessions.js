import assert from 'node:assert/strict';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { createPositionTable, decodePositions, readPose } from '#protocol/positions.js';
import { waitUntil } from './waitUntil.js';

const POSITION_TOLERANCE = 0.01;

/** Returns the body of a Supertest response, and fails with that body unless it is a success. */
export function getSuccessBody(response) {
  assert.ok(response.ok, `expected a 2xx status, received ${response.status} ${response.text}`);
  return response.body;
}

export async function createSession(host, settings = {}) {
  const body = {
    title: 'Design review',
    locationId: PLAZA_LOCATION_IDS.central,
    visibility: 'public',
  };
  return getSuccessBody(await host.post('/sessions').send({ ...body, ...settings }));
}

/** Sends `session:join`, and keeps the participant list and position table as the app does. */
function trackSession(socket, sessionId) {
  const state = { snapshot: null, participants: new Map(), positions: createPositionTable() };

  function applyParticipants({ updated, removedIndexes = [] }) {
    for (const participantIndex of removedIndexes) state.participants.delete(participantIndex);
    for (const participant of updated) {
      state.participants.set(participant.participantIndex, participant);
    }
  }

  function applySnapshot(snapshot) {
    state.snapshot = snapshot;
    state.participants.clear();
    applyParticipants({ updated: snapshot.participants });
    decodePositions(snapshot.positions, state.positions.fill(0));
  }

  socket.on('participants', applyParticipants);
  socket.on('session:snapshot', applySnapshot);
  socket.on('positions', (frame) => decodePositions(frame, state.positions));

  // A callback runs before the next event is dispatched, which an awaited promise does not.
  return new Promise((resolve, reject) => {
    socket.emit('session:join', { sessionId }, (result) => {
      if (result.error) return reject(new Error(`session:join failed: ${JSON.stringify(result)}`));
      applySnapshot(result);
      return resolve(state);
    });
  });
}

/** Calls a REST join operation, claims the reservation on a new socket and returns the participant. */
export async function joinByPath(user, path, body = {}) {
  const { session, realtimeUrl } = getSuccessBody(await user.post(path).send(body));
  const connection = await user.connect(realtimeUrl);
  const state = await trackSession(connection.socket, session.id);

  const getParticipants = () => [...state.participants.values()];
  const findParticipant = (userId) =>
    getParticipants().find((participant) => participant.userId === userId);
  const getPose = (userId = user.id) =>
    readPose(state.positions, findParticipant(userId).participantIndex);

  /** Sends a position and waits until the server has broadcast it. */
  async function moveTo({ x, y = 0, z, yaw = 0 }) {
    connection.socket.emit('position', { x, y, z, yaw });
    await waitUntil(() => Math.hypot(getPose().x - x, getPose().z - z) < POSITION_TOLERANCE);
  }

  return {
    ...connection,
    user,
    session,
    get snapshot() {
      return state.snapshot;
    },
    getParticipants,
    findParticipant,
    getPose,
    moveTo,
    leave: () => connection.request('session:leave'),
  };
}

export function joinSession(user, session, body) {
  return joinByPath(user, `/sessions/${session.id}/join`, body);
}

export function joinLocation(user, locationId = PLAZA_LOCATION_IDS.central) {
  return joinByPath(user, `/locations/${locationId}/join`);
}

/** Sends only the REST join, and returns the response. */
export function requestJoin(user, session, body = {}) {
  return user.post(`/sessions/${session.id}/join`).send(body);
}

export async function isSessionListed(user, session, path = '/sessions') {
  const { items } = getSuccessBody(await user.get(path).query({ limit: 100 }));
  return items.some(({ id }) => id === session.id);
}

/** Drops the connection without `session:leave`, and waits until the server holds a reservation. */
export async function disconnectParticipant(server, participant) {
  participant.socket.io.engine.close();
  await waitUntil(() =>
    server.context.database.queryOne(
      'SELECT user_id FROM participants WHERE session_id = $1 AND user_id = $2 AND node_id IS NULL',
      [participant.session.id, participant.user.id],
    ),
  );
}

/** Creates a session, and connects its host and one free user. */
export async function startHostedSession(server, settings) {
  const hostUser = await server.createUser({ tier: 'plus' });
  const session = await createSession(hostUser, settings);
  const host = await joinSession(hostUser, session);
  const nonHost = await joinSession(await server.createUser({ displayName: 'Tom B' }), session);
  return { session, host, nonHost };
}
