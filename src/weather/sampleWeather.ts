import { directionOf, RADIANS } from "@/geo/position";

/** From the Azores to the Dover Strait and from Gibraltar to Scotland, south to north. */
export const SAMPLE_GRID = {
  columns: 75,
  rows: 49,
  firstLat: 35,
  firstLon: -32,
  lastLat: 59,
  lastLon: 5,
  scanningMode: 0x40,
};
const SPACING_DEG = 0.5;

/** Every other point, for the smooth fields, to keep the file small. */
export const COARSE_GRID = { ...SAMPLE_GRID, columns: 38, rows: 25 };

const METRES_PER_DEG = 111_195;
const AIR_DENSITY = 1.22;
const EARTH_SPIN = 7.292e-5;

/** Friction over the sea slows the wind along the isobars and turns it in towards a low. */
const SURFACE_SHARE = 0.68;
const INFLOW = 17 * RADIANS;

/** Pressure falls to the north, which gives the westerlies. */
const PA_AT_45N = 101_700;
const PA_PER_DEG_NORTH = -60;

/** A bell of pressure that drifts in a straight line, and is at its strongest on `day`. */
const SYSTEMS = [
  { pa: 1100, day: 3, days: 30, lat: 38.5, lon: -24, north: 0.3, east: 1, radiusKm: 950 },
  { pa: -1900, day: 0.5, days: 2, lat: 53.5, lon: -16, north: 1.2, east: 6, radiusKm: 620 },
  { pa: 700, day: 2.5, days: 1.1, lat: 46, lon: -14, north: 0, east: 7, radiusKm: 700 },
  { pa: -2300, day: 4.2, days: 1.7, lat: 51.5, lon: -15, north: 1.6, east: 8, radiusKm: 540 },
  { pa: -1700, day: 7, days: 1.6, lat: 53, lon: -22, north: 0.8, east: 7, radiusKm: 640 },
  { pa: -500, day: 3, days: 30, lat: 38.5, lon: -4, north: 0, east: 0, radiusKm: 380 },
];

/** Made-up weather `day` days into the sample, in metres a second and pascals. */
export function sampleWeather(day: number) {
  const { columns, rows, firstLat } = SAMPLE_GRID;
  const pressure = pressureOn(day);
  const east = new Float32Array(columns * rows);
  const north = new Float32Array(columns * rows);
  const gust = new Float32Array(columns * rows);
  const along = Math.cos(INFLOW);
  const inward = Math.sin(INFLOW);
  const sqrt = Math.sqrt;
  for (let row = 0, at = 0; row < rows; row++) {
    const lat = (firstLat + row * SPACING_DEG) * RADIANS;
    const coriolis = 2 * EARTH_SPIN * Math.sin(lat);
    const perRow = SURFACE_SHARE / (AIR_DENSITY * coriolis * SPACING_DEG * METRES_PER_DEG);
    const perColumn = perRow / Math.cos(lat);
    const below = row > 0 ? 1 : 0;
    const above = row < rows - 1 ? 1 : 0;
    for (let column = 0; column < columns; column++, at++) {
      const left = column > 0 ? 1 : 0;
      const right = column < columns - 1 ? 1 : 0;
      const riseNorth = pressure[at + above * columns] - pressure[at - below * columns];
      const u = (-riseNorth * perRow) / (above + below);
      const v = ((pressure[at + right] - pressure[at - left]) * perColumn) / (left + right);
      east[at] = u * along - v * inward;
      north[at] = v * along + u * inward;
      gust[at] = 1.3 * sqrt(u * u + v * v) + 0.8;
    }
  }
  return { east, north, gust, pressure };
}

/** Sea and sky to match, on the coarse grid: the wind raises the waves, and lows bring the rain. */
export function sampleSeaAndSky({ east, north, pressure }: ReturnType<typeof sampleWeather>) {
  const { columns, rows } = COARSE_GRID;
  const blank = () => new Float32Array(columns * rows);
  const [height, direction, period, rain, cloud] = [blank(), blank(), blank(), blank(), blank()];
  for (let at = 0; at < columns * rows; at++) {
    const fine = 2 * (Math.floor(at / columns) * SAMPLE_GRID.columns + (at % columns));
    const [u, v] = [east[fine], north[fine]];
    // Warm air from the south, ahead of a low, is the wettest.
    const damp = (102_000 - pressure[fine]) / 2500 + v / 30;
    height[at] = 0.8 + 0.016 * (u * u + v * v);
    direction[at] = directionOf(-u - 3, -v);
    period[at] = 3 + 3 * Math.sqrt(height[at]);
    rain[at] = (4 * Math.max(0, damp - 0.5) ** 2) / 3600;
    cloud[at] = Math.min(100, Math.max(0, 25 + 110 * damp));
  }
  return { height, direction, period, rain, cloud };
}

function pressureOn(day: number): Float32Array {
  const { columns, rows, firstLat, firstLon } = SAMPLE_GRID;
  const pressure = new Float32Array(columns * rows);
  for (let row = 0; row < rows; row++) {
    const pa = PA_AT_45N + (firstLat + row * SPACING_DEG - 45) * PA_PER_DEG_NORTH;
    pressure.fill(pa, row * columns, (row + 1) * columns);
  }
  const bell = (x: number) => Math.exp((-x * x) / 2);
  for (const system of SYSTEMS) {
    const age = day - system.day;
    const lat = system.lat + system.north * age;
    const lon = system.lon + system.east * age;
    const radiusDeg = (system.radiusKm * 1000) / METRES_PER_DEG;
    const radiusDegEast = radiusDeg / Math.cos(lat * RADIANS);
    const byColumn = Array.from({ length: columns }, (_, column) =>
      bell((firstLon + column * SPACING_DEG - lon) / radiusDegEast),
    );
    const centrePa = system.pa * bell(age / system.days);
    for (let row = 0, at = 0; row < rows; row++) {
      const pa = centrePa * bell((firstLat + row * SPACING_DEG - lat) / radiusDeg);
      for (let column = 0; column < columns; column++) pressure[at++] += pa * byColumn[column];
    }
  }
  return pressure;
}
