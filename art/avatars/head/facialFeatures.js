import { mergeMeshes } from '../meshing/mergeMeshes.js';
import { createDecalMesh } from './decal.js';
import { createEyeDecals } from './eyes.js';
import { FACES } from './faces.js';
import { createGlassesMeshes } from './glasses.js';
import { createMouthDecals } from './mouth.js';
import { createSkull } from './skull.js';

/**
 * Returns the eyes, brows, mouth and glasses of `bodyPreset` as one mesh.
 *
 * Its triangles are ordered from the skin outwards. A 16-bit depth buffer rounds stacked decals to
 * one depth, and the LEQUAL depth test then keeps the decal that is drawn last.
 */
export function createFacialFeatures(bodyPreset, lod) {
  const face = FACES[bodyPreset];
  const getSkullDistance = createSkull(face.jawScale);
  const decalMeshes = [...createEyeDecals(face, lod), ...createMouthDecals(face, lod)]
    .sort((first, second) => first.stackIndex - second.stackIndex)
    .map((decal) => createDecalMesh(decal, getSkullDistance, lod));
  return mergeMeshes([...decalMeshes, ...(face.hasGlasses ? createGlassesMeshes(lod) : [])]);
}
