import type { Tables } from "@/files/database";
import { reportProblem } from "@/files/imports";
import { libraryTables } from "@/files/library";

interface JsonRows {
  tables: Tables;
  table: string;
  /** Those that hold JSON. */
  columns: readonly string[];
  /** What a row is to the sailor, such as "route". */
  noun: string;
  /** How to get it back. */
  advice?: string;
  /** Clears up after rows were removed. */
  tidy?: () => Promise<void>;
}

/** Runs `read`. Rows whose JSON is damaged are removed and reported, so that the rest still load. */
export async function withoutDamaged<T>(
  { tables, table, columns, noun, advice = "", tidy }: JsonRows,
  read: () => Promise<T>,
): Promise<T> {
  try {
    return await read();
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
  }
  const sound = columns.map((column) => `json_valid(${column})`).join(" AND ");
  const removed = await tables.query<{ id?: string; name?: string }>(
    `DELETE FROM ${table} WHERE NOT (${sound}) RETURNING *`,
  );
  for (const { id = null, name = "Storage" } of removed) {
    reportProblem(name, `A saved ${noun} was damaged, and has been removed. ${advice}`.trim());
    await libraryTables.query("UPDATE kept_files SET entryId = NULL WHERE entryId = ?", [id]);
  }
  await tidy?.();
  return read();
}
