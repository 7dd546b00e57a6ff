import { s52Colour } from "@/charts/s52/palette";
import { cameraAt } from "@/map/camera";
import { THEME_NAMES } from "@/ui/themeName";
import { drawColourField } from "@/weather/layers/colourField";
import { pictureOf, sceneOf } from "@tests/support/drawing";

/** How far a grey field over the whole world moves a chart colour, out of 255. */
async function tintOf(token, theme, zoom, isOfSea) {
  const scene = await sceneOf(cameraAt({ lat: 0, lon: 0 }, zoom), { theme });
  const image = scene.graphics.imageOf(Uint8Array.of(128, 128, 128, 255), 1, 1);
  const lattice = {
    left: 0.25,
    top: 0.25,
    columns: 1,
    rows: 1,
    cell: 0.5,
  };
  const colour = s52Colour(token, theme);
  const draw = (canvas) => {
    canvas.drawPaint(scene.graphics.fill(colour));
    drawColourField(canvas, scene, { lattice, image, theme, isOfSea });
  };
  const { at } = await pictureOf([{ draw }], scene);
  const green = (hex) => parseInt(hex.slice(3, 5), 16);
  return Math.abs(green(at(200, 200)) - green(colour));
}

test.each(THEME_NAMES)("waves colour every depth shade and no land by %s", async (theme) => {
  for (const token of ["DEPDW", "DEPMD", "DEPMS", "DEPVS"]) {
    expect(await tintOf(token, theme, 8, true)).toBeGreaterThan(85);
  }
  expect(await tintOf("LANDA", theme, 8, true)).toBe(0);
});

test.each(THEME_NAMES)("wind only tints a harbour by %s", async (theme) => {
  const tint = await tintOf("DEPVS", theme, 15, false);
  expect(tint).toBeGreaterThan(5);
  expect(tint).toBeLessThan(25);
});
