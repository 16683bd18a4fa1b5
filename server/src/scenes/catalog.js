import { hash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../../assets');

/**
 * @typedef {object} Scene
 * @property {string} sceneUrl
 * @property {number} sceneSizeBytes Before compression.
 * @property {string} coverUrl
 * @property {import('#protocol/layout.js').Layout} layout
 */

/** The URL holds a content hash, so the phone can cache the file without revalidating it. */
export function describeAsset(config, assetPath) {
  const bytes = readFileSync(path.join(ASSETS_DIRECTORY, assetPath));
  const version = hash('sha256', bytes).slice(0, 16);
  return {
    url: `${config.publicUrl}/assets/${assetPath}?version=${version}`,
    sizeBytes: bytes.length,
  };
}

/** @returns {Scene} */
function loadScene(config, sceneId) {
  const model = describeAsset(config, `scenes/${sceneId}/scene.glb`);
  return {
    sceneUrl: model.url,
    sceneSizeBytes: model.sizeBytes,
    coverUrl: describeAsset(config, `scenes/${sceneId}/cover.jpg`).url,
    layout: JSON.parse(readFileSync(path.join(ASSETS_DIRECTORY, 'scenes', sceneId, 'layout.json'))),
  };
}

/** Returns the stock scenes by scene id. */
export function loadSceneCatalog(config) {
  const entries = readdirSync(path.join(ASSETS_DIRECTORY, 'scenes'), { withFileTypes: true });
  const sceneIds = entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
  return new Map(sceneIds.map((sceneId) => [sceneId, loadScene(config, sceneId)]));
}
