import { packCatalogue } from "@/api/harbours";
import { writeGpx } from "@/routes/gpx/write";
import { blob, scattered } from "@tests/measure/tenfold/shapes";
import { harmonicsText } from "@tests/support/harmonics";

const pointsOf = (places: number[][], name: string) =>
  places.map(([lon, lat], i) => ({ name: `${name} ${i}`, lat, lon }));
const gpxOf = (content) => ({ "marks.gpx": writeGpx({ waypoints: [], routes: [], ...content }) });

export const LIST_SCENES = {
  async waypoints(trial) {
    const [name, at] = ["500 waypoints", { lat: 10, lon: -140 }];
    const waypoints = pointsOf(scattered(500 * trial.times, at, 2), "Mark");
    await trial.timeImport(name, "/waypoints", gpxOf({ waypoints }), /Mark \d/);
    await trial.timeView(name, at, 7);
    await trial.timeList(name, () => trial.go("/waypoints"), /^Mark \d/);
  },

  async longRoute(trial) {
    const [name, count] = ["A route of 100 legs", 100 * trial.times];
    const places = Array.from({ length: count + 1 }, (_, i) => [
      -120 + Math.sin(i / 9),
      8 + (4 * i) / count,
    ]);
    await trial.timeImport(
      name,
      "/routes",
      gpxOf({ routes: [{ name: "Long way", points: pointsOf(places, "Bend") }] }),
      /Long way/,
    );
    await trial.timeList(name, () => trial.tap(/^Long way/), /^1\. Bend/);
    await trial.time(`${name}: edit`, () => trial.tap("Edit points"));
  },

  async routes(trial) {
    const [name, at] = ["30 routes", { lat: 10, lon: -130 }];
    const routes = scattered(30 * trial.times, at, 2).map((centre, i) => ({
      name: `Trip ${i}`,
      points: pointsOf(blob(centre, 0.3, 15), `Turn ${i}`),
    }));
    await trial.timeImport(name, "/routes", gpxOf({ routes }), /Trip \d/);
    await trial.timeView(name, at, 7);
    await trial.timeList(name, () => trial.go("/routes"), /^Trip \d/);
  },

  polar(trial) {
    const count = Math.round(20 * Math.sqrt(trial.times));
    const [winds, angles] = [40, 180].map((most) =>
      Array.from({ length: count }, (_, i) => Math.round((10 * most * (i + 1)) / count) / 10),
    );
    const speedOf = (angle, wind) => (9 * Math.tanh(wind / 12) * Math.sin(angle / 75)).toFixed(2);
    const rows = [
      ["TWA\\TWS", ...winds],
      ...angles.map((angle) => [angle, ...winds.map((wind) => speedOf(angle, wind))]),
    ];
    return trial.timeImport(
      "Polar, 400 speeds",
      "/boat",
      { "Tern.pol": rows.map((row) => row.join(";")).join("\n") },
      /Tern/,
    );
  },

  async harbours(trial) {
    const unstated = {
      country: null,
      editionDate: null,
      format: null,
      attribution: null,
      licence: null,
    };
    const entries = scattered(2000 * trial.times, { lat: 0, lon: 0 }, 60).map(([lon, lat], i) => ({
      ...{ ...unstated, id: `${i}`, name: `Port ${i}`, scale: 10_000, sizeBytes: 2e6 },
      bbox: [lat, lon, lat + 0.2, lon + 0.3],
    }));
    await trial.page.route("**/api/harbours/catalogue*", (route) =>
      route.fulfill({ json: packCatalogue(entries, "large") }),
    );
    await trial.timeList("2,000 harbours", () => trial.go("/charts/harbours"), /^Port \d/);
    await trial.time("2,000 harbours: search", () =>
      trial.page.getByLabel("Harbour or country").pressSequentially("port 1"),
    );
    await trial.page.unrouteAll();
  },

  async tides(trial) {
    const [name, at] = ["800 tide stations", { lat: -10, lon: -120 }];
    const stations = pointsOf(scattered(800 * trial.times, at, 5), "Gauge").map((place, i) => ({
      ...place,
      code: i,
      mean: 2,
      amplitude: 1,
      epoch: i % 360,
    }));
    await trial.timeImport(
      name,
      "/tides",
      { "harmonics.txt": harmonicsText(stations) },
      /harmonics\.txt[^,]/,
    );
    await trial.timeView(name, at, 8);
    await trial.timeList(name, () => trial.go("/tides"), /^Gauge \d/);
  },
};
