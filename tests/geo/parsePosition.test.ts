import fc from "fast-check";
import { parsePosition } from "@/geo/parsePosition";
import { formatPosition } from "@/units/coordinates";

test.each([
  "48.5, -4.25",
  "48.5,-4.25",
  "48,5 −4,25",
  "48,5; -4,25",
  "48,5, -4,25",
  "(48.5 -4.25)",
  "48°30'N 4°15'W",
  "N48 30.0 W004 15.0",
  "n 48 30 w 4 15",
  "48º30’00”N, 4º15’00”W",
  "4.25W 48.5N",
  "48 30,0 N 4 15,0 W",
  "48-30.0N 004-15.0W",
  "48°30'.0N 4°15'.0W",
  "48 30 -4 15",
  "48.5N4.25W",
  "Lat: 48.5 Lon: -4.25",
  "48 30 north 4 15 west",
])("reads %s", (text) => expect(parsePosition(text)).toEqual({ lat: 48.5, lon: -4.25 }));

test.each([
  ["48,5", /Give a latitude/],
  ["48 30 4", /more than one/],
  ["48,5,4", /more than one/],
  ["91 4", /Latitude runs/],
  ["48 181", /Longitude runs/],
  ["48 60 N 4 15 W", /under 60/],
  ["48N 4S", /E or W/],
  ["48N -4W", /minus sign/],
])("refuses %s", (text, words) => expect(() => parsePosition(text)).toThrow(words));

test("reads back what the app writes", () => {
  const within = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((n) => n / 1e6);
  const notations = fc.constantFrom("degrees", "minutes", "seconds");
  const property = fc.property(within(90), within(179), notations, (lat, lon, notation) => {
    const read = parsePosition(formatPosition({ lat, lon }, notation));
    expect(Math.hypot(read.lat - lat, read.lon - lon)).toBeLessThan(2e-5);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
