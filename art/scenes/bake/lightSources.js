import { Vector3 } from 'three';
import { sampleSkyColor } from '../builder/environment.js';
import { RGB_CHANNELS, mixColors, multiplyColor } from '../math/colors.js';
import { GOLDEN_ANGLE, computeSmoothstep } from '../math/scalars.js';

const SUN_RAY_LENGTH = 150;
const MIN_POINT_LIGHT_CONTRIBUTION = 0.003;

/** Geometry within this distance of a point light, such as its own fixture, casts no shadow. */
const POINT_LIGHT_CLEARANCE = 0.3;

function computeConeWeight({ axis, angle }, directionToLight) {
  return 1 - computeSmoothstep(angle / 2, angle, Math.PI - axis.angleTo(directionToLight));
}

/** Creates the queries for the light that reaches a point from the sun, the sky and point lights. */
export function createLightSources({ environment, pointLights }, occluders) {
  const { sunDirection, sunColor, ambientColor, skyLightWeight } = environment;
  const hasSun = sunColor.some((value) => value > 0);
  const sunTangent = new Vector3(0, 1, 0).cross(sunDirection).normalize();
  const sunBitangent = sunDirection.clone().cross(sunTangent);

  /** Returns the unoccluded fraction of `rayCount` rays within `coneAngle` radians of the sun. */
  function computeSunVisibility(
    origin,
    { castRay = occluders.castDetailedRay, rayCount, coneAngle, phase = 0, minDistance = 0 },
  ) {
    if (!hasSun) return 0;
    let visibleCount = 0;
    for (let rayIndex = 0; rayIndex < rayCount; rayIndex++) {
      const radius = coneAngle * Math.sqrt((rayIndex + 0.5) / rayCount);
      const angle = rayIndex * GOLDEN_ANGLE + phase;
      const direction = sunDirection
        .clone()
        .addScaledVector(sunTangent, radius * Math.cos(angle))
        .addScaledVector(sunBitangent, radius * Math.sin(angle))
        .normalize();
      if (!castRay(origin, direction, SUN_RAY_LENGTH, minDistance)) visibleCount++;
    }
    return visibleCount / rayCount;
  }

  /** Returns the irradiance from point lights. `isWrapped` selects unshadowed half-Lambert. */
  function computePointLight(origin, normal, { isWrapped = false } = {}) {
    const irradiance = [0, 0, 0];
    for (const { position, color, range, castsShadows, cone } of pointLights) {
      const distance = position.distanceTo(origin);
      if (distance > range) continue;
      const direction = position.clone().sub(origin).normalize();
      const cosine = direction.dot(normal);
      const diffuse = Math.max(0, isWrapped ? cosine * 0.5 + 0.5 : cosine);
      const falloff = (1 - (distance / range) ** 2) ** 2 / (1 + distance ** 2);
      const weight = diffuse * falloff * (cone ? computeConeWeight(cone, direction) : 1);
      if (weight * Math.max(...color) < MIN_POINT_LIGHT_CONTRIBUTION) continue;
      const rayLength = distance - POINT_LIGHT_CLEARANCE;
      if (castsShadows && !isWrapped && occluders.castOpaqueRay(origin, direction, rayLength)) {
        continue;
      }
      for (const channel of RGB_CHANNELS) irradiance[channel] += color[channel] * weight;
    }
    return irradiance;
  }

  /** Returns the ambient light from the unit `direction`, which is brightest at the zenith. */
  function sampleSkyLight(direction) {
    const color = mixColors(ambientColor, sampleSkyColor(environment, direction), skyLightWeight);
    return multiplyColor(color, 0.85 + 0.25 * Math.abs(direction.y));
  }

  return {
    computeSunVisibility,
    computePointLight,
    sampleSkyLight,
    /** The irradiance of unoccluded ground, in two parts. */
    groundSunlight: multiplyColor(sunColor, Math.max(0, sunDirection.y) ** 0.6),
    groundSkyLight: sampleSkyLight(new Vector3(0, 0.7, 0.7)),
  };
}
