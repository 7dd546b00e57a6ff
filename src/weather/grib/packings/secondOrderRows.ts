import { requireLength, unsigned } from "@/weather/grib/octets";
import { damagedValues, type PackingHeader } from "@/weather/grib/packings/packing";

// Second-order packing alone depends on the shape of the grid.

/** Flags in octet 14 of GRIB 1's data section. */
export const HAS_GROUP_BITMAP = 0x20;
export const HAS_MANY_WIDTHS = 0x10;
export const IS_EXTENDED = 0x08;
const IS_BACK_AND_FORTH = 0x04;

const VARIES = 0xffff;

/** The points in each row, or with `mayBeColumns` in each column of a grid that is scanned so. */
function lineLengths({ gridSection }: PackingHeader, mayBeColumns: boolean): Int32Array {
  if (!gridSection) throw damagedValues();
  requireLength(gridSection, 28, "grid definition");
  const [columns, rows] = [unsigned(gridSection, 6, 2), unsigned(gridSection, 8, 2)];
  if (columns === VARIES) {
    const list = gridSection[4] - 1 + 4 * gridSection[3];
    requireLength(gridSection, list + 2 * rows, "grid definition");
    return new Int32Array(rows).map((_, row) => unsigned(gridSection, list + 2 * row, 2));
  }
  const isByColumn = mayBeColumns && gridSection[27] & 0x20;
  return isByColumn ? new Int32Array(columns).fill(rows) : new Int32Array(rows).fill(columns);
}

/** How many values each row packs, when every row is a group. */
export function valuesByRow(header: PackingHeader, bitmap?: Uint8Array): Int32Array {
  const lengths = lineLengths(header, true);
  if (!bitmap) return lengths;
  if (lengths.reduce((sum, length) => sum + length, 0) > bitmap.length * 8) throw damagedValues();
  let at = 0;
  return lengths.map((length) => {
    let present = 0;
    for (const end = at + length; at < end; at++) present += (bitmap[at >> 3] >> (~at & 7)) & 1;
    return present;
  });
}

/** The points in each row of a GRIB 2 grid. Rows that differ are listed at the section's end. */
function rowLengths2({ gridSection }: PackingHeader, points: number): Int32Array {
  if (!gridSection) throw damagedValues();
  const [columns, rows] = [unsigned(gridSection, 30, 4), unsigned(gridSection, 34, 4)];
  if (columns * rows === points) return new Int32Array(rows).fill(columns);
  const size = gridSection[10];
  const list = gridSection.length - rows * size;
  return new Int32Array(rows).map((_, row) => unsigned(gridSection, list + row * size, size));
}

function isBackAndForth({ kind, section }: PackingHeader): boolean {
  if (kind === "2.50002") return (section[31] & 0x80) !== 0;
  if (kind !== "1.second-order") return false;
  const flags = section[13];
  return (flags & IS_BACK_AND_FORTH) !== 0 && (flags & (IS_EXTENDED | HAS_GROUP_BITMAP)) !== 0;
}

/** Turns every other row back, if it was packed in reverse. As in ecCodes, its bitmap was too. */
export function straightenRows(header: PackingHeader, values: Float32Array): void {
  if (!isBackAndForth(header)) return;
  const lengths =
    header.kind === "2.50002" ? rowLengths2(header, values.length) : lineLengths(header, false);
  let at = 0;
  lengths.forEach((length, row) => {
    if (row % 2) values.subarray(at, at + length).reverse();
    at += length;
  });
}
