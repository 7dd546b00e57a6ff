import { bboxContains } from "@/geo/bbox";
import { type GeoPoint, wrap180 } from "@/geo/position";
import { greatCircleTrack } from "@/geo/sphere";
import { Forecast } from "@/weather/forecast";
import { type Corridor, corridorOutline } from "@/weather/greatCircle/corridor";
import { OUTER } from "@/weather/greatCircle/plan";
import { corridorOf } from "@/weather/greatCircle/section";
import type { Quantity } from "@/weather/quantities";

/** A grid or a corridor. The ring's longitudes run on without a jump. */
export interface Outlined {
  outline(): GeoPoint[];
}

const parts = new WeakMap<Forecast, { alone: Forecast; corridor?: Corridor }[]>();

function partsOf(forecast: Forecast) {
  let files = parts.get(forecast);
  if (!files) {
    files = forecast.files.map((file) => ({
      alone: new Forecast([file]),
      corridor: corridorOf(file.index),
    }));
    parts.set(forecast, files);
  }
  return files;
}

/** The legs of the newest corridor that has data at a time, since its window shows only a part. */
export function trackAt(forecast: Forecast, quantity: Quantity, timeMs: number): GeoPoint[][] {
  const runOf = ({ alone }: { alone: Forecast }) => alone.onlyOrigin(quantity)?.runTimeMs ?? 0;
  const [newest] = partsOf(forecast)
    .filter(({ alone, corridor }) => corridor && alone.gridsAt(quantity, timeMs).length > 0)
    .sort((a, b) => runOf(b) - runOf(a));
  const via = newest?.corridor?.via ?? [];
  return via.slice(1).map((end, at) => greatCircleTrack(via[at], end));
}

/** Where there is data at a time: each ordinary file's grids, and each corridor's window. */
export function coverageAt(forecast: Forecast, quantity: Quantity, timeMs: number): Outlined[] {
  const shapes = partsOf(forecast).flatMap(({ alone, corridor }): Outlined[] => {
    const grids = alone.gridsAt(quantity, timeMs);
    if (!corridor || grids.length === 0) return grids;
    const ringAt = (halfWidthNm: number) => corridorOutline({ ...corridor, halfWidthNm }, timeMs);
    const rings = [ringAt(corridor.halfWidthNm)];
    if (quantity === "pressure" && corridor.halfWidthNm < OUTER.halfWidthNm) {
      // Only the size of its grids tells that a file has the outer pressure.
      const isHeld = (point: GeoPoint) => grids.some(({ bbox }) => bboxContains(bbox, point));
      if (ringAt(OUTER.halfWidthNm * 0.95).every(isHeld)) rings.push(ringAt(OUTER.halfWidthNm));
    }
    return rings.map((ring) => ({ outline: () => unwrapped(ring) }));
  });
  return Array.from(new Set(shapes));
}

function unwrapped(ring: GeoPoint[]): GeoPoint[] {
  const [first] = ring;
  let lon = first.lon;
  const points = [...ring, first].map((point) => ({
    lat: point.lat,
    lon: (lon += wrap180(point.lon - lon)),
  }));
  if (Math.abs(lon - first.lon) < 180) return points;
  // A ring round a pole closes along the chart's edge.
  const lat = ring.reduce((sum, point) => sum + point.lat, 0) > 0 ? 90 : -90;
  return [...points, { lat, lon }, { lat, lon: first.lon }];
}
