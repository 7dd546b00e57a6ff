import { writeFile } from "node:fs/promises";
import path from "node:path";

import { joinBytes } from "@/bytes/source";
import { beginRun, commitRun } from "@/server/forecasts/store";
import { HOUR_MS } from "@/units/measures";
import { writeGrib2 } from "@/weather/grib/writer";

export const RUN_MS = Date.UTC(2026, 4, 1, 6);

export const eastMps = (lat, lon, hours) =>
  lat / 4 + 9 * Math.sin((lon * Math.PI) / 90) + hours / 3;
export const northMps = (lat) => -lat / 7;
export const isLand = (lat, lon) => lat >= 2 && lon === 181;

/** One time of a made-up world at 1°. Waves stop at land, and all the rain falls from 0 to 3 h. */
export function worldStep(runTimeMs, hours) {
  const grid = { columns: 360, rows: 181, firstLat: 90, firstLon: 0, lastLat: -90, lastLon: 359 };
  const field = (code, levelType, level, valueAt, more = {}) =>
    writeGrib2({
      ...{ code, levelType, level, runTimeMs, centre: 7, process: 96, precision: 1e-4, ...more },
      validTimeMs: runTimeMs + hours * HOUR_MS,
      grid: { ...grid, scanningMode: 0 },
      values: new Float32Array(360 * 181).map((_, at) =>
        valueAt(90 - Math.floor(at / 360), at % 360, hours),
      ),
    });
  const sinceLast = { meanFromMs: runTimeMs + (hours - 3) * HOUR_MS };
  return joinBytes([
    field([0, 2, 2], 103, 10, eastMps),
    field([0, 2, 3], 103, 10, northMps),
    field([10, 0, 3], 1, 0, (lat, lon) => (isLand(lat, lon) ? NaN : 2 + lat / 50)),
    ...(hours > 0 ? [field([0, 1, 7], 1, 0, () => (hours === 3 ? 4 / 3600 : 0), sinceLast)] : []),
  ]);
}

/** Commits a run with one file for each time. */
export async function storeWorld(store, modelId, runTimeMs = RUN_MS, times = [0, 3, 6, 9, 12]) {
  const draft = await beginRun(store, modelId);
  for (const hours of times) {
    await writeFile(path.join(draft.folder, `f${hours}.grb2`), worldStep(runTimeMs, hours));
  }
  return commitRun(draft);
}
