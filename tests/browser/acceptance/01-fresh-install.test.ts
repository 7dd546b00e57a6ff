import { describeBrowser, openApp } from "@tests/support/browser";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

const ATLANTIC = "grib/route-xygrib-gfs-ne-atlantic-10d.grb2";

describeBrowser("acceptance", () => {
  describeCorpus("with a real forecast", () => {
    test("1. a fresh install is empty, and an imported GRIB2 file is ready with layers", async () => {
      const app = await openApp();
      await app.button("Menu").click();
      await app.button("Weather files").click();
      await app.page.getByText("Import or download a weather file").waitFor();
      await app.importFile(corpusPath(ATLANTIC));
      await app.button(/^route-xygrib/).click();
      expect(await app.page.getByTestId("sheet").innerText()).toMatch(/Layers\s+Wind/i);
    });
  });
});
