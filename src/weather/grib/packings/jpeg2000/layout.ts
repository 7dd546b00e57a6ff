import { type Area, overlap, type Tile } from "@/weather/grib/packings/jpeg2000/codestream";
import { damagedValues } from "@/weather/grib/packings/packing";

export interface Band extends Area {
  /** 1 where the band is high-pass along the axis, else 0. */
  highX: number;
  highY: number;
  planes: number;
  /** The size of one quantization step. */
  step: number;
}

export interface CodeBlock extends Area {
  band: Band;
  planes: number;
  passes: number;
  lengthBits: number;
  /** Each is a codeword of its own, gathered from the layers. */
  segments: { passes: number; chunks: Uint8Array[] }[];
}

export interface Resolution extends Area {
  bands: Band[];
  /** Those that packets have included so far. */
  blocks: CodeBlock[];
}

export interface Precinct {
  resolution: number;
  column: number;
  row: number;
  /** Its corner on the image, which orders packets by position. */
  x: number;
  y: number;
}

/** A tile's resolutions from the coarsest, and their sub-bands (T.800, B.5 and E.1). */
export function resolutionsOf(tile: Tile, depth: number): Resolution[] {
  const { levels, reversible } = tile.coding;
  const { derived, steps, guardBits } = tile.quantization;
  return Array.from({ length: levels + 1 }, (_, resolution) => {
    const area = shrink(tile, 2 ** (levels - resolution), 0, 0);
    const bands = (resolution === 0 ? [0] : [1, 2, 3]).map((kind): Band => {
      const [highX, highY] = [kind & 1, kind >> 1];
      const finer = Math.max(0, resolution - 1);
      const listed = steps[derived ? 0 : 3 * finer + kind];
      if (!listed) throw damagedValues();
      const exponent = listed.exponent - (derived ? finer : 0);
      const step = reversible
        ? 1
        : 2 ** (depth + highX + highY - exponent) * (1 + listed.mantissa / 2048);
      const own = shrink(area, resolution === 0 ? 1 : 2, highX, highY);
      return { ...own, highX, highY, step, planes: guardBits + exponent - 1 };
    });
    return { ...area, bands, blocks: [] };
  });
}

export function precinctsOf(tile: Tile, resolutions: Resolution[]): Precinct[] {
  const precincts: Precinct[] = [];
  resolutions.forEach((area, resolution) => {
    const [width, height] = tile.coding.precincts[resolution].map((power) => 2 ** power);
    const scale = 2 ** (tile.coding.levels - resolution);
    const { x0, y0, columns, rows } = cellsOver(area, width, height);
    // Every packet takes a byte, which bounds what a damaged header can make us allocate.
    if ((precincts.length + columns * rows) * tile.layers > tile.packets.length)
      throw damagedValues();
    for (let row = y0; row < y0 + rows; row++) {
      for (let column = x0; column < x0 + columns; column++) {
        const x = Math.max(tile.x0, column * width * scale);
        precincts.push({ resolution, column, row, x, y: Math.max(tile.y0, row * height * scale) });
      }
    }
  });
  return precincts;
}

/** The code blocks that a precinct has in one band, numbered row by row. */
export function blockGrid({ coding }: Tile, { resolution, column, row }: Precinct, band: Band) {
  const sizes = coding.precincts[resolution].map((power) => 2 ** (power - Math.min(1, resolution)));
  const area = overlap(band, cell(column, row, sizes[0], sizes[1]));
  const [width, height] = sizes.map((size, axis) => Math.min(size, 2 ** coding.block[axis]));
  const { x0, y0, columns, rows } = cellsOver(area, width, height);
  const areaOf = (x: number, y: number) => overlap(area, cell(x0 + x, y0 + y, width, height));
  return { columns, rows, areaOf };
}

function cell(column: number, row: number, width: number, height: number): Area {
  return { x0: column * width, y0: row * height, x1: (column + 1) * width, y1: (row + 1) * height };
}

function cellsOver(area: Area, width: number, height: number) {
  const [x0, y0] = [Math.floor(area.x0 / width), Math.floor(area.y0 / height)];
  if (area.x1 <= area.x0 || area.y1 <= area.y0) return { x0, y0, columns: 0, rows: 0 };
  return {
    x0,
    y0,
    columns: Math.ceil(area.x1 / width) - x0,
    rows: Math.ceil(area.y1 / height) - y0,
  };
}

function shrink({ x0, y0, x1, y1 }: Area, by: number, offsetX: number, offsetY: number): Area {
  // This rounds up without giving -0, which would turn later index arithmetic into floating point.
  const up = (value: number) => Math.floor((value + by - 1) / by);
  return { x0: up(x0 - offsetX), y0: up(y0 - offsetY), x1: up(x1 - offsetX), y1: up(y1 - offsetY) };
}
