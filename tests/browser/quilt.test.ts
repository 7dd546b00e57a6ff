import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled, viewChart } from "@tests/support/chart";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

describeCorpus("the quilt", () => {
  describeBrowser("in the browser", () => {
    test("a failed set is told once, and a pin stands under a notice until it is undone", async () => {
      const app = await openApp({ at: "/charts", tier: "full" });
      const { page, button } = app;
      const broken = { name: "US5BROKE.000", mimeType: "", buffer: Buffer.from("not a cell") };
      await app.importFile(broken);
      await page.getByText(/^Error: /).waitFor();
      // The library's entry tells it, so there is no banner.
      expect(await button("Dismiss").count()).toBe(0);
      await app.importFile(corpusPath("s57/boston/US5BOSCD"), button("Import a folder"));
      await page.getByText(/S-57 · Ready/).waitFor();
      await app.screenshot("quilt-1-library");

      await viewChart(app, { lat: 42.335, lon: -70.985 }, 13, "/layers");
      await page.getByRole("radio", { name: "Raster" }).click();
      await app.screenshot("quilt-2-layers");
      await page.getByText("Charts here").click();
      await button("Pin").click();
      await button("Pinned to US5BOSCD").waitFor();
      await chartSettled(app);
      await app.screenshot("quilt-3-pinned");
      await button("Unpin").click();
      await button("Pinned to US5BOSCD").waitFor({ state: "hidden" });
      await app.close();
    }, 120_000);
  });
});
