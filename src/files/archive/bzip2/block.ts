import type { BitInput } from "@/files/archive/bzip2/bits";
import { type BlockTables, longEntry, QUICK_BITS, readTables } from "@/files/archive/bzip2/tables";
import { damaged } from "@/files/archive/stream";
import type { Job } from "@/jobs/job";

const GROUP_SYMBOLS = 50;
/** The work between two pauses: a few milliseconds on Hermes. */
const STEP_GROUPS = 100;
const STEP_BYTES = 16 * 1024;
const LONGEST_REPEAT = 255;

/** bzip2's CRC runs from the high bit down, unlike that of gzip and zip. */
const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte << 24;
  for (let bit = 0; bit < 8; bit++) crc = crc < 0 ? (crc << 1) ^ 0x04c11db7 : crc << 1;
  return crc;
});

/** Decodes the block that follows a block's mark and CRC. `cells` is as long as a block may be. */
export function* decodeBlock(input: BitInput, cells: Int32Array, crc: number): Job<Uint8Array[]> {
  // Randomised blocks have not been written since 1999.
  if (input.take(1)) throw damaged();
  const origin = input.take(24);
  const symbols = new Symbols(input, readTables(input), cells);
  do yield;
  while (!symbols.readSome());
  const { count, tallies } = symbols;
  if (origin >= count) throw damaged();

  const places = new Int32Array(256);
  for (let byte = 1; byte < 256; byte++) places[byte] = places[byte - 1] + tallies[byte - 1];
  for (let from = 0; from < count; from += STEP_BYTES) {
    link(cells, places, from, Math.min(count, from + STEP_BYTES));
    yield;
  }

  const walk = new Walk(cells, cells[origin] >> 8, count);
  const pieces: Uint8Array[] = [];
  while (walk.left > 0) {
    pieces.push(walk.nextPiece());
    yield;
  }
  if (~walk.crc !== crc) throw damaged();
  return pieces;
}

/** Undoes the Huffman codes, the runs of zeros and move-to-front, giving one byte to each cell. */
class Symbols {
  readonly tallies = new Int32Array(256);
  count = 0;
  private group = 0;
  private run = 0;
  private weight = 1;

  constructor(
    private readonly input: BitInput,
    private readonly tables: BlockTables,
    private readonly cells: Int32Array,
  ) {}

  /** True at the end of the block. */
  readSome(): boolean {
    for (let i = 0; i < STEP_GROUPS; i++) if (this.readGroup()) return true;
    return false;
  }

  private readGroup(): boolean {
    const { input, cells, tallies } = this;
    const table = this.tables.groups[this.group++];
    if (!table || input.hasRunOut) throw damaged();
    const [bytes, quick, recent] = [input.bytes, table.quick, this.tables.alphabet];
    const [endSymbol, room, quickShift] = [recent.length + 1, cells.length, 32 - QUICK_BITS];
    let { count, run, weight } = this;
    let { position } = input;
    let symbol = 0;
    for (let left = GROUP_SYMBOLS; left > 0; left--) {
      const at = position >> 3;
      const word =
        ((bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3]) <<
        (position & 7);
      const entry = quick[word >>> quickShift] || longEntry(table, word);
      input.position = position += entry & 31;
      symbol = entry >> 5;
      if (symbol < 2) {
        run += weight << symbol;
        weight <<= 1;
        if (count + run > room) throw damaged();
        continue;
      }
      if (run > 0) {
        const byte = recent[0];
        tallies[byte] += run;
        if (run > 16) cells.fill(byte, count, (count += run));
        else for (; run > 0; run--) cells[count++] = byte;
        run = 0;
        weight = 1;
      }
      if (symbol === endSymbol) break;
      if (count === room) throw damaged();
      let place = symbol - 1;
      const byte = recent[place];
      if (place > 12) recent.copyWithin(1, 0, place);
      else for (; place > 0; place--) recent[place] = recent[place - 1];
      recent[0] = cells[count++] = byte;
      tallies[byte]++;
    }
    this.count = count;
    this.run = run;
    this.weight = weight;
    return symbol === endSymbol;
  }
}

/** Inverts the block's sort: above its byte, each cell gets the place of the cell that follows. */
function link(cells: Int32Array, places: Int32Array, from: number, to: number): void {
  for (let at = from; at < to; at++) cells[places[cells[at] & 255]++] |= at << 8;
}

/** Follows the links. After four equal bytes comes a count of how many more there are. */
class Walk {
  crc = -1;
  private last = -1;
  private equal = 0;

  constructor(
    private readonly cells: Int32Array,
    private at: number,
    public left: number,
  ) {}

  nextPiece(): Uint8Array {
    const [cells, table, full] = [this.cells, CRC_TABLE, STEP_BYTES];
    const piece = new Uint8Array(full + LONGEST_REPEAT);
    let { at, left, crc, last, equal } = this;
    let length = 0;
    for (; left > 0 && length < full; left--) {
      const cell = cells[at];
      const byte = cell & 255;
      at = cell >> 8;
      if (equal === 4) {
        for (let more = byte; more > 0; more--) {
          piece[length++] = last;
          crc = (crc << 8) ^ table[(crc >>> 24) ^ last];
        }
        equal = 0;
      } else {
        equal = byte === last ? equal + 1 : 1;
        piece[length++] = last = byte;
        crc = (crc << 8) ^ table[(crc >>> 24) ^ byte];
      }
    }
    Object.assign(this, { at, left, crc, last, equal });
    return piece.subarray(0, length);
  }
}
