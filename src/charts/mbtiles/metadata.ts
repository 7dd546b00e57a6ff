import type { ByteSource } from "@/bytes/source";
import { ask, type TileLayout } from "@/charts/mbtiles/tileFile";
import type { Bbox } from "@/geo/bbox";
import { worldY } from "@/geo/mercator";
import type { Job } from "@/jobs/job";

export type Metadata = ReadonlyMap<string, string>;

const MAX_TEXT = 300;
const ENTITIES = new Map(
  Object.entries({
    amp: "&",
    lt: "<",
    gt: ">",
    quot: '"',
    apos: "'",
    nbsp: " ",
    copy: "©",
    reg: "®",
  }),
);

export function* readMetadata(source: ByteSource): Job<Metadata> {
  const rows = yield* ask<{ name: string; value: string | null }>(
    source,
    `SELECT lower(name) AS name, substr(CAST(value AS TEXT), 1, 200000) AS value FROM metadata
     WHERE lower(name) IN ('name', 'bounds', 'center', 'scheme', 'type', 'attribution', 'json',
       'crs', 'srs', 'profile')
     LIMIT 32`,
  );
  return new Map(rows.map(({ name, value }) => [name, value?.trim() ?? ""]));
}

/** Web Mercator's codes, and Esri's for a Mercator on a sphere, which has the same tiles. */
const WEB_MERCATOR = /\b(3857|3785|900913|102100|102113|53004)\b/;

/** The grid that the tiles are cut on, if it is not the format's own. SAS.Planet writes others. */
export function foreignGrid(metadata: Metadata): string | undefined {
  const system = metadata.get("crs") || metadata.get("srs") || "";
  if (/^EPSG:\d+$/i.test(system) && !WEB_MERCATOR.test(system)) return system;
  return /geodetic/i.test(metadata.get("profile") ?? "") ? "degrees" : undefined;
}

/** The words of a value that may be HTML. */
export function wordsOf(html = ""): string {
  return html
    .slice(0, 20 * MAX_TEXT)
    .replace(/<(script|style)\b.*?<\/\1>|<\/?[a-z][^<>]*>/gis, " ")
    .replace(/&(#x[\da-f]{1,5}|#\d{1,6}|[a-z]+);/gi, (whole, name: string) =>
      name[0] === "#"
        ? String.fromCodePoint(Number(`0${name.slice(1)}`))
        : (ENTITIES.get(name) ?? whole),
    )
    .replace(/\s+/g, " ")
    .trim()
    .slice(0, MAX_TEXT);
}

const numbersIn = (text = "") => text.split(",").map((part) => parseFloat(part));

export function statedBounds(metadata: Metadata): Bbox | null {
  const [west, a, east, b] = numbersIn(metadata.get("bounds"));
  if (![west, a, east, b].every(Number.isFinite)) return null;
  return [Math.min(a, b), west, Math.max(a, b), east];
}

/**
 * Files misstate `scheme`, so the order is the one that puts the rows where the file says it is.
 * Null if both do, or neither.
 */
export function provenRowOrder(
  metadata: Metadata,
  { zoom, firstRow, lastRow }: { zoom: number; firstRow: number; lastRow: number },
): TileLayout["rowOrder"] | null {
  const [, centre] = numbersIn(metadata.get("center"));
  const [south, , north] = statedBounds(metadata) ?? [centre, 0, centre];
  const side = 2 ** zoom;
  const [top, bottom] = [worldY(north) * side, worldY(south) * side];
  const tests = [
    (from: number, to: number) => from <= bottom && to >= top,
    // Across the equator both orders overlap the bounds, and only the edges tell.
    (from: number, to: number) => Math.abs(from - top) <= 1 && Math.abs(to - bottom) <= 1,
  ];
  for (const fits of tests) {
    const fromNorth = fits(firstRow, lastRow + 1);
    if (fromNorth !== fits(side - 1 - lastRow, side - firstRow)) return fromNorth ? "xyz" : "tms";
  }
  return null;
}
