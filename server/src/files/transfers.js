import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

/**
 * A copy between a local file and the object store.
 *
 * @typedef {{ direction: 'upload' | 'download', filePath: string, storageKey: string, sizeBytes: number }} Transfer
 */

async function uploadFile(storage, { filePath, storageKey, sizeBytes }) {
  const stream = createReadStream(filePath);
  try {
    await storage.putStream(storageKey, stream, { contentLength: sizeBytes });
  } finally {
    // A failed request leaves its body open, which keeps the disk space of the deleted file.
    stream.destroy();
  }
}

async function downloadFile(storage, { filePath, storageKey }) {
  await pipeline(await storage.getStream(storageKey), createWriteStream(filePath));
}

/** @param {Transfer} transfer */
export function runTransfer(storage, transfer) {
  const transferFile = transfer.direction === 'upload' ? uploadFile : downloadFile;
  return transferFile(storage, transfer);
}
