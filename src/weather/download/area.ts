import { proxy } from "valtio/vanilla";

import { type Bbox, bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { latAtY, lonAtX } from "@/geo/mercator";
import { type GeoPoint, wrap180 } from "@/geo/position";
import type { Projection } from "@/map/camera";

/** The box on the chart while the download sheet is open. */
export const downloadArea = proxy({ box: null as Bbox | null });

/** Edges keep to quarter degrees, and a box is never too small to hold a few grid points. */
const SNAP_DEG = 0.25;
const LEAST_DEG = 1;
/** Keeps the corners clear of the data bar, the buttons and the sheet. */
const INSET_POINTS = { top: 170, bottom: 90, side: 76 };

export const CORNERS = [
  { name: "North-west", isNorth: true, isEast: false },
  { name: "North-east", isNorth: true, isEast: true },
  { name: "South-east", isNorth: false, isEast: true },
  { name: "South-west", isNorth: false, isEast: false },
] as const;
export type Corner = (typeof CORNERS)[number];

const snapped = (deg: number) => Math.round(deg / SNAP_DEG) * SNAP_DEG + 0;

export function cornerOf(box: Bbox, { isNorth, isEast }: Corner): GeoPoint {
  return { lat: box[isNorth ? 2 : 0], lon: box[isEast ? 3 : 1] };
}

/** An edge moves the short way to the pin, so it can cross 180°, and stops at the opposite edge. */
export function withCorner(box: Bbox, { isNorth, isEast }: Corner, to: GeoPoint): Bbox {
  const [south, west, north, east] = box;
  const growth = isEast ? wrap180(snapped(to.lon) - east) : wrap180(west - snapped(to.lon));
  const width = Math.max(LEAST_DEG, bboxWidthDeg(box) + growth);
  return bboxFromSpan(
    isNorth ? south : Math.min(snapped(to.lat), north - LEAST_DEG),
    isEast ? west : east - width,
    isNorth ? Math.max(snapped(to.lat), south + LEAST_DEG) : north,
    width,
  );
}

/** The part of the chart that no sheet covers. */
export function areaInView(projection: Projection, cover: { left: number; bottom: number }): Bbox {
  const { width, height } = projection.size;
  const { top, bottom, side } = INSET_POINTS;
  const lowest = Math.max(top + 80, height - cover.bottom - bottom);
  const points = [cover.left + side, width - side].flatMap((x) =>
    [top, lowest].map((y) => projection.screenToWorld(x, y)),
  );
  const [west, widthDeg] = spanOf(points.map(({ x }) => lonAtX(x)));
  const [south, heightDeg] = spanOf(points.map(({ y }) => latAtY(y)));
  return bboxFromSpan(south, west, Math.min(90, south + heightDeg), widthDeg);
}

function spanOf(degrees: number[]): [start: number, extent: number] {
  const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
  const extent = Math.max(LEAST_DEG, snapped(high - low));
  return [snapped((low + high - extent) / 2), extent];
}
