import { describeBrowser, openApp } from "@tests/support/browser";

describeBrowser("with the launcher stopped", () => {
  test("the app and its base chart still load, though the link dropped on the first visit", async () => {
    const { page, launcher, context, button } = await openApp({ acceptNotice: false });
    await context.setOffline(true);
    // Past the moment at which the page first asks for its offline copy.
    await page.waitForTimeout(2500);
    await context.setOffline(false);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    // The app's own code may have been cut off too.
    await page.reload();
    await button("I understand").click();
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
