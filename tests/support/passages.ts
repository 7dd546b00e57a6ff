import fc from "fast-check";
import { gunzipSync } from "fflate";

import { joinBytes } from "@/bytes/source";
import { travel } from "@/geo/sphere";
import { cutSourceOf } from "@/weather/cut/source";
import { Forecast } from "@/weather/forecast";
import { gridOf, HOUR, indexOf, message, RUN } from "@tests/support/grib";

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((each) => each / 10);

/** Passages anywhere, and often by 180°, the equator or a pole. */
export const corridors = fc
  .record({
    lat: fc.oneof(tenths(-89, 89), fc.constantFrom(0, 86, -84)),
    lon: fc.oneof(tenths(-180, 180), fc.constantFrom(179, -180, 0)),
    legs: fc.array(fc.tuple(tenths(0, 360), tenths(0, 900)), { minLength: 1, maxLength: 4 }),
    halfWidthNm: tenths(2, 250),
    boat: fc.option(fc.tuple(tenths(0, 8), tenths(0, 12), tenths(-12, 30), fc.boolean()), {
      freq: 3,
    }),
  })
  .map(({ lat, lon, legs, halfWidthNm, boat }) => {
    const via = [{ lat, lon }];
    for (const [courseDeg, nm] of legs) via.push(travel(via.at(-1), courseDeg, nm * 1852));
    if (!boat) return { via, halfWidthNm };
    const [slowKn, moreKn, hours, keepsStart] = boat;
    const departureMs = RUN + Math.round(hours * HOUR);
    return { via, halfWidthNm, departureMs, speedRangeKn: [slowKn, slowKn + moreKn], keepsStart };
  });

const WORLD = gridOf(-90, 0, 90, 359, 1);

/** A made-up run of wind and pressure. `eastMps` is a number or a function of place and hour. */
export async function windSource(id, { grid = WORLD, hours, eastMps, process = 96 }) {
  const messages = hours.flatMap((hour) => {
    const east = typeof eastMps === "function" ? (lat, lon) => eastMps(lat, lon, hour) : eastMps;
    const wind = { hour, grid, process, levelType: 103, level: 10 };
    return [
      message(east, { ...wind, code: [0, 2, 2] }),
      message((lat) => lat / 9, { ...wind, code: [0, 2, 3] }),
      message((lat) => 101_000 + 20 * lat, {
        hour,
        grid,
        process,
        code: [0, 3, 1],
        levelType: 101,
        precision: 1,
      }),
    ];
  });
  return cutSourceOf(await indexOf(joinBytes(messages)), id, id);
}

export async function forecastOfCut({ bytes }) {
  return new Forecast([{ id: "cut", name: "cut", index: await indexOf(gunzipSync(bytes)) }]);
}
