import { XMLBuilder } from "fast-xml-parser";

import { type GeoPoint, wrap180 } from "@/geo/position";

export interface GpxPoint extends GeoPoint {
  name?: string;
  timeMs?: number;
}

export interface GpxLine {
  name: string;
  points: readonly GpxPoint[];
}

export interface GpxContent {
  waypoints?: readonly GpxPoint[];
  routes?: readonly GpxLine[];
  tracks?: readonly GpxLine[];
}

/** XML has no way to write most control characters. */
const text = (name?: string) => name?.replace(/[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g, "");

/** GPX allows no exponent. */
const decimal = (deg: number) => (Math.abs(deg) < 1e-6 ? deg.toFixed(12) : String(deg));

const element = ({ lat, lon, name, timeMs }: GpxPoint) => ({
  "@_lat": decimal(lat),
  "@_lon": decimal(wrap180(lon)),
  time: timeMs === undefined ? undefined : new Date(timeMs).toISOString(),
  name: text(name),
});

export function writeGpx({ waypoints = [], routes = [], tracks = [] }: GpxContent): string {
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Fairlead",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      wpt: waypoints.map(element),
      rte: routes.map(({ name, points }) => ({ name: text(name), rtept: points.map(element) })),
      trk: tracks.map(({ name, points }) => ({
        name: text(name),
        trkseg: { trkpt: points.map(element) },
      })),
    },
  });
}
