import fc from "fast-check";
import { createFormatters } from "@/units/format";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/units/measures";
import { fromUnit, NAUTICAL_UNITS } from "@/units/preferences";

const format = createFormatters();
const using = (changes) => createFormatters({ ...NAUTICAL_UNITS, ...changes });

afterEach(() => jest.restoreAllMocks());

test("missing data is a dash in every formatter", () => {
  // These two give an axis its units and its days, not text.
  const { units, days, ...all } = format;
  for (const formatter of Object.values<any>(all)) {
    expect([formatter(undefined), formatter(null)]).toEqual(["–", "–"]);
  }
  expect([format.depth(NaN), format.duration(Infinity), format.time(1e20)]).toEqual([
    "–",
    "–",
    "–",
  ]);
  expect(format.position({ lat: 50, lon: NaN })).toBe("–");
});

test.each([
  [{}, "speed", 0, "0.0 kn"],
  [{ speed: "kmh" }, "speed", 10, "18.5 km/h"],
  [{ speed: "mph" }, "speed", 100, "115.1 mph"],
  [{ speed: "mph" }, "windSpeed", 20, "20.0 kn"],
  [{ wind: "mps" }, "windSpeed", 20, "10.3 m/s"],
  [{ depth: "ft" }, "depth", 10, "32.8 ft"],
  [{ depth: "fathom" }, "depth", 18.288, "10.0 fm"],
  [{ depth: "fathom" }, "height", 2, "2.0 m"],
  [{}, "temperature", -0.01, "0.0 °C"],
  [{ temperature: "f" }, "temperature", 20, "68.0 °F"],
  [{ pressure: "inhg" }, "pressure", 1013.25, "29.92 inHg"],
  [{ pressure: "mmhg" }, "pressure", 1013.25, "760.0 mmHg"],
  [{}, "distance", 40, "40 m"],
  [{}, "range", 40, "0.02 nm"],
  [{ height: "ft" }, "distance", 30.48, "100 ft"],
  [{}, "distance", 1852, "1.00 nm"],
  [{}, "distance", 1852 * 9.999, "10.0 nm"],
  [{}, "distance", 1852 * 605, "605 nm"],
  [{ distance: "mi" }, "distance", 1852, "1.15 mi"],
  [{}, "bearing", 7, "007°"],
  [{}, "bearing", 359.6, "000°"],
  [{}, "bearing", -90, "270°"],
  [{}, "fileSize", 812, "812 B"],
  [{}, "fileSize", 48_200, "48 kB"],
  [{}, "fileSize", 999_900, "1.0 MB"],
  [{}, "duration", 59_600, "1 min"],
  [{}, "duration", HOUR_MS - 1, "1 h"],
  [{}, "duration", 200 * MINUTE_MS, "3 h 20 min"],
  [{}, "duration", -52 * HOUR_MS, "-2 d 4 h"],
  [{}, "area", [-10.5, 170, 0, -165], "10.5°S–0°, 170°E–165°W"],
  [{}, "area", [-90, -180, 90, 180], "90°S–90°N, all longitudes"],
  [{}, "position", { lat: 50.9999999, lon: 358.9 }, "51° 00.000′ N, 1° 06.000′ W"],
  [{}, "latitude", -1e-9, "0° 00.000′ N"],
  [{ position: "seconds" }, "latitude", -33.35, "33° 21′ 00.0″ S"],
  [{ position: "degrees" }, "longitude", -5.0661, "5.06610° W"],
])("with %j, the %s of %j is %s", (changes, name, value, text) => {
  expect(using(changes)[name](value)).toBe(text);
});

test("a typed value converts back", () => {
  expect(fromUnit(68, using({ temperature: "f" }).units.temperature)).toBeCloseTo(20);
});

test.each(["minutes", "seconds"])("a position in %s reads back, and never shows 60", (position) => {
  const nearWholeMinute = fc
    .tuple(fc.integer({ min: -5399, max: 5399 }), fc.double({ min: -1e-4, max: 1e-4, noNaN: true }))
    .map(([minutes, off]) => minutes / 60 + off);
  const property = fc.property(nearWholeMinute, (lat) => {
    const text = using({ position }).latitude(lat);
    const [degrees, minutes, seconds = 0] = text.match(/[\d.]+/g).map(Number);
    expect(Math.max(minutes, seconds)).toBeLessThan(60);
    const read = (degrees + minutes / 60 + seconds / 3600) * (text.endsWith("S") ? -1 : 1);
    expect(Math.abs(read - lat)).toBeLessThan(0.051 / 3600);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("every time names its zone, and local time can be another day", () => {
  const at = Date.UTC(2027, 0, 7, 2, 5);
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(210);
  expect(using({ clock: "12h" }).dateTime(at)).toBe("Thu 7 Jan 02:05 UTC");
  expect(using({ timeZone: "local" }).fullTime(at)).toBe("6 Jan 2027 22:35 local");
  const american = using({ timeZone: "local", clock: "12h", dateOrder: "monthFirst" });
  expect(american.dateTime(at)).toBe("Wed Jan 6 10:35 pm local");
  expect(american.time(at + 2 * HOUR_MS)).toBe("12:35 am local");
});

test("age reads in both directions", () => {
  const ages = [-20_000, -5.2 * HOUR_MS, -9 * DAY_MS, 3 * HOUR_MS].map((at) => format.age(at, 0));
  expect(ages).toEqual(["just now", "5 h ago", "9 d ago", "in 3 h"]);
});
