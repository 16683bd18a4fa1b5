import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import { createSession, getSuccessBody, requestJoin } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';
import { createAccount } from './accountActivities.js';
import { ACTIVITIES } from './activities.js';
import { listPersonalTables, searchStoredData } from './searchStoredData.js';

const VOICE_TRACK_PATH = '/tracks/';

const server = await setUpTestServer();
const { database } = server.context;
const { admin, member: colleague } = await createStaffedOrganisation(server);
const user = await createAccount(server, {
  email: 'zq1984@kestrel.example',
  displayName: 'Zorana Quillfeather',
});
const identifiers = [user.email, user.displayName, user.id];

function waitForJobs() {
  return waitUntil(async () => {
    const jobs = await database.query(
      "SELECT id FROM pgboss.job WHERE state < 'completed' AND start_after <= now()",
    );
    return jobs.length === 0;
  });
}

async function listSources(terms) {
  return (await searchStoredData(server.context, terms)).map(({ source }) => source);
}

describe('before the deletion', () => {
  before(async () => {
    for (const runActivity of ACTIVITIES) await runActivity({ server, user, colleague, admin });
    await waitForJobs();
    // After the wait, because the reservation expires.
    getSuccessBody(await requestJoin(user, await createSession(colleague)));
    await admin.put(`/suspensions/${user.id}`).expect(204);
  });

  test('the search finds the user in every table that can refer to one', async () => {
    const sources = await listSources(identifiers);

    const unusedTables = (await listPersonalTables(database)).filter(
      (name) => !sources.includes(name),
    );
    assert.deepEqual(unusedTables, [], `ACTIVITIES must store a row in ${unusedTables.join(', ')}`);
  });

  test('the search finds the name and the id in compressed files', async () => {
    for (const term of [user.displayName, user.id]) {
      assert.ok(
        (await listSources([term])).some((source) => source.endsWith('.gz')),
        term,
      );
    }
  });

  test('the search reads the job queue', async () => {
    const job = await database.queryOne('SELECT id FROM pgboss.job LIMIT 1');

    assert.ok((await listSources([job.id])).includes('pgboss.job'));
  });

  test("a colleague's recording has the user's voice track", async () => {
    assert.equal((await listSources([VOICE_TRACK_PATH])).length, 1);
  });
});

describe('after the deletion', () => {
  before(async () => {
    const request = getSuccessBody(await user.post('/deletion-requests'));
    getSuccessBody(await admin.post(`/deletion-requests/${request.id}/complete`));
    await waitForJobs();
  });

  test('only the completed request holds the id, and nothing holds the email or name', async () => {
    assert.deepEqual(await searchStoredData(server.context, identifiers), [
      { source: 'public.deletion_requests', term: user.id },
    ]);
  });

  test("no recording has the user's voice track", async () => {
    assert.deepEqual(await listSources([VOICE_TRACK_PATH]), []);
  });
});
