import { Fog } from 'three';
import { RENDER_ORDER } from './renderSettings.js';
import { configureSceneMaterial } from './sceneMaterials.js';

const RENDER_ORDER_BY_NODE_NAME = {
  backdropMesh: RENDER_ORDER.backdrop,
  glowReflection: RENDER_ORDER.glowReflection,
  groundMesh: RENDER_ORDER.ground,
  glowMesh: RENDER_ORDER.glow,
};

/**
 * Turns a loaded stock scene into a drawable model, taking ownership of `gltf`. The caller adds
 * `root` to its three.js scene and assigns `fog` to that scene's `fog`.
 *
 * @param {{ scene: import('three').Group }} gltf
 * @param {import('@rotunda/protocol/layout.js').Layout} layout
 */
export function createSceneModel(gltf, layout) {
  const root = gltf.scene;
  const meshes = root.getObjectsByProperty('isMesh', true);
  const materials = [...new Set(meshes.map((mesh) => mesh.material))];
  const timeUniform = { value: 0 };
  for (const mesh of meshes) {
    mesh.renderOrder = RENDER_ORDER_BY_NODE_NAME[mesh.name] ?? RENDER_ORDER.object;
    // Each mesh spans the scene, or moves in its vertex shader.
    mesh.frustumCulled = false;
  }
  for (const material of materials) configureSceneMaterial(material, timeUniform);

  const accentMaterial = materials.find((material) => material.name === 'accent');
  const defaultAccentColor = accentMaterial?.color.clone();
  const { color, near, far } = layout.lighting.fog;

  return {
    root,
    fog: new Fog(color, near, far),
    occupancyGrid: root.userData.occupancyGrid ?? null,

    /** Advances the slow motion. A constant `timeSeconds` keeps the scene still. */
    update(timeSeconds) {
      timeUniform.value = timeSeconds;
    },

    /** @param {string | null} hexColor Null restores the scene's own colour. */
    setAccentColor(hexColor) {
      accentMaterial?.color.set(hexColor ?? defaultAccentColor);
    },

    setReflectionsVisible(isVisible) {
      for (const mesh of meshes) if (mesh.name.endsWith('Reflection')) mesh.visible = isVisible;
    },

    dispose() {
      for (const mesh of meshes) mesh.geometry.dispose();
      for (const material of materials) {
        material.map?.dispose();
        material.dispose();
      }
    },
  };
}
