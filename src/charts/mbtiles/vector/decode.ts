import { VectorTile } from "@mapbox/vector-tile";
import Pbf from "pbf";

import { InputError, messageOf } from "@/bytes/errors";
import { joinBytes, memorySource } from "@/bytes/source";
import { gunzipStream } from "@/files/archive/deflate";
import { type Job, JobCancelled, stage } from "@/jobs/job";
import type { TileAddress } from "@/map/tiles";

const MAX_TILE_BYTES = 32 * 1024 * 1024;
const [MOVE, LINE, CLOSE] = [1, 2, 7];
const KINDS = [undefined, "point", "line", "area"] as const;

export type Properties = Record<string, string | number | boolean>;

export interface TileFeature {
  layer: string;
  properties: Properties;
  kind: "point" | "line" | "area";
  /** Pairs of x and y, from 0 to 1 across the tile. Rings are closed. */
  paths: number[][];
}

/** Every feature of a Mapbox vector tile, gzipped or not. */
export function* decodeTile(stored: Uint8Array, tile: TileAddress): Job<TileFeature[]> {
  try {
    return yield* featuresIn(new Pbf(yield* stage(0, 0, unpacked(stored))), tile);
  } catch (error) {
    if (error instanceof JobCancelled) throw error;
    const cause = error instanceof InputError ? "it cannot be unpacked" : messageOf(error);
    throw new InputError(`Vector tile ${tile.zoom}/${tile.x}/${tile.y} is damaged (${cause}).`);
  }
}

function* featuresIn(pbf: Pbf, tile: TileAddress): Job<TileFeature[]> {
  // The library is typed for a later pbf, whose reader has the same methods.
  const { layers } = new VectorTile(pbf as never);
  insist(pbf.pos === pbf.length, "it is cut short");
  const features: TileFeature[] = [];
  for (const [name, layer] of Object.entries(layers)) {
    for (let i = 0; i < layer.length; i++) {
      if (i % 64 === 0) yield;
      const feature = layer.feature(i);
      const { type, properties } = feature;
      // Private, but the only way to the outline without `loadGeometry`: see `readPaths`.
      const start: number = feature["_geometry"];
      const kind = KINDS[type];
      if (!kind || start < 0) continue;
      insist(!Object.values<unknown>(properties).includes(undefined), "a value is missing");
      pbf.pos = start;
      const paths = readPaths(pbf, layer.extent, 2 ** tile.zoom);
      features.push({ layer: name, properties, kind, paths });
    }
  }
  return features;
}

function insist(isSound: boolean, fault: string): void {
  if (!isSound) throw new Error(fault);
}

function* unpacked(stored: Uint8Array): Job<Uint8Array> {
  if (stored[0] !== 0x1f || stored[1] !== 0x8b) return stored;
  const stream = gunzipStream(memorySource(stored));
  const pieces: Uint8Array[] = [];
  let length = 0;
  for (let piece = yield* stream(); piece; piece = yield* stream()) {
    insist((length += piece.length) <= MAX_TILE_BYTES, "it is over 32 MB");
    pieces.push(piece);
  }
  return joinBytes(pieces);
}

/** The library's own reader repeats a damaged "close" millions of times, until memory runs out. */
function readPaths(pbf: Pbf, extent: number, worldTiles: number): number[][] {
  const end = pbf.readVarint() + pbf.pos;
  const paths: number[][] = [];
  let x = 0;
  let y = 0;
  let path: number[] = [];
  while (pbf.pos < end) {
    const word = pbf.readVarint();
    const command = word & 7;
    insist(
      command === MOVE || (path.length > 0 && (command === LINE || command === CLOSE)),
      "a shape is broken",
    );
    if (command === CLOSE) path.push(path[0], path[1]);
    else {
      for (let count = word >>> 3; count > 0; count--) {
        x += pbf.readSVarint();
        y += pbf.readSVarint();
        insist(pbf.pos <= end, "a shape is cut short");
        insist(
          Math.max(Math.abs(x), Math.abs(y)) / extent <= worldTiles + 1,
          "it runs off the globe",
        );
        if (command === MOVE) paths.push((path = []));
        path.push(x / extent, y / extent);
      }
    }
  }
  return paths;
}
