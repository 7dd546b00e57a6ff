import { travel } from "@/geo/sphere";
import { describeBrowser, openApp } from "@tests/support/browser";
import { rmc, standInBoat } from "@tests/support/nmea";
import { connectTcp } from "@tests/support/source";

const anchor = { lat: 50.15, lon: -5.03 };

/** Notes every media element that is asked to play. It changes nothing that they do. */
function notePlayers() {
  const { play } = HTMLMediaElement.prototype;
  window.players = [];
  HTMLMediaElement.prototype.play = function () {
    window.players.push(this);
    return play.call(this);
  };
}
const sounding = () =>
  window.players.some((it) => !it.paused && !it.muted && it.volume > 0 && it.currentTime > 0);
const quiet = () => window.players.every((it) => it.paused);

describeBrowser("acceptance", () => {
  test("4. three fixes 40 m from a 30 m watch sound the alarm, also after a reload", async () => {
    const boat = await standInBoat();
    let awayM = 0;
    const feed = setInterval(() => {
      boat.send(rmc({ ...travel(anchor, 60, awayM), sogKn: 0, cogDeg: 0, timeMs: Date.now() }));
    }, 1000);
    try {
      const app = await openApp();
      const { page } = app;
      await app.context.addInitScript(notePlayers);
      await connectTcp(app, boat.port);
      await page.goto("/anchor");
      await app.button("Drop at the boat").click();
      await page.getByLabel("Radius", { exact: true }).fill("30");
      await app.screenshot("anchor-setting");
      await app.button("Arm the alarm").click();
      await page.getByText("Alarm works only with app open").first().waitFor();
      awayM = 20;
      await page.getByText("20 m", { exact: true }).waitFor();
      await app.screenshot("anchor-armed");
      const alarm = page.getByRole("alertdialog", { name: "Anchor dragging" });
      expect([await alarm.count(), await page.evaluate(sounding)]).toEqual([0, false]);

      awayM = 40;
      await alarm.waitFor();
      await page.waitForFunction(sounding);
      expect(await page.evaluate(() => JSON.parse(localStorage.anchor).state)).toBe("alarming");
      await app.screenshot("anchor-alarm");

      await page.evaluate(
        () => (localStorage.settings = localStorage.settings.replace('"day"', '"night"')),
      );
      await page.reload();
      await alarm.waitFor();
      // A browser may hold sound back until the page is touched.
      await alarm.getByText("Anchor dragging").click();
      await page.waitForFunction(sounding);
      await app.screenshot("anchor-alarm-night");

      await app.button("Silence for 2 minutes").click();
      await page.waitForFunction(quiet);
      await page.getByText(/^Alarm silenced for/).waitFor();
      await app.screenshot("anchor-silenced-night");
      await app.button("Disarm").click();
      await app.button("Stop the watch").click({ delay: 500 });
      await app.button("Arm the alarm").waitFor();
    } finally {
      clearInterval(feed);
      await boat.close();
    }
  }, 120_000);
});
