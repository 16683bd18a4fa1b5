import assert from 'node:assert/strict';
import { mkdtempDisposable } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { loadConfig } from '../../src/config.js';
import { createServer } from '../../src/createServer.js';
import { createDatabase } from '../../src/platform/database.js';
import { assertMigrationsApplied } from '../../src/platform/migrations.js';
import { assertStorageWritable, createStorage } from '../../src/platform/storage.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createTestSettings } from '../support/testSettings.js';

const { url: databaseUrl, drop: dropDatabase } = await createTestDatabase();
const database = createDatabase({ databaseUrl }, console);
const settings = await createTestSettings({ databaseUrl, storageDirectory: '/var/lib/rotunda' });

after(async () => {
  await database.close();
  await dropDatabase();
});

describe('loadConfig', () => {
  const INVALID_SETTINGS = [
    ['SIGNING_SECRET', '', /SIGNING_SECRET is not set/],
    ['PUBLIC_URL', 'rotunda.example.com', /PUBLIC_URL is invalid/],
    ['NODE_URL', 'https://rotunda.example.com/node2', /NODE_URL is invalid \(must have no path\)/],
    ['TRUSTED_PROXIES', 'true', /TRUSTED_PROXIES is invalid \(must list addresses/],
    ['TURN_URLS', 'turn:turn.example.com', /TURN_SECRET is not set/],
  ];

  for (const [name, value, expectedMessage] of INVALID_SETTINGS) {
    test(`refuses ${name}="${value}"`, () => {
      assert.throws(() => loadConfig({ ...settings, [name]: value }), expectedMessage);
    });
  }

  test('accepts names, addresses and subnets in TRUSTED_PROXIES', () => {
    const config = loadConfig({ ...settings, TRUSTED_PROXIES: 'loopback, 10.0.0.0/8 fd00::1' });

    assert.deepEqual(config.trustedProxies, ['loopback', '10.0.0.0/8', 'fd00::1']);
  });
});

test('a node that starts slowly is in the cluster when its port opens', async (testContext) => {
  const directory = await mkdtempDisposable(path.join(os.tmpdir(), 'rotunda-storage-'));
  const config = loadConfig({ ...settings, STORAGE_DIRECTORY: directory.path });
  const { context, start, stop } = createServer({ config });
  testContext.after(() => stop().finally(directory.remove));
  // A running node deletes the row of one that has sent no heartbeat for 6 seconds.
  context.hooks.add('serverStarting', () => database.query('DELETE FROM nodes'));

  await start();

  assert.deepEqual(await database.query('SELECT id FROM nodes'), [{ id: context.node.id }]);
});

describe('assertMigrationsApplied', () => {
  test('accepts a migration of a later release', async () => {
    await database.query("INSERT INTO migrations (name, run_on) VALUES ('999_later', now())");

    await assert.doesNotReject(assertMigrationsApplied(databaseUrl));
  });

  test('names a pending migration', async () => {
    await database.query("DELETE FROM migrations WHERE name = '050_events'");

    await assert.rejects(assertMigrationsApplied(databaseUrl), /050_events. Run `npm run migrate`/);
  });
});

test('assertStorageWritable names a STORAGE_DIRECTORY that is not a directory', async () => {
  const config = { storageDirectory: import.meta.filename };

  await assert.rejects(
    assertStorageWritable({ config, node: { id: 'node' }, storage: createStorage(config) }),
    /Cannot write to STORAGE_DIRECTORY/,
  );
});
