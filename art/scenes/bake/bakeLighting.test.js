import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSceneBuilder } from '../builder/sceneBuilder.js';
import { EMISSIVE_STYLE, Layer } from '../builder/styles.js';
import { addGroundRectangle } from '../kit/ground.js';
import { addBox, addRectangle } from '../kit/primitives.js';
import { bakeLighting } from './bakeLighting.js';
import { DRAFT_QUALITY } from './quality.js';
import { sampleTexelMap } from './texelMap.js';

const QUALITY = { ...DRAFT_QUALITY, lightmapSize: 32, coarseShadowMapSize: 16, ambientMapSize: 16 };
const WHITE = [1, 1, 1];

/** Returns a builder for an unlit scene with one panel, in the prop layer, that faces +Z. */
function createPanelScene(panelStyle) {
  const builder = createSceneBuilder({ environment: { isIndoor: true, ambientColor: [0, 0, 0] } });
  addRectangle(builder, {
    position: [0, 2, 0],
    width: 1,
    height: 1,
    color: WHITE,
    layer: Layer.PROP,
    ...panelStyle,
  });
  return builder;
}

function bakePanelBrightness(builder) {
  return bakeLighting(builder.getContent(), QUALITY).layers[Layer.PROP].colors[0];
}

const LIGHT = { position: [0, 2, 2], color: WHITE, intensity: 2 };

test('a point light brightens a surface that faces it', () => {
  const builder = createPanelScene();
  builder.addPointLight(LIGHT);

  assert.ok(bakePanelBrightness(builder) > 0.2);
});

test('a wall blocks a point light', () => {
  const builder = createPanelScene();
  builder.addPointLight(LIGHT);
  addBox(builder, { position: [0, 0, 1], size: [8, 8, 0.2], color: [0, 0, 0] });

  assert.equal(bakePanelBrightness(builder), 0);
});

test('a light with a direction does not reach a surface outside its cone', () => {
  const builder = createPanelScene();
  builder.addPointLight({ ...LIGHT, direction: [0, -1, 0] });

  assert.equal(bakePanelBrightness(builder), 0);
});

test('tone mapping limits an overexposed surface to 1', () => {
  const builder = createPanelScene();
  builder.addPointLight({ ...LIGHT, intensity: 1000 });

  assert.ok(Math.abs(bakePanelBrightness(builder) - 1) < 0.001);
});

test('an emissive surface keeps its colour without light', () => {
  const builder = createPanelScene({ color: [0.9, 0, 0], ...EMISSIVE_STYLE });

  assert.equal(bakePanelBrightness(builder), 0.9);
});

test('the lightmap is darker on the side of a wall that faces away from the sun', () => {
  const builder = createSceneBuilder({
    environment: { sunDirection: [-1, 1, 0], lightmap: { x: 0, z: 0, size: 20 } },
  });
  addGroundRectangle(builder, { width: 20, depth: 20, color: WHITE });
  addBox(builder, { size: [0.2, 8, 12], color: WHITE });

  const { lightmap } = bakeLighting(builder.getContent(), QUALITY);

  assert.ok(sampleTexelMap(lightmap, 0.7, 0.5) < sampleTexelMap(lightmap, 0.3, 0.5) / 2);
});
