import { resolveLayout } from '#protocol/draftLayout.js';
import { filterItems, listContentIds } from '#protocol/locationDrafts.js';
import { normalizeLine } from '#protocol/text.js';
import { storeLogo } from '../locationImages/storage.js';
import { findLocation } from '../locations/queries.js';
import { assertScopeAvailable } from '../platform/validation.js';
import { PROPS_BY_ID } from '../props/catalog.js';
import { assertPublishable } from './publishRules.js';
import {
  findUsableContent,
  insertCharacters,
  insertVersion,
  lockDraft,
  markPublished,
  updateIdleSessions,
} from './queries.js';
import {
  applyRestriction,
  assertRestrictionConfirmed,
  notifyLocationLists,
} from './restrictions.js';
import {
  consumeStorageRateLimit,
  createDraftNotFoundError,
  createStaleVersionError,
  getEditableDraft,
} from './service.js';

async function loadResources({ database, scenes }, user, { sceneId, document }) {
  const contentItems = await findUsableContent(database, user, listContentIds(document));
  return {
    templateLayout: scenes.get(sceneId).layout,
    propsById: PROPS_BY_ID,
    contentById: new Map(contentItems.map((item) => [item.id, item])),
  };
}

async function storeVersion(context, { id, revision, document, scope, ownerOrgId }, resources) {
  const { contentById } = resources;
  const logo = contentById.get(document.logoContentId);
  const contentIds = listContentIds({ items: document.items });
  const attributes = {
    layout: resolveLayout(document, resources),
    brandColor: document.brandColor,
    logoFileName: logo ? await storeLogo(context, id, logo) : null,
    contentIds,
    grantedContentIds: contentIds.filter(
      (contentId) => contentById.get(contentId).scope === 'private',
    ),
  };

  const updatedSessions = await context.database.runTransaction(async (transaction) => {
    const lockedDraft = await lockDraft(transaction, id);
    if (!lockedDraft) throw createDraftNotFoundError();
    if (lockedDraft.revision !== revision) throw createStaleVersionError();
    const { coverFileName } = lockedDraft;
    const version = await insertVersion(transaction, id, { ...attributes, coverFileName });
    await insertCharacters(transaction, id, version, filterItems(document, 'character'));
    const name = normalizeLine(document.name);
    await markPublished(transaction, id, { version, name, scope, ownerOrgId });
    return updateIdleSessions(transaction, id, version);
  });
  // An empty session can still be in its owner node's memory, with the previous layout.
  for (const { id: sessionId } of updatedSessions) {
    await context.hooks.notifyAllNodes('sessionChanged', { sessionId });
  }
}

/** Stores the draft as the location's next version, and returns the published location. */
export async function publishDraft(context, user, locationId, body = {}) {
  const draft = await getEditableDraft(context, user, locationId);
  const { scope = draft.scope, revision = draft.revision, confirmed = false } = body;
  if (revision !== draft.revision) throw createStaleVersionError();
  assertScopeAvailable(user, scope);
  await consumeStorageRateLimit(context, user);

  const resources = await loadResources(context, user, draft);
  await assertPublishable(context, user, { document: draft.document, resources, scope });

  // The owner can have joined the organisation after creating the location.
  const location = { ...draft, scope, ownerOrgId: scope === 'org' ? user.orgId : draft.ownerOrgId };
  const restriction = { user, location, isDeleted: false };
  const isScopeChanging = scope !== draft.scope;
  if (isScopeChanging) await assertRestrictionConfirmed(context, restriction, confirmed);
  await storeVersion(context, location, resources);
  if (isScopeChanging) await applyRestriction(context, restriction);
  notifyLocationLists(context);
  return findLocation(context.database, draft.id);
}
