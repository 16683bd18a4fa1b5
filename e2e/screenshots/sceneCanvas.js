/** Runs in the page: GL clears and draws only while `window.isDrawingEnabled` is true. */
function interceptDrawCalls() {
  const { prototype } = WebGL2RenderingContext;
  const methodNames = [
    'clear',
    'drawArrays',
    'drawArraysInstanced',
    'drawElements',
    'drawElementsInstanced',
  ];
  for (const methodName of methodNames) {
    const method = prototype[methodName];
    prototype[methodName] = function callIfEnabled(...methodArguments) {
      if (window.isDrawingEnabled) method.apply(this, methodArguments);
    };
  }
}

/**
 * Options of `openApp`. A frame of software GL takes seconds, so the scene runs without draw calls,
 * and `captureScreen` draws only the frame that it saves.
 */
export const SCENE_CANVAS = {
  canvas: true,
  query: { frameRate: 0.2, pixelRatio: 1 },
  beforeLoad: (page) => page.addInitScript(interceptDrawCalls),
};

/** Like `SCENE_CANVAS`, with more pixels and multisampling, for the pictures of the README. */
export const README_CANVAS = { ...SCENE_CANVAS, deviceScaleFactor: 1.5, query: { frameRate: 0.2 } };

/** Draws one frame, if the page displays a canvas. */
export function drawScene(page) {
  return page.evaluate(async () => {
    const canvasState = window.canvasState?.get();
    if (!canvasState?.gl.domElement.checkVisibility() || canvasState.frameloop === 'never') return;
    // A resize is debounced, and clears the canvas.
    const canvas = canvasState.gl.domElement;
    const hasParentSize = () =>
      canvas.offsetWidth === canvas.parentElement.offsetWidth &&
      canvas.offsetHeight === canvas.parentElement.offsetHeight;
    while (canvas.isConnected && !hasParentSize()) await new Promise(requestAnimationFrame);
    window.isDrawingEnabled = true;
    canvasState.advance(performance.now());
    window.isDrawingEnabled = false;
  });
}

/** For an app action that reads the pixels of its canvas. */
export function setDrawingEnabled(page, isEnabled) {
  return page.evaluate((value) => (window.isDrawingEnabled = value), isEnabled);
}

/** Waits until the scene has at least `minCount` objects named `objectName`. */
export async function waitForObjects(page, objectName, minCount = 1) {
  await page.waitForFunction(
    ([name, count]) => window.canvasState?.scene.getObjectsByProperty('name', name).length >= count,
    [objectName, minCount],
  );
}

/** Waits until the displayed canvas has rendered a model. */
export async function waitForModel(page) {
  await page.waitForFunction(() => {
    const renderer = window.canvasState?.gl;
    return renderer?.domElement.isConnected && renderer.info.render.triangles > 0;
  });
}
