import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

/** Downloads a GLB through the file cache and parses it. `options` go to `files.downloadFile`. */
export async function downloadGltf(files, url, options) {
  const localUri = await files.downloadFile(url, options);
  return new GLTFLoader().parseAsync(await files.readFile(localUri), '');
}
