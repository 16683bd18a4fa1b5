import { normalizeAngle } from '@rotunda/protocol/shapes.js';
import { MathUtils } from 'three';
import {
  findLastStandingPoint,
  findNearestStandingPoint,
  getPlanarDistance,
  moveWithCollisions,
} from './collisions.js';
import { findPath } from './pathfinding.js';

/** Metres a second. One tick of walking fits the position codec's shortest record. */
export const WALK_SPEED = 3.2;
const FREE_CAMERA_SPEED = 7;
const TURN_DAMPING = 14;
const JOYSTICK_DEAD_ZONE = 0.12;

/**
 * Moves the viewer by joystick or along a path. A viewer with an avatar collides with the layout;
 * one without is a free camera, which only stays inside the layout's bounds.
 */
export function createMovement() {
  const pose = { x: 0, y: 0, z: 0, yaw: 0 };
  let joystick = { right: 0, forward: 0 };
  let path = null;
  let environment = null;

  /** @param {{ layout: object, walkableArea: object, hasAvatar: boolean }} nextEnvironment */
  function setEnvironment(nextEnvironment) {
    environment = nextEnvironment;
    path = null;
  }

  /** Sets the joystick's deflection relative to the camera. Each axis is between -1 and 1. */
  function setJoystick(right, forward) {
    joystick = { right, forward };
  }

  function setPose({ x, y, z, yaw }) {
    Object.assign(pose, { x, y, z, yaw });
    path = null;
  }

  /** A seat, a teleport or a placed object can leave the avatar inside an obstacle. */
  function findStartPoint() {
    const { walkableArea, layout } = environment;
    const { x, y, z } = findNearestStandingPoint(walkableArea, pose) ?? layout.spawnPoints[0];
    return { x, y, z };
  }

  /**
   * Walks around obstacles to `destination`, or as near as possible. The joystick cancels the walk.
   *
   * @param {{ x: number, z: number }} destination
   * @param {{ arrivalDistance?: number, onArrive?: () => void }} [options]
   * @returns {boolean} Whether the path gets within `arrivalDistance`. `onArrive` runs only then.
   */
  function walkTo(destination, { arrivalDistance, onArrive } = {}) {
    const start = findStartPoint();
    const { walkableArea } = environment;
    const { waypoints, isComplete } = findPath(walkableArea, start, destination, arrivalDistance);
    path = { waypoints: [start, ...waypoints], onArrive: isComplete ? onArrive : undefined };
    return isComplete;
  }

  /** Walks to `point`, or to the near edge of the obstacle that contains it. */
  function walkTowards(point) {
    walkTo(findLastStandingPoint(environment.walkableArea, pose, point));
  }

  function stopWalking() {
    path = null;
  }

  function getDestination() {
    return path?.waypoints.at(-1) ?? null;
  }

  function turnTowards(heading, deltaSeconds) {
    const turn = MathUtils.damp(0, normalizeAngle(heading - pose.yaw), TURN_DAMPING, deltaSeconds);
    pose.yaw = normalizeAngle(pose.yaw + turn);
  }

  function moveWithoutCollisions(heading, distance) {
    const { bounds } = environment.layout;
    pose.x = MathUtils.clamp(pose.x + Math.sin(heading) * distance, bounds.x, bounds.x + bounds.w);
    pose.z = MathUtils.clamp(pose.z + Math.cos(heading) * distance, bounds.z, bounds.z + bounds.d);
    pose.y = environment.walkableArea.findFloorHeight(pose.x, pose.z) ?? pose.y;
  }

  function followJoystick(distance, cameraYaw, deltaSeconds) {
    const heading = cameraYaw - Math.atan2(joystick.right, joystick.forward);
    turnTowards(heading, deltaSeconds);
    if (environment.hasAvatar) {
      const { walkableArea } = environment;
      Object.assign(pose, moveWithCollisions(walkableArea, findStartPoint(), heading, distance));
    } else {
      moveWithoutCollisions(heading, distance);
    }
  }

  function followPath(distance, deltaSeconds) {
    const { waypoints, onArrive } = path;
    // Arrival is one frame after the last step, so frame listeners see that step first.
    if (waypoints.length === 0) {
      path = null;
      onArrive?.();
      return;
    }

    let remainingDistance = distance;
    while (waypoints.length > 0 && getPlanarDistance(pose, waypoints[0]) <= remainingDistance) {
      remainingDistance -= getPlanarDistance(pose, waypoints[0]);
      Object.assign(pose, waypoints.shift());
    }
    if (waypoints.length === 0) return;
    const heading = Math.atan2(waypoints[0].x - pose.x, waypoints[0].z - pose.z);
    turnTowards(heading, deltaSeconds);
    moveWithoutCollisions(heading, remainingDistance);
  }

  /** Advances the pose, and returns whether the viewer is walking. */
  function update(deltaSeconds, cameraYaw) {
    const fullDistance = (environment.hasAvatar ? WALK_SPEED : FREE_CAMERA_SPEED) * deltaSeconds;
    const deflection = Math.min(Math.hypot(joystick.right, joystick.forward), 1);
    if (deflection > JOYSTICK_DEAD_ZONE) {
      path = null;
      followJoystick(fullDistance * deflection, cameraYaw, deltaSeconds);
      return true;
    }
    if (path !== null) followPath(fullDistance, deltaSeconds);
    return path !== null;
  }

  return {
    pose,
    setEnvironment,
    setJoystick,
    setPose,
    walkTo,
    walkTowards,
    stopWalking,
    getDestination,
    update,
  };
}
