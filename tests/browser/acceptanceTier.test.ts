import { describeBrowser, openApp } from "@tests/support/browser";
import { longPressChart, tapChart, viewChart } from "@tests/support/chart";

const UNLOCK = "Unlock the full tier";

describeBrowser("the tier gate", () => {
  test("5. in the free tier, a tap on Routing opens the purchase sheet", async () => {
    const app = await openApp();
    expect(await app.page.getByTestId("data-bar").innerText()).not.toMatch(/depth/i);
    await app.button("Menu").click();
    await app.button("Routing, locked").waitFor();
    await app.screenshot("tier-menu");
    await app.button("Routing, locked").click();
    await app.button(UNLOCK).waitFor();
    expect(app.page.url()).toMatch(/\/purchase\?feature=routing$/);

    await app.button("Back").last().click();
    await app.button("Instruments").click();
    await app.button("Edit tiles").click();
    await app.button(/^TWS,.*locked$/).click();
    await app.button(UNLOCK).click();
    await app.page.getByRole("group", { name: "TWS no data" }).waitFor();
  });

  test("a link to a full feature leads through the purchase sheet", async () => {
    const app = await openApp({ at: "/routing" });
    await app.button(UNLOCK).click();
    await app.page.getByText("Routing needs a weather file").waitFor();
  });

  test("a newcomer goes from the sample, through one tap to unlock, to a route", async () => {
    const app = await openApp({ at: "/weather" });
    await app.button("Load sample forecast").click();
    await app.page.getByText("Sample forecast: not real weather").waitFor();
    await viewChart(app, { lat: 44, lon: -6 }, 5);
    await longPressChart(app, { lat: 48, lon: -8 });
    await app.button("Route from here, locked").click();
    await app.button(UNLOCK).click();

    // The start that was pressed before the purchase is already in place.
    await app.button(/^Destination, Tap the chart/).waitFor();
    await tapChart(app, { lat: 46.5, lon: -5 });
    await app.button("Run routing").click();
    await app.page.getByText("ETA (Sample)").waitFor();
  });
});
