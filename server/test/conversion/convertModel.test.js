import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { NodeIO, Primitive } from '@gltf-transform/core';
import {
  EXTTextureWebP,
  KHRMaterialsTransmission,
  KHRTextureBasisu,
} from '@gltf-transform/extensions';
import { draco, getBounds, meshopt } from '@gltf-transform/functions';
import { MeshoptEncoder } from 'meshoptimizer';
import sharp from 'sharp';
import { MODEL_BUDGET } from '#protocol/content.js';
import { convertModel } from '../../src/conversion/model/convertModel.js';
import { createPng, createSolidImage, truncateFile } from '../support/sampleFiles.js';
import {
  addAnimation,
  addGrid,
  createAccessor,
  createGlb,
  createGltf,
} from '../support/sampleModels.js';
import { convertBytes } from './convertBytes.js';

/** The reader has no extension or decoder, like a phone. */
async function convertGlb(buildModel) {
  const result = await convertBytes(convertModel, 'glb', await createGlb(buildModel));
  return { ...result, root: (await new NodeIO().readBinary(result.output)).getRoot() };
}

/** The texture has two colours, because a texture of one colour is replaced by that colour. */
async function createTexturedMaterial(document, { width, format }) {
  const corner = {
    input: await createPng({ width: 4, height: 4, color: 'blue' }),
    gravity: 'northwest',
  };
  const bytes = await createSolidImage({ width, height: 8 })
    .composite([corner])
    .toFormat(format)
    .toBuffer();
  return document
    .createMaterial()
    .setBaseColorTexture(document.createTexture().setImage(bytes).setMimeType(`image/${format}`));
}

function addSkin(document, node, joint) {
  const [primitive] = node.getMesh().listPrimitives();
  const componentCount = 4 * primitive.getAttribute('POSITION').getCount();
  const weights = Float32Array.from({ length: componentCount }, (_, index) =>
    index % 4 === 0 ? 1 : 0,
  );
  primitive.setAttribute(
    'JOINTS_0',
    createAccessor(document, 'VEC4', new Uint8Array(componentCount)),
  );
  primitive.setAttribute('WEIGHTS_0', createAccessor(document, 'VEC4', weights));
  document.getRoot().getDefaultScene().addChild(joint);
  node.setSkin(document.createSkin().addJoint(joint));
}

test('keeps the size of a model that has a usable size', async () => {
  const { dimensions } = await convertGlb();

  assert.equal(dimensions.height, 1);
});

for (const scale of [0.007, 155]) {
  test(`scales a model of ${scale} m to 1.5 m`, async () => {
    const { dimensions } = await convertGlb((document) =>
      addGrid(document).setScale([scale, scale, scale]),
    );

    assert.equal(dimensions.height, 1.5);
  });
}

test('moves the origin to the bottom centre', async () => {
  const { root } = await convertGlb((document) => addGrid(document).setTranslation([40, -7, 3]));

  const { min, max } = getBounds(root.getDefaultScene());
  assert.deepEqual([min[0], max[0], min[1]], [-0.5, 0.5, 0]);
});

test('measures a skinned mesh through its joints', async () => {
  const { dimensions } = await convertGlb((document) =>
    addSkin(document, addGrid(document), document.createNode().setScale([3, 3, 3])),
  );

  assert.equal(dimensions.height, 3);
});

test('keeps an animation', async () => {
  const { root } = await convertGlb((document) => addAnimation(document, addGrid(document)));

  assert.equal(root.listAnimations().length, 1);
});

for (const [name, compress] of Object.entries({
  Draco: draco(),
  Meshopt: meshopt({ encoder: MeshoptEncoder }),
})) {
  test(`decodes ${name} compression`, async () => {
    const { triangleCount, output } = await convertGlb((document) => {
      addGrid(document, { cellCount: 4 });
      return document.transform(compress);
    });

    assert.equal(triangleCount, 32);
    assert.ok(!output.includes('extensionsUsed'));
  });
}

test('simplifies a model to the triangle budget', async () => {
  const { triangleCount } = await convertGlb((document) => addGrid(document, { cellCount: 170 }));

  assert.ok(
    triangleCount > 40_000 && triangleCount <= MODEL_BUDGET.triangleCount,
    `received ${triangleCount}`,
  );
});

test('joins differently coloured meshes into one draw call', async () => {
  const { drawCallCount, triangleCount } = await convertGlb((document) => {
    for (let index = 0; index < 20; index += 1) {
      const material = document.createMaterial().setBaseColorFactor([index / 20, 0, 0, 1]);
      addGrid(document, { material }).setTranslation([index, 0, 0]);
    }
  });

  assert.deepEqual({ drawCallCount, triangleCount }, { drawCallCount: 1, triangleCount: 40 });
});

test('brings a model with 14 textured materials within the draw call budget', async () => {
  const { drawCallCount, triangleCount } = await convertGlb(async (document) => {
    for (let index = 0; index < 14; index += 1) {
      const material = await createTexturedMaterial(document, { width: 8 + index, format: 'png' });
      addGrid(document, { material }).setTranslation([index, 0, 0]);
    }
  });

  assert.deepEqual({ drawCallCount, triangleCount }, { drawCallCount: 9, triangleCount: 28 });
});

test('converts a large WebP texture to a PNG of 1024 pixels', async () => {
  const { root } = await convertGlb(async (document) => {
    document.createExtension(EXTTextureWebP).setRequired(true);
    addGrid(document, {
      material: await createTexturedMaterial(document, { width: 2048, format: 'webp' }),
    });
  });

  const [texture] = root.listTextures();
  assert.deepEqual([texture.getMimeType(), texture.getSize()], ['image/png', [1024, 4]]);
});

test('replaces transmission with alpha blending', async () => {
  const { root, output } = await convertGlb((document) => {
    const transmission = document
      .createExtension(KHRMaterialsTransmission)
      .createTransmission()
      .setTransmissionFactor(1);
    addGrid(document, {
      material: document.createMaterial().setExtension('KHR_materials_transmission', transmission),
    });
  });

  assert.equal(root.listMaterials()[0].getAlphaMode(), 'BLEND');
  assert.ok(!output.includes('KHR_materials_transmission'));
});

test('removes extras', async () => {
  const { output } = await convertGlb((document) =>
    addGrid(document).setExtras({ latitude: 51.5 }),
  );

  assert.ok(!output.includes('latitude'));
});

test("draws the model's colour in the thumbnail", async () => {
  const { outputDirectory } = await convertGlb((document) =>
    addGrid(document, { material: document.createMaterial().setBaseColorFactor([0, 1, 0, 1]) }),
  );

  const [red, green] = await sharp(path.join(outputDirectory, 'thumbnail.jpg'))
    .extract({ left: 320, top: 200, width: 1, height: 1 })
    .raw()
    .toBuffer();
  assert.ok(red < 20 && green > 120, `expected green, received red ${red} and green ${green}`);
});

test('converts a glTF file with data URIs to GLB', async () => {
  const { output } = await convertBytes(convertModel, 'gltf', await createGltf());

  assert.equal(output.toString('ascii', 0, 4), 'glTF');
});

test('refuses a glTF file that refers to another file, even one that exists', async () => {
  const bytes = await createGltf({ bufferUri: 'original' });

  await assert.rejects(convertBytes(convertModel, 'gltf', bytes), /Export it as a single GLB file/);
});

test('refuses JSON that is not glTF', async () => {
  await assert.rejects(
    convertBytes(convertModel, 'gltf', Buffer.from('{"name":"notes"}')),
    /isn't a glTF 2.0 model/,
  );
});

test('refuses KTX2 textures and names the formats to export', async () => {
  const conversion = convertGlb((document) => {
    addGrid(document);
    document.createExtension(KHRTextureBasisu).setRequired(true);
  });

  await assert.rejects(conversion, /KTX2.*PNG or JPEG/);
});

test('refuses a point cloud', async () => {
  const conversion = convertGlb((document) =>
    addGrid(document).getMesh().listPrimitives()[0].setMode(Primitive.Mode.POINTS),
  );

  await assert.rejects(conversion, /no surfaces/);
});

test('refuses more separately animated parts than the draw call budget', async () => {
  const conversion = convertGlb((document) => {
    for (let index = 0; index < 11; index += 1) addAnimation(document, addGrid(document));
  });

  await assert.rejects(conversion, /11 parts/);
});

test('refuses a truncated GLB', async () => {
  const bytes = truncateFile(await createGlb());

  await assert.rejects(convertBytes(convertModel, 'glb', bytes), /model is damaged or incomplete/);
});
