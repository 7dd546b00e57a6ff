import { execFileSync, spawnSync } from "node:child_process";
import { bboxContains, bboxFromSpan } from "@/geo/bbox";
import { RADIANS, wrap180 } from "@/geo/position";
import { GridReader } from "@/weather/grib/grids/table";
import { readerOf } from "@/weather/sampling/interpolate";

const PYTHON = "/usr/bin/python3";
const hasPeers =
  spawnSync(PYTHON, ["-c", "import eccodes"]).status === 0 &&
  spawnSync("gdaltransform", ["--version"]).status === 0;

const corner = (which, lat, lon) => ({
  [`latitudeOf${which}GridPointInDegrees`]: lat,
  [`longitudeOf${which}GridPointInDegrees`]: lon,
});
const sheet = (gridType, lat, lon) => ({
  gridType,
  Ni: 21,
  Nj: 15,
  jScansPositively: 1,
  ...corner("First", lat, lon),
});
const steps = { DxInMetres: 90000, DyInMetres: 70000 };
const lambert = (lat, lon, LoVInDegrees, Latin1InDegrees, Latin2InDegrees) => ({
  ...sheet("lambert", lat, lon),
  ...{ ...steps, LoVInDegrees, Latin1InDegrees, Latin2InDegrees },
});
const polar = (lat, lon, orientationOfTheGridInDegrees) => ({
  ...sheet("polar_stereographic", lat, lon),
  ...{ ...steps, orientationOfTheGridInDegrees, projectionCentreFlag: lat < 0 ? 128 : 0 },
});
const rotated = (poleLat, poleLon, more = {}) => ({
  ...sheet("rotated_ll", -7, 350),
  ...corner("Last", 7, 10),
  iDirectionIncrementInDegrees: 1,
  jDirectionIncrementInDegrees: 1,
  latitudeOfSouthernPoleInDegrees: poleLat,
  longitudeOfSouthernPoleInDegrees: poleLon,
  ...more,
});
const mercator = {
  ...sheet("mercator", -45, 172),
  ...corner("Last", -35, 190),
  ...{ LaDInDegrees: -20, DiInMetres: 90000, DjInMetres: 90000 },
};
const WGS84 = { shapeOfTheEarth: 5 };
const south = { LaDInDegrees: -60 };

const SOUTH_POLAR = "+proj=stere +lat_0=-90 +lat_ts=-60 +lon_0=-175";

// ecCodes 2.28 misplaces southern cones and unequal Mercator steps, so PROJ places those.
const CASES = [
  ...[1, 2].flatMap((edition) => {
    const base = `regular_ll_sfc_grib${edition}`;
    const sphere = edition === 1 ? "+R=6367470" : "+R=6371229";
    const only2 = (keys) => (edition === 2 ? keys : {});
    return [
      [
        "Lambert across 180°",
        base,
        { ...lambert(45, 170, 185, 40, 60), ...only2({ LaDInDegrees: 40 }) },
      ],
      [
        "southern Lambert",
        base,
        { ...lambert(-45, 168, 175, -30, -50), ...only2({ LaDInDegrees: -30 }) },
        `+proj=lcc +lat_1=-30 +lat_2=-50 +lon_0=175 ${sphere}`,
      ],
      ["round the north pole", base, { ...polar(81, 250, 315), ...only2({ LaDInDegrees: 60 }) }],
      [
        "southern polar",
        base,
        { ...polar(-65, 170, 185), ...only2(south) },
        edition === 1 ? `${SOUTH_POLAR} ${sphere}` : null,
      ],
      ["southern Mercator across 180°", base, mercator],
      [
        "Mercator with unequal steps",
        base,
        { ...mercator, DjInMetres: 70000 },
        `+proj=merc +lat_ts=20 +lon_0=180 ${sphere}`,
      ],
      ["rotated across 180°", base, rotated(-40, 178)],
      [
        "rotated to New Zealand",
        base,
        rotated(-49, 352, { ...corner("First", -7, 170), ...corner("Last", 7, 190) }),
      ],
      [
        "rotated, north to south",
        base,
        rotated(-40, 10, {
          jScansPositively: 0,
          ...corner("First", 7, 350),
          ...corner("Last", -7, 10),
        }),
      ],
      ["Gaussian", `regular_gg_sfc_grib${edition}`, {}],
      ["reduced Gaussian", `reduced_gg_pl_32_grib${edition}`, {}],
    ].map(([name, ...rest]) => [`GRIB ${edition} ${name}`, ...rest]);
  }),
  [
    "Lambert on WGS 84",
    "regular_ll_sfc_grib2",
    { ...lambert(45, 350, 3, 44, 49), LaDInDegrees: 44, ...WGS84 },
  ],
  [
    "southern polar on WGS 84",
    "regular_ll_sfc_grib2",
    { ...polar(-65, 170, 185), ...south, ...WGS84 },
    `${SOUTH_POLAR} +ellps=WGS84`,
  ],
  ["Mercator on WGS 84", "regular_ll_sfc_grib2", { ...mercator, ...WGS84 }],
];

function read(grid, planes, { lat, lon }) {
  const out = new Float64Array(2);
  const step = planes.map((values) => ({ grid, values }));
  return readerOf(step, step, 1)(lat, lon, 0, out) ? out : [NaN, NaN];
}

(hasPeers ? describe : describe.skip)("grids against ecCodes and PROJ", () => {
  let made;
  beforeAll(() => {
    const input = JSON.stringify(CASES.map((each) => each.slice(1)));
    made = JSON.parse(
      execFileSync(PYTHON, [`${__dirname}/positions.py`], { input, maxBuffer: 1e8 }),
    );
  });

  test.each(CASES.map(([name], at) => [name, at]))("%s", (_name, at) => {
    const { edition, section, points } = made[at];
    const { grid } = new GridReader().read(edition, Uint8Array.from(section));
    expect(grid.pointCount).toBe(points.length);
    const fieldOf = (value) => grid.arrange(Float32Array.from(points, value));
    const fields = [
      (p) => p.lat,
      (p) => Math.sin(p.lon * RADIANS) * Math.cos(p.lat * RADIANS) * 57,
      (p) => Math.cos(p.lon * RADIANS) * Math.cos(p.lat * RADIANS) * 57,
    ];
    const middle = points[(points.length >> 1) + 3];
    const area = bboxFromSpan(middle.lat - 3, middle.lon - 4, Math.min(90, middle.lat + 3), 8);
    const part = grid.crop(area);
    expect(part.grid.pointCount).toBeLessThan(grid.pointCount);
    for (const field of fields) {
      const values = fieldOf(field);
      const worst = (on, all, places) =>
        Math.max(...places.map((p) => Math.abs(read(on, [all], p)[0] - field(p))));
      expect(worst(grid, values, points)).toBeLessThan(2e-4);
      expect(
        worst(
          part.grid,
          part.cut(values),
          points.filter((p) => bboxContains(area, p)),
        ),
      ).toBeLessThan(2e-4);
      expect(worst(grid, values, [{ lat: middle.lat - 0.3, lon: middle.lon + 0.4 }])).toBeLessThan(
        0.05,
      );
    }

    const ring = grid.outline().filter(({ lat }) => Math.abs(lat) < 90);
    expect(ring.filter((p) => !grid.locate(p.lat, p.lon, new Float64Array(2)))).toEqual([]);
    if (!grid.yAxisBearing) return;

    // A vector along the y axis must point from a row's point to the one above it.
    const next = CASES[at][2].jScansPositively ? grid.columns : -grid.columns;
    const [from, here, to] = [-1, 0, 1].map((by) => points[2 * grid.columns + 1 + by * next]);
    const bearing = Math.atan2(
      wrap180(to.lon - from.lon) * Math.cos(here.lat * RADIANS),
      to.lat - from.lat,
    );
    const upward = [fieldOf(() => 0), fieldOf(() => 1)];
    const [east, north] = read({ ...grid, isGridRelative: true }, upward, here);
    expect(Math.abs(Math.atan2(east, north) - bearing)).toBeLessThan(0.01);
    expect(read({ ...grid, isGridRelative: false }, upward, here)[0]).toBe(0);
  });
});
