import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { ASSETS_DIRECTORY } from './catalog.js';

const compressedModels = new LRUCache({
  max: 100,
  fetchMethod: async (assetPath) =>
    promisify(gzip)(await readFile(path.join(ASSETS_DIRECTORY, assetPath))),
});

/** Sends a built file. The caller must have checked that `assetPath` names one. */
export async function sendAsset(request, response, assetPath) {
  response.set('Cache-Control', 'public, max-age=31536000, immutable').vary('Accept-Encoding');
  if (assetPath.endsWith('.glb') && request.acceptsEncodings('gzip')) {
    const body = await compressedModels.fetch(assetPath);
    response.set('Content-Encoding', 'gzip').type('glb').send(body);
  } else {
    response.sendFile(assetPath, { root: ASSETS_DIRECTORY });
  }
}
