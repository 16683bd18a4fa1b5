import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#protocol/limits.js';
import {
  findContentItem,
  findUnfinishedItemsChangedBefore,
  markItemFailed,
  markItemReady,
} from '../content/queries.js';
import { getQuotaError, notifyContentLists } from '../content/service.js';
import {
  getFileKey,
  getItemPrefix,
  getOriginalKey,
  getUploadPrefix,
} from '../content/storageKeys.js';
import { ConversionError } from '../conversion/conversionError.js';
import { runConverter } from '../conversion/runConverter.js';
import { copyFromStorage, copyToStorage, withTemporaryDirectory } from '../files/localFiles.js';
import { lockUser } from '../organisations/queries.js';
import { getTimeAfter } from '../platform/clock.js';
import { findUser } from '../users/queries.js';

/** Videos have their own queue, so that a long film never delays an image. */
const VIDEO_QUEUE = { name: 'convertVideo', timeoutMs: HOUR_MS };
const DEFAULT_QUEUE = { name: 'convertContent', timeoutMs: 5 * MINUTE_MS };
const STORAGE_TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;
/** Without a heartbeat, a killed node's job would be retried only after its full timeout. */
const QUEUE_OPTIONS = { retryLimit: 2, retryDelay: 5, heartbeatSeconds: 30 };
const PROCESSING_TIMEOUT_MS = 12 * HOUR_MS;
const SERVER_FAILURE_REASON =
  'Something went wrong on our side while preparing this file. Upload it again.';

function getQueue(item) {
  return item.type === 'video' ? VIDEO_QUEUE : DEFAULT_QUEUE;
}

/** Converts the original, stores the output files and returns the item's measurements. */
function convertOriginal(context, item, { format, signal }) {
  return withTemporaryDirectory(async (directory) => {
    const inputPath = path.join(directory, 'original');
    const outputDirectory = path.join(directory, 'output');
    await mkdir(outputDirectory);
    await copyFromStorage(context, getOriginalKey(item), inputPath);
    const result = await runConverter(
      { type: item.type, format, inputPath, outputDirectory },
      { timeoutMs: getQueue(item).timeoutMs, signal },
    );
    let sizeBytes = 0;
    for (const fileName of await readdir(outputDirectory)) {
      const filePath = path.join(outputDirectory, fileName);
      sizeBytes += await copyToStorage(context, filePath, getFileKey(item, fileName));
    }
    return { ...result, sizeBytes };
  });
}

async function assertQuotaAvailable(transaction, contentId, addedBytes) {
  // The item can be deleted, or pass to another owner, during its conversion.
  const item = await findContentItem(transaction, contentId);
  if (!item) return;
  await lockUser(transaction, item.ownerId);
  const owner = await findUser(transaction, item.ownerId);
  const quotaError = await getQuotaError(transaction, owner, addedBytes);
  if (quotaError) throw new ConversionError(quotaError);
}

/** Marks the item as ready. Its upload reserved quota only for the size of the original. */
function saveConversionResult({ clock, database }, item, result) {
  return database.runTransaction(async (transaction) => {
    const addedBytes = result.sizeBytes - item.sizeBytes;
    if (addedBytes > 0) await assertQuotaAvailable(transaction, item.id, addedBytes);
    await markItemReady(transaction, item, result, clock.now());
  });
}

/** Deletes the files of this upload that the item's current row does not use. */
async function finishConversion(context, item) {
  const { database, storage } = context;
  const currentItem = await findContentItem(database, item.id);
  if (!currentItem) {
    await storage.deleteAll(getItemPrefix(item));
    return;
  }
  if (currentItem.state === 'ready' && currentItem.uploadId === item.uploadId) {
    await storage.delete(getOriginalKey(item));
  } else {
    await storage.deleteAll(getUploadPrefix(item));
  }
  notifyContentLists(context, currentItem);
}

async function failConversion(context, item) {
  await markItemFailed(context.database, item, SERVER_FAILURE_REASON, context.clock.now());
  await finishConversion(context, item);
}

/** Fails the item when its job cannot be queued, because a processing item refuses a new upload. */
export async function enqueueConversion(context, item, format) {
  try {
    await context.jobs.enqueue(getQueue(item).name, {
      contentId: item.id,
      uploadId: item.uploadId,
      format,
    });
  } catch (error) {
    await failConversion(context, item);
    throw error;
  }
}

async function runConversionJob(
  context,
  { contentId, uploadId, format },
  { isLastAttempt, signal },
) {
  const { clock, database, logger } = context;
  const item = await findContentItem(database, contentId);
  if (item?.uploadId !== uploadId) return;
  try {
    if (item.state === 'processing') {
      const result = await convertOriginal(context, item, { format, signal });
      await saveConversionResult(context, item, result);
    }
  } catch (error) {
    const isInputError = error instanceof ConversionError;
    if (!isInputError && !isLastAttempt) throw error;
    logger[isInputError ? 'info' : 'error']({ err: error, contentId }, 'Conversion failed');
    await markItemFailed(
      database,
      item,
      isInputError ? error.message : SERVER_FAILURE_REASON,
      clock.now(),
    );
  }
  await finishConversion(context, item);
}

export function defineConversionJobs(context) {
  // A stopping node ends its converters, and the queue retries their jobs.
  const shutdown = new AbortController();
  context.hooks.add('serverStopping', () => shutdown.abort());

  for (const { name, timeoutMs } of [VIDEO_QUEUE, DEFAULT_QUEUE]) {
    context.jobs.define(
      name,
      (data, job) =>
        runConversionJob(context, data, {
          isLastAttempt: job.retryCount >= QUEUE_OPTIONS.retryLimit,
          signal: shutdown.signal,
        }),
      {
        ...QUEUE_OPTIONS,
        expireInSeconds: (timeoutMs + STORAGE_TRANSFER_TIMEOUT_MS) / SECOND_MS,
      },
    );
  }
}

/** Covers a job that was never queued, or whose node crashed on every attempt. */
export async function failStalledConversions(context) {
  const { clock, database } = context;
  const cutoff = getTimeAfter(clock, -PROCESSING_TIMEOUT_MS);
  for (const item of await findUnfinishedItemsChangedBefore(database, ['processing'], cutoff)) {
    await failConversion(context, item);
  }
}
