/**
 * Every kit function passes the style properties among its options to `builder.addGeometry`.
 *
 * @typedef {object} Style
 * @property {Color | ((vertex: Vertex) => Color)} color
 * @property {number} [alpha] Applies to blended layers, unless `color` has its own.
 * @property {string} [layer] A `Layer`. Defaults to the builder's.
 * @property {number} [shading] A `Shading`. Defaults to `LIT`.
 * @property {(position: Vector3) => Vector3} [getNormal] Replaces the geometry's local normals.
 * @property {Motion} [motion] Defaults to the builder's. Moves the animated and glow layers only.
 *
 * @typedef {object} Motion Periodic movement about the origin of the builder that declares it.
 * @property {number} [spin] Radians per second about Y.
 * @property {number} [sway] Amplitude in radians about Z.
 * @property {number} [lift] Amplitude in metres along Y.
 * @property {number} [fade] The fraction of alpha that is removed at the minimum.
 * @property {number | ((vertex: Vertex) => number)} [phase] Radians.
 *
 * @typedef {{ position: Vector3, worldPosition: Vector3, normal: Vector3, index: number }} Vertex
 *   `position` is local to the builder, and `normal` is in world space.
 * @typedef {import('../math/colors.js').Color} Color
 * @typedef {import('three').Vector3} Vector3
 */

/** Each layer becomes one mesh, and so one draw call. */
export const Layer = Object.freeze({
  /** Sky, clouds, hills and skyline: unlit, drawn back to front behind everything else. */
  BACKDROP: 'backdrop',
  /** Opaque geometry that the floor reflects. */
  LANDMARK: 'landmark',
  /** Opaque geometry without a reflection. */
  PROP: 'prop',
  /** Opaque details close to another surface, drawn with polygon offset. */
  DECAL: 'decal',
  /** White or grey geometry that is multiplied by the brand colour, drawn with polygon offset. */
  ACCENT: 'accent',
  /** Opaque geometry with a `motion`. */
  ANIMATED: 'animated',
  /** The floor at y = 0: blended in insertion order and multiplied by the lightmap. */
  GROUND: 'ground',
  /** Halos, beams and glass: unlit, and blended after everything else. */
  GLOW: 'glow',
});

/** Selects a vertex's lighting model and whether its triangles cast shadows. */
export const Shading = Object.freeze({
  /** Ray-traced sun, sky, bounce and point lights. Casts shadows. */
  LIT: 0,
  /** The colour is final. Casts no shadow. */
  EMISSIVE: 1,
  /** Wrapped lighting with one sample for each 4-vertex leaf. Casts sun shadows only. */
  LEAF: 2,
  /** The colour is final. Casts shadows. */
  PRELIT: 3,
  /** Wrapped lighting. Occludes the sun and the sky. */
  FOLIAGE_CORE: 4,
  /** Wrapped lighting. Occludes the sky, and the sun for other foliage only. */
  TREE_CORE: 5,
});

export const EMISSIVE_STYLE = Object.freeze({ shading: Shading.EMISSIVE });
export const GLOW_STYLE = Object.freeze({ shading: Shading.EMISSIVE, layer: Layer.GLOW });
export const DECAL_STYLE = Object.freeze({ shading: Shading.EMISSIVE, layer: Layer.DECAL });
export const ACCENT_STYLE = Object.freeze({ color: '#ffffff', layer: Layer.ACCENT });
