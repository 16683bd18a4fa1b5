import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { LOOPBACK_ADDRESS, findFreePort } from '../server/test/support/ports.js';
import { waitUntil } from '../server/test/support/waitUntil.js';

const START_TIMEOUT_MS = 180_000;

const serverPort = String(await findFreePort());
const expoPort = String(await findFreePort());
const serverUrl = `http://${LOOPBACK_ADDRESS}:${serverPort}`;
const expoUrl = `http://localhost:${expoPort}`;

const command = spawn('npm', ['run', 'dev', '--', '--port', expoPort], {
  detached: true,
  stdio: ['ignore', 'pipe', 'inherit'],
  env: { ...process.env, HOST: LOOPBACK_ADDRESS, PORT: serverPort },
});
let output = '';
command.stdout.on('data', (chunk) => (output += chunk));

after(async () => {
  // A negative id signals the process group: npm, the server and Expo.
  process.kill(-command.pid, 'SIGINT');
  await once(command, 'close');
});

await waitUntil(
  () => {
    assert.equal(command.exitCode, null, `npm run dev exited:\n${output}`);
    return fetch(`${expoUrl}/status`).catch(() => null);
  },
  { timeoutMs: START_TIMEOUT_MS },
);

function postJson(path, body) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(serverUrl + path, { method: 'POST', headers, body: JSON.stringify(body) });
}

test('npm run dev starts the server', async () => {
  assert.equal((await fetch(`${serverUrl}/health`)).status, 200);
});

test('npm run dev serves the app manifest to a phone', async () => {
  const response = await fetch(expoUrl, {
    headers: { 'Expo-Platform': 'ios', Accept: 'application/json' },
  });

  assert.equal((await response.json()).extra.expoClient.name, 'Rotunda');
});

test('a test login signs in with the code that npm run dev prints', async () => {
  const email = 'ana@kestrel.example';
  await postJson('/auth/code', { email });
  const [, code] = await waitUntil(() => output.match(/(\d{8}) is your Rotunda sign-in code/));

  const response = await postJson('/auth/verify', { email, code });

  assert.equal((await response.json()).user.displayName, 'Ana K');
});
