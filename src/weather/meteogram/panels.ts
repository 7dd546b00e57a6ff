import type { NamedQuantity } from "@/weather/quantities";

/** One plot of the meteogram. Its quantities share a unit. */
export interface Panel {
  /** The first is drawn bold, and the second thin. */
  quantities: readonly NamedQuantity[];
  /** The quantity whose direction the row of arrows shows. */
  arrows?: NamedQuantity;
  /** In the inner unit. The axis is at least this long, so that a calm looks calm. */
  leastSpan: number;
  fromZero?: boolean;
  bars?: boolean;
  height: number;
}

export const PANELS: readonly Panel[] = [
  { quantities: ["wind", "gust"], arrows: "wind", leastSpan: 20, fromZero: true, height: 150 },
  { quantities: ["pressure"], leastSpan: 10, height: 96 },
  { quantities: ["precipitation"], leastSpan: 2, fromZero: true, bars: true, height: 72 },
  { quantities: ["cloud"], leastSpan: 100, fromZero: true, bars: true, height: 60 },
  {
    quantities: ["waves", "swell"],
    arrows: "waveDirection",
    leastSpan: 2,
    fromZero: true,
    height: 112,
  },
  { quantities: ["current"], arrows: "current", leastSpan: 1, fromZero: true, height: 112 },
  { quantities: ["temperature", "seaTemperature"], leastSpan: 6, height: 88 },
];

export const PLOTTED = [
  ...new Set(PANELS.flatMap(({ quantities, arrows }) => quantities.concat(arrows ?? []))),
];
