import { getPosition } from "suncalc";
import { proxy } from "valtio/vanilla";
import { type GeoPoint, wrap180 } from "@/geo/position";
import { type Colors, PALETTES } from "@/ui/palettes";
import type { ThemeName } from "@/ui/themeName";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 8, md: 12, lg: 16, sheet: 24, round: 999 } as const;
/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 44;

export interface Theme {
  name: ThemeName;
  dark: boolean;
  colors: Colors;
}

export const THEMES: Record<ThemeName, Theme> = {
  day: { name: "day", dark: false, colors: PALETTES.day },
  dusk: { name: "dusk", dark: true, colors: PALETTES.dusk },
  night: { name: "night", dark: true, colors: PALETTES.night },
};

export type ThemeChoice = ThemeName | "auto";

const DAY_ABOVE_DEG = 3;
/** The end of civil twilight, when the eye starts to adapt to the dark. */
const NIGHT_BELOW_DEG = -6;

export function themeBySun(timeMs: number, { lat, lon }: GeoPoint): ThemeName {
  const { altitude } = getPosition(new Date(timeMs), lat, lon);
  if (altitude > DAY_ABOVE_DEG) return "day";
  return altitude > NIGHT_BELOW_DEG ? "dusk" : "night";
}

/** A stand-in for the boat: the equator, where the sun keeps the device's clock. */
function clockPosition(timeMs: number): GeoPoint {
  return { lat: 0, lon: wrap180(-new Date(timeMs).getTimezoneOffset() / 4) };
}

let choice: ThemeChoice = "auto";
let sunPosition: GeoPoint | undefined;

function currentName(nowMs: number): ThemeName {
  return choice === "auto" ? themeBySun(nowMs, sunPosition ?? clockPosition(nowMs)) : choice;
}

export const appearance = proxy({ name: currentName(Date.now()) });

/** Catches up with the sun. `useSunClock` calls it every minute. */
export function refreshAppearance(nowMs = Date.now()): void {
  appearance.name = currentName(nowMs);
}

export function setSunPosition(position: GeoPoint | undefined, nowMs = Date.now()): void {
  sunPosition = position;
  refreshAppearance(nowMs);
}

/** Applies a choice without saving it. The saved one is `settings.theme`. */
export function applyThemeChoice(next: ThemeChoice, nowMs = Date.now()): void {
  choice = next;
  refreshAppearance(nowMs);
}
