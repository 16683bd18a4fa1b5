import { Matrix4 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { createGeometry } from './kit/geometry.js';
import { createRange } from './math/scalars.js';

function createWorldGeometry(node, primitive) {
  const positions = primitive.getAttribute('POSITION');
  const points = createRange(positions.getCount()).map((index) => positions.getElement(index, []));
  const geometry = createGeometry(points, Array.from(primitive.getIndices().getArray()));
  return geometry.applyMatrix4(new Matrix4().fromArray(node.getWorldMatrix()));
}

/** Returns the opaque triangles of a scene's glTF `document` as one geometry in world space. */
export function mergeOpaqueGeometry(document) {
  const geometries = document
    .getRoot()
    .listNodes()
    .flatMap((node) =>
      node
        .getMesh()
        .listPrimitives()
        .filter((primitive) => primitive.getMaterial().getAlphaMode() === 'OPAQUE')
        .map((primitive) => createWorldGeometry(node, primitive)),
    );
  return mergeGeometries(geometries);
}
