import { describeBrowser, openApp } from "@tests/support/browser";
import { tapChart, viewChart } from "@tests/support/chart";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

const BUOY = { lat: 42.3067067, lon: -71.0387553 };

describeBrowser("tap to ask", () => {
  describeCorpus("with a real exchange set", () => {
    test("from the zip to a tapped buoy", async () => {
      const app = await openApp({ at: "/charts", tier: "full" });
      await app.importFile(corpusPath("s57/boston/US5BOSCC.zip"));
      await app.button(/US5BOSCC.*1:12/).waitFor();
      await viewChart(app, BUOY, 16);
      await tapChart(app, BUOY);
      const buoy = app.button("Red conical buoy 2");
      await buoy.waitFor();
      await app.screenshot("pick");

      await buoy.click();
      await app.page.getByText("Neponset River Buoy 2").waitFor();
      const details = await app.page.getByTestId("sheet").innerText();
      expect(details).toMatch(/Starboard-hand lateral mark/);
      expect(details).toMatch(/US5BOSCC\s+Edition\s+\d/);
      expect(details).toMatch(/Survey quality/);
      await app.screenshot("pick-details");
    });
  });
});
