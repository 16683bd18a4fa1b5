import { getEvent } from '../events/service.js';
import { defineRsvpEmailJobs } from './emails.js';
import { cancelRsvp, createRsvp } from './service.js';

export function registerRsvps(context) {
  const { router } = context;
  defineRsvpEmailJobs(context);

  router.post('/events/:eventId/rsvp', async (request, response) => {
    await createRsvp(context, request.user, request.params.eventId, request.body);
    response.json(await getEvent(context, request, request.params.eventId));
  });

  router.delete('/events/:eventId/rsvp', async ({ user, params }, response) => {
    await cancelRsvp(context, user, params.eventId);
    response.status(204).end();
  });
}
