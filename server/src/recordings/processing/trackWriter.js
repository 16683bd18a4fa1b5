import { setImmediate } from 'node:timers/promises';
import {
  EncodedAudioPacketSource,
  EncodedPacket,
  FilePathTarget,
  OggOutputFormat,
  Output,
} from 'mediabunny';
import { SECOND_MS } from '#protocol/limits.js';
import { runFfmpeg } from '../../conversion/ffmpeg.js';
import { OPUS_FRAME_MS } from '../../voice/sfu/rtpPackets.js';
import { createPacketClock, getPacketDurationMs } from './opusPackets.js';

const SAMPLE_RATE = 48_000;
const SILENT_FRAME = Uint8Array.of(0xf8, 0xff, 0xfe);

/** RFC 7845, section 5.1: version 1, one channel, no pre-skip, 48 kHz, no gain, mapping family 0. */
const OPUS_HEAD = Uint8Array.of(...Buffer.from('OpusHead'), 1, 1, 0, 0, 0x80, 0xbb, 0, 0, 0, 0, 0);
const STREAM_METADATA = {
  decoderConfig: {
    codec: 'opus',
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE,
    description: OPUS_HEAD,
  },
};

/** Every speaker's file is open at once, and the library's default buffer is 16 MiB. */
const WRITE_BUFFER_BYTES = 64 * 1024;

/** Muxing runs in the API process, so it yields to the event loop after this many packets. */
const PACKETS_PER_YIELD = 500;

/** Opens an Ogg file that holds one speaker's packets at their offsets, with silence between them. */
export async function openTrackWriter(filePath) {
  const source = new EncodedAudioPacketSource('opus');
  const target = new FilePathTarget(filePath, { chunkSize: WRITE_BUFFER_BYTES });
  const output = new Output({ format: new OggOutputFormat(), target });
  output.addAudioTrack(source);
  await output.start();

  const getOffsetMs = createPacketClock();
  let startMs = null;
  let writtenMs = 0;
  let packetCount = 0;

  async function writePacket(payload, durationMs) {
    const packet = new EncodedPacket(payload, 'key', writtenMs / SECOND_MS, durationMs / SECOND_MS);
    await source.add(packet, STREAM_METADATA);
    writtenMs += durationMs;
    packetCount += 1;
    if (packetCount % PACKETS_PER_YIELD === 0) await setImmediate();
  }

  /** Drops a packet whose time is already written, such as a duplicate. */
  async function writePacketAtOffset({ offsetMs, payload }) {
    startMs ??= Math.max(0, Math.round(offsetMs));
    const gapFrameCount = Math.round((offsetMs - startMs - writtenMs) / OPUS_FRAME_MS);
    if (gapFrameCount < 0) return;
    // A decoder ignores the container's timestamps, so an unfilled gap would shorten the track.
    for (let frameIndex = 0; frameIndex < gapFrameCount; frameIndex += 1) {
      await writePacket(SILENT_FRAME, OPUS_FRAME_MS);
    }
    await writePacket(payload, getPacketDurationMs(payload));
  }

  /** @param {{ arrivalMs: number, rtpTimestamp: number, payload: Buffer }[]} packets In arrival order. */
  async function addPackets(packets) {
    const orderedPackets = packets
      .map(({ arrivalMs, rtpTimestamp, payload }) => ({
        offsetMs: getOffsetMs(arrivalMs, rtpTimestamp),
        payload,
      }))
      .sort((first, second) => first.offsetMs - second.offsetMs);
    for (const packet of orderedPackets) await writePacketAtOffset(packet);
  }

  /** Returns the part of the timeline that the file covers. */
  async function finalizeFile() {
    await output.finalize();
    return { startMs, endMs: startMs + Math.round(writtenMs) };
  }

  async function closeFile() {
    if (output.state === 'started') await output.cancel();
  }

  return { filePath, addPackets, finalizeFile, closeFile };
}

/** Converts an Ogg Opus file to AAC in MP4, which both phone platforms play and seek. */
export function encodeTrack(inputPath, outputPath, { signal } = {}) {
  const ffmpegArguments = [
    // Packets that cannot be decoded become silence, and cannot fail other people's tracks.
    ['-v', 'fatal', '-max_error_rate', '1'],
    ['-f', 'ogg', '-i', inputPath],
    // Decoded silence holds denormal floats, which slow the encoder sixfold on Intel processors.
    ['-af', 'aresample=async=1:first_pts=0,aformat=sample_fmts=s16'],
    ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '48k', '-ac', '1'],
    ['-movflags', '+faststart', outputPath],
  ];
  return runFfmpeg(ffmpegArguments.flat(), { signal });
}
