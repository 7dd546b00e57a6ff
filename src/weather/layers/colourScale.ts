import { BASE_PALETTES } from "@/charts/base/palette";
import type { ThemeName } from "@/ui/themeName";
import { fromUnit, toUnit, type Unit } from "@/units/preferences";
import { roundTicks } from "@/units/ticks";

export const SCALE_STEPS = 256;

/** Daylight colours, evenly spaced along a bar from `min` to `max`, in the quantity's own unit. */
export interface ColourScale {
  min: number;
  max: number;
  colours: readonly number[];
  /** The bar follows the square root, for quantities that are mostly small. */
  favoursLow?: boolean;
  /** At `min` the chart is left as it is. */
  startsClear?: boolean;
}

/** One ramp of rising brightness serves every quantity at night, with no blue in it. */
const NIGHT_COLOURS = [0x000000, 0x200400, 0x3c0c00, 0x501800, 0x602a00];
/** Dusk adds the daylight hue to a dark chart, at a brightness that rises with the value. */
const DUSK_LUMA = { least: 10, most: 62 };
/** The share of a pale colour's white that dusk takes out, since dimmed it would be grey. */
const DUSK_DEEPENING = 0.7;

const tables = new WeakMap<ColourScale, Partial<Record<ThemeName, Uint32Array>>>();

/** How far along the bar a value lies, from 0 to 1. */
export function fractionOf({ min, max, favoursLow }: ColourScale, value: number): number {
  const fraction = value <= min ? 0 : value >= max ? 1 : (value - min) / (max - min);
  return favoursLow ? Math.sqrt(fraction) : fraction;
}

/** The scale's steps as opaque RGBA pixels. */
export function pixelTable(scale: ColourScale, theme: ThemeName): Uint32Array {
  const themed = tables.get(scale) ?? {};
  tables.set(scale, themed);
  return (themed[theme] ??= Uint32Array.from({ length: SCALE_STEPS }, (_, step) => {
    const [red, green, blue] = tintAt(scale, theme, step / (SCALE_STEPS - 1));
    return 0xff000000 | (blue << 16) | (green << 8) | red;
  }));
}

/** Red, green and blue as they come out over the sea, a fraction of the way along the bar. */
export function colourOverSea(scale: ColourScale, theme: ThemeName, fraction: number): number[] {
  const sea = channelsOf(BASE_PALETTES[theme].sea);
  return tintAt(scale, theme, fraction).map((tint, i) => {
    const product = (tint * sea[i]) / 255;
    return Math.round(theme === "day" ? product : tint + sea[i] - product);
  });
}

export function channelsOf(colour: number | string): number[] {
  const rgb = typeof colour === "string" ? parseInt(colour.slice(1, 7), 16) : colour;
  return [16, 8, 0].map((shift) => (rgb >> shift) & 255);
}

function tintAt(scale: ColourScale, theme: ThemeName, fraction: number): number[] {
  const colours = theme === "night" ? NIGHT_COLOURS : scale.colours;
  const place = fraction * (colours.length - 1);
  const below = Math.min(colours.length - 2, Math.floor(place));
  const to = channelsOf(colours[below + 1]);
  const mixed = channelsOf(colours[below]).map(
    (from, i) => from + (to[i] - from) * (place - below),
  );
  if (theme !== "dusk") return mixed.map(Math.round);
  const hue = mixed.map((channel) => channel - DUSK_DEEPENING * Math.min(...mixed));
  const least = scale.startsClear ? 0 : DUSK_LUMA.least;
  const luma = least + (DUSK_LUMA.most - least) * fraction ** 0.7;
  const gain = luma / (0.3 * hue[0] + 0.59 * hue[1] + 0.11 * hue[2]);
  return hue.map((channel) => Math.min(255, Math.round(channel * gain)));
}

/** Round figures in the user's unit, each with its place on the bar, spaced so that none touch. */
export function ticksOf(scale: ColourScale, unit: Unit): { label: string; at: number }[] {
  const [min, max] = [toUnit(scale.min, unit), toUnit(scale.max, unit)];
  const values = scale.favoursLow
    ? [0, ...[0.1, 1, 10, 100, 1000].flatMap((decade) => [decade, 2 * decade, 5 * decade])]
    : roundTicks(min, max, 6);
  const ticks: { label: string; at: number }[] = [];
  for (const value of values) {
    const size = Math.abs(value);
    const label = size >= 1e6 || (size > 0 && size < 1e-3) ? value.toExponential() : `${value}`;
    const at = fractionOf(scale, fromUnit(value, unit));
    const last = ticks[ticks.length - 1];
    const room = (text: string) => 0.019 * text.length + 0.02;
    const from = last ? Math.max(last.at, room(last.label)) + room(last.label) : 0;
    const fits = at - room(label) >= from || (!last && at < 0.01);
    if (fits && at + room(label) <= 1) ticks.push({ label, at });
  }
  return ticks;
}
