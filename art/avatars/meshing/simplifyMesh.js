import { MeshoptEncoder, MeshoptSimplifier } from 'meshoptimizer';

const UNLIMITED_ERROR = 1;

/**
 * Decimates `mesh` to `triangleCount` and orders it for the GPU's vertex cache. Vertices are kept
 * where the normal, the occlusion or `detail` varies non-linearly, in proportion to each weight.
 */
export async function simplifyMesh(
  mesh,
  triangleCount,
  { normalWeight, occlusionWeight, detailWeight },
) {
  await Promise.all([MeshoptSimplifier.ready, MeshoptEncoder.ready]);
  const weights = [normalWeight, normalWeight, normalWeight, occlusionWeight, detailWeight];
  const positions = mesh.vertices.flatMap((vertex) => vertex.position);
  const attributes = mesh.vertices.flatMap((vertex) => [
    ...vertex.normal,
    vertex.ambientOcclusion,
    vertex.detail,
  ]);
  const [indices] = MeshoptSimplifier.simplifyWithAttributes(
    new Uint32Array(mesh.indices),
    new Float32Array(positions),
    3,
    new Float32Array(attributes),
    weights.length,
    weights,
    null,
    triangleCount * 3,
    UNLIMITED_ERROR,
  );

  // reorderMesh rewrites `indices` in place and maps unused vertices past `vertexCount`.
  const [newIndices, vertexCount] = MeshoptEncoder.reorderMesh(indices, true, false);
  const vertices = new Array(vertexCount);
  newIndices.forEach((newIndex, oldIndex) => {
    if (newIndex < vertexCount) vertices[newIndex] = mesh.vertices[oldIndex];
  });
  return { vertices, indices: Array.from(indices) };
}
