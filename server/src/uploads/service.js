import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { FILE_TOO_LARGE_MESSAGE, MAX_UPLOAD_BYTES } from '#protocol/content.js';
import { HOUR_MS } from '#protocol/limits.js';
import { createContentNotFoundError } from '../content/access.js';
import { findOwnedItemByStorageKey, markItemProcessing } from '../content/queries.js';
import { getQuotaError, notifyContentLists } from '../content/service.js';
import { getOriginalKey, getUploadPrefix } from '../content/storageKeys.js';
import { copyToStorage, withTemporaryDirectory } from '../files/localFiles.js';
import { lockUser } from '../organisations/queries.js';
import { ApiError } from '../platform/errors.js';
import { assertPaidTier } from '../platform/validation.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { enqueueConversion } from './conversionJobs.js';
import { detectFormat } from './detectFormat.js';

/** A refused or failed upload uses no quota, so the quota does not bound the attempts. */
export const UPLOAD_RATE_LIMIT = {
  limit: 200,
  windowMs: HOUR_MS,
  message: "You've sent a lot of files. Try again in a little while.",
};

function createAlreadyUploadedError() {
  return new ApiError('conflict', 'This item already has its file.');
}

async function assertSizeAllowed(database, user, sizeBytes) {
  if (sizeBytes > MAX_UPLOAD_BYTES) throw new ApiError('file_too_large', FILE_TOO_LARGE_MESSAGE);
  const quotaError = await getQuotaError(database, user, sizeBytes);
  if (quotaError) throw new ApiError('quota_exceeded', quotaError);
}

/** Stores the original and marks the item as processing, or leaves neither change. */
async function storeOriginal(context, user, draft, { filePath, type, sizeBytes }) {
  const uploadId = randomUUID();
  try {
    await copyToStorage(context, filePath, getOriginalKey({ ...draft, uploadId }));
    return await context.database.runTransaction(async (transaction) => {
      await lockUser(transaction, user.id);
      await assertSizeAllowed(transaction, user, sizeBytes);
      const now = context.clock.now();
      const item = await markItemProcessing(transaction, draft.id, {
        uploadId,
        type,
        sizeBytes,
        now,
      });
      if (!item) throw createAlreadyUploadedError();
      return item;
    });
  } catch (error) {
    await context.storage.deleteAll(getUploadPrefix({ ...draft, uploadId }));
    throw error;
  }
}

/**
 * Takes the file of a draft or failed item and queues its conversion. The file passes through a
 * temporary directory, because an object store needs its length before the first byte.
 *
 * @param {{ minimumSizeBytes?: number, writeFile: (directory: string) => Promise<string> }} upload
 *   `writeFile` returns the path that it wrote. It runs only after the early checks pass.
 */
export async function acceptUpload(context, user, storageKey, { minimumSizeBytes = 0, writeFile }) {
  assertPaidTier(user, 'Uploading content');
  const draft = await findOwnedItemByStorageKey(context.database, user.id, storageKey);
  if (!draft) throw createContentNotFoundError();
  if (draft.state === 'processing' || draft.state === 'ready') throw createAlreadyUploadedError();
  await assertSizeAllowed(context.database, user, minimumSizeBytes);
  await consumeRateLimit(context, { ...UPLOAD_RATE_LIMIT, key: `upload:${user.id}` });

  return withTemporaryDirectory(async (directory) => {
    const filePath = await writeFile(directory);
    const { size: sizeBytes } = await stat(filePath);
    if (sizeBytes === 0) throw new ApiError('invalid_request', 'That file is empty.');
    const { format, type } = await detectFormat(filePath);
    const item = await storeOriginal(context, user, draft, { filePath, type, sizeBytes });
    await enqueueConversion(context, item, format);
    notifyContentLists(context, item);
    return item;
  });
}
