/**
 * The skull and the scalp. Head modules work in head space, whose origin is `HEAD_CENTER_Y` above
 * the floor. Azimuth (0 at the front, positive towards +X) and elevation are in degrees.
 */
import { MathUtils } from 'three';
import { blendIntersection, blendUnion, createEllipsoid } from '../meshing/distanceFunctions.js';
import { computeSmoothstep, createProfile } from '../meshing/interpolation.js';

export const HEAD_CENTER_Y = 1.545;

export const HEAD_LAYER = { skin: 0, hair: 1, beard: 2, underscarf: 3, features: 4 };

/** Returns the distance function of the blended cranium, jaw and chin. */
export function createSkull(jawScale) {
  const getCraniumDistance = createEllipsoid([0, 0.025, -0.005], [0.133, 0.138, 0.138]);
  const getJawDistance = createEllipsoid([0, -0.052, 0.022], [0.112 * jawScale, 0.098, 0.106]);
  const getChinDistance = createEllipsoid(
    [0, -0.118, 0.062],
    [0.044 * jawScale ** 3, 0.034, 0.044],
  );
  return (x, y, z) => {
    const distance = blendUnion(getCraniumDistance(x, y, z), getJawDistance(x, y, z), 0.035);
    return blendUnion(distance, getChinDistance(x, y, z), 0.045);
  };
}

/** Returns the horizontal unit vector at `azimuth`. */
export function getAzimuthDirection(azimuth) {
  return { x: Math.sin(MathUtils.degToRad(azimuth)), z: Math.cos(MathUtils.degToRad(azimuth)) };
}

/** Returns the point `surfaceOffset` above the scalp. */
export function getScalpPoint(azimuth, elevation, surfaceOffset = 0) {
  const direction = getAzimuthDirection(azimuth);
  const horizontalScale = Math.cos(MathUtils.degToRad(elevation));
  return [
    (0.135 + surfaceOffset) * direction.x * horizontalScale,
    0.025 + (0.138 + surfaceOffset) * Math.sin(MathUtils.degToRad(elevation)),
    -0.005 + (0.14 + surfaceOffset) * direction.z * horizontalScale,
  ];
}

/** Returns the height of the hairline at an azimuth from 0 to 180. */
export const getHairlineY = createProfile(
  [
    [0, 0.1],
    [36, 0.1],
    [52, 0.075],
    [60, 0.035],
    [70, 0.012],
    [73, -0.025],
    [81, -0.025],
    [85, 0.02],
    [102, 0.02],
    [114, -0.04],
    [140, -0.082],
    [180, -0.092],
  ],
  4,
);

/** Returns a distance that is negative above the hairline. */
export function getHairlineDistance({ x, y, z }) {
  return (getHairlineY(MathUtils.radToDeg(Math.atan2(Math.abs(x), z))) - y) * 0.7;
}

/** Returns the distance to an offset of the skull that ends at the hairline. */
export function getScalpHairDistance(sample, thickness) {
  const offset = thickness * (0.55 + 0.6 * computeSmoothstep(-0.04, 0.12, sample.y));
  return blendIntersection(sample.skullDistance - offset, getHairlineDistance(sample), 0.008);
}
