import { canManageLocation } from '#protocol/permissions.js';
import { deleteLocationImages } from '../locationImages/storage.js';
import { findLocation } from '../locations/queries.js';
import { canSeeLocation } from '../locations/service.js';
import { ApiError } from '../platform/errors.js';
import {
  anonymizeLocation,
  findOwnedLocations,
  lockDraft,
  markLocationDeleted,
} from './queries.js';
import {
  applyRestriction,
  assertRestrictionConfirmed,
  notifyLocationLists,
} from './restrictions.js';
import { getManagedDraft } from './service.js';

/** Unpublishes first, so that no session can start while the others close. */
async function eraseLocation(context, user, location) {
  await context.database.runTransaction(async (transaction) => {
    await lockDraft(transaction, location.id);
    await markLocationDeleted(transaction, location.id);
  });
  await applyRestriction(context, { user, location, isDeleted: true });
  await deleteLocationImages(context, location.id);
  notifyLocationLists(context);
}

/** A published location is no secret from those who can see it, so they get 403 and not 404. */
async function refuseVisitor({ database }, user, locationId) {
  const location = await findLocation(database, locationId);
  if (location && canSeeLocation(user, location) && !canManageLocation(user, location)) {
    throw new ApiError('forbidden', 'Only its owner can delete this world.');
  }
}

export async function deleteLocation(context, user, locationId, { confirmed }) {
  await refuseVisitor(context, user, locationId);
  const location = await getManagedDraft(context, user, locationId);
  await assertRestrictionConfirmed(context, { user, location, isDeleted: true }, confirmed);
  await eraseLocation(context, user, location);
}

export async function eraseUserLocations(context, user) {
  for (const location of await findOwnedLocations(context.database, user.id)) {
    await eraseLocation(context, user, location);
    await anonymizeLocation(context.database, location.id);
  }
}
