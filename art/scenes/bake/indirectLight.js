import { Vector3 } from 'three';
import { Shading } from '../builder/styles.js';
import { RGB_CHANNELS, mixColors, multiplyColor, sumColors } from '../math/colors.js';
import { GOLDEN_ANGLE, clampValue, createRange } from '../math/scalars.js';

const MIN_RAY_COSINE = 0.03;

/** The weight of a vertex's own light against 1 for each neighbour's, when smoothing. */
const SMOOTHING_CENTER_WEIGHT = 3;

function createFibonacciDirections(count) {
  return createRange(count).map((index) => {
    const y = 1 - (2 * (index + 0.5)) / count;
    return new Vector3().setFromCylindricalCoords(Math.sqrt(1 - y * y), index * GOLDEN_ANGLE, y);
  });
}

/**
 * Returns a function from a vertex sample to its sky and bounce light, or to null when its colour
 * is final. `samples` holds every vertex, in the occluders' order.
 */
export function createIndirectLightSampler(context, samples, groundLight) {
  const { environment, lights, occluders, quality } = context;
  const rays = createFibonacciDirections(quality.vertexSkyDirectionCount).map((direction) => ({
    direction,
    skyLight: lights.sampleSkyLight(direction),
  }));
  const foliageLight = mixColors(lights.groundSkyLight, environment.floorColor, 0.25);

  function traceRadiance(origin, { direction, skyLight }) {
    const groundDistance = direction.y < 0 ? -origin.y / direction.y : Infinity;
    const hit = occluders.castCoarseRay(
      origin,
      direction,
      Math.min(environment.occlusionDistance, groundDistance),
    );
    if (hit) {
      return multiplyColor(
        samples[hit.face.a].radiance,
        0.4 + 0.4 * clampValue(hit.distance / 1.5),
      );
    }
    if (direction.y >= 0) return skyLight;
    const { x, z } = origin.clone().addScaledVector(direction, groundDistance);
    return multiplyColor(groundLight.getIrradiance(x, z), environment.groundAlbedo);
  }

  return function sampleIndirectLight({ shading, origin, normal }) {
    if (!origin) return null;
    if (shading !== Shading.LIT) return multiplyColor(foliageLight, 0.92 + 0.33 * normal.y);

    const radianceSum = [0, 0, 0];
    let weightSum = Number.EPSILON;
    for (const ray of rays) {
      const weight = ray.direction.dot(normal);
      if (weight <= MIN_RAY_COSINE) continue;
      const radiance = traceRadiance(origin, ray);
      for (const channel of RGB_CHANNELS) radianceSum[channel] += radiance[channel] * weight;
      weightSum += weight;
    }
    return multiplyColor(radianceSum, 1 / weightSum);
  };
}

/** Averages each vertex's light with that of its neighbours in `indices`. Null entries stay null. */
export function smoothVertexLight(vertexLight, indices) {
  const sums = vertexLight.map((light) => light && multiplyColor(light, SMOOTHING_CENTER_WEIGHT));
  const weights = vertexLight.map(() => SMOOTHING_CENTER_WEIGHT);
  indices.forEach((index, offset) => {
    const neighborIndex = indices[offset % 3 === 2 ? offset - 2 : offset + 1];
    if (!vertexLight[index]) return;
    sums[index] = sumColors(sums[index], vertexLight[neighborIndex]);
    weights[index]++;
  });
  return sums.map((sum, index) => sum && multiplyColor(sum, 1 / weights[index]));
}
