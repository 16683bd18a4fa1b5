import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import {
  blendIntersection,
  blendUnion,
  createEllipsoid,
  createSphere,
  getUnionDistance,
} from '../meshing/distanceFunctions.js';
import { computeSmoothstep, createProfile } from '../meshing/interpolation.js';
import { createHairLock, LOCK_BLEND_RADII } from './hairLock.js';
import {
  getHairlineDistance,
  getHairlineY,
  getScalpHairDistance,
  getScalpPoint,
  HEAD_LAYER,
} from './skull.js';

/** Five locks across the crown, then four on the short side and the back. */
const SIDE_PART_LOCKS = [
  {
    radius: 0.031,
    azimuths: [40, 18, -14, -42, -64],
    elevations: [36, 40, 38, 32, 20],
    offsets: [0, 0.022, 0.026, 0.008, -0.002],
  },
  {
    radius: 0.032,
    azimuths: [52, 24, -28, -62, -84],
    elevations: [44, 56, 54, 37, 18],
    offsets: [0, 0.026, 0.03, 0.016, 0.004],
  },
  {
    radius: 0.032,
    azimuths: [74, 50, -56, -86, -102],
    elevations: [50, 73, 69, 43, 18],
    offsets: [0, 0.018, 0.022, 0.012, 0.002],
  },
  {
    radius: 0.031,
    azimuths: [104, 122, -122, -116, -122],
    elevations: [50, 73, 68, 40, 10],
    offsets: [0, 0.012, 0.014, 0.008, 0],
  },
  {
    radius: 0.029,
    azimuths: [134, 168, -150, -144, -150],
    elevations: [48, 56, 40, 10, -22],
    offsets: [0, 0.006, 0.006, 0.002, 0],
  },
  {
    radius: 0.021,
    azimuths: [52, 76, 106, 128],
    elevations: [33, 32, 24, 2],
    offsets: [-0.002, 0.004, 0.003, 0],
  },
  {
    radius: 0.023,
    azimuths: [84, 116, 140, 150],
    elevations: [42, 36, 14, -22],
    offsets: [-0.004, 0.002, 0.002, 0],
  },
  {
    radius: 0.026,
    azimuths: [140, 162, 168, 172],
    elevations: [46, 26, 0, -32],
    offsets: [-0.002, 0.002, 0.002, 0],
  },
  {
    radius: 0.026,
    azimuths: [165, -172, -168, -170],
    elevations: [50, 28, 0, -32],
    offsets: [-0.002, 0.002, 0.002, 0],
  },
];

const CURL_CANDIDATE_COUNT = 170;
const GOLDEN_ANGLE_DEGREES = 137.508;

/** Returns the height of the beard's upper edge at a distance from the centre line. */
const getBeardLineY = createProfile(
  [
    [0, -0.112],
    [0.032, -0.11],
    [0.05, -0.092],
    [0.06, -0.074],
    [0.09, -0.064],
    [0.118, -0.035],
    [0.128, 0],
    [0.16, 0.02],
  ],
  8,
);

function getShortHairDistance(sample, { locks, thickness, lod }) {
  const locksDistance = getUnionDistance(locks, sample, LOCK_BLEND_RADII[lod]);
  return blendUnion(getScalpHairDistance(sample, thickness), locksDistance, 0.012);
}

export function createSidePartHair(lod) {
  const locks = SIDE_PART_LOCKS.map(({ radius, azimuths, elevations, offsets }) => {
    const points = azimuths.map((azimuth, index) =>
      getScalpPoint(azimuth, elevations[index], offsets[index]),
    );
    return createHairLock(points, { radius });
  });

  return (sample, addLayer) => {
    const hairDistance = getShortHairDistance(sample, { locks, thickness: 0.015, lod });
    addLayer(HEAD_LAYER.hair, hairDistance, PALETTE_INDEX.hair);
  };
}

/** `column` runs from -2 to 2 across the head. */
function createSweptBackLock(column) {
  const points = [
    getScalpPoint(column * 19 + 4, 36 - Math.abs(column), -0.003),
    getScalpPoint(column * 25, 52 - Math.abs(column) * 4, 0.012),
    [column * 0.043, 0.172 - column ** 2 * 0.009, -0.01],
    [column * 0.04, 0.135 - column ** 2 * 0.01, -0.095],
    [column * 0.034, 0.05 - column ** 2 * 0.006, -0.142 + column ** 2 * 0.004],
  ];
  return createHairLock(points, { radius: 0.026, rootScale: 0.6 });
}

function createMoustacheLock(sideSign) {
  const points = [
    [sideSign * 0.004, -0.068, 0.129],
    [sideSign * 0.026, -0.067, 0.125],
    [sideSign * 0.05, -0.072, 0.113],
    [sideSign * 0.06, -0.088, 0.1],
  ];
  return createHairLock(points, { radius: 0.009, rootScale: 0.8, tipScale: 0.7 });
}

function getBeardDistance({ x, y, z, skullDistance }) {
  const thickness = 0.006 + 0.009 * computeSmoothstep(-0.05, -0.15, y);
  const upperEdgeDistance = (y - getBeardLineY(Math.abs(x))) * 0.7;
  const rearEdgeDistance = 0.018 - z + Math.min(0, y + 0.05) * 0.2;
  return blendIntersection(
    skullDistance - thickness,
    Math.max(upperEdgeDistance, rearEdgeDistance),
    0.01,
  );
}

export function createHairWithBeard(lod) {
  const locks = [-2, -1, 0, 1, 2].map(createSweptBackLock);
  const moustacheLocks = lod < 2 ? [1, -1].map(createMoustacheLock) : [];

  return (sample, addLayer) => {
    const hairDistance = getShortHairDistance(sample, { locks, thickness: 0.013, lod });
    const moustacheDistance = getUnionDistance(moustacheLocks, sample, 0.004);
    const beardDistance = blendUnion(getBeardDistance(sample), moustacheDistance, 0.008);
    addLayer(HEAD_LAYER.hair, hairDistance, PALETTE_INDEX.hair);
    addLayer(HEAD_LAYER.beard, beardDistance, PALETTE_INDEX.hair);
  };
}

/** Returns spheres on a golden-angle spiral above the hairline, and a row along the forehead. */
function createCurlSpheres() {
  const spheres = [];
  for (let curlIndex = 0; curlIndex < CURL_CANDIDATE_COUNT; curlIndex++) {
    const azimuth = ((curlIndex * GOLDEN_ANGLE_DEGREES) % 360) - 180;
    const elevation = (Math.asin(1 - (2 * curlIndex + 1) / CURL_CANDIDATE_COUNT) * 180) / Math.PI;
    const [, y, z] = getScalpPoint(azimuth, elevation);
    if (y <= getHairlineY(Math.abs(azimuth)) + 0.008 || y <= z * 0.45 + 0.03) continue;
    const offset =
      0.002 + 0.036 * computeSmoothstep(-0.03, 0.13, y) + 0.004 * Math.sin(curlIndex * 7.3);
    const radius = 0.023 + 0.004 * Math.sin(curlIndex * 3.1);
    spheres.push(createSphere(getScalpPoint(azimuth, elevation, offset), radius));
  }
  for (let azimuth = -60; azimuth <= 60; azimuth += 15) {
    const elevation = 32 - azimuth ** 2 * 0.0016 + Math.sin(azimuth * 0.21 + 1) * 2.5;
    spheres.push(createSphere(getScalpPoint(azimuth, elevation, 0.02), 0.021));
  }
  return spheres;
}

function createDetailedCurls(lod) {
  const spheres = createCurlSpheres();
  const getVolumeDistance = createEllipsoid([0, 0.112, -0.012], [0.138, 0.092, 0.134]);
  return (sample) => {
    const volumeDistance = getVolumeDistance(sample.x, sample.y, sample.z);
    // A lower bound replaces the spheres away from the hair.
    if (volumeDistance >= 0.08) return volumeDistance - 0.03;
    return blendUnion(
      volumeDistance,
      getUnionDistance(spheres, sample, LOCK_BLEND_RADII[lod]),
      0.008,
    );
  };
}

function createCurlsSilhouette() {
  const getVolumeDistance = createEllipsoid([0, 0.112, -0.012], [0.172, 0.116, 0.176]);
  return (sample) =>
    blendIntersection(
      getVolumeDistance(sample.x, sample.y, sample.z),
      getHairlineDistance(sample),
      0.02,
    );
}

export function createCurlyHair(lod) {
  const getCurlsDistance = lod < 2 ? createDetailedCurls(lod) : createCurlsSilhouette();
  return (sample, addLayer) => {
    const hairDistance = blendUnion(
      getScalpHairDistance(sample, 0.009),
      getCurlsDistance(sample),
      0.012,
    );
    addLayer(HEAD_LAYER.hair, hairDistance, PALETTE_INDEX.hair);
  };
}
