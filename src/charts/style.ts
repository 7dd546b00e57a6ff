import { proxy, subscribe } from "valtio/vanilla";

import { boatProfile } from "@/boat/store";
import type { ChartStyle } from "@/charts/chart";
import { persisted } from "@/settings/persisted";
import { settings } from "@/settings/store";
import type { ThemeName } from "@/ui/themeName";

/** Stands until the draught is known. It is deep enough for nearly any yacht. */
const UNSET_SAFETY_DEPTH_M = 5;
export const MARGIN_LIMITS_M = [0, 30] as const;

export const chartChoice = proxy({
  /** Water wanted under the keel. */
  marginM: 2,
  soundings: true,
  lights: true,
  names: true,
  outlines: true,
  margins: false,
  prefer: "scale" as "scale" | "vector" | "raster",
  /** The chart that stays on top whatever the zoom. */
  pinnedId: null as string | null,
  /** Ids, top first. An overlay that is not listed lies above those that are. */
  overlayOrder: [] as readonly string[],
  /** From 0 to 1 by id. An overlay that is not listed is opaque. */
  overlayOpacity: {} as Readonly<Record<string, number>>,
});

export type ChartChoice = typeof chartChoice;

export function loadChartChoice(): Promise<void> {
  return persisted("charts", chartChoice, ({ marginM, ...switches }) => {
    const [least, most] = MARGIN_LIMITS_M;
    const isSound = typeof marginM === "number" && marginM >= least && marginM <= most;
    return isSound ? { ...switches, marginM } : switches;
  });
}

export function safetyDepthOf(draughtM: number | null, marginM: number): number {
  // To the millimetre, so that the sum's last bit cannot tip it past a contour of the same depth.
  return draughtM === null ? UNSET_SAFETY_DEPTH_M : Number((draughtM + marginM).toFixed(3));
}

export function chartStyle(theme: ThemeName): ChartStyle {
  const { marginM, soundings, lights, names, margins } = chartChoice;
  return {
    theme,
    depthUnit: settings.depth,
    heightUnit: settings.height,
    safetyDepthM: safetyDepthOf(boatProfile.draughtM, marginM),
    soundings,
    lights,
    names,
    margins,
    today: new Date().toISOString().slice(0, 10),
  };
}

/** Calls back when `chartStyle` may have changed. Returns the way to stop. */
export function watchChartStyle(changed: () => void): () => void {
  const stops = [chartChoice, boatProfile, settings].map((store) => subscribe(store, changed));
  return () => stops.forEach((stop) => stop());
}
