import {
  Color,
  DataTexture,
  HalfFloatType,
  LinearFilter,
  RGBAFormat,
  ShaderMaterial,
  Vector2,
  Vector3,
} from 'three';
import { COLOR_NAMES, getAvatarColors } from './avatarPalettes.js';
import {
  AVATAR_FRAGMENT_SHADER,
  AVATAR_VERTEX_SHADER,
  SHADOW_FRAGMENT_SHADER,
  SHADOW_VERTEX_SHADER,
} from './crowdShaders.js';

const GLOSS_BY_COLOR_NAME = {
  skin: 0.2,
  forearm: 0.2,
  lowerLeg: 0.2,
  lip: 0.2,
  hair: 0.5,
  scarf: 0.12,
  accent: 0.25,
  shoe: 0.55,
  gold: 1,
  silver: 0.6,
};

/** In camera space, so that the side of an avatar that faces the viewer is always lit. */
const KEY_LIGHT_DIRECTION = new Vector3(-0.6, 0.6, 0.62);

const NEUTRAL_LIGHTING = {
  avatarTint: [1, 1, 1],
  avatarRimColor: [1.2, 1.25, 1.35],
  fog: { color: '#ffffff', near: 1000, far: 2000 },
};

function createBoneTexture({ texels, width, height }) {
  const texture = new DataTexture(texels, width, height, RGBAFormat, HalfFloatType);
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

/** One row for each avatar and one column for each colour name: sRGB, with gloss in alpha. */
function createPaletteTexture(rowCount) {
  return new DataTexture(
    new Uint8Array(COLOR_NAMES.length * rowCount * 4),
    COLOR_NAMES.length,
    rowCount,
  );
}

function createPartMaterial(uniforms, { isHead }) {
  return new ShaderMaterial({
    name: 'avatar',
    vertexShader: AVATAR_VERTEX_SHADER,
    fragmentShader: AVATAR_FRAGMENT_SHADER,
    uniforms: { ...uniforms, isHead: { value: Number(isHead) } },
  });
}

function createShadowMaterial() {
  return new ShaderMaterial({
    name: 'avatarShadow',
    vertexShader: SHADOW_VERTEX_SHADER,
    fragmentShader: SHADOW_FRAGMENT_SHADER,
    transparent: true,
    depthWrite: false,
    polygonOffset: true,
    polygonOffsetFactor: -1,
    polygonOffsetUnits: -4,
  });
}

/** Creates the materials of a crowd of up to `capacity` avatars, and the setters of their inputs. */
export function createCrowdMaterials(animation, capacity) {
  const boneTexture = createBoneTexture(animation);
  const paletteTexture = createPaletteTexture(capacity);
  const uniforms = {
    boneTexture: { value: boneTexture },
    boneTextureSize: { value: new Vector2(animation.width, animation.height) },
    paletteTexture: { value: paletteTexture },
    keyLightDirection: { value: new Vector3() },
    lightTint: { value: new Vector3() },
    rimColor: { value: new Vector3() },
    fogTint: { value: new Color() },
    fogRange: { value: new Vector2() },
  };
  const outfit = createPartMaterial(uniforms, { isHead: false });
  const head = createPartMaterial(uniforms, { isHead: true });
  const shadow = createShadowMaterial();

  function setPalette(avatarIndex, appearance) {
    const colors = getAvatarColors(appearance);
    const row = COLOR_NAMES.flatMap((colorName) => {
      const rgb = parseInt(colors[colorName].slice(1), 16);
      return [rgb >> 16, (rgb >> 8) & 255, rgb & 255, 255 * (GLOSS_BY_COLOR_NAME[colorName] ?? 0)];
    });
    paletteTexture.image.data.set(row, avatarIndex * row.length);
    paletteTexture.needsUpdate = true;
  }

  function setLighting({ avatarTint, avatarRimColor, fog }) {
    uniforms.lightTint.value.fromArray(avatarTint);
    uniforms.rimColor.value.fromArray(avatarRimColor);
    uniforms.fogTint.value.set(fog.color);
    uniforms.fogRange.value.set(fog.near, fog.far);
  }

  function updateKeyLight(camera) {
    uniforms.keyLightDirection.value
      .copy(KEY_LIGHT_DIRECTION)
      .transformDirection(camera.matrixWorld);
  }

  function dispose() {
    for (const resource of [outfit, head, shadow, boneTexture, paletteTexture]) resource.dispose();
  }

  setLighting(NEUTRAL_LIGHTING);
  return { outfit, head, shadow, setPalette, setLighting, updateKeyLight, dispose };
}
