import { type Bbox, bboxFromSpan } from "@/geo/bbox";
import { DEGREES, type GeoPoint, RADIANS, wrap180 } from "@/geo/position";
import { SPHERE_RADIUS_M } from "@/geo/sphere";
import { METRES_PER_NM } from "@/units/measures";
import type { Lattice } from "@/weather/cut/lattice";
import { pointOf, turned } from "@/weather/greatCircle/arcs";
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
  const centres: GeoPoint[] = [];
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { start, ahead, length } of arcsOf(corridor, stretch)) {
    const steps = Math.max(1, Math.ceil(length / gap));
    for (let step = centres.length > 0 ? 1 : 0; step <= steps; step++) {
      const { lat, lon: wrapped } = pointOf(turned(start, ahead, (length * step) / steps));
      const before = centres.at(-1)?.lon ?? wrapped;
      const lon = before + wrap180(wrapped - before);
      const reachDeg = reachBetween(lat, radius, -90, 90);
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
  for (const { lat, lon } of centres) {
    const lowest = Math.max(0, Math.floor((lat - radius * DEGREES) / spacingDeg) - firstRow);
    const highest = Math.min(
      rows - 2,
      Math.floor((lat + radius * DEGREES) / spacingDeg) - firstRow,
    );
    for (let row = lowest; row <= highest; row++) {
      const south = (firstRow + row) * spacingDeg;
      const reachDeg = reachBetween(lat, radius, south, south + spacingDeg);
      const west = Math.floor((lon - reachDeg) / spacingDeg);
      const width = Math.ceil((lon + reachDeg) / spacingDeg) - west;
      const from = (((west - firstColumn) % round) + round) % round;
      keep(row, from, from + width);
      keep(row, from - round, from - round + width);
    }
  }
  return mask;
}

/** How far east a circle reaches from its centre between two parallels, in degrees. */
function reachBetween(centreLat: number, radius: number, south: number, north: number): number {
  const sin = Math.sin(centreLat * RADIANS);
  const cosRadius = Math.cos(radius);
  const widest = Math.asin(Math.max(-1, Math.min(1, sin / cosRadius)));
  const lat = Math.max(south * RADIANS, Math.min(north * RADIANS, widest));
  const cos = (cosRadius - sin * Math.sin(lat)) / (Math.cos(centreLat * RADIANS) * Math.cos(lat));
  return Math.acos(Math.max(-1, Math.min(1, cos))) * DEGREES;
}
