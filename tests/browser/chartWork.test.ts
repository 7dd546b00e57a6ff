import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled, savedCamera } from "@tests/support/chart";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

describeCorpus("chart work", () => {
  describeBrowser("in the browser", () => {
    test("import a folder, set the draught, go to it, measure, turn course-up and delete", async () => {
      const theme = process.env.FAIRLEAD_THEME ?? "day";
      const app = await openApp({ at: "/charts", tier: "full", theme });
      const { page, button } = app;
      const shot = (name) => app.screenshot(`chart-work-${theme}-${name}`);
      // A browser's stand-in position has no speed or course of its own.
      await app.context.grantPermissions(["geolocation"]);
      await app.context.addInitScript(() => {
        Object.defineProperties(GeolocationCoordinates.prototype, {
          speed: { value: 3 },
          heading: { value: 60 },
        });
      });

      await page.getByText("Import your charts").waitFor();
      await shot("1-empty");
      await app.importFile(corpusPath("s57/boston/US5BOSCD"), button("Import a folder"));
      await page.getByText(/S-57 · Ready/).waitFor();
      await page.getByText("Until you give the draught").waitFor();
      await page.getByLabel(/^Draught/).fill("1.8");
      await page.getByText("3.8 m").first().waitFor();
      await page
        .getByRole("img", { name: /^Map of/ })
        .locator("img")
        .waitFor({ state: "attached" });
      await shot("2-library");
      await page.getByText(/S-57 · Ready/).click();
      await button("Go to US5BOSCD").waitFor();
      await shot("3-cells");
      await button("Go to US5BOSCD").click();
      await page.getByText("Safety depth 3.8 m").waitFor();
      await chartSettled(app);
      expect((await savedCamera(app)).zoom).toBeGreaterThan(10);

      await page.mouse.click(120, 400, { delay: 700 });
      await button("Measure from here").click();
      const ruler = page.getByTestId("ruler");
      await ruler.getByText(/090/).waitFor();
      await chartSettled(app);
      const start = await page.getByLabel("Start of the ruler").boundingBox();
      await page.getByLabel("End of the ruler").hover();
      await page.mouse.down();
      await page.mouse.move(start.x + 22, start.y - 120, { steps: 25 });
      await page.mouse.up();
      await ruler
        .getByText(/^(35\d|360|00\d)/)
        .first()
        .waitFor();
      await shot("4-ruler");
      await button("Put the ruler away").click();

      await page.goto("/position");
      await button("Connect").click();
      await app.context.setGeolocation({ latitude: 42.34, longitude: -70.99 });
      await button("Close").click();
      await button("Turn the chart course-up").click();
      await chartSettled(app);
      expect((await savedCamera(app)).upDeg).toBeCloseTo(60);
      await shot("5-course-up");
      await button("Turn the chart north-up").click();
      await chartSettled(app);
      expect((await savedCamera(app)).upDeg % 360).toBeCloseTo(0);

      await button("Menu").click();
      await button("Chart library").click();
      await button(/^Delete /).click();
      await button("Delete from this device").click();
      await page.getByText("Import your charts").waitFor();
    }, 180_000);
  });
});
