import { joinBytes } from "@/bytes/source";
import { Cursor } from "@/weather/grib/packings/jpeg2000/cursor";
import {
  type Coding,
  type Parameters,
  type Progression,
  type Quantization,
  readParameter,
  unsupported,
} from "@/weather/grib/packings/jpeg2000/parameters";
import { damagedValues } from "@/weather/grib/packings/packing";

/** Right and bottom edges are exclusive. */
export interface Area {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
}

export interface Tile extends Area {
  coding: Coding;
  quantization: Quantization;
  layers: number;
  progressions: Progression[];
  packets: Uint8Array;
}

export interface Codestream extends Area {
  depth: number;
  signed: boolean;
  tiles: Tile[];
}

const START_AND_SIZE = 0xff4fff51;
const START_OF_TILE = 0xff90;
const START_OF_DATA = 0xff93;
const CODESTREAM_BOX = 0x6a703263;

/** Reads the headers (ITU-T T.800, annex A) of an image that must hold `count` samples. */
export function readCodestream(bytes: Uint8Array, count: number): Codestream {
  const cursor = new Cursor(bytes[0] === 0xff ? bytes : unbox(new Cursor(bytes)));
  if (cursor.uint(4) !== START_AND_SIZE) throw damagedValues();
  const size = segment(cursor);
  size.take(2);
  const [x1, y1, x0, y0, width, height, left, top] = Array.from({ length: 8 }, () => size.uint(4));
  if (size.uint(2) !== 1) throw unsupported("several components");
  const format = size.uint(1);
  if (size.uint(2) !== 0x0101) throw unsupported("subsampling");
  const depth = (format & 127) + 1;
  const isTiled = left <= x0 && top <= y0 && left + width > x0 && top + height > y0;
  if (x1 <= x0 || (x1 - x0) * (y1 - y0) !== count || depth > 38 || !isTiled) throw damagedValues();

  const main = readHeader(cursor, START_OF_TILE, {});
  const found = readTileParts(cursor);
  const across = Math.ceil((x1 - left) / width);
  if (found.size !== across * Math.ceil((y1 - top) / height)) throw damagedValues();
  const tiles = Array.from({ length: found.size }, (_, index): Tile => {
    const tile = found.get(index);
    if (!tile) throw damagedValues();
    const x = left + (index % across) * width;
    const y = top + Math.floor(index / across) * height;
    return {
      ...overlap({ x0, y0, x1, y1 }, { x0: x, y0: y, x1: x + width, y1: y + height }),
      ...inherit(tile.own, main),
      packets: tile.parts.length === 1 ? tile.parts[0] : joinBytes(tile.parts),
    };
  });
  return { x0, y0, x1, y1, depth, signed: format > 127, tiles };
}

export function overlap(a: Area, b: Area): Area {
  const { min, max } = Math;
  return { x0: max(a.x0, b.x0), y0: max(a.y0, b.y0), x1: min(a.x1, b.x1), y1: min(a.y1, b.y1) };
}

/** Finds the codestream among the boxes of a JP2 file. */
function unbox(cursor: Cursor): Uint8Array {
  for (;;) {
    const [length, type] = [cursor.uint(4), cursor.uint(4)];
    const body = cursor.take(
      length === 0 ? cursor.left : length === 1 ? cursor.uint(8) - 16 : length - 8,
    );
    if (type === CODESTREAM_BOX) return body;
  }
}

function segment(cursor: Cursor): Cursor {
  return new Cursor(cursor.take(cursor.uint(2) - 2));
}

function readHeader(cursor: Cursor, endMarker: number, into: Parameters): Parameters {
  while (!cursor.accept(endMarker)) readParameter(cursor.uint(2), segment(cursor), into);
  return into;
}

function readTileParts(cursor: Cursor) {
  const tiles = new Map<number, { own: Parameters; parts: Uint8Array[] }>();
  do {
    const start = cursor.at - 2;
    const head = segment(cursor);
    const [index, length] = [head.uint(2), head.uint(4)];
    const tile = tiles.get(index) ?? { own: {}, parts: [] };
    tiles.set(index, tile);
    readHeader(cursor, START_OF_DATA, tile.own);
    // A length of 0 means that the part runs to the end.
    tile.parts.push(cursor.take(length === 0 ? cursor.left : start + length - cursor.at));
  } while (cursor.accept(START_OF_TILE));
  return tiles;
}

function inherit(own: Parameters, main: Parameters) {
  const progression = own.progression ?? main.progression;
  const coding = own.componentCoding ?? own.coding ?? main.componentCoding ?? main.coding;
  const quantization =
    own.componentQuantization ??
    own.quantization ??
    main.componentQuantization ??
    main.quantization;
  if (!progression || !coding || !quantization) throw damagedValues();
  const progressions = own.changes ?? main.changes ?? [progression];
  if (progressions.some(({ order }) => order > 4)) throw damagedValues();
  return { coding, quantization, layers: progression.layers, progressions };
}
