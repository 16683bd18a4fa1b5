import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createSlideDeck } from '../../server/test/support/samplePdfs.js';
import { uploadContent } from '../../server/test/support/testContent.js';
import { createPublishedLocation } from '../../server/test/support/testLocations.js';
import { placeContent, streamContent } from '../../server/test/support/testPresenting.js';
import { createSession, joinSession } from '../../server/test/support/testSessions.js';
import { getButton } from './appActions.js';
import { createHost } from './sessionActions.js';

const PICTURE_URL = new URL('../../server/assets/scenes/creative/cover.jpg', import.meta.url);

/** Options of `openApp`. With a screen reader, sessions open in list view. */
export const SCREEN_READER = { query: { screenReader: 'on' } };

export function getListView(page) {
  return page.getByRole('region', { name: 'List view' });
}

export async function joinInListView(page, title = 'Central Plaza') {
  await getButton(page, `Join ${title}`).click();
  await expect(getListView(page)).toBeVisible();
}

export async function openListTab(page, name) {
  await getListView(page).getByRole('tab', { name }).click();
}

export function getListRow(page, name) {
  return getListView(page).getByRole('button', { name });
}

export function getAnnouncements(page) {
  return page.evaluate(() => window.announcements.join('\n'));
}

/** A `beforeLoad` option of `openApp`, after which no GL context can be created. */
export async function disableGl(page) {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}

/** Starts "Design review" in a copy of the workshop room, with its host on a socket. */
export async function startWorkshopSession(server, settings) {
  const host = await createHost(server, { displayName: 'Priya N' });
  const location = await createPublishedLocation(host, {
    name: 'Kestrel workshop',
    templateId: 'workshop',
  });
  const session = await createSession(host, { locationId: location.id, ...settings });
  return { session, hostParticipant: await joinSession(host, session) };
}

/** Moves a socket participant into the table region `regionId`. */
export async function moveToTable(participant, regionId) {
  const { bounds } = participant.snapshot.layout.regions.find(({ id }) => id === regionId);
  await participant.moveTo({ x: bounds.x + 0.3, z: bounds.z + bounds.d - 0.3 });
}

/** Presents the two slides of "Production plan", and places the picture "Concert poster". */
export async function shareSampleContent(participant) {
  const jpeg = await readFile(PICTURE_URL);
  const deck = await createSlideDeck(
    ['The stage', 'The lights'].map((heading) => ({ heading, jpeg })),
  );
  const { user } = participant;
  await streamContent(
    participant,
    await uploadContent(user, deck, { type: 'slides', title: 'Production plan' }),
  );
  await placeContent(participant, await uploadContent(user, jpeg, { title: 'Concert poster' }), {
    x: 0,
    z: 0,
  });
}
