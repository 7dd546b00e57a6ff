import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { zipSync } from "fflate";
import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled, countPixels, tapChart, viewChart } from "@tests/support/chart";
import { corpusPath, describeCorpus } from "@tests/support/corpus";
import { browserStorage, tracesOf } from "@tests/support/secrecy";

const BUOY = { lat: 42.3067067, lon: -71.0387553 };
const generated = (name) => corpusPath(`s63/generated/${name}`);
/** The green of ground that dries, which the base map never paints. */
const isDrying = (r, g, b) => g > r + 10 && g > b + 10;

function zipOf(folder) {
  const files = readdirSync(folder, { recursive: true })
    .filter((name) => statSync(path.join(folder, name)).isFile())
    .map((name) => [name, readFileSync(path.join(folder, name))]);
  const buffer = Buffer.from(zipSync(Object.fromEntries(files)));
  return { name: "Boston.zip", mimeType: "application/zip", buffer };
}

describeBrowser("acceptance", () => {
  describeCorpus("of protected charts", () => {
    test("10. an S-63 cell needs its permit, then draws, offline too, and stays secret", async () => {
      const app = await openApp({ at: "/charts", tier: "full" });
      const { page } = app;
      await app.importFile(zipOf(generated("sets/valid")));
      await page.getByText("Error: Permit required").waitFor();
      await app.screenshot("s63-required");

      await app.button(/Permit required.*PERMIT\.TXT/).click();
      await page.getByText("Test identity", { exact: true }).waitFor();
      await app.importFile(generated("TESTSA.PUB"), app.button("Load another key"));
      await page.getByText("Not the IHO's key").waitFor();
      await app.importFile(generated("permits/valid/PERMIT.TXT"));
      await page.getByText("Until 2099-12-31").nth(2).waitFor();
      expect(await page.locator("body").innerText()).not.toContain("12345");
      await app.screenshot("s63-permits");
      await page.goBack();
      await page.getByText(/S-63 · Ready/).waitFor();
      expect(await page.getByText(/Permit required/).count()).toBe(0);
      await app.screenshot("s63-ready");

      await viewChart(app, BUOY, 15);
      const drying = await countPixels(app, isDrying);
      expect(drying).toBeGreaterThan(2000);

      await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
      await app.launcher.stop();
      await page.clock.setSystemTime(new Date("2100-01-02T12:00Z"));
      await viewChart(app, BUOY, 15);
      await app.button(/SSE 25: Permit expired/).waitFor();
      await chartSettled(app);
      expect(await countPixels(app, isDrying)).toBeGreaterThan(drying / 2);
      await app.screenshot("s63-expired");
      await tapChart(app, BUOY);
      await app.button("Red conical buoy 2").waitFor();

      const stored = await browserStorage(app);
      const holding = (trace) => stored.filter(({ bytes }) => bytes.includes(trace));
      // The search reaches the cells, the database and the settings.
      const cell = readFileSync(generated("sets/valid/ENC_ROOT/US/US5BOSDC/5/0/US5BOSDC.000"));
      for (const trace of [cell, "US5BOSDC20991231", "fullUnlocked"]) {
        expect(holding(trace).length).toBeGreaterThan(0);
      }
      const { cells } = JSON.parse(readFileSync(corpusPath("s63/expected.json"), "utf8")).generated;
      const leaks = tracesOf(cells).flatMap((trace) =>
        holding(trace).map(({ name }) => [name, trace]),
      );
      expect(leaks).toEqual([]);

      await viewChart(app, BUOY, 15);
      await app.button(/SSE 25: Permit expired/).click();
      await app.button("Remove all 3 permits").click();
      await page.getByText(/3 charts will stop opening: US5BOSCC, US5BOSCD, US5BOSDC/).waitFor();
      await app.button("Remove").click();
      await page.getByText("None yet").waitFor();
      await page.goBack();
      await chartSettled(app);
      expect(await countPixels(app, isDrying)).toBeLessThan(drying / 10);
      await page.goto("/charts");
      await page.getByText("Error: Permit required").waitFor();
    }, 180_000);
  });
});
