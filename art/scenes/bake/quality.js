/** Map sizes are texels a side; ray counts are per vertex or texel. */
export const FINAL_QUALITY = Object.freeze({
  lightmapSize: 1024,
  coarseShadowMapSize: 384,
  ambientMapSize: 320,
  groundSunRayCount: 6,
  groundSkyRayCount: 20,
  vertexSunRayCount: 12,
  vertexSkyDirectionCount: 128,
});

/** Several times faster and visibly noisier, for previews. */
export const DRAFT_QUALITY = Object.freeze({
  lightmapSize: 384,
  coarseShadowMapSize: 192,
  ambientMapSize: 96,
  groundSunRayCount: 1,
  groundSkyRayCount: 8,
  vertexSunRayCount: 2,
  vertexSkyDirectionCount: 24,
});
