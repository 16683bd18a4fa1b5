import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '../platform/errors.js';

/** What `request.range` returns when no range overlaps the file. */
const UNSATISFIABLE_RANGE = -1;

export function createFileNotFoundError() {
  return new ApiError('not_found', "We couldn't find that file.");
}

/** A deletion removes the files before their row, so a permitted request can find no file. */
async function getFileMetadata(storage, storageKey) {
  try {
    return await storage.getMetaData(storageKey);
  } catch (error) {
    throw (await storage.exists(storageKey)) ? error : createFileNotFoundError();
  }
}

/** Sends a stored file, or one byte range of it. The extension of `storageKey` sets its type. */
export async function sendStoredFile({ storage }, request, response, storageKey) {
  const { contentLength, etag } = await getFileMetadata(storage, storageKey);
  // `no-cache` makes a client revalidate its copy, which repeats the access check.
  response.set({ 'Accept-Ranges': 'bytes', 'Cache-Control': 'private, no-cache', ETag: etag });
  if (request.fresh) {
    response.status(304).end();
    return;
  }

  const isSameVersion = (request.get('If-Range') ?? etag) === etag;
  const ranges = isSameVersion ? request.range(contentLength, { combine: true }) : undefined;
  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set('Content-Range', `bytes */${contentLength}`).end();
    return;
  }

  const range = ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${contentLength}`);
  }
  response.type(path.extname(storageKey));
  response.set('Content-Length', range ? range.end - range.start + 1 : contentLength);
  if (request.method === 'HEAD') {
    response.end();
    return;
  }
  const stream = await storage.getStream(storageKey, { range });
  response.flushHeaders();
  await pipeline(stream, response);
}
