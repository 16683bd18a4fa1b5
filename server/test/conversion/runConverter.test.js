import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEGABYTE } from '#protocol/content.js';
import { MINUTE_MS } from '#protocol/limits.js';
import { runDecoder } from '../../src/conversion/conversionError.js';
import { FFMPEG_ENOSPC_EXIT_CODE, assertFfmpegInstalled } from '../../src/conversion/ffmpeg.js';
import { runConverter } from '../../src/conversion/runConverter.js';
import { createPng, createVideo } from '../support/sampleFiles.js';
import { convertBytes } from './convertBytes.js';

async function convertWithLimits(limits) {
  const convertFile = (task) =>
    runConverter({ ...task, type: 'image' }, { timeoutMs: MINUTE_MS, ...limits });
  return convertBytes(convertFile, 'png', await createPng({ width: 2000, height: 2000 }));
}

test('ends a conversion at its timeout', async () => {
  await assert.rejects(convertWithLimits({ timeoutMs: 1 }), /took too long/);
});

test('ends a conversion at its memory limit', async () => {
  await assert.rejects(convertWithLimits({ memoryLimitBytes: 1 }), /too much memory/);
});

test(
  "counts ffmpeg's memory towards the limit",
  { skip: process.platform !== 'linux' },
  async () => {
    const video = await createVideo({
      size: '3840x2160',
      outputArguments: ['-preset', 'ultrafast'],
    });
    const limits = { timeoutMs: MINUTE_MS, memoryLimitBytes: 150 * MEGABYTE };
    const convertFile = (task) => runConverter({ ...task, type: 'video' }, limits);

    await assert.rejects(convertBytes(convertFile, 'mp4', video), /too much memory/);
  },
);

test('does not report a full disk as a damaged file', async () => {
  const diskError = Object.assign(new Error('Command failed'), { code: FFMPEG_ENOSPC_EXIT_CODE });

  await assert.rejects(
    runDecoder('video', () => Promise.reject(diskError)),
    diskError,
  );
});

test('rejects with the reason of an abort signal, so that the job is retried', async () => {
  await assert.rejects(convertWithLimits({ signal: AbortSignal.abort() }), { name: 'AbortError' });
});

test('says how to install ffmpeg when it is not on PATH', async (testContext) => {
  testContext.mock.property(process, 'env', { PATH: import.meta.dirname });

  await assert.rejects(
    assertFfmpegInstalled(),
    /^Error: Cannot run ffmpeg.*Install ffmpeg.*PATH\.$/,
  );
});
