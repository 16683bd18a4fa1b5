import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

const rootDirectory = await mkdtemp(path.join(os.tmpdir(), 'rotunda-conversion-'));
after(() => rm(rootDirectory, { recursive: true }));

/** Runs a converter on `bytes`, and returns its result with the main output file. */
export async function convertBytes(convertFile, format, bytes) {
  const outputDirectory = await mkdtemp(path.join(rootDirectory, 'output-'));
  const inputPath = path.join(outputDirectory, 'original');
  await writeFile(inputPath, bytes);
  const result = await convertFile({ format, inputPath, outputDirectory });
  const outputPath = path.join(outputDirectory, result.fileName);
  return { ...result, outputDirectory, outputPath, output: await readFile(outputPath) };
}
