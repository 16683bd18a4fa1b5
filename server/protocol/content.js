import { HOUR_MS } from './limits.js';
import { isOrganisationAdmin } from './permissions.js';

export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

export const MAX_UPLOAD_BYTES = 200 * MEGABYTE;
export const STORAGE_QUOTA_BYTES = { free: 0, plus: 2 * GIGABYTE, enterprise: 20 * GIGABYTE };

/** What one model may cost after conversion. */
export const MODEL_BUDGET = { triangleCount: 50_000, drawCallCount: 10, textureSize: 1024 };

/** A signed file URL is valid for at least this long after the server returns it. */
export const MIN_FILE_URL_LIFETIME_MS = 2 * HOUR_MS;

export const FILE_TOO_LARGE_MESSAGE = `That file is over the ${MAX_UPLOAD_BYTES / MEGABYTE} MB limit. Choose a smaller one.`;

const SCOPES_BY_AUDIENCE_SIZE = ['private', 'org', 'public'];

export function isNarrowerScope(scope, otherScope) {
  return SCOPES_BY_AUDIENCE_SIZE.indexOf(scope) < SCOPES_BY_AUDIENCE_SIZE.indexOf(otherScope);
}

/** True for those who may rename or delete the item. Only its owner may change the scope. */
export function canManageContent(user, item) {
  return (
    item.ownerId === user.id || (item.scope === 'org' && isOrganisationAdmin(user, item.orgId))
  );
}
