/** Drives the built app in Chromium and prints the figures that bench/browser.ts reports. */
import { openApp } from "@tests/support/browser";
import { chartSettled, viewChart } from "@tests/support/chart";
import { corpusPath } from "@tests/support/corpus";
import { amongTargets } from "@tests/measure/ais";
import { routingTasksMs } from "@tests/measure/routing";
import { fixToScreenMs } from "@tests/measure/startLine";

const PAN_FRAMES = 240;
const SLIDER_STEPS = 20;

async function measure() {
  const app = await openApp({ at: "/weather", tier: "full" });
  const { page } = app;
  const devTools = await app.context.newCDPSession(page);
  // In the page's own CPU time, which leaves out waiting for the software rasteriser.
  await devTools.send("Performance.enable", { timeDomain: "threadTicks" });
  const scriptMsOf = async (work) => {
    const read = async () => {
      const { metrics } = await devTools.send("Performance.getMetrics");
      return metrics.find(({ name }) => name === "ScriptDuration").value * 1000;
    };
    const before = await read();
    await work();
    return (await read()) - before;
  };
  const longestTaskOf = async (work) => {
    await app.context
      .browser()
      .startTracing(page, { categories: ["toplevel", "devtools.timeline"] });
    await work();
    const { traceEvents } = JSON.parse(String(await app.context.browser().stopTracing()));
    const calls = traceEvents.filter(({ name }) => /^(FunctionCall|RunMicrotasks)$/.test(name));
    return calls.reduce((most, { tdur = 0 }) => Math.max(most, tdur), 0) / 1000;
  };
  const pan = async () => {
    await page.mouse.move(195, 300);
    await page.mouse.down();
    for (let frame = 1; frame <= PAN_FRAMES; frame++) {
      await page.mouse.move(195 + 150 * Math.sin(frame / 30), 300 + 100 * Math.sin(frame / 45));
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await page.mouse.up();
  };

  const importTaskMs = await longestTaskOf(async () => {
    await app.importFile(corpusPath("grib/route-gfs-biscay-16d-gust-rain-cloud.grb2"));
    await page.getByText(/^Forecast ended/).waitFor();
  });

  await viewChart(app, { lat: 46, lon: -5 }, 7);
  const panFrameMs = (await scriptMsOf(pan)) / PAN_FRAMES;
  await chartSettled(app);
  const sliderMs = await scriptMsOf(async () => {
    for (let step = 0; step < SLIDER_STEPS; step++) {
      await app.button("Later").dispatchEvent("click");
      await page.waitForTimeout(250);
    }
  });

  await page.goto("/charts");
  await app.importFile(corpusPath("s57/chesapeake/US5MD1MC/US5MD1MC.000"));
  await page
    .getByText(/US5MD1MC|draught/i)
    .first()
    .waitFor();
  await page.waitForTimeout(2000);
  await viewChart(app, { lat: 38.975, lon: -76.47 }, 15);
  const chartPanFrameMs = (await scriptMsOf(pan)) / PAN_FRAMES;
  await chartSettled(app);

  await page.reload({ waitUntil: "commit" });
  await page.locator('[aria-label="Chart"][aria-busy="false"]').waitFor({ state: "attached" });
  const usableMs = await page.evaluate(() => performance.now());

  const ais = await amongTargets(app, async () => ({
    aisPanFrameMs: (await scriptMsOf(pan)) / PAN_FRAMES,
    aisTaskMs: await longestTaskOf(pan),
  }));

  await app.close();
  return {
    ...ais,
    usableMs,
    panFrameMs,
    chartPanFrameMs,
    sliderStepMs: sliderMs / SLIDER_STEPS,
    importTaskMs,
    ...(await routingTasksMs()),
    fixToScreenMs: await fixToScreenMs(),
  };
}

measure().then((figures) => console.log(JSON.stringify(figures)));
