import { Asset } from 'expo-asset';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export const MAX_CACHE_SIZE_BYTES = 200 * 1024 * 1024;

// The image loader of iOS appends ".png" to a path that has no extension.
const CACHED_EXTENSION = '.cached';
const PARTIAL_EXTENSION = '.partial';

const EXTRACTED_TEXTURE_PATTERN = /^[\da-f-]{36}\.(jpeg|png)$/;

export function getCacheDirectory() {
  return new Directory(Paths.cache, 'downloads');
}

/** React Three Fiber writes each image of a GLB to a new file on every load, and deletes none. */
function listExtractedTextures() {
  return Paths.cache.list().filter(({ name }) => EXTRACTED_TEXTURE_PATTERN.test(name));
}

/** Deletes the oldest cached files until the others fit in `MAX_CACHE_SIZE_BYTES`. */
function evictOldestFiles() {
  const downloads = getCacheDirectory()
    .list()
    .filter((file) => file.extension === CACHED_EXTENSION);
  const newestFirst = [...downloads, ...listExtractedTextures()]
    // Each read of `lastModified` is a synchronous native call.
    .map((file) => ({ file, lastModified: file.lastModified }))
    .sort((first, second) => second.lastModified - first.lastModified);
  let totalSizeBytes = 0;
  for (const [index, { file }] of newestFirst.entries()) {
    totalSizeBytes += file.size;
    if (index > 0 && totalSizeBytes > MAX_CACHE_SIZE_BYTES) file.delete();
  }
}

/**
 * Returns the local URI of the file at `url`. A cached file causes no request.
 *
 * @param {string} url
 * @param {object} [options]
 * @param {string} [options.cacheKey] Identifies the bytes when `url` does not, as with a signed URL.
 * @param {Record<string, string>} [options.headers]
 * @param {(receivedBytes: number) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal]
 */
async function downloadFile(url, { cacheKey = url, headers, onProgress, signal } = {}) {
  const directory = getCacheDirectory();
  const keyHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, cacheKey);
  const cachedFile = new File(directory, keyHash + CACHED_EXTENSION);
  if (cachedFile.exists) return cachedFile.uri;

  directory.create({ idempotent: true });
  // Android writes straight to the destination, so an interrupted download needs its own name.
  const partialFile = new File(directory, randomUUID() + PARTIAL_EXTENSION);
  try {
    const downloadedFile = await File.downloadFileAsync(url, partialFile, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
    if (!cachedFile.exists) downloadedFile.moveSync(cachedFile);
  } finally {
    if (partialFile.exists) partialFile.delete();
  }
  evictOldestFiles();
  return cachedFile.uri;
}

/** @returns {Promise<ArrayBuffer>} */
function readFile(localUri) {
  return new File(localUri).arrayBuffer();
}

/** Returns the bytes of an imported asset, such as a GLB in `assets/`. */
async function readBundledFile(importedAsset) {
  const { localUri } = await Asset.fromModule(importedAsset).downloadAsync();
  return readFile(localUri);
}

async function clearCache() {
  const directory = getCacheDirectory();
  if (directory.exists) directory.delete();
  listExtractedTextures().forEach((file) => file.delete());
}

export const files = { downloadFile, readFile, readBundledFile, clearCache };
