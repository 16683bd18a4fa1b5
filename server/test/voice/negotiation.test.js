import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from '../../src/config.js';
import { assertTurnSettings, createIceServers } from '../../src/voice/iceServers.js';
import { removeCandidates } from '../../src/voice/sdp.js';
import { getDatabaseUrl } from '../support/testDatabase.js';
import { createTestSettings } from '../support/testSettings.js';

test('removes every candidate from an answer, with any line ending or indentation', () => {
  const candidate = 'candidate:1 1 UDP 1 127.0.0.1 9 typ host';

  const sdp = removeCandidates(`v=0\r\na=${candidate}\n a=${candidate}\ra=mid:upstream\r\n`);

  assert.equal(sdp, 'v=0\r\na=mid:upstream\r\n');
});

test('names no ICE server without TURN_URLS', () => {
  assert.deepEqual(createIceServers({ config: { turnUrls: [] } }, 'user-1'), []);
});

test('refuses TURN_URLS without TURN_SECRET', async () => {
  const settings = await createTestSettings({
    databaseUrl: getDatabaseUrl(),
    storageDirectory: 'storage',
  });

  assert.throws(
    () => loadConfig({ ...settings, TURN_URLS: 'turn:127.0.0.1' }),
    /TURN_SECRET is not set/,
  );
});

test('refuses a TURN_URLS entry without a TURN scheme', () => {
  const settings = { turnUrls: ['127.0.0.1:3478'], turnSecret: 'secret' };

  assert.throws(() => assertTurnSettings(settings), /received 127.0.0.1:3478/);
});
