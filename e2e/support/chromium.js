import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference. The headless shell uses the least CPU. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const LAUNCH_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--use-fake-device-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
  '--enable-unsafe-swiftshader',
  // Hinting changes text widths, and phones do not apply it.
  '--font-render-hinting=none',
];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Returns the options that launch the system's Chromium with a fake microphone, on loopback only. */
export function getLaunchOptions() {
  return { executablePath: process.env.CHROMIUM_PATH || findChromium(), args: LAUNCH_ARGUMENTS };
}
