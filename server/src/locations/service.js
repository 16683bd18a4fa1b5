import { canManageLocation, isOrganisationMember } from '#protocol/permissions.js';
import { loadPage } from '../http/paging.js';
import { createSearchPattern } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { findLocation, findVisibleLocations } from './queries.js';

/** @returns {import('#protocol/layout.js').Layout} */
export function getLayout({ scenes }, location) {
  return location.layout ?? scenes.get(location.sceneId).layout;
}

/** Converts a location row to the API's Location object. */
export function formatLocation(context, location) {
  const { sceneUrl, sceneSizeBytes, coverUrl } = context.scenes.get(location.sceneId);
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
    coverUrl,
    regions,
    characters: characters.map(({ id, name }) => ({ id, name })),
  };
}

/** Returns the API's LocationSummary object, which sessions and events embed. */
export function formatLocationSummary({ scenes }, { id, name, kind, sceneId }) {
  return { id, name, kind, coverUrl: scenes.get(sceneId).coverUrl };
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
export function assertCanHoldAtLocation(user, location, audience) {
  if (isWiderThanLocation(audience, location) && !canManageLocation(user, location)) {
    throw new ApiError(
      'forbidden',
      `Only the owner of ${location.name} or their admin can open it to people outside their organisation.`,
    );
  }
}

export function listLocations(context, user, query) {
  const searchPattern = createSearchPattern(query.search);
  return loadPage(
    query,
    ['sequenceNumber'],
    (page) =>
      findVisibleLocations(context.database, user, { ...page, searchPattern, kind: query.kind }),
    (location) => formatLocation(context, location),
  );
}
