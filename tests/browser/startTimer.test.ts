import { describeBrowser, openApp } from "@tests/support/browser";
import { openStart } from "@tests/support/startLine";

function secondsOf(text) {
  const [minutes, seconds] = text.replace("+", "").split(":").map(Number);
  return (text.startsWith("+") ? 0 - (60 * minutes + seconds) : 60 * minutes + seconds) + 0;
}

describeBrowser("the start timer", () => {
  test("a gun at a time of day survives a reload, and a recall holds it", async () => {
    const app = await openApp({ at: "/startline/timer", tier: "full" });
    const { page } = app;
    try {
      await page
        .getByLabel("Gun at, in local time")
        .fill(new Date(Date.now() + 1_200_000).toISOString().slice(11, 19));
      await page.getByRole("button", { name: "Set the gun" }).click();
      await page
        .getByText(/^19:\d\d$/)
        .last()
        .waitFor();
      await app.screenshot("start-timer");
      await page.reload();
      await page
        .getByText(/^19:\d\d$/)
        .last()
        .waitFor();
      await page.getByRole("button", { name: "General recall" }).click();
      expect(await page.getByRole("timer").last().textContent()).toBe("6:00");
    } finally {
      await app.close();
    }
  }, 90_000);

  test("a whole start from an NMEA feed: ping, sync, reload, gun and review", async () => {
    const start = await openStart();
    const { page } = start;
    await start.pingLine();
    await start.panel("Timer");
    await start.button("Start").click();
    await start.reads("countdown", /^4:5/);
    await start.button("Sync").click();
    await start.reads("countdown", "5:00");

    await start.button("More").click();
    const gunMs = Math.ceil(Date.now() / 1000) * 1000 + 25_000;
    start.sail({ offM: 5.14, sogKn: 5, atMs: gunMs });
    await page
      .getByLabel("Gun at, in local time")
      .fill(new Date(gunMs).toISOString().slice(11, 19));
    await start.button("Set the gun").click();
    await start.button("Back").click();
    await page.reload();
    await start.reads("start-burn", "−0:02");
    await start.reads("start-verdict", /LATE/);

    const shown = await page.getByTestId("countdown").evaluate(
      (countdown) =>
        new Promise((done) => {
          const texts = [countdown.textContent];
          new MutationObserver(() => {
            texts.push(countdown.textContent);
            if (/^\+0:(0[4-9]|[1-5])/.test(countdown.textContent)) done(texts);
          }).observe(countdown, { characterData: true, childList: true, subtree: true });
        }),
    );
    const seconds = shown.map(secondsOf);
    expect(seconds[0]).toBeGreaterThan(2);
    expect(seconds).toEqual(seconds.map((_, index) => seconds[0] - index));
    await start.reads("start-verdict", "Course side");

    await start.reads("start-burn", /^(1\.[7-9]|2\.\d) s late$/);

    await start.panel("Tools");
    await start.button("Saved starts").click();
    await start.button(/^(1\.[7-9]|2\.\d) s late/).click();
    await start.button("Export GPX").waitFor();
  }, 120_000);
});
