import { readFile, stat, writeFile } from "node:fs/promises";
import { basename } from "node:path";

import { InputError } from "@/bytes/errors";
import { fileText } from "@/bytes/text";
import { baseLand } from "@/charts/base/land";
import { openGrib } from "@/cli/gribFile";
import { aboutFile, columns, printResult, runWithProgress } from "@/cli/output";
import { openPolar } from "@/cli/polar";
import type { LandSource } from "@/geo/land";
import type { GeoPoint } from "@/geo/position";
import { openAsset } from "@/platform/assets";
import { findRoute } from "@/routing/engine/findRoute";
import { forecastSources } from "@/routing/engine/forecastWind";
import { geoJsonLand } from "@/routing/engine/land/geoJson";
import { utc } from "@/routing/engine/outcome";
import type { SailedPoint, RoutingResult } from "@/routing/engine/types";
import { formatPosition } from "@/units/coordinates";
import { HOUR_MS, METRES_PER_NM } from "@/units/measures";
import { formatDirection } from "@/units/quantities";
import { formatTimeSpan } from "@/units/times";
import { Forecast, type ForecastFile } from "@/weather/forecast";

const MAX_LAND_BYTES = 256 * 1024 * 1024;

interface RouteOptions {
  grib: string[];
  polar: string;
  from: GeoPoint;
  to: GeoPoint;
  departure: number;
  stepMin: number;
  maxWindKn?: number;
  maxGustKn?: number;
  maxWaveM?: number;
  offLandNm: number;
  polarPercent: number;
  land?: string;
  gpx?: string;
  json?: boolean;
}

export async function printRoute(options: RouteOptions): Promise<void> {
  const { from, to, departure: departureMs, stepMin } = options;
  const polar = await openPolar(options.polar);
  const land = [await openLand(options.land)];
  const files: ForecastFile[] = [];
  for (const path of options.grib) files.push(await openGrib(path));
  const sources = forecastSources(new Forecast(files));
  const { maxWindKn, maxGustKn, maxWaveM, polarPercent } = options;
  const offLandM = options.offLandNm * METRES_PER_NM;
  const constraints = { maxWindKn, maxGustKn, maxWaveM, offLandM, polarPercent };

  const began = performance.now();
  const job = findRoute({ from, to, departureMs, stepMin, polar, land, constraints, ...sources });
  const result = await runWithProgress("Routing", job);
  const { state, outcome, reason, etaMs, avoided, warnings } = result;
  const answer = {
    state,
    outcome,
    reason,
    hours: etaMs === null ? null : (etaMs - departureMs) / HOUR_MS,
    eta: etaMs === null ? null : new Date(etaMs).toISOString(),
    searchMs: Math.round(performance.now() - began),
    avoided,
    warnings,
    points: result.points.map(({ lat, lon, timeMs, leg }) => ({
      lat,
      lon,
      time: new Date(timeMs).toISOString(),
      ...leg,
    })),
  };
  printResult(options, answer, () => describe(result, departureMs));
  if (options.gpx !== undefined) await saveGpx(options.gpx, result);
}

async function saveGpx(path: string, { points, state }: RoutingResult): Promise<void> {
  if (points.length === 0) return;
  const { writeGpx } = await import("@/routes/gpx/write");
  const name = state === "done" ? "Weather route" : "Weather route (stops short)";
  await aboutFile(path, () => writeFile(path, writeGpx({ routes: [{ name, points }] })));
}

function describe(
  { points, etaMs, reason, avoided, warnings }: RoutingResult,
  departureMs: number,
) {
  const verdict =
    etaMs === null
      ? `No arrival. ${reason}`
      : `Arrives at ${utc(etaMs)}, after ${formatTimeSpan(etaMs - departureMs)}.`;
  if (points.length === 0) return verdict;
  const heading = ["Time", "Position", "Course", "Speed", "TWS", "TWD", "TWA"];
  const table = columns([heading, ...points.map(rowOf)]);
  return [
    ...table,
    "",
    verdict,
    `Kept off ${avoided.join(", ")}. Depths and rocks were not checked.`,
    ...warnings,
  ];
}

function rowOf(point: SailedPoint): string[] {
  const place = [utc(point.timeMs), formatPosition(point)];
  if (!point.leg) return place;
  const { courseDeg, speedKn, twsKn, twdDeg, twaDeg } = point.leg;
  return [
    ...place,
    formatDirection(courseDeg),
    `${speedKn.toFixed(1)} kn`,
    `${twsKn.toFixed(1)} kn`,
    formatDirection(twdDeg),
    `${Math.abs(twaDeg).toFixed(0)}° ${twaDeg < 0 ? "port" : "starboard"}`,
  ];
}

async function openLand(path: string | undefined): Promise<LandSource> {
  if (path === undefined) return baseLand(() => openAsset("baseChart"));
  return aboutFile(path, async () =>
    geoJsonLand(basename(path), await textOf(path, MAX_LAND_BYTES)),
  );
}

async function textOf(path: string, maxBytes: number): Promise<string> {
  if ((await stat(path)).size > maxBytes) {
    throw new InputError(`The file is over the limit of ${maxBytes / 1024 / 1024} MB`);
  }
  return fileText(await readFile(path));
}
