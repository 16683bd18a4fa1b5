import { getVisibleRecording } from './access.js';
import { formatRecording } from './formatRecording.js';
import { getChunkKey, getManifest } from './playback.js';
import { deleteRecording, listRecordings, retryRecording, updateRecording } from './service.js';
import { readJsonFile } from './storedFiles.js';

export function registerRecordingRoutes(context) {
  const { router, storage } = context;

  router.get('/recordings', async (request, response) => {
    response.json(await listRecordings(context, request.user, request.query));
  });

  router.get('/recordings/:recordingId', async ({ user, params }, response) => {
    const recording = await getVisibleRecording(context, user, params.recordingId);
    response.json(formatRecording(context, recording));
  });

  router.patch('/recordings/:recordingId', async ({ user, params, body }, response) => {
    const recording = await updateRecording(context, user, params.recordingId, body);
    response.json(formatRecording(context, recording));
  });

  router.delete('/recordings/:recordingId', async ({ user, params }, response) => {
    await deleteRecording(context, user, params.recordingId);
    response.status(204).end();
  });

  router.post('/recordings/:recordingId/retry', async ({ user, params }, response) => {
    const recording = await retryRecording(context, user, params.recordingId);
    response.json(formatRecording(context, recording));
  });

  router.get('/recordings/:recordingId/manifest', async (request, response) => {
    response.json(await getManifest(context, request, request.params.recordingId));
  });

  router.get('/recordings/:recordingId/chunks/:chunkIndex', async (request, response) => {
    const { recordingId, chunkIndex } = request.params;
    const chunkKey = await getChunkKey(context, request.user, recordingId, Number(chunkIndex));
    response.set('Cache-Control', 'no-store');
    if (request.acceptsEncodings('gzip')) {
      const compressedBytes = Buffer.from(await storage.getBytes(chunkKey));
      response.set('Content-Encoding', 'gzip').type('json').send(compressedBytes);
    } else {
      response.json(await readJsonFile(context, chunkKey));
    }
  });
}
