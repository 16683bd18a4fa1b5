/** Android's GL view has 16 depth bits, so the range between the clipping planes is kept short. */
export const CAMERA_NEAR = 0.4;
export const CAMERA_FAR = 160;

/**
 * `renderOrder` of transparent objects. A scene's floor is blended and writes no depth, so it would
 * cover a transparent object that is drawn before it.
 */
export const RENDER_ORDER = Object.freeze({
  backdrop: -4,
  glowReflection: -3,
  ground: -2,
  /** Avatar shadows and other marks on the floor. */
  floorMark: -1,
  /** The default of three.js, for signs, uploaded models and anything else that is transparent. */
  object: 0,
  glow: 1,
});

/** Material properties that keep a surface in front of the scene geometry directly behind it. */
export const DECAL_MATERIAL_PROPERTIES = Object.freeze({
  polygonOffset: true,
  polygonOffsetFactor: -1,
  polygonOffsetUnits: -2,
});
