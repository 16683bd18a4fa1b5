import { getReadableContent } from '../content/access.js';
import { getFileKey } from '../content/storageKeys.js';
import { THUMBNAIL_FILE_NAME } from '../conversion/fileNames.js';
import { ApiError } from '../platform/errors.js';
import { findAiReplyEvidence, findMessageEvidence, findUserEvidence } from './queries.js';

/**
 * The server's own record of a report's target.
 *
 * @typedef {object} Evidence
 * @property {string | null} reportedUserId
 * @property {string} text The display name, message, title or reply.
 * @property {string} [sessionId]
 * @property {string} [question] The prompt of an AI reply.
 * @property {string} [thumbnailKey] The storage key of a content item's thumbnail.
 */

const QUERIES_BY_KIND = {
  user: findUserEvidence,
  message: findMessageEvidence,
  aiReply: findAiReplyEvidence,
};

async function getContentEvidence(context, reporter, contentId) {
  const item = await getReadableContent(context, reporter, contentId);
  return {
    reportedUserId: item.ownerId,
    text: item.title,
    thumbnailKey: getFileKey(item, THUMBNAIL_FILE_NAME),
  };
}

/**
 * Throws `not_found` unless `reporter` can see the target.
 *
 * @returns {Promise<Evidence>}
 */
export async function getEvidence(context, reporter, { kind, targetId }) {
  if (kind === 'content') return getContentEvidence(context, reporter, targetId);
  const evidence = await QUERIES_BY_KIND[kind](context.database, reporter.id, targetId);
  if (!evidence) {
    throw new ApiError('not_found', "We couldn't find that. It may already have been removed.");
  }
  return evidence;
}
