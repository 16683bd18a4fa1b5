import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { ANIMATION_ASSET_NAME, LODS, PART_NAMES, VERTEX_SEMANTICS } from './avatarAssetFormat.js';

/**
 * @typedef {object} AvatarAssets Immutable data that any number of crowd renderers can share.
 * @property {Record<string, MeshData[]>} parts The levels of detail of each head and outfit.
 * @property {{ texels: Uint16Array, width: number, height: number, clips: Record<string, Clip> }} animation
 *
 * @typedef {{ index: import('three').BufferAttribute, attributes: object }} MeshData
 * @typedef {{ firstRow: number, durationSeconds: number, mouthOpenness: number }} Clip
 */

function getMeshData({ geometry }) {
  // GLTFLoader names each attribute by its semantic in lower case.
  const attributes = Object.entries(VERTEX_SEMANTICS).map(([name, semantic]) => [
    name,
    geometry.getAttribute(semantic.toLowerCase()),
  ]);
  return { index: geometry.index, attributes: Object.fromEntries(attributes) };
}

/**
 * @param {(assetName: string) => Promise<ArrayBuffer>} readAsset Reads a GLB of `assets/avatars/`.
 * @returns {Promise<AvatarAssets>}
 */
export async function loadAvatarAssets(readAsset) {
  const loadGlb = async (assetName) => new GLTFLoader().parseAsync(await readAsset(assetName), '');

  async function loadPartEntry(partName) {
    const { scene } = await loadGlb(partName);
    return [partName, LODS.map((lod) => getMeshData(scene.getObjectByName(`lod${lod}`)))];
  }

  async function loadAnimation() {
    const { parser, userData } = await loadGlb(ANIMATION_ASSET_NAME);
    const accessor = await parser.getDependency('accessor', 0);
    return { ...userData, texels: accessor.array };
  }

  const [animation, ...partEntries] = await Promise.all([
    loadAnimation(),
    ...PART_NAMES.map(loadPartEntry),
  ]);
  return { animation, parts: Object.fromEntries(partEntries) };
}
