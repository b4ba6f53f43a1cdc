export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Real touch input: each finger goes from `{ x, y }` by `{ dx, dy }`.
 * With `hold` the fingers stay down until the returned function is called.
 */
export async function touch(page, fingers, { steps = 12, hold = false, waitFirstMs = 0 } = {}) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) =>
    fingers.map(({ x, y, dx = 0, dy = 0 }, id) => ({ id, x: x + dx * share, y: y + dy * share }));
  const lift = () => send('touchEnd', []);

  await send('touchStart', at(0));
  await new Promise((resolve) => setTimeout(resolve, waitFirstMs));
  for (let step = 1; step <= steps; step++) await send('touchMove', at(step / steps));
  if (!hold) await lift();
  return lift;
}

export async function drag(locator, by, options?) {
  return touch(locator.page(), [{ ...(await centreOf(locator)), ...by }], options);
}
