import { listEventRecordings, shareWithAttendees } from './service.js';

export function registerEventRecordingRoutes(context) {
  const { router } = context;

  router.get('/events/:eventId/recordings', async ({ user, params, query }, response) => {
    response.json(await listEventRecordings(context, user, params.eventId, query));
  });

  router.post(
    '/events/:eventId/recordings/:recordingId/shares',
    async ({ user, params, body }, response) => {
      response.json(await shareWithAttendees(context, user, params, body));
    },
  );
}
