import { once } from 'node:events';

/** A problem in the environment. Its message is one line that says what to do. */
export class StartupError extends Error {}

/** Runs an entry point, and prints a `StartupError` without a stack trace. */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

export function waitForStopSignal() {
  return Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}

/** @param {string} settingNames The settings that the error message suggests changing. */
export async function listenOnPort(server, { host, port }, settingNames) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.code}). Set ${settingNames}.`,
    );
  }
}
