import { textOf } from "@/charts/geotiff/directory";
import { type Layout, PHOTOMETRIC } from "@/charts/geotiff/layout";
import type { RowWriter } from "@/charts/geotiff/window";

const PREMULTIPLIED_ALPHA = 1;
const STRAIGHT_ALPHA = 2;

/** Makes the writer that turns an image's samples into straight RGBA in a window's bytes. */
export type Colourer = (rgba: Uint8Array) => RowWriter;

export function colourerOf(layout: Layout): Colourer {
  const { tags, colourSamples, samples, bits } = layout;
  const noData = tags.noData ? parseFloat(textOf(tags.noData)) : NaN;
  const levels = new Uint8Array(2 ** bits).map((_, i) => Math.round((i * 255) / (2 ** bits - 1)));
  const colourer =
    colourSamples === 1 ? byTable(layout, levels, noData) : byChannel(layout, levels, noData);

  const extra =
    tags.extraSamples?.findIndex(
      (kind) => kind === PREMULTIPLIED_ALPHA || kind === STRAIGHT_ALPHA,
    ) ?? -1;
  if (extra < 0 || colourSamples + extra >= samples) return colourer;
  const isPremultiplied = tags.extraSamples?.[extra] === PREMULTIPLIED_ALPHA;
  const [plane, offset] = placeOf(layout, colourSamples + extra);
  const step = samples / layout.planes;
  return (rgba) => {
    const writeColour = colourer(rgba);
    return (planes, from, to, count) => {
      writeColour(planes, from, to, count);
      const band = planes[plane];
      for (let i = from + offset, at = 4 * to, end = at + 4 * count; at < end; i += step, at += 4) {
        const alpha = levels[band[i]];
        if (alpha === 255) continue;
        rgba[at + 3] &= alpha;
        if (!isPremultiplied || alpha === 0) continue;
        for (let c = at; c < at + 3; c++)
          rgba[c] = Math.min(255, Math.round((rgba[c] * 255) / alpha));
      }
    };
  };
}

/** Clears the pixels that a one-sample transparency mask leaves out. */
export const maskWriter: Colourer =
  (rgba) =>
  ([band], from, to, count) => {
    for (let i = 0; i < count; i++) if (band[from + i] === 0) rgba[4 * (to + i) + 3] = 0;
  };

/** A sample's plane, and its offset within a pixel there. */
const placeOf = ({ planes }: Layout, sample: number) => (planes > 1 ? [sample, 0] : [0, sample]);

function byTable(layout: Layout, levels: Uint8Array, noData: number): Colourer {
  const { photometric, tags } = layout;
  const palette = photometric === PHOTOMETRIC.palette ? tags.colourMap : undefined;
  // Palettes are 16-bit, but some programs fill them with 8-bit values.
  const divisor = palette?.some((value) => value > 255) ? 257 : 1;
  const bytes = new Uint8Array(4 * levels.length);
  levels.forEach((level, i) => {
    const grey = photometric === PHOTOMETRIC.whiteIsZero ? 255 - level : level;
    for (let c = 0; c < 3; c++)
      bytes[4 * i + c] = palette ? palette[c * levels.length + i] / divisor : grey;
    bytes[4 * i + 3] = i === noData ? 0 : 255;
  });
  const table = new Int32Array(bytes.buffer);
  const step = layout.samples / layout.planes;
  return (rgba) => {
    const pixels = new Int32Array(rgba.buffer);
    return ([band], from, to, count) => {
      for (const end = to + count; to < end; from += step) pixels[to++] = table[band[from]];
    };
  };
}

function byChannel(layout: Layout, levels: Uint8Array, noData: number): Colourer {
  const step = layout.samples / layout.planes;
  const isInk = layout.photometric === PHOTOMETRIC.cmyk;
  const [second, offset] = placeOf(layout, 1);
  return (rgba) => (planes, from, to, count) => {
    const [reds, greens, blues, blacks] = [0, 1, 2, 3].map((sample) => planes[sample * second]);
    for (let at = 4 * to, end = at + 4 * count; at < end; at += 4, from += step) {
      const red = reds[from];
      const green = greens[from + offset];
      const blue = blues[from + 2 * offset];
      rgba[at] = levels[red];
      rgba[at + 1] = levels[green];
      rgba[at + 2] = levels[blue];
      rgba[at + 3] = !isInk && red === noData && green === noData && blue === noData ? 0 : 255;
      if (!isInk) continue;
      const paper = 1 - levels[blacks[from + 3 * offset]] / 255;
      for (let c = at; c < at + 3; c++) rgba[c] = Math.round((255 - rgba[c]) * paper);
    }
  };
}
