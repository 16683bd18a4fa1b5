// Checks the prerequisites before anything imports the server's packages.
import { existsSync } from 'node:fs';

const MIN_NODE_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < MIN_NODE_VERSION) {
  console.error(
    `Rotunda needs Node ${MIN_NODE_VERSION} or later, but this is Node ${process.versions.node}.`,
  );
  process.exit(1);
}
if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
  console.error("The server's packages are not installed. Run `npm ci --prefix server`.");
  process.exit(1);
}

await import('./runServerAndExpo.js');
