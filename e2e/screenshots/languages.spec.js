import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { createReadyContent } from '../../server/test/support/testContent.js';
import { joinEvent, requestRsvp, scheduleEvent } from '../../server/test/support/testEvents.js';
import { getButton, openTab } from '../support/appActions.js';
import { test } from '../support/fixtures.js';
import { openProfileRow } from '../support/sessionActions.js';
import { captureWithText } from './captureScreen.js';
import { ARABIC_NAME, JAPANESE_NAME, LONG_NAME } from './sampleText.js';

const ARABIC_TITLE = 'المؤتمر السنوي لسلامة المختبرات والاستجابة للطوارئ';
const JAPANESE_TITLE = '新入社員のための研究室安全講習と緊急時対応ワークショップ';

test('Arabic and Japanese names and titles', async ({ openApp, server }) => {
  const { id: orgId } = await server.createOrganisation({ name: 'مختبرات الصقر' });
  const createMember = (displayName, attributes) =>
    server.createUser({ displayName, orgId, tier: 'enterprise', ...attributes });
  const admin = await createMember(JAPANESE_NAME, { isOrgAdmin: true });
  const host = await createMember(ARABIC_NAME, { avatar: { bodyPreset: 'hijab' } });
  await createReadyContent(server, host, { title: JAPANESE_TITLE, scope: 'org' });
  const { event: liveEvent } = await scheduleEvent(server, {
    host,
    title: ARABIC_TITLE,
    locationId: PLAZA_LOCATION_IDS.education,
    description:
      'نرحب بكم في Education Plaza لحضور اليوم التدريبي. يبدأ البرنامج في التاسعة صباحا.',
    startOffsetMs: 0,
  });
  await joinEvent(host, liveEvent);
  const { event } = await scheduleEvent(server, { host: admin, title: JAPANESE_TITLE });
  for (const guest of [host, await createMember(LONG_NAME)]) await requestRsvp(guest, event);

  const page = await openApp(admin);
  await captureWithText(page, ARABIC_TITLE, 'languages-explore');
  await openTab(page, 'Events');
  await captureWithText(page, JAPANESE_TITLE, 'languages-events');
  await getButton(page, `Join ${ARABIC_TITLE}`).click();
  await captureWithText(page, 'Join event', 'languages-event-walk-in');
  await getButton(page, 'Not now').click();
  await getButton(page, ARABIC_TITLE).click();
  await captureWithText(page, 'Open to everyone', 'languages-event');
  await getButton(page, 'Back').click();
  await page.getByText(JAPANESE_TITLE).click();
  await getButton(page, 'Guest list').click();
  await captureWithText(page, LONG_NAME, 'languages-guests');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openProfileRow(page, 'Manage');
  await page.getByRole('button', { name: 'Content and storage' }).click();
  await captureWithText(page, JAPANESE_TITLE, 'languages-manage-content');
});
