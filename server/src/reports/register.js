import { registerFileKind } from '../files/routes.js';
import { registerReportEvidence } from '../reportEvidence/register.js';
import { REPORT_FILE_KIND, findReportFileKey, listHandledReports } from './access.js';
import { findUserReports } from './queries.js';
import { resolveReport } from './resolution.js';
import { createReport, eraseReports, listReports } from './service.js';

function registerReportRoutes(context) {
  const { router } = context;

  router.post('/reports', async (request, response) => {
    await createReport(context, request.user, request.body);
    response.status(204).end();
  });

  router.get('/reports', async (request, response) => {
    response.json(await listReports(context, request, request.query));
  });

  router.post('/reports/:reportId/resolve', async (request, response) => {
    await resolveReport(context, request.user, request.params.reportId, request.body.action);
    response.status(204).end();
  });
}

export function registerReports(context) {
  const { database, hooks } = context;
  registerReportRoutes(context);
  registerReportEvidence(context);
  registerFileKind(context, REPORT_FILE_KIND, (user, file) =>
    findReportFileKey(context, user, file),
  );

  // Otherwise an owner could hide a reported item from its handlers by making it private.
  hooks.add('privateContentAccess', async ({ user, item }) => {
    const reports = await listHandledReports(context, user, { kind: 'content', targetId: item.id });
    return reports.length > 0;
  });
  hooks.add('userErasing', async ({ user }) =>
    eraseReports(context, await findUserReports(database, user.id)),
  );
}
