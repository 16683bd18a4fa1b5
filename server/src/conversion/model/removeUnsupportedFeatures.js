import { Primitive } from '@gltf-transform/core';
import {
  convertPrimitiveToTriangles,
  dequantize,
  metalRough,
  uninstance,
} from '@gltf-transform/functions';
import { ConversionError } from '../conversionError.js';
import { countTriangles } from './geometry.js';

const { TRIANGLES, TRIANGLE_STRIP, TRIANGLE_FAN } = Primitive.Mode;
const RETAINED_EXTENSION_NAMES = [
  'KHR_materials_emissive_strength',
  'KHR_materials_unlit',
  'KHR_texture_transform',
];
const CLEAR_GLASS_OPACITY = 0.3;
const NO_SURFACES_MESSAGE =
  "This model has no surfaces to show. Points and lines aren't supported.";

function retainDefaultScene(root) {
  const scene = root.getDefaultScene() ?? root.listScenes()[0];
  if (!scene) throw new ConversionError(NO_SURFACES_MESSAGE);
  root.setDefaultScene(scene);
  const retained = new Set([scene]);
  scene.traverse((node) => retained.add(node));
  for (const property of [...root.listScenes(), ...root.listNodes(), ...root.listCameras()]) {
    if (!retained.has(property)) property.dispose();
  }
}

function retainTriangles(root) {
  for (const primitive of root.listMeshes().flatMap((mesh) => mesh.listPrimitives())) {
    if ([TRIANGLE_STRIP, TRIANGLE_FAN].includes(primitive.getMode())) {
      convertPrimitiveToTriangles(primitive);
    }
    if (primitive.getMode() !== TRIANGLES || !primitive.getAttribute('POSITION')) {
      primitive.dispose();
    }
  }
}

/** three.js draws transmission through a multisampled render target, which expo-gl lacks. */
function replaceTransmission(material) {
  const transmission = material.getExtension('KHR_materials_transmission')?.getTransmissionFactor();
  if (!transmission) return;
  const opacity = 1 - transmission * (1 - CLEAR_GLASS_OPACITY);
  material.setAlphaMode('BLEND').setAlpha(material.getAlpha() * opacity);
}

/** Scanning apps write the capture location into `extras`. */
function removeExtras(document) {
  const root = document.getRoot();
  delete root.getAsset().extras;
  root.setExtras({});
  for (const edge of document.getGraph().listEdges()) edge.getChild().setExtras({});
}

/** Leaves one scene of uncompressed triangles with core materials. */
export async function removeUnsupportedFeatures(document) {
  const root = document.getRoot();
  retainDefaultScene(root);
  retainTriangles(root);
  if (countTriangles(document) === 0) throw new ConversionError(NO_SURFACES_MESSAGE);

  await document.transform(uninstance(), dequantize(), metalRough());
  root.listMaterials().forEach(replaceTransmission);
  for (const extension of root.listExtensionsUsed()) {
    if (!RETAINED_EXTENSION_NAMES.includes(extension.extensionName)) extension.dispose();
  }
  removeExtras(document);
}
