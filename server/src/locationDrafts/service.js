import { createTemplateItems } from '#protocol/draftLayout.js';
import { getStructureError } from '#protocol/draftProblems.js';
import { HOUR_MS } from '#protocol/limits.js';
import { LOCATION_NAME_LENGTH, listContentIds } from '#protocol/locationDrafts.js';
import { canManageLocation } from '#protocol/permissions.js';
import { loadPage } from '../http/paging.js';
import { getSignedCoverUrl } from '../locationImages/imageUrls.js';
import { findImageReferences } from '../locationImages/queries.js';
import { getImageKey, storeCover } from '../locationImages/storage.js';
import { ApiError } from '../platform/errors.js';
import {
  assertNoInputError,
  assertPaidTier,
  assertScopeAvailable,
  parseLine,
} from '../platform/validation.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import {
  findDraft,
  findManagedDrafts,
  insertDraft,
  lockDraft,
  updateDraftCover,
  updateDraftDocument,
} from './queries.js';

const BUILDING_ACTION = 'Building a world';
const STORAGE_RATE_LIMIT = {
  limit: 200,
  windowMs: HOUR_MS,
  message: "You've created or published a lot of worlds. Try again in a little while.",
};

/** Limits the operations that add rows or files: creating, setting a cover and publishing. */
export function consumeStorageRateLimit(context, user) {
  return consumeRateLimit(context, { ...STORAGE_RATE_LIMIT, key: `locationStorage:${user.id}` });
}

export function createDraftNotFoundError() {
  return new ApiError('not_found', "We couldn't find that world. It may have been deleted.");
}

export function createStaleVersionError() {
  return new ApiError('stale_version', 'This world was changed on another phone.');
}

function formatDraftSummary(context, draft, tokenHash) {
  return {
    id: draft.id,
    name: draft.draftName,
    kind: draft.kind,
    templateId: draft.sceneId,
    scope: draft.scope,
    ownerId: draft.ownerId,
    ownerName: draft.ownerName,
    ownerOrgId: draft.ownerOrgId,
    coverUrl: getSignedCoverUrl(context, draft, tokenHash),
    revision: draft.revision,
    publishedVersion: draft.publishedVersion,
    hasUnpublishedChanges: draft.revision !== draft.publishedRevision,
    updatedAt: draft.updatedAt,
  };
}

export function formatDraft(context, draft, tokenHash) {
  return { ...formatDraftSummary(context, draft, tokenHash), document: draft.document };
}

export function listDrafts(context, { user, tokenHash }, query) {
  return loadPage(
    query,
    ['sequenceNumber'],
    (page) => findManagedDrafts(context.database, user, page),
    (draft) => formatDraftSummary(context, draft, tokenHash),
  );
}

/** Returns the location with its draft, for its owner or their organisation's admin. */
export async function getManagedDraft({ database }, user, locationId) {
  const draft = await findDraft(database, locationId);
  if (!draft || !canManageLocation(user, draft)) throw createDraftNotFoundError();
  return draft;
}

/** Like `getManagedDraft`, for a change that needs a paid tier. */
export function getEditableDraft(context, user, locationId) {
  assertPaidTier(user, BUILDING_ACTION);
  return getManagedDraft(context, user, locationId);
}

export async function createDraft(context, user, body) {
  const { name, templateId, scope = 'private', brandColor = null, logoContentId = null } = body;
  assertPaidTier(user, BUILDING_ACTION);
  assertScopeAvailable(user, scope);
  const document = {
    name: parseLine(name, LOCATION_NAME_LENGTH, "The world's name"),
    brandColor,
    logoContentId,
    items: createTemplateItems(context.scenes.get(templateId).layout),
  };
  await consumeStorageRateLimit(context, user);
  const locationId = await insertDraft(context.database, {
    user,
    sceneId: templateId,
    scope,
    document,
    contentIds: listContentIds(document),
    now: context.clock.now(),
  });
  context.changes.notifyUsers([user.id], ['locationDrafts']);
  return findDraft(context.database, locationId);
}

/** Checks only the structure, so that unfinished work can be saved. Publishing checks the rest. */
export async function saveDraft(context, user, locationId, { revision, document }) {
  const draft = await getEditableDraft(context, user, locationId);
  assertNoInputError(getStructureError(document));
  const result = await updateDraftDocument(context.database, draft.id, {
    revision,
    document,
    contentIds: listContentIds(document),
    now: context.clock.now(),
  });
  if (!result) throw createStaleVersionError();
  return result;
}

/** Sets the cover of the next version, and deletes the previous file unless a version has it. */
export async function saveCover(context, locationId, jpegBytes) {
  const { database, storage } = context;
  const fileName = await storeCover(context, locationId, jpegBytes);
  const unusedFileName = await database.runTransaction(async (transaction) => {
    const draft = await lockDraft(transaction, locationId);
    if (!draft) return fileName;
    await updateDraftCover(transaction, locationId, fileName);
    const references = await findImageReferences(transaction, locationId, draft.coverFileName);
    return references.imageVersions.length === 0 ? draft.coverFileName : null;
  });
  if (unusedFileName) await storage.delete(getImageKey(locationId, unusedFileName));
}
