import { InputError } from "@/bytes/errors";
import { REMOVED } from "@/charts/s57/read/attributes";
import type { CellFile } from "@/charts/s57/read/header";
import {
  type CellRecord,
  coordinateBytes,
  type Edit,
  keyOf,
  pointerBytes,
  readRecords,
} from "@/charts/s57/read/records";
import type { RecordTable } from "@/charts/s57/read/recordTable";
import { type Rows, spliceRows } from "@/charts/s57/read/rows";
import type { Job } from "@/jobs/job";

const INSERT = 1;
const DELETE = 2;
const MODIFY = 3;

/** Applies a whole update file, or throws and leaves the records as they were. */
export function* applyUpdate(records: RecordTable, file: CellFile): Job<void> {
  const changes = new Map<number, { kind: number; id: number; record: CellRecord | undefined }>();
  yield* readRecords(file, (change) => {
    const { kind, id } = change;
    const earlier = changes.get(keyOf(kind, id));
    const record = changed(earlier ? earlier.record : records.get(kind, id), change);
    changes.set(keyOf(kind, id), { kind, id, record });
  });
  changes.forEach(({ kind, id, record }) =>
    record ? records.put(record) : records.delete(kind, id),
  );
}

function changed(target: CellRecord | undefined, change: CellRecord): CellRecord | undefined {
  if (change.instruction === INSERT) {
    if (target) throw new InputError("It adds a record that the chart already has.");
    return change;
  }
  if (!target) throw new InputError("It changes a record that the chart does not have.");
  if (change.version !== target.version + 1) {
    throw new InputError("It was made for another version of the chart.");
  }
  if (change.instruction === DELETE) return undefined;
  if (change.instruction !== MODIFY) throw badEdit();

  const record = { ...target, version: change.version };
  if (change.attributes) {
    const merged = Object.entries({ ...target.attributes, ...change.attributes });
    record.attributes = Object.fromEntries(merged.filter(([, value]) => value !== REMOVED));
  }
  const { pointers, related, coordinates = impliedEdit(target, change) } = change.edits ?? {};
  if (pointers) {
    record.pointers = editRows(target.pointers, change.pointers, pointers, pointerBytes(target));
  }
  if (coordinates) {
    if (change.coordinates.length > 0 && change.hasDepths !== target.hasDepths) throw badEdit();
    record.coordinates = editRows(
      target.coordinates,
      change.coordinates,
      coordinates,
      coordinateBytes(target),
    );
  }
  if (related) {
    const [old, added] = [target.related ?? [], change.related ?? []];
    const [from, to] = replacedSpan(related, old.length, added.length);
    record.related = [...old.slice(0, from), ...added, ...old.slice(to)];
  }
  return record;
}

/** Coordinates with no instruction bend a straight edge, or move a node. */
function impliedEdit(target: CellRecord, change: CellRecord): Edit | undefined {
  const count = change.coordinates.length / coordinateBytes(change);
  if (count === 0) return undefined;
  return { instruction: target.coordinates.length === 0 ? INSERT : MODIFY, index: 1, count };
}

function editRows(rows: Rows, added: Rows, edit: Edit, rowBytes: number): Rows {
  const [from, to] = replacedSpan(edit, rows.length / rowBytes, added.length / rowBytes);
  return spliceRows(rows, from * rowBytes, to * rowBytes, added);
}

/** The stretch of a list that gives way to the update's items. */
function replacedSpan({ instruction, index, count }: Edit, length: number, added: number) {
  const from = index - 1;
  const to = instruction === INSERT ? from : from + count;
  const isKnown = instruction >= INSERT && instruction <= MODIFY;
  if (!isKnown || from < 0 || to > length || added !== (instruction === DELETE ? 0 : count)) {
    throw badEdit();
  }
  return [from, to];
}

function badEdit(): InputError {
  return new InputError("One of its changes does not fit the chart.");
}
