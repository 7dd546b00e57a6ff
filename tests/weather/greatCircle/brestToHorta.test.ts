import { execFileSync } from "node:child_process";

import { gunzipSync } from "fflate";

import { readPolarTable } from "@/boat/polar/table";
import { joinBytes } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { findRoute } from "@/routing/engine/findRoute";
import { forecastWind } from "@/routing/engine/forecastWind";
import { cutFields } from "@/weather/cut/cut";
import { planCut } from "@/weather/cut/plan";
import { cutSourceOf } from "@/weather/cut/source";
import { writeGrib2 } from "@/weather/grib/writer";
import { corridorContains } from "@/weather/greatCircle/corridor";
import { cutCorridor } from "@/weather/greatCircle/cutCorridor";
import { estimateCorridor } from "@/weather/greatCircle/estimate";
import { corpusBytes, corpusPath, describeCorpus } from "@tests/support/corpus";
import { describeEccodes } from "@tests/support/eccodes";
import { forecastOf, indexOf } from "@tests/support/grib";
import { forecastOfCut } from "@tests/support/passages";

const GFS = "grib/route-xygrib-gfs-ne-atlantic-10d.grb2";
const departureMs = Date.UTC(2026, 2, 4, 6);
const whole = {
  via: [
    { lat: 48.3, lon: -4.8 },
    { lat: 38.5, lon: -28.6 },
  ],
  halfWidthNm: 150,
};
const moving = { ...whole, departureMs, speedRangeKn: [3, 9] };

/** Prints the messages and points of the file on standard input, and the worst gap to the source. */
const COMPARE = `
import sys, tempfile, eccodes as e
def fields(file):
    while (h := e.codes_grib_new_from_file(file)) is not None:
        key = tuple(e.codes_get(h, k) for k in ("parameterNumber", "validityDate", "validityTime"))
        lats, lons, values = (e.codes_get_array(h, k) for k in ("latitudes", "longitudes", "values"))
        yield key, lats, lons % 360, values
        e.codes_release(h)
source = {key: rest for key, *rest in fields(open(sys.argv[1], "rb"))}
cut = tempfile.TemporaryFile()
cut.write(sys.stdin.buffer.read())
cut.seek(0)
messages = points = worst = 0
for key, lats, lons, values in fields(cut):
    truth = dict(zip(zip(source[key][0].tolist(), source[key][1].tolist()), source[key][2].tolist()))
    gaps = [abs(v - truth[a, o]) for a, o, v in zip(lats, lons, values) if v != 9999]
    messages, points, worst = messages + 1, points + len(gaps), max(worst, *gaps)
print(messages, points, worst)
`;

describeCorpus("ten days of wind from Brest to Horta", () => {
  let source;
  beforeAll(async () => (source = cutSourceOf(await indexOf(corpusBytes(GFS)), "gfs")));
  const detail = { params: ["wind"], resolution: 0.5, step: 6 };
  const requestOf = (corridor) => ({ corridor, models: ["gfs"], ...detail });
  const cut = (corridor) => runJob(cutCorridor(requestOf(corridor), [source]));

  test.each([
    ["the whole corridor", 31_000, whole],
    ["the moving window", 20_500, moving],
  ])(
    "%s is within %d bytes, and near its estimate",
    async (_name, most, corridor) => {
      const { bytes } = await cut(corridor);
      expect(bytes.length).toBeLessThanOrEqual(most);
      const estimate = await runJob(estimateCorridor(requestOf(corridor), [source.model]));
      expect(Math.abs(estimate.bytes / bytes.length - 1)).toBeLessThan(0.15);
    },
    30_000,
  );

  describeEccodes("in ecCodes", () => {
    test("every value is within 0.25 m/s of the source's", async () => {
      const input = gunzipSync((await cut(moving)).bytes);
      const printed = execFileSync("/usr/bin/python3", ["-c", COMPARE, corpusPath(GFS)], { input });
      const [messages, points, worst] = printed.toString().split(" ").map(Number);
      expect(messages).toBe(82);
      expect(points).toBeGreaterThan(30_000);
      // The source is read as 32-bit floats.
      expect(worst).toBeLessThanOrEqual(0.25 + 1e-5);
    }, 60_000);
  });

  test("a routing is within 1% of one on the uncut area", async () => {
    const messages = [];
    const plan = planCut({ bbox: source.model.bbox, model: "gfs", ...detail }, source.model);
    await runJob(
      cutFields(source, plan, function* (field) {
        yield void messages.push(writeGrib2(field));
      }),
    );
    const polar = {
      id: "p",
      name: "p",
      ...readPolarTable(new TextDecoder().decode(corpusBytes("polars/class40.csv"))),
    };
    const [from, to] = whole.via;
    const route = (forecast) =>
      runJob(
        findRoute({
          from,
          to,
          departureMs,
          stepMin: 60,
          polar,
          wind: forecastWind(forecast),
          land: [],
        }),
      );
    const uncut = await route(await forecastOf([joinBytes(messages)]));
    const corridor = { ...whole, halfWidthNm: 250, departureMs, speedRangeKn: [4, 16] };
    expect(
      uncut.points.filter((point) => !corridorContains(corridor, point, point.timeMs)),
    ).toEqual([]);
    const { etaMs } = await route(await forecastOfCut(await cut(corridor)));
    expect(Math.abs((etaMs - departureMs) / (uncut.etaMs - departureMs) - 1)).toBeLessThan(0.01);
  }, 60_000);
});
