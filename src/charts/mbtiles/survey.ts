import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { blocksOf, type Footprint, reachesBeyond } from "@/charts/mbtiles/footprint";
import {
  foreignGrid,
  type Metadata,
  provenRowOrder,
  readMetadata,
} from "@/charts/mbtiles/metadata";
import { solidShare } from "@/charts/mbtiles/opacity";
import {
  among,
  ask,
  formatOf,
  readTile,
  type TileLayout,
  turnRow,
} from "@/charts/mbtiles/tileFile";
import type { Job } from "@/jobs/job";
import type { TileAddress } from "@/map/tiles";

const MAX_CELLS = 40_000;
const MAX_BLOCKS = 1500;
const SAMPLES = 12;
/** `+ 0` makes a number of an address that is kept as text. */
const ON_THE_GRID = `zoom_level + 0 BETWEEN 0 AND 26 AND zoom_level = CAST(zoom_level AS INTEGER)
  AND tile_column + 0 BETWEEN 0 AND (1 << zoom_level) - 1 AND tile_row + 0 BETWEEN 0 AND (1 << zoom_level) - 1`;

interface Level {
  zoom: number;
  count: number;
  firstRow: number;
  lastRow: number;
}

/** Zooms that chart the same ground. */
interface Band {
  deepest: number;
  shallowest: number;
  footprint: Footprint;
}

export interface Survey {
  metadata: Metadata;
  layout: TileLayout;
  /** Deepest first. */
  bands: Band[];
  isOverlay: boolean;
  warnings: string[];
}

/** Learns what a file holds from its tiles, since metadata is often missing or wrong. */
export function* surveyTiles(source: ByteSource): Job<Survey> {
  const hasColumns = function* (table: string, ...wanted: string[]): Job<boolean> {
    const columns = yield* ask<{ name: string }>(source, `PRAGMA table_info(${table})`);
    return wanted.every((each) => columns.some(({ name }) => name.toLowerCase() === each));
  };
  if (!(yield* hasColumns("tiles", "zoom_level", "tile_column", "tile_row", "tile_data"))) {
    throw new InputError("This is an SQLite database, but not MBTiles: it has no table of tiles.");
  }
  const hasMetadata = yield* hasColumns("metadata", "name", "value");
  const metadata: Metadata = hasMetadata ? yield* readMetadata(source) : new Map();
  const grid = foreignGrid(metadata);
  if (grid) {
    throw new InputError(
      `Its tiles are in ${grid}, and would be drawn out of place. Export it again in Web Mercator (EPSG:3857).`,
    );
  }
  const levels = yield* ask<Level>(
    source,
    `SELECT zoom_level + 0 AS zoom, count(*) AS count, min(tile_row + 0) AS firstRow,
     max(tile_row + 0) AS lastRow FROM tiles WHERE ${ON_THE_GRID} GROUP BY zoom_level`,
  );
  if (levels.length === 0) throw new InputError("This MBTiles file has no tiles.");
  levels.sort((a, b) => b.zoom - a.zoom);

  const warnings: string[] = [];
  const proven = provenRowOrder(metadata, levels[0]);
  const rowOrder = proven ?? (metadata.get("scheme")?.toLowerCase() === "xyz" ? "xyz" : "tms");
  if (!proven && rowOrder === "xyz") {
    warnings.push("Its rows are said to count from the north. Check it against the coastline.");
  }

  const bands: Band[] = [];
  for (const [i, level] of levels.entries()) {
    const { zoom } = level;
    const footprint = yield* footprintOf(source, rowOrder, level);
    const band = bands[bands.length - 1];
    if (band && !reachesBeyond(footprint, band.footprint)) band.shallowest = zoom;
    else bands.push({ deepest: zoom, shallowest: zoom, footprint });
    yield (0.9 * (i + 1)) / levels.length;
  }

  const samples = yield* sample(source, rowOrder, levels[0]);
  const format = samples.map(formatOf).find(Boolean);
  if (!format) throw new InputError("Its tiles are not PNG, JPEG, WebP or vector tiles.");
  const isOverlay =
    format === "pbf"
      ? !/"(DEPARE|LNDARE)"/i.test(metadata.get("json") ?? "")
      : yield* isSeeThrough(samples, metadata);
  const zooms = levels.map(({ zoom }) => zoom).reverse();
  const tileCount = levels.reduce((sum, { count }) => sum + count, 0);
  return { metadata, layout: { zooms, rowOrder, format, tileCount }, bands, isOverlay, warnings };
}

/** Exact where that is small enough to keep, and otherwise in coarser squares. */
function* footprintOf(
  source: ByteSource,
  order: TileLayout["rowOrder"],
  level: Level,
): Job<Footprint> {
  const least = Math.max(0, Math.ceil(Math.log2(level.count / MAX_CELLS) / 2));
  for (let shift = Math.min(least, level.zoom); ; shift++) {
    const zoom = level.zoom - shift;
    const stored = yield* ask<{ x: number; y: number }>(
      source,
      `SELECT DISTINCT tile_column >> ${shift} AS x, tile_row >> ${shift} AS y FROM tiles
       WHERE zoom_level ${among(level.zoom)} AND ${ON_THE_GRID} LIMIT ${MAX_CELLS + 1}`,
    );
    if (stored.length === 0) throw new InputError("This MBTiles file's index is damaged.");
    if (stored.length > MAX_CELLS) continue;
    const footprint = {
      zoom,
      cells: stored.map(({ x, y }) => ({ x, y: turnRow(order, zoom, y) })),
    };
    yield;
    if (blocksOf(footprint).length <= MAX_BLOCKS) return footprint;
  }
}

function* sample(
  source: ByteSource,
  order: TileLayout["rowOrder"],
  { zoom, count }: Level,
): Job<Uint8Array[]> {
  // Steps of the golden ratio, which unlike even ones cannot all land on the chart's blank edge.
  const offsets = Array.from({ length: SAMPLES }, (_, i) =>
    Math.floor(((0.5 + i * 0.618) % 1) * count),
  );
  const tiles: Uint8Array[] = [];
  for (const offset of new Set(offsets)) {
    const [at] = yield* ask<TileAddress>(
      source,
      `SELECT zoom_level + 0 AS zoom, tile_column + 0 AS x, tile_row + 0 AS y FROM tiles
       WHERE zoom_level ${among(zoom)} LIMIT 1 OFFSET ${offset}`,
    );
    const tile = at && (yield* readTile(source, order, { ...at, y: turnRow(order, zoom, at.y) }));
    if (tile) tiles.push(tile);
  }
  return tiles;
}

/** GDAL calls every file an overlay, so `type` counts only where the pixels cannot be told. */
function* isSeeThrough(samples: Uint8Array[], metadata: Metadata): Job<boolean> {
  let isKnown = true;
  for (const tile of samples) {
    const share = solidShare(tile);
    if (share === null) isKnown = false;
    else if (share > 0.95) return false;
    yield;
  }
  return isKnown || metadata.get("type") === "overlay";
}
