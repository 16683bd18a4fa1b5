import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { StartupError } from '../platform/startup.js';

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
/** ffmpeg 6.1 and later exit with the negated errno, modulo 256. */
export const FFMPEG_ENOSPC_EXIT_CODE = 228;

function runProgram(program, programArguments, { signal } = {}) {
  return promisify(execFile)(program, ['-v', 'error', ...programArguments], {
    maxBuffer: MAX_OUTPUT_BYTES,
    signal,
  });
}

/** @returns {Promise<{ stdout: string, stderr: string }>} */
export function runFfmpeg(ffmpegArguments, { signal } = {}) {
  return runProgram('ffmpeg', ['-nostdin', '-y', ...ffmpegArguments], { signal });
}

/** Returns ffprobe's `{ format, streams }`. */
export async function probeMedia(inputArguments) {
  const { stdout } = await runProgram('ffprobe', [
    '-show_format',
    '-show_streams',
    '-of',
    'json',
    ...inputArguments,
  ]);
  return JSON.parse(stdout);
}

export async function assertFfmpegInstalled() {
  try {
    await Promise.all(['ffmpeg', 'ffprobe'].map((program) => runProgram(program, ['-version'])));
  } catch (error) {
    throw new StartupError(
      `Cannot run ffmpeg and ffprobe (${error.code}). Install ffmpeg ("apt install ffmpeg" or "brew install ffmpeg") and put it on PATH.`,
    );
  }
}
