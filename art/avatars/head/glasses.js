import { CatmullRomCurve3, TubeGeometry, Vector3 } from 'three';
import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { HEAD_CENTER_Y, HEAD_LAYER } from './skull.js';

const FRAME_RADIUS = 0.0031;
const RIM_POINT_COUNT = 12;
const TEMPLE_POINTS = [
  [0.094, 0.008, 0.123],
  [0.12, 0.011, 0.078],
  [0.138, 0.012, 0.005],
];
const BRIDGE_POINTS = [
  [-0.017, 0.004, 0.149],
  [0, 0.009, 0.151],
  [0.017, 0.004, 0.149],
];

/** Returns a superellipse around the left eye, curved to follow the face. */
function createRimPoints() {
  const applyExponent = (value) => Math.sign(value) * Math.abs(value) ** 0.75;
  return Array.from({ length: RIM_POINT_COUNT }, (_point, pointIndex) => {
    const angle = (pointIndex / RIM_POINT_COUNT) * 2 * Math.PI;
    const x = 0.055 + 0.039 * applyExponent(Math.cos(angle));
    return [x, -0.002 + 0.031 * applyExponent(Math.sin(angle)), 0.15 - x * x * 3];
  });
}

function mirrorTube(tube) {
  return { ...tube, points: tube.points.map(([x, y, z]) => [-x, y, z]) };
}

function createTubeMesh({ points, segmentCounts, isClosed = false }, lod) {
  const curve = new CatmullRomCurve3(
    points.map(([x, y, z]) => new Vector3(x, y + HEAD_CENTER_Y, z)),
    isClosed,
  );
  const geometry = new TubeGeometry(
    curve,
    segmentCounts[lod],
    FRAME_RADIUS,
    lod === 0 ? 6 : 3,
    isClosed,
  );
  const { position, normal } = geometry.attributes;
  const vertices = Array.from({ length: position.count }, (_vertex, vertexIndex) => ({
    position: new Vector3().fromBufferAttribute(position, vertexIndex).toArray(),
    normal: new Vector3().fromBufferAttribute(normal, vertexIndex).toArray(),
    layer: HEAD_LAYER.features,
    paletteIndex: PALETTE_INDEX.black,
    ambientOcclusion: 1,
  }));
  return { vertices, indices: Array.from(geometry.index.array) };
}

/** Returns the tubes of the glasses. lod2 has only the rims. */
export function createGlassesMeshes(lod) {
  const rim = { points: createRimPoints(), segmentCounts: [32, 12, 6], isClosed: true };
  const temple = { points: TEMPLE_POINTS, segmentCounts: [8, 3, 0] };
  const bridge = { points: BRIDGE_POINTS, segmentCounts: [6, 2, 0] };
  return [temple, mirrorTube(temple), rim, mirrorTube(rim), bridge]
    .filter((tube) => tube.segmentCounts[lod] > 0)
    .map((tube) => createTubeMesh(tube, lod));
}
