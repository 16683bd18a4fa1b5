import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { BufferSource, EncodedPacketSink, Input, OGG } from 'mediabunny';
import { SECOND_MS } from '#protocol/limits.js';
import { runFfmpeg } from '../../src/conversion/ffmpeg.js';
import { withTemporaryDirectory } from '../../src/files/localFiles.js';

const SAMPLE_RATE = 8000;
const WINDOW_MS = 10;
const WINDOW_SAMPLE_COUNT = (SAMPLE_RATE * WINDOW_MS) / SECOND_MS;
const MIN_TONE_AMPLITUDE = 0.04;
const FREQUENCY_STEP_HZ = 100;

/** Returns the 20 ms Opus packets of a sine tone. */
export function encodeTone(frequencyHz, durationMs) {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'tone.ogg');
    const source = `sine=frequency=${frequencyHz}:duration=${durationMs / SECOND_MS}`;
    await runFfmpeg(['-f', 'lavfi', '-i', source, '-c:a', 'libopus', '-b:a', '32k', filePath]);
    const input = new Input({ formats: [OGG], source: new BufferSource(await readFile(filePath)) });
    const sink = new EncodedPacketSink(await input.getPrimaryAudioTrack());
    return Array.fromAsync(sink.packets(), ({ data }) => Buffer.from(data));
  });
}

function decodeSamples(audioBytes) {
  return withTemporaryDirectory(async (directory) => {
    const [inputPath, outputPath] = ['input', 'output'].map((name) => path.join(directory, name));
    await writeFile(inputPath, audioBytes);
    await runFfmpeg(['-i', inputPath, '-f', 'f32le', '-ar', String(SAMPLE_RATE), outputPath]);
    return new Float32Array(new Uint8Array(await readFile(outputPath)).buffer);
  });
}

/** Uses the median period, which neither surrounding silence nor a dropped packet changes. */
function measureFrequency(samples) {
  const crossingIndexes = [...samples.keys()].filter(
    (index) => samples[index] >= 0 && samples[index - 1] < 0,
  );
  const periods = crossingIndexes
    .slice(1)
    .map((crossingIndex, index) => crossingIndex - crossingIndexes[index])
    .sort((first, second) => first - second);
  const frequencyHz = SAMPLE_RATE / periods[Math.floor(periods.length / 2)];
  return Math.round(frequencyHz / FREQUENCY_STEP_HZ) * FREQUENCY_STEP_HZ;
}

/** Decodes an audio file, and returns the `{ startMs, frequencyHz }` of each tone between silences. */
export async function findTones(audioBytes) {
  const samples = await decodeSamples(audioBytes);
  const tones = [];
  let toneStartIndex = null;
  for (let index = 0; index < samples.length + WINDOW_SAMPLE_COUNT; index += WINDOW_SAMPLE_COUNT) {
    const isAudible = samples
      .subarray(index, index + WINDOW_SAMPLE_COUNT)
      .some((sample) => sample > MIN_TONE_AMPLITUDE);
    if (isAudible) toneStartIndex ??= index;
    if (isAudible || toneStartIndex === null) continue;
    tones.push({
      startMs: (toneStartIndex / SAMPLE_RATE) * SECOND_MS,
      frequencyHz: measureFrequency(samples.subarray(toneStartIndex, index)),
    });
    toneStartIndex = null;
  }
  return tones;
}
