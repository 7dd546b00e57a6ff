import { InputError } from "@/bytes/errors";
import { type ByteSource, viewOf } from "@/bytes/source";
import { decodeText, encodingOf } from "@/charts/shapefile/encoding";
import { awaited, type Job } from "@/jobs/job";

const DESCRIPTOR_BYTES = 32;
const END_OF_FIELDS = 0x0d;
const DELETED = 0x2a;

export type Value = string | number | boolean | null;

export interface Field {
  name: string;
  type: string;
  at: number;
  length: number;
}

/** The layout of a dBASE file. */
export interface Table {
  fields: Field[];
  /** Those that are whole in the file. */
  rowCount: number;
  rowsAt: number;
  rowBytes: number;
  encoding: string;
}

export function* readTable(source: ByteSource, cpg: string): Job<Table> {
  const head = yield* awaited(source.read(0, 0x10000));
  if (head.length < DESCRIPTOR_BYTES) throw new InputError("It has no header.");
  const view = viewOf(head);
  const [rowsAt, rowBytes] = [view.getUint16(8, true), view.getUint16(10, true)];
  const encoding = encodingOf(cpg, head[29]);
  const fields: Field[] = [];
  const end = Math.min(rowsAt, head.length) - DESCRIPTOR_BYTES;
  let at = 1;
  for (let i = DESCRIPTOR_BYTES; i <= end && head[i] !== END_OF_FIELDS; i += DESCRIPTOR_BYTES) {
    const given = textOf(head.subarray(i, i + 11), encoding);
    // Names are cut to ten letters, so they can repeat.
    const name = fields.some((f) => f.name === given) ? `${given}_${fields.length}` : given;
    fields.push({ name, type: String.fromCharCode(head[i + 11]), at, length: head[i + 16] });
    at += head[i + 16];
  }
  if (rowsAt < DESCRIPTOR_BYTES || rowsAt > head.length || at > rowBytes) {
    throw new InputError("Its header is damaged.");
  }
  const rowCount = Math.min(view.getUint32(4, true), Math.floor((source.size - rowsAt) / rowBytes));
  return { fields, rowCount, rowsAt, rowBytes, encoding };
}

/** A run of rows, decoded only when asked. A row that the file lacks is all nulls. */
export class Rows {
  constructor(
    private readonly table: Table | null = null,
    readonly bytes: Uint8Array = new Uint8Array(0),
  ) {}

  isDeleted(row: number): boolean {
    return this.bytes[row * (this.table?.rowBytes ?? 0)] === DELETED;
  }

  value(row: number, field: Field | undefined): Value {
    if (!field || !this.table) return null;
    const at = row * this.table.rowBytes + field.at;
    if (at + field.length > this.bytes.length) return null;
    const text = textOf(this.bytes.subarray(at, at + field.length), this.table.encoding);
    if (text === "") return null;
    if (field.type === "N" || field.type === "F") return numberIn(text);
    if (field.type === "L") return text === "?" ? null : /^[ty]/i.test(text);
    if (field.type !== "D") return text;
    return /^0+$/.test(text) ? null : text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  }

  attributes(row: number): Record<string, Value> {
    return Object.fromEntries(this.table?.fields.map((f) => [f.name, this.value(row, f)]) ?? []);
  }
}

export function numberIn(text: string): number | null {
  const number = Number(text.replace(",", "."));
  return Number.isFinite(number) ? number : null;
}

export function* readRows(source: ByteSource, table: Table, first: number, count: number) {
  const { rowsAt, rowBytes, rowCount } = table;
  const length = Math.min(count, rowCount - first) * rowBytes;
  if (length <= 0) return new Rows();
  return new Rows(table, yield* awaited(source.read(rowsAt + first * rowBytes, length)));
}

function textOf(bytes: Uint8Array, encoding: string): string {
  const end = bytes.indexOf(0);
  return decodeText(end < 0 ? bytes : bytes.subarray(0, end), encoding).trim();
}
