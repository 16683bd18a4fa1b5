import {
  DepthTexture,
  MeshBasicMaterial,
  SRGBColorSpace,
  UnsignedShortType,
  WebGLRenderTarget,
} from 'three';
import { FullScreenQuad } from 'three/addons/postprocessing/Pass.js';

/**
 * Renders with 16 depth bits and no multisampling, like Android's GL view, which shows z-fighting.
 * A render target blends in linear space, so translucent colours differ slightly from the app's.
 */
export function renderWithDepth16(renderer, scene, camera) {
  const { width, height } = renderer.domElement;
  const target = new WebGLRenderTarget(width, height, {
    colorSpace: SRGBColorSpace,
    depthTexture: new DepthTexture(width, height, UnsignedShortType),
  });
  renderer.setRenderTarget(target);
  renderer.render(scene, camera);
  renderer.setRenderTarget(null);
  new FullScreenQuad(new MeshBasicMaterial({ map: target.texture })).render(renderer);
  target.dispose();
}
