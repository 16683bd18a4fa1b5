import { ColorUtils } from '@gltf-transform/core';
import { dedup, flatten, join, palette, prune } from '@gltf-transform/functions';
import sharp from 'sharp';
import { MODEL_BUDGET } from '#protocol/content.js';
import { ConversionError } from '../conversionError.js';
import {
  computeAreaNormal,
  getWorldPositions,
  iterateTriangles,
  listDrawCalls,
} from './geometry.js';

/** How many materials keep their textures in each successive attempt to meet the budget. */
const TEXTURED_MATERIAL_COUNTS = [8, 6, 3];

function isWithinBudget(document) {
  return listDrawCalls(document).length <= MODEL_BUDGET.drawCallCount;
}

function listMaterialsByDescendingArea(document) {
  const areasByMaterial = new Map();
  for (const drawCall of listDrawCalls(document)) {
    const material = drawCall.primitive.getMaterial();
    if (!material) continue;
    const positions = getWorldPositions(drawCall);
    let area = areasByMaterial.get(material) ?? 0;
    for (const triangle of iterateTriangles(drawCall.primitive)) {
      area += Math.hypot(...computeAreaNormal(triangle.map((index) => positions[index]))) / 2;
    }
    areasByMaterial.set(material, area);
  }
  return [...areasByMaterial.keys()].sort(
    (first, second) => areasByMaterial.get(second) - areasByMaterial.get(first),
  );
}

/** Returns red, green and blue from 0 to 1. A missing texture is white. */
async function getMeanColor(texture) {
  if (!texture) return [1, 1, 1];
  const pixel = await sharp(texture.getImage())
    .resize(1, 1, { fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return Array.from(pixel.subarray(0, 3), (value) => value / 255);
}

async function multiplyByMeanColor(factor, texture) {
  const meanColor = ColorUtils.convertSRGBToLinear(await getMeanColor(texture), []);
  return factor.map((value, channel) => value * (meanColor[channel] ?? 1));
}

async function replaceTexturesWithColors(material) {
  const [, roughness, metalness] = await getMeanColor(material.getMetallicRoughnessTexture());
  material
    .setBaseColorFactor(
      await multiplyByMeanColor(material.getBaseColorFactor(), material.getBaseColorTexture()),
    )
    .setEmissiveFactor(
      await multiplyByMeanColor(material.getEmissiveFactor(), material.getEmissiveTexture()),
    )
    .setRoughnessFactor(material.getRoughnessFactor() * roughness)
    .setMetallicFactor(material.getMetallicFactor() * metalness)
    .setBaseColorTexture(null)
    .setEmissiveTexture(null)
    .setMetallicRoughnessTexture(null)
    .setNormalTexture(null)
    .setOcclusionTexture(null);
}

function joinUntexturedMaterials(document) {
  return document.transform(prune(), palette({ min: 2, blockSize: 1 }), dedup(), join());
}

/**
 * Joins meshes without changing their look. If that leaves too many, the materials that cover the
 * least area become plain colours, which can share one draw call.
 */
export async function reduceDrawCalls(document) {
  await document.transform(prune(), dedup(), flatten(), join());
  if (isWithinBudget(document)) return;

  const texturedMaterials = listMaterialsByDescendingArea(document).filter(
    (material) =>
      material.getBaseColorTexture() ||
      material.getNormalTexture() ||
      material.getMetallicRoughnessTexture(),
  );
  await joinUntexturedMaterials(document);
  for (const retainedCount of TEXTURED_MATERIAL_COUNTS) {
    if (isWithinBudget(document)) return;
    const materials = texturedMaterials
      .splice(retainedCount)
      .filter((material) => !material.isDisposed());
    for (const material of materials) await replaceTexturesWithColors(material);
    await joinUntexturedMaterials(document);
  }
  if (isWithinBudget(document)) return;
  throw new ConversionError(
    `This model has ${listDrawCalls(document).length} parts that move or are shaded separately, and the limit is ${MODEL_BUDGET.drawCallCount}. Join some parts, or export it without animation.`,
  );
}
