import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { glob, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview/dist');

const SOURCE_PATTERNS = ['{src,assets,server/protocol,dev/preview}/**/*.*', 'package-lock.json'];
const EXCLUDED_PATTERNS = ['**/*.test.js', '**/*.d.ts', 'src/testing/**', 'dev/preview/dist/**'];

async function hashSources() {
  const hash = createHash('sha256');
  const filePaths = await Array.fromAsync(
    glob(SOURCE_PATTERNS, { cwd: ROOT_DIRECTORY, exclude: EXCLUDED_PATTERNS }),
  );
  for (const filePath of filePaths.sort()) {
    const { size, mtimeMs } = await stat(path.join(ROOT_DIRECTORY, filePath));
    hash.update(`${filePath}:${size}:${mtimeMs}\n`);
  }
  return hash.digest('hex');
}

/** Playwright's global setup: exports the preview, unless no source changed since the last export. */
export default async function exportPreview() {
  const markerPath = path.join(EXPORT_DIRECTORY, `${await hashSources()}.exported`);
  if (existsSync(markerPath)) return;

  await promisify(execFile)(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      EXPORT_DIRECTORY,
      'dev/preview',
    ],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  await writeFile(markerPath, '');
}
