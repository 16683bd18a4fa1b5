import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { replaceStoredFile } from '../files/localFiles.js';

/** Returns the storage keys of a recording's files, and the prefixes of its directories. */
export function getStorageKeys({ storageKey }) {
  const prefix = `recordings/${storageKey}`;
  return {
    prefix,
    manifest: `${prefix}/manifest.json.gz`,
    segmentPrefix: `${prefix}/segments`,
    chunkPrefix: `${prefix}/chunks`,
    trackPrefix: `${prefix}/tracks`,
    getSegmentKey: (segmentIndex) => `${prefix}/segments/${segmentIndex}.json.gz`,
    getChunkKey: (chunkIndex) => `${prefix}/chunks/${chunkIndex}.json.gz`,
    getLogoKey: (locationIndex) => `${prefix}/logos/${locationIndex}.png`,
    getTrackKey: (personIndex) => `${prefix}/tracks/${personIndex}.m4a`,
  };
}

export async function readJsonFile({ storage }, storageKey) {
  return JSON.parse(await promisify(gunzip)(await storage.getBytes(storageKey)));
}

function compressJson(value) {
  return promisify(gzip)(JSON.stringify(value));
}

/** Writes a file that no row refers to yet, and returns its stored size in bytes. */
export async function writeJsonFile({ storage }, storageKey, value) {
  const bytes = await compressJson(value);
  await storage.put(storageKey, bytes);
  return bytes.length;
}

/** Atomically writes a file that can be in use. */
export async function replaceJsonFile(context, storageKey, value) {
  await replaceStoredFile(context, storageKey, await compressJson(value));
}

export async function rewriteJsonFile(context, storageKey, transform) {
  await replaceJsonFile(context, storageKey, transform(await readJsonFile(context, storageKey)));
}
