import { Vector3 } from 'three';
import { RGB_CHANNELS, mixColors, sumColors } from '../math/colors.js';
import { createRandom } from '../math/random.js';
import { GOLDEN_ANGLE, clampValue, computeSmoothstep } from '../math/scalars.js';
import { blurTexelMap, createTexelMap, sampleTexelMap } from './texelMap.js';
import { applyToneMapping } from './toneMapping.js';

const SAMPLE_HEIGHT = 0.02;
const JITTER_SEED = 1;
const SUN_CONE_ANGLE = 0.007;

/** Each square block of texels interleaves this many ray patterns, which the blur averages. */
const PATTERN_BLOCK_SIZE = 3;
const PATTERN_COUNT = PATTERN_BLOCK_SIZE ** 2;

/** Coprime with `PATTERN_COUNT`, so that adjacent texels get dissimilar patterns. */
const PATTERN_STRIDE = 4;

/** Radians: about `PATTERN_STRIDE / PATTERN_COUNT` of a turn. */
const PATTERN_PHASE_STEP = 2.79;

function getWorldPosition({ lightmap }, x, y) {
  return new Vector3(
    lightmap.x + (x - 0.5) * lightmap.size,
    SAMPLE_HEIGHT,
    lightmap.z + (y - 0.5) * lightmap.size,
  );
}

/** Traces sun visibility coarsely, and again at full resolution along the shadow edges only. */
function traceShadowMap({ environment, lights, quality }) {
  const random = createRandom(JITTER_SEED);
  function traceTexel(x, y, rayCount) {
    const cone = { rayCount, coneAngle: SUN_CONE_ANGLE, phase: random.getNumber(0, 2 * Math.PI) };
    return lights.computeSunVisibility(getWorldPosition(environment, x, y), cone);
  }

  const coarseMap = blurTexelMap(
    createTexelMap(quality.coarseShadowMapSize, 1, ({ x, y }) => [traceTexel(x, y, 1)]),
  );
  const fineMap = createTexelMap(quality.lightmapSize, 1, ({ x, y }) => {
    const visibility = sampleTexelMap(coarseMap, x, y);
    const isEdge = visibility >= 0.01 && visibility <= 0.99;
    return [isEdge ? traceTexel(x, y, quality.groundSunRayCount) : visibility];
  });
  return blurTexelMap(fineMap);
}

/** Returns the rotation and the radial offset of the spiral of rays that a texel casts. */
function getRayPattern(column, row) {
  const blockColumn = column % PATTERN_BLOCK_SIZE;
  const blockRow = row % PATTERN_BLOCK_SIZE;
  const phaseIndex = blockColumn * PATTERN_BLOCK_SIZE + blockRow;
  const jitterIndex = (blockRow * PATTERN_BLOCK_SIZE + blockColumn) * PATTERN_STRIDE;
  return {
    phase: phaseIndex * PATTERN_PHASE_STEP,
    radialJitter: ((jitterIndex % PATTERN_COUNT) + 0.5) / PATTERN_COUNT,
  };
}

/** Traces point lights, sky occlusion and bounce light with cosine-weighted rays. */
function traceAmbientMap({ environment, lights, occluders, quality }, samples) {
  const { occlusionDistance } = environment;
  const rayCount = quality.groundSkyRayCount;
  const map = createTexelMap(quality.ambientMapSize, 3, ({ x, y, column, row }) => {
    const origin = getWorldPosition(environment, x, y);
    const irradiance = lights.computePointLight(origin, new Vector3(0, 1, 0));
    const { phase, radialJitter } = getRayPattern(column, row);
    for (let rayIndex = 0; rayIndex < rayCount; rayIndex++) {
      const radius = Math.sqrt((rayIndex + radialJitter) / rayCount);
      const angle = rayIndex * GOLDEN_ANGLE + phase;
      const direction = new Vector3().setFromCylindricalCoords(
        radius,
        angle,
        Math.sqrt(1 - radius ** 2),
      );
      const hit = occluders.castCoarseRay(origin, direction, occlusionDistance);
      const skyWeight = hit ? (hit.distance / occlusionDistance) ** 2 : 1;
      const bounceWeight = hit ? (0.25 + 0.35 * clampValue(hit.distance / 2)) * (1 - skyWeight) : 0;
      for (const channel of RGB_CHANNELS) {
        const bounce = hit ? Math.min(1, samples[hit.face.a].radiance[channel]) * bounceWeight : 0;
        irradiance[channel] += (lights.groundSkyLight[channel] * skyWeight + bounce) / rayCount;
      }
    }
    return irradiance;
  });
  return blurTexelMap(blurTexelMap(map));
}

/** Returns the ground light of content without a ground layer, such as a prop. */
export function createUnoccludedGroundLight({ lights }) {
  const irradiance = sumColors(lights.groundSkyLight, lights.groundSunlight);
  return { lightmap: null, getIrradiance: () => irradiance };
}

/**
 * Returns the tone-mapped `lightmap` and `getIrradiance(worldX, worldZ)`. An outdoor lightmap fades
 * to unoccluded light at its border, because its edge texels also light the ground beyond it.
 */
export function bakeGroundLight(context, samples) {
  const { environment, lights, quality } = context;
  const shadowMap = traceShadowMap(context);
  const ambientMap = traceAmbientMap(context, samples);
  const unoccludedIrradiance = createUnoccludedGroundLight(context).getIrradiance();

  function sampleIrradiance(x, y) {
    const visibility = sampleTexelMap(shadowMap, x, y);
    return RGB_CHANNELS.map(
      (channel) =>
        sampleTexelMap(ambientMap, x, y, channel) + lights.groundSunlight[channel] * visibility,
    );
  }

  const lightmap = createTexelMap(quality.lightmapSize, 3, ({ x, y }) => {
    const centerDistance = Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5));
    const borderWeight = environment.isIndoor ? 0 : computeSmoothstep(0.46, 0.495, centerDistance);
    return applyToneMapping(mixColors(sampleIrradiance(x, y), unoccludedIrradiance, borderWeight));
  });

  const area = environment.lightmap;
  const getIrradiance = (worldX, worldZ) =>
    sampleIrradiance((worldX - area.x) / area.size + 0.5, (worldZ - area.z) / area.size + 0.5);
  return { lightmap, getIrradiance };
}
