/** Finds damage to the database file, and then keeps everything as it is until the sailor decides. */
import { proxy } from "valtio/vanilla";

import { messageOf } from "@/bytes/errors";
import { LIBRARY_FOLDER, TRANSFERS_FOLDER } from "@/files/folders";
import { fileStore } from "@/platform/files";
import { connectSql } from "@/platform/sql";
import type { SqlConnection } from "@/platform/types";

export const DATABASE_DAMAGED =
  "Fairlead's database file is damaged, so some saved data cannot be read, and none can be changed.";
/** SQLite's words for it, and those of the browser's worker. */
const DAMAGE = /image is malformed|malformed database|not a database|unsupported file format/;
const ERASE_FOLDER = "erase";

export const databaseFile = proxy({ isDamaged: false, willBeErased: false });

/** It happens at the next start, so what can still be read stays in use until then. */
export async function eraseAtNextStart(): Promise<void> {
  await (await fileStore.create(`${ERASE_FOLDER}/asked`)).close();
  databaseFile.willBeErased = true;
}

/** Erases the database first if that was asked for. A damaged one is opened for reading only. */
export async function connectChecked(): Promise<SqlConnection> {
  const isErasing = (await fileStore.list(ERASE_FOLDER)).length > 0;
  const sql = await connectSql(isErasing);
  if (isErasing) {
    for (const folder of [LIBRARY_FOLDER, TRANSFERS_FOLDER, ERASE_FOLDER])
      await fileStore.remove(folder);
  }
  if (!(await isSound(sql))) await protect(sql);
  return sql;
}

async function isSound(sql: SqlConnection): Promise<boolean> {
  try {
    const [found] = await sql.query<{ quick_check: string }>("PRAGMA quick_check(1)");
    if (found.quick_check !== "ok") return false;
    // SQLite takes a file that was cut to nothing, or lost, for a new one.
    const isEmpty = (await sql.query("SELECT 1 FROM sqlite_master LIMIT 1")).length === 0;
    return !isEmpty || (await fileStore.list(LIBRARY_FOLDER)).length === 0;
  } catch (error) {
    if (DAMAGE.test(messageOf(error))) return false;
    throw error;
  }
}

async function protect(sql: SqlConnection): Promise<void> {
  databaseFile.isDamaged = true;
  // The second lets SQLite read what is left of a file that was cut short.
  await sql.exec("PRAGMA query_only = ON; PRAGMA writable_schema = ON");
}

/** What to throw for a fault of the database, which may be the first sign of damage. */
export async function explained(error: unknown, sql: SqlConnection | undefined): Promise<unknown> {
  if (!databaseFile.isDamaged && !DAMAGE.test(messageOf(error))) return error;
  databaseFile.isDamaged = true;
  if (sql) await protect(sql);
  return new Error(DATABASE_DAMAGED, { cause: error });
}
