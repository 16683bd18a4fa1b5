import axios from 'axios';
import { Asset } from 'expo-asset';

const objectUrlsByCacheKey = new Map();

async function downloadFile(url, { cacheKey = url, headers, onProgress, signal } = {}) {
  if (!objectUrlsByCacheKey.has(cacheKey)) {
    const response = await axios.get(url, {
      responseType: 'blob',
      headers,
      signal,
      onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
    });
    objectUrlsByCacheKey.set(cacheKey, URL.createObjectURL(response.data));
  }
  return objectUrlsByCacheKey.get(cacheKey);
}

async function readFile(localUri) {
  const response = await axios.get(localUri, { responseType: 'arraybuffer' });
  return response.data;
}

function readBundledFile(importedAsset) {
  return readFile(Asset.fromModule(importedAsset).uri);
}

async function clearCache() {
  objectUrlsByCacheKey.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
  objectUrlsByCacheKey.clear();
}

/** The stand-in for `src/services/files.js`. Its cache is in memory and lasts until a reload. */
export const previewFiles = { downloadFile, readFile, readBundledFile, clearCache };
