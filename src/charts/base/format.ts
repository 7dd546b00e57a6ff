import { strToU8 } from "fflate";
import Pbf from "pbf";

// The file is a signature, one table of offsets for all the levels' tiles, then the tiles.

export const SIGNATURE = "FLBASE01";

export interface Level {
  /** The level cuts the world into 2 ** zoom tiles a side. */
  zoom: number;
  /** Units across a tile. */
  extent: number;
  /** The closest view that the level is detailed enough for. */
  lastViewZoom: number;
}

export const LEVELS: readonly Level[] = [
  { zoom: 0, extent: 4096, lastViewZoom: 2 },
  { zoom: 2, extent: 4096, lastViewZoom: 4 },
  { zoom: 4, extent: 4096, lastViewZoom: 6 },
  { zoom: 7, extent: 32768, lastViewZoom: Infinity },
];

export const FULL_DETAIL = LEVELS[LEVELS.length - 1];
export const TILE_COUNT = LEVELS.reduce((sum, level) => sum + 4 ** level.zoom, 0);
export const HEADER_BYTES = SIGNATURE.length + 4 * (TILE_COUNT + 1);

export function levelFor(viewZoom: number): Level {
  return LEVELS.find((level) => viewZoom <= level.lastViewZoom) ?? FULL_DETAIL;
}

/** A tile's place in the table: level by level, row by row. */
export function slotOf(level: Level, x: number, y: number): number {
  let slot = y * 2 ** level.zoom + x;
  for (const { zoom } of LEVELS) if (zoom < level.zoom) slot += 4 ** zoom;
  return slot;
}

export interface Place {
  name: string;
  /** In the tile's units. */
  x: number;
  y: number;
  population: number;
  /** The widest view in which the name has room. */
  firstZoom: number;
}

/** An outline and its holes, as x and y pairs in the tile's units. One point alone is a speck. */
export type Polygon = ArrayLike<number>[];

export interface BaseTile {
  /** They reach a little past the tile, so that the cuts through the land lie outside it. */
  polygons: Polygon[];
  places: Place[];
}

export function encodeTile({ polygons, places }: BaseTile): Uint8Array {
  const pbf = new Pbf();
  const rings = polygons.flat();
  pbf.writeVarint(rings.reduce((sum, ring) => sum + ring.length, 0));
  pbf.writeVarint(polygons.length);
  const last = [0, 0];
  for (const polygon of polygons) {
    pbf.writeVarint(polygon.length);
    for (const ring of polygon) {
      pbf.writeVarint(ring.length);
      for (let i = 0; i < ring.length; i++) {
        pbf.writeSVarint(ring[i] - last[i & 1]);
        last[i & 1] = ring[i];
      }
    }
  }
  for (const { name, x, y, population, firstZoom } of places) {
    // Not `writeString`, which spoils characters past U+1FFFF.
    pbf.writeBytes(strToU8(name));
    for (const value of [x, y, population, firstZoom]) pbf.writeVarint(value);
  }
  return pbf.finish();
}

export function decodeTile(bytes: Uint8Array): BaseTile {
  const tile: BaseTile = { polygons: [], places: [] };
  if (bytes.length === 0) return tile;
  const pbf = new Pbf(bytes);
  const values = new Int32Array(pbf.readVarint());
  let [at, x, y] = [0, 0, 0];
  for (let polygons = pbf.readVarint(); polygons > 0; polygons--) {
    const polygon: Polygon = [];
    for (let rings = pbf.readVarint(); rings > 0; rings--) {
      const end = at + pbf.readVarint();
      polygon.push(values.subarray(at, end));
      while (at < end) {
        values[at++] = x += pbf.readSVarint();
        values[at++] = y += pbf.readSVarint();
      }
    }
    tile.polygons.push(polygon);
  }
  while (pbf.pos < bytes.length) {
    tile.places.push({
      name: pbf.readString(),
      x: pbf.readVarint(),
      y: pbf.readVarint(),
      population: pbf.readVarint(),
      firstZoom: pbf.readVarint(),
    });
  }
  return tile;
}
