/** Shown for missing data, which must never read as a zero. */
export const DASH = "–";

export type Reading = number | null | undefined;

export function isKnown(value: Reading): value is number {
  return Number.isFinite(value);
}
