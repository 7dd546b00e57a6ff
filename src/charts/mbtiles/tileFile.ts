import { InputError, messageOf } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";
import type { TileAddress } from "@/map/tiles";
import { queryFile } from "@/platform/sqlFile";

const MAX_TILE_BYTES = 8 * 1024 * 1024;
const LEAST_PATIENCE_MS = 10_000;
/** One statement may have to read the whole file, from slow storage. */
const SLOWEST_BYTES_PER_MS = 20_000;

/** How a file keeps its tiles, found on import. */
export interface TileLayout {
  /** Those that have tiles, in rising order. */
  zooms: number[];
  /** `tms` counts rows from the south, as the format asks, and `xyz` from the north. */
  rowOrder: "tms" | "xyz";
  format: TileFormat;
  tileCount: number;
}

export type TileFormat = "png" | "jpg" | "webp" | "pbf";

export function formatOf(tile: Uint8Array): TileFormat | null {
  const head = String.fromCharCode(...tile.subarray(0, 12));
  if (head.startsWith("\x89PNG")) return "png";
  if (head.startsWith("\xff\xd8\xff")) return "jpg";
  if (head.startsWith("RIFF") && head.endsWith("WEBP")) return "webp";
  // Gzip, or the tag of a vector tile's first layer.
  return head.startsWith("\x1f\x8b") || head.startsWith("\x1a") ? "pbf" : null;
}

export function* ask<Row>(source: ByteSource, sql: string): Job<Row[]> {
  const limitMs = LEAST_PATIENCE_MS + source.size / SLOWEST_BYTES_PER_MS;
  const rows = queryFile<Row>(source, sql, [], limitMs).catch((error) => {
    if (error instanceof InputError) throw error;
    throw new InputError(`This MBTiles file is damaged or cut off (${messageOf(error)}).`);
  });
  return yield* awaited(rows);
}

/** Matches a run of numbers through the file's index, whether it keeps them as numbers or as text. */
export function among(first: number, count = 1): string {
  return `IN (${Array.from({ length: count }, (_, i) => `${first + i}, '${first + i}'`).join(", ")})`;
}

/** Turns a stored row into one counted from the north, and back. */
export const turnRow = (order: TileLayout["rowOrder"], zoom: number, row: number) =>
  order === "tms" ? 2 ** zoom - 1 - row : row;

export function* readTile(
  source: ByteSource,
  order: TileLayout["rowOrder"],
  { zoom, x, y }: TileAddress,
): Job<Uint8Array | null> {
  const [found] = yield* ask<{ data: Uint8Array | null }>(
    source,
    `SELECT substr(CAST(tile_data AS BLOB), 1, ${MAX_TILE_BYTES}) AS data FROM tiles
     WHERE zoom_level ${among(zoom)} AND tile_column ${among(x)}
     AND tile_row ${among(turnRow(order, zoom, y))} LIMIT 1`,
  );
  return found?.data?.length ? found.data : null;
}

/** The tiles of a deeper zoom that the file has inside a tile. */
export function* tilesWithin(
  source: ByteSource,
  order: TileLayout["rowOrder"],
  tile: TileAddress,
  zoom: number,
): Job<TileAddress[]> {
  const side = 2 ** (zoom - tile.zoom);
  const [column, row] = [tile.x * side, turnRow(order, tile.zoom, tile.y) * side];
  const found = yield* ask<{ x: number; y: number }>(
    source,
    `SELECT tile_column + 0 AS x, tile_row + 0 AS y FROM tiles WHERE zoom_level ${among(zoom)}
     AND tile_column ${among(column, side)} AND tile_row ${among(row, side)} LIMIT ${side * side}`,
  );
  return found.map(({ x, y }) => ({ zoom, x, y: turnRow(order, zoom, y) }));
}
