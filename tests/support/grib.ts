import { joinBytes, memorySource } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { Forecast } from "@/weather/forecast";
import { indexGrib } from "@/weather/grib/gribIndex";
import { writeGrib2 } from "@/weather/grib/writer";
import { readPoint } from "@/weather/point";

export const RUN = Date.UTC(2026, 4, 1);
export const HOUR = 3_600_000;

export const indexOf = (bytes) => runJob(indexGrib(memorySource(bytes)));

/** A grid from south to north and from west to east. */
export function gridOf(south, west, north, east, stepDeg) {
  const [columns, rows] = [(east - west) / stepDeg + 1, (north - south) / stepDeg + 1];
  const corners = { firstLat: south, firstLon: west, lastLat: north, lastLon: east };
  return { columns, rows, ...corners, scanningMode: 0x40 };
}

/** A message of wave height, unless told otherwise. `value` is a number or a function of place. */
export function message(value, { hour = 0, grid = gridOf(40, -10, 50, 0, 1), ...rest } = {}) {
  const { columns, rows, firstLat, firstLon, lastLat, lastLon } = grid;
  const values = Float32Array.from({ length: columns * rows }, (_, at) => {
    const lat = firstLat + (Math.floor(at / columns) * (lastLat - firstLat)) / (rows - 1);
    const lon = firstLon + ((at % columns) * (lastLon - firstLon)) / (columns - 1);
    return typeof value === "function" ? value(lat, lon) : value;
  });
  const times = { runTimeMs: RUN, validTimeMs: RUN + hour * HOUR };
  const product = { code: [10, 0, 3], levelType: 1, level: 0, precision: 1 / 1024 };
  return writeGrib2({ ...product, ...times, grid, values, ...rest });
}

/** Each argument is a file's messages. Files are named "0", "1" and so on. */
export async function forecastOf(...files) {
  const indexes = await Promise.all(files.map((messages) => indexOf(joinBytes(messages))));
  return new Forecast(indexes.map((index, i) => ({ id: `${i}`, name: `${i}`, index })));
}

export const pointOf = (forecast, lat, lon, hour = 0) =>
  runJob(readPoint(forecast, { lat, lon }, RUN + hour * HOUR));
