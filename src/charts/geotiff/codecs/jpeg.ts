import { joinBytes } from "@/bytes/source";
import type { Layout } from "@/charts/geotiff/layout";
import type { Job } from "@/jobs/job";
import { dataOf, type SkiaApi } from "@/map/graphics";
import { RGBA_8888, UNPREMULTIPLIED } from "@/map/skiaEnums";

const Y_CB_CR = 6;
const MARKER_BYTES = 2;
const END_MARKER = 0xd9;
const PIXELS_PER_PAUSE = 65536;
/** The start marker, and Adobe's segment short of its last byte, which is 1 for YCbCr and 0 for RGB. */
const OPENING = [0xff, 0xd8, 0xff, 0xee, 0, 14, 0x41, 0x64, 0x6f, 0x62, 0x65, 0, 100, 0, 0, 0, 0];

/** A whole block as grey or RGB samples. A damaged one gives none, and the caller reports that. */
export function* jpegSamples(input: Uint8Array, layout: Layout, skia: SkiaApi): Job<Uint8Array> {
  const rgba = hasItsEnd(input) ? decoded(fileOf(input, layout), layout, skia) : null;
  const pixels = (rgba?.length ?? 0) / 4;
  const step = layout.samples / layout.planes;
  const samples = new Uint8Array(pixels * step);
  for (let from = 0; rgba && from < pixels; from += PIXELS_PER_PAUSE) {
    yield;
    pack(
      rgba.subarray(4 * from, 4 * (from + PIXELS_PER_PAUSE)),
      samples.subarray(step * from),
      step,
    );
  }
  return samples;
}

/** Skia would fill in what a cut-off picture lacks, and say nothing. Padding may follow the marker. */
function hasItsEnd(input: Uint8Array): boolean {
  let at = input.lastIndexOf(END_MARKER);
  while (at > 0 && input[at - 1] !== 0xff) at = input.lastIndexOf(END_MARKER, at - 1);
  return at > 0;
}

/** A block leaves its colour model and its shared tables, which are a JPEG of their own, to the TIFF. */
function fileOf(input: Uint8Array, { tags, photometric }: Layout): Uint8Array {
  const opening = Uint8Array.of(...OPENING, photometric === Y_CB_CR ? 1 : 0);
  const tables = Uint8Array.from(tags.jpegTables?.subarray(MARKER_BYTES, -MARKER_BYTES) ?? []);
  return joinBytes([opening, tables, input.subarray(MARKER_BYTES)]);
}

function decoded(
  file: Uint8Array,
  { blockWidth, blockHeight }: Layout,
  skia: SkiaApi,
): Uint8Array | null {
  const data = dataOf(skia, file);
  const image = skia.Image.MakeImageFromEncoded(data);
  try {
    // Only the header has been read so far. Some writers round a block up to whole JPEG squares.
    if (!image || image.width() !== blockWidth || image.height() > blockHeight + 16) return null;
    const info = {
      width: blockWidth,
      height: image.height(),
      colorType: RGBA_8888,
      alphaType: UNPREMULTIPLIED,
    };
    return image.readPixels(0, 0, info) as Uint8Array | null;
  } finally {
    image?.dispose();
    data.dispose();
  }
}

function pack(rgba: Uint8Array, samples: Uint8Array, step: number): void {
  for (let from = 0, to = 0, end = rgba.length; from < end; from += 4) {
    samples[to++] = rgba[from];
    if (step === 1) continue;
    samples[to++] = rgba[from + 1];
    samples[to++] = rgba[from + 2];
  }
}
