import { sendAppLinkPage } from '../http/appLinkPage.js';
import { defineEmailJob } from '../platform/emailJobs.js';
import { SHARE_EMAIL_QUEUE, composeShareEmail } from './email.js';
import { deleteSharesByEmail } from './queries.js';
import { listShares, revokeShare, shareRecordingWithEmails } from './service.js';

export function registerRecordingShares(context) {
  const { database, hooks, router } = context;

  router.get('/recordings/:recordingId/shares', async ({ user, params, query }, response) => {
    response.json(await listShares(context, user, params.recordingId, query));
  });

  router.post('/recordings/:recordingId/shares', async ({ user, params, body }, response) => {
    response.json(await shareRecordingWithEmails(context, user, params.recordingId, body));
  });

  router.delete('/recordings/:recordingId/shares/:shareId', async ({ user, params }, response) => {
    await revokeShare(context, user, params.recordingId, params.shareId);
    response.status(204).end();
  });

  // The page names no recording, because whoever opens it has not signed in.
  router.get('/recording/:recordingId', (request, response) => {
    sendAppLinkPage(response, {
      heading: 'Watch a recording',
      description: 'Someone has shared a recording with you in Rotunda.',
      appPath: `recording/${request.params.recordingId}`,
      footnote: 'Nothing happened? Open Rotunda and go to Profile → Shared with you.',
    });
  });

  defineEmailJob(context, SHARE_EMAIL_QUEUE, ({ shareId }) => composeShareEmail(context, shareId));
  hooks.add('userErasing', ({ user }) => deleteSharesByEmail(database, user.email));
}
