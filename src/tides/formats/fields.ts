import type { Correction, TideStation } from "@/tides/engine/station";
import { METRES_PER_FOOT } from "@/units/preferences";

/** Hears of each station that is left out of an otherwise good file, and why. */
export type OnSkipped = (name: string, cause: string) => void;

interface LevelUnit {
  kind: TideStation["kind"];
  /** To metres or knots. */
  scale: number;
  isSquared: boolean;
}

const UNITS: [RegExp, LevelUnit][] = [
  [/^(feet|ft)$/i, { kind: "height", scale: METRES_PER_FOOT, isSquared: false }],
  [/^(meters|metres|m)$/i, { kind: "height", scale: 1, isSquared: false }],
  [/^(knots|kt)$/i, { kind: "current", scale: 1, isSquared: false }],
  [/^(knots|kt)\^2$/i, { kind: "current", scale: 1, isSquared: true }],
];

export const latin1 = new TextDecoder("latin1");

export const levelUnit = (name: string) => UNITS.find(([pattern]) => pattern.test(name))?.[1];

export const directionOf = (deg: number) => (deg >= 0 && deg <= 360 ? deg % 360 : null);

export const isPosition = (lat: number, lon: number) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** A datum's or time zone's name, or null where the file gives none. */
export function knownName(text = ""): string | null {
  return /^(unknown|__END__|)$/i.test(text) ? null : text.replace(/^:/, "");
}

export function correction(minutes: number, multiply: number, add: number): Correction {
  return { minutes, multiply: multiply || 1, add };
}
