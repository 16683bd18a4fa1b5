import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import {
  blendIntersection,
  blendUnion,
  createEllipsoid,
  getUnionDistance,
} from '../meshing/distanceFunctions.js';
import { computeSmoothstep } from '../meshing/interpolation.js';
import { createHairLock, LOCK_BLEND_RADII } from './hairLock.js';
import { getAzimuthDirection, getScalpHairDistance, getScalpPoint, HEAD_LAYER } from './skull.js';

function createBobFrontLocks() {
  const fringePoints = [
    getScalpPoint(30, 60, 0.008),
    getScalpPoint(4, 43, 0.016),
    getScalpPoint(-28, 26, 0.016),
    getScalpPoint(-56, 6, 0.014),
    [-0.128, -0.06, 0.066],
    [-0.104, -0.135, 0.068],
  ];
  const crownPoints = [
    getScalpPoint(38, 68, 0.008),
    getScalpPoint(-14, 60, 0.02),
    getScalpPoint(-52, 34, 0.022),
    [-0.146, -0.01, 0.04],
    [-0.145, -0.09, 0.035],
    [-0.115, -0.15, 0.04],
  ];
  const templePoints = [
    getScalpPoint(30, 56, 0.006),
    getScalpPoint(44, 38, 0.014),
    getScalpPoint(60, 12, 0.014),
    [0.13, -0.06, 0.062],
    [0.104, -0.135, 0.066],
  ];
  return [
    createHairLock(fringePoints, { radius: 0.028, rootScale: 0.6, tipScale: 0.35 }),
    createHairLock(crownPoints, { radius: 0.029, rootScale: 0.6, tipScale: 0.45 }),
    createHairLock(templePoints, { radius: 0.025, rootScale: 0.6, tipScale: 0.35 }),
  ];
}

function createBobBackLocks() {
  return Array.from({ length: 9 }, (_lock, lockIndex) => {
    const azimuth = 82 + lockIndex * 23.4;
    const { x, z } = getAzimuthDirection(azimuth);
    const points = [
      [0.028, 0.168, 0.03 - 0.08 * Math.sin((lockIndex / 8) * Math.PI)],
      getScalpPoint(azimuth, 48, 0.012),
      getScalpPoint(azimuth, 10, 0.014),
      [0.15 * x, -0.075, -0.005 + 0.146 * z],
      [0.122 * x, -0.145, 0.122 * z],
    ];
    return createHairLock(points, { radius: 0.031, rootScale: 0.5, tipScale: 0.55 });
  });
}

/** Chin-length locks over two ellipsoids, with the face opening subtracted. */
export function createBobHair(lod) {
  const locks = [...createBobFrontLocks(), ...createBobBackLocks()];
  const getUpperDistance = createEllipsoid([0, 0.03, -0.008], [0.152, 0.156, 0.156]);
  const getLowerDistance = createEllipsoid([0, -0.092, -0.012], [0.166, 0.11, 0.156]);
  const getFaceOutlineDistance = createEllipsoid([0, -0.06, 0], [0.124, 0.17, 1]);

  return (sample, addLayer) => {
    const { x, y, z } = sample;
    const faceOpeningDistance = Math.max(getFaceOutlineDistance(x, y, 0), -z);
    const locksDistance = getUnionDistance(locks, sample, LOCK_BLEND_RADII[lod] * 1.2);
    let distance = blendUnion(getUpperDistance(x, y, z), getLowerDistance(x, y, z), 0.03);
    distance = blendIntersection(distance, -0.165 - y, 0.025);
    distance = blendIntersection(distance, -faceOpeningDistance, 0.015);
    distance = blendUnion(
      distance,
      locksDistance,
      0.008 + 0.016 * computeSmoothstep(-0.1, -0.16, y),
    );
    addLayer(HEAD_LAYER.hair, distance, PALETTE_INDEX.hair);
  };
}

function createWavyFrontLocks(sideSign) {
  const foreheadPoints =
    sideSign > 0
      ? [getScalpPoint(-22, 56, 0.004), getScalpPoint(10, 38, 0.017), getScalpPoint(48, 14, 0.016)]
      : [
          getScalpPoint(-26, 56, 0.004),
          getScalpPoint(-40, 36, 0.014),
          getScalpPoint(-60, 14, 0.016),
        ];
  const innerPoints = [
    ...foreheadPoints,
    [sideSign * 0.142, -0.04, 0.035],
    [sideSign * 0.128, -0.11, 0.025],
    [sideSign * 0.14, -0.17, 0.02],
    [sideSign * 0.118, -0.215, 0.03],
  ];
  const outerPoints = [
    getScalpPoint(-22 + sideSign * 5, 66, 0.006),
    getScalpPoint(sideSign * 52, 50, 0.018),
    getScalpPoint(sideSign * 80, 16, 0.02),
    [sideSign * 0.158, -0.05, -0.01],
    [sideSign * 0.144, -0.12, -0.025],
    [sideSign * 0.158, -0.185, -0.04],
    [sideSign * 0.135, -0.25, -0.08],
  ];
  return [
    createHairLock(innerPoints, { radius: 0.028, tipScale: 0.4 }),
    createHairLock(outerPoints, { radius: 0.032, tipScale: 0.4 }),
  ];
}

function createWavyBackLocks() {
  return Array.from({ length: 7 }, (_lock, lockIndex) => {
    const azimuth = 108 + lockIndex * 24;
    const { x, z } = getAzimuthDirection(azimuth);
    const points = [
      [-0.015, 0.166, 0.05 * z],
      getScalpPoint(azimuth, 46, 0.012),
      getScalpPoint(azimuth, 6, 0.016),
      [0.138 * x, -0.09, -0.03 + 0.112 * z],
      [0.142 * x + 0.008, -0.18, -0.062 + 0.09 * z],
      [0.118 * x - 0.006, -0.26, -0.1 + 0.042 * z],
      [0.1 * x + 0.004, -0.335 + 0.03 * z, -0.125 + 0.022 * z],
    ];
    return createHairLock(points, { radius: 0.034, rootScale: 0.5, tipScale: 0.35 });
  });
}

/** Shoulder-length locks from an off-centre parting, over two ellipsoids at the back. */
export function createLongWavyHair(lod) {
  const locks = [...[1, -1].flatMap(createWavyFrontLocks), ...createWavyBackLocks()];
  const getUpperDistance = createEllipsoid([0, -0.12, -0.065], [0.152, 0.16, 0.088]);
  const getLowerDistance = createEllipsoid([0, -0.235, -0.118], [0.12, 0.115, 0.044]);

  return (sample, addLayer) => {
    const { x, y, z } = sample;
    const lockBlendRadius = LOCK_BLEND_RADII[lod] * 1.2 + 0.016 * computeSmoothstep(-0.14, -0.3, y);
    let distance = blendUnion(getUpperDistance(x, y, z), getLowerDistance(x, y, z), 0.03);
    distance = blendUnion(distance, getScalpHairDistance(sample, 0.018), 0.03);
    distance = blendUnion(distance, getUnionDistance(locks, sample, lockBlendRadius), 0.012);
    addLayer(HEAD_LAYER.hair, distance, PALETTE_INDEX.hair);
  };
}
