import { InputError } from "@/bytes/errors";
import { type ByteSource, viewOf } from "@/bytes/source";
import { fileText } from "@/bytes/text";
import type { ChartFile, OpenFile } from "@/charts/chart";
import type { Crs } from "@/charts/crs";
import { readRows, readTable, Rows, type Table } from "@/charts/shapefile/dbf";
import { encodingNamed } from "@/charts/shapefile/encoding";
import { type Block, emptyExtent, type Extent, widen } from "@/charts/shapefile/layer";
import {
  type Geometry,
  HEADER_BYTES,
  readGeometry,
  readHeader,
  RECORD_HEADER_BYTES,
  type ShpHeader,
} from "@/charts/shapefile/shp";
import { placeByWkt } from "@/charts/wkt";
import { worldX, worldY } from "@/geo/mercator";
import { awaited, type Job } from "@/jobs/job";

const MOST_TEXT_BYTES = 64 * 1024;
const VERTICES_PER_STEP = 2048;
/** Rounding carries a world map's edge a little past the pole. */
const MOST_LAT = 90.001;

/** The files of one layer, opened. */
export interface LayerFiles {
  shp: ByteSource;
  shx?: ByteSource;
  header: ShpHeader;
  table: Table | null;
  /** Null without a .prj. */
  crs: Crs | null;
  warnings: string[];
  rows(first: number, count: number): Job<Rows>;
}

/** A geometry whose `xy` is in world units. */
export interface Shape extends Geometry {
  /** Within its block. */
  row: number;
  extent: Extent;
}

export interface BlockContent {
  shapes: Shape[];
  rows: Rows;
  /** Rows that are not marked as deleted, null shapes included. */
  featureCount: number;
  damaged: number;
  /** Shapes with a vertex that is no place on Earth. */
  astray: number;
}

export const extensionOf = (name: string) => name.slice(name.lastIndexOf(".") + 1).toLowerCase();

export function* openLayerFiles(files: readonly ChartFile[], openFile: OpenFile): Job<LayerFiles> {
  const sources = new Map<string, ByteSource>();
  for (const file of files) sources.set(extensionOf(file.name), yield* awaited(openFile(file)));
  function* textIn(extension: string): Job<string> {
    const source = sources.get(extension);
    if (!source) return "";
    return fileText(yield* awaited(source.read(0, MOST_TEXT_BYTES))).trim();
  }
  const [shp, shx, dbf] = ["shp", "shx", "dbf"].map((extension) => sources.get(extension));
  if (!shp) throw new InputError("Its .shp file is missing. Import all its files together.");
  const header = readHeader(yield* awaited(shp.read(0, HEADER_BYTES)));
  const [prj, cpg] = [yield* textIn("prj"), yield* textIn("cpg")];
  const placing = prj ? placeByWkt(prj, header.middle) : null;
  const warnings: string[] = placing?.warning ? [placing.warning] : [];
  if (cpg && !encodingNamed(cpg)) {
    warnings.push("Its .cpg file names no known encoding, so some letters may be wrong.");
  }
  let table: Table | null = null;
  try {
    if (dbf) table = yield* readTable(dbf, cpg);
    else warnings.push("It came without its .dbf file, so it has no attributes.");
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    warnings.push(`Its .dbf file was not read, so it has no attributes. ${error.message}`);
  }
  function* rows(first: number, count: number): Job<Rows> {
    return dbf && table ? yield* readRows(dbf, table, first, count) : new Rows();
  }
  return { shp, shx, header, table, crs: placing?.crs ?? null, warnings, rows };
}

export function* readBlock(files: LayerFiles, block: Block): Job<BlockContent> {
  const [first, count, offset, length] = block;
  const view = viewOf(yield* awaited(files.shp.read(offset, length)));
  if (view.byteLength < length) throw new InputError("Its .shp file has been cut short.");
  const rows = yield* files.rows(first, count);
  const content: BlockContent = { shapes: [], rows, featureCount: 0, damaged: 0, astray: 0 };
  let work = 0;
  for (let row = 0, at = 0; row < count; row++) {
    const size = 2 * view.getUint32(at + 4);
    const geometry = readGeometry(view, at + RECORD_HEADER_BYTES, size, files.header);
    at += RECORD_HEADER_BYTES + size;
    if (rows.isDeleted(row)) continue;
    content.featureCount++;
    if (!geometry) content.damaged++;
    if (!geometry?.xy.length) continue;
    const { xy, z, parts } = geometry;
    const shape: Shape = { xy, z, parts, row, extent: emptyExtent() };
    let isPlaced = true;
    for (let part = 1; part < parts.length && isPlaced; part++) {
      for (let from = parts[part - 1]; from < parts[part] && isPlaced; from += VERTICES_PER_STEP) {
        const to = Math.min(parts[part], from + VERTICES_PER_STEP);
        isPlaced = place(shape, parts[part - 1], from, to, files);
        if ((work += to - from) < VERTICES_PER_STEP) continue;
        work = 0;
        yield;
      }
    }
    if (isPlaced) content.shapes.push(shape);
    else content.astray++;
  }
  return content;
}

/** Turns some vertices of a part into world units, in place. */
function place(shape: Shape, partStart: number, from: number, to: number, files: LayerFiles) {
  const { xy, extent } = shape;
  const { crs, header } = files;
  for (let i = from; i < to; i++) {
    let lon = xy[2 * i];
    let lat = xy[2 * i + 1];
    if (crs) ({ lat, lon } = crs.inverse(lon, lat));
    if (!(Math.abs(lat) <= MOST_LAT && Math.abs(lon) <= 360)) return false;
    let x = worldX(lon);
    if (i > partStart && header.kind !== "point") {
      // A long leap is a step across 180°. One of a whole turn is the edge of a world map.
      const leap = xy[2 * i - 2] - x;
      const isWholeTurn = Math.abs(Math.abs(leap) - 1) < 1e-9 && Math.abs(lon) > 179.999;
      if (Math.abs(leap) > 0.75 && !isWholeTurn) x += Math.round(leap);
    }
    widen(extent, (xy[2 * i] = x), (xy[2 * i + 1] = worldY(lat)));
  }
  return true;
}
