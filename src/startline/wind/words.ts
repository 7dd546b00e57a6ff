import type { Bias } from "@/startline/engine/types";
import type { WindSource } from "@/startline/wind/choice";
import { formatNumber } from "@/units/quantities";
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
  source: WindSource | "practice";
  takenMs: number | null;
}

/** Where the wind came from and how old it is, or why there is none. */
export function windSourceText({ twdDeg, source, takenMs }: SourcedWind, nowMs: number): string {
  if (source === "practice") return "Practice wind";
  if (source === "instruments") {
    return twdDeg === null ? "No wind from the instruments" : "Instruments, live";
  }
  const text = `${SOURCE_NAMES[source]}, ${formatAge(takenMs, nowMs)}`;
  return twdDeg === null ? `${text}: too old to use` : text;
}

/** The favoured end in a corner of the screen. */
export function biasGlance({ favoured, deg }: Bias): string {
  if (favoured === "square") return "Square";
  return `${favoured === "pin" ? "Pin" : "Boat"} by ${formatNumber(Math.abs(deg))}°`;
}

/** The favoured end in a line, and a warning if the wind and the ends belie the expected start. */
export function biasWords(
  bias: Bias | null | undefined,
  wind: { twdDeg: number | null; start: Bias["start"] },
): { title: string; warning?: string } {
  if (wind.twdDeg === null) return { title: "Set the wind for the bias" };
  if (!bias) return { title: "Set the line for the bias" };
  const warning =
    bias.start === wind.start
      ? undefined
      : `This wind makes the start ${bias.start}. Check the wind and the ends.`;
  if (bias.favoured === "square") return { title: "Square line", warning };
  const end = bias.favoured === "pin" ? "Pin" : "Boat end";
  const figures = [
    `${formatNumber(Math.abs(bias.deg))}°`,
    `${formatNumber(bias.metres)} m`,
    `${formatNumber(bias.boatLengths, 1)} lengths`,
  ];
  return { title: `${end} by ${figures.join(" · ")}`, warning };
}
