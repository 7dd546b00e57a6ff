import fc from "fast-check";

import { runJob } from "@/jobs/runner";
import { KNOTS_PER_MPS } from "@/units/measures";
import { corridorOutline, pointAlong, stretchAt } from "@/weather/greatCircle/corridor";
import { cutCorridor } from "@/weather/greatCircle/cutCorridor";
import { estimateCorridor } from "@/weather/greatCircle/estimate";
import { descriptionOf } from "@/weather/greatCircle/section";
import { gridOf, HOUR, RUN } from "@tests/support/grib";
import { corridors, forecastOfCut, windSource } from "@tests/support/passages";

const LAST_HOUR = 108;
const everyHours = (step, last) => Array.from({ length: last / step + 1 }, (_, at) => at * step);
const eastMps = (lat, lon, hour) =>
  8 * Math.sin((lon * Math.PI) / 30 + hour / 7) * Math.cos((lat * Math.PI) / 180) + hour / 20;
const biscay = {
  via: [
    { lat: 48, lon: -5 },
    { lat: 40, lon: -25 },
  ],
  halfWidthNm: 100,
};

let world, coast;
beforeAll(async () => {
  world = await windSource("world", { hours: everyHours(6, LAST_HOUR), eastMps });
  const grid = gridOf(44, -10, 52, 0, 0.25);
  coast = await windSource("coast", { grid, hours: everyHours(3, 24), eastMps: 30, process: 1 });
}, 60_000);

const requestOf = (more) => ({ corridor: biscay, models: ["world"], params: ["wind"], ...more });
const cut = (more) => runJob(cutCorridor(requestOf(more), [world, coast]));

/** Gives the first part of the value, or nothing. */
async function readerOf(file, quantity = "wind") {
  const forecast = await forecastOfCut(file);
  const sampler = await runJob(forecast.sampler(quantity, RUN, RUN + LAST_HOUR * HOUR));
  const out = new Float64Array(2);
  return ({ lat, lon }, hour) =>
    sampler.read(lat, lon, RUN + hour * HOUR, out) ? out[0] : undefined;
}

/** The places and times, on the edge, half way to it and on the track, that have no value. */
async function holesIn(file, corridor, quantity?) {
  const read = await readerOf(file, quantity);
  return [0, 1, 6, 17.5, 24, 25, 47, 71, 72, 73, 95, 100, LAST_HOUR].flatMap((hour) => {
    const timeMs = RUN + hour * HOUR;
    const { fromM, toM } = stretchAt(corridor, timeMs);
    return [
      ...corridorOutline(corridor, timeMs),
      ...corridorOutline({ ...corridor, halfWidthNm: corridor.halfWidthNm / 2 }, timeMs),
      ...[0, 0.3, 0.7, 1].map((share) => pointAlong(corridor, fromM + share * (toM - fromM))),
    ]
      .filter((point) => read(point, hour) === undefined)
      .slice(0, 1)
      .map((point) => ({ ...point, hour }));
  });
}

test("every point inside any corridor has wind, at steps and between them", async () => {
  const details = fc.record({
    resolution: fc.constantFrom(1, 2),
    step: fc.constantFrom(6, 12, 24),
  });
  const isWhole = async (corridor, detail) => {
    expect(await holesIn(await cut({ corridor, ...detail }), corridor)).toEqual([]);
  };
  await fc.assert(fc.asyncProperty(corridors, details, isWhole), {
    seed: 12,
    numRuns: 25,
    endOnFailure: true,
  });
}, 120_000);

test("a budget is never passed, and costs no days, parameters or water", async () => {
  let made = 0;
  const fits = async (corridor, maxBytes, outerPressure) => {
    const request = { corridor, maxBytes, outerPressure, params: ["wind", "pressure"] };
    const file = await cut(request).catch((error) => error);
    if (file instanceof Error) {
      expect(Number(/smallest file .* is (\d+) bytes/.exec(file.message)[1])).toBeGreaterThan(
        maxBytes,
      );
      return;
    }
    made++;
    expect(file.bytes.length).toBeLessThanOrEqual(maxBytes);
    expect(await holesIn(file, corridor)).toEqual([]);
    const wide = outerPressure ? { ...corridor, halfWidthNm: 600 } : corridor;
    expect(await holesIn(file, wide, "pressure")).toEqual([]);
  };
  const budgets = fc.integer({ min: 8, max: 70 }).map((hundreds) => hundreds * 100);
  await fc.assert(fc.asyncProperty(corridors, budgets, fc.boolean(), fits), {
    seed: 12,
    numRuns: 12,
    endOnFailure: true,
  });
  expect(made).toBeGreaterThan(6);
}, 120_000);

test("a budget coarsens the later days first, and says so", async () => {
  const { bytes } = await cut({});
  const { chosen } = await cut({ maxBytes: bytes.length - 1 });
  expect(chosen).toMatchObject({
    resolution: 1,
    stepHours: 6,
    later: { stepHours: 12 },
    days: 4.5,
  });
  expect(chosen.summary).toBe(
    "world at 1° every 6 h, out to 3 days. Then 1° every 12 h, out to 108 h. Wind within 0.25 m/s.",
  );
});

test("outside the corridor, and behind the boat, there is no data", async () => {
  const corridor = { ...biscay, departureMs: RUN, speedRangeKn: [6, 8] };
  const read = await readerOf(await cut({ corridor }));
  expect(read({ lat: 41, lon: -8 }, 48)).toBeUndefined();
  expect(read(biscay.via[0], 96)).toBeUndefined();
  const kept = await readerOf(await cut({ corridor: { ...corridor, keepsStart: true } }));
  expect(Math.abs(kept(biscay.via[0], 96) / KNOTS_PER_MPS - eastMps(48, -5, 96))).toBeLessThan(
    0.251,
  );
});

test.each([{}, { resolution: 1, step: 6 }, { maxBytes: 4000 }])(
  "a chain has the fine model where and while it has values: %j",
  async (more) => {
    const corridor = { ...biscay, departureMs: RUN, speedRangeKn: [0, 9] };
    const file = await cut({ corridor, models: ["world", "coast"], ...more });
    const read = await readerOf(file);
    expect(read(biscay.via[0], 10) / KNOTS_PER_MPS).toBeCloseTo(30, 1);
    expect(read(biscay.via[0], 25) / KNOTS_PER_MPS).toBeLessThan(10);
    expect(await holesIn(file, corridor)).toEqual([]);
    const [{ index }] = (await forecastOfCut(file)).files;
    expect(descriptionOf(index).models).toEqual(["coast", "world"]);
  },
);

test("says what the models cannot give", async () => {
  const estimate = (more) => runJob(estimateCorridor(requestOf(more), [world.model, coast.model]));
  const pacific = {
    ...biscay,
    via: [
      { lat: 0, lon: 170 },
      { lat: 5, lon: -170 },
    ],
  };
  await expect(estimate({ params: ["wind", "waves"] })).rejects.toThrow("no waves in world");
  await expect(estimate({ days: 9 })).rejects.toThrow("days up to 5");
  await expect(estimate({ models: ["coast"], corridor: pacific })).rejects.toThrow(
    "outside the area",
  );
  expect((await estimate({ models: ["coast"] })).chosen.shortfall).toBe(
    "Part of the corridor will have no wind.",
  );
  expect((await estimate({})).chosen.shortfall).toBeUndefined();
  expect(await estimate({ maxBytes: 1e9 })).toEqual(await estimate({}));
  expect((await estimate({ maxBytes: 3000 })).bytes).toBeLessThanOrEqual(3000);
  const { chosen } = await cut({ models: ["coast", "world"], corridor: pacific });
  expect(chosen.summary).toMatch("coast has nothing for this corridor");
});

test("the same request gives the same bytes", async () => {
  expect((await cut({})).bytes).toEqual((await cut({})).bytes);
});

test("a large run, of which only some rows are read, gives the right values", async () => {
  const grid = gridOf(-90, 0, 90, 359.5, 0.5);
  const large = await windSource("large", {
    grid: { ...grid, firstLat: 90, lastLat: -90, scanningMode: 0 },
    hours: [0],
    eastMps: (lat, lon) => lat / 2 + (lon % 7),
  });
  const read = await readerOf(await runJob(cutCorridor(requestOf({ models: ["large"] }), [large])));
  expect(read({ lat: 48, lon: -5 }, 0) / KNOTS_PER_MPS).toBeCloseTo(29, 2);
  expect(read({ lat: 40, lon: -24 }, 0) / KNOTS_PER_MPS).toBeCloseTo(20, 2);
});
