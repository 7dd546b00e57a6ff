import fc from "fast-check";

import { joinBytes } from "@/bytes/source";
import { summariseGrib } from "@/weather/grib/summary";
import {
  corridorOf,
  readCorridorSection,
  writeCorridorSection,
} from "@/weather/greatCircle/section";
import { forecastOf, gridOf, indexOf, message, pointOf, RUN } from "@tests/support/grib";

const corridor = {
  via: [
    { lat: 48.3, lon: -4.8 },
    { lat: -38.5, lon: 178.6 },
  ],
  halfWidthNm: 150,
  departureMs: RUN + 1234,
  speedRangeKn: [3, 9.5],
  keepsStart: true,
};
const models = ["Météo AROME", "GFS"];
const full = writeCorridorSection({ corridor, models });

/** A window that moves a degree east every 6 hours, with nothing north of 46°. */
const step = (value, hour, stepDeg, rest = {}) =>
  message((lat) => (lat > 46 ? NaN : value), {
    hour,
    grid: gridOf(40, hour / 6, 50, 10 + hour / 6, stepDeg),
    local: writeCorridorSection(),
    packing: "ccsds",
    ...rest,
  });
const heightAt = async (forecast, hour, lat = 44, lon = 9) =>
  (await pointOf(forecast, lat, lon, hour)).waveHeightM;

test("the file names its corridor and models, under centre 255", async () => {
  const index = await indexOf(
    joinBytes([step(1, 0, 1, { local: full, centre: 85 }), step(1, 6, 1)]),
  );
  expect(corridorOf(index)).toEqual(corridor);
  expect(index.fields[0].centre).toBe(255);
  expect(summariseGrib(index)).toMatchObject({
    model: "Météo AROME + GFS",
    isGreatCircle: true,
    isSample: false,
  });
});

test("a cut of the sample stays a sample, and a vendor's local section means nothing", async () => {
  const summary = async (local) => summariseGrib(await indexOf(step(1, 0, 1, { local })));
  expect(await summary(writeCorridorSection({ isSample: true }))).toMatchObject({
    isSample: true,
    isGreatCircle: true,
  });
  expect((await summary(new TextEncoder().encode("Great Circle"))).isGreatCircle).toBe(false);
});

test("a section with a flag of a later layout gives no corridor", () => {
  const flagged = (flag) => {
    const local = full.slice();
    local[12] += flag;
    // Its check stays right.
    local[local.length - 2] += flag * (local.length - 14);
    local[local.length - 1] += flag;
    return readCorridorSection(local);
  };
  expect(flagged(-4).corridor.halfWidthNm).toBe(150);
  expect(flagged(8)).toBeUndefined();
});

test("a damaged section gives no corridor, and the values still read", () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 12, max: full.length - 1 }),
      fc.nat(255),
      async (at, flip) => {
        const local = flip
          ? full.map((byte, i) => (i === at ? byte ^ flip : byte))
          : full.slice(0, at);
        expect(readCorridorSection(local)).toBeUndefined();
        const forecast = await forecastOf([step(2, 0, 1, { local })]);
        expect(await heightAt(forecast, 0)).toBe(2);
      },
    ),
    { seed: 12 },
  ));

test("models hand over with no gap in time, and outside is no data", async () => {
  const fine = { process: 1, runTimeMs: RUN - 3 * 3_600_000 };
  const hours = [0, 6, 12, 18, 24, 30, 36];
  const forecast = await forecastOf(
    hours.map((hour) =>
      hour === 12 || hour === 18 ? step(4, hour, 0.25, fine) : step(2, hour, hour > 24 ? 1 : 0.5),
    ),
  );
  const heights = await Promise.all([3, 9, 15, 21, 27, 33].map((hour) => heightAt(forecast, hour)));
  expect(heights).toEqual([2, 3, 4, 3, 2, 2]);
  expect(await heightAt(forecast, 9, 48)).toBeNull();
  expect(await heightAt(forecast, 33, 44, 2)).toBeNull();
});

test("a coarse outer field answers only beyond the corridor", async () => {
  const outer = (hour) => step(9, hour, 2, { grid: gridOf(20, -20 + hour / 3, 60, 30, 2) });
  const inner = [0, 6, 12, 18, 24].map((hour) => step(1, hour, hour > 6 ? 1 : 0.5));
  const forecast = await forecastOf([outer(0), outer(12), outer(24), ...inner]);
  for (let hour = 0; hour <= 24; hour += 3) {
    expect([await heightAt(forecast, hour), await heightAt(forecast, hour, 30)]).toEqual([1, 9]);
  }
});
