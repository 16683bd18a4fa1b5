import { canManageLocation } from '#protocol/permissions.js';
import { registerFileKind } from '../files/routes.js';
import { createFileNotFoundError, sendStoredFile } from '../files/sendStoredFile.js';
import { canSeeLocation } from '../locations/service.js';
import { LOCATION_FILE_KIND } from './imageUrls.js';
import { findImageReferences, hasSessionAtLocation } from './queries.js';
import { getImageKey } from './storage.js';

async function canReadImage({ database, hooks }, user, references) {
  const { imageVersions, isDraftCover, ...location } = references;
  if (location.scope === 'public' && imageVersions.includes(location.publishedVersion)) return true;
  if (!user) return false;
  if (imageVersions.length === 0) return isDraftCover && canManageLocation(user, location);
  if (canSeeLocation(user, location)) return true;
  if (await hasSessionAtLocation(database, user, location.id)) return true;
  return (await hooks.run('locationImageAccess', { user, location })).includes(true);
}

async function findImageKey(context, user, locationId, fileName) {
  const references = await findImageReferences(context.database, locationId, fileName);
  const isReadable = references && (await canReadImage(context, user, references));
  return isReadable ? getImageKey(references.id, fileName) : null;
}

export function registerLocationImageRoutes(context) {
  registerFileKind(context, LOCATION_FILE_KIND, (user, { resourceId, fileName }) =>
    findImageKey(context, user, resourceId, fileName),
  );

  context.router.get('/locations/:locationId/images/:fileName', async (request, response) => {
    const { locationId, fileName } = request.params;
    const storageKey = await findImageKey(context, request.user, locationId, fileName);
    if (!storageKey) throw createFileNotFoundError();
    await sendStoredFile(context, request, response, storageKey);
  });
}
