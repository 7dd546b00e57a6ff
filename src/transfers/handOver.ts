import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { closeImport, type ImportTicket, removeDiscarded } from "@/files/library";
import { commitImport, readImport } from "@/files/pipeline";
import type { FileReader } from "@/files/reader";
import { endTurn } from "@/files/turns";
import { runJob } from "@/jobs/runner";
import { log } from "@/platform/log";
import { deleteTransferRow } from "@/transfers/records";
import type { Transfer } from "@/transfers/types";

/**
 * Imports a fetched file with one reader. Its entries are saved in the transaction that ends the
 * transfer, so a kill gives neither two nor none. A file that cannot be read fails the transfer.
 */
export async function importTransfer(
  { id, name }: Transfer,
  source: ByteSource,
  reader: FileReader,
  signal: AbortSignal,
): Promise<void> {
  const ticket: ImportTicket = { id, kind: reader.kind, names: [name], state: "copying" };
  try {
    const dispatch = await runJob(readImport(ticket, [reader], [{ name, source }]), { signal });
    if (dispatch.problems.length > 0) throw new InputError(dispatch.problems[0].message);
    const [first] = dispatch.entries;
    const { save } = first.outcome;
    first.outcome.save = (tx) => save(tx).then(() => deleteTransferRow(tx, id));
    await commitImport(ticket, dispatch);
  } finally {
    endTurn(id);
    await closeImport(id)
      .then(removeDiscarded)
      .catch((error) => log.warn("Could not tidy after a download", error));
  }
}
