import {
  DynamicDrawUsage,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  Mesh,
} from 'three';

/** An instance record is these four vec4 attributes. The vertex shader lists their components. */
const INSTANCE_ATTRIBUTE_NAMES = [
  'instancePose',
  'instanceAnimation',
  'instanceAppearance',
  'instanceShape',
];
export const RECORD_LENGTH = INSTANCE_ATTRIBUTE_NAMES.length * 4;

/** Creates a mesh that draws up to `capacity` instances of `meshData` in one draw call. */
export function createBatch({ name, meshData, material, capacity, renderOrder }) {
  const buffer = new InstancedInterleavedBuffer(
    new Float32Array(capacity * RECORD_LENGTH),
    RECORD_LENGTH,
  );
  buffer.setUsage(DynamicDrawUsage);

  const geometry = new InstancedBufferGeometry().setIndex(meshData.index);
  for (const [attributeName, attribute] of Object.entries(meshData.attributes)) {
    geometry.setAttribute(attributeName, attribute);
  }
  INSTANCE_ATTRIBUTE_NAMES.forEach((attributeName, attributeIndex) => {
    geometry.setAttribute(
      attributeName,
      new InterleavedBufferAttribute(buffer, 4, attributeIndex * 4),
    );
  });

  const mesh = new Mesh(geometry, material);
  mesh.name = name;
  mesh.renderOrder = renderOrder;
  mesh.visible = false;
  mesh.frustumCulled = false;
  mesh.matrixAutoUpdate = false;
  mesh.matrixWorldAutoUpdate = false;
  return { mesh, buffer, pendingCount: 0 };
}

export function appendRecord(batch, record) {
  batch.buffer.array.set(record, batch.pendingCount * RECORD_LENGTH);
  batch.pendingCount++;
}

/** Makes the mesh draw the records appended since the last commit. */
export function commitBatch(batch) {
  batch.mesh.visible = batch.pendingCount > 0;
  batch.mesh.geometry.instanceCount = batch.pendingCount;
  // The whole buffer is uploaded, because expo-gl ignores update ranges.
  batch.buffer.needsUpdate = batch.mesh.visible;
  batch.pendingCount = 0;
}
