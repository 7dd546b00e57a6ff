import { writeFileSync } from "node:fs";
import path from "node:path";

import { worldX } from "@/geo/mercator";
import { dragChart } from "@tests/measure/pan";
import { scriptOf } from "@tests/measure/trace";
import { openApp } from "@tests/support/browser";
import { savedCamera } from "@tests/support/chart";
import { unlock } from "@tests/support/tier";

const PAN_FRAMES = 24;
const SCROLLS = 12;
const SCROLL_POINTS = 400;
/** The page is at rest once it has used less than this much CPU in this long. */
const REST = { cpuMs: 8, withinMs: 120 };

/** One app, and the ways to use it. `times` is 1 for inputs of the usual size. */
export async function openTrial(times: number) {
  const app = await openApp({ at: "/?at=20,-50&zoom=12", serviceWorkers: "block" });
  const { page } = app;
  app.context.setDefaultTimeout(120_000);
  await unlock(app);
  const devTools = await app.context.newCDPSession(page);
  await devTools.send("Performance.enable", { timeDomain: "threadTicks" });
  const cpuMs = async () => {
    const { metrics } = await devTools.send("Performance.getMetrics");
    return metrics.find(({ name }) => name === "ScriptDuration").value * 1000;
  };
  const drawn = page.locator('[aria-label="Chart"]:not([aria-busy="true"])');

  const trial = {
    ...app,
    times,
    figures: {},
    /** A page that is being fed never comes to rest. */
    isFed: false,
    pan: () => dragChart(app, PAN_FRAMES),
    shows: (text) => page.getByText(text).last().waitFor(),
    tap: (name) => app.button(name).last().click(),

    /** Also waits for what goes on behind the chart, such as a raster's overviews. */
    async rest() {
      for (let before = -Infinity, now = await cpuMs(); now - before > REST.cpuMs;) {
        await page.waitForTimeout(REST.withinMs);
        await drawn.waitFor({ state: "attached" });
        if (trial.isFed) return;
        [before, now] = [now, await cpuMs()];
      }
    },

    async time(name: string, work: () => Promise<unknown>) {
      trial.figures[name] = await scriptOf(app, () => work().then(trial.rest));
    },

    /** With no reload. */
    go: (address: string) =>
      page.evaluate((to) => {
        history.pushState(null, "", to);
        dispatchEvent(new PopStateEvent("popstate"));
      }, address),

    /** `files` holds bytes or text by name, and `done` is what the screen then shows. */
    async timeImport(name: string, screen: string, files, done: RegExp) {
      const picked = Object.entries(files).map(([name, content]) => {
        // From the disk, since Playwright would decode a buffer in the page.
        const file = path.join(app.launcher.dataFolder, name);
        writeFileSync(file, content);
        return file;
      });
      await trial.go(screen);
      await trial.rest();
      await trial.time(`${name}: import`, async () => {
        await app.importFile(picked);
        await page.getByTestId("sheet").filter({ hasText: done }).waitFor();
        await page
          .getByText(/^Importing /)
          .first()
          .waitFor({ state: "detached" });
      });
      // A warning, such as that a key is not the IHO's, would cover the chart.
      while (await app.button("Dismiss").count())
        await app.button("Dismiss").last().dispatchEvent("click");
    },

    /** The first view of a place, then a pan over it. */
    async timeView(name: string, { lat, lon }, zoom: number) {
      await trial.time(`${name}: first view`, () => trial.go(`/?at=${lat},${lon}&zoom=${zoom}`));
      await trial.time(`${name}: pan`, trial.pan);
      if ((await savedCamera(app)).x === worldX(lon))
        throw new Error(`${name}: the chart did not move.`);
      const [fault] = await page.getByText(/could not be (shown|drawn)/).allInnerTexts();
      if (fault) throw new Error(fault);
    },

    /** Opens a list, then scrolls it. `row` is the text of one near its top. */
    async timeList(name: string, open: () => Promise<unknown>, row: RegExp) {
      const first = page.getByTestId("sheet").getByText(row).filter({ visible: true }).first();
      await trial.time(`${name}: open the list`, () => open().then(() => first.waitFor()));
      await first.hover();
      await trial.time(`${name}: scroll`, async () => {
        for (let turn = 0; turn < SCROLLS; turn++) await page.mouse.wheel(0, SCROLL_POINTS);
      });
    },
  };
  await trial.rest();
  return trial;
}
