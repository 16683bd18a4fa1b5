const AXES = [0, 1, 2];

/** @typedef {{ node: import('@gltf-transform/core').Node, primitive: import('@gltf-transform/core').Primitive }} DrawCall */

/** @returns {DrawCall[]} */
export function listDrawCalls(document) {
  const drawCalls = [];
  document
    .getRoot()
    .getDefaultScene()
    .traverse((node) => {
      for (const primitive of node.getMesh()?.listPrimitives() ?? []) {
        drawCalls.push({ node, primitive });
      }
    });
  return drawCalls;
}

/** Counts drawn triangles: a mesh counts once for each node that uses it. */
export function countTriangles(document) {
  return listDrawCalls(document).reduce(
    (total, { primitive }) =>
      total +
      Math.floor((primitive.getIndices() ?? primitive.getAttribute('POSITION')).getCount() / 3),
    0,
  );
}

/** Yields the three vertex indices of each triangle. */
export function* iterateTriangles(primitive) {
  const indices = primitive.getIndices()?.getArray();
  const indexCount = indices?.length ?? primitive.getAttribute('POSITION').getCount();
  for (let offset = 0; offset + 2 < indexCount; offset += 3) {
    yield [offset, offset + 1, offset + 2].map((index) => indices?.[index] ?? index);
  }
}

function transformPoint([x, y, z], matrix) {
  return AXES.map(
    (axis) => matrix[axis] * x + matrix[4 + axis] * y + matrix[8 + axis] * z + matrix[12 + axis],
  );
}

function createSkinTransform(skin, primitive) {
  const jointIndices = primitive.getAttribute('JOINTS_0');
  const jointWeights = primitive.getAttribute('WEIGHTS_0');
  const joints = skin.listJoints().map((joint, jointIndex) => ({
    worldMatrix: joint.getWorldMatrix(),
    inverseBindMatrix: skin.getInverseBindMatrices()?.getElement(jointIndex, []),
  }));
  return (point, vertexIndex) => {
    const weights = jointWeights.getElement(vertexIndex, []);
    const result = [0, 0, 0];
    for (const [influenceIndex, jointIndex] of jointIndices.getElement(vertexIndex, []).entries()) {
      if (weights[influenceIndex] === 0) continue;
      const { worldMatrix, inverseBindMatrix } = joints[jointIndex];
      const jointPoint = inverseBindMatrix ? transformPoint(point, inverseBindMatrix) : point;
      const worldPoint = transformPoint(jointPoint, worldMatrix);
      for (const axis of AXES) result[axis] += worldPoint[axis] * weights[influenceIndex];
    }
    return result;
  };
}

/**
 * Returns each vertex in world space. A skinned mesh follows its joints and ignores its own node.
 *
 * @param {DrawCall} drawCall
 */
export function getWorldPositions({ node, primitive }) {
  const positions = primitive.getAttribute('POSITION');
  const worldMatrix = node.getWorldMatrix();
  const transformVertex =
    node.getSkin() && primitive.getAttribute('JOINTS_0')
      ? createSkinTransform(node.getSkin(), primitive)
      : (point) => transformPoint(point, worldMatrix);
  return Array.from({ length: positions.getCount() }, (_, vertexIndex) =>
    transformVertex(positions.getElement(vertexIndex, []), vertexIndex),
  );
}

export function computeBounds(points) {
  const min = AXES.map((axis) =>
    points.reduce((value, point) => Math.min(value, point[axis]), Infinity),
  );
  const max = AXES.map((axis) =>
    points.reduce((value, point) => Math.max(value, point[axis]), -Infinity),
  );
  return {
    min,
    size: AXES.map((axis) => max[axis] - min[axis]),
    center: AXES.map((axis) => (min[axis] + max[axis]) / 2),
  };
}

/** Returns a triangle's normal, whose length is twice the triangle's area. */
export function computeAreaNormal([origin, second, third]) {
  const [x1, y1, z1] = AXES.map((axis) => second[axis] - origin[axis]);
  const [x2, y2, z2] = AXES.map((axis) => third[axis] - origin[axis]);
  return [y1 * z2 - z1 * y2, z1 * x2 - x1 * z2, x1 * y2 - y1 * x2];
}
