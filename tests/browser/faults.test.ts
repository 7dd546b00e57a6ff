import { travel } from "@/geo/sphere";
import { runJob } from "@/jobs/runner";
import { sampleForecast } from "@/weather/sample";
import { describeBrowser, openApp } from "@tests/support/browser";
import { rmc, standInBoat } from "@tests/support/nmea";
import { connectTcp } from "@tests/support/source";

const anchor = { lat: 50.15, lon: -5.03 };
const FULL = /The disk is full\. Free some storage/;

/** Fills `localStorage`, and makes any write that grows it fail. */
function fillSettings() {
  for (let size = 1 << 22, i = 0; size >= 1; i++) {
    try {
      localStorage[`ballast${i}`] = "x".repeat(size);
    } catch {
      size >>= 1;
    }
  }
  try {
    for (;;) localStorage.ballast0 = `${localStorage.ballast0 ?? ""}x`;
  } catch {}
}

/** Whatever shows a figure then throws as it is drawn: sheets, bars, notices and layers. */
function breakFigures() {
  /* eslint-disable no-extend-native */
  const { toFixed } = Number.prototype;
  window.mendFigures = () => void (Number.prototype.toFixed = toFixed);
  Number.prototype.toFixed = function (decimals) {
    // Colours take two decimals and links six, and both must still work.
    if (decimals === 2 || decimals === 6) return toFixed.call(this, decimals);
    throw new Error("No figures");
  };
}

/** Blanks the header of the stored database, which SQLite's pool would then wipe. Gives its size. */
async function spoilHeader() {
  const root = await navigator.storage.getDirectory();
  const pool = await (await root.getDirectoryHandle("sql")).getDirectoryHandle(".opaque");
  for await (const handle of pool.values()) {
    if ((await handle.getFile()).size <= 4096) continue;
    const writer = await handle.createWritable({ keepExistingData: true });
    await writer.write(new Uint8Array(1024));
    await writer.close();
    return (await handle.getFile()).size;
  }
}

describeBrowser("faults", () => {
  test("a damaged database is named and kept, and the watch carries on, until it is erased", async () => {
    const boat = await standInBoat();
    let awayM = 0;
    const feed = setInterval(() => boat.send(rmc(travel(anchor, 60, awayM))), 1000);
    try {
      const app = await openApp();
      const { page } = app;
      await connectTcp(app, boat.port);
      await page.goto("/anchor");
      await app.button("Drop at the boat").click();
      await app.button("Arm the alarm").click();
      await page.getByText("Alarm works only with app open").first().waitFor();

      const notice = app.button(/The database is damaged/);
      await page.goto("/sql/worker.js");
      let size;
      // The page before takes a moment to let go of the file.
      while (!size) size = await page.evaluate(spoilHeader).catch(() => {});
      await page.goto("/");
      await notice.waitFor();
      expect(await page.evaluate(spoilHeader)).toBe(size);
      await page.getByRole("img", { name: "Chart", exact: true }).waitFor();
      await app.screenshot("fault-database");
      await notice.click();
      await app.button("Start afresh").click();
      await app.screenshot("fault-database-sheet");
      await app.button("Erase saved data").click({ delay: 500 });
      await page.getByText(/start with an empty database/).waitFor();
      await page.goto("/weather");
      const buffer = Buffer.from(await runJob(sampleForecast(Date.now())));
      await app.importFile({ name: "after.grb2", mimeType: "application/octet-stream", buffer });
      await app.button(/^after\.grb2/).waitFor();
      awayM = 80;
      await page.getByRole("alertdialog", { name: "Anchor dragging" }).waitFor();
    } finally {
      clearInterval(feed);
      await boat.close();
    }
  }, 120_000);

  test("an armed watch outlasts damaged settings, a second tab, a full disk and screens that throw", async () => {
    const boat = await standInBoat();
    let awayM = 0;
    const feed = setInterval(() => boat.send(rmc(travel(anchor, 60, awayM))), 1000);
    try {
      const app = await openApp();
      const { page } = app;
      const chart = page.getByRole("img", { name: "Chart", exact: true });
      await connectTcp(app, boat.port);
      await page.goto("/anchor");
      await app.button("Drop at the boat").click();
      await app.button("Arm the alarm").click();
      await page.getByText("Alarm works only with app open").first().waitFor();

      await page.addInitScript(() => {
        localStorage.view = '{"camera":null}';
        localStorage.boat = '{"draughtM":';
      });
      await page.goto("/");
      await app.button("Settings could not be read or saved").click();
      await page.getByText(/settings were damaged/).waitFor();
      await app.screenshot("fault-settings");
      await app.button("Save now").click();
      await app.button("Close").click();

      const second = await app.context.newPage();
      await second.goto("/anchor");
      await second.getByText(/open in another tab, and any anchor watch carries on/).waitFor();
      await second.close();

      await page.evaluate(fillSettings);
      await page.evaluate(breakFigures);
      awayM = 20;
      await app.button(/could not be shown\. Tap to try again/).waitFor();
      // This sheet's title is a position, so it throws before it has drawn its frame.
      await page.mouse.click(195, 520, { delay: 700 });
      await page.getByText("This could not be shown", { exact: true }).waitFor();
      await chart.waitFor();
      await app.screenshot("fault-parts");
      awayM = 80;
      const alarm = page.getByRole("alertdialog", { name: "Anchor dragging" });
      await alarm.getByText(FULL).first().waitFor();
      await app.screenshot("fault-alarm");
      await app.button("Silence for 2 minutes").click();
      await page.evaluate(() => window.mendFigures());
      await app.button(/could not be shown\. Tap to try again/).click();
      await page.getByText(/^Alarm silenced for/).waitFor();
      app.errors.splice(0, Infinity, ...app.errors.filter((text) => !text.includes("No figures")));
    } finally {
      clearInterval(feed);
      await boat.close();
    }
  }, 120_000);

  test("a full disk refuses an import and says why, and what is stored still opens", async () => {
    const app = await openApp({ at: "/weather" });
    const { page } = app;
    const devTools = await app.context.newCDPSession(page);
    const origin = new URL(page.url()).origin;
    const buffer = Buffer.from(await runJob(sampleForecast(Date.now())));
    const pick = (name) => app.importFile({ name, mimeType: "application/octet-stream", buffer });
    await pick("first.grb2");
    await app.button(/^first\.grb2/).waitFor();

    await devTools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 });
    await pick("second.grb2");
    await page.getByText(FULL).first().waitFor();
    await page.reload();
    await app.button(/^first\.grb2/).waitFor();

    await devTools.send("Storage.overrideQuotaForOrigin", { origin });
    await pick("third.grb2");
    await app.button(/^third\.grb2/).waitFor();
    await page.reload();
    await app.button(/^first\.grb2/).waitFor();
    await app.button(/^third\.grb2/).waitFor();
  }, 90_000);
});
