import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { runFfmpeg } from '../../src/conversion/ffmpeg.js';
import { withTemporaryDirectory } from '../../src/files/localFiles.js';

/** Returns a sharp image of one colour. */
export function createSolidImage({ width = 64, height = 48, color = 'red' } = {}) {
  return sharp({ create: { width, height, channels: 4, background: color } });
}

export function createPng(options) {
  return createSolidImage(options).png().toBuffer();
}

/** Returns the bytes of the file that ffmpeg writes for `ffmpegArguments`. */
export function encodeMedia(format, ffmpegArguments) {
  return withTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, `media.${format}`);
    await runFfmpeg([...ffmpegArguments, outputPath]);
    return readFile(outputPath);
  });
}

/** Returns a test pattern with a tone. By default an MP4 or MOV file has H.264 and AAC. */
export function createVideo({
  format = 'mp4',
  size = '160x90',
  durationSec = 1,
  outputArguments = [],
} = {}) {
  return encodeMedia(
    format,
    [
      ['-f', 'lavfi', '-i', `testsrc=size=${size}:rate=10:duration=${durationSec}`],
      ['-f', 'lavfi', '-i', `sine=duration=${durationSec}`],
      ['-pix_fmt', 'yuv420p', ...outputArguments],
    ].flat(),
  );
}

export function truncateFile(bytes) {
  return bytes.subarray(0, Math.floor(bytes.length * 0.6));
}
