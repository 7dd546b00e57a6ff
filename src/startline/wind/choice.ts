import { proxy } from "valtio/vanilla";

const WIND_SOURCES = ["instruments", "typed", "headToWind", "tacks", "forecast"] as const;
export type WindSource = (typeof WIND_SOURCES)[number];
const CURRENT_SOURCES = ["none", "instruments", "typed"] as const;
export type CurrentSource = (typeof CURRENT_SOURCES)[number];

/** What the racer has set. It is kept across restarts. */
export const windChoice = proxy({
  source: "instruments" as WindSource,
  /** The wind as it was typed or taken, for every source but the instruments. */
  twdDeg: null as number | null,
  twsKn: null as number | null,
  takenMs: null as number | null,
  /** The file that a forecast wind came from. */
  forecastName: "",
  dampingS: 10,
  start: "upwind" as "upwind" | "downwind",
  currentSource: "none" as CurrentSource,
  setDeg: null as number | null,
  driftKn: null as number | null,
  currentTakenMs: null as number | null,
  usesPolar: true,
  /** Null until given, since a guess would pass for a time to burn. */
  targetKn: null as number | null,
  twaDeg: 42,
  turnRateDegS: 8,
  accelTauS: 10,
});

export type WindChoice = typeof windChoice;

export const WIND_LIMITS = {
  twdDeg: { min: 0, max: 360 },
  twsKn: { min: 0, max: 100 },
  dampingS: { min: 1, max: 60 },
  setDeg: { min: 0, max: 360 },
  driftKn: { min: 0, max: 15 },
  targetKn: { min: 0.5, max: 60 },
  twaDeg: { min: 20, max: 75 },
  turnRateDegS: { min: 1, max: 60 },
  accelTauS: { min: 1, max: 120 },
};

export type WindFigure = keyof typeof WIND_LIMITS;

export function isAllowed(figure: WindFigure, value: unknown): value is number {
  const { min, max } = WIND_LIMITS[figure];
  return typeof value === "number" && value >= min && value <= max;
}

const OPTIONS: Record<string, readonly unknown[]> = {
  source: WIND_SOURCES,
  currentSource: CURRENT_SOURCES,
  start: ["upwind", "downwind"],
  usesPolar: [true, false],
};

/** Keeps what is sound in a saved choice. */
export function repairWindChoice(saved: Partial<WindChoice>): Partial<WindChoice> {
  const kept = Object.entries(saved).filter(([key, value]) => {
    if (key in WIND_LIMITS) return isAllowed(key as WindFigure, value);
    if (key in OPTIONS) return OPTIONS[key].includes(value);
    if (key === "forecastName") return typeof value === "string";
    return key in windChoice && Number.isFinite(value);
  });
  return Object.fromEntries(kept);
}
