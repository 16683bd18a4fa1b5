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
    for (const participant of updated)
      state.participants.set(participant.participantIndex, participant);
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
