import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";

const latin1 = new TextDecoder("latin1");
const FIRST_READ_BYTES = 32 * 1024;
const MAX_HEADER_BYTES = 2 * 1024 * 1024;
const END_OF_TEXT = 0x1a;
const IMAGE_RECORD = /(^|[\r\n]|ï»¿)(BSB|NOS)\/\s*[A-Z]{2}=/i;

/** The text of a KAP or .BSB file: records of the form `TAG/body`. */
export class KapHeader {
  private readonly bodies = new Map<string, string[]>();
  readonly comments: string[] = [];

  constructor(bytes: Uint8Array) {
    let open: string[] | undefined;
    for (const line of latin1
      .decode(bytes)
      .replace(/^ï»¿/, "")
      .split(/[\r\n]+/)) {
      const record = /^(\w+)\/(.*)/.exec(line);
      if (line.startsWith("!")) this.comments.push(line);
      else if (record) {
        const tag = record[1].toUpperCase();
        open = this.bodies.get(tag) ?? [];
        this.bodies.set(tag, open);
        open.push(record[2]);
      } else if (open && /^\s/.test(line)) {
        // A line either begins the next field or carries on a wrapped name or list.
        open[open.length - 1] += (/^\s+\w\w=/.test(line) ? "," : " ") + line.trim();
      }
    }
  }

  tags(): string[] {
    return [...this.bodies.keys()];
  }

  /** The value of `KEY=` in a record, or nothing if it is absent, empty or said to be unknown. */
  field(tag: string, key: string): string | undefined {
    const fields = (this.bodies.get(tag) ?? []).join(",").split(/,\s*(?=\w\w=)/);
    const found = fields.find((each) => each.trim().toUpperCase().startsWith(`${key}=`));
    const value = found
      ?.replace(/[^ -~\xa0-\uffff]/g, "")
      .replace(/^\s*\w\w=|,\s*$/g, "")
      .trim();
    return value && !/^(UNKNOWN|NOT_APPLICABLE)$/i.test(value) ? value : undefined;
  }

  /** NaN where the field is no number. */
  number(tag: string, key: string): number {
    return parseFloat(this.field(tag, key) ?? "");
  }

  /** Every record of a tag that is a list of at least `length` numbers. */
  lists(tag: string, length: number): number[][] {
    return (this.bodies.get(tag) ?? [])
      .map(numbersIn)
      .filter((list) => list.length >= length && list.every(Number.isFinite));
  }
}

export const numbersIn = (text: string) => (text.match(/[^\s,]+/g) ?? []).map(Number);

/** An NO1 file has 9 added to every byte. */
const unscrambled = (bytes: Uint8Array) => bytes.map((byte) => byte - 9);
const hasImageRecord = (bytes: Uint8Array) => IMAGE_RECORD.test(latin1.decode(bytes));

/** Whether "B/" or "S/" stands anywhere, which rules out most files before any text is made. */
function mayHaveImageRecord(bytes: Uint8Array, added: number): boolean {
  const slash = 0x2f + added;
  for (let at = bytes.indexOf(slash, 1); at >= 0; at = bytes.indexOf(slash, at + 1)) {
    const letter = (bytes[at - 1] - added) | 0x20;
    if (letter === 0x62 || letter === 0x73) return true;
  }
  return false;
}

export const looksLikeKap = (head: Uint8Array) =>
  (mayHaveImageRecord(head, 0) && hasImageRecord(head)) ||
  (mayHaveImageRecord(head, 9) && hasImageRecord(unscrambled(head)));

export interface KapFile {
  header: KapHeader;
  /** The file, unscrambled if need be. */
  source: ByteSource;
  /** Bits a pixel. */
  depth: number;
  rowsStart: number;
}

export function* readKapHeader(stored: ByteSource): Job<KapFile> {
  if (stored.size === 0) throw new InputError("The file is empty.");
  const start = yield* awaited(stored.read(0, FIRST_READ_BYTES));
  const isPlain = hasImageRecord(start);
  if (!isPlain && !hasImageRecord(unscrambled(start))) {
    throw new InputError("This is not a BSB/KAP chart.");
  }
  const source: ByteSource = isPlain
    ? stored
    : { size: stored.size, read: (at, length) => stored.read(at, length).then(unscrambled) };

  for (let length = FIRST_READ_BYTES; length <= MAX_HEADER_BYTES; length *= 4) {
    const bytes = yield* awaited(source.read(0, length));
    // Only the pair ends the text: a lone 0x1A can be a letter of the chart's name.
    let end = bytes.indexOf(END_OF_TEXT);
    while (end >= 0 && bytes[end + 1] !== 0) end = bytes.indexOf(END_OF_TEXT, end + 1);
    if (end >= 0 && end + 2 < bytes.length) {
      const stated = bytes[end + 2];
      const depth = stated >= 0x30 ? stated - 0x30 : stated;
      if (depth > 7) throw new InputError("The chart is damaged: its colour depth is not 0 to 7.");
      return { header: new KapHeader(bytes.subarray(0, end)), source, depth, rowsStart: end + 3 };
    }
    if (length >= source.size) break;
  }
  throw new InputError("The chart is cut off or damaged: no picture follows its header.");
}
