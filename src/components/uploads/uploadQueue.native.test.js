import { waitFor } from '@testing-library/react-native';
import { mockApi, NETWORK_FAILURE } from '../../testing/mockApi.js';
import { createUploadQueue } from './uploadQueue.js';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const PICKED_FILE = {
  uri: 'file:///cache/plan.png',
  name: 'plan.png',
  mimeType: 'image/png',
  sizeBytes: 500,
};
const DETAILS = { title: 'Stage plan', scope: 'private' };
const PENDING_RESPONSE = new Promise(() => {});

function createUploadFiles() {
  const filesByDraftId = new Map();
  return {
    filesByDraftId,
    saveDraftFile: async (_userId, draftId, { uri }) => filesByDraftId.set(draftId, uri),
    getFormPart: async (_userId, draftId) => filesByDraftId.get(draftId),
    deleteDraftFile: async (_userId, draftId) => filesByDraftId.delete(draftId),
  };
}

/** Adds one draft. Each attempt to upload it receives the next of `uploadResponses`. */
async function addDraft(...uploadResponses) {
  const requests = mockApi({
    'POST /content': { id: 'item', storageKey: 'key' },
    'PUT /uploads/key': () => uploadResponses.shift(),
    'DELETE /content/item': {},
  });
  const uploadFiles = createUploadFiles();
  const queue = createUploadQueue('ana', uploadFiles);
  const countRequests = (route) => requests.filter((request) => request.route === route).length;
  await queue.addDraft(PICKED_FILE, DETAILS);
  const [{ id: draftId }] = queue.getDrafts();
  await waitFor(() => expect(countRequests('PUT /uploads/key')).toBe(1));
  return { queue, uploadFiles, draftId, countRequests };
}

function waitForDrafts(queue, expectedDrafts) {
  return waitFor(() => expect(queue.getDrafts()).toMatchObject(expectedDrafts));
}

test('removes the draft and its file once the server accepts it', async () => {
  const { queue, uploadFiles } = await addDraft({});

  await waitForDrafts(queue, []);

  expect(uploadFiles.filesByDraftId.size).toBe(0);
});

test('retries with the same server draft after a network failure', async () => {
  const { queue, draftId, countRequests } = await addDraft(NETWORK_FAILURE, {});
  await waitForDrafts(queue, [{ status: 'disconnected' }]);

  await queue.startUpload(draftId);

  expect(queue.getDrafts()).toEqual([]);
  expect(countRequests('POST /content')).toBe(1);
});

test('treats a conflict as success, because only the earlier response was lost', async () => {
  const { queue, draftId } = await addDraft(NETWORK_FAILURE, { error: 'conflict' });
  await waitForDrafts(queue, [{ status: 'disconnected' }]);

  await queue.startUpload(draftId);

  expect(queue.getDrafts()).toEqual([]);
});

test('creates a new server draft when the first one has expired', async () => {
  const { queue, draftId, countRequests } = await addDraft(
    NETWORK_FAILURE,
    { error: 'not_found' },
    {},
  );
  await waitForDrafts(queue, [{ status: 'disconnected' }]);

  await queue.startUpload(draftId);

  expect(countRequests('POST /content')).toBe(2);
});

test("keeps the server's reason for refusing a file", async () => {
  const { queue } = await addDraft({ error: 'invalid_request', message: 'That file is empty.' });

  await waitForDrafts(queue, [{ status: 'invalidFile', failureReason: 'That file is empty.' }]);
});

test('can retry a cancelled upload', async () => {
  const { queue, draftId } = await addDraft(PENDING_RESPONSE, {});
  await queue.cancelUpload(draftId);

  await queue.startUpload(draftId);

  expect(queue.getDrafts()).toEqual([]);
});

test('restores an upload that was running as interrupted', async () => {
  const { uploadFiles } = await addDraft(PENDING_RESPONSE);

  const restoredQueue = createUploadQueue('ana', uploadFiles);

  await waitForDrafts(restoredQueue, [{ title: 'Stage plan', status: 'interrupted' }]);
});

test('discards a draft on the phone and on the server', async () => {
  const { queue, draftId, uploadFiles, countRequests } = await addDraft(NETWORK_FAILURE);

  await queue.discardDraft(draftId);

  expect(uploadFiles.filesByDraftId.size).toBe(0);
  expect(countRequests('DELETE /content/item')).toBe(1);
});
