import { NETWORK_FAILURE, mockApi } from '../../../testing/mockApi.js';
import { openRecord } from './draftRecords.js';
import { SAVE_DELAY_MS, createDraftSaver } from './draftSaver.js';

const USER_ID = 'user-1';
const LOCATION_ID = 'location-1';
const RECORD = {
  locationId: LOCATION_ID,
  revision: 1,
  document: { name: 'A' },
  isDirty: false,
  sentDocument: null,
};

/** Returns the state of a mock server that stores one draft and checks its revision. */
function mockDraftApi() {
  const server = {
    revision: 1,
    document: RECORD.document,
    isReachable: true,
    dropsResponses: false,
  };

  function saveDocument({ body }) {
    if (body.revision !== server.revision) return { error: 'stale_version', message: 'Changed.' };
    Object.assign(server, { revision: server.revision + 1, document: body.document });
    return server.dropsResponses ? NETWORK_FAILURE : { revision: server.revision };
  }

  mockApi({
    [`GET /locations/${LOCATION_ID}/draft`]: () =>
      server.isReachable ? { ...server } : NETWORK_FAILURE,
    [`PUT /locations/${LOCATION_ID}/draft`]: (request) =>
      server.isReachable ? saveDocument(request) : NETWORK_FAILURE,
  });
  return server;
}

/** Renames the draft to B and attempts one save. */
async function saveChange(serverState) {
  const server = Object.assign(mockDraftApi(), serverState);
  const saver = createDraftSaver(USER_ID, RECORD);
  saver.setDocument({ name: 'B' });
  await saver.attemptSave();
  return { server, saver };
}

const CONFLICTING_STATE = { revision: 2, document: { name: 'Other' } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends consecutive changes as one request after the delay', async () => {
  const server = mockDraftApi();
  const saver = createDraftSaver(USER_ID, RECORD);

  saver.setDocument({ name: 'B' });
  saver.setDocument({ name: 'C' });
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(server).toMatchObject({ revision: 2, document: { name: 'C' } });
});

test('sends a change that was made during a request', async () => {
  const server = mockDraftApi();
  const saver = createDraftSaver(USER_ID, RECORD);
  saver.setDocument({ name: 'B' });

  const pendingSave = saver.flushChanges();
  saver.setDocument({ name: 'C' });
  await pendingSave;

  expect(server.document).toEqual({ name: 'C' });
});

test('opens the unsent changes after a restart', async () => {
  const { server } = await saveChange({ isReachable: false });
  server.isReachable = true;

  const record = await openRecord(USER_ID, LOCATION_ID);

  expect(record).toMatchObject({ document: { name: 'B' }, isDirty: true });
});

test('reports no conflict after a lost response', async () => {
  const { server, saver } = await saveChange({ dropsResponses: true });
  server.dropsResponses = false;

  saver.setDocument({ name: 'C' });
  await saver.attemptSave();

  expect([saver.getState().status, server.document.name]).toEqual(['saved', 'C']);
});

test("reports a conflict and keeps the other device's document", async () => {
  const { server, saver } = await saveChange(CONFLICTING_STATE);

  expect([saver.getState().status, server.document.name]).toEqual(['conflict', 'Other']);
});

test('keepLocalDocument replaces the document on the server', async () => {
  const { server, saver } = await saveChange(CONFLICTING_STATE);

  await saver.keepLocalDocument();

  expect(server.document).toEqual({ name: 'B' });
});

test('keepServerDocument replaces the document on the phone', async () => {
  const { server, saver } = await saveChange(CONFLICTING_STATE);

  await saver.keepServerDocument();
  server.isReachable = false;

  expect(await openRecord(USER_ID, LOCATION_ID)).toMatchObject({
    ...CONFLICTING_STATE,
    isDirty: false,
  });
});
