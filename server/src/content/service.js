import {
  GIGABYTE,
  STORAGE_QUOTA_BYTES,
  canManageContent,
  isNarrowerScope,
} from '#protocol/content.js';
import { DAY_MS, HOUR_MS, TITLE_LENGTH } from '#protocol/limits.js';
import { loadPage } from '../http/paging.js';
import { getTimeAfter } from '../platform/clock.js';
import { createSearchPattern } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { assertPaidTier, assertScopeAvailable, parseLine } from '../platform/validation.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { createContentNotFoundError, getReadableContent } from './access.js';
import { formatContentSummary } from './formatContent.js';
import {
  deleteContentItem,
  findOwnedItems,
  findUnfinishedItemsChangedBefore,
  findVisibleItems,
  insertContentItem,
  sumOwnedBytes,
  updateContentItem,
} from './queries.js';
import { getItemPrefix } from './storageKeys.js';

const DRAFT_RETENTION_MS = 30 * DAY_MS;
const DRAFT_RATE_LIMIT = {
  limit: 200,
  windowMs: HOUR_MS,
  message: "You've started a lot of uploads. Try again in a little while.",
};

/** Tells the apps that can list `item` to refetch their content. */
export function notifyContentLists({ changes }, item) {
  changes.notifyUsers([item.ownerId], ['content']);
  if (item.state === 'ready' && item.scope !== 'private') changes.notifyEveryone(['content']);
}

export async function getStorageUsage(database, user) {
  return {
    usedBytes: await sumOwnedBytes(database, user.id),
    quotaBytes: STORAGE_QUOTA_BYTES[user.tier],
  };
}

/** Returns the message for the user when `addedBytes` more would exceed their quota, or null. */
export async function getQuotaError(database, user, addedBytes) {
  const { usedBytes, quotaBytes } = await getStorageUsage(database, user);
  if (usedBytes + addedBytes <= quotaBytes) return null;
  return `That file doesn't fit in your ${quotaBytes / GIGABYTE} GB of storage. Delete something and try again.`;
}

export async function createDraft(context, user, { title, type, scope = 'private' }) {
  assertPaidTier(user, 'Uploading content');
  assertScopeAvailable(user, scope);
  const draft = { title: parseLine(title, TITLE_LENGTH, 'The title'), type, scope };
  await consumeRateLimit(context, { ...DRAFT_RATE_LIMIT, key: `contentDraft:${user.id}` });
  return insertContentItem(context.database, {
    ...draft,
    ownerId: user.id,
    orgId: user.orgId,
    now: context.clock.now(),
  });
}

/** @param {import('./formatContent.js').Viewer} viewer */
export function listContent(context, viewer, query) {
  const filter = {
    source: query.source,
    types: query.type,
    states: query.state,
    searchPattern: createSearchPattern(query.search),
  };
  return loadPage(
    query,
    ['sequenceNumber'],
    (page) => findVisibleItems(context.database, viewer.user, { ...filter, ...page }),
    (item) => formatContentSummary(context, viewer, item),
  );
}

async function getManagedContent(context, user, contentId) {
  const item = await getReadableContent(context, user, contentId);
  if (!canManageContent(user, item)) {
    throw new ApiError('forbidden', 'Only its owner can change this item.');
  }
  return item;
}

async function assertRestrictionAllowed({ hooks }, restriction, isConfirmed) {
  const results = await hooks.run('beforeContentRestriction', restriction);
  const usedIn = results.flatMap((names) => names ?? []);
  if (usedIn.length === 0 || isConfirmed) return;
  const nameList = new Intl.ListFormat('en-GB').format(usedIn);
  throw new ApiError('in_use', `This item is in use in ${nameList}.`, { details: { usedIn } });
}

async function assertScopeChangeAllowed(context, { user, item, scope }, isConfirmed) {
  if (item.ownerId !== user.id) {
    throw new ApiError('forbidden', 'Only its owner can change who sees this item.');
  }
  assertScopeAvailable(user, scope);
  if (isNarrowerScope(scope, item.scope)) {
    await assertRestrictionAllowed(context, { user, item, scope }, isConfirmed);
  } else {
    assertPaidTier(user, 'Sharing content');
  }
}

export async function updateContent(context, user, contentId, changes, { confirmed } = {}) {
  const item = await getManagedContent(context, user, contentId);
  const title =
    changes.title === undefined ? undefined : parseLine(changes.title, TITLE_LENGTH, 'The title');
  const scope = changes.scope === item.scope ? undefined : changes.scope;
  if (scope) await assertScopeChangeAllowed(context, { user, item, scope }, confirmed);

  const updatedItem = await updateContentItem(context.database, item.id, {
    title,
    scope,
    orgId: user.orgId,
  });
  if (!updatedItem) throw createContentNotFoundError();
  notifyContentLists(context, isNarrowerScope(updatedItem.scope, item.scope) ? item : updatedItem);
  await context.hooks.notifyAllNodes('contentChanged', { contentId: item.id, isDeleted: false });
  return updatedItem;
}

/** Deletes an item without a permission check. The row goes last, so a failure can be retried. */
export async function eraseContent(context, item) {
  await context.storage.deleteAll(getItemPrefix(item));
  await deleteContentItem(context.database, item.id);
  // A conversion can store its files between the two steps above.
  if (item.state !== 'ready') await context.storage.deleteAll(getItemPrefix(item));
  notifyContentLists(context, item);
  await context.hooks.notifyAllNodes('contentChanged', { contentId: item.id, isDeleted: true });
}

export async function deleteContent(context, user, contentId, { confirmed } = {}) {
  const item = await getManagedContent(context, user, contentId);
  await assertRestrictionAllowed(context, { user, item, scope: null }, confirmed);
  await eraseContent(context, item);
}

export async function eraseUserContent(context, userId) {
  for (const item of await findOwnedItems(context.database, userId)) {
    await eraseContent(context, item);
  }
}

export async function purgeExpiredDrafts(context) {
  const cutoff = getTimeAfter(context.clock, -DRAFT_RETENTION_MS);
  const items = await findUnfinishedItemsChangedBefore(
    context.database,
    ['draft', 'failed'],
    cutoff,
  );
  for (const item of items) await eraseContent(context, item);
}
