import { DoubleSide, Ray, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { SEAT_HEIGHT } from '../scenes/kit/seating.js';
import { mergeOpaqueGeometry } from '../scenes/sceneGeometry.js';

const SEATED_EYE_HEIGHT = 1.2;
const SEAT_HEIGHT_TOLERANCE = 0.04;

/** Geometry this close to a screen's picture is its own housing. */
const SCREEN_CLEARANCE = 0.05;

/** Creates ray queries that compare a layout with the opaque triangles of its glTF `document`. */
export function createSurfaceQueries(document) {
  const hierarchy = new MeshBVH(mergeOpaqueGeometry(document));

  const getEyePosition = ({ x, y, z }) => new Vector3(x, y + SEATED_EYE_HEIGHT, z);

  function getHitDistance(origin, direction) {
    return hierarchy.raycastFirst(new Ray(origin, direction), DoubleSide)?.distance ?? Infinity;
  }

  /** True when the first surface below a seated avatar's eyes is `SEAT_HEIGHT` above its floor. */
  function hasSeatSurface(seat) {
    const height = SEATED_EYE_HEIGHT - getHitDistance(getEyePosition(seat), new Vector3(0, -1, 0));
    return Math.abs(height - SEAT_HEIGHT) <= SEAT_HEIGHT_TOLERANCE;
  }

  /** True when `seat` is in front of `screen` and nothing hides the centre of the picture. */
  function canSeeScreen(seat, screen) {
    const origin = getEyePosition(seat);
    const offset = new Vector3(screen.x, screen.y, screen.z).sub(origin);
    const isInFront = offset.x * Math.sin(screen.yaw) + offset.z * Math.cos(screen.yaw) < 0;
    const hitDistance = getHitDistance(origin, offset.clone().normalize());
    return isInFront && hitDistance >= offset.length() - SCREEN_CLEARANCE;
  }

  function isSegmentBlocked(start, end) {
    return getHitDistance(start, end.clone().sub(start).normalize()) < start.distanceTo(end);
  }

  return { hasSeatSurface, canSeeScreen, isSegmentBlocked };
}
