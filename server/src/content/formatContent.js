import { THUMBNAIL_FILE_NAME } from '../conversion/fileNames.js';
import { createFileUrl } from '../files/fileUrls.js';
import { listPageFileNames } from './storageKeys.js';

export const CONTENT_FILE_KIND = 'content';

/** @typedef {{ user: object, tokenHash: string }} Viewer An authenticated request has this shape. */

function createContentUrl(context, viewer, item, fileName) {
  if (item.state !== 'ready') return null;
  return createFileUrl(context, viewer.tokenHash, {
    kind: CONTENT_FILE_KIND,
    resourceId: item.id,
    fileName,
  });
}

/**
 * Converts a row to the API's ContentItem object, without `pageUrls`.
 *
 * @param {Viewer} viewer
 */
export function formatContentSummary(context, viewer, item) {
  return {
    id: item.id,
    ownerId: item.ownerId,
    ownerName: item.ownerName,
    orgId: item.orgId,
    title: item.title,
    type: item.type,
    scope: item.scope,
    state: item.state,
    failureReason: item.failureReason,
    storageKey: item.ownerId === viewer.user.id ? item.storageKey : null,
    sizeBytes: item.sizeBytes,
    createdAt: item.createdAt,
    fileUrl: createContentUrl(context, viewer, item, item.fileName),
    thumbnailUrl: createContentUrl(context, viewer, item, THUMBNAIL_FILE_NAME),
    width: item.width,
    height: item.height,
    durationSec: item.durationSec,
    pageCount: item.pageCount,
    triangleCount: item.triangleCount,
    drawCallCount: item.drawCallCount,
    dimensions: item.dimensions,
  };
}

/** @param {Viewer} viewer */
export function formatContent(context, viewer, item) {
  return {
    ...formatContentSummary(context, viewer, item),
    pageUrls: listPageFileNames(item).map((fileName) =>
      createContentUrl(context, viewer, item, fileName),
    ),
  };
}
