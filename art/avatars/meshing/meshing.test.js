import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Vector3 } from 'three';
import { createSphere } from './distanceFunctions.js';
import { splitSeams } from './splitSeams.js';
import { extractSurface } from './surfaceNets.js';

const BOUNDS = { min: [-1.33, -1.33, -1.33], max: [1.33, 1.33, 1.33] };
const VOXEL_SIZE = 0.1;
const getUnitSphereDistance = createSphere([0, 0, 0], 1);
const surface = extractSurface(getUnitSphereDistance, BOUNDS, VOXEL_SIZE);

test('extractSurface puts every point on the isosurface', () => {
  const maxError = Math.max(
    ...surface.points.map((point) => Math.abs(getUnitSphereDistance(...point))),
  );

  assert.ok(maxError < 0.001, `maxError is ${maxError}`);
});

test('extractSurface encloses the volume of the shape with outward-facing triangles', () => {
  let signedVolume = 0;
  for (const triangle of surface.triangles) {
    const [first, second, third] = triangle.map((index) => new Vector3(...surface.points[index]));
    signedVolume += first.dot(second.cross(third)) / 6;
  }

  assert.ok(Math.abs(signedVolume - (4 / 3) * Math.PI) < 0.04, `signedVolume is ${signedVolume}`);
});

test('splitSeams keeps each colour on its own side of a boundary between grid points', () => {
  const boundaryY = 0.345;
  const evaluateModel = (x, y, z, addLayer) =>
    addLayer(0, getUnitSphereDistance(x, y, z), y > boundaryY ? 1 : 0);

  const { vertices } = splitSeams(surface, evaluateModel, VOXEL_SIZE);

  const listHeights = (paletteIndex) =>
    vertices
      .filter((vertex) => vertex.paletteIndex === paletteIndex)
      .map((vertex) => vertex.position[1]);
  assert.ok(Math.abs(Math.max(...listHeights(0)) - boundaryY) < 0.002);
  assert.ok(Math.abs(Math.min(...listHeights(1)) - boundaryY) < 0.002);
});
