import { deriveValues } from "@/instruments/derive";
import { instrumentLayout, placeTile, removeTile, repairLayout } from "@/instruments/layout";
import { TILE_TYPES, TILES } from "@/instruments/tiles";
import { createFormatters } from "@/units/format";
import { DASH } from "@/units/missing";

function shown(type, readings, more = {}) {
  const derived = deriveValues(readings, { heelCompensation: false });
  const inputs = { position: null, nowMs: 0, readings, derived, format: createFormatters() };
  return Object.values(TILES[type].face({ ...inputs, ...more }))
    .filter(Boolean)
    .join(" ");
}

test.each(TILE_TYPES.filter((type) => type !== "time"))("%s is a dash without data", (type) => {
  expect(shown(type, {})).toBe(DASH);
});

test("figures say their side, their reference and their origin", () => {
  expect(shown("awa", { awaDeg: -32.4 })).toBe("32° port");
  expect(shown("awa", { awaDeg: -179.8 })).toBe("180°");
  expect(shown("hdg", { headingMagneticDeg: 5 })).toBe("005° M Magnetic");
  expect(shown("hdg", { headingMagneticDeg: 5, headingTrueDeg: 2 })).toBe("002° T");
  expect(shown("tws", { twsKn: 12 })).toBe("12.0 kn From the boat");
  expect(shown("twd", { awaDeg: 9, awsKn: 9, stwKn: 1, twdDeg: 80 })).toBe("080° T From the boat");
  expect(shown("vmg", { twaDeg: 120, stwKn: 6 })).toBe("3.0 kn Downwind");
  expect(shown("depth", {}, { depth: { metres: 3.2, below: "keel" } })).toBe("3.2 m Below keel");
});

test("the four free tiles come first, and tiles are added, moved and removed", () => {
  const order = () => instrumentLayout.tiles.map(({ type, pos }) => `${pos}${type}`).join(" ");
  expect(order()).toBe("0sog 1cog 2position 3time");
  placeTile("depth");
  placeTile("sog", -1);
  placeTile("cog", 2);
  removeTile("time");
  expect(order()).toBe("0sog 1position 2cog 3depth");
});

test("a damaged layout keeps what is sound", () => {
  const tiles = [{ type: "cog", pos: 7 }, null, { type: "x" }, { type: "tws", pos: 2 }];
  expect(repairLayout({ tiles: [...tiles, tiles[0]], compassMount: "x" })).toEqual({
    tiles: [
      { type: "tws", pos: 0 },
      { type: "cog", pos: 1 },
    ],
    heelCompensation: false,
    compassMount: "flat",
  });
});
