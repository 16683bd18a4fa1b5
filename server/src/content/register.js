import { HOUR_MS } from '#protocol/limits.js';
import { registerFileKind } from '../files/routes.js';
import { findContentFileKey } from './access.js';
import { CONTENT_FILE_KIND } from './formatContent.js';
import { transferOrganisationItems } from './queries.js';
import { registerContentRoutes } from './routes.js';
import { eraseUserContent, purgeExpiredDrafts } from './service.js';

export function registerContent(context) {
  const { hooks, sweeps } = context;
  registerContentRoutes(context);
  registerFileKind(context, CONTENT_FILE_KIND, (user, file) =>
    findContentFileKey(context, user, file),
  );

  hooks.add('userErasing', ({ user }) => eraseUserContent(context, user.id));
  hooks.add('organisationAssetsTransferring', ({ transaction, ...transfer }) =>
    transferOrganisationItems(transaction, transfer),
  );
  sweeps.add('contentDrafts', HOUR_MS, () => purgeExpiredDrafts(context));
}
