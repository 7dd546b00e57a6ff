import type { ChartDisplay } from "@/charts/chart";
import type { Feature } from "@/charts/s57/cell";

/** Whether a feature belongs on the chart at this scale and date. */
export function isShownAt(feature: Feature, view: ChartDisplay): boolean {
  // The areas that tile the cell would leave holes.
  if (feature.group === 1) return true;
  const smallest = Number(feature.attributes.SCAMIN);
  return !(smallest > 0 && view.scale > smallest) && isInForce(feature, view.style.today);
}

/** Whether an ISO date lies within a feature's dates and its season. Both ends count. */
export function isInForce({ attributes }: Feature, today: string): boolean {
  const { DATSTA, DATEND, PERSTA, PEREND } = attributes;
  if (!DATSTA && !DATEND && !PERSTA) return true;
  const date = today.slice(0, 10).replace(/-/g, "");
  // A date may stop at the year or the month. One that cannot be read hides nothing.
  if (FIXED_DATE.test(DATSTA) && date < DATSTA) return false;
  if (FIXED_DATE.test(DATEND) && date.slice(0, DATEND.length) > DATEND) return false;
  const from = SEASON_DATE.exec(PERSTA);
  const to = SEASON_DATE.exec(PEREND);
  if (!from || !to) return true;
  const [first, last, day] = [from[1] + (from[2] ?? "01"), to[1] + (to[2] ?? "31"), date.slice(4)];
  return first <= last ? day >= first && day <= last : day >= first || day <= last;
}

const FIXED_DATE = /^\d{4}(\d\d){0,2}$/;
/** A season comes round every year, whether or not the cell names one. */
const SEASON_DATE = /^(?:--|\d{4})(\d\d)(\d\d)?$/;

/**
 * SCAMIN is set for a ship's monitor at arm's length. On a phone's finer points it would leave a
 * harbour with no buoys or depths, so what a yacht steers by stays this much longer.
 */
export const SCAMIN_GRACE = 2.5;

/** Soundings stay longer still, spaced out, or zooming in from a coastal cell would lose them all. */
export const SOUNDING_GRACE = 8;

/** The quilt may keep a cell on top at an eighth of its scale, where it still needs its buoys. */
const AID_GRACE = 4;
const AIDS_AND_DANGERS = /^(BOY|BCN|LIT|LIGHTS|TOPMAR|DAYMAR|UWTROC|WRECKS|OBSTRN)/i;

/** How many times its SCAMIN an aid, a landmark or a danger stays. */
export function graceOf(feature: Feature): number {
  return AIDS_AND_DANGERS.test(feature.class) ? AID_GRACE : SCAMIN_GRACE;
}
