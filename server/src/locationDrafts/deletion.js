import { deleteLocationImages } from '../locationImages/storage.js';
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

export async function deleteLocation(context, user, locationId, { confirmed }) {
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
