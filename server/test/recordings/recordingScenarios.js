import { installSampleRecording } from '../support/sampleRecording.js';
import { downloadRecording, recordSession, startRecording } from '../support/testRecordings.js';
import {
  createSession,
  getSuccessBody,
  joinSession,
  startHostedSession,
} from '../support/testSessions.js';

/** Gives a new host the sample recording. `path` is its REST path. */
export async function createRecording(server, hostAttributes) {
  const host = await server.createUser({ tier: 'plus', ...hostAttributes });
  const recording = await installSampleRecording(server, host);
  return { host, recording, path: `/recordings/${recording.id}` };
}

export async function joinAsHost(server, userAttributes, settings) {
  const user = await server.createUser({ tier: 'plus', ...userAttributes });
  return joinSession(user, await createSession(user, settings));
}

/** Shares the recording at `path` with a new free user, and returns that user. */
export async function addViewer(server, { host, path }, body) {
  const viewer = await server.createUser();
  await host
    .post(`${path}/shares`)
    .send({ emails: viewer.email, ...body })
    .expect(200);
  return viewer;
}

export async function listItems(user, path) {
  return getSuccessBody(await user.get(path)).items;
}

export async function isListed(user, recording, query = '') {
  return (await listItems(user, `/recordings${query}`)).some(({ id }) => id === recording.id);
}

export async function startRecordedSession(server) {
  const hostedSession = await startHostedSession(server);
  return { ...hostedSession, recording: await startRecording(hostedSession.host) };
}

export async function recordAndDownload(host, runActions) {
  return downloadRecording(host.user, await recordSession(host, runActions));
}
