import { proxy, ref } from "valtio/vanilla";

import type { Tables } from "@/files/database";
import { removeDiscarded } from "@/files/library";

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

/** By table: the rows that are left out, and stay stored until the sailor removes them. */
export const damagedRows = proxy<Record<string, { rows: JsonRows; names: (string | null)[] }>>({});

const soundIn = ({ columns }: JsonRows) =>
  columns.map((column) => `json_valid(${column}) IS NOT 0`).join(" AND ");

/** `read` selects only the rows that meet its condition, so that damaged JSON costs only its row. */
export async function withoutDamaged<T>(
  rows: JsonRows,
  read: (condition: string) => Promise<T>,
): Promise<T> {
  try {
    return await read("TRUE");
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
  }
  const found = await rows.tables.query<{ name?: string }>(
    `SELECT * FROM ${rows.table} WHERE NOT (${soundIn(rows)})`,
  );
  damagedRows[rows.table] = ref({ rows, names: found.map(({ name }) => name ?? null) });
  return read(soundIn(rows));
}

/** Also removes the files that only they listed. */
export async function removeDamagedRows(): Promise<void> {
  for (const { rows } of Object.values(damagedRows)) {
    await rows.tables.transaction(async (tx) => {
      const removed = await tx.query<{ id?: string }>(
        `DELETE FROM ${rows.table} WHERE NOT (${soundIn(rows)}) RETURNING *`,
      );
      for (const { id = null } of removed)
        await tx.query("UPDATE kept_files SET entryId = NULL WHERE entryId = ?", [id]);
    });
    await rows.tidy?.();
    delete damagedRows[rows.table];
  }
  await removeDiscarded();
}
