import { decode, decodeImage, toRGBA8 } from "utif2";

import { InputError } from "@/bytes/errors";
import { fileText } from "@/bytes/text";
import type { ChartInfo, OpenFile } from "@/charts/chart";
import { awaited, type Job } from "@/jobs/job";
import { dataOf, type Graphics } from "@/map/graphics";

const MOST_BYTES = 20_000_000;
const MOST_PIXELS = 25_000_000;
/** Skia's blend mode that multiplies colours. */
const MODULATE = 13;
const PICTURE = /\.(tiff?|jpe?g|png)$/i;
const TIFF = /\.tiff?$/i;

export type Attachment =
  { kind: "note"; text: string } | { kind: "picture"; uri: string; width: number; height: number };

/** Reads a note or a picture among a chart's files. `tint` dims a picture for the dark. */
export function* readAttachment(
  chart: ChartInfo,
  name: string,
  openFile: OpenFile,
  loadGraphics: () => Promise<Graphics>,
  tint?: string,
): Job<Attachment> {
  const file = chart.files.find((each) => each.name.toUpperCase() === name.toUpperCase());
  if (!file) throw new InputError(`${name} did not come with this chart. Import the whole set.`);
  const source = yield* awaited(openFile(file));
  if (source.size > MOST_BYTES) throw new InputError(`${name} is too large to show.`);
  const bytes = yield* awaited(source.read(0, source.size));
  if (!PICTURE.test(name)) return { kind: "note", text: noteText(bytes) };
  const graphics = yield* awaited(loadGraphics());
  try {
    return pictureOf(bytes, TIFF.test(name), graphics, tint);
  } catch (cause) {
    throw new InputError(`${name} is damaged, or too large a picture to show.`, { cause });
  }
}

/** Notes are Latin-1, unless a byte order mark says UCS-2 or UTF-8. */
function noteText(bytes: Uint8Array): string {
  const text = fileText(bytes, "latin1");
  return text.replace(/[ \t]*(\r\n?|\n)/g, "\n").trim();
}

function pictureOf(bytes: Uint8Array, isTiff: boolean, graphics: Graphics, tint?: string) {
  const { skia } = graphics;
  const image = isTiff
    ? tiffImage(bytes, graphics)
    : skia.Image.MakeImageFromEncoded(dataOf(skia, bytes));
  if (!image) throw new Error("Not a picture");
  const [width, height] = [image.width(), image.height()];
  const shown = graphics.rasterise(width, height, (canvas) => {
    canvas.drawImage(image, 0, 0);
    if (tint) canvas.drawColor(skia.Color(tint), MODULATE);
  });
  const uri = `data:image/png;base64,${shown.encodeToBase64()}`;
  image.dispose();
  shown.dispose();
  return { kind: "picture", uri, width, height } as const;
}

/** Only one page is shown, and the decoder would follow a damaged chain of pages for ever. */
function endAfterFirstPage(tiff: DataView): void {
  const isLittleEndian = tiff.getUint8(0) === 0x49;
  const page = tiff.getUint32(4, isLittleEndian);
  tiff.setUint32(page + 2 + 12 * tiff.getUint16(page, isLittleEndian), 0);
}

function tiffImage(bytes: Uint8Array, graphics: Graphics) {
  const { buffer } = new Uint8Array(bytes);
  endAfterFirstPage(new DataView(buffer));
  const [page] = decode(buffer);
  // The tags for width and height, checked before any memory is taken for the pixels.
  const pixels = Number(page.t256) * Number(page.t257);
  if (!(pixels > 0 && pixels <= MOST_PIXELS)) throw new Error("No usable size");
  decodeImage(buffer, page);
  return graphics.imageOf(toRGBA8(page), page.width, page.height);
}
