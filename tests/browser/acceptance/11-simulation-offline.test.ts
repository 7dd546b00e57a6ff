import { describeBrowser, openApp } from "@tests/support/browser";

describeBrowser("acceptance", () => {
  test("11. offline it needs a connection, and online it sails a voyage", async () => {
    const app = await openApp({ at: "/?at=47,-10&zoom=9" });
    const { page, context } = app;
    const offline = page.getByText("Simulation needs a connection");
    await app.button("Menu").click();
    await context.setOffline(true);
    await app.button("Simulation").click();
    await offline.waitFor();
    await context.setOffline(false);
    await app.button("Try again").click();
    await offline.waitFor({ state: "hidden" });

    await page.mouse.click(150, 260);
    await app.button("Clear the start point").waitFor();
    await app.screenshot("simulation-setup");
    await app.button("Start sailing").click();
    await page.getByText("Simulation ×10: not your real position").waitFor();
    await app.button("+10°").click();
    await page.getByText("80° stbd").waitFor();
    expect(await page.getByText("No position").count()).toBe(0);
    await app.screenshot("simulation-sailing");
    await app.button("Pause").click();
    await page.getByText(/^Simulation paused/).waitFor();
    await app.button("End").click();
    await page.getByText("No position", { exact: true }).waitFor();
    expect(await page.getByText(/not your real position/).count()).toBe(0);
  });
});
