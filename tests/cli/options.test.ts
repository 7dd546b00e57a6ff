import fc from "fast-check";
import {
  integerIn,
  numberIn,
  parseLatLon,
  parseNumber,
  parseSize,
  parseTime,
  repeated,
} from "@/cli/options";

test("a position is read in degrees, with weather-file longitudes wrapped", () => {
  expect(parseLatLon("-33.85, 151.2")).toEqual({ lat: -33.85, lon: 151.2 });
  expect(parseLatLon("48,355")).toEqual({ lat: 48, lon: -5 });
});

test.each(["", "48", "48,", ",4", "48,4,2", "48,3,-4,6", "91,0", "0,361", "48N,4W", "0x10,1"])(
  "%j is no position",
  (text) => expect(() => parseLatLon(text)).toThrow(),
);

test.each([
  ["2026-05-01T06:00:00Z", 6],
  ["2026-05-01T06:00", 6],
  ["2026-05-01 06:00", 6],
  ["2026-05-01", 0],
  ["2026-05-01T06:00+02:00", 4],
  ["2026-05-01T06:00-0300", 9],
  ["2026-05-01T06:00+02", 4],
])("%s is hour %i UTC", (text, hour) => expect(parseTime(text)).toBe(Date.UTC(2026, 4, 1, hour)));

test.each(["", "tomorrow", "1/5/2026", "2026-02-30", "2026-13-01", "2026-05-01T25:00", "2026"])(
  "%j is no time",
  (text) => expect(() => parseTime(text)).toThrow("ISO 8601"),
);

test("any time that we print is read back", () => {
  const dates = fc.date({ min: new Date(0), max: new Date("2200-01-01"), noInvalidDate: true });
  fc.assert(
    fc.property(dates, (date) => parseTime(date.toISOString()) === date.getTime()),
    { seed: 1 },
  );
});

test("numbers are held to their range", () => {
  expect(numberIn(0, 20)("7.5")).toBe(7.5);
  expect(() => numberIn(0, 20)("21")).toThrow("from 0 to 20");
  expect(() => integerIn(0)("1.5")).toThrow("whole number of 0 or more");
  expect(() => parseNumber("")).toThrow("Expected a number");
  expect(parseSize("800x600")).toEqual({ width: 800, height: 600 });
  expect(() => parseSize("800x0")).toThrow();
});

test("a repeated option collects its values in order", () => {
  const collect = repeated(parseNumber);
  expect(collect("2", collect("1"))).toEqual([1, 2]);
});
