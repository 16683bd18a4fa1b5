import { after } from 'node:test';
import { startTestServer } from './testServer.js';

/** Starts a server for one node:test file, and stops it after the file's last test. */
export async function setUpTestServer(options) {
  const server = await startTestServer(options);
  after(() => server.stop());
  return server;
}
