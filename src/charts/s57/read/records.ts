import { InputError } from "@/bytes/errors";
import type { Attributes } from "@/charts/s57/cell";
import { cutShort, tagOf } from "@/charts/s57/iso8211/records";
import { int32, uint16, UNIT_END } from "@/charts/s57/iso8211/subfields";
import { type AttributeReader, attributeReader } from "@/charts/s57/read/attributes";
import type { CellFile } from "@/charts/s57/read/header";
import { NO_ROWS, type Rows, spliceRows } from "@/charts/s57/read/rows";
import type { Job } from "@/jobs/job";

export const FEATURE = 100;

export const FEATURE_POINTER_BYTES = 8;
export const VECTOR_POINTER_BYTES = 9;

/** A feature or vector record. Its lists stay as the file's rows of bytes until updates are done. */
export interface CellRecord {
  kind: number;
  id: number;
  version: number;
  /** 1 inserts the record, 2 deletes it, 3 modifies it. */
  instruction: number;
  primitive: number;
  group: number;
  classCode: number;
  /** The name by which other features point to this one. */
  objectName: string;
  attributes: Attributes | undefined;
  /** FSPT or VRPT. */
  pointers: Rows;
  /** SG2D, or SG3D if `hasDepths`. */
  coordinates: Rows;
  hasDepths: boolean;
  /** The object names of FFPT. */
  related: string[] | undefined;
  /** How an update changes each of the three lists. */
  edits: { pointers?: Edit; coordinates?: Edit; related?: Edit } | undefined;
}

export interface Edit {
  instruction: number;
  /** From 1. */
  index: number;
  count: number;
}

/** An id is unique only within its kind. Ordinary ids give small integers, which are quick keys. */
export const keyOf = (kind: number, id: number) => id * 256 + kind;

const YIELD_BYTES = 16_384;
const [FRID, FOID, ATTF, NATF, FFPC, FFPT, FSPC, FSPT, VRID, ATTV, VRPC, VRPT, SGCC, SG2D, SG3D] =
  "FRID FOID ATTF NATF FFPC FFPT FSPC FSPT VRID ATTV VRPC VRPT SGCC SG2D SG3D"
    .split(" ")
    .map(tagOf);

/** Hands each of a file's records to `take`, in order. */
export function* readRecords(file: CellFile, take: (record: CellRecord) => void): Job<void> {
  const { cursor } = file;
  const attributesAt = attributeReader(cursor.bytes);
  let count = 0;
  const readSome = () => {
    for (const stop = cursor.offset + YIELD_BYTES; cursor.offset < stop;) {
      if (!cursor.next()) return false;
      const record = readRecord(file, attributesAt);
      if (record) take(record);
      count++;
    }
    return true;
  };
  while (readSome()) yield cursor.offset / cursor.bytes.length;
  if (count < file.recordCount) throw cutShort();
}

function readRecord(
  { cursor, wideText, wideNationalText }: CellFile,
  attributesAt: AttributeReader,
): CellRecord | undefined {
  const { bytes, tags, starts, ends, count } = cursor;
  let record: CellRecord | undefined;
  for (let index = 0; index < count; index++) {
    const tag = tags[index];
    const start = starts[index];
    if (tag === VRID || tag === FRID) {
      if (ends[index] - start < (tag === FRID ? 12 : 8)) throw damagedField();
      record = newRecord(bytes, start, tag === FRID);
      continue;
    }
    if (!record) continue;
    const length = ends[index] - start;
    if (tag === SG2D || tag === SG3D) {
      record.hasDepths = tag === SG3D;
      record.coordinates = withRows(
        record.coordinates,
        { bytes, start, length },
        coordinateBytes(record),
      );
    } else if (tag === VRPT || tag === FSPT) {
      record.pointers = withRows(record.pointers, { bytes, start, length }, pointerBytes(record));
    } else if (tag === ATTF || tag === ATTV || tag === NATF) {
      const wide = tag === NATF ? wideNationalText : tag === ATTF && wideText;
      const values = attributesAt(start, ends[index], wide);
      record.attributes = record.attributes ? { ...record.attributes, ...values } : values;
    } else if (tag === FOID) record.objectName = objectName(bytes, start);
    else if (tag === FFPT) readRelated(cursor.field(index), (record.related ??= []));
    else if (tag === VRPC || tag === FSPC)
      (record.edits ??= {}).pointers = readEdit(cursor.field(index));
    else if (tag === SGCC) (record.edits ??= {}).coordinates = readEdit(cursor.field(index));
    else if (tag === FFPC) (record.edits ??= {}).related = readEdit(cursor.field(index));
  }
  return record;
}

export const coordinateBytes = (record: CellRecord) => (record.hasDepths ? 12 : 8);
export const pointerBytes = (record: CellRecord) =>
  record.kind === FEATURE ? FEATURE_POINTER_BYTES : VECTOR_POINTER_BYTES;

function newRecord(bytes: Uint8Array, at: number, isFeature: boolean): CellRecord {
  const versionAt = at + (isFeature ? 9 : 5);
  return {
    kind: isFeature ? FEATURE : bytes[at],
    id: int32(bytes, at + 1),
    version: uint16(bytes, versionAt),
    instruction: bytes[versionAt + 2],
    primitive: isFeature ? bytes[at + 5] : 0,
    group: isFeature ? bytes[at + 6] : 0,
    classCode: isFeature ? uint16(bytes, at + 7) : 0,
    objectName: "",
    attributes: undefined,
    pointers: NO_ROWS,
    coordinates: NO_ROWS,
    hasDepths: false,
    related: undefined,
    edits: undefined,
  };
}

/** A field may come in several parts. */
function withRows(rows: Rows, more: Rows, rowBytes: number): Rows {
  if (more.length % rowBytes !== 0) throw damagedField();
  return rows.length === 0 ? more : spliceRows(rows, rows.length, rows.length, more);
}

function objectName(field: Uint8Array, at: number): string {
  return String.fromCharCode(
    uint16(field, at),
    uint16(field, at + 2),
    uint16(field, at + 4),
    uint16(field, at + 6),
  );
}

function readRelated(field: Uint8Array, into: string[]): void {
  for (let at = 0; at + 9 <= field.length;) {
    into.push(objectName(field, at));
    const commentEnd = field.indexOf(UNIT_END, at + 9);
    at = commentEnd < 0 ? field.length : commentEnd + 1;
  }
}

function readEdit(field: Uint8Array): Edit {
  if (field.length < 5) throw damagedField();
  return { instruction: field[0], index: uint16(field, 1), count: uint16(field, 3) };
}

function damagedField(): InputError {
  return new InputError("The file is damaged: a field has the wrong length.");
}
