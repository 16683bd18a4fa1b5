import { isOrganisationMember } from '#protocol/permissions.js';
import { ApiError } from '../platform/errors.js';
import { findContentItem } from './queries.js';
import { getFileKey, listFileNames } from './storageKeys.js';

export function createContentNotFoundError() {
  return new ApiError(
    'not_found',
    "We couldn't find that item. It may have been deleted or made private.",
  );
}

/** Hooks are asked only about private items, so none can open an org item to an outsider. */
async function canReadContent({ hooks }, user, item) {
  if (item.scope === 'org' && !isOrganisationMember(user, item.orgId)) return false;
  if (item.ownerId === user.id) return true;
  if (item.state !== 'ready') return false;
  if (item.scope !== 'private') return true;
  return (await hooks.run('privateContentAccess', { user, item })).includes(true);
}

/** Returns the item's row, or throws `not_found`. Its owner also gets an item that is not ready. */
export async function getReadableContent(context, user, contentId) {
  const item = await findContentItem(context.database, contentId);
  if (!item || !(await canReadContent(context, user, item))) throw createContentNotFoundError();
  return item;
}

export async function findContentFileKey(context, user, { resourceId, fileName }) {
  const item = await findContentItem(context.database, resourceId);
  const hasFile = item?.state === 'ready' && listFileNames(item).includes(fileName);
  return hasFile && (await canReadContent(context, user, item)) ? getFileKey(item, fileName) : null;
}
