import { normalizeAngle } from '@rotunda/protocol/shapes.js';
import {
  MathUtils,
  Matrix4,
  PerspectiveCamera,
  Quaternion,
  Raycaster,
  Vector2,
  Vector3,
} from 'three';
import { isPointOccupied } from '../../scene/occupancyGrid.js';
import { CAMERA_FAR, CAMERA_NEAR } from '../../scene/renderSettings.js';

const PORTRAIT_FIELD_OF_VIEW = 70;
const LANDSCAPE_FIELD_OF_VIEW = 56;

const DEFAULT_ORBIT = { pitch: 0.07, distance: 5 };
const PITCH_RANGE = { min: -0.45, max: 1.2 };
const MIN_DISTANCE = 0.6;
const MAX_FOLLOW_DISTANCE = 12;
const MAX_FREE_DISTANCE = 30;

export const PIVOT_HEIGHT = 1.6;
/** The camera rises by this fraction of its distance, which keeps the avatar low in the view. */
const RISE_PER_METER = 0.13;
const SURFACE_CLEARANCE = 0.3;
/** Geometry above head height and this near below the camera would fill the foreground. */
const FOREGROUND_CLEARANCE = 0.8;
/** The occupancy grid is coarse, so a nearer cell can contain the avatar itself. */
const MIN_OCCLUDER_DISTANCE = 1.5;
const COLLISION_STEP_LENGTH = 0.2;
const DAMPING = 8;
/** In metres and radians. Damping approaches its target without reaching it. */
const MIN_VISIBLE_CHANGE = 0.0005;

/** An orbit camera that follows a position, and stays out of the scene's geometry. */
export function createCameraRig() {
  const camera = new PerspectiveCamera(PORTRAIT_FIELD_OF_VIEW, 1, CAMERA_NEAR, CAMERA_FAR);
  // Stops React Three Fiber from changing the projection.
  camera.manual = true;
  /** `yaw` is the direction that the camera faces. A positive `pitch` looks down. */
  const orbit = { yaw: 0, ...DEFAULT_ORBIT };
  const viewport = { width: 1, height: 1 };
  const viewProjection = new Matrix4();
  const pivot = new Vector3();
  const orbitPosition = new Vector3();
  const samplePoint = new Vector3();
  const previousPosition = new Vector3();
  const previousRotation = new Quaternion();
  let occupancyGrid = null;
  let lastSweep = null;
  let clearFraction = 1;
  let remainingTurn = 0;
  let environment = null;

  function setEnvironment(nextEnvironment) {
    environment = nextEnvironment;
    lastSweep = null;
  }

  /** @param {import('../../scene/occupancyGrid.js').OccupancyGrid | null} grid */
  function setOccupancyGrid(grid) {
    occupancyGrid = grid;
    lastSweep = null;
  }

  function setViewport({ width, height }) {
    Object.assign(viewport, { width, height });
    camera.aspect = width / height;
    camera.fov = width > height ? LANDSCAPE_FIELD_OF_VIEW : PORTRAIT_FIELD_OF_VIEW;
    camera.updateProjectionMatrix();
  }

  function setOrbit({ yaw = orbit.yaw, pitch = orbit.pitch, distance = orbit.distance }) {
    const maxDistance = environment?.hasAvatar ? MAX_FOLLOW_DISTANCE : MAX_FREE_DISTANCE;
    orbit.yaw = normalizeAngle(yaw);
    orbit.pitch = MathUtils.clamp(pitch, PITCH_RANGE.min, PITCH_RANGE.max);
    orbit.distance = MathUtils.clamp(distance, MIN_DISTANCE, maxDistance);
    remainingTurn = 0;
  }

  /** Turns the camera to face `yaw` over the next frames. */
  function turnTo(yaw) {
    remainingTurn = normalizeAngle(yaw - orbit.yaw);
  }

  function isSolid(x, y, z) {
    const { walkableArea } = environment;
    const floorHeight = walkableArea.findFloorHeight(x, z) ?? 0;
    return y < floorHeight + SURFACE_CLEARANCE || walkableArea.intersectsObstacle(x, z, y, y);
  }

  function isOccupied(x, y, z) {
    return occupancyGrid !== null && isPointOccupied(occupancyGrid, x, y, z);
  }

  function isBlocked(point) {
    const { x, y, z } = point;
    if (isSolid(x, y, z)) return true;
    if (point.distanceTo(pivot) < MIN_OCCLUDER_DISTANCE) return false;
    const lowerY = MathUtils.clamp(pivot.y, y - FOREGROUND_CLEARANCE, y);
    return isOccupied(x, y, z) || isOccupied(x, lowerY, z) || isSolid(x, lowerY, z);
  }

  /** Returns the unobstructed fraction of the segment from `pivot` to `orbitPosition`. */
  function findClearFraction() {
    const stepCount = Math.ceil(orbit.distance / COLLISION_STEP_LENGTH);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      samplePoint.lerpVectors(pivot, orbitPosition, (stepIndex + 1) / stepCount);
      if (isBlocked(samplePoint)) return stepIndex / stepCount;
    }
    return 1;
  }

  function getCachedClearFraction() {
    if (!lastSweep?.start.equals(pivot) || !lastSweep.end.equals(orbitPosition)) {
      lastSweep = {
        start: pivot.clone(),
        end: orbitPosition.clone(),
        fraction: findClearFraction(),
      };
    }
    return lastSweep.fraction;
  }

  /** Follows `target`, and returns whether the camera moved. */
  function update(target, deltaSeconds) {
    previousPosition.copy(camera.position);
    previousRotation.copy(camera.quaternion);
    const turn = MathUtils.damp(0, remainingTurn, DAMPING, deltaSeconds);
    remainingTurn -= turn;
    orbit.yaw += turn;

    const { yaw, pitch, distance } = orbit;
    const pivotY = MathUtils.damp(pivot.y, target.y + PIVOT_HEIGHT, DAMPING, deltaSeconds);
    const maxY = (environment.layout.ceilingHeight ?? Infinity) - SURFACE_CLEARANCE;
    pivot.set(target.x, pivotY, target.z);
    orbitPosition.set(
      pivot.x - Math.sin(yaw) * Math.cos(pitch) * distance,
      Math.min(pivot.y + (Math.sin(pitch) + RISE_PER_METER) * distance, maxY),
      pivot.z - Math.cos(yaw) * Math.cos(pitch) * distance,
    );

    // The camera moves in front of an obstacle at once, and returns gradually.
    const maxFraction = getCachedClearFraction();
    const dampedFraction = MathUtils.damp(clearFraction, maxFraction, DAMPING, deltaSeconds);
    clearFraction = Math.min(dampedFraction, maxFraction);

    camera.position.lerpVectors(pivot, orbitPosition, clearFraction);
    camera.rotation.set(-pitch, yaw + Math.PI, 0, 'YXZ');
    camera.updateMatrixWorld();
    viewProjection.multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse);
    const change =
      camera.position.distanceTo(previousPosition) + camera.quaternion.angleTo(previousRotation);
    return change > MIN_VISIBLE_CHANGE;
  }

  /** Moves the camera to its default position behind `pose` at once. */
  function resetBehind(pose) {
    setOrbit({ yaw: pose.yaw, ...DEFAULT_ORBIT });
    update(pose, Infinity);
  }

  /**
   * Returns the position of a world point in the viewport, in points from the top left corner, and
   * its depth in metres. Returns null for a point behind the near plane.
   */
  function projectPoint(x, y, z) {
    const { elements } = viewProjection;
    const depth = elements[3] * x + elements[7] * y + elements[11] * z + elements[15];
    if (depth < camera.near) return null;
    const clipX = elements[0] * x + elements[4] * y + elements[8] * z + elements[12];
    const clipY = elements[1] * x + elements[5] * y + elements[9] * z + elements[13];
    return {
      x: ((1 + clipX / depth) * viewport.width) / 2,
      y: ((1 - clipY / depth) * viewport.height) / 2,
      depth,
    };
  }

  /** Returns a three.js Raycaster through the viewport position `x`, `y`. */
  function createRaycaster(x, y) {
    const raycaster = new Raycaster();
    const coordinates = new Vector2((2 * x) / viewport.width - 1, 1 - (2 * y) / viewport.height);
    raycaster.setFromCamera(coordinates, camera);
    return raycaster;
  }

  return {
    camera,
    orbit,
    viewport,
    setEnvironment,
    setOccupancyGrid,
    setViewport,
    setOrbit,
    turnTo,
    resetBehind,
    update,
    projectPoint,
    createRaycaster,
  };
}
