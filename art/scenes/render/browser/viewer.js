import {
  CanvasTexture,
  Mesh,
  MeshBasicMaterial,
  PerspectiveCamera,
  SRGBColorSpace,
  Scene,
  WebGLRenderer,
} from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import {
  CAMERA_FAR,
  CAMERA_NEAR,
  DECAL_MATERIAL_PROPERTIES,
} from '../../../../src/components/scene/renderSettings.js';
import { createSceneModel } from '../../../../src/components/scene/sceneModel.js';
import {
  DEFAULT_SIGN_TEXT_COLOR,
  createSignGeometry,
} from '../../../../src/components/scene/signGeometry.js';
import { renderWithDepth16 } from './depth16.js';
import { drawLogo, drawScreenPicture, drawTitle } from './pictures.js';

const DEFAULT_SCREEN_COLORS = ['#010d37', '#4900ff', '#4960ff', '#ff9ecb'];

const renderer = new WebGLRenderer({ antialias: true, preserveDrawingBuffer: true });

function createPictureMesh(quad, canvas) {
  const map = Object.assign(new CanvasTexture(canvas), {
    colorSpace: SRGBColorSpace,
    anisotropy: 4,
  });
  const material = new MeshBasicMaterial({
    map,
    transparent: true,
    depthWrite: false,
    ...DECAL_MATERIAL_PROPERTIES,
  });
  return new Mesh(createSignGeometry(quad, canvas.width / canvas.height), material);
}

async function loadScene({
  glbUrl,
  layout,
  title,
  screenColors = DEFAULT_SCREEN_COLORS,
  showsLogos,
}) {
  const model = createSceneModel(await new GLTFLoader().loadAsync(glbUrl), layout);
  const scene = new Scene().add(model.root);
  scene.fog = model.fog;
  for (const screen of layout.screens) {
    scene.add(createPictureMesh(screen, drawScreenPicture(screenColors)));
  }
  for (const sign of layout.signs) {
    const color = sign.textColor ?? DEFAULT_SIGN_TEXT_COLOR;
    if (sign.role === 'title') scene.add(createPictureMesh(sign, await drawTitle(title, color)));
    if (sign.role === 'logo' && showsLogos) scene.add(createPictureMesh(sign, drawLogo(color)));
  }
  return { scene, model };
}

function renderView(scene, { position, target, fieldOfView, width, height, usesDepth16 }) {
  const camera = new PerspectiveCamera(fieldOfView, width / height, CAMERA_NEAR, CAMERA_FAR);
  camera.position.fromArray(position);
  camera.lookAt(...target);
  renderer.setSize(width, height);
  if (usesDepth16) renderWithDepth16(renderer, scene, camera);
  else renderer.render(scene, camera);
  return renderer.domElement.toDataURL().split(',')[1];
}

/** Returns one base64 PNG for each of `views`. */
window.renderViews = async (sceneDescription, views) => {
  const { scene, model } = await loadScene(sceneDescription);
  const images = views.map((view) => renderView(scene, view));
  model.dispose();
  return images;
};
