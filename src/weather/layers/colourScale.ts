import type { ThemeName } from "@/ui/themeName";

export const SCALE_STEPS = 256;

/** Daylight colours, evenly spaced from `min` to `max`, in the quantity's own unit. */
export interface ColourScale {
  min: number;
  max: number;
  colours: readonly number[];
}

/** Lightness falls steadily as the wind rises, so the scale reads without colour vision too. */
export const WIND_SCALE: ColourScale = {
  min: 0,
  max: 50,
  colours: [
    0xf7fafd, 0xd6eaf7, 0xaee0e2, 0xa9dfae, 0xd9dc7e, 0xf2bd6c, 0xf09a68, 0xe67878, 0xcf66a0,
    0xa765bd, 0x7f68c2,
  ],
};

/** One ramp of rising brightness serves every quantity at night, with no blue in it. */
const NIGHT_COLOURS = [0x000000, 0x200400, 0x3c0c00, 0x581c00, 0x6e3400];
/** Dusk adds a dimmed daylight colour to a dark chart, more of it as the value rises. */
const DUSK_STRENGTH = [0.08, 0.5];

const tables = new Map<ColourScale, Partial<Record<ThemeName, Uint32Array>>>();

/** The scale's steps as opaque RGBA pixels. */
export function pixelTable(scale: ColourScale, theme: ThemeName): Uint32Array {
  const themed = tables.get(scale) ?? {};
  tables.set(scale, themed);
  return (themed[theme] ??= Uint32Array.from({ length: SCALE_STEPS }, (_, step) => {
    const [red, green, blue] = colourAt(scale, theme, step / (SCALE_STEPS - 1));
    return 0xff000000 | (blue << 16) | (green << 8) | red;
  }));
}

/** Red, green and blue at a fraction of the way along the scale. */
export function colourAt(scale: ColourScale, theme: ThemeName, fraction: number): number[] {
  const colours = theme === "night" ? NIGHT_COLOURS : scale.colours;
  const place = fraction * (colours.length - 1);
  const below = Math.min(colours.length - 2, Math.floor(place));
  const [dim, bright] = theme === "dusk" ? DUSK_STRENGTH : [1, 1];
  const strength = dim + (bright - dim) * Math.sqrt(fraction);
  return [16, 8, 0].map((shift) => {
    const [from, to] = [(colours[below] >> shift) & 255, (colours[below + 1] >> shift) & 255];
    return Math.round((from + (to - from) * (place - below)) * strength);
  });
}
