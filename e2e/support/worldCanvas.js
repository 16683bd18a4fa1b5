/** Options of `openApp`. Software GL is slow, so it draws only on a change and for `drawFrame`. */
export const STILL_CANVAS = { canvas: true, query: { frameRate: 0.01 } };

/** Like `STILL_CANVAS`, with a tiny buffer and no GL draw calls. For tests that read no pixel. */
export const TINY_CANVAS = {
  canvas: true,
  query: { ...STILL_CANVAS.query, pixelRatio: 0.1, drawCalls: 'none' },
};

/** Like `TINY_CANVAS`, with five frames a second. */
export const RUNNING_CANVAS = { canvas: true, query: { ...TINY_CANVAS.query, frameRate: 5 } };

/** Like `STILL_CANVAS`, with a quarter of the pixels. For tests that read pixels. */
export const LOW_RESOLUTION_CANVAS = {
  canvas: true,
  query: { ...STILL_CANVAS.query, pixelRatio: 0.5 },
};

/** Runs in the page: true when every sign and screen of the layout has its picture. */
function hasAllPictures() {
  const { signs, screens } = window.liveWorld.store.getState().layout;
  const countMeshes = (name) => window.canvasState?.scene.getObjectsByProperty('name', name).length;
  return countMeshes('sign') >= signs.length && countMeshes('screen') >= screens.length;
}

/** Draws one complete frame, and returns three.js's geometry and texture counts. */
export async function drawFrame(page) {
  await page.waitForFunction(hasAllPictures);
  return page.evaluate(async () => {
    window.canvasState.invalidate();
    await new Promise(requestAnimationFrame);
    return window.canvasState.gl.info.memory;
  });
}

/** Draws a frame, and returns its number of avatars by outfit id and by body preset. */
export async function countDrawnAvatarParts(page) {
  await drawFrame(page);
  return page.evaluate(() => {
    const countsByPartName = {};
    window.canvasState?.scene.traverseVisible(({ name, geometry }) => {
      const [partName, lod] = name.split('-lod');
      if (lod) {
        countsByPartName[partName] = (countsByPartName[partName] ?? 0) + geometry.instanceCount;
      }
    });
    return countsByPartName;
  });
}
