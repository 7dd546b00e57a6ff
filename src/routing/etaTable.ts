import { wrap180 } from "@/geo/position";
import { distanceM } from "@/geo/sphere";
import type { SailedPoint } from "@/routing/engine/types";
import type { Formatters } from "@/units/format";
import { MINUTE_MS } from "@/units/measures";
import { DASH } from "@/units/missing";
import { toUnit } from "@/units/preferences";

/** More rows than this are thinned, since nobody reads a table by the minute. */
const MOST_ROWS = 60;
const ROW_GAPS_MS = [5, 15, 30, 60, 120, 180, 360].map((minutes) => minutes * MINUTE_MS);

/** The distance still to sail from each point. */
export function distancesToGoM(points: readonly SailedPoint[]): number[] {
  const toGo = points.map(() => 0);
  for (let i = points.length - 2; i >= 0; i--) {
    toGo[i] = toGo[i + 1] + distanceM(points[i], points[i + 1]);
  }
  return toGo;
}

/** A smaller change of course than this may be left out of a long table. */
const TURN_DEG = 30;

/** A tack, a gybe or a sharp turn. Without its row, the row before would point the wrong way. */
function turnsAt(points: readonly SailedPoint[], i: number): boolean {
  const [before, leg] = [points[i - 1].leg, points[i].leg];
  if (!before || !leg) return false;
  const turnDeg = Math.abs(wrap180(leg.courseDeg - before.courseDeg));
  return turnDeg >= TURN_DEG || leg.twaDeg < 0 !== before.twaDeg < 0;
}

/** Thinned by time, since the router's points crowd near land. Ends and turns are always kept. */
function shownIndices(points: readonly SailedPoint[]): number[] {
  const all = points.map((_, i) => i);
  if (points.length <= MOST_ROWS) return all;
  const last = points.length - 1;
  const leastMs = (points[last].timeMs - points[0].timeMs) / MOST_ROWS;
  const gapMs = ROW_GAPS_MS.find((ms) => ms >= leastMs) ?? leastMs;
  const slot = (i: number) => Math.floor((points[i].timeMs - points[0].timeMs) / gapMs);
  return all.filter((i) => i === 0 || i === last || slot(i) > slot(i - 1) || turnsAt(points, i));
}

export function etaTable(points: readonly SailedPoint[], format: Formatters) {
  const { speed, wind } = format.units;
  const toGoM = distancesToGoM(points);
  const shown = shownIndices(points);
  // The zone stands once, in the heading, which leaves a phone room for the wind.
  const times = shown.map((i) => format.dayTime(points[i].timeMs).split(" "));
  return {
    points: shown.map((i) => points[i]),
    header: [
      `Time ${times[0].at(-1)}`,
      "Course",
      "TWA",
      `Wind ${wind.symbol}`,
      "From",
      `Boat ${speed.symbol}`,
      "To go",
    ],
    rows: shown.map((i, row) => {
      const { leg } = points[i];
      const sailing = leg
        ? [
            leg.speedKn > 0 ? format.bearing(leg.courseDeg) : DASH,
            `${format.number(Math.abs(leg.twaDeg))}° ${leg.twaDeg < 0 ? "P" : "S"}`,
            format.number(toUnit(leg.twsKn, wind)),
            format.bearing(leg.twdDeg),
            format.number(toUnit(leg.speedKn, speed), 1),
          ]
        : [DASH, DASH, DASH, DASH, DASH];
      return [
        times[row].slice(0, -1).join(" "),
        ...sailing,
        leg ? format.distance(toGoM[i]) : DASH,
      ];
    }),
  };
}
