import { canManageLocation, isOrganisationMember } from '#protocol/permissions.js';
import { loadPage } from '../http/paging.js';
import { getCoverUrl, getLogoUrl } from '../locationImages/imageUrls.js';
import { createSearchPattern } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { findLocation, findVisibleLocations } from './queries.js';

/** @returns {import('#protocol/layout.js').Layout} */
export function getLayout({ scenes }, location) {
  return location.layout ?? scenes.get(location.sceneId).layout;
}

/** Converts a location row to the API's Location object. `getCoverUrl` describes `tokenHash`. */
export function formatLocation(context, location, tokenHash) {
  const { sceneUrl, sceneSizeBytes } = context.scenes.get(location.sceneId);
  const { regions, characters } = getLayout(context, location);
  return {
    id: location.id,
    name: location.name,
    kind: location.kind,
    scope: location.scope,
    version: location.version,
    ownerId: location.ownerId,
    ownerOrgId: location.ownerOrgId,
    ownerOrgName: location.ownerOrgName,
    brandColor: location.brandColor,
    participantCount: location.participantCount,
    sceneId: location.sceneId,
    sceneUrl,
    sceneSizeBytes,
    coverUrl: getCoverUrl(context, location, tokenHash),
    logoUrl: getLogoUrl(context, location),
    regions,
    characters: characters.map(({ id, name }) => ({ id, name })),
  };
}

/** Returns the API's LocationSummary object, which sessions and events embed. */
export function formatLocationSummary(context, location, tokenHash) {
  const { id, name, kind } = location;
  return { id, name, kind, coverUrl: getCoverUrl(context, location, tokenHash) };
}

export function canSeeLocation(user, location) {
  if (location.scope === 'public' || canManageLocation(user, location)) return true;
  return location.scope === 'org' && isOrganisationMember(user, location.ownerOrgId);
}

export async function getVisibleLocation({ database }, user, locationId) {
  const location = await findLocation(database, locationId);
  if (!location || location.kind === 'apartment' || !canSeeLocation(user, location)) {
    throw new ApiError('not_found', "We couldn't find that place.");
  }
  return location;
}

/** True when a session or event with this audience reaches people outside the location's scope. */
function isWiderThanLocation({ visibility, orgId }, location) {
  if (location.scope === 'public') return false;
  return !(location.scope === 'org' && visibility === 'org' && orgId === location.ownerOrgId);
}

/**
 * A private session counts as wider than an org location, because its invites can reach outsiders.
 *
 * @param {{ visibility: string, orgId: string | null }} audience
 */
export function canHoldAtLocation(user, location, audience) {
  return !isWiderThanLocation(audience, location) || canManageLocation(user, location);
}

export function assertCanHoldAtLocation(user, location, audience) {
  if (!canHoldAtLocation(user, location, audience)) {
    throw new ApiError(
      'forbidden',
      `Only the owner of ${location.name} or their admin can open it to people outside their organisation.`,
    );
  }
}

export function listLocations(context, { user, tokenHash }, query) {
  const searchPattern = createSearchPattern(query.search);
  return loadPage(
    query,
    ['sequenceNumber'],
    (page) =>
      findVisibleLocations(context.database, user, { ...page, searchPattern, kind: query.kind }),
    (location) => formatLocation(context, location, tokenHash),
  );
}
