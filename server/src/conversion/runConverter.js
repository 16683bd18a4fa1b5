import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { GIGABYTE } from '#protocol/content.js';
import { ConversionError } from './conversionError.js';

const CONVERTER_PATH = path.join(import.meta.dirname, 'converterProcess.js');
const MEMORY_LIMIT_BYTES = 1.5 * GIGABYTE;

/** The memory monitor and the kernel send SIGKILL. V8 aborts when its heap is full. */
const OUT_OF_MEMORY_SIGNALS = ['SIGKILL', 'SIGABRT'];

/**
 * @typedef {object} ConversionTask
 * @property {'model' | 'image' | 'video' | 'slides'} type
 * @property {string} format As `detectFormat` returns it.
 * @property {string} inputPath
 * @property {string} outputDirectory Receives the converted files and the thumbnail.
 */

function killProcessGroup(child) {
  try {
    process.kill(-child.pid, 'SIGKILL');
  } catch {
    // The group has already exited, or the platform has no process groups.
    child.kill('SIGKILL');
  }
}

/**
 * Converts one file in a child process that receives none of the server's settings.
 *
 * @param {ConversionTask} task
 * @param {{ timeoutMs: number, memoryLimitBytes?: number, signal?: AbortSignal }} limits
 * @returns {Promise<{ fileName: string }>} With the measurements that the type has.
 */
export async function runConverter(
  task,
  { timeoutMs, memoryLimitBytes = MEMORY_LIMIT_BYTES, signal },
) {
  signal?.throwIfAborted();
  // `detached` starts a process group, which includes any ffmpeg that the child runs.
  const child = fork(CONVERTER_PATH, [JSON.stringify({ task, memoryLimitBytes })], {
    detached: true,
    env: { PATH: process.env.PATH },
    execArgv: [],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  let reply = {};
  let hasTimedOut = false;
  const killChild = () => killProcessGroup(child);
  const timer = setTimeout(() => {
    hasTimedOut = true;
    killChild();
  }, timeoutMs);
  signal?.addEventListener('abort', killChild);
  child.once('message', (message) => {
    reply = message;
  });
  const [exitCode, exitSignal] = await once(child, 'close').finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', killChild);
  });

  if (reply.result) return reply.result;
  signal?.throwIfAborted();
  if (reply.failureReason) {
    throw new ConversionError(reply.failureReason, { cause: new Error(reply.details) });
  }
  if (hasTimedOut) {
    throw new ConversionError('This file took too long to prepare. Try a shorter or simpler one.');
  }
  if (OUT_OF_MEMORY_SIGNALS.includes(exitSignal)) {
    throw new ConversionError(
      'This file needs too much memory to prepare. Try a smaller or simpler one.',
    );
  }
  throw new Error(
    `Converter for type ${task.type} exited with ${exitSignal ?? exitCode}: ${reply.details}`,
  );
}
