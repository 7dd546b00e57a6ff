import { InputError } from "@/bytes/errors";
import { plainBytes } from "@/bytes/source";
import type { Cell } from "@/charts/s57/cell";
import { buildContent } from "@/charts/s57/read/content";
import {
  type CellFile,
  type CellHeader,
  openCellFile,
  readParameters,
} from "@/charts/s57/read/header";
import { readRecords } from "@/charts/s57/read/records";
import { RecordTable } from "@/charts/s57/read/recordTable";
import { applyUpdate } from "@/charts/s57/read/update";
import { type Job, stage } from "@/jobs/job";

/**
 * Reads a base file and applies those of `updates` that follow it, which may come in any order.
 * A bad base throws an `InputError`. A bad or missing update leaves the last good chart, with a
 * warning.
 */
export function* readCell(base: Uint8Array, updates: Uint8Array[]): Job<Cell> {
  // Broken geometry is rare, and only then is it worth building it after every update.
  try {
    const { cell, broken } = yield* assemble(base, updates, false);
    if (broken === 0 || updates.length === 0) return cell;
  } catch (error) {
    if (!(error instanceof InputError) || updates.length === 0) throw error;
  }
  return (yield* assemble(base, updates, true)).cell;
}

function* assemble(base: Uint8Array, updates: Uint8Array[], checkEach: boolean) {
  const file = openCellFile(plainBytes(base));
  if (file.purpose === "update") {
    throw new InputError(`This is an update. It needs its base cell, ${file.name}.000.`);
  }
  const parameters = readParameters(file);
  let records = RecordTable.forFileOf(base.length);
  yield* stage(
    0,
    0.55,
    readRecords(file, (record) => records.put(record)),
  );

  const { chain, cancelled, warnings } = sortUpdates(file, updates);
  let content = checkEach ? yield* stage(0.55, 0.55, buildContent(records, parameters)) : undefined;
  let last: CellHeader = file;
  let failure: string | undefined;
  for (const update of chain) {
    if (update.update <= last.update) continue;
    if (update.update > last.update + 1) {
      failure ??= `Update ${last.update + 1} is missing, so later updates were not applied.`;
      break;
    }
    try {
      const next: RecordTable = content ? records.copy() : records;
      yield* stage(0.55, 0.55, applyUpdate(next, update));
      if (content) {
        const updated = yield* stage(0.55, 0.55, buildContent(next, parameters));
        if (updated.broken > content.broken)
          throw new InputError("It breaks the chart's outlines.");
        content = updated;
      }
      [records, last, failure] = [next, update, undefined];
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      failure = `Update ${update.update} was not applied. ${error.message}`;
    }
  }
  if (failure) warnings.push(failure);

  const { broken, ...parts } =
    content ?? (yield* stage(0.55, 1, buildContent(records, parameters)));
  if (broken > 0) {
    const subject = broken === 1 ? "1 object has" : `${broken} objects have`;
    warnings.push(
      `${subject} a damaged outline or position, and may be drawn wrongly or not at all.`,
    );
  }
  const cell: Cell = {
    name: file.name,
    edition: file.edition,
    updateNumber: last.update,
    date: last.date,
    band: file.band,
    scale: parameters.scale,
    cancelled,
    warnings,
    ...parts,
  };
  return { cell, broken };
}

/** The updates of the base's edition in order, and what the other files say. */
function sortUpdates(base: CellHeader, updates: Uint8Array[]) {
  const chain: CellFile[] = [];
  const warnings: string[] = [];
  let cancelled = base.edition === 0;
  let newestEdition = base.edition;
  for (const bytes of updates) {
    try {
      const file = openCellFile(plainBytes(bytes));
      if (file.name !== base.name) throw new InputError(`It belongs to ${file.name}.`);
      // A cancellation names no edition, so its date tells whether it was meant for an older one.
      if (file.edition === 0) cancelled ||= !file.date || file.date >= base.date;
      else if (file.edition === base.edition && file.purpose === "update") chain.push(file);
      newestEdition = Math.max(newestEdition, file.edition);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      warnings.push(`An update was not applied. ${error.message}`);
    }
  }
  if (newestEdition > base.edition) {
    warnings.push(
      `Edition ${newestEdition} has been issued. This chart is edition ${base.edition}.`,
    );
  }
  return { chain: chain.sort((a, b) => a.update - b.update), cancelled, warnings };
}
