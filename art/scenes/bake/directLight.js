/**
 * @typedef {object} VertexSample
 * @property {number} shading
 * @property {number[]} albedo
 * @property {number[]} radiance An estimate of the light that the vertex reflects, for bounces.
 * @property {Vector3} [origin] Where rays start. Absent, like the rest, when the colour is final.
 * @property {Vector3} [normal]
 * @property {number[]} [directLight]
 */

import { Vector3 } from 'three';
import { Shading } from '../builder/styles.js';
import { multiplyColor, sumColors } from '../math/colors.js';
import { clampValue } from '../math/scalars.js';

const SURFACE_OFFSET = 0.03;
const MAX_EDGE_INSET = 0.08;
const LEAF_VERTEX_COUNT = 4;
const MIN_FOLIAGE_VISIBILITY = 0.3;

/** Below 1, it brightens the surfaces that the sun reaches at a grazing angle. */
const DIFFUSE_EXPONENT = 0.75;

/** Radians. A wide cone softens shadow edges, which would otherwise follow the triangles. */
const SURFACE_CONE_ANGLE = 0.07;

/** Hits within `minDistance` are ignored, so that foliage does not shadow its own surface. */
const FOLIAGE_CONE = { rayCount: 3, coneAngle: 0.12, minDistance: 0.5 };

/** Returns, for each vertex, the sum of the vectors to the centroids of its triangles. */
function sumCentroidOffsets({ positions, indices, shadingModes }) {
  const offsets = shadingModes.map(() => new Vector3());
  for (let offset = 0; offset < indices.length; offset += 3) {
    const triangle = indices.slice(offset, offset + 3);
    const corners = triangle.map((index) => new Vector3().fromArray(positions, index * 3));
    const centroid = corners[0].clone().add(corners[1]).add(corners[2]).divideScalar(3);
    triangle.forEach((index, cornerIndex) =>
      offsets[index].add(centroid).sub(corners[cornerIndex]),
    );
  }
  return offsets;
}

/** Moves a sample off its surface and in from its edge, where adjacent geometry would enclose it. */
function getSampleOrigin(position, normal, centroidOffset) {
  const inset = centroidOffset
    .clone()
    .projectOnPlane(normal)
    .multiplyScalar(0.3)
    .clampLength(0, MAX_EDGE_INSET);
  const origin = position.clone().add(inset).addScaledVector(normal, SURFACE_OFFSET);
  return origin.setY(Math.max(origin.y, SURFACE_OFFSET));
}

function computeSurfaceLight({ environment, lights, quality }, origin, normal) {
  const diffuse = Math.max(0, normal.dot(environment.sunDirection)) ** DIFFUSE_EXPONENT;
  const cone = { rayCount: quality.vertexSunRayCount, coneAngle: SURFACE_CONE_ANGLE };
  const visibility = diffuse > 0 ? lights.computeSunVisibility(origin, cone) : 0;
  const sunlight = multiplyColor(environment.sunColor, diffuse * visibility);
  return sumColors(sunlight, lights.computePointLight(origin, normal));
}

function computeFoliageLight({ environment, lights, occluders }, origin, normal) {
  const diffuse = clampValue(normal.dot(environment.sunDirection) * 0.6 + 0.42);
  const cone = { ...FOLIAGE_CONE, castRay: occluders.castCoarseRay };
  const visibility =
    MIN_FOLIAGE_VISIBILITY +
    (1 - MIN_FOLIAGE_VISIBILITY) * lights.computeSunVisibility(origin, cone);
  const sunlight = multiplyColor(environment.sunColor, diffuse * visibility);
  return sumColors(sunlight, lights.computePointLight(origin, normal, { isWrapped: true }));
}

/** @returns {VertexSample[]} One sample for each vertex of `layer`. */
export function sampleDirectLight(context, layer) {
  const centroidOffsets = sumCentroidOffsets(layer);
  const estimatedAmbient = multiplyColor(context.environment.ambientColor, 0.75);
  const samples = [];
  while (samples.length < layer.shadingModes.length) {
    const index = samples.length;
    const shading = layer.shadingModes[index];
    const albedo = layer.colors.slice(index * 4, index * 4 + 3);
    if (shading === Shading.EMISSIVE || shading === Shading.PRELIT) {
      samples.push({ shading, albedo, radiance: albedo });
      continue;
    }
    const position = new Vector3().fromArray(layer.positions, index * 3);
    const normal = new Vector3().fromArray(layer.normals, index * 3);
    const origin = getSampleOrigin(position, normal, centroidOffsets[index]);
    const computeLight = shading === Shading.LIT ? computeSurfaceLight : computeFoliageLight;
    const directLight = computeLight(context, origin, normal);
    const radiance = multiplyColor(albedo, sumColors(directLight, estimatedAmbient));
    const sample = { shading, albedo, radiance, origin, normal, directLight };
    samples.push(...Array(shading === Shading.LEAF ? LEAF_VERTEX_COUNT : 1).fill(sample));
  }
  return samples;
}
