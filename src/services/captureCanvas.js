import { GLView } from 'expo-gl';

const JPEG_QUALITY = 0.85;
/** Android reads the back buffer, which holds an earlier frame of its triple-buffered surface. */
const SWAP_CHAIN_LENGTH = 3;

/**
 * Takes a JPEG of what `renderFrame` draws.
 *
 * @param {import('three').WebGLRenderer} renderer
 * @returns {Promise<{ uri: string, formPart: unknown }>} `formPart` is a value for `FormData.append`.
 */
export async function captureCanvas(renderer, renderFrame) {
  for (let frameIndex = 0; frameIndex < SWAP_CHAIN_LENGTH; frameIndex += 1) renderFrame();
  const { uri } = await GLView.takeSnapshotAsync(renderer.getContext(), {
    format: 'jpeg',
    compress: JPEG_QUALITY,
  });
  return { uri, formPart: { uri, name: 'cover.jpg', type: 'image/jpeg' } };
}
