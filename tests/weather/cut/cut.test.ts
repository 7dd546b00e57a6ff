import fc from "fast-check";

import { joinBytes, memorySource } from "@/bytes/source";
import { bboxContains, bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { directionOf } from "@/geo/position";
import { runJob } from "@/jobs/runner";
import { cutFields } from "@/weather/cut/cut";
import { SizeGauge, spreadOrder } from "@/weather/cut/gauge";
import { bboxOfLattice, degreesAt, latticeOver } from "@/weather/cut/lattice";
import { planCut } from "@/weather/cut/plan";
import { PRODUCTS } from "@/weather/cut/products";
import { rowReader } from "@/weather/cut/rows";
import { cutSourceOf } from "@/weather/cut/source";
import { indexGrib } from "@/weather/grib/gribIndex";
import { writeGrib2 } from "@/weather/grib/writer";
import { corpusBytes, describeCorpus } from "@tests/support/corpus";

const WORLD = [-90, -180, 90, 180] as const;

test("a lattice covers its area, wherever that is", () => {
  const tenths = (min, max) => fc.integer({ min, max }).map((each) => each / 10 + 0.003);
  const spacings = fc.constantFrom(0.025, 0.1, 0.25, 2);
  const covers = (south, west, width, spacing) => {
    const box = bboxOfLattice(
      latticeOver(bboxFromSpan(south, west, south + 1, width), WORLD, spacing),
    );
    expect(bboxContains(box, { lat: south, lon: west })).toBe(true);
    expect(bboxContains(box, { lat: south + 1, lon: west + width })).toBe(true);
    expect(bboxWidthDeg(box)).toBeLessThan(width + 2 * spacing);
  };
  const cases = fc.property(
    tenths(-900, 880),
    tenths(-1800, 1799),
    tenths(0, 3500),
    spacings,
    covers,
  );
  fc.assert(cases, { seed: 1 });
});

test("a lattice stops at the model's edge, and goes round the world once", () => {
  const pacific = [-10, 170, 10, -170] as const;
  expect(bboxOfLattice(latticeOver([0, -175, 20, -100], pacific, 1))).toEqual([0, -175, 10, -170]);
  expect(bboxOfLattice(latticeOver([0, 100, 20, -175], pacific, 1))).toEqual([0, 170, 10, -175]);
  expect(latticeOver([0, 0, 5, 5], pacific, 1)).toBeUndefined();
  expect(latticeOver(WORLD, WORLD, 0.25)).toMatchObject({ columns: 1440, rows: 721 });
});

test("steps are gauged from both ends and the middles, and each is cut once", () => {
  expect([1, 2, 6].map(spreadOrder)).toEqual([[0], [0, 1], [0, 5, 2, 1, 3, 4]]);
  expect(spreadOrder(200).sort((a, b) => a - b)).toEqual([...Array(200).keys()]);
});

describeCorpus("real forecasts", () => {
  const open = async (bytes) => cutSourceOf(await runJob(indexGrib(memorySource(bytes))), "a");

  test.each([
    ["route-saildocs-gfs-north-atlantic-4d-waves.grb", 0.95],
    ["route-gfs-transatlantic-9d.grb", 0.9],
    ["route-zygrib-gfs-west-med-8d.grb", 0.75],
    ["route-ecmwf-brittany-10d.grb2", 0.75],
  ])("the gauge never overstates %s, and five steps give %d of it", async (name, share) => {
    const source = await open(corpusBytes(`grib/${name}`));
    const { bbox, params, resolutions, steps } = source.model;
    const choice = { model: "a", bbox, params, resolution: resolutions[0], step: steps[0] };
    const plan = planCut(choice, source.model);
    const gauge = new SizeGauge(source, plan);
    const guesses = [];
    let total = 0;
    for (const at of spreadOrder(plan.steps.length)) {
      for (const quantity of plan.quantities) {
        const [before, part] = [total, { quantities: [quantity], steps: [plan.steps[at]] }];
        await runJob(
          cutFields(source, part, function* (field) {
            total += writeGrib2(field).length;
            yield;
          }),
        );
        gauge.measure(quantity, at, total - before);
      }
      guesses.push(gauge.leastBytes());
    }
    expect([Math.max(...guesses), guesses.at(-1)]).toEqual([total, total]);
    expect(guesses[4] / total).toBeGreaterThan(share);
  });

  test.each([
    "route-saildocs-gfs-north-atlantic-4d-waves.grb",
    "gfs-1deg-wind-simple.grib2",
    "route-gfs-biscay-16d-gust-rain-cloud.grb2",
  ])("rows copied from the points of %s are those that sampling gives", async (name) => {
    const { forecast, model } = await open(corpusBytes(`grib/${name}`));
    const timeMs = Date.parse(model.from);
    const lattice = latticeOver(model.bbox, model.bbox, model.resolutions.slice(0, 2).at(-1));
    const mask = Uint8Array.from({ length: lattice.columns }, (_, at) => at % 7);
    let copies = 0;
    for (const quantity of model.layers) {
      const sampler = await runJob(forecast.sampler(quantity, timeMs, timeMs));
      const read = jest.fn(sampler.read);
      const copied = rowReader({ ...sampler, read }, lattice, timeMs);
      const sampled = rowReader({ ...sampler, stepAt: undefined }, lattice, timeMs);
      const parts = PRODUCTS[quantity].length > 1 ? ["xs", "ys"] : ["xs"];
      for (const at of [0, 1, lattice.rows >> 1, lattice.rows - 1]) {
        const [a, b] = [copied(at, mask), sampled(at, mask)];
        for (const part of parts) expect(a[part].join()).toBe(b[part].join());
      }
      if (read.mock.calls.length === 0) copies++;
    }
    expect(copies).toBeGreaterThan(0);
  });

  test("a file of wind speed with no direction offers nothing", async () => {
    const bytes = corpusBytes("grib/gfswave-arctic-polar-stereo-jpeg2000.grib2");
    await expect(open(bytes)).rejects.toThrow("no weather that can be offered");
  });

  test.each([
    "route-gfs-biscay-16d-gust-rain-cloud.grb2",
    "route-saildocs-gfs-north-atlantic-4d-waves.grb",
    "route-ecmwf-brittany-10d.grb2",
    "saildocs-gfs-pacific-antimeridian.grb",
    "nam-lambert-multifield.grib2",
    "current-rtofs-atlantic-3d.grb",
    "ecmwf-waves-reduced-latlon.grib2",
    "mfwam-swell-ccsds-bitmap.grib2",
  ])("a cut of %s reads as its source does", async (name) => {
    const source = await open(corpusBytes(`grib/${name}`));
    const { model } = source;
    const choice = {
      resolution: model.resolutions.at(model.bbox[2] - model.bbox[0] > 90 ? -1 : -3) ?? 2,
      step: model.steps[0],
      days: 1,
    };
    const plan = planCut({ ...model, ...choice, model: "a" }, model);
    const messages = [];
    await runJob(
      cutFields(source, plan, function* (field) {
        messages.push(writeGrib2(field));
      }),
    );
    const cut = await open(joinBytes(messages));
    expect(cut.model).toMatchObject({ name: model.name, run: model.run });

    const { lattice, timeMs, sinceMs } = plan.steps.at(-1);
    const [right, found] = [new Float64Array(2), new Float64Array(2)];
    let compared = 0;
    for (const quantity of plan.quantities) {
      const atMs = quantity === "precipitation" ? (sinceMs + timeMs) / 2 : timeMs;
      const before = await runJob(source.forecast.sampler(quantity, atMs, atMs));
      const after = await runJob(cut.forecast.sampler(quantity, atMs, atMs));
      for (let at = 0; at < lattice.rows * lattice.columns; at += 37) {
        const lat = degreesAt(lattice, lattice.firstRow + Math.floor(at / lattice.columns));
        const lon = degreesAt(lattice, lattice.firstColumn + (at % lattice.columns));
        const isPresent = before.read(lat, lon, atMs, right);
        expect([quantity, after.read(lat, lon, atMs, found)]).toEqual([quantity, isPresent]);
        for (const { takes, perUnit = 1, precision } of isPresent ? PRODUCTS[quantity] : []) {
          const taken = ([x, y]) => (takes === "direction" ? directionOf(x, y) : takes ? y : x);
          const miss = Math.abs(taken(right) - taken(found)) / perUnit;
          expect(Math.min(miss, Math.abs(360 - miss))).toBeLessThan(precision * 0.51);
          compared++;
        }
      }
    }
    expect(compared).toBeGreaterThan(0);
  });
});
