import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { loadAvatarAssets } from '../components/avatars/loadAvatarAssets.js';

/** Loads the real avatar GLBs from disk, because Jest replaces imported assets with a number. */
export function readAvatarAssets() {
  return loadAvatarAssets(async (assetName) => {
    const bytes = await readFile(path.join(__dirname, '../../assets/avatars', `${assetName}.glb`));
    // GLTFLoader tests `instanceof ArrayBuffer`, which fails for a buffer from outside Jest's realm.
    const arrayBuffer = new ArrayBuffer(bytes.length);
    new Uint8Array(arrayBuffer).set(bytes);
    return arrayBuffer;
  });
}
