import { createTurbineGlb } from '../../dev/demoData/turbineModel.js';
import { installSampleRecording } from '../../server/test/support/sampleRecording.js';
import { uploadContent } from '../../server/test/support/testContent.js';
import { createLocationDraft } from '../../server/test/support/testLocations.js';
import { getButton, openTab } from '../support/appActions.js';
import { openWorlds } from '../support/editorActions.js';
import { test } from '../support/fixtures.js';
import { disableGl } from '../support/listViewActions.js';
import { openRecordings } from '../support/recordingActions.js';
import { createHost } from '../support/sessionActions.js';
import { getContentCard } from '../support/uploadActions.js';
import { captureWithText } from './captureScreen.js';

test('Each 3D screen on a phone without GL', async ({ openApp, server }) => {
  const user = await createHost(server);
  await uploadContent(user, await createTurbineGlb(), { title: 'Wind turbine', type: 'model' });
  const draft = await createLocationDraft(user);
  const recording = await installSampleRecording(server, user);
  const page = await openApp(user, { path: '/profile', canvas: true, beforeLoad: disableGl });
  page.removeAllListeners('console');

  await getButton(page, 'Edit avatar').click();
  await captureWithText(page, "The 3D preview didn't load", 'no-gl-avatar');
  await getButton(page, 'Back').click();

  await openTab(page, 'Create');
  await getContentCard(page, 'Wind turbine').click();
  await captureWithText(page, "couldn't draw the model", 'no-gl-model');
  await getButton(page, 'Back').click();

  await openWorlds(page);
  await getButton(page, `Edit ${draft.name}`).click();
  await captureWithText(page, "3D isn't working", 'no-gl-editor');
  await getButton(page, 'Close editor').click();

  await openRecordings(page);
  await page.getByText(recording.title).click();
  await getButton(page, 'Play').click();
  await captureWithText(page, "3D isn't working", 'no-gl-playback');
});
