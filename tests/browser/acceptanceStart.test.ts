import { describeBrowser } from "@tests/support/browser";
import { openStart } from "@tests/support/startLine";

const savedGunMs = async ({ page }) => {
  const read = () => JSON.parse(localStorage.startLine ?? "{}").gunTime;
  return (await page.waitForFunction(read)).jsonValue();
};

function secondsOf(text) {
  const [minutes, seconds] = text.replace("+", "").split(":").map(Number);
  return (text.startsWith("+") ? 0 - (60 * minutes + seconds) : 60 * minutes + seconds) + 0;
}

describeBrowser("the start line", () => {
  test("9. 300 m away at 5 kn, the burn is 1:03 with the gun in 3 min and 0:03 in 2", async () => {
    const start = await openStart();
    await start.pingLine();
    await start.panel("Timer");
    await start.button("Start").click();
    // The boat holds its speed, so the burn stays what it was when it lay 300 m away.
    start.sail({ offM: 300, sogKn: 5, atMs: (await savedGunMs(start)) - 300_000 });
    await start.button("−1 min").click();
    await start.button("−1 min").click();
    await start.reads("start-burn", "1:03");
    await start.button("−1 min").click();
    await start.reads("start-burn", "0:03");
    await start.reads("start-verdict", /EARLY/);

    await start.page.getByTestId("start-distance").click();
    await start.reads("start-distance", /^(2\d|30)$/);

    await start.button("Lock the screen").click();
    const unlock = start.button("Hold to unlock");
    await unlock.click();
    expect(await start.button("−1 min").count()).toBe(0);
    await unlock.click({ delay: 1600 });
    await start.button("Lock the screen").waitFor();
  });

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

    await start.panel("Tools");
    await start.button("Saved starts").click();
    await start.button(/^(1\.[7-9]|2\.\d) s late/).click();
    await start.button("Export GPX").waitFor();
  }, 120_000);
});
