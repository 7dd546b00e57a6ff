import fc from "fast-check";
import { InputError } from "@/bytes/errors";
import { distanceM } from "@/geo/sphere";
import { JobCancelled } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import { findRoute } from "@/routing/engine/findRoute";
import { geoJsonLand } from "@/routing/engine/land/geoJson";
import { crossesLand, replayHours } from "./replay";
import { box, HOUR, landOf, northerly, polar, requestWith, route } from "./requests";

describe("in open water", () => {
  test("a reach ends on the destination and never passes it", async () => {
    const { state, reason, etaMs, points, isochrones } = await route();
    expect([state, reason]).toEqual(["done", null]);
    expect(etaMs / HOUR).toBeCloseTo(60.04 / 7.9, 2);
    expect(points.at(-1)).toEqual({ lat: 0, lon: 1, timeMs: etaMs, leg: null });
    expect(Math.max(...points.map((point) => point.lon))).toBe(1);
    expect(points[0].leg).toMatchObject({ courseDeg: 90, twsKn: 12, twaDeg: -90 });
    expect(isochrones.map((line) => line.timeMs / HOUR)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test("a beat is sailed on headings of the fan, outside the no-go angle", async () => {
    const { etaMs, points } = await route({ to: { lat: 1, lon: 0 } });
    expect(etaMs / HOUR).toBeCloseTo(60.04 / (6.4 * Math.cos((40 * Math.PI) / 180)), 1);
    expect(points.slice(0, -3).filter(({ leg }) => leg.courseDeg % 5 !== 0)).toEqual([]);
    expect(points.slice(0, -1).filter(({ leg }) => Math.abs(leg.twaDeg) < 35)).toEqual([]);
  });

  test.each([1, -1])("180° is crossed like any meridian (%i)", async (way) => {
    const ends = { from: { lat: 0, lon: 179.5 * way }, to: { lat: 0, lon: -179.5 * way } };
    expect((await route(ends)).etaMs / HOUR).toBeCloseTo(60.04 / 7.9, 2);
    const islands = [box(179.9, -0.2, 180, 0.2), box(-180, -0.2, -179.9, 0.2)];
    const { state, points } = await route({ ...ends, land: landOf(...islands.map((i) => [i])) });
    expect(state).toBe("done");
    const unwrapped = points.map(({ lat, lon }) => ({ lat, lon: lon < 0 ? lon + 180 : lon - 180 }));
    expect(crossesLand(unwrapped, [box(-0.1, -0.2, 0.1, 0.2)])).toBe(false);
  });

  test.each([1, 1440])("a step of %i minutes gives the same time", async (stepMin) => {
    expect((await route({ stepMin })).etaMs / HOUR).toBeCloseTo(60.04 / 7.9, 2);
  });

  test("a passage of 200 m arrives", async () => {
    expect((await route({ to: { lat: 0.0018, lon: 0 } })).etaMs / 1000).toBeCloseTo(79.4, -1);
  });

  test("wind is asked for a window at a time", async () => {
    const wind = northerly(() => 12);
    expect((await route({ wind, to: { lat: 0, lon: 8 } })).state).toBe("done");
    expect(Math.max(...wind.windows)).toBeLessThanOrEqual(12 * HOUR);
  });

  test("it reports progress and can be cancelled", async () => {
    const stop = new AbortController();
    const job = findRoute(requestWith({ to: { lat: 0, lon: 8 }, stepMin: 5 }));
    const run = runJob(job, { signal: stop.signal, onProgress: () => stop.abort() });
    await expect(run).rejects.toThrow(JobCancelled);
  });
});

describe("in awkward wind", () => {
  test("one knot is enough", async () => {
    const { etaMs } = await route({ wind: northerly(() => 1) });
    expect(etaMs / HOUR).toBeCloseTo(60.04 / (4.2 / 4), 1);
  });

  test("the boat waits out a flat calm", async () => {
    const { etaMs, points } = await route({ wind: northerly((hours) => (hours < 5 ? 0 : 12)) });
    expect(etaMs / HOUR).toBeCloseTo(5 + 60.04 / 7.9, 1);
    expect(points[0].leg.speedKn).toBe(0);
  });

  test("a calm that lasts is the end of the forecast, also beside land", async () => {
    const land = landOf([box(-1, 0.001, 2, 1)]);
    expect((await route({ wind: northerly(() => 0), land })).outcome).toBe("forecastEnded");
  });

  test("wind above the polar uses its last column", async () => {
    const { etaMs } = await route({ wind: northerly(() => 55) });
    expect(etaMs).toBe((await route({ wind: northerly(() => 30) })).etaMs);
    expect(etaMs / HOUR).toBeCloseTo(60.04 / 9.3, 1);
  });

  test("a column of zeros holds the boat until the wind changes", async () => {
    const speeds = polar.speeds.map((row) => [...row.slice(0, -1), 0]);
    const wind = northerly((hours) => (hours < 3 ? 40 : 12));
    const { etaMs } = await route({ polar: { ...polar, speeds }, wind });
    expect(etaMs / HOUR).toBeCloseTo(3 + 60.04 / 7.9, 1);
  });
});

describe("round land", () => {
  test("no leg jumps a thin island, and isochrones break at it", async () => {
    const island = box(0.5, -0.3, 0.5005, 0.3);
    const { state, points, isochrones, avoided } = await route({ land: landOf([island]) });
    expect([state, avoided]).toEqual(["done", ["test land"]]);
    expect(crossesLand(points, [island])).toBe(false);
    for (const line of isochrones.flatMap((isochrone) => isochrone.lines)) {
      const along = Array.from({ length: line.length / 2 }, (_, i) => ({
        lon: line[2 * i],
        lat: line[2 * i + 1],
      }));
      expect(crossesLand(along, [island])).toBe(false);
    }
  });

  test("it leaves a bay that opens away from the destination", async () => {
    const walls = [
      box(-0.5, 0.1, 0.2, 0.12),
      box(-0.5, -0.12, 0.2, -0.1),
      box(0.18, -0.12, 0.2, 0.12),
    ];
    const { etaMs, points } = await route({ land: landOf(...walls.map((wall) => [wall])) });
    expect(crossesLand(points, walls)).toBe(false);
    expect(etaMs / HOUR).toBeLessThan(15.9);
  });

  test("it leaves a dock that is too small for a leg of half a minute", async () => {
    // 66 m wide, with a pier 33 m off its mouth.
    const walls = [box(-4, 3, 4, 4), box(-4, -4, 4, -3), box(-4, -4, -3, 4), box(7, -6, 8, 6)].map(
      (wall) => wall.map((corner) => corner.map((each) => each / 10_000)),
    );
    const land = landOf(...walls.map((wall) => [wall]));
    const { outcome, points } = await route({ land, to: { lat: 0, lon: 0.005 } });
    expect(outcome).toBe("arrived");
    expect(crossesLand(points, walls)).toBe(false);
  });

  test("the seam where a tile was cut from the coast is no wall", async () => {
    // Two headlands clipped at 0.5° E, in one ring that runs to and fro across the strait.
    const ring = [
      [0.5, -9],
      [0.4, -9],
      [0.4, -0.1],
      [0.5, -0.1],
      [0.5, 0.1],
      [0.4, 0.1],
      [0.4, 9],
      [0.5, 9],
    ];
    expect((await route({ land: landOf([ring]) })).etaMs / HOUR).toBeCloseTo(60.04 / 7.9, 2);
    const behind = await route({
      land: landOf([ring]),
      from: { lat: 1, lon: 1 },
      to: { lat: 1, lon: 0 },
    });
    expect(crossesLand(behind.points, [box(0.4, 0.1, 0.5, 9)])).toBe(false);
  });

  test("it finds the one narrow gap in a long wall", async () => {
    const walls = [box(0.5, -9, 0.52, 0.2), box(0.5, 0.21, 0.52, 9)];
    const { etaMs, points } = await route({ land: landOf(...walls.map((wall) => [wall])) });
    expect(crossesLand(points, walls)).toBe(false);
    expect(etaMs / HOUR).toBeCloseTo(8.3, 0);
  });

  test("scattered islands are never crossed and the time can be sailed", async () => {
    const place = fc.tuple(fc.integer({ min: 10, max: 85 }), fc.integer({ min: -30, max: 25 }));
    const property = fc.asyncProperty(
      fc.array(place, { minLength: 5, maxLength: 25 }),
      async (places) => {
        const islands = places.map(([x, y]) =>
          box(x / 100, 55 + y / 100, x / 100 + 0.03, 55.06 + y / 100),
        );
        const wind = northerly((hours, lat) => 8 + hours + 5 * (lat - 55));
        const ends = { from: { lat: 55, lon: 0 }, to: { lat: 55, lon: 1 } };
        const { etaMs, points } = await route({
          ...ends,
          wind,
          land: landOf(...islands.map((i) => [i])),
        });
        expect(crossesLand(points, islands)).toBe(false);
        expect(replayHours(points, polar, wind.whole)).toBeCloseTo(etaMs / HOUR, 1);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 8 });
  });
});

describe("stopping short", () => {
  test.each([
    ["startOnLand", { land: landOf([box(-0.1, -0.1, 0.1, 0.1)]) }, /start is on land/],
    ["destinationOnLand", { land: landOf([box(0.9, -0.1, 1.1, 0.1)]) }, /destination is on land/],
    ["noForecast", { departureMs: -HOUR }, /covers the departure time/],
    ["noForecast", { departureMs: 72 * HOUR }, /covers the departure time/],
    ["noForecast", { wind: northerly(() => null) }, /covers the start/],
    ["noForecast", { wind: { timeRange: null } }, /has wind/],
  ])("%s is said before any search", async (outcome, changes, words) => {
    const result = await route(changes);
    expect(result).toMatchObject({
      state: "failed",
      outcome,
      etaMs: null,
      points: [],
      isochrones: [],
    });
    expect(result.reason).toMatch(words);
  });

  test("the end of the forecast is not blamed on land", async () => {
    const land = landOf([box(-1, 0.01, 2, 1)]);
    const result = await route({ wind: northerly(() => 12, 4), land });
    expect(result).toMatchObject({ state: "failed", outcome: "forecastEnded", etaMs: null });
    expect(result.reason).toBe(
      "The forecast ends at 1970-01-01 04:00 UTC. The best route stops 28 nm short.",
    );
    expect(result.points.at(-1).timeMs).toBe(4 * HOUR);
  });

  test("a run is capped at ten days", async () => {
    const result = await route({ wind: northerly(() => 12, 400), to: { lat: 0, lon: 60 } });
    expect(result).toMatchObject({ outcome: "timeCap", etaMs: null });
    expect(result.points.at(-1).timeMs).toBe(240 * HOUR);
  });

  test("a destination outside the forecast says so", async () => {
    const result = await route({ wind: northerly((hours, lat, lon) => (lon < 0.6 ? 12 : null)) });
    expect(result.outcome).toBe("leftForecast");
    expect(result.points.at(-1).lon).toBeCloseTo(0.59, 1);
  });

  test("there is no way out of a lake", async () => {
    const result = await route({
      land: landOf([box(-0.5, -0.5, 0.5, 0.5), box(-0.1, -0.1, 0.1, 0.1)]),
    });
    expect(result.outcome).toBe("noWay");
    expect(distanceM(result.points.at(-1), { lat: 0, lon: 0.1 })).toBeLessThan(2000);
  });

  test.each([
    { stepMin: 0 },
    { departureMs: NaN },
    { to: { lat: 0, lon: 360 } },
    { to: { lat: 89, lon: 0 } },
  ])("%j is refused", (changes) => expect(route(changes)).rejects.toThrow(InputError));

  test.each([
    "",
    "{}",
    "null",
    '{"type":"Polygon"}',
    '{"type":"LineString","coordinates":[[500000,1],[1,1]]}',
  ])("%j is refused as land", (text) =>
    expect(() => geoJsonLand("land", text)).toThrow(InputError),
  );
});
