import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import type { SqlValue } from "@/platform/types";

/** Runs one statement on an SQLite file where it lies, and stops it after `limitMs`. */
export type QueryFile = <Row>(
  source: ByteSource,
  sql: string,
  values: SqlValue[],
  limitMs: number,
) => Promise<Row[]>;

/** Each holds up to 2 MB of pages. The least recently used is closed. */
export const MAX_OPEN_FILES = 6;
/** The file's own views are a stranger's code. */
export const OPENING_SQL = "PRAGMA trusted_schema = OFF; PRAGMA query_only = ON;";
/** The limit is on a whole SQLite library, so only for one that does nothing else. */
export const WORKER_OPENING_SQL = `${OPENING_SQL} PRAGMA temp_store = MEMORY; PRAGMA hard_heap_limit = 100000000;`;

export const tooSlow = () =>
  new InputError("This file takes too long to answer. It is damaged or has no index.");
