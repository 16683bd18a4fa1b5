import { readFile } from 'node:fs/promises';
import { Logger, NodeIO } from '@gltf-transform/core';
import { ALL_EXTENSIONS, KHRTextureBasisu } from '@gltf-transform/extensions';
import draco from 'draco3dgltf';
import { MeshoptDecoder } from 'meshoptimizer';
import { ConversionError, createDamagedFileError } from '../conversionError.js';

const GLB_OFFSETS = { version: 4, totalLength: 8, jsonLength: 12, json: 20 };
const NOT_GLTF_MESSAGE = "This file isn't a glTF 2.0 model. Export it as a GLB file.";

/** Without its extension, an optional KTX2 texture resolves to its PNG or JPEG fallback. */
const READABLE_EXTENSIONS = ALL_EXTENSIONS.filter((extension) => extension !== KHRTextureBasisu);

function getGlbJsonChunk(bytes) {
  if (bytes.readUInt32LE(GLB_OFFSETS.version) !== 2) throw new ConversionError(NOT_GLTF_MESSAGE);
  if (bytes.readUInt32LE(GLB_OFFSETS.totalLength) > bytes.length) {
    throw createDamagedFileError('model');
  }
  return bytes.subarray(
    GLB_OFFSETS.json,
    GLB_OFFSETS.json + bytes.readUInt32LE(GLB_OFFSETS.jsonLength),
  );
}

function assertReadable({ asset, buffers = [], images = [], extensionsRequired = [] }) {
  if (asset?.version !== '2.0') throw new ConversionError(NOT_GLTF_MESSAGE);
  if ([...buffers, ...images].some(({ uri }) => uri !== undefined && !uri.startsWith('data:'))) {
    throw new ConversionError(
      'This model keeps its shapes or textures in separate files. Export it as a single GLB file.',
    );
  }
  if (extensionsRequired.includes(KHRTextureBasisu.EXTENSION_NAME)) {
    throw new ConversionError(
      "This model has KTX2 textures, which Rotunda can't show. Export it as a GLB with PNG or JPEG textures.",
    );
  }
  const readableNames = READABLE_EXTENSIONS.map((extension) => extension.EXTENSION_NAME);
  const unknownName = extensionsRequired.find((name) => !readableNames.includes(name));
  if (unknownName) {
    const printableName = unknownName.replace(/\W/g, '').slice(0, 64);
    throw new ConversionError(
      `This model needs the unsupported extension ${printableName}. Export it without that extension.`,
    );
  }
}

/** Decodes a model from memory, so that nothing it refers to is ever opened. */
export async function readModel(inputPath, format) {
  const bytes = await readFile(inputPath);
  const json = JSON.parse(
    new TextDecoder().decode(format === 'glb' ? getGlbJsonChunk(bytes) : bytes),
  );
  assertReadable(json);

  await MeshoptDecoder.ready;
  const reader = new NodeIO()
    .setLogger(new Logger(Logger.Verbosity.SILENT))
    .registerExtensions(READABLE_EXTENSIONS)
    .registerDependencies({
      'draco3d.decoder': await draco.createDecoderModule(),
      'meshopt.decoder': MeshoptDecoder,
    });
  return format === 'glb' ? reader.readBinary(bytes) : reader.readJSON({ json, resources: {} });
}
