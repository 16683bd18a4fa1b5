const STEP_COUNT = 8;

/**
 * Puts one finger on each `start`, and drags it by `offset`. The fingers stay down until the
 * returned function is called.
 */
export async function dragFingers(page, fingers) {
  const client = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex += 1) {
    const touchPoints = fingers.map(({ start, offset }, id) => ({
      id,
      x: start.x + (offset.x * stepIndex) / STEP_COUNT,
      y: start.y + (offset.y * stepIndex) / STEP_COUNT,
    }));
    await client.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  return () => client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
