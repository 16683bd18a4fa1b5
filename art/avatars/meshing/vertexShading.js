import { Triangle, Vector3 } from 'three';
import { clampValue, computeSmoothstep, mixValues } from './interpolation.js';

const OCCLUSION_SAMPLES = [
  { distance: 0.008, weight: 0.22 },
  { distance: 0.02, weight: 0.3 },
  { distance: 0.045, weight: 0.34 },
  { distance: 0.09, weight: 0.3 },
];
const OCCLUSION_UPWARD_BIAS = 0.35;
const OCCLUSION_SMOOTHING = 0.55;

/** Returns 0 (occluded) to 1 (unoccluded) from distance samples along `normal`. */
export function computeAmbientOcclusion(getDistance, [x, y, z], normal) {
  let occlusion = 0;
  for (const { distance, weight } of OCCLUSION_SAMPLES) {
    const actualDistance = getDistance(
      x + normal[0] * distance,
      y + (normal[1] + OCCLUSION_UPWARD_BIAS) * distance,
      z + normal[2] * distance,
    );
    const unoccludedDistance = distance * (0.9 + OCCLUSION_UPWARD_BIAS * normal[1]);
    occlusion += weight * clampValue(1 - actualDistance / unoccludedDistance);
  }
  return clampValue(1 - occlusion);
}

/** Returns a key that coincident vertices of one layer share. */
function getVertexKey({ layer, position }) {
  return `${layer}:${position}`;
}

/** Sums the area-weighted normal and occlusion of the triangles around each vertex. */
function sumAdjacentTriangles({ vertices, indices }) {
  const sumsByKey = new Map(
    vertices.map((vertex) => [
      getVertexKey(vertex),
      { normal: new Vector3(), occlusion: 0, area: 0 },
    ]),
  );
  for (let offset = 0; offset < indices.length; offset += 3) {
    const corners = indices.slice(offset, offset + 3).map((index) => vertices[index]);
    const triangle = new Triangle(...corners.map(({ position }) => new Vector3(...position)));
    const area = triangle.getArea();
    const normal = triangle.getNormal(new Vector3());
    const occlusion = Math.max(...corners.map((corner) => corner.ambientOcclusion));
    for (const corner of corners) {
      const sums = sumsByKey.get(getVertexKey(corner));
      sums.normal.addScaledVector(normal, area);
      sums.occlusion += occlusion * area;
      sums.area += area;
    }
  }
  return sumsByKey;
}

/**
 * Blends each vertex's shading with that of its triangles. On a coarse mesh, the normal and
 * occlusion of a narrow bevel would otherwise spread across large triangles.
 */
export function smoothVertexShading(mesh) {
  const sumsByKey = sumAdjacentTriangles(mesh);
  const vertices = mesh.vertices.map((vertex) => {
    const sums = sumsByKey.get(getVertexKey(vertex));
    if (sums.normal.lengthSq() === 0) return vertex;
    const meanNormal = sums.normal.clone().normalize();
    const normal = new Vector3(...vertex.normal);
    const deviation = computeSmoothstep(0.97, 0.85, meanNormal.dot(normal));
    return {
      ...vertex,
      normal: normal.lerp(meanNormal, deviation).normalize().toArray(),
      ambientOcclusion: mixValues(
        vertex.ambientOcclusion,
        sums.occlusion / sums.area,
        OCCLUSION_SMOOTHING,
      ),
    };
  });
  return { ...mesh, vertices };
}
