import { createReadStream, createWriteStream } from 'node:fs';
import { cp, mkdtemp, rename, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { FSDriver } from 'flydrive/drivers/fs';

/** Runs `callback(directory)`, then deletes the directory with its contents. */
export async function withTemporaryDirectory(callback) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'rotunda-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Returns null unless storage is a directory, where the kernel copies a file without buffers. */
function getDiskPath({ config, storage }, storageKey) {
  return storage.driver instanceof FSDriver ? path.join(config.storageDirectory, storageKey) : null;
}

async function uploadFile({ storage }, filePath, storageKey, contentLength) {
  const stream = createReadStream(filePath);
  try {
    await storage.putStream(storageKey, stream, { contentLength });
  } finally {
    // A failed request leaves its body open, which keeps the disk space of the deleted file.
    stream.destroy();
  }
}

/** Copies a local file to storage and returns its size in bytes. */
export async function copyToStorage(context, filePath, storageKey) {
  const { size } = await stat(filePath);
  const diskPath = getDiskPath(context, storageKey);
  if (diskPath) await cp(filePath, diskPath);
  else await uploadFile(context, filePath, storageKey, size);
  return size;
}

export async function copyFromStorage(context, storageKey, filePath) {
  const diskPath = getDiskPath(context, storageKey);
  if (diskPath) await cp(diskPath, filePath);
  else await pipeline(await context.storage.getStream(storageKey), createWriteStream(filePath));
}

/** Like `storage.put`, but a crash or a full disk leaves the previous contents, as S3 does. */
export async function replaceStoredFile(context, storageKey, bytes) {
  const diskPath = getDiskPath(context, storageKey);
  if (diskPath) {
    await context.storage.put(`${storageKey}.partial`, bytes);
    await rename(`${diskPath}.partial`, diskPath);
  } else {
    await context.storage.put(storageKey, bytes);
  }
}
