/**
 * @typedef {object} SceneDefinition
 * @property {string} id The name of the output directory.
 * @property {string} title Drawn on the title sign in the cover and in previews.
 * @property {object} environment Overrides the defaults in `builder/environment.js`.
 * @property {import('@rotunda/protocol/layout.js').Bounds} bounds
 * @property {number} [ceilingHeight]
 * @property {number} [seed]
 * @property {{ position: number[], target: number[], fieldOfView: number }} coverCamera
 * @property {string[]} [screenColors] Four colours, dark to light, of the cover's screen picture.
 * @property {{ filePath: string, width: number, height: number, camera: object }[]} [extraImages]
 *   Further JPEG renders, with paths relative to the repository.
 * @property {(builder: import('./builder/sceneBuilder.js').SceneBuilder) => void} addContent
 */

import { addOccupancyGrid } from './addOccupancyGrid.js';
import { bakeLighting } from './bake/bakeLighting.js';
import { assembleLayout } from './builder/layoutBuilder.js';
import { createSceneBuilder } from './builder/sceneBuilder.js';
import { encodeSceneGlb } from './encodeSceneGlb.js';

/**
 * Builds, bakes and encodes a scene in memory.
 *
 * @param {SceneDefinition} definition
 * @returns {Promise<{ glb: Uint8Array, layout: import('@rotunda/protocol/layout.js').Layout }>}
 */
export async function compileScene(definition, quality) {
  const builder = createSceneBuilder(definition);
  definition.addContent(builder);
  const content = bakeLighting(builder.getContent(), quality);
  const layout = assembleLayout(content, definition);
  return { glb: await addOccupancyGrid(await encodeSceneGlb(content), layout), layout };
}
