import { cutDown } from "@/charts/s52/soundings";
import { toUnit, type Unit } from "@/units/preferences";
import { formatNumber } from "@/units/quantities";

/** A depth, height or clearance cut down to a tenth of the unit, so it never promises too much. */
export function cutLength(metres: number, unit: Unit): string {
  const tenths = cutDown(toUnit(metres, unit) * 10);
  return `${formatNumber(tenths / 10, tenths % 10 ? 1 : 0)} ${unit.symbol}`;
}

/** "depth 3.4 m", or "dries 0.6 m". Cutting a depth down makes its drying height no less. */
export function depthWords(metres: number, unit: Unit): string {
  const cut = cutLength(metres, unit);
  return metres < 0 ? `dries ${cut.replace("-", "")}` : `depth ${cut}`;
}

/** The range of a depth area, either end of which may be unknown. */
export function depthRangeWords(least: number | null, most: number | null, unit: Unit): string {
  if (least === null) {
    if (most === null) return "depth unknown";
    return most <= 0 ? "dries" : `depth less than ${cutLength(most, unit)}`;
  }
  if (least < 0) return depthWords(least, unit).replace("dries", "dries up to");
  if (most === null || most === least) return `${depthWords(least, unit)} or more`;
  return `${depthWords(least, unit).replace(` ${unit.symbol}`, "")} to ${cutLength(most, unit)}`;
}
