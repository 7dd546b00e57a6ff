// Uses every part of the app that stores something, with values that differ from the defaults.
import { signInLocally, refreshAccount, account } from "@/account/store";
import { saveSwing } from "@/anchor/storage";
import { armWatch, placeAnchor, setWatchRadius } from "@/anchor/store";
import { replaceSwing } from "@/anchor/swing";
import { callApi } from "@/api/client";
import { listModels } from "@/api/forecasts";
import { startVoyage } from "@/api/simulation";
import { findTideStations } from "@/api/tides";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import { polarLibrary } from "@/boat/polar/store";
import { catalogueEntries, checkEditions } from "@/charts/harbour/catalogue";
import { downloadHarbours } from "@/charts/harbour/store";
import { allCharts, chartLibrary, setChartSetVisible } from "@/charts/library/store";
import { ensureIdentity } from "@/charts/s63/identity";
import { userPermit } from "@/charts/s63/scheme/userPermit";
import { importAdminKey } from "@/charts/s63/store";
import { importFiles } from "@/files/imports";
import { cameraAt } from "@/map/camera";
import { backendLink } from "@/platform/backend";
import { connectSource, disconnectSource } from "@/position/sources/store";
import { changeRecords, routeLibrary } from "@/routes/library";
import { recordRoute } from "@/routing/runs";
import { placeEnd, routingChoice, startRouting } from "@/routing/store";
import { issueCode } from "@/server/accounts/codes";
import { oauthStore } from "@/server/accounts/oauthStore";
import { claimPurchase } from "@/server/entitlements/purchases";
import { registerHwId } from "@/server/s63/register";
import { saveEnd } from "@/startline/record";
import { appendApproach, saveStart } from "@/startline/starts/library";
import { resultOf } from "@/startline/starts/result";
import { setGunIn, setTimerOptions } from "@/startline/timer/store";
import { saveStation } from "@/tides/store";
import { pauseTransfer, transferQueue } from "@/transfers/queue";
import { unitSecret } from "@/transfers/satellite/store";
import { downloadForecast } from "@/weather/download/forecastTransfers";
import { downloadCorridor } from "@/weather/greatCircle/ask/corridorTransfers";
import { weatherLibrary } from "@/weather/store";
import { imports } from "@tests/stored/inputs";
import { choices } from "@tests/stored/readings";
import { until } from "@tests/stored/storage";
import { standInBoat } from "@tests/support/nmea";
import { TEST_HW_ID, testAdminKeyFile } from "@tests/support/s63";

const VIA = [
  { lat: 46, lon: -9.2 },
  { lat: 46, lon: -8.8 },
];
const AREA = {
  bbox: [45, -10, 47, -8],
  model: "test",
  resolution: 0.5,
  step: 24,
  params: ["wind"],
};

function askForCorridor(name, departureMs, days) {
  const corridor = { via: VIA, halfWidthNm: 60, departureMs, speedRangeKn: [1, 7] };
  return downloadCorridor(name, { corridor, models: ["test"], params: ["wind"], days }, 1);
}

const harbourNamed = (wanted) => catalogueEntries().filter(({ name }) => name === wanted);

export async function buyAndSignIn({ db }) {
  await signInLocally();
  await claimPurchase(db, account.user.id, "play", "test-purchase");
  await refreshAccount();
  await registerHwId(db, account.user.id, () => "ABCDE");
  await issueCode(db, "test-interaction", "crew@fairlead.test");
  const grants = oauthStore(db, "Grant", () => new Error("Used"));
  await grants.upsert("test-grant", { accountId: account.user.id }, 3600);
  // A local server gives no user permit, so one reply stands in for production's.
  const { fetch } = backendLink;
  const identity = { hwId: TEST_HW_ID, userPermit: userPermit(TEST_HW_ID, "98765", "01") };
  backendLink.fetch = async () => Response.json({ identity });
  await ensureIdentity();
  backendLink.fetch = fetch;
  importAdminKey(testAdminKeyFile());
}

export async function importAndDownload(runTimeMs) {
  for (const files of imports(runTimeMs)) {
    const { problems } = await importFiles(files);
    const problem = problems.find(
      ({ name, message }) => !/^cut short|SSE 26|XX5NOKEY/.test(name + message),
    );
    if (problem) throw new Error(`${problem.name}: ${problem.message}`);
  }
  await setChartSetVisible(chartLibrary.sets[0].id, false);
  await downloadForecast({ name: "Area", request: AREA });
  await until("the forecast", () => transferQueue.transfers.length === 0);
  await askForCorridor("Passage", runTimeMs, 3);
  await until("the corridor", () => transferQueue.transfers.length === 0);
  await checkEditions();
  await downloadHarbours(harbourNamed("XX5HARBR"));
  await until("the harbour", () => allCharts().some(({ harbour }) => harbour));
  const { stations } = await callApi(findTideStations, { query: { lat: 50.7, lon: -1.3 } });
  await saveStation(stations[0].id);
}

export async function routeAndRace(timeMs) {
  const { id } = weatherLibrary.files.find(({ name }) => name.startsWith("biscay"));
  placeEnd("from", VIA[0]);
  placeEnd("to", VIA[1]);
  // The first fails, since it leaves after the forecast ends.
  for (const departureMs of [timeMs + 1e9, timeMs]) await startRouting([id], departureMs);
  await recordRoute(routingChoice.shownRunId, routeLibrary.routes[0].id);
  await changeRecords(({ routes }) => ({ routes: [{ ...routes[0], activeLeg: 1 }] }));
  const polarId = GENERIC_POLARS[0].id;
  const voyage = await callApi(startVoyage, { body: { polarId, ...VIA[0], speedFactor: 1 } });

  const gunMs = Date.now() - 3_600_000;
  const ends = { pin: { lat: 50, lon: -1.302 }, committeeBoat: { lat: 50, lon: -1.3 } };
  const track = [-10, 0, 10].map((s) => ({
    ...{ lat: 49.9999 + s / 50_000, lon: -1.301, timeMs: gunMs + s * 1000 },
    ...{ sogKn: 4.3, headingDeg: 2, twdDeg: 315 },
  }));
  const start = { ...ends, id: "start", gunMs, practice: false, boatLengthM: 11.5, complete: true };
  await saveStart({ ...start, result: resultOf(ends, gunMs, track) }, track);
  await appendApproach({ ...track[0], timeMs: Date.now() });
  saveEnd("pin", { ...ends.pin, timeMs: gunMs, accuracyM: 3, source: "ping" });
  saveEnd("boat", { ...ends.committeeBoat, timeMs: gunMs, accuracyM: null, source: "chart" });
  setTimerOptions({ sequence: [6, 4, 1, 0], rolling: true, sound: false });
  setGunIn(1800);
  return voyage.id;
}

export async function choose() {
  const { models } = await callApi(listModels, {});
  const chosen = {
    ais: { cue: false },
    boat: { lengthM: 11.5, draughtM: 1.9, antennaFromBowM: 9, sounderOffsetM: -0.4 },
    charts: { marginM: 1.5, lights: false },
    corridor: { via: VIA, halfWidthNm: 60, speedsKn: { slowest: 4, fastest: 7 }, model: "test" },
    download: { model: "test", days: 3, params: ["wind"] },
    instruments: { tiles: choices.instruments.tiles.slice(0, 2), heelCompensation: true },
    models: { models, atMs: Date.now() },
    ownStation: { mmsi: "235000001" },
    phoneSensors: { barometer: true },
    polar: { polarId: polarLibrary.polars[0].id },
    routeDisplay: { waypoints: false },
    routing: { stepMin: 30, showIsochrones: false },
    satellite: { hotspot: "iridiumGo" },
    settings: { theme: "night", noticeAccepted: true },
    startDisplay: { inLengths: true },
    startWind: { source: "typed", twdDeg: 315, twsKn: 12, takenMs: Date.now() },
    tides: { shown: false },
    view: { camera: cameraAt(VIA[0], 9) },
    weather: { pinnedFileId: weatherLibrary.files[0].id },
  };
  for (const [key, values] of Object.entries(chosen)) Object.assign(choices[key], values);
  unitSecret.password = "spinnaker";
  // Left switched off, so that opening the fixture connects to nothing.
  const boat = await standInBoat();
  connectSource({ kind: "tcp", host: "127.0.0.1", port: boat.port });
  disconnectSource();
}

/** Leaves a paused download of each kind. */
export async function loseTheLinkHalfWay(runTimeMs) {
  const { fetch } = backendLink;
  backendLink.fetch = async (...args) => {
    backendLink.fetch = () => Promise.reject(new TypeError("No network"));
    const whole = await fetch(...args);
    return new Response((await whole.arrayBuffer()).slice(0, 700), whole);
  };
  await downloadForecast({ name: "Half way", request: { ...AREA, days: 3 } });
  await until("the link to drop", () => transferQueue.transfers[0].state === "waiting");
  await askForCorridor("Next passage", runTimeMs, 2);
  await downloadHarbours(harbourNamed("XX5LATER"));
  for (const { id } of transferQueue.transfers) await pauseTransfer(id);
  backendLink.fetch = fetch;
}

export async function anchor() {
  placeAnchor({ lat: 50.1, lon: -5.05 });
  setWatchRadius(45);
  await armWatch();
  replaceSwing([{ lat: 50.1001, lon: -5.0501 }]);
  await saveSwing();
}
