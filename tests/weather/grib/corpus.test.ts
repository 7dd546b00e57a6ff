import { runJob } from "@/jobs/runner";
import { openGrib } from "@/cli/gribFile";
import { Forecast } from "@/weather/forecast";
import { fieldStatistics } from "@/weather/grib/statistics";
import { summariseGrib } from "@/weather/grib/summary";
import { readPoint } from "@/weather/point";
import { corpusJson, corpusPath, describeCorpus } from "@tests/support/corpus";

/** ecCodes gives the extent of the points. These grids reach further north between two of them. */
const NORTH_BETWEEN_POINTS = {
  "gfswave-arctic-polar-stereo-jpeg2000.grib2": 90,
  "cmc-polar-stereo.grib1": 80.6247,
};

const open = (name) => openGrib(corpusPath(`grib/${name}`));

function expectNear(actual, wanted, scale) {
  if (wanted === null) return expect(actual).toBeNull();
  expect(actual).not.toBeNull();
  expect(Math.abs(actual - wanted)).toBeLessThanOrEqual(scale * 1e-6);
}

describeCorpus("GRIB corpus", () => {
  const files = Object.entries(corpusJson("grib/expected.json").files);
  const isMappable = ([, { mappable }]) => mappable;

  test.each(files.filter(isMappable))("%s agrees with ecCodes", async (name, expected) => {
    const file = await open(name);
    const summary = summariseGrib(file.index);
    expect(summary).toMatchObject({ fields: expected.fields, warnings: [], isSample: false });
    expect(summary.validTimesMs).toEqual(expected.validTimes.map(Date.parse));
    expect(summary.runTimeMs).toBe(Math.max(...expected.runTimes.map(Date.parse)));
    const { south, west, north, east } = expected.grids[0].bbox;
    const { bbox } = file.index.fields[0].grid;
    const top = NORTH_BETWEEN_POINTS[name] ?? north;
    [south, west, top, east].forEach((edge, i) => expect(bbox[i]).toBeCloseTo(edge, 3));

    for (const sample of expected.samples) {
      const field = file.index.fields[sample.field];
      expect(field.product).toMatchObject({
        code: sample.code,
        levelType: sample.levelType,
        validTimeMs: Date.parse(sample.validTime),
      });
      const found = await runJob(fieldStatistics(file.index, field, sample.probes));
      expect(found).toMatchObject({ count: sample.count, missing: sample.missing });
      const scale = Math.max(Math.abs(sample.min), Math.abs(sample.max));
      for (const key of ["min", "max", "mean"]) expectNear(found[key], sample[key], scale);
      sample.probes.forEach((probe, i) => expectNear(found.values[i], probe.value, scale));
    }

    const forecast = new Forecast([file]);
    for (const probe of [...(expected.windProbes ?? []), ...(expected.currentProbes ?? [])]) {
      const point = await runJob(readPoint(forecast, probe, Date.parse(probe.time)));
      const [found, key] =
        "setDeg" in probe ? [point.current, "setDeg"] : [point.wind, "directionDeg"];
      expect(found.speedKn).toBeCloseTo(probe.speedKn, 2);
      expect(found[key]).toBeCloseTo(probe[key], 1);
    }
  });

  test.each(files.filter((file) => !isMappable(file)))(
    "%s is refused with the reason",
    async (name) => {
      await expect(open(name)).rejects.toThrow(
        name.includes("spectral")
          ? /spectral.*spherical harmonics/
          : /icosahedral.*where its points are/,
      );
    },
  );

  test.each([
    ["route-xygrib-gfs-ne-atlantic-10d.grb2", "GFS", "wind"],
    ["route-xygrib-arome-channel-36h.grb2", "AROME", "wind"],
    ["route-ecmwf-brittany-10d.grb2", "ECMWF", "wind gust pressure precipitation temperature"],
    [
      "route-gfs-biscay-16d-gust-rain-cloud.grb2",
      "GFS",
      "wind gust pressure precipitation cloud temperature",
    ],
    [
      "route-saildocs-gfs-north-atlantic-4d-waves.grb",
      "GFS",
      "wind pressure waves precipitation temperature",
    ],
    ["arome-quiberon-wrong-header-date.grib", "Unknown model", "wind"],
    ["current-rtofs-atlantic-3d.grb", "NOAA", "current"],
  ])("%s is %s with %s", async (name, model, layers) => {
    expect(summariseGrib((await open(name)).index)).toMatchObject({
      model,
      layers: layers.split(" "),
    });
  });

  describe("values over an interval", () => {
    /** The reading half an hour before `hour`, and the stored values of a code by their hour. */
    async function compare(name, code, at, hour) {
      const { index, ...file } = await open(name);
      const { runTimeMs } = index.fields[0];
      const stored = async (end) => {
        const field = index.fields.find(
          ({ product }) =>
            product.code.join() === code && product.validTimeMs === runTimeMs + end * 3.6e6,
        );
        return (await runJob(fieldStatistics(index, field, [at]))).values[0];
      };
      const forecast = new Forecast([{ ...file, index }]);
      return {
        stored,
        point: await runJob(readPoint(forecast, at, runTimeMs + (hour - 0.5) * 3.6e6)),
      };
    }

    test("a running total that is labelled as hourly becomes a rate", async () => {
      const at = { lat: 47, lon: -4 };
      const { point, stored } = await compare(
        "route-gfs-biscay-16d-gust-rain-cloud.grb2",
        "0,1,8",
        at,
        61,
      );
      expect(await stored(60)).toBeGreaterThan(1);
      expect(point.rainMmH).toBeCloseTo((await stored(61)) - (await stored(60)), 4);
    });

    test("a 3-hour total is spread over its hours", async () => {
      const at = { lat: 48, lon: -5 };
      const { point, stored } = await compare("route-ecmwf-brittany-10d.grb2", "0,1,8", at, 15);
      expect(await stored(15)).toBeGreaterThan(0);
      expect(point.rainMmH).toBeCloseTo((await stored(15)) / 3, 4);
    });

    test("a 6-hour average loses the 3 hours that it repeats", async () => {
      const at = { lat: 40.25, lon: -74 };
      const name = "route-zygrib-gfs-us-east-bermuda-8d.grb.bz2";
      const { point, stored } = await compare(name, "2,71", at, 6);
      expect(point.cloudPercent).toBeCloseTo(2 * (await stored(6)) - (await stored(3)), 4);
    });
  });
});
