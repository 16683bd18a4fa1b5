/**
 * A facade is one surface of panes, mullions and spandrels that never overlap, because 16 depth
 * bits cannot separate surfaces at a tower's distance.
 */

import { Vector2 } from 'three';
import { Shading } from '../../builder/styles.js';
import { createPolygon, getRoundedRectanglePoints, subdivideOutline } from '../../kit/geometry.js';
import { WHITE } from '../../kit/palette.js';
import { mixColors, multiplyColor, sampleGradient } from '../../math/colors.js';
import { sampleFractalNoise } from '../../math/noise.js';
import { createVector } from '../../math/points.js';
import { RADIANS_PER_DEGREE, computeSmoothstep, createRange } from '../../math/scalars.js';

const TOWER_DEFAULTS = {
  yaw: 0,
  twistDegrees: 0,
  taper: 0,
  roofSlope: 0,
  cornerRatio: 0.3,
  cornerSegmentCount: 3,
  floorHeight: 2.6,
  paneWidth: 2,
};
const MULLION_FRACTION = 0.07;
const GLASS_FRACTION = 0.91;
const PARAPET_FRACTION = 1.3;

/** Panes that face away from the plaza's centre by more than this cosine are never seen. */
const MIN_FACING_COSINE = -0.55;

/** Returns the pane count of a floor, and a function from fractional pane and floor to a point. */
function createFacade(tower, floorCount) {
  const { x, z, width, depth, height, taper, roofSlope } = tower;
  const cornerRadius = Math.min(width, depth) * tower.cornerRatio;
  const outline = subdivideOutline(
    getRoundedRectanglePoints(width, depth, cornerRadius, tower.cornerSegmentCount),
    tower.paneWidth,
  );
  const getCorner = (index) => new Vector2(...outline[index % outline.length]);

  function getPoint(pane, floor) {
    const heightFraction = floor / floorCount;
    const planPoint = getCorner(Math.floor(pane)).lerp(getCorner(Math.floor(pane) + 1), pane % 1);
    const y = heightFraction * height + heightFraction ** 6 * roofSlope * planPoint.x;
    const angle = (tower.yaw + tower.twistDegrees * heightFraction) * RADIANS_PER_DEGREE;
    planPoint.rotateAround(new Vector2(), angle).multiplyScalar(1 - taper * heightFraction ** 2);
    return [x + planPoint.x, y, z - planPoint.y];
  }

  return { paneCount: outline.length, getPoint };
}

function isFacingPlaza(start, end) {
  const normal = createVector([start[2] - end[2], 0, end[0] - start[0]]).normalize();
  return normal.dot(createVector(start).setY(0).negate().normalize()) > MIN_FACING_COSINE;
}

function getGlassColor({ tint, height }, sunDirection, { worldPosition, normal }) {
  const { x, y } = worldPosition;
  const sunAlignment = normal.dot(sunDirection) * 0.5 + 0.5;
  const cloudNoise = sampleFractalNoise(x * 0.06 + normal.x * 1.5 + 9, y * 0.05 - x * 0.04);
  const stops = [
    [0, multiplyColor(tint, 0.1)],
    [0.5, tint],
    [1, '#a8e4ff'],
  ];
  const color = sampleGradient(
    stops,
    Math.max(0.3, sunAlignment ** 2) * 0.6 + (y / height) * 0.42 - 0.08,
  );
  return mixColors(
    color,
    '#e2f6ff',
    computeSmoothstep(0.48, 0.7, cloudNoise) * 0.22 + sunAlignment ** 24 * 0.25,
  );
}

/** Adds a glass building outside the plaza. `options` has `x`, `z`, `width`, `depth`, `height` and `tint`. */
export function addGlassTower(builder, options) {
  const { random, environment } = builder;
  const tower = { ...TOWER_DEFAULTS, ...options };
  const floorCount = Math.round(tower.height / tower.floorHeight);
  const { paneCount, getPoint } = createFacade(tower, floorCount);
  const getFrameColor = ({ normal }) =>
    mixColors(
      multiplyColor(WHITE, [0.5, 0.62, 0.84]),
      WHITE,
      normal.dot(environment.sunDirection) * 0.9 + 0.3,
    );

  function addPanel([left, right], [bottom, top], color) {
    const corners = [
      getPoint(left, bottom),
      getPoint(right, bottom),
      getPoint(right, top),
      getPoint(left, top),
    ];
    builder.addGeometry(createPolygon(corners), { color, shading: Shading.PRELIT });
  }

  for (const floor of createRange(floorCount)) {
    const glassTop = floor + GLASS_FRACTION;
    const spandrelTop = floor + (floor === floorCount - 1 ? PARAPET_FRACTION : 1);
    for (const pane of createRange(paneCount)) {
      if (!isFacingPlaza(getPoint(pane, floor), getPoint(pane + 1, floor))) continue;
      const hasMullion = pane % 2 === 0;
      const glassLeft = hasMullion ? pane + MULLION_FRACTION : pane;
      const brightness = random.getNumber(0.9, 1.1) + (random.getNumber() < 0.05 ? 0.25 : 0);
      addPanel([glassLeft, pane + 1], [floor, glassTop], (vertex) =>
        multiplyColor(getGlassColor(tower, environment.sunDirection, vertex), brightness),
      );
      addPanel([pane, pane + 1], [glassTop, spandrelTop], getFrameColor);
      if (hasMullion) addPanel([pane, glassLeft], [floor, glassTop], getFrameColor);
    }
  }
}
