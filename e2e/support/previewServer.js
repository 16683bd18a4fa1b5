import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { LOOPBACK_ADDRESS } from '../../server/test/support/ports.js';
import { EXPORT_DIRECTORY } from './exportPreview.js';

const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript' };

async function sendFile(request, response) {
  const { pathname } = new URL(request.url, `http://${LOOPBACK_ADDRESS}`);
  // A path without an extension is a deep link, which the app itself resolves.
  const filePath = path.join(EXPORT_DIRECTORY, path.extname(pathname) ? pathname : 'index.html');
  try {
    const body = await readFile(filePath);
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    response.end(body);
  } catch {
    response.writeHead(404).end();
  }
}

/** Serves the exported preview on a free loopback port. */
export async function startPreviewServer() {
  const server = http.createServer(sendFile).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
