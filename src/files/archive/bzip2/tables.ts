import type { BitInput } from "@/files/archive/bzip2/bits";
import { damaged } from "@/files/archive/stream";

const LONGEST_CODE = 20;
export const QUICK_BITS = 10;

/** An entry is a symbol times 32, plus the length of its code. */
export interface HuffmanTable {
  /** By the next `QUICK_BITS` of input; 0 where the code is longer. */
  quick: Uint16Array;
  /** By length: the first code past those of that length, and what turns a code into a place. */
  ends: Int32Array;
  shifts: Int32Array;
  entries: Uint16Array;
}

export interface BlockTables {
  /** The byte values that occur, in order. */
  alphabet: Uint8Array;
  /** The table for each group of 50 symbols. */
  groups: HuffmanTable[];
}

export function readTables(input: BitInput): BlockTables {
  const used: number[] = [];
  const rows = input.take(16);
  for (let row = 0; row < 16; row++) {
    const columns = rows & (0x8000 >> row) ? input.take(16) : 0;
    for (let i = 0; i < 16; i++) if (columns & (0x8000 >> i)) used.push(row * 16 + i);
  }
  const tableCount = input.take(3);
  if (used.length === 0 || tableCount < 2 || tableCount > 6) throw damaged();

  const recent = [0, 1, 2, 3, 4, 5];
  const choices: number[] = [];
  for (let left = input.take(15); left > 0; left--) {
    let place = 0;
    while (input.take(1)) if (++place >= tableCount) throw damaged();
    const choice = recent[place];
    for (; place > 0; place--) recent[place] = recent[place - 1];
    choices.push((recent[0] = choice));
  }
  const tables = Array.from({ length: tableCount }, () =>
    tableOf(readLengths(input, used.length + 2)),
  );
  return { alphabet: Uint8Array.from(used), groups: choices.map((choice) => tables[choice]) };
}

/** The entry for a code too long for the quick table. `word` has it in its top bits. */
export function longEntry({ ends, shifts, entries }: HuffmanTable, word: number): number {
  for (let length = QUICK_BITS + 1; length <= LONGEST_CODE; length++) {
    const code = word >>> (32 - length);
    if (code < ends[length]) return entries[code + shifts[length]];
  }
  throw damaged();
}

function readLengths(input: BitInput, count: number): Uint8Array {
  const lengths = new Uint8Array(count);
  for (let symbol = 0, length = input.take(5); symbol < count;) {
    if (length < 1 || length > LONGEST_CODE) throw damaged();
    if (input.take(1)) length += input.take(1) ? -1 : 1;
    else lengths[symbol++] = length;
  }
  return lengths;
}

function tableOf(lengths: Uint8Array): HuffmanTable {
  const quick = new Uint16Array(1 << QUICK_BITS);
  const ends = new Int32Array(LONGEST_CODE + 1);
  const shifts = new Int32Array(LONGEST_CODE + 1);
  const entries = new Uint16Array(lengths.length);
  for (let length = 1, code = 0, place = 0; length <= LONGEST_CODE; length++, code *= 2) {
    shifts[length] = place - code;
    const spare = QUICK_BITS - length;
    for (let at = lengths.indexOf(length); at >= 0; at = lengths.indexOf(length, at + 1), code++) {
      const entry = (entries[place++] = (at << 5) | length);
      if (spare >= 0) quick.fill(entry, code << spare, (code + 1) << spare);
    }
    if (code > 1 << length) throw damaged();
    ends[length] = code;
  }
  return { quick, ends, shifts, entries };
}
