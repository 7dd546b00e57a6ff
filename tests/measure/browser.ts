/** Drives the built app in Chromium and prints the figures that bench/browser.ts reports. */
import { openApp } from "@tests/support/browser";
import { chartSettled, viewChart } from "@tests/support/chart";
import { amongTargets } from "@tests/measure/ais";
import { importEveryKind } from "@tests/measure/imports";
import { dragChart } from "@tests/measure/pan";
import { routingTasksMs } from "@tests/measure/routing";
import { fixToScreenMs } from "@tests/measure/startLine";
import { longestTaskMs } from "@tests/measure/trace";

const PAN_FRAMES = 240;
const SLIDER_STEPS = 20;

async function framesWhileStill(app) {
  await app.page.waitForTimeout(2000);
  await chartSettled(app);
  await app.page.evaluate(() => {
    const { prototype } = WebGL2RenderingContext;
    const { clear } = prototype;
    globalThis.clears = 0;
    prototype.clear = function (mask) {
      globalThis.clears++;
      clear.call(this, mask);
    };
  });
  await app.page.waitForTimeout(3000);
  const frames = await app.page.evaluate(() => globalThis.clears);
  await app.button("Zoom in").click();
  await app.page.waitForFunction((before) => globalThis.clears > before, frames);
  return frames;
}

/** To the chart's last idle moment, since the base chart can be done before the library has opened. */
async function loadMs(app): Promise<number> {
  await app.page.addInitScript(`new MutationObserver((changes) => {
    if (changes.some(({ target }) => target.matches('[aria-label="Chart"][aria-busy="false"]')))
      globalThis.drawnMs = performance.now();
  }).observe(document, { subtree: true, attributeFilter: ["aria-busy"] })`);
  await app.page.reload();
  await app.page.getByText(/^Safety depth/).waitFor();
  await chartSettled(app);
  return app.page.evaluate(() => globalThis.drawnMs);
}

async function measure() {
  const app = await openApp({ tier: "full" });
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
  const longestTaskOf = (work) => longestTaskMs(app, work);
  const pan = () => dragChart(app, PAN_FRAMES);

  const importTasksMs = await importEveryKind(app, longestTaskOf);

  await viewChart(app, { lat: 46, lon: -5 }, 7);
  const panFrameMs = (await scriptMsOf(pan)) / PAN_FRAMES;
  await chartSettled(app);
  const sliderMs = await scriptMsOf(async () => {
    for (let step = 0; step < SLIDER_STEPS; step++) {
      await app.button("Later").dispatchEvent("click");
      await page.waitForTimeout(250);
    }
  });

  await viewChart(app, { lat: 38.975, lon: -76.47 }, 15);
  const chartPanFrameMs = (await scriptMsOf(pan)) / PAN_FRAMES;
  await chartSettled(app);

  const usableMs = await loadMs(app);

  const stillFrames = await framesWhileStill(app);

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
    importTasksMs,
    stillFrames,
    ...(await routingTasksMs()),
    fixToScreenMs: await fixToScreenMs(),
  };
}

measure().then((figures) => console.log(JSON.stringify(figures)));
