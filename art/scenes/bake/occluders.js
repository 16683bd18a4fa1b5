import { DoubleSide, Ray } from 'three';
import { MeshBVH, SAH } from 'three-mesh-bvh';
import { Shading } from '../builder/styles.js';
import { createGeometry } from '../kit/geometry.js';

const OPAQUE_MODES = [Shading.LIT, Shading.PRELIT];

/**
 * Returns a function that finds the nearest hit among the triangles with one of `shadingModes`.
 * A hit's `face.a` indexes the concatenated vertices of `layers`.
 */
function createRayCaster(layers, shadingModes) {
  const indices = [];
  let baseIndex = 0;
  for (const layer of layers) {
    for (const index of layer.indices) {
      if (shadingModes.includes(layer.shadingModes[index])) indices.push(baseIndex + index);
    }
    baseIndex += layer.shadingModes.length;
  }
  if (indices.length === 0) return () => null;

  const positions = layers.map((layer) => layer.positions);
  const hierarchy = new MeshBVH(createGeometry(positions, indices), { strategy: SAH });
  return (origin, direction, maxDistance, minDistance = 0) =>
    hierarchy.raycastFirst(new Ray(origin, direction), DoubleSide, minDistance, maxDistance);
}

/** @param {import('../builder/sceneBuilder.js').LayerData[]} layers */
export function createOccluders(layers) {
  return {
    /** Includes leaves and excludes tree cores, so tree shadows have gaps. */
    castDetailedRay: createRayCaster(layers, [...OPAQUE_MODES, Shading.FOLIAGE_CORE, Shading.LEAF]),
    /** Replaces leaves with tree cores. */
    castCoarseRay: createRayCaster(layers, [
      ...OPAQUE_MODES,
      Shading.FOLIAGE_CORE,
      Shading.TREE_CORE,
    ]),
    /** Excludes all foliage. */
    castOpaqueRay: createRayCaster(layers, OPAQUE_MODES),
  };
}
