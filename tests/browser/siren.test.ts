import { describeBrowser, openApp } from "@tests/support/browser";

describeBrowser("the browser's siren", () => {
  test("loops after a reload with the launcher stopped, and stops when silenced", async () => {
    const { page, launcher, button } = await openApp();
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await page.evaluate(() => {
      const watch = { id: "watch", lat: 50, lon: -4, radiusM: 30, state: "armed" };
      const history = { armedAt: 0, lastFixMs: 0, outside: 0, silencedUntilMs: null };
      localStorage.anchor = JSON.stringify({ ...watch, ...history, cause: null });
    });
    await launcher.stop();
    await page.reload();

    await page.waitForFunction(() => document.querySelector("audio")?.currentTime > 0);
    const audio = page.locator("audio");
    expect(await audio.evaluate(({ loop, duration }) => [loop, duration])).toEqual([true, 5]);
    // The sound must come round again, which takes a seek in what the offline cache served.
    await page.waitForFunction(() => document.querySelector("audio").currentTime > 3);
    await page.waitForFunction(() => {
      const { currentTime, paused } = document.querySelector("audio");
      return currentTime > 0.2 && currentTime < 3 && !paused;
    });

    await button(/^Silence/).click();
    await page.waitForFunction(() => document.querySelector("audio").paused);
  });
});
