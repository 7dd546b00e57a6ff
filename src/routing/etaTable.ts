import { distanceM } from "@/geo/sphere";
import type { SailedPoint } from "@/routing/engine/types";
import type { Formatters } from "@/units/format";
import { DASH } from "@/units/missing";
import { toUnit } from "@/units/preferences";

/** More rows than this are thinned, since nobody reads a table by the minute. */
const MOST_ROWS = 80;

/** The distance still to sail from each point. */
export function distancesToGoM(points: readonly SailedPoint[]): number[] {
  const toGo = points.map(() => 0);
  for (let i = points.length - 2; i >= 0; i--) {
    toGo[i] = toGo[i + 1] + distanceM(points[i], points[i + 1]);
  }
  return toGo;
}

export function etaTable(points: readonly SailedPoint[], format: Formatters) {
  const { speed, wind } = format.units;
  const toGoM = distancesToGoM(points);
  const every = Math.ceil(points.length / MOST_ROWS);
  const shown = points.flatMap((_, i) => (i % every === 0 || i === points.length - 1 ? i : []));
  return {
    points: shown.map((i) => points[i]),
    header: ["Time", "Course", `Boat ${speed.symbol}`, `Wind ${wind.symbol}`, "TWA", "To go"],
    rows: shown.map((i) => {
      const { timeMs, leg } = points[i];
      const sailing = leg
        ? [
            leg.speedKn > 0 ? format.bearing(leg.courseDeg) : DASH,
            format.number(toUnit(leg.speedKn, speed), 1),
            `${format.number(toUnit(leg.twsKn, wind))} ${format.bearing(leg.twdDeg)}`,
            `${format.number(Math.abs(leg.twaDeg))}° ${leg.twaDeg < 0 ? "P" : "S"}`,
          ]
        : [DASH, DASH, DASH, DASH];
      return [format.dayTime(timeMs), ...sailing, leg ? format.distance(toGoM[i]) : DASH];
    }),
  };
}
