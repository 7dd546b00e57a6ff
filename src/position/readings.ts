import { wrap360 } from "@/geo/position";
import type { Readings } from "@/position/feed";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";

export type ReadingName = keyof Readings;

/** A fix, or a quickly changing value, is stale after this long. */
export const FRESH_MS = 10 * SECOND_MS;

/** These change slowly, and some instruments send them seldom. */
const LONGER_LIVES_MS: Partial<Record<ReadingName, number>> = {
  variationDeg: MINUTE_MS,
  pressureHpa: 5 * MINUTE_MS,
  waterTemperatureC: MINUTE_MS,
};

/** The latest value of each kind from one source. */
export class LatestReadings {
  private readonly held = new Map<ReadingName, { value: number; arrivedMs: number }>();

  set(name: ReadingName, value: number | null, nowMs: number): void {
    if (value !== null && Number.isFinite(value)) this.held.set(name, { value, arrivedMs: nowMs });
  }

  fresh(nowMs: number): Partial<Readings> {
    const values: Partial<Readings> = {};
    this.held.forEach(({ value, arrivedMs }, name) => {
      if (nowMs - arrivedMs <= (LONGER_LIVES_MS[name] ?? FRESH_MS)) values[name] = value;
    });
    return values;
  }
}

/** The boat's instruments before the device's, with a magnetic heading made true. */
export function mergeReadings(
  network: Partial<Readings>,
  internal: Partial<Readings>,
  modelledVariationDeg: number | undefined,
): Partial<Readings> {
  const merged = { ...internal, ...network };
  merged.variationDeg ??= modelledVariationDeg;

  // Both headings come from one compass, so that they always agree.
  const aboard = (network.headingTrueDeg ?? network.headingMagneticDeg) !== undefined;
  const { headingTrueDeg, headingMagneticDeg } = aboard ? network : internal;
  merged.headingMagneticDeg = headingMagneticDeg;
  merged.headingTrueDeg = headingTrueDeg;
  if (headingMagneticDeg !== undefined && merged.variationDeg !== undefined) {
    merged.headingTrueDeg ??= wrap360(headingMagneticDeg + merged.variationDeg);
  }
  return merged;
}
