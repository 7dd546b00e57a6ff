import { InputError } from "@/bytes/errors";
import { distanceM } from "@/geo/sphere";
import { box, HOUR, landOf, northerly, polar, route } from "./requests";

const NM = 60.04;

/** A source whose value is `valueAt(hours, lat, lon)`: one number, two, or null for no data. */
const field = (valueAt) => ({
  timeRange: [0, 72 * HOUR],
  *sampler() {
    return {
      read(lat, lon, timeMs, out) {
        const value = valueAt(timeMs / HOUR, lat, lon);
        if (value) out.set(value);
        return value !== null;
      },
    };
  },
});

/** A hundred places along each leg. */
const along = (points) =>
  points.slice(1).flatMap((to, i) =>
    Array.from({ length: 100 }, (_, n) => {
      const mix = (key) => points[i][key] + ((to[key] - points[i][key]) * n) / 100;
      return { lat: mix("lat"), lon: mix("lon"), hours: mix("timeMs") / HOUR };
    }),
  );

describe("in a current", () => {
  const sixKnots = {
    ...polar,
    twsBins: [1, 60],
    twaBins: [0, 180],
    speeds: [
      [6, 6],
      [6, 6],
    ],
  };

  test.each([
    ["fair", [2, 0], 8],
    ["foul", [-2, 0], 4],
    ["cross", [0, 3], Math.sqrt(36 - 9)],
    ["slanting", [1, -2], 1 + Math.sqrt(36 - 4)],
  ])("a boat of 6 knots makes what the triangle gives: %s", async (_, set, knots) => {
    const { etaMs } = await route({ polar: sixKnots, current: field(() => set) });
    expect(Math.abs(etaMs / HOUR / (NM / knots) - 1)).toBeLessThan(0.002);
  });

  test("the sails feel the wind over the water", async () => {
    // 10 knots over the ground and 2 of current against it are 12 over the water.
    const changes = { wind: northerly(() => 10), current: field(() => [0, 2]) };
    const { etaMs, points } = await route({ ...changes, to: { lat: 1, lon: 0 } });
    expect(points[0].leg.twsKn).toBeCloseTo(12, 6);
    expect(Math.abs(points[0].leg.twaDeg)).toBeCloseTo(40, 6);
    expect(etaMs / HOUR).toBeCloseTo(NM / (2 + 6.4 * Math.cos((40 * Math.PI) / 180)), 1);
  });

  test("the water is still where the file has no current", async () => {
    const current = field((hours, lat, lon) => (lon < 0.5 ? [2, 0] : null));
    const { etaMs } = await route({ polar: sixKnots, current, stepMin: 10 });
    expect(Math.abs(etaMs / HOUR / (NM / 16 + NM / 12) - 1)).toBeLessThan(0.005);
  });

  test("a becalmed boat drifts", async () => {
    const { points } = await route({ wind: field(() => [0.5, 0]), current: field(() => [0.5, 0]) });
    expect(points.at(-1).lon * NM).toBeCloseTo(36, 0);
  });
});

describe("within limits", () => {
  const fromCentre = (lat, lon) => Math.hypot(lat, lon - 0.5);
  const storm = (hours, lat, lon) => Math.max(12, 40 - 100 * fromCentre(lat, lon));

  test("the polar percentage scales the time", async () => {
    const { etaMs } = await route({ constraints: { polarPercent: 80 } });
    expect(etaMs / HOUR).toBeCloseTo(NM / 7.9 / 0.8, 2);
  });

  test.each([
    { wind: northerly(storm), constraints: { maxWindKn: 20 } },
    { gust: field((...at) => [storm(...at)]), constraints: { maxGustKn: 20 } },
    { waves: field((...at) => [storm(...at) / 10]), constraints: { maxWaveM: 2 } },
  ])("it goes round weather over $constraints", async (changes) => {
    const { state, points, warnings } = await route(changes);
    expect([state, warnings]).toEqual(["done", []]);
    const closest = Math.min(...along(points).map(({ lat, lon }) => fromCentre(lat, lon)));
    expect(closest).toBeGreaterThan(0.198);
    expect(closest).toBeLessThan(0.23);
  });

  test("it waits for a gale across the way to pass", async () => {
    const wind = northerly((hours, lat, lon) => (hours < 10 && lon > 0.4 ? 40 : 12));
    const { etaMs } = await route({ wind, constraints: { maxWindKn: 25 } });
    expect(etaMs / HOUR).toBeCloseTo(10 + (0.6 * NM) / 7.9, 0);
  });

  test("a limit that closes every way is named, and no other", async () => {
    const waves = field((hours, lat, lon) => [lon > 0.5 ? 5 : 1]);
    const result = await route({ waves, constraints: { maxWaveM: 3, maxWindKn: 30 } });
    expect(result).toMatchObject({ state: "failed", outcome: "overLimit", etaMs: null });
    expect(result.reason).toMatch(/keeps to the wave limit\. The best route stops 30 nm short/);
  });

  test("a start that is over a limit says so", async () => {
    const { reason } = await route({ constraints: { maxWindKn: 10 } });
    expect(reason).toMatch(/at the start is over the wind limit/);
  });

  test("a short forecast is not blamed on a limit", async () => {
    const changes = { wind: northerly(storm, 4), constraints: { maxWindKn: 20 } };
    expect((await route(changes)).outcome).toBe("forecastEnded");
  });

  test("a limit with no data is not passed over in silence", async () => {
    const { warnings } = await route({ constraints: { maxWaveM: 2 } });
    expect(warnings).toEqual([expect.stringMatching(/wave limit was not checked/)]);
  });

  test.each([{ maxWindKn: NaN }, { offLandM: -1 }, { polarPercent: 0 }])(
    "%j is refused",
    (constraints) => expect(route({ constraints })).rejects.toThrow(InputError),
  );
});

describe("off land", () => {
  const offBox = ({ lat, lon }, [[west, south], , [east, north]]) =>
    distanceM(
      { lat, lon },
      { lat: Math.min(north, Math.max(south, lat)), lon: Math.min(east, Math.max(west, lon)) },
    );

  test.each([0, 55])("the distance is kept, except by a start at a quay (%i° N)", async (lat) => {
    const from = { lat, lon: 0 };
    const quay = box(-0.2, lat - 0.2, -0.001, lat + 0.2);
    const island = box(0.45, lat - 0.1, 0.55, lat + 0.1);
    const { state, points } = await route({
      from,
      to: { lat, lon: 1 },
      land: landOf([quay], [island]),
      constraints: { offLandM: 3000 },
    });
    expect(state).toBe("done");
    const away = along(points).filter((at) => distanceM(at, from) > 9000);
    const closest = Math.min(...away.flatMap((at) => [offBox(at, island), offBox(at, quay)]));
    expect(closest).toBeGreaterThan(2990);
    expect(closest).toBeLessThan(3500);
  });

  test("a strait that is too narrow is blamed on the distance", async () => {
    const land = landOf([box(0.5, -30, 0.52, -0.02)], [box(0.5, 0.02, 0.52, 30)]);
    const wind = northerly(() => 12, 16);
    expect((await route({ land, wind, constraints: { offLandM: 1500 } })).state).toBe("done");
    const { outcome, reason } = await route({ land, wind, constraints: { offLandM: 3000 } });
    expect(outcome).toBe("overLimit");
    expect(reason).toMatch(/distance off land/);
  });
});
