import sqlite from "node-sqlite3-wasm";

import { InputError } from "@/bytes/errors";
import { formatOf, turnRow } from "@/charts/mbtiles/tileFile";
import { latAtY } from "@/geo/mercator";
import type { TileAddress } from "@/map/tiles";
import { tilesOver } from "@/server/harbours/sources/tilesGrid";
import type { ListedHarbour } from "@/server/harbours/sources/tilesList";

// No journal, since the caller throws away a file that was not finished.
const SCHEMA = `
  PRAGMA journal_mode = OFF;
  PRAGMA application_id = 0x4d504258;
  BEGIN;
  CREATE TABLE metadata (name TEXT, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);`;

/** Writes a harbour as MBTiles to a new file. `fetchTile` gives null for a gap. */
export async function packTiles(
  file: string,
  harbour: ListedHarbour,
  credits: { attribution: string; licence: string; version: string },
  fetchTile: (tile: TileAddress) => Promise<Uint8Array | null>,
): Promise<void> {
  const database = new sqlite.Database(file);
  try {
    database.exec(SCHEMA);
    let first: (TileAddress & { format: string | null }) | undefined;
    let deepest = { zoom: -1, top: 0, bottom: 0 };
    for (const tile of tilesOver(harbour)) {
      const bytes = await fetchTile(tile);
      if (!bytes) continue;
      const { zoom, x, y } = tile;
      const row = [zoom, x, turnRow("tms", zoom, y), bytes];
      database.run("INSERT INTO tiles VALUES (?, ?, ?, ?)", row);
      first ??= { ...tile, format: formatOf(bytes) };
      deepest = { zoom, top: zoom === deepest.zoom ? deepest.top : y, bottom: y + 1 };
    }
    if (!first) throw new InputError(`The chart source has no tiles for ${harbour.name}.`);

    const [south, west, north, east] = harbour.bounds;
    // Readers prove the row order from the bounds, so these must follow the rows that are there.
    const [top, bottom] = [deepest.top, deepest.bottom].map((y) => latAtY(y / 2 ** deepest.zoom));
    const metadata = {
      name: harbour.name,
      format: first.format,
      bounds: [west, Math.max(south, bottom), east, Math.min(north, top)].join(),
      minzoom: first.zoom,
      maxzoom: deepest.zoom,
      scheme: "tms",
      ...credits,
    };
    for (const [name, value] of Object.entries(metadata)) {
      database.run("INSERT INTO metadata VALUES (?, ?)", [name, String(value)]);
    }
    database.exec("COMMIT");
  } finally {
    database.close();
  }
}
