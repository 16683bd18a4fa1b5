import { sendAppLinkPage } from '../http/appLinkPage.js';
import { getHostedEvent } from './access.js';
import { joinEvent } from './eventSession.js';
import { getNextOccurrence } from './nextOccurrence.js';
import { cancelHostedEvent, createEvent, getEvent, listEvents, updateEvent } from './service.js';

export function registerEventRoutes(context) {
  const { router } = context;

  router.get('/events', async (request, response) => {
    response.json(await listEvents(context, request.user, request.query));
  });

  router.post('/events', async (request, response) => {
    response.status(201).json(await createEvent(context, request.user, request.body));
  });

  router.get('/events/:eventId', async ({ user, params, query }, response) => {
    response.json(await getEvent(context, user, params.eventId, query.inviteToken));
  });

  router.patch('/events/:eventId', async ({ user, params, body }, response) => {
    response.json(await updateEvent(context, user, params.eventId, body));
  });

  router.delete('/events/:eventId', async ({ user, params }, response) => {
    await cancelHostedEvent(context, user, params.eventId);
    response.status(204).end();
  });

  router.get('/events/:eventId/next-occurrence', async ({ user, params }, response) => {
    const event = await getHostedEvent(context, user, params.eventId);
    response.json(getNextOccurrence(event, context.clock.now()));
  });

  router.post('/events/:eventId/join', async ({ user, params, body }, response) => {
    response.json(await joinEvent(context, user, params.eventId, body));
  });

  // The page names no event, because whoever opens it has not signed in.
  router.get('/event/:eventId', ({ params, query: { inviteToken } }, response) => {
    sendAppLinkPage(response, {
      heading: 'An event on Rotunda',
      description: 'Open the app to see the details and RSVP.',
      appPath: `event/${params.eventId}${inviteToken ? `?inviteToken=${inviteToken}` : ''}`,
      footnote: 'Nothing happened? Copy this page\'s link, open Rotunda and tap "Use an invite".',
    });
  });
}
