import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Runs `callback(directory)`, then deletes the directory with its contents. */
export async function withTemporaryDirectory(callback) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'rotunda-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Streams a local file to storage and returns its size in bytes. */
export async function copyToStorage({ storage }, filePath, storageKey) {
  const { size } = await stat(filePath);
  await storage.putStream(storageKey, createReadStream(filePath), { contentLength: size });
  return size;
}

export async function copyFromStorage({ storage }, storageKey, filePath) {
  await pipeline(await storage.getStream(storageKey), createWriteStream(filePath));
}
