import type { WindSource } from "@/startline/wind/choice";
import { formatAge } from "@/units/times";

const SOURCE_NAMES: Record<WindSource, string> = {
  instruments: "Instruments",
  typed: "Typed in",
  headToWind: "Head to wind",
  tacks: "Two tacks",
  forecast: "Forecast",
};

interface SourcedWind {
  twdDeg: number | null;
  source: WindSource;
  takenMs: number | null;
}

/** Where the wind came from and how old it is, or why there is none. */
export function windSourceText({ twdDeg, source, takenMs }: SourcedWind, nowMs: number): string {
  if (source === "instruments") {
    return twdDeg === null ? "No wind from the instruments" : "Instruments, live";
  }
  const text = `${SOURCE_NAMES[source]}, ${formatAge(takenMs, nowMs)}`;
  return twdDeg === null ? `${text}: too old to use` : text;
}
