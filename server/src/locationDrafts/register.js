import { canManageLocation, isOrganisationMember } from '#protocol/permissions.js';
import { deleteRestrictedLogos } from '../locationImages/storage.js';
import { canSeeLocation } from '../locations/service.js';
import { eraseUserLocations } from './deletion.js';
import {
  findLocationsWithContent,
  hasLocationGrant,
  transferOrganisationLocations,
} from './queries.js';
import { registerLocationDraftRoutes } from './routes.js';

/** Omits the names that `user` may not know. */
function describeLocation(user, location) {
  if (canManageLocation(user, location)) return location.draftName;
  const isVisible = location.publishedVersion !== null && canSeeLocation(user, location);
  return isVisible ? location.name : "someone else's world";
}

/** Names the locations whose visitors can lose the item when it gets `scope`, which is null to delete it. */
async function listAffectedLocationNames({ database }, { user, item, scope }) {
  const isUnaffected = (location) =>
    scope === 'org' && location.scope === 'org' && isOrganisationMember(user, location.ownerOrgId);
  const names = (await findLocationsWithContent(database, item.id))
    .filter((location) => !isUnaffected(location))
    .map((location) => describeLocation(user, location));
  return [...new Set(names)];
}

export function registerLocationDrafts(context) {
  const { clock, database, hooks } = context;
  registerLocationDraftRoutes(context);

  hooks.add('privateContentAccess', ({ user, item }) =>
    hasLocationGrant(database, { userId: user.id, contentId: item.id, now: clock.now() }),
  );
  hooks.add('beforeContentRestriction', (restriction) =>
    listAffectedLocationNames(context, restriction),
  );
  hooks.add('contentChanged', ({ contentId }) => deleteRestrictedLogos(context, contentId));
  hooks.add('organisationAssetsTransferring', ({ transaction, ...transfer }) =>
    transferOrganisationLocations(transaction, transfer),
  );
  hooks.add('userErasing', ({ user }) => eraseUserLocations(context, user));
}
