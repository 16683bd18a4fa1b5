import { normalizeAngle } from '#protocol/shapes.js';
import { createWalkableArea } from '#protocol/walkableArea.js';
import { getPoseAround } from '../liveSessions/spawnPoints.js';

/** Distances are metres. */
const MAX_SEAT_DISTANCE = 28;
const MAX_ROW_GAP = 5;
const STAGE_RADIUS = 8;
const PRESENTER_CLEARANCE = 1.8;
const SEAT_CLEARANCE = 0.7;
const HEIGHT_TOLERANCE = 0.1;

/** The largest angle between a seat's direction and the stage, and its cost in metres a radian. */
const MAX_SEAT_ANGLE = (100 * Math.PI) / 180;
const SEAT_ANGLE_COST = 10;

/** The largest angle between the stage's direction and someone who stands in the audience. */
const MAX_STANDING_ANGLE = Math.PI / 3;

/** The spiral reaches about 30 metres. */
const SPIRAL_POINT_COUNT = 1600;

function getDistance(from, to) {
  return Math.hypot(to.x - from.x, to.z - from.z);
}

function getYawTowards(from, to) {
  return Math.atan2(to.x - from.x, to.z - from.z);
}

/** Returns how far `pose` must turn to face `target`, from 0 to π. */
function getTurnAngle(pose, target) {
  return Math.abs(normalizeAngle(getYawTowards(pose, target) - pose.yaw));
}

/** A stage that is level with the floor in front of it has no platform, so nothing is on it. */
export function isOnStage(layout, pose) {
  const { stage } = layout;
  if (getDistance(stage, pose) > STAGE_RADIUS || Math.abs(pose.y - stage.y) > HEIGHT_TOLERANCE) {
    return false;
  }
  const { findFloorHeight } = createWalkableArea(layout);
  const poseDistance = getDistance(stage, pose) * Math.cos(getTurnAngle(stage, pose));
  for (let distance = Math.max(0, poseDistance); distance <= STAGE_RADIUS; distance += 1) {
    const height = findFloorHeight(
      stage.x + distance * Math.sin(stage.yaw),
      stage.z + distance * Math.cos(stage.yaw),
    );
    if (height !== null && height < stage.y - HEIGHT_TOLERANCE) return true;
  }
  return false;
}

function hasStageView(layout, seat) {
  const { stage } = layout;
  return (
    getDistance(seat, stage) < MAX_SEAT_DISTANCE &&
    getTurnAngle(stage, seat) < Math.PI / 2 &&
    getTurnAngle(seat, stage) < MAX_SEAT_ANGLE &&
    !isOnStage(layout, seat)
  );
}

/**
 * Returns the seats that look at the stage from in front of it, best view first. A gap wider than
 * `MAX_ROW_GAP` ends the rows, which omits a lounge that happens to face the same way.
 */
export function listAudienceSeats(layout) {
  const { stage } = layout;
  const seats = layout.seats.filter((seat) => hasStageView(layout, seat));
  const distances = seats
    .map((seat) => getDistance(seat, stage))
    .sort((first, second) => first - second);
  const lastRowDistance = distances.find(
    (distance, index) => (distances[index + 1] ?? Infinity) - distance > MAX_ROW_GAP,
  );
  const getCost = (seat) => getDistance(seat, stage) + SEAT_ANGLE_COST * getTurnAngle(seat, stage);
  return seats
    .filter((seat) => getDistance(seat, stage) <= lastRowDistance)
    .sort((first, second) => getCost(first) - getCost(second));
}

function isFreeFloor(layout, pose) {
  return (
    layout.portals.every((portal) => getDistance(portal, pose) > portal.radius) &&
    layout.seats.every((seat) => getDistance(seat, pose) > SEAT_CLEARANCE) &&
    !isOnStage(layout, pose)
  );
}

/** Returns `poseCount` poses that face `center`, nearest first. They repeat where space runs out. */
function listPosesAround(layout, center, poseCount, isAllowed = () => true) {
  const floorHeights = [...new Set(layout.surfaces.map(({ y }) => y))];
  const poses = [];
  for (let index = 0; index < SPIRAL_POINT_COUNT && poses.length < poseCount; index += 1) {
    const pose = floorHeights
      .map((y) => getPoseAround(layout, { ...center, y }, index))
      .find((candidate) => getDistance(center, candidate) > PRESENTER_CLEARANCE);
    if (pose && isAllowed(pose) && isFreeFloor(layout, pose)) {
      poses.push({ ...pose, yaw: getYawTowards(pose, center) });
    }
  }
  const availablePoses = poses.length > 0 ? poses : layout.spawnPoints;
  return Array.from(
    { length: poseCount },
    (_, index) => availablePoses[index % availablePoses.length],
  );
}

/** Returns standing poses in front of the stage, at least `minDistance` from it. */
function listPosesBeforeStage(layout, poseCount, minDistance = 0) {
  const { stage } = layout;
  const isAllowed = (pose) =>
    getTurnAngle(stage, pose) < MAX_STANDING_ANGLE && getDistance(stage, pose) >= minDistance;
  return listPosesAround(layout, stage, poseCount, isAllowed);
}

/** Returns poses around the host, or in front of the stage when the host is on it. */
export function listGatheringPoses(layout, hostPose, poseCount) {
  return isOnStage(layout, hostPose)
    ? listPosesBeforeStage(layout, poseCount)
    : listPosesAround(layout, hostPose, poseCount);
}

/** Returns standing poses behind the last of `audienceSeats`. */
export function listOverflowPoses(layout, audienceSeats, poseCount) {
  const distances = audienceSeats.map((seat) => getDistance(layout.stage, seat));
  return listPosesBeforeStage(layout, poseCount, Math.max(...distances));
}
