import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import * as fastCheck from 'fast-check';
import { withTemporaryDirectory } from '../../src/files/localFiles.js';
import {
  MAX_RTP_DRIFT_MS,
  createPacketClock,
  getPacketDurationMs,
} from '../../src/recordings/processing/opusPackets.js';
import { encodeTrack, openTrackWriter } from '../../src/recordings/processing/trackWriter.js';
import { OPUS_FRAME_MS, OPUS_FRAME_SAMPLES } from '../../src/voice/sfu/rtpPackets.js';
import { encodeTone, findTones } from '../support/sampleAudio.js';

const TOLERANCE_MS = 150;
const SAMPLES_PER_MS = OPUS_FRAME_SAMPLES / OPUS_FRAME_MS;
const TONE_PAYLOADS = await encodeTone(500, 400);

/** Returns the packets of one tone, from a sender whose RTP clock was `rtpOrigin` at offset 0. */
function createTonePackets(startMs, { rtpOrigin = 0, getDelayMs = () => 0 } = {}) {
  return TONE_PAYLOADS.map((payload, index) => {
    const offsetMs = startMs + index * OPUS_FRAME_MS;
    const rtpTimestamp = (rtpOrigin + offsetMs * SAMPLES_PER_MS) >>> 0;
    return { arrivalMs: offsetMs + getDelayMs(index), rtpTimestamp, payload };
  }).sort((first, second) => first.arrivalMs - second.arrivalMs);
}

/** Builds the AAC track, decodes it and returns the timeline offset of each tone. */
function findToneOffsets(packets) {
  return withTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, 'track.m4a');
    const writer = await openTrackWriter(path.join(directory, 'track.ogg'));
    await writer.addPackets(packets);
    const track = await writer.finalizeFile();
    await encodeTrack(writer.filePath, outputPath);
    const tones = await findTones(await readFile(outputPath));
    return tones.map(({ startMs }) => track.startMs + startMs);
  });
}

async function assertToneOffsets(packets, expectedOffsetsMs) {
  const offsetsMs = await findToneOffsets(packets);
  const message = `expected tones at ${expectedOffsetsMs} ms, found them at ${offsetsMs} ms`;
  assert.equal(offsetsMs.length, expectedOffsetsMs.length, message);
  assert.ok(
    offsetsMs.every(
      (offsetMs, index) => Math.abs(offsetMs - expectedOffsetsMs[index]) <= TOLERANCE_MS,
    ),
    message,
  );
}

test('each tone is within 150 ms of its offset across gaps without packets', async () => {
  const offsetsMs = [2000, 3000, 9500, 31_000, 62_020];

  await assertToneOffsets(
    offsetsMs.flatMap((offsetMs) => createTonePackets(offsetMs)),
    offsetsMs,
  );
});

test('a tone keeps its offset after the sender reconnects with another RTP origin', async () => {
  const packets = [...createTonePackets(0), ...createTonePackets(4000, { rtpOrigin: 987_654_321 })];

  await assertToneOffsets(packets, [0, 4000]);
});

test('jitter and reordering leave no gap inside a tone', async () => {
  const getDelayMs = (index) => [0, 90, 10][index % 3];

  await assertToneOffsets(createTonePackets(1000, { getDelayMs }), [1000]);
});

test('duplicate packets do not delay a later tone', async () => {
  const duplicatedPackets = createTonePackets(0).flatMap((packet) => [packet, packet, packet]);

  await assertToneOffsets([...duplicatedPackets, ...createTonePackets(800)], [0, 800]);
});

test('packets that cannot be decoded do not move a later tone', async () => {
  // A 20 ms packet whose padding length exceeds its size.
  const payload = Buffer.of(0xfb, 0x41, 0xfe);
  const invalidPackets = createTonePackets(1000).map((packet) => ({ ...packet, payload }));

  await assertToneOffsets(
    [...createTonePackets(0), ...invalidPackets, ...createTonePackets(3000)],
    [0, 3000],
  );
});

test('the packet clock follows RTP time across the 32-bit wrap', () => {
  const getOffsetMs = createPacketClock();
  getOffsetMs(1000, 2 ** 32 - OPUS_FRAME_SAMPLES);

  assert.equal(getOffsetMs(1100, 0), 1020);
});

test('an offset is never further than MAX_RTP_DRIFT_MS from its arrival time', () => {
  const packetArbitrary = fastCheck.tuple(
    fastCheck.nat(10_000),
    fastCheck.integer({ min: 0, max: 2 ** 32 - 1 }),
  );
  fastCheck.assert(
    fastCheck.property(fastCheck.array(packetArbitrary), (packets) => {
      const getOffsetMs = createPacketClock();
      return packets.every(
        ([arrivalMs, rtpTimestamp]) =>
          Math.abs(getOffsetMs(arrivalMs, rtpTimestamp) - arrivalMs) <= MAX_RTP_DRIFT_MS,
      );
    }),
    { seed: 1 },
  );
});

for (const [description, bytes, expectedMs] of [
  ['one CELT frame', [0xf8], 20],
  ['one SILK frame of 60 ms', [0x18], 60],
  ['two frames', [0xf9], 40],
  ['a frame count of six', [0xfb, 6], 120],
  ['a frame count over the limit', [0xfb, 7], 0],
  ['an empty payload', [], 0],
]) {
  test(`getPacketDurationMs returns ${expectedMs} for ${description}`, () => {
    assert.equal(getPacketDurationMs(Buffer.from(bytes)), expectedMs);
  });
}
