import { GENERIC_POLARS } from "@/boat/polar/generic";
import { speedFunction } from "@/boat/polar/speed";
import { distanceM } from "@/geo/sphere";
import { simulationModule } from "@/server/simulation/module";
import { sail } from "@/server/simulation/sailing";
import { voyages } from "@/server/simulation/voyages";
import { testBackend } from "@tests/support/backend";

describe("in a northerly of 10 kn", () => {
  const wind = { read: (lat, lon, timeMs, out) => (out.set([0, -10]), timeMs <= 7_200_000) };
  const from = { lat: 0, lon: 0, timeMs: 0, helm: { by: "wind", deg: -90 } };
  const speeds = speedFunction(GENERIC_POLARS[0]);

  test("an hour on port tack makes the polar's 6 miles east", () => {
    const { voyage } = sail(from, 3_600_000, speeds, { wind, land: [] });
    expect(voyage.headingDeg).toBeCloseTo(90);
    expect(distanceM(from, voyage)).toBeCloseTo(6 * 1852, 0);
  });

  test("a spit stops the boat, which can then sail away", () => {
    const sea = { wind, land: [{ rings: [[0.05, -1, 0.051, -1, 0.051, 1, 0.05, 1]] }] };
    const { voyage, ...stop } = sail(from, 3_600_000, speeds, sea);
    expect(stop).toMatchObject({ stoppedBy: "land", sogKn: 0 });
    expect(voyage.lon).toBeCloseTo(0.05, 3);
    const away = sail({ ...voyage, helm: { by: "heading", deg: 270 } }, 60_000, speeds, sea);
    expect(away).toMatchObject({ stoppedBy: null, sogKn: 6 });
  });

  test("it stops when the forecast does", () => {
    const sailed = sail(from, 9_000_000, speeds, { wind, land: [] });
    expect(sailed).toMatchObject({ stoppedBy: "forecast", voyage: { timeMs: 7_200_000 } });
  });
});

describe("the API", () => {
  let backend;
  beforeAll(
    async () => void (backend = await testBackend({ modules: [simulationModule] })),
    90_000,
  );
  afterAll(() => backend?.close());
  const start = { polarId: GENERIC_POLARS[1].id, lat: 52, lon: -20, speedFactor: 60 };
  const call = async (path, body?) => (await backend.request(`/sim/${path}`, { body })).json();
  const leave = (ms) => backend.db.update(voyages).set({ seenAt: new Date(Date.now() - ms) });

  test("calls at once sail no second twice, and lose no order", async () => {
    const { id, time } = await call("start", start);
    const beganMs = Date.now() - 5000;
    await leave(5000);
    const helm = { by: "heading", deg: 200 };
    await Promise.all([call(id), call(`${id}/steer`, { helm }), call(id), call(id), call(id)]);
    const last = await call(id);
    const sailedMs = (Date.parse(last.time) - Date.parse(time)) / start.speedFactor;
    expect([last.helm, sailedMs >= 5000, sailedMs <= Date.now() - beganMs]).toEqual([
      helm,
      true,
      true,
    ]);
    await backend.db.delete(voyages);
  });

  test("a voyage sails behind its secret, pauses when left, and ends", async () => {
    const { id, ...first } = await call("start", start);
    expect(JSON.stringify([await backend.db.select().from(voyages), backend.logs])).not.toContain(
      id,
    );
    await leave(3000);
    const later = await call(id);
    const hours = (Date.parse(later.time) - Date.parse(first.time)) / 3_600_000;
    expect(hours).toBeGreaterThanOrEqual(0.05);
    expect(distanceM(first, later) / 1852 / hours / later.sog).toBeCloseTo(1, 1);

    await leave(60_000);
    expect(await call(id)).toMatchObject({
      state: "paused",
      sog: 0,
      lat: later.lat,
      time: later.time,
    });
    expect((await call(`${id}/steer`, { helm: { by: "heading", deg: 200 } })).cog).toBe(200);
    expect((await call(`${id}/pause`, { paused: false })).state).toBe("running");
    await backend.request(`/sim/${id}`, { method: "DELETE" });
    expect((await backend.request(`/sim/${id}`)).status).toBe(404);
  }, 60_000);

  test.each([
    [{ lat: 47, lon: 2 }, /on land/],
    [{ lat: -40, lon: -20 }, /no wind forecast/],
    [{ polarId: "mine" }, /^polarId/],
    [{ speedFactor: 601 }, /^speedFactor/],
  ])("a start with %j is refused", async (change, words) => {
    expect((await call("start", { ...start, ...change })).error).toMatch(words);
  });
});
