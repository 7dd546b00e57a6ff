import { join } from "node:path";

import { MB } from "@/bytes/sizes";
import { type Mode, serverModule } from "@/server/core/module";
import { sweepScratch } from "@/server/harbours/disk";
import type { HarbourCharts, SourceContext } from "@/server/harbours/harbourCharts";
import { serveHarbours } from "@/server/harbours/service";
import { type HarbourSettings, harbourSettings } from "@/server/harbours/settings";
import { CopyShelf } from "@/server/harbours/shelf";
import { catalogueCharts } from "@/server/harbours/sources/catalogue";
import { folderCharts } from "@/server/harbours/sources/folder";
import { noCharts, sampleCharts } from "@/server/harbours/sources/sample";
import { tileCharts } from "@/server/harbours/sources/tiles";
import { HOUR_MS, MINUTE_MS } from "@/units/measures";

/** Well inside the 30 s after which the app, and many a proxy, gives a call up. */
const PATIENCE_MS = 20_000;
/** For a source that trickles. One that falls silent fails far sooner. */
const DEADLINE_MS = 2 * HOUR_MS;

export const harboursModule = serverModule({
  name: "harbours",
  settings: () => harbourSettings,
  start(context) {
    const { settings, dataDir, log } = context;
    const root = settings.FAIRLEAD_HARBOUR_CACHE ?? join(dataDir, "harbours");
    const stateDir = join(root, "source");
    sweepScratch(stateDir).catch((error) => log.warn({ err: error }, "leftovers not removed"));
    const source = openSource(settings, context.mode, { stateDir, log });
    const shelf = new CopyShelf(join(root, "charts"), settings.FAIRLEAD_HARBOUR_CACHE_MB * MB);
    const prepare = serveHarbours(context, source, shelf, {
      recheckMs: settings.FAIRLEAD_HARBOUR_RECHECK_MINUTES * MINUTE_MS,
      patienceMs: PATIENCE_MS,
      deadlineMs: DEADLINE_MS,
    });
    // The source reads its list now, so that the first sailor to ask does not wait for it.
    prepare().catch((error) => log.warn({ err: error }, "the chart source is not ready"));
  },
});

function openSource(settings: HarbourSettings, mode: Mode, context: SourceContext): HarbourCharts {
  const access = {
    allowedHosts: settings.FAIRLEAD_HARBOUR_HOSTS,
    authorization: settings.FAIRLEAD_HARBOUR_AUTHORIZATION,
  };
  const credits = {
    country: settings.FAIRLEAD_HARBOUR_COUNTRY,
    attribution: settings.FAIRLEAD_HARBOUR_ATTRIBUTION,
    licence: settings.FAIRLEAD_HARBOUR_LICENCE,
  };
  if (settings.FAIRLEAD_HARBOUR_CATALOGUE_URL) {
    const surveyMb = settings.FAIRLEAD_HARBOUR_SURVEY_MB;
    const own = {
      url: settings.FAIRLEAD_HARBOUR_CATALOGUE_URL,
      ...credits,
      mostSurveyBytes: surveyMb && surveyMb * MB,
    };
    return catalogueCharts({ ...access, ...own }, context);
  }
  if (settings.FAIRLEAD_HARBOUR_TILES_URL && settings.FAIRLEAD_HARBOUR_TILES_LIST) {
    const own = {
      url: settings.FAIRLEAD_HARBOUR_TILES_URL,
      listFile: settings.FAIRLEAD_HARBOUR_TILES_LIST,
      mostTiles: settings.FAIRLEAD_HARBOUR_TILES_MOST,
      requestsPerSecond: settings.FAIRLEAD_HARBOUR_TILES_PER_SECOND,
    };
    return tileCharts({ ...access, ...own }, context);
  }
  const dir = settings.FAIRLEAD_HARBOUR_DIR;
  if (dir) return folderCharts({ dir, ...credits }, context);
  return mode === "local" ? sampleCharts() : noCharts();
}
