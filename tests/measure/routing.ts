/** Runs routings in Chromium, off the base coastline, and times the longest script task of each. */
import { openApp } from "@tests/support/browser";
import { chartSettled, viewChart } from "@tests/support/chart";
import { corpusPath } from "@tests/support/corpus";
import { longestTaskMs } from "@tests/measure/trace";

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

async function routingTaskMs(app, passage) {
  const { page } = app;
  await page.evaluate((form) => (localStorage.routing = form), JSON.stringify(passage));
  await viewChart(app, passage.from, 5, "/routing");
  await app.button("Run routing").waitFor();
  return longestTaskMs(app, async () => {
    await app.button("Run routing").click();
    // To the end: the run is stored, and its isochrones and table are drawn.
    await page.getByRole("table").waitFor();
    await chartSettled(app);
  });
}

export async function routingTasksMs() {
  const app = await openApp({ at: "/weather", tier: "full" });
  try {
    await app.importFile(corpusPath("grib/route-xygrib-gfs-ne-atlantic-10d.grb2"));
    await app.page.getByText(/^Forecast ended/).waitFor();
    const figures = {};
    for (const [key, passage] of Object.entries(PASSAGES)) {
      figures[key] = await routingTaskMs(app, passage);
    }
    return figures;
  } finally {
    await app.close();
  }
}
