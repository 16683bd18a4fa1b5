import { execFile } from 'node:child_process';
import { cp, mkdtemp, rename, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { FSDriver } from 'flydrive/drivers/fs';
import { MEGABYTE } from '#protocol/content.js';
import { runTransfer } from './transfers.js';

const TRANSFER_PROCESS_PATH = path.join(import.meta.dirname, 'transferProcess.js');

/**
 * A larger file passes through a child process. In this one, its chunks would take about 80 MB
 * before the garbage collector freed them.
 */
export const MAX_IN_PROCESS_TRANSFER_BYTES = 8 * MEGABYTE;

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

async function runTransferProcess(config, transfer) {
  const completion = promisify(execFile)(process.execPath, [TRANSFER_PROCESS_PATH]);
  // An argument would show the credentials in the process list.
  completion.child.stdin.end(JSON.stringify({ config, transfer }));
  await completion;
}

/** @param {import('./transfers.js').Transfer} transfer */
function transferFile({ config, storage }, transfer) {
  return transfer.sizeBytes > MAX_IN_PROCESS_TRANSFER_BYTES
    ? runTransferProcess(config, transfer)
    : runTransfer(storage, transfer);
}

/** Copies a local file to storage and returns its size in bytes. */
export async function copyToStorage(context, filePath, storageKey) {
  const { size: sizeBytes } = await stat(filePath);
  const diskPath = getDiskPath(context, storageKey);
  if (diskPath) await cp(filePath, diskPath);
  else await transferFile(context, { direction: 'upload', filePath, storageKey, sizeBytes });
  return sizeBytes;
}

export async function copyFromStorage(context, storageKey, filePath) {
  const diskPath = getDiskPath(context, storageKey);
  if (diskPath) {
    await cp(diskPath, filePath);
  } else {
    const { contentLength: sizeBytes } = await context.storage.getMetaData(storageKey);
    await transferFile(context, { direction: 'download', filePath, storageKey, sizeBytes });
  }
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
