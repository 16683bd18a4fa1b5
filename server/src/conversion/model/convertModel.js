import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { NodeIO } from '@gltf-transform/core';
import { KHRONOS_EXTENSIONS } from '@gltf-transform/extensions';
import { prune, unpartition } from '@gltf-transform/functions';
import sharp from 'sharp';
import { MEGABYTE, MODEL_BUDGET } from '#protocol/content.js';
import { ConversionError, createDamagedFileError, runDecoder } from '../conversionError.js';
import { encodeForPhone, readImageMetadata, writeThumbnail } from '../images.js';
import { computeBounds, countTriangles, getWorldPositions, listDrawCalls } from './geometry.js';
import { readModel } from './readModel.js';
import { reduceDrawCalls } from './reduceDrawCalls.js';
import { reduceTriangles } from './reduceTriangles.js';
import { removeUnsupportedFeatures } from './removeUnsupportedFeatures.js';
import { renderModel } from './renderModel.js';

const FILE_NAME = 'model.glb';
const MAX_INPUT_TRIANGLE_COUNT = 5_000_000;
const MAX_OUTPUT_MEGABYTES = 40;

/** A model whose longest side is in this range, in metres, keeps its real size. */
const USABLE_SIZE = { min: 0.3, max: 4 };
const NORMALIZED_SIZE = 1.5;

/** A texture this small is usually a colour palette, whose cells JPEG would blend. */
const MAX_LOSSLESS_TEXTURE_PIXELS = 256 * 256;

function assertTriangleLimit(document) {
  const triangleCount = countTriangles(document);
  if (triangleCount <= MAX_INPUT_TRIANGLE_COUNT) return;
  throw new ConversionError(
    `This model has ${triangleCount.toLocaleString('en')} triangles, and the limit is ${MAX_INPUT_TRIANGLE_COUNT.toLocaleString('en')}. Export a simpler version.`,
  );
}

async function convertTexture(texture) {
  const { width, height } = await readImageMetadata(texture.getImage());
  // glTF requires viewers to ignore a texture's colour profile.
  const { bytes, isPng } = await encodeForPhone(sharp(texture.getImage(), { ignoreIcc: true }), {
    maxSize: MODEL_BUDGET.textureSize,
    isLossless: width * height <= MAX_LOSSLESS_TEXTURE_PIXELS,
  });
  texture
    .setImage(bytes)
    .setMimeType(isPng ? 'image/png' : 'image/jpeg')
    .setURI('');
}

/** Moves the origin to the bottom centre and returns the size in metres after scaling. */
function normalizeTransform(document) {
  const { min, size, center } = computeBounds(listDrawCalls(document).flatMap(getWorldPositions));
  const longestSide = Math.max(...size);
  if (!Number.isFinite(longestSide) || longestSide === 0) throw createDamagedFileError('model');
  const isUsable = longestSide >= USABLE_SIZE.min && longestSide <= USABLE_SIZE.max;
  const scale = isUsable ? 1 : NORMALIZED_SIZE / longestSide;

  const scene = document.getRoot().getDefaultScene();
  const rootNode = document
    .createNode('normalizedRoot')
    .setScale([scale, scale, scale])
    .setTranslation([center[0], min[1], center[2]].map((offset) => -offset * scale));
  for (const node of scene.listChildren()) rootNode.addChild(node);
  scene.addChild(rootNode);

  const [width, height, depth] = size.map((side) => Number((side * scale).toFixed(3)));
  return { width, height, depth };
}

async function encodeGlb(document) {
  await document.transform(prune(), unpartition());
  const bytes = await new NodeIO().registerExtensions(KHRONOS_EXTENSIONS).writeBinary(document);
  if (bytes.length <= MAX_OUTPUT_MEGABYTES * MEGABYTE) return bytes;
  throw new ConversionError(
    `This model is still over ${MAX_OUTPUT_MEGABYTES} MB after being reduced for phones. Export it with fewer animations or textures.`,
  );
}

/** @param {import('../runConverter.js').ConversionTask} task */
export function convertModel({ format, inputPath, outputDirectory }) {
  return runDecoder('model', async () => {
    const document = await readModel(inputPath, format);
    await removeUnsupportedFeatures(document);
    assertTriangleLimit(document);
    await document.transform(prune({ keepSolidTextures: true }));
    for (const texture of document.getRoot().listTextures()) await convertTexture(texture);
    await reduceDrawCalls(document);
    await reduceTriangles(document);
    const dimensions = normalizeTransform(document);

    await writeFile(path.join(outputDirectory, FILE_NAME), await encodeGlb(document));
    await writeThumbnail(await renderModel(document), outputDirectory);
    return {
      fileName: FILE_NAME,
      triangleCount: countTriangles(document),
      drawCallCount: listDrawCalls(document).length,
      dimensions,
    };
  });
}
