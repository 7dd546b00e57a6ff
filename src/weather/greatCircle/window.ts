import { type Bbox, bboxFromSpan } from "@/geo/bbox";
import { clamp } from "@/geo/clamp";
import { DEGREES, type GeoPoint, RADIANS, wrap180 } from "@/geo/position";
import { SPHERE_RADIUS_M } from "@/geo/sphere";
import { pointOf } from "@/geo/vector";
import { METRES_PER_NM } from "@/units/measures";
import type { Lattice } from "@/weather/cut/lattice";
import { turned } from "@/weather/greatCircle/arcs";
import { arcsOf, type Corridor, type Stretch } from "@/weather/greatCircle/corridor";

/** Overlapping circles that cover a stretch of a corridor. Longitudes run on past 180°. */
export interface Window {
  centres: GeoPoint[];
  /** In radians. */
  radius: number;
  bbox: Bbox;
}

/** The circles are grown to cover the notches between them: by 0.13%, or a sliver of a cell. */
export function windowOf(corridor: Corridor, stretch: Stretch, spacingDeg: number): Window {
  const halfWidth = (corridor.halfWidthNm * METRES_PER_NM) / SPHERE_RADIUS_M;
  const gap = Math.max(halfWidth / 10, (spacingDeg * RADIANS) / 4);
  const radius = Math.acos(Math.cos(halfWidth) * Math.cos(gap / 2));
  const cosRadius = Math.cos(radius);
  const centres: GeoPoint[] = [];
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { start, ahead, length } of arcsOf(corridor, stretch)) {
    const steps = Math.max(1, Math.ceil(length / gap));
    for (let step = centres.length > 0 ? 1 : 0; step <= steps; step++) {
      const { lat, lon: wrapped } = pointOf(turned(start, ahead, (length * step) / steps));
      const before = centres[centres.length - 1]?.lon ?? wrapped;
      const lon = before + wrap180(wrapped - before);
      const centre = parallelAt(lat * RADIANS);
      const reachDeg =
        Math.acos(cosReach(centre, cosRadius, widestOf(centre, cosRadius))) * DEGREES;
      centres.push({ lat, lon });
      south = Math.min(south, lat - radius * DEGREES);
      north = Math.max(north, lat + radius * DEGREES);
      west = Math.min(west, lon - reachDeg);
      east = Math.max(east, lon + reachDeg);
    }
  }
  const bbox = bboxFromSpan(Math.max(-90, south), west, Math.min(90, north), east - west);
  return { centres, radius, bbox };
}

/** Keeps all four corners of every cell that the window touches, so that its edges interpolate. */
export function maskOf({ centres, radius }: Window, lattice: Lattice): Uint8Array {
  const { spacingDeg, firstRow, firstColumn, rows, columns } = lattice;
  const round = Math.round(360 / spacingDeg);
  const mask = new Uint8Array(rows * columns);
  const keep = (row: number, from: number, to: number) => {
    if (to < 0 || from >= columns) return;
    for (let at = row * columns; at <= (row + 1) * columns; at += columns) {
      mask.fill(1, at + Math.max(0, from), at + Math.min(columns, to + 1));
    }
  };
  // Neighbouring circles mostly overlap, so each row of cells gathers a run before it is filled.
  const wests = new Float64Array(rows).fill(NaN);
  const easts = new Float64Array(rows).fill(NaN);
  const keepRun = (row: number) => {
    const width = easts[row] - wests[row];
    if (!(width >= 0)) return;
    const from = (((wests[row] - firstColumn) % round) + round) % round;
    keep(row, from, from + width);
    keep(row, from - round, from - round + width);
  };
  const parallels = Array.from({ length: rows }, (_, row) =>
    parallelAt((firstRow + row) * spacingDeg * RADIANS),
  );
  const { acos, ceil, floor } = Math;
  const cosRadius = Math.cos(radius);
  for (let i = 0; i < centres.length; i++) {
    const { lat, lon } = centres[i];
    const centre = parallelAt(lat * RADIANS);
    const widest = widestOf(centre, cosRadius);
    const lowest = Math.max(0, floor((lat - radius * DEGREES) / spacingDeg) - firstRow);
    const highest = Math.min(rows - 2, floor((lat + radius * DEGREES) / spacingDeg) - firstRow);
    for (let row = lowest; row <= highest; row++) {
      const south = parallels[row];
      const north = parallels[row + 1];
      const at = widest.lat < south.lat ? south : widest.lat > north.lat ? north : widest;
      const reachDeg = acos(cosReach(centre, cosRadius, at)) * DEGREES;
      const west = floor((lon - reachDeg) / spacingDeg);
      const east = ceil((lon + reachDeg) / spacingDeg);
      const isJoined = west <= easts[row] && east >= wests[row];
      if (!isJoined) keepRun(row);
      if (!isJoined || west < wests[row]) wests[row] = west;
      if (!isJoined || east > easts[row]) easts[row] = east;
    }
  }
  for (let row = 0; row < rows - 1; row++) keepRun(row);
  return mask;
}

/** `lat` is in radians. */
const parallelAt = (lat: number) => ({ lat, sin: Math.sin(lat), cos: Math.cos(lat) });
type Parallel = ReturnType<typeof parallelAt>;

/** Where a circle spans the most longitude. */
const widestOf = (centre: Parallel, cosRadius: number) =>
  parallelAt(Math.asin(clamp(centre.sin / cosRadius, -1, 1)));

/** The cosine of how far east of its centre a circle reaches on a parallel. */
function cosReach(centre: Parallel, cosRadius: number, on: Parallel): number {
  const cos = (cosRadius - centre.sin * on.sin) / (centre.cos * on.cos);
  return cos < -1 ? -1 : cos > 1 ? 1 : cos;
}
