import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { convertVideo } from '../../src/conversion/convertVideo.js';
import { probeMedia } from '../../src/conversion/ffmpeg.js';
import { createVideo, truncateFile } from '../support/sampleFiles.js';
import { convertBytes } from './convertBytes.js';

const LOCATION = '+51.5000-000.1200/';
const TRACK_MATRIX_OFFSET = 44;
const FIXED_POINT_ONE = 0x10000;

const h264Video = await createVideo({
  format: 'mov',
  durationSec: 2,
  outputArguments: [
    '-profile:v',
    'baseline',
    '-metadata',
    `location=${LOCATION}`,
    '-movflags',
    '+faststart',
  ],
});
const h264Result = await convertBytes(convertVideo, 'mov', h264Video);

/** Sets the first track's display matrix to a quarter turn, as a phone held upright does. */
function rotateTrack(bytes) {
  const matrixOffset = bytes.indexOf('tkhd') + TRACK_MATRIX_OFFSET;
  [0, 1, 0, -1, 0].forEach((value, index) =>
    bytes.writeInt32BE(value * FIXED_POINT_ONE, matrixOffset + 4 * index),
  );
  return bytes;
}

async function probeStreams({ outputPath }) {
  return (await probeMedia([outputPath])).streams;
}

test('copies an H.264 track without encoding it again', async () => {
  const [video] = await probeStreams(h264Result);

  assert.equal(video.profile, 'Constrained Baseline');
});

test('removes the location tag', () => {
  assert.ok(h264Video.includes(LOCATION));
  assert.ok(!h264Result.output.includes(LOCATION) && !h264Result.output.includes('loci'));
});

test('reports the duration', () => {
  assert.equal(Math.round(h264Result.durationSec), 2);
});

test('writes a poster', async () => {
  const { format, width } = await sharp(
    path.join(h264Result.outputDirectory, 'thumbnail.jpg'),
  ).metadata();

  assert.deepEqual({ format, width }, { format: 'jpeg', width: 160 });
});

test('encodes a WebM recording without a declared duration as H.264 and AAC', async () => {
  const bytes = await createVideo({
    format: 'webm',
    outputArguments: ['-c:v', 'libvpx', '-live', '1'],
  });

  const streams = await probeStreams(await convertBytes(convertVideo, 'webm', bytes));

  assert.deepEqual(
    streams.map((stream) => stream.codec_name),
    ['h264', 'aac'],
  );
});

test('encodes a rotated HDR HEVC video as upright SDR H.264', async () => {
  const outputArguments = [
    ['-c:v', 'libx265', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p10le'],
    ['-color_trc', 'arib-std-b67', '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'],
  ].flat();
  const bytes = rotateTrack(await createVideo({ format: 'mov', outputArguments }));

  const [video] = await probeStreams(await convertBytes(convertVideo, 'mov', bytes));

  assert.partialDeepStrictEqual(video, {
    codec_name: 'h264',
    width: 90,
    height: 160,
    pix_fmt: 'yuv420p',
    color_transfer: 'bt709',
  });
});

test('refuses a truncated video whose index is intact', async () => {
  await assert.rejects(
    convertBytes(convertVideo, 'mov', truncateFile(h264Video)),
    /video is damaged or incomplete/,
  );
});

test('refuses a file without a video track', async () => {
  const bytes = await createVideo({ outputArguments: ['-vn'] });

  await assert.rejects(convertBytes(convertVideo, 'mp4', bytes), /has no picture/);
});
