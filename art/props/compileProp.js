import { Box3, Vector3 } from 'three';
import { bakeLighting } from '../scenes/bake/bakeLighting.js';
import { FINAL_QUALITY } from '../scenes/bake/quality.js';
import { assembleLayout } from '../scenes/builder/layoutBuilder.js';
import { createSceneBuilder } from '../scenes/builder/sceneBuilder.js';
import { Layer } from '../scenes/builder/styles.js';
import { encodeSceneGlb } from '../scenes/encodeSceneGlb.js';
import { applyAlpha } from '../scenes/math/colors.js';
import { measureModel } from '../validation/builtModel.js';

/** Neutral light from high above the front, which suits any scene and any rotation. */
const STUDIO_ENVIRONMENT = {
  isIndoor: true,
  sunDirection: [-0.4, 0.75, 0.55],
  sunColor: [0.56, 0.52, 0.44],
  ambientColor: [0.68, 0.68, 0.76],
  groundAlbedo: [0.36, 0.35, 0.35],
  accentColor: '#5b3df5',
};

/** Merges the opaque layers into one, with `accentColor` applied to the accent layer's vertices. */
function mergeLayers({ layers, environment }) {
  const merged = { positions: [], colors: [], indices: [], sortDistances: [] };
  for (const [name, layer] of Object.entries(layers)) {
    if (name === Layer.GLOW) continue;
    const baseIndex = merged.positions.length / 3;
    const tint = applyAlpha(name === Layer.ACCENT ? environment.accentColor : '#ffffff', 1);
    merged.positions.push(...layer.positions);
    merged.colors.push(...layer.colors.map((value, offset) => value * tint[offset % 4]));
    merged.indices.push(...layer.indices.map((index) => baseIndex + index));
    merged.sortDistances.push(...layer.sortDistances);
  }
  return merged;
}

function measureSize(positions) {
  const size = new Box3().setFromArray(positions).getSize(new Vector3());
  const [width, height, depth] = size.toArray().map((length) => Number(length.toFixed(2)));
  return { width, height, depth };
}

/**
 * Builds and bakes a prop in memory. Returns its GLB, its catalog entry and its merged `mesh`.
 *
 * @param {import('./propDefinitions.js').PropDefinition} definition
 */
export async function compileProp({ id, name, category, addContent, options }) {
  const builder = createSceneBuilder({ environment: STUDIO_ENVIRONMENT });
  addContent(builder, options);
  const content = bakeLighting(builder.getContent(), FINAL_QUALITY);
  const mesh = mergeLayers(content);
  const glb = await encodeSceneGlb({ ...content, layers: { [Layer.PROP]: mesh } });
  const { triangleCount, drawCallCount } = await measureModel(glb);
  const { obstacles, surfaces, seats, screens } = assembleLayout(content, {});
  const size = measureSize(mesh.positions);
  const entry = {
    id,
    name,
    category,
    triangleCount,
    drawCallCount,
    size,
    obstacles,
    surfaces,
    seats,
    screens,
  };
  return { glb, entry, mesh };
}
