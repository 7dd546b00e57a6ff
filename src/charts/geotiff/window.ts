import type { Band, BandReader } from "@/charts/geotiff/bands";
import type { Layout } from "@/charts/geotiff/layout";
import type { Job } from "@/jobs/job";

const PIXELS_PER_PAUSE = 65536;

/** Takes `count` pixels that start at sample `from` of each plane, for pixel `to` of a window. */
export type RowWriter = (planes: Band[], from: number, to: number, count: number) => void;

export interface PixelWindow {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Hands `write` each stretch of a row that the window and the file both have. */
export function* scanWindow(
  reader: BandReader,
  layout: Layout,
  window: PixelWindow,
  write: RowWriter,
): Job<void> {
  const { blockWidth, blockHeight, blocksAcross, blocksDown, bandRows } = layout;
  const step = layout.samples / layout.planes;
  const right = Math.min(window.x + window.width, layout.width);
  const bottom = Math.min(window.y + window.height, layout.height);
  let sincePause = 0;
  for (let y = Math.max(window.y, 0); y < bottom;) {
    const blockRow = Math.floor(y / blockHeight);
    const band = Math.floor((y % blockHeight) / bandRows);
    const bandTop = blockRow * blockHeight + band * bandRows;
    const bandBottom = Math.min(bandTop + bandRows, (blockRow + 1) * blockHeight, bottom);
    for (let x = Math.max(window.x, 0); x < right;) {
      const column = Math.floor(x / blockWidth);
      const count = Math.min((column + 1) * blockWidth, right) - x;
      const planes: Band[] = [];
      for (let plane = 0; plane < layout.planes; plane++) {
        const block = (plane * blocksDown + blockRow) * blocksAcross + column;
        planes.push(yield* reader.read(layout, block, band));
      }
      const rows = Math.min(...planes.map(({ length }) => length)) / (blockWidth * step);
      for (let row = y; row < Math.min(bandBottom, bandTop + rows); row++) {
        const from = ((row - bandTop) * blockWidth + (x % blockWidth)) * step;
        write(planes, from, (row - window.y) * window.width + x - window.x, count);
        if ((sincePause += count) < PIXELS_PER_PAUSE) continue;
        sincePause = 0;
        yield;
      }
      x += count;
    }
    y = bandBottom;
  }
}
