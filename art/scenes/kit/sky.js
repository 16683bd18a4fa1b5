import { sampleSkyColor } from '../builder/environment.js';
import { Layer } from '../builder/styles.js';
import { applyAlpha, mixColors } from '../math/colors.js';
import { getPolarPoint } from '../math/points.js';
import { RADIANS_PER_DEGREE, computeSmoothstep, createRange } from '../math/scalars.js';
import { createGrid } from './geometry.js';

const SKY_RADIUS = 800;
const SKY_ELEVATIONS = [
  -90, -52, -32, -21, -13, -7.5, -3, 0, 1.5, 3, 5, 7.5, 10, 13, 17, 21, 26, 32, 40, 52, 70, 90,
];
const CLOUD_RADIUS = 700;
const ELLIPSE_SEGMENT_COUNT = 12;

function getSpherePoint(radius, bearing, elevation) {
  const angle = elevation * RADIANS_PER_DEGREE;
  return getPolarPoint(radius * Math.cos(angle), bearing, radius * Math.sin(angle));
}

/** Adds the sky sphere. Its lower half, which a translucent floor shows, fades to `nadirColor`. */
export function addSkyDome(builder, { nadirColor } = {}) {
  const sky = builder.createChild({ layer: Layer.BACKDROP, sortDistance: SKY_RADIUS });
  const geometry = createGrid(24, SKY_ELEVATIONS.length - 1, ({ columnFraction, row }) =>
    getSpherePoint(SKY_RADIUS, columnFraction * 360, SKY_ELEVATIONS[row]),
  );
  sky.addGeometry(geometry, {
    color: ({ position }) => {
      const direction = position.clone().normalize();
      const skyColor = sampleSkyColor(builder.environment, direction);
      return mixColors(skyColor, nadirColor ?? skyColor, computeSmoothstep(0.2, 0.5, -direction.y));
    },
  });
}

/** Adds an ellipse, sized in degrees, that is nearly opaque within `coreFraction` of its radius. */
function addCloudEllipse(builder, cloud, ellipse) {
  const { bearing, elevation, halfWidth, halfHeight, coreFraction, lowerScale, slope } = ellipse;
  const ringRadii = [0, coreFraction, 1];
  const ringAlphas = [1, 0.5 + coreFraction * 0.57, 0];
  const geometry = createGrid(ELLIPSE_SEGMENT_COUNT, 2, ({ columnFraction, row }) => {
    const angle = columnFraction * 2 * Math.PI;
    const x = Math.cos(angle) * ringRadii[row] * halfWidth;
    const y = Math.sin(angle) * ringRadii[row] * halfHeight;
    return getSpherePoint(
      CLOUD_RADIUS,
      bearing + x,
      elevation + (y < 0 ? y * lowerScale : y) + x * slope,
    );
  });
  builder.createChild({ layer: Layer.BACKDROP, sortDistance: CLOUD_RADIUS }).addGeometry(geometry, {
    color: ({ position, index }) => {
      const vertexElevation = Math.asin(position.y / CLOUD_RADIUS) / RADIANS_PER_DEGREE;
      const litWeight = 0.35 + ((vertexElevation - cloud.elevation) / cloud.height) * 0.85;
      const ringAlpha = ringAlphas[Math.floor(index / (ELLIPSE_SEGMENT_COUNT + 1))];
      return applyAlpha(
        mixColors(cloud.shadeColor, cloud.litColor, litWeight),
        cloud.alpha * ringAlpha,
      );
    },
  });
}

/**
 * @typedef {object} Cloud Positions and sizes are in degrees.
 * @property {number} bearing
 * @property {number} elevation
 * @property {number} width
 * @property {number} height
 * @property {string} litColor
 * @property {string} shadeColor
 * @property {number} alpha
 * @property {number} ellipseCount
 */

/** @param {Cloud} cloud */
export function addStratusCloud(builder, cloud) {
  const { random } = builder;
  for (let index = 0; index < cloud.ellipseCount; index++) {
    const offset = random.getNumber(-1, 1);
    addCloudEllipse(builder, cloud, {
      bearing: cloud.bearing + offset * cloud.width * 0.55,
      elevation: cloud.elevation + (random.getNumber(-0.7, 0.7) + offset * 0.4) * cloud.height,
      halfWidth: cloud.width * random.getNumber(0.35, 0.7),
      halfHeight: cloud.height * random.getNumber(0.25, 0.55),
      coreFraction: 0.35,
      lowerScale: 0.7,
      slope: 0.05,
    });
  }
}

/** @param {Cloud} cloud */
export function addCumulusCloud(builder, cloud) {
  const { random } = builder;
  for (const index of createRange(cloud.ellipseCount)) {
    const offset = random.getNumber(-1, 1);
    const halfWidth = cloud.height * random.getNumber(0.45, 0.85) * (1.2 - Math.abs(offset) * 0.5);
    const rise = (1 - index / cloud.ellipseCount) * (1 - Math.abs(offset)) * cloud.height * 1.05;
    addCloudEllipse(builder, cloud, {
      bearing: cloud.bearing + offset * cloud.width * 0.55,
      elevation: cloud.elevation + rise,
      halfWidth,
      halfHeight: halfWidth * 0.8,
      coreFraction: 0.7,
      lowerScale: 0.42,
      slope: 0,
    });
  }
}

/** Distributes `cloudCount` stratus clouds around the horizon, between two elevations. */
export function addStratusClouds(
  builder,
  { cloudCount, minElevation, maxElevation, ...appearance },
) {
  const { random } = builder;
  for (const index of createRange(cloudCount)) {
    addStratusCloud(builder, {
      bearing: (index * 360) / cloudCount + random.getNumber(0, 10),
      elevation: random.getNumber(minElevation, maxElevation),
      width: random.getNumber(14, 22),
      height: random.getNumber(1.2, 2.2),
      ellipseCount: 4,
      ...appearance,
    });
  }
}
