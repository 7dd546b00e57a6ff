import { describeBrowser, openApp } from "@tests/support/browser";
import { tapChart, viewChart } from "@tests/support/chart";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

const ATLANTIC = "grib/route-xygrib-gfs-ne-atlantic-10d.grb2";

describeBrowser("acceptance", () => {
  describeCorpus("with a real forecast", () => {
    test("2. a tap shows the wind at the slider's time, and No data outside", async () => {
      const app = await openApp({ at: "/weather" });
      await app.importFile(corpusPath(ATLANTIC));
      await app.button(/^route-xygrib/).waitFor();
      await viewChart(app, { lat: 45, lon: -10 }, 9);
      await app.button("Later").click();
      await app.page.getByText("Wed 4 Mar 09:00 UTC").waitFor();
      await tapChart(app, { lat: 45, lon: -10 });
      const sheet = app.page.getByTestId("sheet");
      // From ecCodes: u and v at that grid point, three hours into the run.
      await sheet.getByText("6.3 kn").waitFor();
      expect(await sheet.innerText()).toContain("047°");

      await viewChart(app, { lat: 25, lon: -40 }, 6);
      await tapChart(app, { lat: 25, lon: -40 });
      await sheet.getByText("No data").waitFor();
    });
  });
});
