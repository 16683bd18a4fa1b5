import { DoubleSide, Matrix4, Ray, Vector3 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { MeshBVH } from 'three-mesh-bvh';
import { createGeometry } from '../scenes/kit/geometry.js';
import { SEAT_HEIGHT } from '../scenes/kit/seating.js';
import { createRange } from '../scenes/math/scalars.js';

const SEATED_EYE_HEIGHT = 1.2;
const SEAT_HEIGHT_TOLERANCE = 0.04;

/** Geometry this close to a screen's picture is its own housing. */
const SCREEN_CLEARANCE = 0.05;

function createWorldGeometry(node, primitive) {
  const positions = primitive.getAttribute('POSITION');
  const points = createRange(positions.getCount()).map((index) => positions.getElement(index, []));
  const geometry = createGeometry(points, Array.from(primitive.getIndices().getArray()));
  return geometry.applyMatrix4(new Matrix4().fromArray(node.getWorldMatrix()));
}

/** Creates ray queries that compare a layout with the opaque triangles of its glTF `document`. */
export function createSurfaceQueries(document) {
  const geometries = document
    .getRoot()
    .listNodes()
    .flatMap((node) =>
      node
        .getMesh()
        .listPrimitives()
        .filter((primitive) => primitive.getMaterial().getAlphaMode() === 'OPAQUE')
        .map((primitive) => createWorldGeometry(node, primitive)),
    );
  const hierarchy = new MeshBVH(mergeGeometries(geometries));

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

  return { hasSeatSurface, canSeeScreen };
}
