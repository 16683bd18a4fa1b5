import { sendAppLinkPage } from '../http/appLinkPage.js';
import { getHostedEvent } from './access.js';
import { joinEvent } from './eventSession.js';
import { getNextOccurrence } from './nextOccurrence.js';
import { cancelHostedEvent, createEvent, getEvent, listEvents, updateEvent } from './service.js';

export function registerEventRoutes(context) {
  const { router } = context;

  router.get('/events', async (request, response) => {
    response.json(await listEvents(context, request, request.query));
  });

  router.post('/events', async (request, response) => {
    const eventId = await createEvent(context, request.user, request.body);
    response.status(201).json(await getEvent(context, request, eventId));
  });

  router.get('/events/:eventId', async (request, response) => {
    response.json(
      await getEvent(context, request, request.params.eventId, request.query.inviteToken),
    );
  });

  router.patch('/events/:eventId', async (request, response) => {
    await updateEvent(context, request.user, request.params.eventId, request.body);
    response.json(await getEvent(context, request, request.params.eventId));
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
