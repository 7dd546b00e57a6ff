import { nodeGraphics } from "@/map/nodeGraphics";
import { runJob } from "@/jobs/runner";
import { Projection } from "@/map/camera";
import { snapshot } from "@/map/snapshot";

export async function sceneOf(camera, overrides = {}) {
  const projection = new Projection(camera, { width: 400, height: 400 });
  const graphics = await nodeGraphics();
  return { graphics, projection, pixelRatio: 1, theme: "day", timeMs: 0, ...overrides };
}

/** Draws the layers, and gives the colours as "#RRGGBB", or "clear" where nothing covers. */
export async function pictureOf(layers, scene) {
  const image = await runJob(snapshot(layers, scene));
  const [width, height] = [image.width(), image.height()];
  const rgba = Buffer.from(image.readPixels(0, 0, { width, height, colorType: 4, alphaType: 3 }));
  image.dispose();
  const at = (x, y) => {
    const i = 4 * (Math.floor(y) * width + Math.floor(x));
    return rgba[i + 3] ? `#${rgba.toString("hex", i, i + 3).toUpperCase()}` : "clear";
  };
  return { rgba, at };
}
