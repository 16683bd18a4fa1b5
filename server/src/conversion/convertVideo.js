import path from 'node:path';
import { MEGABYTE } from '#protocol/content.js';
import { ConversionError, createDamagedFileError, runDecoder } from './conversionError.js';
import { probeMedia, runFfmpeg } from './ffmpeg.js';
import { THUMBNAIL_FILE_NAME } from './fileNames.js';

const FILE_NAME = 'video.mp4';
const MAX_INPUT_PIXELS = 4096 * 4096;
const MAX_DURATION_HOURS = 4;
const MAX_ALLOCATION_BYTES = 256 * MEGABYTE;
const THREAD_COUNT = '2';
const VIDEO_SIZE = { longSide: 1920, shortSide: 1080 };
const POSTER_SIZE = { longSide: 640, shortSide: 640 };
const MAX_POSTER_TIME_SEC = 5;
const MAX_BITS_PER_SECOND = 5_000_000;
const MAX_VIDEO_TRACK_BITS = 400 * MEGABYTE * 8;
/** An output this much shorter than the declared duration means that the input was truncated. */
const MIN_DURATION_RATIO = 0.9;

const PHONE_H264_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=100',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=hable:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
];

/** A fixed demuxer and protocol stop ffmpeg from opening anything that the file refers to. */
function getInputArguments(filePath, format) {
  return [
    ['-max_alloc', String(MAX_ALLOCATION_BYTES)],
    ['-protocol_whitelist', 'file'],
    ['-f', format === 'webm' ? 'matroska' : 'mov'],
    ['-threads', THREAD_COUNT],
    ['-i', filePath],
  ].flat();
}

/** Returns the size at which a player shows the stream, after its pixel shape and rotation. */
function getDisplaySize(stream) {
  const [pixelWidth, pixelHeight] = (stream.sample_aspect_ratio ?? '1:1').split(':').map(Number);
  const width = Math.round(stream.width * (pixelWidth / pixelHeight || 1));
  const rotation = stream.side_data_list?.find((sideData) => 'rotation' in sideData)?.rotation ?? 0;
  return Math.abs(rotation) % 180 === 90
    ? { width: stream.height, height: width }
    : { width, height: stream.height };
}

async function inspectVideo(inputArguments) {
  const { format, streams } = await probeMedia(inputArguments);
  if (streams.length === 0) throw createDamagedFileError('video');
  const video = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!video) throw new ConversionError('This file has no picture. Choose a video.');
  const audio = streams.find((stream) => stream.codec_type === 'audio' && stream.codec_name);
  // A WebM file from a screen recorder declares no duration.
  return { video, audio, durationSec: Number(format.duration ?? 0), ...getDisplaySize(video) };
}

function assertWithinLimits({ video, durationSec }) {
  if (video.width * video.height > MAX_INPUT_PIXELS) {
    throw new ConversionError(
      `A video of ${video.width} × ${video.height} pixels is too large. Export it at 4K or less.`,
    );
  }
  if (durationSec > MAX_DURATION_HOURS * 3600) {
    throw new ConversionError(
      `This video is longer than ${MAX_DURATION_HOURS} hours. Split it into parts.`,
    );
  }
}

function getFitScale({ width, height }, { longSide, shortSide }) {
  return Math.min(1, longSide / Math.max(width, height), shortSide / Math.min(width, height));
}

/** 4:2:0 chroma needs even dimensions. */
function getScaleFilter(source, maxSize) {
  const scaleSide = (side) =>
    Math.max(2, 2 * Math.round((side * getFitScale(source, maxSize)) / 2));
  return `scale=${scaleSide(source.width)}:${scaleSide(source.height)},setsar=1`;
}

function getVideoArguments(source) {
  const { video, durationSec } = source;
  const isHdr = HDR_TRANSFERS.includes(video.color_transfer);
  const isPhoneCodec = video.codec_name === 'h264' && PHONE_H264_PROFILES.includes(video.profile);
  if (isPhoneCodec && !isHdr && getFitScale(source, VIDEO_SIZE) === 1) return ['-c:v', 'copy'];

  const filters = [
    getScaleFilter(source, VIDEO_SIZE),
    ...(isHdr ? TONE_MAPPING_FILTERS : []),
    'format=yuv420p',
  ];
  const maxBitRate = Math.round(Math.min(MAX_BITS_PER_SECOND, MAX_VIDEO_TRACK_BITS / durationSec));
  return [
    ['-vf', filters.join(',')],
    ['-fpsmax', '60'],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-threads', THREAD_COUNT],
    ['-maxrate', String(maxBitRate), '-bufsize', String(2 * maxBitRate)],
  ].flat();
}

function getAudioArguments({ audio }) {
  if (!audio) return [];
  const isPhoneCodec = audio.codec_name === 'aac' && audio.channels <= 2;
  const codecArguments = isPhoneCodec
    ? ['copy']
    : ['aac', '-b:a', '128k', '-ac', '2', '-ar', '48000'];
  return ['-map', `0:${audio.index}`, '-c:a', ...codecArguments];
}

function writePoster(inputArguments, media, outputDirectory) {
  // Many videos fade in from black, so the poster is a later frame where there is one.
  const timeSec = Math.min(MAX_POSTER_TIME_SEC, Math.floor(Number(media.video.duration) / 3));
  return runFfmpeg(
    [
      ['-ss', String(timeSec), ...inputArguments],
      ['-vf', getScaleFilter(media, POSTER_SIZE), '-frames:v', '1', '-q:v', '4', '-update', '1'],
      path.join(outputDirectory, THUMBNAIL_FILE_NAME),
    ].flat(),
  );
}

/**
 * Copies each track that phones already play, and encodes the others.
 *
 * @param {import('./runConverter.js').ConversionTask} task
 */
export function convertVideo({ format, inputPath, outputDirectory }) {
  return runDecoder('video', async () => {
    const inputArguments = getInputArguments(inputPath, format);
    const source = await inspectVideo(inputArguments);
    assertWithinLimits(source);

    const outputPath = path.join(outputDirectory, FILE_NAME);
    const { stderr } = await runFfmpeg(
      [
        ['-max_pixels', String(MAX_INPUT_PIXELS), ...inputArguments],
        ['-map', `0:${source.video.index}`, ...getVideoArguments(source)],
        getAudioArguments(source),
        ['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart', outputPath],
      ].flat(),
    );
    const outputArguments = getInputArguments(outputPath, 'mp4');
    const output = await inspectVideo(outputArguments);
    // ffmpeg exits with 0 at the end of a truncated input.
    if (
      stderr.includes('partial file') ||
      output.durationSec < source.durationSec * MIN_DURATION_RATIO
    ) {
      throw createDamagedFileError('video', new Error(stderr));
    }
    await writePoster(outputArguments, output, outputDirectory);
    const { width, height, durationSec } = output;
    return { fileName: FILE_NAME, width, height, durationSec };
  });
}
