import { describeBrowser, openApp } from "@tests/support/browser";
import { tapChart, viewChart } from "@tests/support/chart";
import { HARMONIC_TEXT } from "@tests/support/harmonicText";

const HARBOUR = { lat: 50.7, lon: -1.3 };

describeBrowser("tides", () => {
  test("an imported station is kept, opens from the chart and is deleted", async () => {
    const app = await openApp({ at: "/tides", tier: "full" });
    const { page } = app;
    const buffer = Buffer.from(HARMONIC_TEXT);
    await app.importFile({ name: "harmonics.txt", mimeType: "text/plain", buffer });
    await page.getByText("2 stations").waitFor();

    await viewChart(app, HARBOUR, 10);
    // There is no weather, so this slider is the tides' own.
    for (let i = 0; i < 3; i++) await app.button("Earlier").click();
    await app.button("Past tides: tap for now").click();
    await app.button("Past tides: tap for now").waitFor({ state: "hidden" });
    await app.button("Later").click();
    await tapChart(app, HARBOUR);
    await page.getByText("Europe/London").waitFor();
    const hour = Number(/(\d\d):00 UTC/.exec(await page.locator("body").innerText())[1]);
    const shown = parseFloat(await page.getByTestId("tide-reading").innerText());
    expect(Math.abs(shown - 2 - 1.5 * Math.cos((hour * Math.PI) / 6))).toBeLessThan(0.051);
    expect(await page.getByText("Low water").count()).toBe(2);

    await page.goto("/tides");
    await app.button("Delete").click();
    await app.button("Delete tide data").click();
    await page.getByText("No tide data yet").waitFor();
  });
});
