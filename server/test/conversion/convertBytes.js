import { rmSync } from 'node:fs';
import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = await mkdtemp(path.join(os.tmpdir(), 'rotunda-conversion-'));
process.once('exit', () => rmSync(rootDirectory, { recursive: true }));

/** Runs a converter on `bytes`, and returns its result with the main output file. */
export async function convertBytes(convertFile, format, bytes) {
  const outputDirectory = await mkdtemp(path.join(rootDirectory, 'output-'));
  const inputPath = path.join(outputDirectory, 'original');
  await writeFile(inputPath, bytes);
  const result = await convertFile({ format, inputPath, outputDirectory });
  const outputPath = path.join(outputDirectory, result.fileName);
  return { ...result, outputDirectory, outputPath, output: await readFile(outputPath) };
}
