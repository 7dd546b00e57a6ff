import { describeBrowser, openApp } from "@tests/support/browser";
import { countPixels, viewChart } from "@tests/support/chart";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

const CHARTS = [
  ["13283_2.KAP", /13283_2|PORTSMOUTH/i, { lat: 43.078, lon: -70.735 }, 16],
  // In JPEG, since each platform has its own way to the decoder.
  ["derived_rgb_jpeg.tif", /derived_rgb/, { lat: 20.7417, lon: -156.883 }, 16],
];

describeBrowser("raster charts", () => {
  describeCorpus("with real files", () => {
    test("a KAP and a GeoTIFF are imported and drawn", async () => {
      const app = await openApp({ at: "/charts", tier: "full" });
      // NOAA prints its lights and cables in magenta, which nothing else on the screen is.
      const isMagenta = (r, g, b) => r > g + 60 && b > g + 30;
      for (const [file, name] of CHARTS) {
        await app.importFile(corpusPath(`raster/${file}`));
        await app.button(name).first().waitFor();
      }
      for (const [file, , centre, zoom] of CHARTS) {
        await viewChart(app, centre, zoom);
        await app.screenshot(`raster-${file}`);
        expect(await countPixels(app, isMagenta)).toBeGreaterThan(100);
      }
    });
  });
});
