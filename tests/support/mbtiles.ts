import { mkdtempSync } from "node:fs";
import path from "node:path";
import sqlite from "node-sqlite3-wasm";

import { storagePath } from "@/platform/nodeStorage";

export const TILES_TABLE = `
  CREATE TABLE metadata (name TEXT, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);`;

/** Writes a temporary file. Tiles are [zoom, column, stored row, bytes]. */
export function writeMbtiles({ tiles = [] as any[], metadata = {}, schema = TILES_TABLE }) {
  const file = path.join(mkdtempSync(storagePath("tiles-")), "made.mbtiles");
  const database = new sqlite.Database(file);
  database.exec(`${schema}; BEGIN`);
  for (const row of Object.entries<string>(metadata))
    database.run("INSERT INTO metadata VALUES (?, ?)", row);
  for (const tile of tiles) database.run("INSERT INTO tiles VALUES (?, ?, ?, ?)", tile);
  database.exec("COMMIT");
  database.close();
  return file;
}
