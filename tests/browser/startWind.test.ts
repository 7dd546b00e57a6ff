import { describeBrowser, openApp } from "@tests/support/browser";

const origin = { timeMs: Date.now(), accuracyM: null, source: "chart" };

describeBrowser("the start's wind", () => {
  test("a typed wind gives the favoured end and survives a reload", async () => {
    const app = await openApp({ at: "/startline/wind", tier: "full" });
    const { page } = app;
    await page.evaluate((line) => localStorage.setItem("startLine", JSON.stringify(line)), {
      ...{ pinLat: 50.77, pinLon: -1.304, pinOrigin: origin },
      ...{ boatLat: 50.77, boatLon: -1.3, boatOrigin: origin },
    });
    await page.reload();
    await app.button("Head to wind").click();
    await page.getByText(/needs a compass heading/).waitFor();
    for (const direction of ["4", "350"]) {
      await page.getByLabel("Wind from").fill(direction);
      await app.button("Use this wind").click();
    }
    const bias = page.getByText("Pin by 10° · 49 m · 4.9 lengths").last();
    await bias.scrollIntoViewIfNeeded();
    await app.screenshot("start-wind");
    await page.getByText("Handling").scrollIntoViewIfNeeded();
    await app.screenshot("start-wind-figures");
    await page.reload();
    await bias.waitFor();
    expect(await page.getByText(/350°.*Typed in/).count()).toBeGreaterThan(0);
    await app.close();
  });
});
