import { updateFlag } from '../../server/src/flags/queries.js';
import {
  createSession,
  getSuccessBody,
  joinSession,
} from '../../server/test/support/testSessions.js';
import { getButton, openTab } from './appActions.js';
import { getWorldState, openMenu, tapWorldPoint, waitForWorld } from './worldActions.js';

export function getSheet(page, name) {
  return page.getByRole('dialog', { name, exact: true });
}

export function createHost(server, attributes) {
  return server.createUser({ tier: 'plus', ...attributes });
}

export function createGuest(server) {
  return server.createUser({ displayName: 'Tom B' });
}

/** Creates "Design review" with its host connected through a socket, so that Explore lists it. */
export async function startLiveSession(server, settings) {
  const host = await createHost(server);
  const session = await createSession(host, settings);
  return { host, session, hostParticipant: await joinSession(host, session) };
}

export async function createInvite(host, session) {
  return getSuccessBody(await host.post(`/sessions/${session.id}/invites`).send({}));
}

export async function joinListedSession(page, title = 'Design review') {
  await getButton(page, `Join ${title}`).click();
  await waitForWorld(page);
}

/** Opens the app as the host of "Design review", in World view with Tom B on a socket. */
export async function openHostedSession({ openApp, server }, settings, appOptions) {
  const host = await createHost(server, { orgId: (await server.createOrganisation()).id });
  const session = await createSession(host, settings);
  const guestParticipant = await joinSession(await createGuest(server), session);
  const page = await openApp(host, appOptions);
  await joinListedSession(page);
  return { page, host, session, guestParticipant };
}

export async function pressMenuTile(page, name) {
  await getButton(await openMenu(page), name).click();
}

export async function openProfileRow(page, name) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name }).click();
}

/** Joins "Design review" as its host. Explore does not list it while it is empty. */
export async function joinOwnSession(page) {
  await openProfileRow(page, 'Your sessions');
  await joinListedSession(page);
}

/** Submits the password sheet, and waits for the server's answer. */
export async function submitPassword(page, password) {
  await page.getByLabel('Session password').fill(password);
  const response = page.waitForResponse(/\/join$/);
  await getButton(page, 'Join').click();
  await response;
}

export async function submitInviteText(page, text) {
  await getButton(page, 'Use an invite').click();
  await page.getByRole('textbox', { name: 'Invite link' }).fill(text);
  await getButton(page, 'Continue').click();
}

/** Presses Share link in the invite sheet, and returns the message of the share sheet. */
export async function shareInvite(page) {
  await getButton(page, 'Share link').click();
  const message = await getSheet(page, 'Share sheet').getByRole('paragraph').textContent();
  await getButton(page, 'Done').click();
  return message;
}

export async function tapCharacter(page) {
  const [character] = (await getWorldState(page)).layout.characters;
  await tapWorldPoint(page, { ...character, y: character.y + 1 });
}

export async function submitQuestion(page, question) {
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  await getButton(page, 'Send').click();
}

export async function getDirectoryPortal(page) {
  const { portals } = (await getWorldState(page)).layout;
  return portals.find(({ targetLocationId }) => targetLocationId === null);
}

export async function enableApartments({ context }) {
  await updateFlag(context.database, 'apartment', true);
  context.changes.notifyEveryone(['flags']);
}
