/** Frustum culling and distance sorting of avatars. Nothing here allocates. */
import { POSE_LENGTH } from './avatarInstance.js';

/** This sphere holds an avatar with a raised hand, and its shadow. */
const BOUNDS_CENTER_Y = 0.9;
const BOUNDS_RADIUS = 1.1;

/** Returns a conservative test of avatars' bounding spheres against a perspective camera. */
export function createFrustumTest(poses) {
  let view = null;
  let horizontalSlope = 0;
  let verticalSlope = 0;

  function setCamera(camera) {
    const projection = camera.projectionMatrix.elements;
    view = camera.matrixWorldInverse.elements;
    // Elements 8 and 9 are non-zero for a camera with a view offset.
    horizontalSlope = (1 + Math.abs(projection[8])) / projection[0];
    verticalSlope = (1 + Math.abs(projection[9])) / projection[5];
  }

  function isInView(avatarIndex) {
    const poseOffset = avatarIndex * POSE_LENGTH;
    const x = poses[poseOffset];
    const y = poses[poseOffset + 1] + BOUNDS_CENTER_Y;
    const z = poses[poseOffset + 2];
    const maxDepth = BOUNDS_RADIUS - (view[2] * x + view[6] * y + view[10] * z + view[14]);
    const viewX = view[0] * x + view[4] * y + view[8] * z + view[12];
    const viewY = view[1] * x + view[5] * y + view[9] * z + view[13];
    return (
      maxDepth > 0 &&
      Math.abs(viewX) < maxDepth * horizontalSlope + BOUNDS_RADIUS &&
      Math.abs(viewY) < maxDepth * verticalSlope + BOUNDS_RADIUS
    );
  }

  return { setCamera, isInView };
}

export function getSquaredDistance(poses, avatarIndex, point) {
  const poseOffset = avatarIndex * POSE_LENGTH;
  const x = poses[poseOffset] - point.x;
  const y = poses[poseOffset + 1] - point.y;
  const z = poses[poseOffset + 2] - point.z;
  return x * x + y * y + z * z;
}

/**
 * Sorts `indices` in place by ascending `keys[index]`. Insertion sort takes linear time here,
 * because the order changes little between frames.
 */
export function sortIndices(indices, keys) {
  for (let sortedCount = 1; sortedCount < indices.length; sortedCount++) {
    const index = indices[sortedCount];
    let position = sortedCount;
    while (position > 0 && keys[indices[position - 1]] > keys[index]) {
      indices[position] = indices[position - 1];
      position--;
    }
    indices[position] = index;
  }
}
