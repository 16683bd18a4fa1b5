import { loadPage } from '../http/paging.js';
import { getManagedOrgId } from '../organisations/access.js';
import { findAuditEntries } from './queries.js';

export function registerAuditLogRoutes({ database, router }) {
  router.get('/audit-log', async ({ query, user }, response) => {
    const orgId = getManagedOrgId(user, query.role);
    const findRows = (page) => findAuditEntries(database, { ...page, orgId });
    response.json(await loadPage(query, ['id'], findRows));
  });
}
