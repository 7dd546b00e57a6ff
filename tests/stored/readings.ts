// What a sailor would find in the app, read through its stores. A fixture's expected.json holds
// the answers of the app that made it, so when a store changes shape, translate back to them here.
import { account } from "@/account/store";
import { aisChoice, ownStation } from "@/ais/store";
import { anchorWatch } from "@/anchor/store";
import { swingTrack } from "@/anchor/swing";
import { polarChoice, polarLibrary } from "@/boat/polar/store";
import { boatProfile } from "@/boat/store";
import { harboursAboard } from "@/charts/harbour/aboard";
import { catalogueEntries } from "@/charts/harbour/catalogue";
import { previewOf } from "@/charts/harbour/previews";
import { allCharts, chartLibrary, chartsOf, openChartFile } from "@/charts/library/store";
import { readAttachment } from "@/charts/pick/attachments";
import { chartsLayer } from "@/charts/quilt/layer";
import { openChart } from "@/charts/quilt/open";
import { deviceHwId, identity, identityHistory } from "@/charts/s63/identity";
import { adminKey, permitStore } from "@/charts/s63/store";
import { chartChoice, chartStyle } from "@/charts/style";
import { instrumentLayout } from "@/instruments/layout";
import { phoneSensors } from "@/instruments/phoneSensors";
import { runJob } from "@/jobs/runner";
import { cameraAt } from "@/map/camera";
import { lastView } from "@/map/store";
import { positionSource } from "@/position/sources/store";
import { routeLibrary } from "@/routes/library";
import { routeDisplay } from "@/routes/onChart";
import { pastRuns, storedAnswer } from "@/routing/runs";
import { routingChoice } from "@/routing/store";
import { settings } from "@/settings/store";
import { displayChoice } from "@/startline/display/choice";
import { savedLine } from "@/startline/record";
import { recoverApproach, startLibrary, trackOfStart } from "@/startline/starts/library";
import { startTimer } from "@/startline/timer/store";
import { windChoice } from "@/startline/wind/choice";
import { allStations, readTideFiles, tideDisplay } from "@/tides/store";
import { transferQueue } from "@/transfers/queue";
import { satelliteLink, unitSecret } from "@/transfers/satellite/store";
import { createFormatters } from "@/units/format";
import { weatherChoice } from "@/weather/active";
import { downloadChoice } from "@/weather/download/choice";
import { pastOrders } from "@/weather/download/requests";
import { modelMemory } from "@/weather/download/storedModels";
import { corridorDraft } from "@/weather/greatCircle/ask/draft";
import { corridorOf } from "@/weather/greatCircle/section";
import { readPoint } from "@/weather/point";
import { openForecast, weatherLibrary } from "@/weather/store";
import { pictureOf, sceneOf } from "@tests/support/drawing";

const each = async (list, read) => {
  const all = [];
  for (const item of list) all.push(await read(item));
  return all;
};
const only = (record, ...fields) => Object.fromEntries(fields.map((name) => [name, record[name]]));

/** The stores that are one key each. */
// prettier-ignore
export const choices = {
  account, ais: aisChoice, boat: boatProfile, charts: chartChoice, corridor: corridorDraft,
  download: downloadChoice, instruments: instrumentLayout, models: modelMemory, ownStation,
  phoneSensors, polar: polarChoice, routeDisplay, routing: routingChoice, s63AdminKey: adminKey,
  s63History: identityHistory, satellite: satelliteLink, settings, startDisplay: displayChoice,
  startLine: savedLine, startTimer, startWind: windChoice, tides: tideDisplay, view: lastView,
  weather: weatherChoice,
};

/** A raster's colour at its centre, or a vector chart's features there. */
export async function chartContent(chart) {
  const [south, west, north, east] = chart.bbox;
  const at = { lat: (south + north) / 2, lon: (west + east) / 2 };
  if (chart.isRaster) {
    const layer = chartsLayer({
      charts: () => [chart],
      revision: () => 0,
      report() {},
      openFile: openChartFile,
      style: chartStyle,
    });
    const scene = await sceneOf(cameraAt(at, 13));
    return (await pictureOf([layer], scene)).at(200, 200);
  }
  const opened = await runJob(openChart(chart, openChartFile));
  const query = {
    at,
    radiusM: 50,
    scale: 10_000,
    style: chartStyle("day"),
    format: createFormatters(),
  };
  return (await runJob(opened.pick(query))).map((found) => only(found, "class", "attributes"));
}

const notesOf = (chart) =>
  each(
    chart.files.filter(({ name }) => name.endsWith(".TXT")),
    ({ name }) => runJob(readAttachment(chart, name, openChartFile, undefined)),
  );

export async function weatherOf(file, timeMs) {
  if (file.status !== "ready") return file;
  const forecast = await runJob(openForecast([file.id]));
  const { wind } = await runJob(readPoint(forecast, { lat: 46, lon: -9 }, timeMs));
  return { ...file, order: pastOrders[file.id], corridor: corridorOf(forecast), wind };
}

/** Plain data. Weather and tides are read at `timeMs`. */
export async function readings(timeMs) {
  await readTideFiles();
  const found = {
    ...choices,
    startTimer: only(startTimer, "gunMs", "sequence", "rolling", "sound"),
    positionSource: only(positionSource, "kind", "host", "port", "active"),
    anchor: only(anchorWatch, "id", "anchor", "radiusM", "state", "armedAtMs"),
    anchorSwing: swingTrack(),
    s63Identity: await deviceHwId(),
    userPermit: identity.userPermit,
    iridiumGo: unitSecret,
    permits: permitStore.permits,
    unreadCharts: chartLibrary.sets
      .flatMap(({ id }) => chartsOf(id))
      .filter(({ status }) => status === "error")
      .map(({ name }) => name),
    chartSets: chartLibrary.sets.map((set) => only(set, "id", "kind", "name", "visible", "status")),
    chartFiles: await each(allCharts(), async (chart) => ({
      ...only(
        chart,
        "id",
        "format",
        "name",
        "bbox",
        "scale",
        "edition",
        "updateNumber",
        "date",
        "coverage",
      ),
      files: chart.files.map(({ name }) => name),
      notes: await notesOf(chart),
      content: await chartContent(chart),
    })),
    harbourCatalogue: catalogueEntries(),
    harbours: await each(harboursAboard(), async ({ entry }) => ({
      ...entry,
      previewLength: (await previewOf(entry.id)).length,
    })),
    weatherFiles: await each(weatherLibrary.files, (file) => weatherOf(file, timeMs)),
    tideStations: allStations().map((station) => ({
      ...only(station, "id", "name", "lat", "lon"),
      value: station.predictor().at(timeMs),
    })),
    polars: polarLibrary.polars,
    ...only(routeLibrary, "waypoints", "routePoints", "routes"),
    routingRuns: await each(pastRuns.runs, async (run) => {
      const answer = await storedAnswer(run.id);
      const points = answer?.points.map((point) => only(point, "lat", "lon", "timeMs"));
      return { ...run, points, fronts: answer?.isochrones.map(({ lines }) => lines[0]?.[0]) };
    }),
    starts: await each(startLibrary.starts, async (start) => ({
      ...start,
      track: await trackOfStart(start.id),
    })),
    approach: await recoverApproach(0, Number.MAX_SAFE_INTEGER),
    transfers: transferQueue.transfers,
  };
  // The last digits of a computed number are not a promise.
  const rounded = (_, value) => (typeof value === "number" ? Number(value.toFixed(5)) + 0 : value);
  return JSON.parse(JSON.stringify(found, rounded));
}
