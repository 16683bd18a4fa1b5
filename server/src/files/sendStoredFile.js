import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** What `request.range` returns when no range overlaps the file. */
const UNSATISFIABLE_RANGE = -1;

/** Sends a stored file, or one byte range of it. The extension of `storageKey` sets its type. */
export async function sendStoredFile({ storage }, request, response, storageKey) {
  const { contentLength, etag } = await storage.getMetaData(storageKey);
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
