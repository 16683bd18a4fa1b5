import { Document, Logger, NodeIO } from '@gltf-transform/core';
import { ALL_EXTENSIONS } from '@gltf-transform/extensions';
import draco from 'draco3dgltf';
import { MeshoptEncoder } from 'meshoptimizer';

await MeshoptEncoder.ready;
const writer = new NodeIO().registerExtensions(ALL_EXTENSIONS).registerDependencies({
  'draco3d.encoder': await draco.createEncoderModule(),
  'meshopt.encoder': MeshoptEncoder,
});

function createDocument() {
  const document = new Document().setLogger(new Logger(Logger.Verbosity.SILENT));
  document.createBuffer();
  document.getRoot().setDefaultScene(document.createScene());
  return document;
}

export function createAccessor(document, type, array) {
  return document.createAccessor().setType(type).setArray(array);
}

/** Adds an upright, rippled 1 × 1 m grid of `2 * cellCount ** 2` triangles, and returns its node. */
export function addGrid(document, { cellCount = 1, material = document.createMaterial() } = {}) {
  const coordinates = [];
  const indices = [];
  for (let row = 0; row <= cellCount; row += 1) {
    for (let column = 0; column <= cellCount; column += 1) {
      const index = coordinates.length;
      const indexAbove = index + cellCount + 1;
      coordinates.push([column / cellCount, row / cellCount]);
      if (row < cellCount && column < cellCount) {
        indices.push(index, index + 1, indexAbove, index + 1, indexAbove + 1, indexAbove);
      }
    }
  }
  const positions = coordinates.flatMap(([x, y]) => [x, y, Math.sin(20 * x * y) / 50]);
  const primitive = document
    .createPrimitive()
    .setAttribute('POSITION', createAccessor(document, 'VEC3', new Float32Array(positions)))
    .setAttribute(
      'TEXCOORD_0',
      createAccessor(document, 'VEC2', new Float32Array(coordinates.flat())),
    )
    .setIndices(createAccessor(document, 'SCALAR', new Uint32Array(indices)))
    .setMaterial(material);
  const node = document.createNode().setMesh(document.createMesh().addPrimitive(primitive));
  document.getRoot().getDefaultScene().addChild(node);
  return node;
}

export function addAnimation(document, node) {
  const sampler = document
    .createAnimationSampler()
    .setInput(createAccessor(document, 'SCALAR', new Float32Array([0, 1])))
    .setOutput(createAccessor(document, 'VEC3', new Float32Array([0, 0, 0, 0, 0.2, 0])));
  const channel = document
    .createAnimationChannel()
    .setTargetNode(node)
    .setTargetPath('translation')
    .setSampler(sampler);
  document.createAnimation().addSampler(sampler).addChannel(channel);
}

/** Returns the GLB of a document that `buildModel` fills. By default it has one grid. */
export async function createGlb(buildModel = addGrid) {
  const document = createDocument();
  await buildModel(document);
  return Buffer.from(await writer.writeBinary(document));
}

/** Returns a .gltf file of one grid. Without `bufferUri`, the buffer is a data URI. */
export async function createGltf({ bufferUri } = {}) {
  const document = createDocument();
  addGrid(document);
  const { json, resources } = await writer.writeJSON(document);
  const [buffer] = json.buffers;
  buffer.uri =
    bufferUri ??
    `data:application/octet-stream;base64,${Buffer.from(resources[buffer.uri]).toString('base64')}`;
  return Buffer.from(JSON.stringify(json));
}
