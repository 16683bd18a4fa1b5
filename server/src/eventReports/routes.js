import { getAttendanceCsv, getEventReport } from './service.js';

export function registerEventReportRoutes(context) {
  const { router } = context;

  router.get('/events/:eventId/report', async ({ user, params }, response) => {
    response.json(await getEventReport(context, user, params.eventId));
  });

  router.get('/events/:eventId/attendance.csv', async ({ user, params }, response) => {
    const csv = await getAttendanceCsv(context, user, params.eventId);
    response.attachment('attendance.csv').set('Cache-Control', 'no-store').send(csv);
  });
}
