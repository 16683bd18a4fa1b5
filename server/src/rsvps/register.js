import { defineRsvpEmailJobs } from './emails.js';
import { cancelRsvp, createRsvp } from './service.js';

export function registerRsvps(context) {
  const { router } = context;
  defineRsvpEmailJobs(context);

  router.post('/events/:eventId/rsvp', async ({ user, params, body }, response) => {
    response.json(await createRsvp(context, user, params.eventId, body));
  });

  router.delete('/events/:eventId/rsvp', async ({ user, params }, response) => {
    await cancelRsvp(context, user, params.eventId);
    response.status(204).end();
  });
}
