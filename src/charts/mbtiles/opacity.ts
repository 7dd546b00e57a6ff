import { unzlibSync } from "fflate";

import { joinBytes, viewOf } from "@/bytes/source";
import { formatOf } from "@/charts/mbtiles/tileFile";

const MAX_SIDE = 1024;
const PALETTE = 3;
/** By PNG colour type, for those whose last channel decides opacity. */
const CHANNELS: Record<number, number> = { [PALETTE]: 1, 4: 2, 6: 4 };
const SOLID = 250;

/** The share of a picture that hides what is beneath, or null if unknown. Import has no Skia. */
export function solidShare(tile: Uint8Array): number | null {
  const format = formatOf(tile);
  // Of WebP's kinds, only plain "VP8 " cannot have alpha.
  if (format === "jpg" || (format === "webp" && tile[15] === 0x20)) return 1;
  if (format !== "png") return null;
  try {
    return solidShareOfPng(tile);
  } catch {
    return null;
  }
}

function solidShareOfPng(png: Uint8Array): number | null {
  const view = viewOf(png);
  const [width, height, depth, type] = [view.getUint32(16), view.getUint32(20), png[24], png[25]];
  const parts: Uint8Array[] = [];
  let alphas: Uint8Array | undefined;
  for (let at = 8; at + 8 <= png.length; at += view.getUint32(at) + 12) {
    const name = String.fromCharCode(...png.subarray(at + 4, at + 8));
    const body = png.subarray(at + 8, at + 8 + view.getUint32(at));
    if (name === "IDAT") parts.push(body);
    if (name === "tRNS") alphas = body;
  }
  if (type <= PALETTE && !alphas) return 1;
  const channels = CHANNELS[type];
  if (!channels || depth > 8 || png[28] || Math.max(width, height) > MAX_SIDE) return null;

  const stride = 1 + Math.ceil((width * channels * depth) / 8);
  const rows = unzlibSync(joinBytes(parts), { out: new Uint8Array(stride * height) });
  let [solid, all] = [0, 0];
  // Filters work on each channel alone, so the colours can stay filtered.
  for (let y = 0; y < height; y++) {
    for (let x = channels; x < stride; x += channels, all++) {
      const at = y * stride + x;
      const left = x > channels ? rows[at - channels] : 0;
      const corner = y && x > channels ? rows[at - stride - channels] : 0;
      rows[at] += predicted(rows[y * stride], left, y ? rows[at - stride] : 0, corner);
      const alpha = type === PALETTE ? (alphas?.[rows[at] >> (8 - depth)] ?? 255) : rows[at];
      if (alpha >= SOLID) solid++;
    }
  }
  return all ? solid / all : null;
}

function predicted(filter: number, left: number, up: number, corner: number): number {
  if (filter < 3) return filter === 0 ? 0 : filter === 1 ? left : up;
  if (filter === 3) return (left + up) >> 1;
  const a = Math.abs(up - corner);
  const b = Math.abs(left - corner);
  const c = Math.abs(left + up - 2 * corner);
  return a <= b && a <= c ? left : b <= c ? up : corner;
}
