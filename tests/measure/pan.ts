/** Drags the chart some 1,000 points, a step in each frame. Playwright's mouse would run script of its own in the page. */
export async function dragChart({ page, context }, frames: number) {
  const devTools = await context.newCDPSession(page);
  const mouse = (type: string, done: number) => {
    const [x, y] = [195 + 150 * Math.sin(8 * done), 300 + 100 * Math.sin((16 / 3) * done)];
    const buttons = type === "mouseReleased" ? 0 : 1;
    return devTools.send("Input.dispatchMouseEvent", { type, x, y, button: "left", buttons });
  };
  await mouse("mousePressed", 0);
  // Each is answered once the page has handled it, which it does just before a frame.
  for (let frame = 1; frame <= frames; frame++) await mouse("mouseMoved", frame / frames);
  // Held still first, or it would fling by a distance that depends on the machine.
  await page.waitForTimeout(100);
  await mouse("mouseMoved", 0.999);
  await mouse("mouseReleased", 0.999);
  await devTools.detach();
}
