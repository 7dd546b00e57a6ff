import { cameraAt, Projection } from "@/map/camera";

/** Waits until the camera is at rest and every layer is drawn. */
export async function chartSettled({ page }) {
  const idle = page.locator('[aria-label="Chart"]:not([aria-busy="true"])');
  // Twice, since one finished step often starts the next.
  for (let i = 0; i < 2; i++) {
    await page.waitForTimeout(200);
    await idle.waitFor({ state: "attached" });
  }
}

/** Loads the app afresh on a view, and gives the screen point of any place in it. */
export async function viewChart(app, centre, zoom, path = "/") {
  await app.page.goto(`${path}?at=${centre.lat},${centre.lon}&zoom=${zoom}`);
  await chartSettled(app);
  const projection = new Projection(cameraAt(centre, zoom), app.page.viewportSize());
  return (at) => projection.toScreen(at);
}

/** The camera as the app last saved it. */
export async function savedCamera({ page }) {
  return JSON.parse(await page.evaluate(() => localStorage.getItem("view"))).camera;
}

export async function screenPointOf(app, at) {
  await chartSettled(app);
  return new Projection(await savedCamera(app), app.page.viewportSize()).toScreen(at);
}

export async function tapChart(app, at) {
  const { x, y } = await screenPointOf(app, at);
  await app.page.mouse.click(x, y);
}

export async function longPressChart(app, at) {
  const { x, y } = await screenPointOf(app, at);
  await app.page.mouse.click(x, y, { delay: 700 });
}

/** How many pixels of the screen pass a test on red, green and blue. */
export async function countPixels({ page }, passes: (r, g, b) => boolean, clip?) {
  const png = (await page.screenshot({ clip })).toString("base64");
  const pixels = await page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
    context.drawImage(image, 0, 0);
    return context.getImageData(0, 0, image.width, image.height).data;
  }, png);
  let count = 0;
  for (let i = 0; i < pixels.length; i += 4) {
    if (passes(pixels[i], pixels[i + 1], pixels[i + 2])) count++;
  }
  return count;
}
