import fc from "fast-check";
import { InputError } from "@/bytes/errors";
import { GridReader } from "@/weather/grib/grids/table";
import { readerOf } from "@/weather/sampling/interpolate";

/** A GRIB 1 grid section from [offset, length, value] entries, with no increments unless given. */
function section1(type, [columns, rows], [lat1, lon1, lat2, lon2], mode, more = []) {
  const bytes = Buffer.alloc(48);
  const degrees = [
    [10, lat1],
    [13, lon1],
    [17, lat2],
    [20, lon2],
  ].map(([at, deg]) => [at, 3, deg * 1000]);
  const entries = [
    [5, 1, type],
    [6, 2, columns],
    [8, 2, rows],
    [23, 4, 0xffffffff],
    [27, 1, mode],
  ];
  for (const [at, length, value] of [...entries, ...degrees, ...more]) {
    bytes.writeUIntBE(Math.round(Math.abs(value)), at, length);
    if (value < 0) bytes[at] |= 0x80;
  }
  return Uint8Array.from(bytes);
}
const gridOf = (section) => new GridReader().read(1, section).grid;
const plane = (grid, values) => ({ grid, values: grid.arrange(Float32Array.from(values)) });
function read(planes, lat, lon) {
  const out = new Float64Array(2);
  return readerOf(planes, planes, 1)(lat, lon, 0, out) ? [...out].slice(0, planes.length) : null;
}
const regular = (corners, mode) => gridOf(section1(0, [3, 2], corners, mode));
const SIX = [0, 1, 2, 10, 11, 12];

test.each([0, 0x40])("latitudes are not inverted by scanning flag %i", (mode) => {
  expect(read([plane(regular([50, 0, 40, 2], mode), SIX)], 50, 1)).toEqual([1]);
  expect(read([plane(regular([40, 0, 50, 2], mode), SIX)], 50, 1)).toEqual([11]);
});

test.each([-170, 190])("an area from 170 to %i is not misplaced at 180°", (east) => {
  const grid = regular([-10, 170, -20, east], 0);
  expect(grid.bbox).toEqual([-20, 170, -10, -170]);
  expect(grid.outline().map((p) => p.lon)).toEqual([170, 190, 190, 170]);
  expect(read([plane(grid, SIX)], -10, -175)).toEqual([1.5]);
  expect(read([plane(grid, SIX)], -15, 0)).toBeNull();
});

test("GRIB 1 without increments is placed by its corners", () => {
  expect(read([plane(regular([50, -8, 48, -4], 0), SIX)], 49, -5)).toEqual([6.5]);
  const mercator = gridOf(section1(1, [3, 2], [0, -8, 60, -4], 0x40, [[23, 3, 0]]));
  expect(read([plane(mercator, SIX)], 35.26439, -6)[0]).toBeCloseTo(6, 4);
});

test("a Mercator grid whose last corner is off the Earth runs as its flag says", () => {
  const steps = [
    [23, 3, 0],
    [28, 3, 1e5],
    [31, 3, 1e5],
  ];
  const { bbox } = gridOf(section1(1, [3, 2], [0, -8, -2072, -4], 0x40, steps));
  expect([bbox[0], bbox[2]]).toEqual([expect.closeTo(0), expect.closeTo(0.9)]);
});

test("u and v on offset grids are each read on their own", () => {
  const planes = [
    plane(regular([50, 0, 48, 2], 0), SIX),
    plane(regular([51, 0.5, 49, 2.5], 0), SIX),
  ];
  expect(read(planes, 50, 1)).toEqual([1, 5.5]);
  expect(read(planes, 48.5, 1)).toBeNull();
});

const lambert = (lat, lon, mode) =>
  section1(3, [3, 2], [lat, lon, 0, 0], mode, [
    [20, 3, 1e5],
    [23, 3, 1e5],
    [28, 3, 45000],
    [31, 3, 45000],
  ]);

test.each([
  [0x00, 3, [10, 11, 12, 0, 1, 2]],
  [0x80, 2, [12, 11, 10, 2, 1, 0]],
  [0xc0, 1, [2, 1, 0, 12, 11, 10]],
  [0x60, 0, [0, 10, 1, 11, 2, 12]],
])("Lambert in scanning mode %i holds the same field", (mode, corner, values) => {
  const upright = gridOf(lambert(50, 10, 0x40));
  const ring = upright.outline();
  const { lat, lon } = ring[(corner * ring.length) / 4];
  const [wanted] = read([plane(upright, SIX)], 50.3, 11.9);
  expect(read([plane(gridOf(lambert(lat, lon, mode)), values)], 50.3, 11.9)[0]).toBeCloseTo(
    wanted,
    1,
  );
});

const reduced = (east, lengths) =>
  section1(0, [0xffff, 3], [10, 0, 0, east], 0, [
    [4, 1, 33],
    ...lengths.map((n, i) => [32 + 2 * i, 2, n]),
  ]);

test("reduced rows are read on their own points", () => {
  const part = [plane(gridOf(reduced(8, [2, 3, 0])), [0, 8, 10, 30, 10])];
  expect(read(part, 7.5, 4)).toEqual([17]);
  expect(read(part, 2, 4)).toBeNull();
  const round = [plane(gridOf(reduced(270, [2, 0, 4])), [0, 8, 1, 2, 3, 5])];
  expect(read(round, 10, -90)).toEqual([4]);
  expect(read(round, 1, -45)[0]).toBeCloseTo(3, 9);
  expect(read(round, 5, 0)).toBeNull();
});

test("a damaged section gives an InputError or a sound grid", () => {
  const sound = [
    lambert(50, 10, 0x40),
    reduced(8, [2, 3, 4]),
    section1(4, [4, 2], [35.264, 0, -35.264, 270], 0, [[25, 2, 1]]),
  ];
  const edits = fc.array(fc.tuple(fc.nat(47), fc.constantFrom(0, 1, 3, 5, 10, 90, 128, 255)), {
    maxLength: 4,
  });
  const check = (whole, changes, length) => {
    const section = whole.slice(0, 48 - length);
    for (const [at, byte] of changes) section[at] = byte;
    let grid;
    try {
      grid = gridOf(section);
    } catch (error) {
      return error instanceof InputError;
    }
    return !grid || [...grid.bbox, grid.spacingDeg].every(Number.isFinite);
  };
  fc.assert(
    fc.property(fc.constantFrom(...sound), edits, fc.constantFrom(0, 0, 0, 15, 30), check),
    { seed: 3, numRuns: 1500 },
  );
});
