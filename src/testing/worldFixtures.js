import { DEFAULT_AVATAR } from '@rotunda/protocol/avatarOptions.js';
import { LAYOUT_VERSION } from '@rotunda/protocol/layout.js';
import { createPositionTable, encodePositions, writePose } from '@rotunda/protocol/positions.js';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { createWorld } from '../components/world/simulation/world.js';

export const TEST_VIEWPORT = { width: 390, height: 844 };
const FRAME_SECONDS = 1 / 50;

export function buildPose(overrides) {
  return { x: 0, y: 0, z: 0, yaw: 0, ...overrides };
}

export function buildBox(overrides) {
  return { type: 'box', x: 0, z: 0, width: 1, depth: 1, yaw: 0, ...overrides };
}

/** A wall along the X axis, by default 6 m long and 4 m high. */
export function buildWall(boxOverrides) {
  return { shape: buildBox({ width: 6, depth: 0.2, ...boxOverrides }), y: 0, height: 4 };
}

/** An empty floor of 60 by 60 m around the origin. */
export function buildLayout(overrides) {
  return {
    version: LAYOUT_VERSION,
    bounds: { x: -30, y: -1, z: -30, w: 60, h: 12, d: 60 },
    spawnPoints: [buildPose()],
    surfaces: [{ shape: buildBox({ width: 60, depth: 60 }), y: 0 }],
    obstacles: [],
    ceilingHeight: null,
    seats: [],
    stage: buildPose(),
    screens: [],
    signs: [],
    portals: [],
    regions: [],
    characters: [],
    objects: [],
    lighting: {
      sunDirection: [0, 1, 0],
      sunColor: [1, 1, 1],
      ambientColor: [0.4, 0.4, 0.4],
      avatarTint: [1, 1, 1],
      avatarRimColor: [1, 1, 1],
      fog: { color: '#FFFFFF', near: 40, far: 300 },
    },
    ...overrides,
  };
}

export function buildParticipant(participantIndex, overrides) {
  return {
    participantIndex,
    userId: `user-${participantIndex}`,
    displayName: `Person ${participantIndex}`,
    avatar: DEFAULT_AVATAR,
    role: 'nonHost',
    muted: true,
    seatId: null,
    outfitOverrideId: null,
    ...overrides,
  };
}

function buildPositionTable(poses) {
  const table = createPositionTable();
  poses.forEach((pose, participantIndex) => writePose(table, participantIndex, buildPose(pose)));
  return table;
}

/** Returns the `positions` frame between two arrays of partial poses, by participant index. */
export function buildPositionFrame(previousPoses, poses) {
  return encodePositions(buildPositionTable(previousPoses), buildPositionTable(poses));
}

/** A snapshot with one participant for each of `poses`. The viewer is participant 0. */
export function buildSnapshot({ poses = [{}], ...overrides } = {}) {
  return {
    session: { id: 'session-1', title: 'Central Plaza', hostId: null, locationId: 'location-1' },
    location: { id: 'location-1', name: 'Central Plaza', sceneUrl: 'http://127.0.0.1/scene.glb' },
    layout: buildLayout(),
    participants: poses.map((_pose, participantIndex) => buildParticipant(participantIndex)),
    participantIndex: 0,
    positions: buildPositionFrame([], poses),
    messages: [],
    serverTime: new Date().toISOString(),
    ...overrides,
  };
}

export function createTestWorld(snapshotOverrides) {
  const world = createWorld();
  world.cameraRig.setViewport(TEST_VIEWPORT);
  world.applyEvent(SERVER_EVENTS.sessionSnapshot, buildSnapshot(snapshotOverrides));
  return world;
}

export function advanceWorld(world, seconds) {
  const frameCount = Math.round(seconds / FRAME_SECONDS);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) world.update(FRAME_SECONDS);
}
