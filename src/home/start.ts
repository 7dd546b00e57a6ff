import { startPurchases } from "@/account/purchase";
import { account, loadAccount, refreshAccount } from "@/account/store";
import { tierAllows } from "@/account/tiers";
import { aisChoice, ownStation, startAis } from "@/ais/store";
import { restoreWatch } from "@/anchor/store";
import { loadPolars, polarReader } from "@/boat/polar/store";
import { loadBoatProfile } from "@/boat/store";
import { messageOf } from "@/bytes/errors";
import { loadChartChoice } from "@/charts/style";
import { loadHarbourCatalogue } from "@/charts/harbour/catalogue";
import { harbourTransfers } from "@/charts/harbour/harbourTransfers";
import { chartReader, loadChartLibrary } from "@/charts/library/store";
import { startOverviews } from "@/charts/raster/start";
import { startIdentity } from "@/charts/s63/identity";
import { checkClock } from "@/charts/s63/notices";
import { startProtectedCharts } from "@/charts/s63/start";
import { reportProblem, startImports } from "@/files/imports";
import { DATABASE_DAMAGED } from "@/files/soundness";
import { startInstruments } from "@/instruments/start";
import { lastView } from "@/map/store";
import { advanceChartClock } from "@/map/time";
import { restoreSource } from "@/position/sources/store";
import { startBoatOnChart } from "@/position/onChart";
import { onFix } from "@/position/store";
import { startFollowing } from "@/routes/following";
import { gpxReader } from "@/routes/gpx/reader";
import { loadRouteLibrary } from "@/routes/library";
import { routeDisplay } from "@/routes/onChart";
import { restoreRouting, routingChoice } from "@/routing/store";
import { persisted } from "@/settings/persisted";
import { loadSettings } from "@/settings/store";
import { locateDuringStarts } from "@/startline/timer/locked";
import { restoreTimer } from "@/startline/timer/restore";
import { loadDisplayChoice } from "@/startline/display/choice";
import { startLive } from "@/startline/live";
import { followWake } from "@/startline/picture/wake";
import { startRecording } from "@/startline/starts/recorder";
import { restoreWind } from "@/startline/wind/store";
import { loadTides, tideReader } from "@/tides/store";
import { startTransfers } from "@/transfers/queue";
import { startSatelliteLink, whenOffSatellite } from "@/transfers/satellite/link";
import { MINUTE_MS } from "@/units/measures";
import { weatherChoice } from "@/weather/active";
import { followWeatherLibrary } from "@/weather/follow";
import { downloadChoice } from "@/weather/download/choice";
import { forecastTransfers } from "@/weather/download/forecastTransfers";
import { loadDownloadRequests } from "@/weather/download/requests";
import { modelMemory } from "@/weather/download/storedModels";
import { corridorTransfers } from "@/weather/greatCircle/ask/corridorTransfers";
import { corridorDraft } from "@/weather/greatCircle/ask/draft";
import { gribReader, loadWeatherLibrary } from "@/weather/store";

let starting: Promise<void> | undefined;

/** Wires the features together, once. It settles when the first screen can be drawn. */
export function startApp(): Promise<void> {
  return (starting ??= start());
}

/** A part that fails is reported, and keeps neither the chart nor the other parts from starting. */
async function alone(part: Promise<unknown> | (() => unknown)): Promise<void> {
  try {
    await (typeof part === "function" ? part() : part);
  } catch (error) {
    // A restart would not mend that, and it has a notice of its own.
    if (messageOf(error) === DATABASE_DAMAGED) return;
    reportProblem("Part of Fairlead did not start", `Restart the app. ${messageOf(error)}`);
  }
}

async function start(): Promise<void> {
  startAis();
  startBoatOnChart();
  locateDuringStarts();
  followWake();
  const restoring = [
    loadSettings(),
    loadAccount(),
    startSatelliteLink(() => tierAllows("satellite", account)),
    persisted("models", modelMemory),
    loadBoatProfile(),
    loadChartChoice(),
    restoreWatch(),
    restoreTimer(),
    restoreSource(),
    startInstruments(),
    restoreWind(),
    startLive(),
    loadDisplayChoice(),
    persisted("ownStation", ownStation),
    persisted("ais", aisChoice),
    persisted("view", lastView),
    persisted("weather", weatherChoice),
    persisted("download", downloadChoice),
    persisted("corridor", corridorDraft),
    persisted("routeDisplay", routeDisplay),
    persisted("routing", routingChoice),
  ];
  await Promise.all(restoring.map(alone));
  setInterval(() => advanceChartClock(Date.now()), MINUTE_MS);
  void whenOffSatellite().then(refreshAccount).then(startPurchases);
  void alone(restoreRouting);
  void alone(startIdentity);
  void alone(startRecording);
  // The libraries load behind the chart, so that a slow disk does not hold it up.
  void loadLibraries();
}

async function loadLibraries(): Promise<void> {
  await Promise.all([loadChartLibrary(), loadWeatherLibrary(), loadPolars()]);
  await loadRouteLibrary();
  void loadTides();
  for (const part of [startFollowing, startOverviews, followWeatherLibrary]) void alone(part);
  onFix(({ timeMs }) => checkClock(timeMs, Date.now()));
  await alone(startProtectedCharts);
  await loadDownloadRequests();
  await startTransfers([forecastTransfers, corridorTransfers, harbourTransfers]);
  await startImports([gribReader, gpxReader, tideReader, chartReader, polarReader]);
  await loadHarbourCatalogue();
}
