import { describeBrowser, openApp } from "@tests/support/browser";

describeBrowser("with the launcher stopped", () => {
  test("the app and its base chart still load", async () => {
    const { page, launcher, context } = await openApp();
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await launcher.stop();
    // Only the service worker may answer, not the browser's own cache.
    await (await context.newCDPSession(page)).send("Network.clearBrowserCache");

    const failed = [];
    page.on("requestfailed", (request) => failed.push(request.url()));
    const chart = page.waitForResponse(/base-chart/);
    await page.goto("/?at=50.77,-1.3&zoom=12");
    expect((await chart).fromServiceWorker()).toBe(true);
    await page.getByText("Base map: no depths or rocks").waitFor();
    expect(failed).toEqual([]);
  });
});
