import { Document, NodeIO } from '@gltf-transform/core';
import { CapsuleGeometry, CylinderGeometry, SphereGeometry } from 'three';

const WHITE = [0.9, 0.9, 0.95, 1];
const VIOLET = [0.07, 0.02, 1, 1];
const GREEN = [0.1, 0.45, 0.15, 1];
const HUB_HEIGHT = 2;
const BLADE_COUNT = 3;
const QUARTER_TURN_TIMES_SEC = [0, 1, 2, 3, 4];

function createAccessor(document, type, array) {
  return document.createAccessor().setType(type).setArray(array);
}

function createMeshNode(document, parts) {
  const mesh = document.createMesh();
  for (const { geometry, color } of parts) {
    const material = document.createMaterial().setBaseColorFactor(color).setMetallicFactor(0);
    const primitive = document
      .createPrimitive()
      .setAttribute(
        'POSITION',
        createAccessor(document, 'VEC3', geometry.attributes.position.array),
      )
      .setAttribute('NORMAL', createAccessor(document, 'VEC3', geometry.attributes.normal.array))
      .setIndices(createAccessor(document, 'SCALAR', geometry.index.array));
    mesh.addPrimitive(primitive.setMaterial(material));
  }
  return document.createNode().setMesh(mesh);
}

function createBlade(bladeIndex) {
  const geometry = new SphereGeometry(1, 12, 12).scale(0.09, 0.55, 0.02).translate(0, 0.55, 0);
  return { geometry: geometry.rotateZ((2 * Math.PI * bladeIndex) / BLADE_COUNT), color: VIOLET };
}

function addRotation(document, node) {
  const quaternions = QUARTER_TURN_TIMES_SEC.flatMap((_timeSec, index) => [
    0,
    0,
    Math.sin((index * Math.PI) / 4),
    Math.cos((index * Math.PI) / 4),
  ]);
  const sampler = document
    .createAnimationSampler()
    .setInput(createAccessor(document, 'SCALAR', new Float32Array(QUARTER_TURN_TIMES_SEC)))
    .setOutput(createAccessor(document, 'VEC4', new Float32Array(quaternions)));
  const channel = document.createAnimationChannel().setTargetNode(node).setTargetPath('rotation');
  document.createAnimation().addSampler(sampler).addChannel(channel.setSampler(sampler));
}

/** Returns the GLB of a wind turbine with a turning rotor. */
export async function createTurbineGlb() {
  const document = new Document();
  document.createBuffer();
  const tower = createMeshNode(document, [
    { geometry: new CylinderGeometry(0.55, 0.65, 0.12).translate(0, 0.06, 0), color: GREEN },
    {
      geometry: new CylinderGeometry(0.06, 0.12, HUB_HEIGHT).translate(0, HUB_HEIGHT / 2, 0),
      color: WHITE,
    },
    {
      geometry: new CapsuleGeometry(0.12, 0.3, 6, 16)
        .rotateX(Math.PI / 2)
        .translate(0, HUB_HEIGHT, 0),
      color: WHITE,
    },
  ]);
  const blades = Array.from({ length: BLADE_COUNT }, (_blade, bladeIndex) =>
    createBlade(bladeIndex),
  );
  const rotor = createMeshNode(document, blades).setTranslation([0, HUB_HEIGHT, 0.2]);
  document.createScene().addChild(tower).addChild(rotor);
  addRotation(document, rotor);
  return Buffer.from(await new NodeIO().writeBinary(document));
}
