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

/** Holds one finger on `heldPoint`, and returns a function that taps a locator with a second one. */
export async function holdFinger(page, heldPoint) {
  const client = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints });
  const heldFinger = { id: 0, ...heldPoint };
  await sendTouch('touchStart', [heldFinger]);

  return async function tapWithSecondFinger(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    const secondFinger = { id: 1, x: x + width / 2, y: y + height / 2 };
    await sendTouch('touchStart', [heldFinger, secondFinger]);
    await sendTouch('touchEnd', [secondFinger]);
  };
}
