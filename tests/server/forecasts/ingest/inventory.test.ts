import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import {
  joinSpans,
  readEcmwfInventory,
  readGfsInventory,
} from "@/server/forecasts/ingest/inventory";

const IDX = `1:0:d=2026050100:PRMSL:mean sea level:3 hour fcst:
2.1:100:d=2026050100:UGRD:10 m above ground:3 hour fcst:
2.2:100:d=2026050100:VGRD:10 m above ground:3 hour fcst:
3:350:d=2026050100:PRATE:surface:0-3 hour ave fcst:
`;

test.each([IDX, `\ufeff${IDX.replaceAll("\n", "\r\n")}\r\n`, IDX.trim()])(
  "a GFS message ends where the next offset starts, whatever the line ends (%#)",
  (text) => {
    expect(readGfsInventory(text)).toEqual([
      { name: "PRMSL:mean sea level", start: 0, end: 100 },
      { name: "UGRD:10 m above ground", start: 100, end: 350 },
      { name: "VGRD:10 m above ground", start: 100, end: 350 },
      { name: "PRATE:surface:0-3 hour ave fcst", start: 350, end: Infinity },
    ]);
  },
);

test("an ECMWF line gives its own length, and a level is part of the name", () => {
  const text = `{"levtype": "pl", "levelist": "500", "param": "u", "_offset": 70, "_length": 5}
{"levtype": "sfc", "param": "10u", "_offset": 0, "_length": 60}`;
  expect(readEcmwfInventory(text)).toEqual([
    { name: "u:500", start: 70, end: 75 },
    { name: "10u", start: 0, end: 60 },
  ]);
});

test.each([readGfsInventory, readEcmwfInventory])("other text is refused (%#)", (read) => {
  expect(() => read("\n<html>Sign in</html>")).toThrow("Line 2 of the index cannot be read.");
  fc.assert(
    fc.property(fc.string(), (text) => void expect(() => read(text)).toThrow(InputError)),
    { seed: 1 },
  );
});

test("joined spans cover the same bytes, in order and apart", () => {
  const span = fc.tuple(fc.nat(40), fc.nat(8)).map(([start, n]) => ({ start, end: start + n + 1 }));
  const bytesOf = (spans) =>
    spans.flatMap(({ start, end }) => Array.from({ length: end - start }, (_, i) => start + i));
  fc.assert(
    fc.property(fc.array(span), (spans) => {
      const joined = joinSpans(spans);
      expect(bytesOf(joined)).toEqual([...new Set(bytesOf(spans))].sort((a, b) => a - b));
      expect(joined.every(({ start }, i) => i === 0 || start > joined[i - 1].end)).toBe(true);
    }),
    { seed: 1 },
  );
});
