/**
 * A model is a union of layers. Evaluated at a point, it reports each layer's signed distance and
 * colour through `addLayer`. The nearest layer defines the surface.
 *
 * @typedef {(layer: number, distance: number, paletteIndex: number) => void} AddLayer
 * @typedef {(x: number, y: number, z: number, addLayer: AddLayer) => void} Model
 */
import { EMPTY_DISTANCE, getLength } from './distanceFunctions.js';
import { clampValue } from './interpolation.js';

const TETRAHEDRON_CORNERS = [
  [1, -1, -1],
  [-1, -1, 1],
  [-1, 1, -1],
  [1, 1, 1],
];
const PROJECTION_EPSILON = 0.0003;
const MIN_PROJECTION_SLOPE = 0.3;

/** Returns `{ layer, distance, paletteIndex }` of the layer of `evaluateModel` nearest a point. */
export function findNearestLayer(evaluateModel, x, y, z) {
  const nearest = { layer: 0, distance: EMPTY_DISTANCE, paletteIndex: 0 };
  evaluateModel(x, y, z, (layer, distance, paletteIndex) => {
    if (distance >= nearest.distance) return;
    nearest.layer = layer;
    nearest.distance = distance;
    nearest.paletteIndex = paletteIndex;
  });
  return nearest;
}

/** Returns the distance function of all layers of `evaluateModel`. */
export function createUnionField(evaluateModel) {
  return (x, y, z) => findNearestLayer(evaluateModel, x, y, z).distance;
}

/** Returns the distance function of `selectedLayer` alone. */
export function createLayerField(evaluateModel, selectedLayer) {
  return (x, y, z) => {
    let layerDistance = EMPTY_DISTANCE;
    evaluateModel(x, y, z, (layer, distance) => {
      if (layer === selectedLayer) layerDistance = distance;
    });
    return layerDistance;
  };
}

/** Estimates the distance and the gradient's direction and length from four samples. */
export function computeGradient(getDistance, [x, y, z], epsilon) {
  const gradient = [0, 0, 0];
  let distanceSum = 0;
  for (const corner of TETRAHEDRON_CORNERS) {
    const distance = getDistance(
      x + corner[0] * epsilon,
      y + corner[1] * epsilon,
      z + corner[2] * epsilon,
    );
    for (let axis = 0; axis < 3; axis++) gradient[axis] += corner[axis] * distance;
    distanceSum += distance;
  }
  const length = getLength(...gradient);
  return {
    direction: length > 0 ? gradient.map((component) => component / length) : [0, 1, 0],
    slope: length / (4 * epsilon),
    distance: distanceSum / 4,
  };
}

/** Returns `position` after one Newton step, of at most `maxStep`, towards the surface. */
export function projectToSurface(getDistance, position, maxStep) {
  const { direction, slope, distance } = computeGradient(getDistance, position, PROJECTION_EPSILON);
  const step = clampValue(distance / Math.max(MIN_PROJECTION_SLOPE, slope), -maxStep, maxStep);
  return position.map((coordinate, axis) => coordinate - direction[axis] * step);
}
