import { Document, NodeIO, VertexLayout } from '@gltf-transform/core';
import { KHRMeshQuantization } from '@gltf-transform/extensions';
import {
  POSITION_RANGE,
  PRIMARY_MORPH_RANGE,
  SECONDARY_MORPH_RANGE,
  VERTEX_SEMANTICS,
} from '../../src/components/avatars/avatarAssetFormat.js';
import { BONE_INDEX } from './animation/skeleton.js';

const INT8_MAX = 127;
const UINT8_MAX = 255;
const INT16_MAX = 32_767;
const INFLUENCE_COUNT = 3;

/** Maps each of `values` from ±`range` to an integer within ±`maxInteger`. */
function quantizeValues(values, range, maxInteger) {
  return values.map((value) => {
    if (!(Math.abs(value) <= range)) {
      throw new RangeError(`value must be between ${-range} and ${range}, received ${value}`);
    }
    return Math.round((value / range) * maxInteger);
  });
}

/** Returns the three bones with the largest weights, and weights that sum to exactly 255. */
function selectInfluences(boneWeights) {
  const influences = Object.entries({ pelvis: 0, chest: 0, head: 0, ...boneWeights })
    .sort(([, firstWeight], [, secondWeight]) => secondWeight - firstWeight)
    .slice(0, INFLUENCE_COUNT);
  const weightSum = influences.reduce((sum, [, weight]) => sum + weight, 0);
  const [, middleWeight, smallestWeight] = quantizeValues(
    influences.map(([, weight]) => weight),
    weightSum,
    UINT8_MAX,
  );
  return {
    indices: influences.map(([boneName]) => BONE_INDEX[boneName]),
    weights: [UINT8_MAX - middleWeight - smallestWeight, middleWeight, smallestWeight],
  };
}

function encodeVertex(vertex) {
  const { indices, weights } = selectInfluences(vertex.boneWeights);
  return {
    position: quantizeValues(vertex.position, POSITION_RANGE, INT16_MAX),
    normal: quantizeValues(vertex.normal, 1, INT8_MAX),
    bonesAndColor: [...indices, vertex.paletteIndex],
    weightsAndOcclusion: [...weights, Math.round(vertex.ambientOcclusion * UINT8_MAX)],
    primaryMorphAndBlush: [
      ...quantizeValues(vertex.primaryMorph, PRIMARY_MORPH_RANGE, INT8_MAX),
      Math.round(vertex.blushWeight * INT8_MAX),
    ],
    secondaryMorph: quantizeValues(vertex.secondaryMorph, SECONDARY_MORPH_RANGE, INT8_MAX),
  };
}

const ATTRIBUTE_FORMATS = {
  position: { ArrayType: Int16Array, type: 'VEC3', isNormalized: true },
  normal: { ArrayType: Int8Array, type: 'VEC3', isNormalized: true },
  bonesAndColor: { ArrayType: Uint8Array, type: 'VEC4', isNormalized: false },
  weightsAndOcclusion: { ArrayType: Uint8Array, type: 'VEC4', isNormalized: true },
  primaryMorphAndBlush: { ArrayType: Int8Array, type: 'VEC4', isNormalized: true },
  secondaryMorph: { ArrayType: Int8Array, type: 'VEC3', isNormalized: true },
};

function createPrimitive(document, buffer, mesh) {
  const createAccessor = (array) => document.createAccessor().setBuffer(buffer).setArray(array);
  const primitive = document
    .createPrimitive()
    .setIndices(createAccessor(new Uint16Array(mesh.indices)));
  const vertices = mesh.vertices.map(encodeVertex);
  for (const [name, { ArrayType, type, isNormalized }] of Object.entries(ATTRIBUTE_FORMATS)) {
    const accessor = createAccessor(new ArrayType(vertices.flatMap((vertex) => vertex[name])));
    primitive.setAttribute(
      VERTEX_SEMANTICS[name],
      accessor.setType(type).setNormalized(isNormalized),
    );
  }
  return primitive;
}

function serializeDocument(document) {
  // three uploads an interleaved buffer once for each component type in it.
  return new NodeIO()
    .registerExtensions([KHRMeshQuantization])
    .setVertexLayout(VertexLayout.SEPARATE)
    .writeBinary(document);
}

/** Resolves to the bytes of a GLB with one node, `lod0` to `lod2`, for each of `lodMeshes`. */
export function encodePartGlb(lodMeshes) {
  const document = new Document();
  document.createExtension(KHRMeshQuantization).setRequired(true);
  const buffer = document.createBuffer();
  const scene = document.createScene();
  document.getRoot().setDefaultScene(scene);
  lodMeshes.forEach((lodMesh, lod) => {
    const mesh = document.createMesh().addPrimitive(createPrimitive(document, buffer, lodMesh));
    const scale = [POSITION_RANGE, POSITION_RANGE, POSITION_RANGE];
    scene.addChild(document.createNode(`lod${lod}`).setMesh(mesh).setScale(scale));
  });
  return serializeDocument(document);
}

/** Resolves to the bytes of a GLB with `texels` as its only accessor and the rest as extras. */
export function encodeAnimationGlb({ texels, width, height, clips }) {
  const document = new Document();
  document
    .createAccessor('boneTexture')
    .setBuffer(document.createBuffer())
    .setType('VEC4')
    .setArray(texels);
  document.getRoot().setExtras({ width, height, clips });
  return serializeDocument(document);
}
