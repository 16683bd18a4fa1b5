import { AnimationMixer } from 'three';
import { downloadGltf } from '../scene/downloadGltf.js';

/** Scenes have no environment map, without which a fully metallic surface is black. */
const MAX_METALNESS = 0.4;

/**
 * @typedef {object} ContentModel
 * @property {import('three').Object3D} root In metres, with its origin at the bottom centre.
 * @property {(timeSeconds: number) => void} setTime Poses the model's first animation, which loops.
 * @property {() => void} dispose
 */

function listTextures(material) {
  return Object.values(material).filter((value) => value?.isTexture);
}

function prepareMesh(mesh) {
  const { material } = mesh;
  // The bounds of the rest pose do not contain an animated one.
  if (mesh.isSkinnedMesh) mesh.frustumCulled = false;
  if (material.isMeshStandardMaterial) {
    material.metalness = Math.min(material.metalness, MAX_METALNESS);
  }
  // A transparent, double-sided material would otherwise cost two draw calls.
  material.forceSinglePass = true;
  // expo-gl needs this flag to upload a file, and GLTFLoader drops it when it clones a texture.
  for (const texture of listTextures(material)) {
    if (texture.image?.data?.localUri) texture.isDataTexture = true;
  }
}

function disposeMesh(mesh) {
  mesh.geometry.dispose();
  mesh.skeleton?.dispose();
  listTextures(mesh.material).forEach((texture) => texture.dispose());
  mesh.material.dispose();
}

/** @returns {ContentModel} */
export function createContentModel({ scene, animations }) {
  const meshes = scene.getObjectsByProperty('isMesh', true);
  meshes.forEach(prepareMesh);
  const mixer = new AnimationMixer(scene);
  if (animations.length > 0) mixer.clipAction(animations[0]).play();

  return {
    root: scene,
    setTime: (timeSeconds) => mixer.setTime(timeSeconds),
    dispose: () => meshes.forEach(disposeMesh),
  };
}

/** Downloads a model item once, and returns a new instance of it on every call. */
export async function loadContentModel(files, item, { signal } = {}) {
  const gltf = await downloadGltf(files, item.fileUrl, {
    cacheKey: `content/${item.id}`,
    signal,
  });
  return createContentModel(gltf);
}
