import { describeBrowser, openApp } from "@tests/support/browser";
import { tapChart, viewChart } from "@tests/support/chart";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

const IN_SLICK = { lat: 28.9684376, lon: -88.9573055 };

describeBrowser("shapefiles", () => {
  describeCorpus("in the free tier", () => {
    test("from a zip to a chosen label and a tap", async () => {
      const app = await openApp({ at: "/charts" });
      await app.importFile(corpusPath("shapefile/issue_971--radarsat2_oil.zip"));
      await app.button(/radarsat2_oil.*Shapefile/).click();
      await app.button(/^Label/).click();
      await app.page.getByRole("radio", { name: "SENSOR" }).click();
      await app.button(/^Label.*SENSOR/).waitFor();
      await app.screenshot("shapefile-look");
      await viewChart(app, IN_SLICK, 12);
      await tapChart(app, IN_SLICK);
      await app.button("RADARSAT2").click();
      await app.page.getByText("OILTYPE").waitFor();
      expect(await app.page.getByTestId("sheet").innerText()).toMatch(/OILTYPE\s+Thin/);
    });
  });
});
