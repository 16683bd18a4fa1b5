import { createReadyContent } from '../support/testContent.js';
import { placeContent } from '../support/testPresenting.js';
import { joinSession, startHostedSession } from '../support/testSessions.js';

export function createItem(server, { user }, attributes) {
  return createReadyContent(server, user, { type: 'model', scope: 'public', ...attributes });
}

export function removeObject(participant, { id }) {
  return participant.request('object:remove', { objectId: id });
}

export async function startSessionWithObject(server, { scope = 'public', ...settings } = {}) {
  const { host, ...fixture } = await startHostedSession(server, settings);
  const item = await createItem(server, host, { scope });
  return { ...fixture, host, item, object: await placeContent(host, item) };
}

export async function getLateJoinerObjects(server, session) {
  return (await joinSession(await server.createUser(), session)).snapshot.placedObjects;
}
