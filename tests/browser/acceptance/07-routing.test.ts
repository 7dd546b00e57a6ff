import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled, countPixels } from "@tests/support/chart";

describeBrowser("acceptance", () => {
  test("7. a routing ends done, draws isochrones, and saves as a route", async () => {
    const app = await openApp({ at: "/weather", tier: "full" });
    const { page } = app;
    await app.button("Load sample forecast").click();
    await page.getByText("Sample forecast: not real weather").waitFor();
    await page.goto("/routing");
    await app.button("Try a sample passage").click();
    await app.button("Run routing").click();
    await page.getByText("ETA (Sample)").waitFor();
    await app.button("Save as route").click();
    await app.button("Follow route").waitFor();
    await chartSettled(app);
    await app.screenshot("routes-saved");

    await app.button("Close").last().click();
    await app.button("Layers").click();
    const darkPixels = async () => {
      await chartSettled(app);
      return countPixels(app, (red, green, blue) => red + green + blue < 450, {
        x: 0,
        y: 120,
        width: 390,
        height: 200,
      });
    };
    const isochrones = page.getByRole("switch", { name: "Isochrones" });
    await isochrones.scrollIntoViewIfNeeded();
    const withIsochrones = await darkPixels();
    await isochrones.click();
    expect(withIsochrones - (await darkPixels())).toBeGreaterThan(100);

    await page.goto("/routes");
    await app.button(/^Sample routing, .*\d+ legs/).waitFor();
  });
});
