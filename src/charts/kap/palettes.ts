import { InputError } from "@/bytes/errors";
import type { KapHeader } from "@/charts/kap/header";
import type { ThemeName } from "@/ui/themeName";

const ENTRIES = 128;

/** Each has the RGBA bytes of every index, and is clear for one that the file leaves out. */
export type KapPalettes = { day: Uint32Array } & Partial<Record<ThemeName, Uint32Array>>;

export function readPalettes(header: KapHeader): KapPalettes {
  const day = paletteOf(header, "RGB") ?? paletteOf(header, "DAY");
  if (!day) throw new InputError("The chart is damaged: it has no colours.");
  // One with gaps would lose features, and a copy of the day's would dazzle.
  const usable = (tag: string) => {
    const own = paletteOf(header, tag);
    const isWhole = own && day.every((colour, i) => colour === 0 || own[i] !== 0);
    return isWhole && day.some((colour, i) => colour !== own[i]) ? own : undefined;
  };
  return { day, dusk: usable("DSK"), night: usable("NGT") ?? usable("NGR") };
}

function paletteOf(header: KapHeader, tag: string): Uint32Array | undefined {
  const entries = header.lists(tag, 4).filter(([i]) => i >= 0 && i < ENTRIES);
  if (entries.length === 0) return undefined;
  const bytes = new Uint8ClampedArray(4 * ENTRIES);
  for (const [i, red, green, blue] of entries)
    bytes.set([red, green, blue, 255], 4 * Math.floor(i));
  return new Uint32Array(bytes.buffer);
}
