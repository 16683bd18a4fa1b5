import { Vector3 } from 'three';
import { mixColors, sampleGradient } from '../math/colors.js';
import { createVector } from '../math/points.js';

const OUTDOOR_DEFAULTS = {
  isIndoor: false,
  sunDirection: [-0.5, 0.72, 0.5],
  sunColor: [1.3, 1.13, 0.85],
  ambientColor: [0.37, 0.41, 0.56],
  /** Geometry farther than this from a surface does not occlude its ambient light. */
  occlusionDistance: 16,
  /** The fraction of ambient light that takes the sky's colour. */
  skyLightWeight: 0.18,
  /** The fraction of the floor's light that bounces upwards, per channel. */
  groundAlbedo: [0.6, 0.6, 0.6],
  /** The floor as glossy surfaces reflect it. */
  floorColor: '#d8d4d0',
  /** `[sine of elevation, colour]` stops. */
  skyStops: [
    [0, '#e2f4fa'],
    [0.1, '#b4e2fa'],
    [1, '#1f68d0'],
  ],
  /** Optional `{ color, direction, exponent, falloff }`; `direction` defaults to the sun's. */
  horizonGlow: null,
  hazeColor: '#b4e2fa',
  /** The square of the floor that the lightmap covers. */
  lightmap: { x: 0, z: 0, size: 88 },
  /** Layers that are drawn again below a translucent floor. */
  reflectedLayers: [],
  /** The colour of the accent layer for a location without a brand colour. */
  accentColor: '#4900ff',
  avatarTint: [1, 1, 1],
  avatarRimColor: [1.2, 1.25, 1.35],
  fog: { color: '#d5ecf0', near: 55, far: 420 },
};

/** A short `occlusionDistance` makes `ambientColor` the fill light of a closed room. */
const INDOOR_DEFAULTS = {
  sunColor: [0, 0, 0],
  ambientColor: [0.55, 0.52, 0.5],
  occlusionDistance: 2.5,
  skyLightWeight: 0,
};

/** Completes a scene's light, sky and fog `settings` with defaults. */
export function createEnvironment(settings) {
  const environment = {
    ...OUTDOOR_DEFAULTS,
    ...(settings.isIndoor && INDOOR_DEFAULTS),
    ...settings,
  };
  return { ...environment, sunDirection: createVector(environment.sunDirection).normalize() };
}

/** Returns the sky's colour in the unit `direction`, symmetric about the horizon. */
export function sampleSkyColor({ skyStops, horizonGlow, sunDirection }, direction) {
  const elevationSine = Math.abs(direction.y);
  const gradientColor = sampleGradient(skyStops, elevationSine);
  if (!horizonGlow) return gradientColor;

  const { color, exponent = 3, falloff = 3.2 } = horizonGlow;
  const glowDirection = horizonGlow.direction
    ? createVector(horizonGlow.direction).normalize()
    : sunDirection;
  const cosine = new Vector3(direction.x, elevationSine, direction.z).dot(glowDirection);
  const alignment = Math.max(0, cosine * 0.5 + 0.5) ** exponent;
  return mixColors(gradientColor, color, alignment * Math.exp(-elevationSine * falloff) * 1.25);
}
