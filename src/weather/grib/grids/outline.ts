import { type Bbox, bboxFromSpan, bboxOfTrack, bboxWidthDeg } from "@/geo/bbox";
import { type GeoPoint, wrap180 } from "@/geo/position";
import type { Grid } from "@/weather/grib/grids/grid";

export function boxOutline(bbox: Bbox): GeoPoint[] {
  const [south, west, north] = bbox;
  const east = west + bboxWidthDeg(bbox);
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
  ];
}

/** The position of a fractional column and row. */
type PointAt = (column: number, row: number) => GeoPoint;

/** The box and outline of a grid whose edges are curves on the chart. */
export function footprintOf(
  columns: number,
  rows: number,
  pointAt: PointAt,
  locate: Grid["locate"],
): Pick<Grid, "bbox" | "outline"> {
  const edge = (stepsASide: number) => edgeOf(columns - 1, rows - 1, stepsASide, pointAt);
  const poles = [-90, 90].filter((lat) => locate(lat, 0, new Float64Array(2)));
  const [south, west, north, east] = bboxOfTrack(edge(1024));
  const bbox: Bbox =
    poles.length > 0
      ? bboxFromSpan(Math.min(south, ...poles), -180, Math.max(north, ...poles), 360)
      : [south, west, north, east];

  function outline(): GeoPoint[] {
    if (poles.length > 1) return boxOutline(bbox);
    const ring = edge(96);
    const [first, last] = [ring[0], ring[ring.length - 1]];
    if (Math.abs(last.lon - first.lon) < 180) return ring.slice(0, -1);
    const lat = poles[0] ?? Math.sign(first.lat) * 90;
    return [...ring, { lat, lon: last.lon }, { lat, lon: first.lon }];
  }
  return { bbox, outline };
}

/** Once round the edge and back to the first point, with no jump in longitude. */
function edgeOf(width: number, height: number, stepsASide: number, pointAt: PointAt): GeoPoint[] {
  const corners = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
    [0, 0],
  ];
  const { lat, lon } = pointAt(0, 0);
  const ring = [{ lat, lon: wrap180(lon) }];
  for (let side = 0; side < 4; side++) {
    const [[x0, y0], [x1, y1]] = [corners[side], corners[side + 1]];
    for (let step = 1; step <= stepsASide; step++) {
      const share = step / stepsASide;
      const point = pointAt(x0 + (x1 - x0) * share, y0 + (y1 - y0) * share);
      const before = ring[ring.length - 1].lon;
      ring.push({ lat: point.lat, lon: before + wrap180(point.lon - before) });
    }
  }
  return ring;
}

const AREA_STEPS = 32;

/** The least and greatest x and y that a projection gives an area, with room for its bulges. */
export function extentOf(
  area: Bbox,
  project: (lat: number, lon: number, out: Float64Array) => unknown,
): [x0: number, y0: number, x1: number, y1: number] {
  const [south, west, north] = area;
  const place = new Float64Array(2);
  const xs: number[] = [];
  const ys: number[] = [];
  for (let i = 0; i <= AREA_STEPS; i++) {
    // A cone sends the far pole to infinity.
    const lat = Math.min(89.99, Math.max(-89.99, south + ((north - south) * i) / AREA_STEPS));
    for (let j = 0; j <= AREA_STEPS; j++) {
      project(lat, west + (bboxWidthDeg(area) * j) / AREA_STEPS, place);
      xs.push(place[0]);
      ys.push(place[1]);
    }
  }
  const [x0, y0, x1, y1] = [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  const room = Math.max(x1 - x0, y1 - y0) / AREA_STEPS;
  return [x0 - room, y0 - room, x1 + room, y1 + room];
}
