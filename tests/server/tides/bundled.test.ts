import { bundledStations } from "@/server/tides/bundled";
import { predictorOf } from "@/tides/engine/predictor";
import { DAY_MS, MINUTE_MS } from "@/units/measures";
import { tokenFor } from "@tests/support/account";
import { testBackend } from "@tests/support/backend";
import { corpusJson, describeCorpus } from "@tests/support/corpus";

const stations = bundledStations();

test("a server with no settings finds a station and predicts it", async () => {
  const backend = await testBackend();
  try {
    const token = await tokenFor(backend, "full@example.org", { full: true });
    const get = async (path) => (await backend.request(path, { token })).json();
    const [newlyn] = (await get("/tides?lat=50.1&lon=-5.54")).stations;
    expect(newlyn).toMatchObject({
      name: "Newlyn, United Kingdom",
      datum: "Lowest Astronomical Tide, estimated from the gauge",
    });
    const { values } = await get(`/tides/${newlyn.id}`);
    expect(Math.min(...values)).toBeGreaterThan(-0.1);
    expect(Math.max(...values)).toBeGreaterThan(5);
    expect(Math.max(...values)).toBeLessThan(6.2);
    expect((await get("/tides/9414290")).station.name).toMatch(/^San Francisco/);
  } finally {
    await backend.close();
  }
}, 60_000);

test("ids are unique, and the non-commercial gauges are left out", () => {
  expect(new Set(stations.map(({ id }) => id)).size).toBe(stations.length);
  expect(stations.filter(({ id }) => id.endsWith("-cmems"))).toEqual([]);
});

const dayAt = (station, day) =>
  predictorOf(station).events(Date.parse(day), Date.parse(day) + DAY_MS);

test("a ripple of 1 mm at Unalaska makes no tide of 39 cm at Eagle Bay", () => {
  const eagleBay = stations.find(({ id }) => id === "noaa-TWC2193");
  expect(dayAt(eagleBay, "2027-01-11T12:00Z")).toMatchObject([
    { kind: "high", value: expect.closeTo(1.67, 2) },
    { kind: "low", value: expect.closeTo(0.3, 2) },
  ]);
});

test("no station gives the same event twice running, also from one day to the next", () => {
  const twice = stations
    .filter((_, i) => i % 20 === 0)
    .filter((station) => {
      const events = ["2027-01-15", "2027-01-16"].flatMap((day) => dayAt(station, day));
      return events.some(({ kind }, i) => kind === events[i - 1]?.kind);
    });
  expect(twice.map(({ id }) => id)).toEqual([]);
});

describeCorpus("the server's own stations", () => {
  test.each(corpusJson("tides/expected.json").official)("match NOAA at $name", (known) => {
    const code = known.stationId.split("_")[0];
    const { events } = predictorOf(stations.find((station) => station.code === code));
    const slackMs = (known.formulaWorstMinutes + 2) * MINUTE_MS;
    for (const { time, kind, heightM, speedKn } of known.events) {
      const near = events(Date.parse(time) - slackMs, Date.parse(time) + slackMs);
      expect(near.map((event) => event.kind)).toEqual([kind]);
      expect(Math.abs(near[0].value - (heightM ?? speedKn))).toBeLessThanOrEqual(
        known.formulaWorstValue + (known.kind === "tide" ? 0.02 : 0.05),
      );
    }
  });
});
