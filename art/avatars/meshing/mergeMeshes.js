/** Concatenates `meshes`, keeping the order of their triangles. */
export function mergeMeshes(meshes) {
  return meshes.reduce((merged, mesh) => ({
    vertices: merged.vertices.concat(mesh.vertices),
    indices: merged.indices.concat(mesh.indices.map((index) => index + merged.vertices.length)),
  }));
}
