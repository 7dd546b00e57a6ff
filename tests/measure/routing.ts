/** Runs routings in Chromium, off the base coastline, and times the longest script task of each. */
import { openApp } from "@tests/support/browser";
import { chartSettled, viewChart } from "@tests/support/chart";
import { corpusPath } from "@tests/support/corpus";

const PASSAGES = {
  oceanRoutingTaskMs: {
    from: { lat: 46.42, lon: -1.9 },
    to: { lat: 38.45, lon: -28.55 },
    stepMin: 30,
  },
  coastRoutingTaskMs: {
    from: { lat: 48.72, lon: -2.1 },
    to: { lat: 47.45, lon: -3.45 },
    stepMin: 15,
  },
};

async function longestTaskMs(app, passage) {
  const { page, context } = app;
  await page.evaluate((form) => (localStorage.routing = form), JSON.stringify(passage));
  await viewChart(app, passage.from, 5, "/routing");
  await app.button("Run routing").waitFor();
  await context.browser().startTracing(page, { categories: ["toplevel", "devtools.timeline"] });
  await app.button("Run routing").click();
  // To the end: the run is stored, and its isochrones and table are drawn.
  await page.getByRole("table").waitFor();
  await chartSettled(app);
  const { traceEvents } = JSON.parse(String(await context.browser().stopTracing()));
  // A worker's tasks hold nothing up.
  const main = traceEvents.filter(({ args }) => args?.name === "CrRendererMain");
  const calls = traceEvents.filter(
    ({ name, pid, tid }) =>
      /^(FunctionCall|RunMicrotasks)$/.test(name) &&
      main.some((thread) => thread.pid === pid && thread.tid === tid),
  );
  if (calls.length === 0) throw new Error("The trace holds no script task.");
  return calls.reduce((most, { tdur = 0 }) => Math.max(most, tdur), 0) / 1000;
}

export async function routingTasksMs() {
  const app = await openApp({ at: "/weather", tier: "full" });
  try {
    await app.importFile(corpusPath("grib/route-xygrib-gfs-ne-atlantic-10d.grb2"));
    await app.page.getByText(/^Forecast ended/).waitFor();
    const figures = {};
    for (const [key, passage] of Object.entries(PASSAGES)) {
      figures[key] = await longestTaskMs(app, passage);
    }
    return figures;
  } finally {
    await app.close();
  }
}
