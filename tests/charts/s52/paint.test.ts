import { isDepthArea, leastDepthM, safetyContourM, safetyOf } from "@/charts/s52/depth";
import { paintCell } from "@/charts/s52/paint";
import { s52Colour } from "@/charts/s52/palette";
import { isShownAt } from "@/charts/s52/visibility";
import { nodeGraphics } from "@/map/nodeGraphics";
import { latAtY, lonAtX, worldX, worldY } from "@/geo/mercator";
import { corpusCell } from "@tests/support/cells";
import { describeCorpus } from "@tests/support/corpus";

const TOKENS = "NODTA DEPDW DEPMD DEPMS DEPVS DEPIT DEPSC LANDA CHMGD".split(" ");
const TILE = { zoom: 14, x: 9000, y: 6000 };
const viewOf = (safetyDepthM = 5, today = "2026-07-01") => ({
  scale: 20_000,
  style: { theme: "day", safetyDepthM, today },
});

/** Gives the token at a point of the tile, or the colour where none matches. */
async function painted(cell, safetyDepthM = 5, tile = TILE) {
  const graphics = await nodeGraphics();
  const image = graphics.rasterise(512, 512, (canvas) => {
    canvas.scale(2, 2);
    Array.from(paintCell(canvas, cell, tile, viewOf(safetyDepthM), graphics));
  });
  const rgba = Buffer.from(
    image.readPixels(0, 0, { width: 512, height: 512, colorType: 4, alphaType: 3 }),
  );
  image.dispose();
  return (x, y) => {
    const i = 4 * (Math.floor(2 * y) * 512 + Math.floor(2 * x));
    if (rgba[i + 3] === 0) return "clear";
    const colour = `#${rgba.toString("hex", i, i + 4).toUpperCase()}`;
    return TOKENS.find((token) => `${s52Colour(token, "day")}FF` === colour) ?? colour;
  };
}

/** Areas side by side, 32 points wide, that share edges and reach far beyond the tile. */
function strips(areas, { tile = TILE, quality = 0, hidden = false, width = 32, lean = 0 } = {}) {
  const place = (x, y) => [
    lonAtX((tile.x + x / 256) / 2 ** 14),
    latAtY((tile.y + y / 256) / 2 ** 14),
  ];
  const edges = [];
  const use = (from, to) => {
    edges.push({ index: edges.length, quality, points: Float64Array.from([...from, ...to]) });
    return { edge: edges.at(-1), reversed: false, hidden };
  };
  const top = (i) => place(i * width - lean, -900);
  const foot = (i) => place(i * width + lean, 900);
  const sides = [...areas, null].map((_, i) => use(top(i), foot(i)));
  const features = areas.map(([name, attributes = {}], index) => {
    const next = index + 1;
    const left = { ...sides[index], reversed: true };
    const ring = [use(top(index), top(next)), sides[next], use(foot(next), foot(index)), left];
    return { index, class: name, group: 1, attributes, geometry: { kind: "area", rings: [ring] } };
  });
  const bbox = [foot(0)[1], top(0)[0], top(0)[1], foot(areas.length)[0]];
  return { name: "XX5TEST", bbox, edges, features, search: () => features };
}

const water = (from, to) => ["DEPARE", { DRVAL1: `${from}`, DRVAL2: `${to}` }];
const SLOPE = [
  ["LNDARE"],
  water("", 0),
  water(0, 2),
  water(2, 5),
  water(5, 10),
  water(10, 20),
  water(20, 50),
  ["UNSARE"],
];
const middles = (at) => SLOPE.map((_, i) => at(32 * i + 8, 104));
const contours = (at) => SLOPE.map((_, i) => i).filter((i) => at(32 * i, 104) === "DEPSC");
const column = (at, x) => Array.from({ length: 256 }, (_, y) => at(x, y));

test("shades change at 0 m, 2 m, the safety contour and the deep contour", async () => {
  expect(middles(await painted(strips(SLOPE))).join(" ")).toBe(
    "LANDA DEPIT DEPVS DEPMS DEPMD DEPDW DEPDW NODTA",
  );
  expect(middles(await painted(strips(SLOPE), 5.1)).join(" ")).toBe(
    "LANDA DEPIT DEPVS DEPMS DEPMS DEPMD DEPDW NODTA",
  );
});

test.each([
  [1.5, 2, [3, 7]],
  [5, 5, [4, 7]],
  [5.1, 10, [5, 7]],
  [60, 60, []],
])("a safety depth of %d m takes the %d m contour", async (setting, contour, boundaries) => {
  const cell = strips(SLOPE);
  expect(safetyContourM(cell, setting)).toBe(contour);
  expect(contours(await painted(cell, setting))).toEqual(boundaries);
});

test("1.8 m counts as 6 ft only on a US chart", () => {
  const cell = strips([water(1.8, 3.6), water(3.6, 5.4)]);
  expect(safetyContourM(cell, 1.8288)).toBe(3.6);
  expect(safetyContourM({ ...cell, name: "US5TEST" }, 1.8288)).toBe(1.8);
  expect(safetyContourM({ ...cell, name: "US5TEST" }, 1.85)).toBe(3.6);
});

test("an approximate safety contour is dashed, and a masked edge is bare", async () => {
  const dashed = column(await painted(strips(SLOPE, { quality: 4 })), 128);
  expect(dashed).toEqual(expect.arrayContaining(["DEPSC", "DEPMD"]));
  const masked = column(await painted(strips(SLOPE, { hidden: true })), 128);
  expect(new Set(masked)).toEqual(new Set(["DEPMD"]));
});

test("neighbours leave no hairline on a slanting edge", async () => {
  const at = await painted(strips([water(0, 2), water(2, 5)], { lean: 133, width: 100 }));
  const seen = new Set(Array.from({ length: 160 }, (_, i) => column(at, 80 + i / 2)).flat());
  expect(seen).toEqual(new Set(["DEPVS", "DEPMS"]));
});

test("an unknown class is outlined, with dashes that run on into the next tile", async () => {
  const cell = strips([["#9999"]]);
  const below = await painted(cell, 5, { ...TILE, y: TILE.y + 1 });
  const line = [...column(await painted(cell), 32), ...column(below, 32)].map((c) => c === "clear");
  expect(new Set(line).size).toBe(2);
  expect(line.slice(6)).toEqual(line.slice(0, -6));
  expect(column(below, 32)).toContain("CHMGD");
});

test("a cell runs on past 180°", async () => {
  const cell = strips([water(0, 2)], { tile: { ...TILE, x: 2 ** 14 - 1 }, width: 400 });
  const at = await painted(cell, 5, { ...TILE, x: 0 });
  expect([at(100, 100), at(200, 100)]).toEqual(["DEPVS", "clear"]);
});

test.each([
  [{ SCAMIN: "19999" }, "2026-07-01", false],
  [{ SCAMIN: "20000" }, "2026-07-01", true],
  [{ SCAMIN: "" }, "2026-07-01", true],
  [{ DATSTA: "20260702" }, "2026-07-01", false],
  [{ DATEND: "202607" }, "2026-07-31", true],
  [{ DATEND: "20260630" }, "2026-07-01", false],
  [{ PERSTA: "--1101", PEREND: "--03" }, "2026-03-31", true],
  [{ PERSTA: "--1101", PEREND: "--03" }, "2026-07-01", false],
])("%j on %s is shown: %s", (attributes, today, shown) => {
  expect(isShownAt({ group: 2, attributes }, viewOf(5, today))).toBe(shown);
});

describeCorpus("the S-64 safety contour cell", () => {
  test.each([10, 11, 13])(
    "shows the contour for %d m wherever safe water meets shoal",
    async (setting) => {
      const cell = corpusCell("iho-s64/hazards/AA3SAFCO.000");
      const areas = cell.features.filter(isDepthArea);
      const edgesOf = (list) =>
        list.flatMap((area) => area.geometry.rings.flat().map((use) => use.edge));
      const safe = new Set(edgesOf(areas.filter((area) => leastDepthM(area) >= setting)));
      const between = edgesOf(areas.filter((area) => leastDepthM(area) < setting)).filter((edge) =>
        safe.has(edge),
      );
      expect(between.length).toBeGreaterThan(0);
      expect(safetyOf(cell, setting).edges.map((use) => use.edge)).toEqual(
        expect.arrayContaining(between),
      );
      for (const { points } of between.filter((edge) => edge.quality === 0).slice(0, 8)) {
        const x = ((worldX(points[0]) + worldX(points[2])) / 2) * 2 ** 15;
        const y = ((worldY(points[1]) + worldY(points[3])) / 2) * 2 ** 15;
        const at = await painted(cell, setting, { zoom: 15, x: Math.floor(x), y: Math.floor(y) });
        expect(at((x % 1) * 256, (y % 1) * 256)).toBe("DEPSC");
      }
    },
  );
});
