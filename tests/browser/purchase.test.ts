import { describeBrowser, openApp } from "@tests/support/browser";
import { longPressChart, tapChart, viewChart } from "@tests/support/chart";
import { wakeDatabase } from "@tests/support/tier";

describeBrowser("the purchase sheet", () => {
  test("a refusal leaves the tier locked, and the next try goes on to the feature", async () => {
    const app = await openApp({ at: "/routing" });
    const { page } = app;
    await wakeDatabase(app);
    await page.getByText("Weather routing: part of the full tier").waitFor();
    await app.button("Unlock the full tier").waitFor();
    await app.screenshot("purchase");

    const refusal = { status: 422, json: { error: "The receipt is for another app." } };
    await app.context.route("**/entitlements/verify", (route) => route.fulfill(refusal), {
      times: 1,
    });
    await app.button("Unlock the full tier").click();
    await page.getByText(refusal.json.error).waitFor();
    await app.screenshot("purchase-refused");

    await app.button("Unlock the full tier").click();
    await page.getByText("Routing needs a weather file").waitFor();
    expect(new URL(page.url()).pathname).toBe("/routing");
  });

  test("a link to a full feature leads through the purchase sheet", async () => {
    const app = await openApp({ at: "/routing" });
    await app.button("Unlock the full tier").click();
    await app.page.getByText("Routing needs a weather file").waitFor();
  });

  test("a newcomer goes from the sample, through one tap to unlock, to a route", async () => {
    const app = await openApp({ at: "/weather" });
    await app.button("Load sample forecast").click();
    await app.page.getByText("Sample forecast: not real weather").waitFor();
    await viewChart(app, { lat: 44, lon: -6 }, 5);
    await longPressChart(app, { lat: 48, lon: -8 });
    await app.button("Route from here, locked").click();
    await app.button("Unlock the full tier").click();

    // The start that was pressed before the purchase is already in place.
    await app.button(/^Destination, Tap the chart/).waitFor();
    await tapChart(app, { lat: 46.5, lon: -5 });
    await app.button("Run routing").click();
    await app.page.getByText("ETA (Sample)").waitFor();
  });
});
