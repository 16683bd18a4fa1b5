import {
  BODY_PRESETS,
  HAIR_COLORS,
  OUTFIT_COLORS,
  OUTFIT_IDS,
  SKIN_TONES,
} from '@rotunda/protocol/avatarOptions.js';
import { joinEvent } from '../../server/test/support/testEvents.js';
import { getButton } from './appActions.js';
import { openChat, waitForWorld } from './worldActions.js';

const GUEST_NAMES = [
  'Mina R',
  'Anastasia Konstantinopoulou-Reid',
  'Elena',
  '佐藤 美咲',
  'Joy O',
  'Omar D',
  'Mei',
];

/** Connects guests with different names and avatars to an event, each on a socket. */
export async function joinScriptedGuests(server, event, guestCount, names = GUEST_NAMES) {
  const guests = [];
  for (let index = 0; index < guestCount; index += 1) {
    const pickOption = (options, step = 1) => options[Math.floor(index * step) % options.length];
    const avatar = {
      bodyPreset: pickOption(BODY_PRESETS),
      skinTone: pickOption(SKIN_TONES, 3),
      hairColor: pickOption(HAIR_COLORS, 1.4),
      outfitId: pickOption(OUTFIT_IDS, 1.3),
      outfitColor: pickOption(OUTFIT_COLORS, 0.7),
    };
    guests.push(
      await joinEvent(await server.createUser({ displayName: pickOption(names), avatar }), event),
    );
  }
  return guests;
}

/** Opens the event's page as `user`, and joins from it. */
export async function openLiveEvent(openApp, user, event, appOptions) {
  const page = await openApp(user, { path: `/event/${event.id}`, ...appOptions });
  await getButton(page, `Join ${event.title}`).click();
  await waitForWorld(page, event.location.name);
  return page;
}

/** Returns the drawer's locator. */
export async function openDrawerTab(page, name) {
  const drawer = await openChat(page);
  await drawer.getByRole('tab', { name }).click();
  return drawer;
}

/** Fills in the open New poll sheet. */
export async function fillPollForm(page, question, options) {
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  for (const [index, option] of options.entries()) {
    if (index >= 2) await getButton(page, 'Add option').click();
    await page.getByRole('textbox', { name: `Option ${index + 1}` }).fill(option);
  }
}
