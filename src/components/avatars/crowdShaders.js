import {
  HARD_HAT_MIN_Y,
  POSITION_RANGE,
  PRIMARY_MORPH_RANGE,
  SECONDARY_MORPH_RANGE,
  TEXELS_PER_BONE,
} from './avatarAssetFormat.js';
import { PALETTE_INDEX } from './avatarPalettes.js';

export const AVATAR_VERTEX_SHADER = /* glsl */ `
uniform highp sampler2D boneTexture;
uniform vec2 boneTextureSize;
uniform sampler2D paletteTexture;
uniform vec2 fogRange;
uniform float isHead;

attribute vec4 bonesAndColor; // three bone indices, palette index
attribute vec4 weightsAndOcclusion; // three bone weights, ambient occlusion
attribute vec4 primaryMorphAndBlush; // outfit: curve; head: open mouth
attribute vec3 secondaryMorph; // outfit: girth; eyes: blink; hair: fit under the hard hat

attribute vec4 instancePose; // x, y, z, yaw
attribute vec4 instanceAnimation; // frame row, previous clip's frame row and weight, mouth openness
attribute vec4 instanceAppearance; // blink weight, palette row, has hard hat, has bare limbs
attribute vec4 instanceShape; // curve weight, girth weight, width scale, height scale

varying vec3 worldNormal;
varying vec3 viewVector;
varying vec4 surfaceColor; // linear RGB, gloss
varying float rimWeight;
varying vec4 surfaceFactors; // ambient occlusion, is skin, is eye white or teeth, fog

// One step of a 16-bit depth buffer, in normalised device coordinates.
const float DEPTH_STEP = 2.0 / 65535.0;

vec4 getPaletteColor(int paletteIndex) {
  vec4 texel = texelFetch(paletteTexture, ivec2(paletteIndex, int(instanceAppearance.y)), 0);
  return vec4(pow(texel.rgb, vec3(2.2)), texel.a);
}

// Linear filtering interpolates between frames when frameRow is fractional.
mat3x4 getBoneMatrix(float boneIndex, float frameRow) {
  vec2 texelCenter = vec2(boneIndex * float(${TEXELS_PER_BONE}), frameRow) + 0.5;
  return mat3x4(
    texture(boneTexture, texelCenter / boneTextureSize),
    texture(boneTexture, (texelCenter + vec2(1, 0)) / boneTextureSize),
    texture(boneTexture, (texelCenter + vec2(2, 0)) / boneTextureSize)
  );
}

mat3x4 getSkinMatrix(float frameRow) {
  return getBoneMatrix(bonesAndColor.x, frameRow) * weightsAndOcclusion.x
    + getBoneMatrix(bonesAndColor.y, frameRow) * weightsAndOcclusion.y
    + getBoneMatrix(bonesAndColor.z, frameRow) * weightsAndOcclusion.z;
}

vec3 getMorphedPosition(int paletteIndex) {
  bool isHair = paletteIndex == ${PALETTE_INDEX.hair} || paletteIndex == ${PALETTE_INDEX.scarf};
  vec2 headWeights = vec2(instanceAnimation.w, isHair ? instanceAppearance.z : instanceAppearance.x);
  vec2 weights = mix(instanceShape.xy, headWeights, isHead);
  return position * float(${POSITION_RANGE})
    + primaryMorphAndBlush.xyz * float(${PRIMARY_MORPH_RANGE}) * weights.x
    + secondaryMorph * float(${SECONDARY_MORPH_RANGE}) * weights.y;
}

void main() {
  int paletteIndex = int(bonesAndColor.w + 0.5);
  vec3 restPosition = getMorphedPosition(paletteIndex);

  mat3x4 skinMatrix = getSkinMatrix(instanceAnimation.x);
  if (instanceAnimation.z > 0.0) {
    skinMatrix += (getSkinMatrix(instanceAnimation.y) - skinMatrix) * instanceAnimation.z;
  }

  float yawCosine = cos(instancePose.w);
  float yawSine = sin(instancePose.w);
  mat3 yawRotation = mat3(yawCosine, 0, -yawSine, 0, 1, 0, yawSine, 0, yawCosine);
  vec3 posedPosition = (vec4(restPosition, 1) * skinMatrix) * instanceShape.zwz;
  vec3 worldPosition = instancePose.xyz + yawRotation * posedPosition;
  worldNormal = yawRotation * (vec4(normal, 0) * skinMatrix);
  viewVector = cameraPosition - worldPosition;

  gl_Position = projectionMatrix * viewMatrix * vec4(worldPosition, 1);
  // The head is drawn last, so distant hair would otherwise pass the depth test over the hat.
  if (isHead < 0.5 && restPosition.y > float(${HARD_HAT_MIN_Y})) {
    gl_Position.z -= DEPTH_STEP * gl_Position.w;
  }

  // A stride shears the middle of a skirt, whose normals then wrongly indicate a silhouette.
  float unshearedWeight = max(smoothstep(0.09, 0.14, abs(restPosition.x)), smoothstep(0.8, 0.9, restPosition.y));
  rimWeight = paletteIndex == ${PALETTE_INDEX.outerGarment} ? unshearedWeight : 1.0;

  bool isLimb = paletteIndex >= ${PALETTE_INDEX.forearm};
  surfaceColor = getPaletteColor(paletteIndex);
  vec3 blushColor = getPaletteColor(${PALETTE_INDEX.blush}).rgb;
  surfaceColor.rgb = mix(surfaceColor.rgb, blushColor, primaryMorphAndBlush.w);
  surfaceFactors = vec4(
    weightsAndOcclusion.w,
    isLimb ? instanceAppearance.w : float(paletteIndex <= ${PALETTE_INDEX.blush}),
    float(paletteIndex == ${PALETTE_INDEX.white}) * isHead,
    smoothstep(fogRange.x, fogRange.y, gl_Position.w)
  );
}`;

export const AVATAR_FRAGMENT_SHADER = /* glsl */ `
uniform vec3 keyLightDirection;
uniform vec3 lightTint;
uniform vec3 rimColor;
uniform vec3 fogTint;

varying vec3 worldNormal;
varying vec3 viewVector;
varying vec4 surfaceColor;
varying float rimWeight;
varying vec4 surfaceFactors;

void main() {
  vec3 unitNormal = normalize(worldNormal);
  vec3 viewDirection = normalize(viewVector);
  float visibility = clamp(surfaceFactors.x, 0.0, 1.0);
  float isSkin = surfaceFactors.y;

  // The key light wraps 0.3 past the terminator.
  float normalDotLight = dot(unitNormal, keyLightDirection);
  float diffuseFactor = smoothstep(-0.3, 1.0, normalDotLight);
  vec3 keyLight = vec3(0.66, 0.62, 0.55) * diffuseFactor;

  // Hemisphere light, with a warm fill on skin that faces away from the key light.
  vec3 ambientLight = mix(vec3(0.36, 0.32, 0.31), vec3(0.5, 0.53, 0.6), unitNormal.y * 0.5 + 0.5)
    + isSkin * vec3(0.17, 0.06, 0.015) * (1.0 - diffuseFactor);

  // Occlusion tints cloth blue-grey and skin red.
  vec3 occludedColor = mix(vec3(0.2, 0.2, 0.27), vec3(0.46, 0.22, 0.17), isSkin);
  vec3 occlusionTint = mix(occludedColor, vec3(1), visibility);
  vec3 color = surfaceColor.rgb * (ambientLight + keyLight) * occlusionTint * lightTint;

  // Rim light: strongest on the unlit side, and absent on downward normals.
  float rimFactor = rimWeight * pow(1.0 - clamp(dot(unitNormal, viewDirection), 0.0, 1.0), 3.0)
    * (1.0 - 0.65 * smoothstep(-0.4, 0.5, normalDotLight))
    * smoothstep(-0.7, 0.3, unitNormal.y);
  color += (surfaceColor.rgb * 0.55 + 0.1) * rimColor * rimFactor * visibility * visibility;

  // Blinn-Phong highlight, scaled by the palette's gloss.
  vec3 halfVector = normalize(keyLightDirection + viewDirection);
  float specularFactor = surfaceColor.a * pow(max(dot(unitNormal, halfVector), 0.0), 26.0);
  color += (surfaceColor.rgb * 0.5 + 0.11) * specularFactor * visibility * visibility;

  // An additive sheen preserves shading contrast on the darkest skin tones.
  color += isSkin * vec3(0.034, 0.024, 0.018) * diffuseFactor * diffuseFactor * visibility;

  // Eye whites and teeth are 75% unlit.
  color = mix(color, 0.97 * occlusionTint, 0.75 * surfaceFactors.z);

  gl_FragColor = vec4(mix(color, fogTint, surfaceFactors.w), 1);
  #include <colorspace_fragment>
}`;

export const SHADOW_VERTEX_SHADER = /* glsl */ `
attribute vec4 instancePose;
varying vec2 discPosition;

const float RADIUS = 0.55;
const float FLOOR_CLEARANCE = 0.01;

void main() {
  discPosition = position.xz;
  vec3 worldPosition = instancePose.xyz + position * RADIUS + vec3(0, FLOOR_CLEARANCE, 0);
  gl_Position = projectionMatrix * viewMatrix * vec4(worldPosition, 1);
}`;

export const SHADOW_FRAGMENT_SHADER = /* glsl */ `
varying vec2 discPosition;

void main() {
  float falloff = 1.0 - smoothstep(0.0, 1.0, length(discPosition));
  gl_FragColor = vec4(0.04, 0.03, 0.12, 0.46 * falloff * falloff);
}`;
