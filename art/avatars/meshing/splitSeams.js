import { createLayerField, findNearestLayer, projectToSurface } from './field.js';
import { mixValues } from './interpolation.js';

const BISECTION_COUNT = 7;
const PROJECTION_COUNT = 2;

function isSameMaterial(first, second) {
  return first.layer === second.layer && first.paletteIndex === second.paletteIndex;
}

/** Bisects the edge from `start` to `end` for the position where the material changes. */
function findSeamPosition(model, start, end, voxelSize) {
  let lowerFraction = 0;
  let upperFraction = 1;
  let position;
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const fraction = (lowerFraction + upperFraction) / 2;
    position = start.position.map((coordinate, axis) =>
      mixValues(coordinate, end.position[axis], fraction),
    );
    if (isSameMaterial(findNearestLayer(model, ...position), start)) lowerFraction = fraction;
    else upperFraction = fraction;
  }
  if (start.layer === end.layer) return position;

  // Alternating projections converge on the curve where the two layers intersect.
  for (let iteration = 0; iteration < PROJECTION_COUNT; iteration++) {
    for (const { layer } of [start, end]) {
      position = projectToSurface(createLayerField(model, layer), position, voxelSize / 3);
    }
  }
  return position;
}

/** Rotates `corners` so that two corners of the same material come last. */
function rotateCorners([first, second, third]) {
  if (isSameMaterial(first, second)) return [third, first, second];
  if (isSameMaterial(first, third)) return [second, third, first];
  return [first, second, third];
}

/** Returns one convex polygon for each material among a triangle's `corners`. */
function splitTriangle(corners, getSeamPosition) {
  const [first, second, third] = rotateCorners(corners);
  if (isSameMaterial(first, second)) {
    return [{ material: first, positions: corners.map((corner) => corner.position) }];
  }

  const firstSeam = getSeamPosition(first, second);
  const thirdSeam = getSeamPosition(third, first);
  if (isSameMaterial(second, third)) {
    return [
      { material: first, positions: [first.position, firstSeam, thirdSeam] },
      { material: second, positions: [firstSeam, second.position, third.position, thirdSeam] },
    ];
  }

  const secondSeam = getSeamPosition(second, third);
  const center = firstSeam.map(
    (coordinate, axis) => (coordinate + secondSeam[axis] + thirdSeam[axis]) / 3,
  );
  return [
    { material: first, positions: [first.position, firstSeam, center, thirdSeam] },
    { material: second, positions: [second.position, secondSeam, center, firstSeam] },
    { material: third, positions: [third.position, thirdSeam, center, secondSeam] },
  ];
}

/**
 * Cuts the triangles of `surface` where the material (layer and colour) of `model` changes. Each
 * side of a seam gets its own vertices, so colour edges are sharp without a texture.
 *
 * @returns {{ vertices: { position: number[], layer: number, paletteIndex: number }[], indices: number[] }}
 */
export function splitSeams(surface, model, voxelSize) {
  const points = surface.points.map((position, index) => ({
    index,
    position,
    ...findNearestLayer(model, ...position),
  }));
  const seamPositionByEdge = new Map();
  const vertexIndicesByPosition = new Map();
  const vertices = [];
  const indices = [];

  function getSeamPosition(start, end) {
    if (start.index > end.index) return getSeamPosition(end, start);
    const edgeKey = start.index * points.length + end.index;
    if (!seamPositionByEdge.has(edgeKey)) {
      seamPositionByEdge.set(edgeKey, findSeamPosition(model, start, end, voxelSize));
    }
    return seamPositionByEdge.get(edgeKey);
  }

  function getVertexIndex(position, material) {
    const candidateIndices = vertexIndicesByPosition.get(position) ?? [];
    const existingIndex = candidateIndices.find((index) =>
      isSameMaterial(vertices[index], material),
    );
    if (existingIndex !== undefined) return existingIndex;
    vertexIndicesByPosition.set(position, [...candidateIndices, vertices.length]);
    vertices.push({ position, layer: material.layer, paletteIndex: material.paletteIndex });
    return vertices.length - 1;
  }

  for (const triangle of surface.triangles) {
    const corners = triangle.map((pointIndex) => points[pointIndex]);
    for (const { material, positions } of splitTriangle(corners, getSeamPosition)) {
      const polygon = positions.map((position) => getVertexIndex(position, material));
      for (let cornerIndex = 2; cornerIndex < polygon.length; cornerIndex++) {
        indices.push(polygon[0], polygon[cornerIndex - 1], polygon[cornerIndex]);
      }
    }
  }
  return { vertices, indices };
}
