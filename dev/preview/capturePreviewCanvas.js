/** The stand-in for `src/services/captureCanvas.js`. */
export async function capturePreviewCanvas(renderer, renderFrame) {
  renderFrame();
  const blob = await new Promise((resolve) => renderer.domElement.toBlob(resolve, 'image/jpeg'));
  return { uri: URL.createObjectURL(blob), formPart: blob };
}
