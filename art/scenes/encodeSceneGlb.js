import { Document, NodeIO, TextureInfo } from '@gltf-transform/core';
import { KHRMaterialsUnlit, KHRMeshQuantization } from '@gltf-transform/extensions';
import sharp from 'sharp';
import { Layer } from './builder/styles.js';
import { applyAlpha, decodeSrgb, encodeSrgb } from './math/colors.js';
import { clampValue, createRange } from './math/scalars.js';

const BLENDED_LAYERS = [Layer.BACKDROP, Layer.GROUND, Layer.GLOW];
const MOVING_LAYERS = [Layer.ANIMATED, Layer.GLOW];
const INT16_MAX = 32767;
const UINT16_MAX = 65535;
const LIGHTMAP_JPEG_QUALITY = 92;
const DEFAULT_STEPS_PER_UNIT = 1024;
const LIGHTMAP_STEPS_PER_UNIT = 8192;

/** Rounds to a binary fraction, whose trailing zero bits compress well. */
function roundFloats(values, stepsPerUnit = DEFAULT_STEPS_PER_UNIT) {
  return Float32Array.from(values, (value) => Math.round(value * stepsPerUnit) / stepsPerUnit);
}

/** Returns the 16-bit linear value of the nearest 8-bit sRGB level. */
function quantizeChannel(value) {
  return Math.round(decodeSrgb(Math.round(encodeSrgb(clampValue(value)) * 255) / 255) * UINT16_MAX);
}

/** Returns the stored positions and the node scale that restores them to metres. */
function encodePositions(name, { positions }) {
  if (name === Layer.GROUND || MOVING_LAYERS.includes(name)) {
    return { array: roundFloats(positions), scale: 1 };
  }
  const scale = positions.reduce((largest, value) => Math.max(largest, Math.abs(value)), 0);
  return {
    array: Int16Array.from(positions, (value) => Math.round((value / scale) * INT16_MAX)),
    scale,
  };
}

/** Returns the indices in drawing order, without the triangles that have two coincident corners. */
function encodeIndices({ indices, sortDistances }, positions) {
  const getCornerKey = (index) => positions.subarray(index * 3, index * 3 + 3).join();
  const triangles = createRange(sortDistances.length)
    .sort((first, second) => sortDistances[second] - sortDistances[first])
    .map((triangleIndex) => indices.slice(triangleIndex * 3, triangleIndex * 3 + 3))
    .filter((triangle) => new Set(triangle.map(getCornerKey)).size === 3);
  const IndexArray = positions.length / 3 > UINT16_MAX ? Uint32Array : Uint16Array;
  return IndexArray.from(triangles.flat());
}

function computeLightmapCoordinates({ positions }, { x, z, size }) {
  const coordinates = createRange(positions.length / 3).flatMap((index) => [
    (positions[index * 3] - x) / size + 0.5,
    (positions[index * 3 + 2] - z) / size + 0.5,
  ]);
  return roundFloats(coordinates, LIGHTMAP_STEPS_PER_UNIT);
}

function encodeLightmap({ size, channelCount, texels }) {
  const pixels = Uint8Array.from(texels, (value) => Math.round(encodeSrgb(value) * 255));
  return sharp(pixels, { raw: { width: size, height: size, channels: channelCount } })
    .jpeg({ quality: LIGHTMAP_JPEG_QUALITY, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

async function createMaterial(document, name, { environment, lightmap }) {
  const material = document
    .createMaterial(name)
    .setExtension(
      KHRMaterialsUnlit.EXTENSION_NAME,
      document.createExtension(KHRMaterialsUnlit).createUnlit(),
    )
    .setDoubleSided(true)
    .setAlphaMode(BLENDED_LAYERS.includes(name) ? 'BLEND' : 'OPAQUE');
  if (name === Layer.ACCENT) material.setBaseColorFactor(applyAlpha(environment.accentColor, 1));
  if (name === Layer.GROUND) {
    const image = await encodeLightmap(lightmap);
    material.setBaseColorTexture(
      document.createTexture('lightmap').setImage(image).setMimeType('image/jpeg'),
    );
    const { CLAMP_TO_EDGE } = TextureInfo.WrapMode;
    material.getBaseColorTextureInfo().setWrapS(CLAMP_TO_EDGE).setWrapT(CLAMP_TO_EDGE);
  }
  return material;
}

function createPrimitive(document, name, { layers, environment }, positions) {
  const layer = layers[name];
  const [buffer] = document.getRoot().listBuffers();
  const createAccessor = (type, array) =>
    document.createAccessor().setType(type).setArray(array).setBuffer(buffer);
  const primitive = document
    .createPrimitive()
    .setAttribute(
      'POSITION',
      createAccessor('VEC3', positions).setNormalized(positions instanceof Int16Array),
    )
    .setAttribute(
      'COLOR_0',
      createAccessor('VEC4', Uint16Array.from(layer.colors, quantizeChannel)).setNormalized(true),
    )
    .setIndices(createAccessor('SCALAR', encodeIndices(layer, positions)));
  if (name === Layer.GROUND) {
    const coordinates = computeLightmapCoordinates(layer, environment.lightmap);
    primitive.setAttribute('TEXCOORD_0', createAccessor('VEC2', coordinates));
  }
  if (MOVING_LAYERS.includes(name)) {
    primitive.setAttribute('_PIVOT', createAccessor('VEC4', roundFloats(layer.pivots)));
    primitive.setAttribute('_MOTION', createAccessor('VEC4', roundFloats(layer.motions)));
  }
  return primitive;
}

/**
 * Encodes the result of `bakeLighting` as a GLB. Each layer becomes a node `<layer>Mesh` with an
 * unlit material `<layer>`; a reflected layer has a second node, `<layer>Reflection`.
 *
 * @returns {Promise<Uint8Array>}
 */
export async function encodeSceneGlb(content) {
  const document = new Document();
  document.createBuffer();
  document.createExtension(KHRMeshQuantization).setRequired(true);
  const scene = document.createScene();
  document.getRoot().setDefaultScene(scene);

  for (const name of Object.values(Layer).filter((layerName) => content.layers[layerName])) {
    const { array, scale } = encodePositions(name, content.layers[name]);
    const primitive = createPrimitive(document, name, content, array);
    primitive.setMaterial(await createMaterial(document, name, content));
    const mesh = document.createMesh(name).addPrimitive(primitive);
    scene.addChild(
      document.createNode(`${name}Mesh`).setMesh(mesh).setScale([scale, scale, scale]),
    );

    // The backdrop holds its own mirror image, so that it stays one sorted mesh.
    if (name !== Layer.BACKDROP && content.environment.reflectedLayers.includes(name)) {
      scene.addChild(
        document.createNode(`${name}Reflection`).setMesh(mesh).setScale([scale, -scale, scale]),
      );
    }
  }
  return new NodeIO()
    .registerExtensions([KHRMaterialsUnlit, KHRMeshQuantization])
    .writeBinary(document);
}
