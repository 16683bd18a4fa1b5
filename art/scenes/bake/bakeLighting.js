import { Layer } from '../builder/styles.js';
import { multiplyColor, sumColors } from '../math/colors.js';
import { sampleDirectLight } from './directLight.js';
import { bakeGroundLight, createUnoccludedGroundLight } from './groundLight.js';
import { createIndirectLightSampler, smoothVertexLight } from './indirectLight.js';
import { createLightSources } from './lightSources.js';
import { createOccluders } from './occluders.js';
import { applyToneMapping } from './toneMapping.js';

const LIT_LAYERS = [Layer.LANDMARK, Layer.PROP, Layer.DECAL, Layer.ACCENT, Layer.ANIMATED];

function computeLitColors(layer, samples, sampleIndirectLight) {
  const indirectLight = smoothVertexLight(samples.map(sampleIndirectLight), layer.indices);
  return samples.flatMap(({ albedo, directLight }, index) => {
    const color = directLight
      ? applyToneMapping(multiplyColor(albedo, sumColors(directLight, indirectLight[index])))
      : albedo;
    return [...color, layer.colors[index * 4 + 3]];
  });
}

/**
 * Lights the result of `builder.getContent()`. Returns a copy whose vertex colours are final, with
 * the ground's `lightmap`, which is null without a ground layer.
 *
 * @param {typeof import('./quality.js').FINAL_QUALITY} quality
 */
export function bakeLighting(content, quality) {
  const layerNames = LIT_LAYERS.filter((name) => content.layers[name]);
  const litLayers = layerNames.map((name) => content.layers[name]);
  const occluders = createOccluders(litLayers);
  const lights = createLightSources(content, occluders);
  const context = { environment: content.environment, occluders, lights, quality };

  const samplesByLayer = litLayers.map((layer) => sampleDirectLight(context, layer));
  const samples = samplesByLayer.flat();
  const groundLight = content.layers[Layer.GROUND]
    ? bakeGroundLight(context, samples)
    : createUnoccludedGroundLight(context);
  const sampleIndirectLight = createIndirectLightSampler(context, samples, groundLight);

  const layers = { ...content.layers };
  layerNames.forEach((name, index) => {
    const colors = computeLitColors(layers[name], samplesByLayer[index], sampleIndirectLight);
    layers[name] = { ...layers[name], colors };
  });
  return { ...content, layers, lightmap: groundLight.lightmap };
}
