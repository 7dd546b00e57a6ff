import { describeBrowser, openApp } from "@tests/support/browser";
import {
  chartSettled,
  countPixels,
  longPressChart,
  tapChart,
  viewChart,
} from "@tests/support/chart";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

const isRouteInk = (red, green, blue) => red > 170 && green < 50 && blue > 100 && blue < 150;

async function withSample() {
  const app = await openApp({ at: "/weather", tier: "full" });
  await app.button("Load sample forecast").click();
  await app.page.getByText("Sample forecast: not real weather").waitFor();
  return app;
}

describeBrowser("routing", () => {
  test("the sample passage gives a labelled route", async () => {
    const app = await withSample();
    await app.page.goto("/routing");
    await app.button("Try a sample passage").click();
    await app.button("Leave an hour later").click();
    const departure = await app.page
      .getByText("Departure", { exact: true })
      .locator("..")
      .innerText();
    await app.button("Run routing").click();
    await app.page.getByText("ETA (Sample)").waitFor();
    await app.page.getByRole("row").nth(20).waitFor();
    expect(await app.page.getByRole("row").count()).toBeGreaterThan(20);

    // A row moves the slider, which must not move the next run's departure.
    const slider = () => app.page.getByRole("slider").first().getAttribute("aria-valuetext");
    const before = await slider();
    await app.page.getByRole("row").nth(20).click();
    expect(await slider()).not.toBe(before);
    await app.button("Back").click();
    await app.button("Run routing").waitFor();
    expect(await app.page.getByText("Departure", { exact: true }).locator("..").innerText()).toBe(
      departure,
    );
  });

  test("a limit shapes the run, and the result is back after a reload", async () => {
    const app = await withSample();
    const { page } = app;
    await page.goto("/routing");
    await app.button("Try a sample passage").click();
    await page.getByLabel("Polar speed").fill("9o");
    await page.getByText("Correct the limits first.").waitFor();
    await page.getByLabel("Polar speed").fill("90");
    await app.screenshot("routing-limits");
    await app.button("Run routing").click();
    await page.getByText(/Limits: polar speed 90/).waitFor();
    await page.getByRole("row").nth(20).waitFor();
    const table = await page.getByRole("row").allInnerTexts();

    await page.reload();
    await page.getByRole("row").nth(20).waitFor();
    await page.getByText(/Limits: polar speed 90/).waitFor();
    expect(await page.getByRole("row").allInnerTexts()).toEqual(table);
    await page
      .getByRole("row")
      .nth(table.length - 12)
      .click();
    await chartSettled(app);
    expect(await countPixels(app, isRouteInk)).toBeGreaterThan(200);
    await app.screenshot("routing-restored");

    await page.goto("/routing");
    expect(await page.getByLabel("Polar speed").inputValue()).toBe("90");
    await app.button(/^Arrives/).scrollIntoViewIfNeeded();
    await app.screenshot("routing-runs");
    await app.button(/^Delete run/).click();
    await page.getByText("Earlier runs").waitFor({ state: "detached" });
  });

  test("a destination on land is refused with that reason", async () => {
    const app = await withSample();
    await viewChart(app, { lat: 44, lon: -4 }, 5, "/routing");
    await tapChart(app, { lat: 48, lon: -8 });
    await app.page.waitForTimeout(400);
    await tapChart(app, { lat: 48, lon: 0 });
    await app.button("Run routing").click();
    expect(await app.page.getByRole("alert").innerText()).toMatch(/destination.*on land/i);
  });

  describeCorpus("on a real forecast", () => {
    test("from importing the file to a drawn route", async () => {
      const app = await openApp({ at: "/weather", tier: "full" });
      await app.importFile(corpusPath("grib/route-xygrib-gfs-ne-atlantic-10d.grb2"));
      await app.page.getByText(/^Forecast ended/).waitFor();

      await viewChart(app, { lat: 44, lon: -8 }, 5);
      await longPressChart(app, { lat: 49.6, lon: -3 });
      await app.button("Route from here").click();
      await app.button(/^Destination, Tap the chart/).waitFor();
      await tapChart(app, { lat: 46.5, lon: -3.5 });
      expect(await countPixels(app, isRouteInk)).toBe(0);
      await app.button("Run routing").click();

      await app.page.getByText("ETA", { exact: true }).waitFor();
      await chartSettled(app);
      expect(await countPixels(app, isRouteInk)).toBeGreaterThan(200);
      await app.screenshot("route");
    });
  });
});
