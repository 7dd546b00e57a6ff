import { describeBrowser, openApp } from "@tests/support/browser";
import { countPixels, viewChart } from "@tests/support/chart";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

const FILES = [
  ["derived_portsmouth_sparse", { lat: 43.078, lon: -70.724 }, 14],
  ["enc_tacoma_vector", { lat: 47.27, lon: -122.42 }, 13],
];
/** Land that is yellower than the base map has it. */
const isChartLand = (r, g, b) => r > 150 && r >= g && g > b + 34;

describeBrowser("MBTiles", () => {
  describeCorpus("from the corpus", () => {
    test("a raster and a vector file import, and draw after a reload", async () => {
      const app = await openApp({ at: "/charts", tier: "full" });
      for (const [i, [name]] of FILES.entries()) {
        await app.importFile(corpusPath(`mbtiles/${name}.mbtiles`));
        await app.page
          .getByText(/MBTiles · Ready/)
          .nth(i)
          .waitFor();
      }
      for (const [name, at, zoom] of FILES) {
        await viewChart(app, at, zoom);
        await app.screenshot(`mbtiles-${name}`);
        expect(await countPixels(app, isChartLand)).toBeGreaterThan(5000);
      }
    }, 180_000);
  });
});
