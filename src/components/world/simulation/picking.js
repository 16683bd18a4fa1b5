import { AVATAR_HEIGHT } from '@rotunda/protocol/walkableArea.js';
import { Box3, Matrix4, Vector3 } from 'three';
import { selectFreeSeats } from '../state/selectors.js';
import { FIRST_CHARACTER_INDEX } from './avatarPoses.js';

const AVATAR_SIZE = { width: 0.75, height: AVATAR_HEIGHT + 0.45, depth: 0.75 };
const SEAT_SIZE = { width: 0.65, height: 0.8, depth: 0.65 };
const SCREEN_DEPTH = 0.05;

const MAX_PICK_DISTANCE = 100;
const RAY_STEP_LENGTH = 0.1;

/** A seat is inside its bench's obstacle and a screen inside its wall's, by up to this distance. */
const OCCLUSION_TOLERANCE = 1.2;

/**
 * Returns the distance along `ray` to a box that stands on `pose`, or null when the ray misses it.
 *
 * @param {import('three').Ray} ray
 * @param {import('@rotunda/protocol/layout.js').Pose} pose The centre of the box's bottom face.
 */
export function intersectBox(ray, { x, y, z, yaw }, { width, height, depth }) {
  const worldToLocal = new Matrix4().makeRotationY(yaw).setPosition(x, y, z).invert();
  const localRay = ray.clone().applyMatrix4(worldToLocal);
  const box = new Box3(
    new Vector3(-width / 2, 0, -depth / 2),
    new Vector3(width / 2, height, depth / 2),
  );
  if (box.containsPoint(localRay.origin)) return null;
  return localRay.intersectBox(box, new Vector3())?.distanceTo(localRay.origin) ?? null;
}

/** Returns a target for each participant, character, free seat and screen. */
export function listCoreTargets(ray, state, poses) {
  const { layout, participants, participantIndex } = state;
  return [
    ...participants
      .filter((participant) => participant.participantIndex !== participantIndex)
      .map((participant) => ({
        kind: 'participant',
        participant,
        distance: intersectBox(ray, poses.getPose(participant.participantIndex), AVATAR_SIZE),
      })),
    ...layout.characters.map((character, characterIndex) => ({
      kind: 'character',
      character,
      avatarIndex: FIRST_CHARACTER_INDEX + characterIndex,
      distance: intersectBox(ray, character, AVATAR_SIZE),
    })),
    ...selectFreeSeats(state).map((seat) => ({
      kind: 'seat',
      seat,
      distance: intersectBox(ray, seat, SEAT_SIZE),
    })),
    ...layout.screens.map((screen) => ({
      kind: 'screen',
      screen,
      distance: intersectBox(
        ray,
        { ...screen, y: screen.y - screen.height / 2 },
        { ...screen, depth: SCREEN_DEPTH },
      ),
    })),
  ];
}

/** Returns the floor target under the point where `ray` meets the ground or an obstacle, or null. */
export function findFloorTarget(ray, walkableArea) {
  const samplePoint = new Vector3();
  for (let distance = RAY_STEP_LENGTH; distance < MAX_PICK_DISTANCE; distance += RAY_STEP_LENGTH) {
    const { x, y, z } = ray.at(distance, samplePoint);
    const floorHeight = walkableArea.findFloorHeight(x, z) ?? 0;
    if (y <= floorHeight || walkableArea.intersectsObstacle(x, z, y, y)) {
      return { kind: 'floor', point: { x, y: floorHeight, z }, distance };
    }
  }
  return null;
}

/** Returns the `targets` that the ray hit in front of `floorTarget`, nearest first, then the floor. */
export function sortVisibleTargets(targets, floorTarget) {
  const maxDistance = (floorTarget?.distance ?? MAX_PICK_DISTANCE) + OCCLUSION_TOLERANCE;
  const visibleTargets = targets
    .filter(({ distance }) => distance !== null && distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance);
  return floorTarget === null ? visibleTargets : [...visibleTargets, floorTarget];
}
