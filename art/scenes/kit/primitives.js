/** Primitives add geometry only. Options that a function does not name are its `Style`. */

import {
  BoxGeometry,
  Curve,
  CylinderGeometry,
  IcosahedronGeometry,
  PlaneGeometry,
  Quaternion,
  ShapeUtils,
  TubeGeometry,
  Vector2,
  Vector3,
} from 'three';
import { ORIGIN, createVector, getPolarPoint } from '../math/points.js';
import {
  createGeometry,
  createGrid,
  createPolygon,
  getRoundedRectanglePoints,
  weldVertices,
} from './geometry.js';

/** A lathe profile has a hard edge where it turns by more than this many radians. */
const CREASE_ANGLE = 0.9;

/** Light is stored per vertex, so lit faces need a vertex about this often. */
const DEFAULT_CELL_SIZE = 1.3;

function splitAtCreases(profile) {
  const sections = [[profile[0]]];
  for (let index = 1; index < profile.length; index++) {
    const [previous, point, next] = profile.slice(index - 1, index + 2);
    sections.at(-1).push(point);
    if (next && point.clone().sub(previous).angleTo(next.clone().sub(point)) > CREASE_ANGLE) {
      sections.push([point]);
    }
  }
  return sections;
}

/**
 * Revolves a `[radius, y]` profile, ordered up the outside and then inwards over the top, about
 * the vertical axis through `position`. A partial sweep is capped at both ends.
 */
export function addLathe(
  builder,
  { profile, position = ORIGIN, segmentCount = 24, startBearing = 0, endBearing = 360, ...style },
) {
  const points = profile.map((point) => new Vector2(...point));
  for (const section of splitAtCreases(points)) {
    const geometry = createGrid(segmentCount, section.length - 1, ({ columnFraction, row }) => {
      const bearing = endBearing + (startBearing - endBearing) * columnFraction;
      return getPolarPoint(section[row].x, bearing, section[row].y);
    });
    builder.addGeometry(weldVertices(geometry).translate(...position), style);
  }
  if (endBearing - startBearing >= 360 || profile.length < 3) return;

  const capIndices = ShapeUtils.triangulateShape(points, []).flat();
  for (const [bearing, indices] of [
    [startBearing, capIndices.toReversed()],
    [endBearing, capIndices],
  ]) {
    const capPoints = points.map(({ x, y }) => getPolarPoint(x, bearing, y));
    builder.addGeometry(createGeometry(capPoints, indices).translate(...position), style);
  }
}

/** Adds a box of `size` `[width, height, depth]` whose bottom centre is `position`. */
export function addBox(
  builder,
  { position = ORIGIN, size, cellSize = DEFAULT_CELL_SIZE, ...style },
) {
  const [x, y, z] = position;
  const cellCounts = size.map((length) => Math.max(1, Math.ceil(length / cellSize)));
  builder.addGeometry(
    new BoxGeometry(...size, ...cellCounts).translate(x, y + size[1] / 2, z),
    style,
  );
}

/** Adds a tube along `getPoint(fraction)`, where `fraction` runs from 0 to 1. */
export function addTube(
  builder,
  { getPoint, radius, segmentCount, sideCount = 5, isClosed = false, ...style },
) {
  const curve = new Curve();
  curve.getPoint = (fraction, target = new Vector3()) => target.fromArray(getPoint(fraction));
  builder.addGeometry(new TubeGeometry(curve, segmentCount, radius, sideCount, isClosed), style);
}

/** Adds an uncapped cylinder that tapers from `radius` at `start` to `endRadius` at `end`. */
export function addRod(
  builder,
  { start = ORIGIN, end, radius, endRadius = radius, sideCount = 4, segmentCount = 1, ...style },
) {
  const axis = createVector(end).sub(createVector(start));
  const length = axis.length();
  const geometry = new CylinderGeometry(endRadius, radius, length, sideCount, segmentCount, true)
    .translate(0, length / 2, 0)
    .applyQuaternion(new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), axis.normalize()))
    .translate(...start);
  builder.addGeometry(geometry, style);
}

/** Adds a smooth icosphere of `20 * (detail + 1)²` triangles, centred on `position`. */
export function addSphere(builder, { position = ORIGIN, radius, detail = 2, ...style }) {
  builder.addGeometry(
    weldVertices(new IcosahedronGeometry(radius, detail)).translate(...position),
    style,
  );
}

/** Adds a rectangle that is centred on `position` and faces +Z. */
export function addRectangle(
  builder,
  { position = ORIGIN, width, height, columnCount = 1, rowCount = 1, ...style },
) {
  builder.addGeometry(
    new PlaneGeometry(width, height, columnCount, rowCount).translate(...position),
    style,
  );
}

/** Adds a rounded rectangle that is centred on `position` and faces +Z. */
export function addRoundedRectangle(
  builder,
  { position = ORIGIN, width, height, cornerRadius, ...style },
) {
  const outline = getRoundedRectanglePoints(width, height, cornerRadius).map(([x, y]) => [x, y, 0]);
  builder.addGeometry(createPolygon(outline).translate(...position), style);
}
