import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { loadAvatarAssets } from '../../src/components/avatars/loadAvatarAssets.js';

export const AVATAR_DIRECTORY = path.resolve(import.meta.dirname, '../../assets/avatars');

export function getAvatarFilePath(assetName) {
  return path.join(AVATAR_DIRECTORY, `${assetName}.glb`);
}

/** Loads the built files for `createCrowdRenderer` in Node. */
export function readAvatarAssets() {
  return loadAvatarAssets(async (assetName) => {
    const bytes = await readFile(getAvatarFilePath(assetName));
    return new Uint8Array(bytes).buffer;
  });
}
