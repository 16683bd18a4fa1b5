import { updateFlag } from '../../src/flags/queries.js';
import { createPng, createSolidImage } from '../support/sampleFiles.js';
import { askCharacter } from '../support/testCharacters.js';
import { createDraft, createReadyContent, uploadContent } from '../support/testContent.js';
import {
  joinEvent,
  requestInvitations,
  requestRsvp,
  scheduleEvent,
} from '../support/testEvents.js';
import {
  askQuestion,
  exchangeContacts,
  raiseHand,
  sendEvent,
  sendUpvote,
  sendVote,
  startPoll,
} from '../support/testFacilitation.js';
import { buildItem, createPublishedLocation } from '../support/testLocations.js';
import { placeContent, streamContent } from '../support/testPresenting.js';
import { recordSession, speakTone } from '../support/testRecordings.js';
import { blockUser, sendChat, sendReport } from '../support/testSafety.js';
import {
  createSession,
  getSuccessBody,
  joinByPath,
  joinLocation,
  joinSession,
  requestJoin,
} from '../support/testSessions.js';
import { joinOrganisation, signInAtProvider } from './accountActivities.js';

// Whatever the user types contains their name, so that the search also finds copies of that text.
// The content and locations that pass to their organisation keep their titles, which are neutral.

/** The colleague then asks its character a question, and records a session there. */
async function publishLocation({ user, colleague }) {
  const title = `Portrait of ${user.displayName}`;
  const item = await uploadContent(user, await createPng(), { title, scope: 'public' });
  await createDraft(user, { title });
  const character = buildItem('character', {
    x: 3,
    name: user.displayName,
    notes: `For lunch, write to ${user.email}.`,
  });
  const location = await createPublishedLocation(user, {
    name: `${user.displayName} Studio`,
    cover: await createSolidImage({ width: 640, height: 480 }).jpeg().toBuffer(),
    items: [
      buildItem('content', { contentId: item.id }),
      character,
      buildItem('portal', { x: 6, name: `More by ${user.displayName}` }),
      buildItem('tableRegion', { x: -6, name: `Meet ${user.displayName}` }),
      buildItem('text', { x: -3, text: user.email }),
    ],
  });
  const visitor = await joinLocation(colleague, location.id);
  await askCharacter(visitor, 'When is lunch?', { characterId: character.id });
  const session = await createSession(colleague, { locationId: location.id });
  await recordSession(await joinSession(colleague, session));
}

async function createOrganisationAssets({ server, user, colleague }) {
  await createReadyContent(server, user, { scope: 'org' });
  await createPublishedLocation(user, { scope: 'org' });
  const { event } = await scheduleEvent(server, {
    host: user,
    visibility: 'org',
    title: `Ask ${user.displayName}`,
  });
  getSuccessBody(await requestInvitations(user, event, colleague.email));
  const session = await createSession(user, {
    title: `${user.displayName}'s session`,
    visibility: 'org',
    persistent: true,
  });
  const recording = await recordSession(await joinSession(user, session));
  getSuccessBody(await user.patch(`/recordings/${recording.id}`).send({ scope: 'org' }));
}

async function hostSessions({ user, colleague }) {
  const session = await createSession(user, { title: `Coffee with ${user.displayName}` });
  getSuccessBody(await user.post(`/sessions/${session.id}/invites`));
  const host = await joinSession(user, session);
  await startPoll(host, { question: `Can you hear ${user.displayName}?` });
  const recording = await recordSession(host);
  getSuccessBody(
    await user.post(`/recordings/${recording.id}/shares`).send({ emails: colleague.email }),
  );
}

async function hostApartment({ server, user, colleague }) {
  await updateFlag(server.context.database, 'apartment', true);
  const host = await joinByPath(user, '/me/apartment/join');
  const { token } = getSuccessBody(await user.post(`/sessions/${host.session.id}/invites`));
  const guest = await joinSession(colleague, host.session, { inviteToken: token });
  await sendChat(guest, `Nice place, ${user.displayName}`);
}

async function hostPersonalEvent({ server, user, colleague }) {
  const { event } = await scheduleEvent(server, {
    host: user,
    visibility: 'private',
    title: `An evening with ${user.displayName}`,
    description: `Questions to ${user.email}.`,
  });
  getSuccessBody(await requestInvitations(user, event, colleague.email));
  getSuccessBody(await requestRsvp(colleague, event));
}

async function attendRecordedEvent({ server, user, colleague }) {
  const { event } = await scheduleEvent(server, { host: colleague, startOffsetMs: 0 });
  getSuccessBody(await requestInvitations(colleague, event, `${user.displayName} <${user.email}>`));
  getSuccessBody(await requestRsvp(user, event));
  const host = await joinEvent(colleague, event);
  const guest = await joinEvent(user, event);
  const item = await createReadyContent(server, user, {
    title: `Slides by ${user.displayName}`,
    scope: 'public',
  });

  const recording = await recordSession(host, async () => {
    await guest.moveTo({ x: 3, z: 24 });
    await speakTone(guest, 700);
    await sendChat(guest, `I am ${user.displayName}`);
    await raiseHand(guest);
    await sendVote(guest, await startPoll(host), 1);
    await sendUpvote(guest, await askQuestion(host));
    await askQuestion(guest, `Can you send the slides to ${user.email}?`);
    await sendEvent(host, 'role:set', { userId: user.id, role: 'coHost' });
    await placeContent(guest, item);
    await streamContent(guest, item);
  });
  getSuccessBody(
    await colleague.post(`/events/${event.id}/recordings/${recording.id}/shares`).send({}),
  );
  getSuccessBody(
    await colleague.post(`/recordings/${recording.id}/shares`).send({ emails: user.email }),
  );
}

async function failPasswordAndGetBanned({ user, colleague }) {
  const lockedSession = await createSession(colleague, {
    visibility: 'password',
    password: 'teal42',
  });
  await requestJoin(user, lockedSession, { password: 'teal43' }).expect(403);
  const session = await createSession(colleague);
  await joinSession(user, session);
  getSuccessBody(await colleague.post(`/sessions/${session.id}/bans`).send({ userId: user.id }));
}

async function visitPlaza({ server, user, colleague }) {
  const outsider = await server.createUser();
  const participant = await joinLocation(user);
  for (const otherUser of [colleague, outsider]) await joinLocation(otherUser);
  getSuccessBody(await user.put('/me/card').send({ company: `${user.displayName} Ltd` }));
  await exchangeContacts(user, colleague);
  await askCharacter(participant, `Do you know ${user.displayName}?`);
  const message = await sendChat(participant, `Mail me at ${user.email}`);
  const item = await createReadyContent(server, user, { title: user.displayName, scope: 'public' });

  const details = { note: `This concerns ${user.displayName}.` };
  const [{ promptId }] = participant.getEvents('ai:reply');
  await sendReport(user, 'aiReply', promptId, details).expect(204);
  await sendReport(user, 'user', outsider.id, details).expect(204);
  await sendReport(outsider, 'user', user.id, details).expect(204);
  await sendReport(outsider, 'message', message.id, details).expect(204);
  await sendReport(outsider, 'content', item.id, details).expect(204);
  await blockUser(user, outsider);
  await blockUser(outsider, user);
}

async function requestUpgrade({ user }) {
  await user.post('/upgrade-requests').expect(201);
}

/** Each takes `{ server, user, colleague, admin }`, and has `user` use features that store data. */
export const ACTIVITIES = [
  hostPersonalEvent,
  joinOrganisation,
  signInAtProvider,
  createOrganisationAssets,
  publishLocation,
  hostSessions,
  hostApartment,
  attendRecordedEvent,
  failPasswordAndGetBanned,
  visitPlaza,
  requestUpgrade,
];
