/**
 * @typedef {object} LayerData World-space vertices of one layer, as flat arrays.
 * @property {number[]} positions 3 values a vertex.
 * @property {number[]} normals 3 values a vertex.
 * @property {number[]} colors Linear RGBA.
 * @property {number[]} shadingModes 1 value a vertex.
 * @property {number[]} pivots The motion's pivot and phase, 4 values a vertex.
 * @property {number[]} motions Spin, sway, lift and fade.
 * @property {number[]} indices 3 values a triangle.
 * @property {number[]} sortDistances 1 value a triangle. Greater distances are drawn first.
 *
 * @typedef {ReturnType<typeof createSceneBuilder>} SceneBuilder
 */

import { Euler, Matrix3, Matrix4, Quaternion, Vector3 } from 'three';
import { multiplyColor, toLinearColor } from '../math/colors.js';
import { ORIGIN, createVector, getPolarPoint } from '../math/points.js';
import { createRandom } from '../math/random.js';
import { RADIANS_PER_DEGREE, createRange } from '../math/scalars.js';
import { createEnvironment } from './environment.js';
import { createLayoutBuilder, createLayoutEntries } from './layoutBuilder.js';
import { Layer, Shading } from './styles.js';

/** @returns {LayerData} */
function createLayerData() {
  return {
    positions: [],
    normals: [],
    colors: [],
    shadingModes: [],
    pivots: [],
    motions: [],
    indices: [],
    sortDistances: [],
  };
}

function composeMatrix({ position = ORIGIN, pitch = 0, yaw = 0, roll = 0, scale = 1 }) {
  const angles = [pitch, yaw, roll].map((degrees) => degrees * RADIANS_PER_DEGREE);
  return new Matrix4().compose(
    createVector(position),
    new Quaternion().setFromEuler(new Euler(...angles, 'YXZ')),
    Array.isArray(scale) ? createVector(scale) : new Vector3().setScalar(scale),
  );
}

function anchorMotion(motion, matrix) {
  return { ...motion, pivot: new Vector3().setFromMatrixPosition(matrix).toArray() };
}

function evaluateProperty(property, vertex) {
  return typeof property === 'function' ? property(vertex) : property;
}

/** @param {import('./styles.js').Style} style */
function appendGeometry(layerData, frame, geometry, style) {
  const { color, alpha = 1, shading = Shading.LIT, getNormal } = style;
  if (color === undefined) throw new TypeError('style.color is required, received undefined');
  const motion = style.motion ? anchorMotion(style.motion, frame.matrix) : frame.motion;
  const { pivot, spin = 0, sway = 0, lift = 0, fade = 0, phase = 0 } = motion;
  const baseIndex = layerData.shadingModes.length;
  const normalMatrix = new Matrix3().getNormalMatrix(frame.matrix);
  if (!geometry.attributes.normal) geometry.computeVertexNormals();
  const vertexCount = geometry.attributes.position.count;

  for (let index = 0; index < vertexCount; index++) {
    const position = new Vector3().fromBufferAttribute(geometry.attributes.position, index);
    const worldPosition = position.clone().applyMatrix4(frame.matrix);
    const localNormal = getNormal
      ? getNormal(position).clone()
      : new Vector3().fromBufferAttribute(geometry.attributes.normal, index);
    const normal = localNormal.applyNormalMatrix(normalMatrix);
    const vertex = { position, worldPosition, normal, index };
    const [red, green, blue, vertexAlpha = alpha] = toLinearColor(evaluateProperty(color, vertex));
    layerData.positions.push(...worldPosition);
    layerData.normals.push(...normal);
    layerData.colors.push(red, green, blue, vertexAlpha);
    layerData.shadingModes.push(shading);
    layerData.pivots.push(...pivot, evaluateProperty(phase, vertex));
    layerData.motions.push(spin, sway, lift, fade);
  }

  const indices = geometry.index?.array ?? createRange(vertexCount);
  indices.forEach((index, offset) => {
    layerData.indices.push(baseIndex + index);
    if (offset % 3 === 0) layerData.sortDistances.push(frame.sortDistance);
  });
}

function createFrameBuilder(content, random, frame) {
  /**
   * Returns a builder for a nested frame. `options` has `position`, `pitch`, `yaw` and `roll` in
   * degrees, `scale`, and the inherited defaults `layer`, `motion` and `sortDistance`. A `seed`
   * starts a separate random sequence, which edits elsewhere in the scene do not affect.
   */
  function createChild(options) {
    const matrix = frame.matrix.clone().multiply(composeMatrix(options));
    return createFrameBuilder(content, options.seed ? createRandom(options.seed) : random, {
      matrix,
      layer: options.layer ?? frame.layer,
      motion: options.motion ? anchorMotion(options.motion, matrix) : frame.motion,
      sortDistance: options.sortDistance ?? frame.sortDistance,
    });
  }

  return {
    environment: content.environment,
    random,
    layout: createLayoutBuilder(content.layoutEntries, frame.matrix),
    createChild,

    /** Returns a builder at `radius` and `bearing` whose +Z axis faces this builder's origin. */
    createPolarChild(radius, bearing, options = {}) {
      return createChild({ position: getPolarPoint(radius, bearing), yaw: -bearing, ...options });
    },

    addGeometry(geometry, style) {
      const layer = style.layer ?? frame.layer;
      content.layers[layer] ??= createLayerData();
      appendGeometry(content.layers[layer], frame, geometry, style);
    },

    /**
     * Adds a baked light that falls off as `intensity / (1 + distance²)` and ends at `range`. With
     * a `direction`, it fades out towards `coneAngle` degrees from it.
     */
    addPointLight({
      position = ORIGIN,
      color,
      intensity,
      range = 8,
      castsShadows = true,
      direction,
      coneAngle = 45,
    }) {
      content.pointLights.push({
        position: createVector(position).applyMatrix4(frame.matrix),
        color: multiplyColor(color, intensity),
        range,
        castsShadows,
        cone: direction && {
          axis: createVector(direction).transformDirection(frame.matrix),
          angle: coneAngle * RADIANS_PER_DEGREE,
        },
      });
    },

    /** Returns everything added to the scene so far, by any of its builders. */
    getContent: () => content,
  };
}

/** Creates the root builder of a scene. Builders are immutable frames that append to one content. */
export function createSceneBuilder({ environment = {}, seed = 7 } = {}) {
  const content = {
    environment: createEnvironment(environment),
    layers: {},
    pointLights: [],
    layoutEntries: createLayoutEntries(),
  };
  return createFrameBuilder(content, createRandom(seed), {
    matrix: new Matrix4(),
    layer: Layer.LANDMARK,
    motion: { pivot: ORIGIN },
    sortDistance: 0,
  });
}
