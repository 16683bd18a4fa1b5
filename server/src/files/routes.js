import { authenticateTokenHashes, isAccountActive } from '../auth/accessTokens.js';
import { ApiError } from '../platform/errors.js';
import { isFileUrlValid } from './fileUrls.js';
import { createFileNotFoundError, sendStoredFile } from './sendStoredFile.js';

async function authenticateViewer(context, file, query) {
  if (isFileUrlValid(context, file, query)) {
    const usersByTokenHash = await authenticateTokenHashes(context, [query.viewer]);
    const user = usersByTokenHash.get(query.viewer);
    if (user && isAccountActive(user)) return user;
  }
  throw new ApiError('forbidden', 'This link is no longer valid.');
}

/**
 * Serves the URLs that `createFileUrl` returns for `kind`.
 *
 * @param {(user: object, file: import('./fileUrls.js').FileReference) => Promise<string | null>} findStorageKey
 *   Runs on every request. Returns null when the file does not exist or the user may not read it.
 */
export function registerFileKind(context, kind, findStorageKey) {
  context.router.get(`/files/${kind}/:resourceId/:fileName`, async (request, response) => {
    const { resourceId, fileName } = request.params;
    const file = { kind, resourceId, fileName };
    const viewer = await authenticateViewer(context, file, request.query);
    const isOtherUser = request.user && request.user.id !== viewer.id;
    const storageKey = isOtherUser ? null : await findStorageKey(viewer, file);
    if (!storageKey) throw createFileNotFoundError();
    await sendStoredFile(context, request, response, storageKey);
  });
}
