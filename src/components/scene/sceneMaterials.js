import { DECAL_MATERIAL_PROPERTIES } from './renderSettings.js';

const LIGHTMAP_ANISOTROPY = 4;

/** Material properties by layer. A scene's GLB names each material after its layer. */
const LAYER_PROPERTIES = {
  backdrop: { fog: false },
  glow: { fog: false },
  decal: DECAL_MATERIAL_PROPERTIES,
  accent: DECAL_MATERIAL_PROPERTIES,
};

const MOVING_LAYERS = ['animated', 'glow'];

/** Keeps the sky and the distant ground just inside the far plane, which would clip them. */
const DEPTH_CLAMP_SHADER = `
  #include <project_vertex>
  gl_Position.z = min(gl_Position.z, gl_Position.w * 0.99999);
`;

const MOTION_DECLARATIONS_SHADER = `
  #include <common>
  uniform float timeSeconds;
  attribute vec4 _pivot; // x, y, z, phase
  attribute vec4 _motion; // spin, sway, lift, fade
  vec2 rotatePoint(vec2 point, float angle) {
    return mat2(cos(angle), sin(angle), -sin(angle), cos(angle)) * point;
  }
`;

const MOTION_SHADER = `
  vec3 transformed = position - _pivot.xyz;
  transformed.zx = rotatePoint(transformed.zx, _motion.x * timeSeconds);
  transformed.xy = rotatePoint(transformed.xy, _motion.y * sin(0.45 * timeSeconds + _pivot.w));
  transformed.y += _motion.z * sin(0.8 * timeSeconds + _pivot.w);
  transformed += _pivot.xyz;
  vColor.a *= 1.0 - _motion.w * (0.5 + 0.5 * sin(1.6 * timeSeconds + _pivot.w));
`;

/**
 * Prepares the material of a scene's layer for drawing.
 *
 * @param {import('three').MeshBasicMaterial} material
 * @param {{ value: number }} timeUniform
 */
export function configureSceneMaterial(material, timeUniform) {
  const isMoving = MOVING_LAYERS.includes(material.name);
  material.setValues({
    dithering: true,
    forceSinglePass: true,
    toneMapped: false,
    ...LAYER_PROPERTIES[material.name],
  });
  material.customProgramCacheKey = () => (isMoving ? 'movingScene' : 'staticScene');
  material.onBeforeCompile = (shader) => {
    shader.vertexShader = shader.vertexShader.replace(
      '#include <project_vertex>',
      DEPTH_CLAMP_SHADER,
    );
    if (!isMoving) return;
    shader.uniforms.timeSeconds = timeUniform;
    shader.vertexShader = shader.vertexShader
      .replace('#include <common>', MOTION_DECLARATIONS_SHADER)
      .replace('#include <begin_vertex>', MOTION_SHADER);
  };

  if (material.map) {
    material.map.anisotropy = LIGHTMAP_ANISOTROPY;
    // expo-gl uploads an image file only as a data texture, and cloning a texture drops that flag.
    if (material.map.image?.data?.localUri) material.map.isDataTexture = true;
  }
}
