import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { getButton, openTab, signInByEmail } from '../support/appActions.js';
import { openWorlds, submitPublishForm } from '../support/editorActions.js';
import { test } from '../support/fixtures.js';
import { joinPlaza, openMenu, waitForWorld } from '../support/worldActions.js';
import { captureScreen, captureWithText } from './captureScreen.js';

const ADMIN_CLI_PATH = path.resolve(import.meta.dirname, '../../server/src/admin/index.js');
const ADMIN_EMAIL = 'ana@kestrel.example';

function runAdminCommand(server, ...commandArguments) {
  return promisify(execFile)(process.execPath, [ADMIN_CLI_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.context.config.databaseUrl },
  });
}

async function signUp({ openApp, server }, email, displayName) {
  const page = await openApp(null);
  await signInByEmail(page, server, email);
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await getButton(page, 'Save and explore').click();
  return page;
}

async function signUpFirstAdmin({ openApp, server }) {
  const options = ['--name', 'Kestrel Labs', '--plan', 'enterprise', '--admin-email', ADMIN_EMAIL];
  await runAdminCommand(server, 'create-organisation', ...options);
  return signUp({ openApp, server }, ADMIN_EMAIL, 'Ana K');
}

test('The first visitor of an empty server', async ({ openApp, server }) => {
  const page = await signUp({ openApp, server }, 'sam@visitor.example', 'Sam P');
  await captureWithText(page, 'No live sessions', 'first-visitor-explore');
  await joinPlaza(page);
  const menu = await openMenu(page);
  await captureScreen(page, 'first-visitor-menu');
  await getButton(menu, 'Leave').click();

  await openTab(page, 'Events');
  await captureWithText(page, 'No events scheduled', 'first-visitor-events');
  await openTab(page, 'Create');
  await captureWithText(page, 'Host and build with Plus', 'first-visitor-create');
  await getButton(page, 'Request an upgrade').click();
  await captureWithText(page, /request(ed| sent)/i, 'first-visitor-upgrade');
  await openTab(page, 'Profile');
  await captureWithText(page, 'Coming soon', 'first-visitor-profile');

  await runAdminCommand(server, 'grant-operator', '--email', 'sam@visitor.example');
  await page.getByRole('button', { name: 'Manage Rotunda' }).click();
  await captureWithText(page, 'Upgrade requests', 'first-operator');
});

test('The first session and event of an empty server', async ({ openApp, server }) => {
  const page = await signUpFirstAdmin({ openApp, server });
  await captureWithText(page, 'No live sessions', 'first-host-explore');
  await getButton(page, 'Start a session').first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Stand-up');
  await captureScreen(page, 'first-host-session-form');
  await getButton(page, 'Start session').click();
  await waitForWorld(page);
  await getButton(page, 'Leave').click();

  await openTab(page, 'Events');
  await getButton(page, 'New event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Launch day');
  await getButton(page, 'Schedule event').click();
  await captureWithText(page, 'Guest list', 'first-host-event');
  await getButton(page, 'Back').click();
  await captureWithText(page, 'Launch day', 'first-host-event-listed');
});

test('The first world and administration of an empty server', async ({ openApp, server }) => {
  const page = await signUpFirstAdmin({ openApp, server });
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Manage Kestrel Labs' }).click();
  await captureWithText(page, 'Invite people', 'first-admin-manage');
  await getButton(page, 'Back').click();

  await openWorlds(page);
  await getButton(page, 'Choose a template').click();
  await page.getByRole('textbox', { name: 'World name' }).fill('Kestrel HQ');
  await getButton(page, 'Start building').click();
  await waitForWorld(page, 'Kestrel HQ');
  await submitPublishForm(page, 'Organisation');
  await captureWithText(page, /published|is live/i, 'first-admin-published');
});
