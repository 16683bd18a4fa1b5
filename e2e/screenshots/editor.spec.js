import { DEMO_LOCATIONS, createLogo } from '../../dev/demoData/locations.js';
import { createTurbineGlb } from '../../dev/demoData/turbineModel.js';
import { uploadContent } from '../../server/test/support/testContent.js';
import {
  addItems,
  buildItem,
  createLocationDraft,
  createPublishedLocation,
} from '../../server/test/support/testLocations.js';
import { createStaffedOrganisation } from '../../server/test/support/testOrganisations.js';
import { createSession } from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import {
  addItem,
  openCharacterForm,
  openEditor,
  openPanelTab,
  openWorlds,
  submitPublishForm,
} from '../support/editorActions.js';
import { test } from '../support/fixtures.js';
import { goOffline, goOnline } from '../support/network.js';
import { closeSheet } from '../support/worldActions.js';
import {
  ALL_VIEWPORTS,
  captureConfirmation,
  captureScreen,
  captureWithText,
} from './captureScreen.js';
import { SCENE_CANVAS, setDrawingEnabled, waitForObjects } from './sceneCanvas.js';

const [{ email, logoPath, ...EXPO }] = DEMO_LOCATIONS;

test('the list of worlds and the new world form', async ({ openApp, server }) => {
  const { admin, member } = await createStaffedOrganisation(server, { name: 'Kestrel Labs' });
  const page = await openApp(admin);
  await openWorlds(page);
  await getButton(page, 'Choose a template').waitFor();
  await captureScreen(page, 'worlds-empty');

  await createLocationDraft(member, {
    name: 'Leadership offsite and quarterly planning workshop 2027',
    templateId: 'workshop',
  });
  const { id: locationId } = await createPublishedLocation(admin, EXPO);
  await createSession(admin, { locationId });
  await page.getByText('Published').waitFor();
  await captureScreen(page, 'worlds-full');

  await getButton(page, `More for ${EXPO.name}`).click();
  await captureScreen(page, 'worlds-actions');
  await getButton(page, 'Delete world').click();
  await captureConfirmation(page, `Delete “${EXPO.name}”?`, 'delete-world', 'Delete');
  await captureConfirmation(page, 'Still in use', 'in-use');

  await getButton(page, 'New world').click();
  await page.getByRole('textbox', { name: 'World name' }).fill('Kestrel HQ');
  await page.getByRole('radio', { name: 'Brand colour: Teal' }).click();
  await captureScreen(page, 'worlds-new');
  await page.getByRole('button', { name: 'Add a logo' }).click();
  await captureWithText(page, 'Choose a logo', 'worlds-logo');
});

test('the editor', async ({ openApp, server }) => {
  const { admin } = await createStaffedOrganisation(server, { name: 'Kestrel Labs' });
  const logo = await uploadContent(admin, await createLogo(DEMO_LOCATIONS[0]), { title: 'Logo' });
  await uploadContent(admin, await createTurbineGlb(), { title: 'Wind turbine', type: 'model' });
  const draft = await createLocationDraft(admin, { ...EXPO, logoContentId: logo.id });
  const page = await openEditor(openApp, admin, draft, SCENE_CANVAS);
  await waitForObjects(page, 'sign', 2);
  await waitForObjects(page, 'screen');
  await waitForObjects(page, 'textPlate');
  await waitForObjects(page, 'prop', 4);
  await captureScreen(page, 'editor-objects');

  await addItem(page, 'Objects', 'Armchair');
  await waitForObjects(page, 'prop', 5);
  await captureScreen(page, 'editor-prop', ALL_VIEWPORTS);
  await getButton(page, 'Undo').click();

  await addItem(page, 'Zones', 'Outfit zone');
  await captureScreen(page, 'editor-zone');
  await addItem(page, 'Zones', 'Portal');
  await page.getByRole('button', { name: 'Leads to' }).click();
  await captureWithText(page, 'One place', 'editor-portal');
  await closeSheet(page);
  await getButton(page, 'Done').click();
  await waitForObjects(page, 'portal', 1);
  await captureScreen(page, 'editor-zones');
  await openPanelTab(page, 'My content');
  await getButton(page, 'Add Wind turbine').waitFor();
  await captureScreen(page, 'editor-content');

  await getButton(page, 'Walk through').click();
  await captureScreen(page, 'editor-walk-through');
  await getButton(page, 'Back to editing').click();
  await setDrawingEnabled(page, true);
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish world').waitFor();
  await setDrawingEnabled(page, false);
  await captureScreen(page, 'editor-publish');
  await getButton(page, 'Publish world').click();
  await getButton(page, 'Share and publish').waitFor();
  await captureScreen(page, 'editor-publish-scope');
});

test("the editor's sheets and refusals", async ({ openApp, server }) => {
  const owner = await server.createUser({ tier: 'plus' });
  const sofas = Array.from({ length: 48 }, () => buildItem('prop', { propId: 'sofa', z: 19.5 }));
  const draft = await createLocationDraft(owner, { items: [...EXPO.items, ...sofas] });
  const page = await openEditor(openApp, owner, draft);

  await getButton(page, 'Name, colour and logo').click();
  await captureScreen(page, 'editor-branding');
  await closeSheet(page);
  await getButton(page, 'Over budget').click();
  await captureScreen(page, 'editor-budget');
  await closeSheet(page);
  await submitPublishForm(page, 'Public');
  await page.getByText('Sofa × 49').waitFor();
  await captureScreen(page, 'editor-publish-refused');
  await closeSheet(page);

  await goOffline(page);
  await openCharacterForm(page, { name: 'Ada', notes: 'Lunch is at noon.' });
  await captureScreen(page, 'editor-character');
  await getButton(page, 'Add character').click();
  await page.getByText('Changes are saved on this phone.').waitFor();
  await captureScreen(page, 'editor-offline');
  await addItem(page, 'Zones', 'Outfit zone');
  await page.getByRole('button', { name: 'Outfit in this zone' }).click();
  await captureScreen(page, 'editor-outfit');
  await closeSheet(page);
  await page.getByRole('button', { name: /^Name (?!,)/ }).click();
  await captureScreen(page, 'editor-item-name');
  await closeSheet(page);

  await addItems(owner, draft, [buildItem('prop')]);
  await goOnline(page);
  await page.getByText('Keep my version').waitFor();
  await captureScreen(page, 'editor-conflict');
});
