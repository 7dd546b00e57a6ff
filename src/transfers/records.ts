import { featureTables, type Transaction } from "@/files/database";
import type { Transfer } from "@/transfers/types";

export const transferTables = featureTables("transfers", [
  `CREATE TABLE transfers (
     position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, record TEXT NOT NULL)`,
]);

export async function selectTransfers(sound = "TRUE"): Promise<Transfer[]> {
  const rows = await transferTables.query<{ record: string }>(
    `SELECT record FROM transfers WHERE ${sound} ORDER BY position`,
  );
  return rows.map(({ record }) => JSON.parse(record));
}

export function insertTransfer(transfer: Transfer): Promise<unknown> {
  const sql = "INSERT INTO transfers (id, record) VALUES (?, ?)";
  return transferTables.query(sql, [transfer.id, JSON.stringify(transfer)]);
}

export function updateTransfer(transfer: Transfer): Promise<unknown> {
  const sql = "UPDATE transfers SET record = ? WHERE id = ?";
  return transferTables.query(sql, [JSON.stringify(transfer), transfer.id]);
}

export function deleteTransferRow(tx: Transaction, id: string): Promise<unknown> {
  return tx.query("DELETE FROM transfers WHERE id = ?", [id]);
}
