/** Hills and buildings of the backdrop layer. It has no depth, so each is added back to front. */

import { sampleSkyColor } from '../builder/environment.js';
import { Layer } from '../builder/styles.js';
import { mixColors, multiplyColor, sumColors } from '../math/colors.js';
import { sampleFractalNoise } from '../math/noise.js';
import { createVector, getPolarPoint } from '../math/points.js';
import { clampValue, createRange } from '../math/scalars.js';
import { createGrid, weldVertices } from './geometry.js';
import { addRectangle, addRod } from './primitives.js';

/** Returns a backdrop builder and, if the environment reflects the backdrop, its mirror image. */
function createBackdropBuilders(builder, sortDistance) {
  const upright = builder.createChild({ layer: Layer.BACKDROP, sortDistance });
  const isReflected = builder.environment.reflectedLayers.includes(Layer.BACKDROP);
  return isReflected ? [upright, upright.createChild({ scale: [1, -1, 1] })] : [upright];
}

function applySunlight({ ambientColor, sunColor, sunDirection }, color, normal, sunWeight) {
  const sunlight = multiplyColor(sunColor, Math.max(0, normal.dot(sunDirection)) * sunWeight);
  return multiplyColor(color, sumColors(ambientColor, sunlight));
}

/** Adds a ring of hills from `0.72 * radius` to `radius`, hazier towards its base. */
export function addHills(
  builder,
  { radius, height, color, hazeWeight, frequency = 3, segmentCount = 128 },
) {
  const { environment, random } = builder;
  const noiseOffset = random.getNumber(0, 50);
  const geometry = createGrid(segmentCount, 2, ({ columnFraction, rowFraction }) => {
    const outwardFraction = 1 - rowFraction;
    const bearing = -columnFraction * 360;
    const [noiseX, , noiseZ] = getPolarPoint(frequency, bearing);
    const noise = sampleFractalNoise(
      noiseX + noiseOffset + outwardFraction * 1.1,
      noiseZ + noiseOffset,
    );
    const y = Math.sin((outwardFraction * Math.PI) / 2) * height * (0.12 + 1.5 * noise ** 2);
    return getPolarPoint(radius * (0.72 + 0.28 * outwardFraction), bearing, y);
  });

  function getColor({ position, normal }) {
    const heightFraction = position.y / height;
    const horizonColor = sampleSkyColor(
      environment,
      position
        .clone()
        .setY(radius * 0.03)
        .normalize(),
    );
    return mixColors(
      applySunlight(environment, color, normal, 0.8),
      mixColors(horizonColor, environment.hazeColor, clampValue(heightFraction * 2.2) * 0.7),
      hazeWeight + (1 - hazeWeight) * 0.35 * (1 - clampValue(heightFraction * 1.6)),
    );
  }

  for (const hills of createBackdropBuilders(builder, radius)) {
    hills.addGeometry(weldVertices(geometry), { color: getColor });
  }
}

/** Adds the three walls of a square block that the origin can see, the most oblique one first. */
function addBlockWalls(building, { y, width, height, yaw, getColor }) {
  const visibleSideYaw = yaw > 0 ? -90 : 90;
  for (const wallYaw of [-visibleSideYaw, visibleSideYaw, 0]) {
    const wall = building.createChild({ yaw: wallYaw });
    addRectangle(wall, {
      position: [0, y + height / 2, width / 2],
      width,
      height,
      color: getColor,
    });
  }
}

function addWindowBands(building, { width, height, getColor }) {
  for (const index of createRange(Math.floor(height / 5) - 1)) {
    addRectangle(building, {
      position: [0, 5 + index * 5, width / 2],
      width: width * 0.84,
      height: 1.6,
      color: (vertex) => multiplyColor(getColor(vertex), [0.84, 0.87, 0.94]),
    });
  }
}

function addLitWindows(building, { width, height, windowColors, hazeColor }) {
  const { random } = building;
  for (let index = 0; index < height * 0.55; index++) {
    const column = Math.floor(random.getNumber(-2, 3));
    const row = Math.floor(random.getNumber(0, height / 2.4 - 2));
    addRectangle(building, {
      position: [(column * width) / 6, 3 + row * 2.4, width / 2],
      width: width / 8,
      height: 0.8,
      color: mixColors(random.pickItem(windowColors), hazeColor, random.getNumber(0.1, 0.7)),
    });
  }
}

function addSkylineBuilding(builder, bearing, skyline) {
  const { environment, random } = builder;
  const { minRadius, maxRadius, minHeight, maxHeight, windowColors } = skyline;
  const height = minHeight + (maxHeight - minHeight) * random.getNumber() ** 2;
  const width = random.getNumber(8, 15);
  const radius = random.getNumber(minRadius, maxRadius);
  const yaw = random.getNumber(-40, 40);
  const hazeWeight = skyline.hazeWeight + ((radius - minRadius) / (maxRadius - minRadius)) * 0.22;
  const direction = createVector(getPolarPoint(1, bearing, 0.05)).normalize();
  const hazeColor = mixColors(sampleSkyColor(environment, direction), environment.hazeColor, 0.5);
  const getColor = ({ position, normal }) =>
    mixColors(
      applySunlight(environment, skyline.color, normal, 0.55),
      hazeColor,
      hazeWeight + (1 - hazeWeight) * 0.5 * (1 - clampValue((position.y / maxHeight) * 1.5)),
    );
  const hasPenthouse = random.getNumber() < 0.55;

  const buildings = createBackdropBuilders(
    builder.createPolarChild(radius, bearing).createChild({ yaw }),
    radius,
  );
  for (const building of buildings) {
    if (height > maxHeight * 0.75) {
      addRod(building, {
        start: [0, height, 0],
        end: [0, height * 1.35, 0],
        radius: 0.5,
        endRadius: 0.05,
        sideCount: 3,
        color: getColor,
      });
    }
    if (hasPenthouse) {
      addBlockWalls(building, {
        y: height,
        width: width * 0.62,
        height: height * 0.13,
        yaw,
        getColor,
      });
    }
    addBlockWalls(building, { y: 0, width, height, yaw, getColor });
  }
  if (windowColors) addLitWindows(buildings[0], { width, height, windowColors, hazeColor });
  else addWindowBands(buildings[0], { width, height, getColor });
}

/**
 * Adds `buildingCount` hazed towers between two bearings. `skyline` has `minRadius`, `maxRadius`,
 * `minHeight`, `maxHeight`, `color`, `hazeWeight` and, for lit windows, `windowColors`.
 */
export function addSkyline(
  builder,
  { buildingCount, startBearing = 0, endBearing = 360, ...skyline },
) {
  for (const index of createRange(buildingCount)) {
    const fraction = (index + builder.random.getNumber()) / buildingCount;
    addSkylineBuilding(builder, startBearing + (endBearing - startBearing) * fraction, skyline);
  }
}
