import { GENERIC_POLARS } from "@/boat/polar/generic";
import { runJob } from "@/jobs/runner";
import { findRoute } from "@/routing/engine/findRoute";
import { geoJsonLand } from "@/routing/engine/land/geoJson";

export const HOUR = 3_600_000;
export const polar = GENERIC_POLARS[1];

/** A northerly of `knotsAt(hours, lat, lon)`, where null is no data. It holds to its windows. */
export function northerly(knotsAt, hours = 72) {
  const windows = [];
  const within = (fromMs, toMs) => ({
    read(lat, lon, timeMs, out) {
      const knots = timeMs < fromMs || timeMs > toMs ? null : knotsAt(timeMs / HOUR, lat, lon);
      out[0] = 0;
      out[1] = -knots;
      return knots !== null;
    },
  });
  return {
    windows,
    whole: within(0, Infinity),
    timeRange: [0, hours * HOUR],
    *sampler(fromMs, toMs) {
      windows.push(toMs - fromMs);
      return within(fromMs, toMs);
    },
  };
}

export const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];
export const landOf = (...polygons) => [
  geoJsonLand("test land", JSON.stringify({ type: "MultiPolygon", coordinates: polygons })),
];
export const requestWith = (changes) => ({
  from: { lat: 0, lon: 0 },
  to: { lat: 0, lon: 1 },
  departureMs: 0,
  stepMin: 60,
  polar,
  wind: northerly(() => 12),
  land: [],
  ...changes,
});
export const route = (changes = {}) => runJob(findRoute(requestWith(changes)));
