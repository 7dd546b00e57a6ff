import { InputError } from "@/bytes/errors";
import type { Job } from "@/jobs/job";
import type { ByteRange, GribField } from "@/weather/grib/field";
import type { GridReader } from "@/weather/grib/grids/table";
import { checkFieldCount } from "@/weather/grib/limits";
import { badSection, type Message, requireEndMark } from "@/weather/grib/message";
import { copyOf, ieeeFloat, requireLength, signed, unsigned } from "@/weather/grib/octets";
import type { PackingHeader } from "@/weather/grib/packings/packing";
import { packingProblem } from "@/weather/grib/packings/table";
import { productProblem, readProduct } from "@/weather/grib/product2";
import { CutOffError, type Scanner } from "@/weather/grib/scanner";
import { dateAt, requireRunTime } from "@/weather/grib/times";

const BITMAP_FOLLOWS = 0;
const BITMAP_AS_BEFORE = 254;
const NO_BITMAP = 255;

/** A section stays in force until it is repeated, and each data section ends one field. */
export function* readEdition2(scanner: Scanner, grids: GridReader, start: number): Job<Message> {
  const head = scanner.held(start, 16) ?? (yield* scanner.load(start, 16));
  const end = start + unsigned(head, 8, 8);
  if (end > scanner.source.size) throw new CutOffError();

  const message = { offset: start, length: end - start };
  const fields: GribField[] = [];
  const sections: (Uint8Array | undefined)[] = [head];
  let lastBitmap: ByteRange | undefined;
  for (let at = start + 16; at < end - 4;) {
    const lead = scanner.held(at, 6) ?? (yield* scanner.load(at, 6));
    const length = unsigned(lead, 0, 4);
    const number = lead[4];
    if (length < 5 || at + length > end - 4 || number < 1 || number > 7) throw badSection();
    if (number < 6) {
      const section = scanner.held(at, length) ?? (yield* scanner.load(at, length));
      sections[number] = number === 2 ? copyOf(section, 5) : section;
    } else if (number === 6) {
      if (length < 6) throw badSection();
      sections[6] = lead;
      if (lead[5] === BITMAP_FOLLOWS) lastBitmap = { offset: at + 6, length: length - 6 };
    } else {
      const data = { offset: at + 5, length: length - 5 };
      fields.push(readField(sections, grids, message, lastBitmap, data));
      checkFieldCount(fields.length);
    }
    at += length;
  }
  if (fields.length === 0) throw badSection();
  yield* requireEndMark(scanner, end);
  return { fields, end };
}

function readField(
  sections: (Uint8Array | undefined)[],
  grids: GridReader,
  message: ByteRange,
  lastBitmap: ByteRange | undefined,
  data: ByteRange,
): GribField {
  const identity = required(sections[1], 21, "identification section");
  const runTimeMs = requireRunTime(dateAt(identity, 14, unsigned(identity, 12, 2)));
  const discipline = required(sections[0], 16, "indicator section")[6];
  const product = readProduct(
    required(sections[4], 11, "product definition"),
    discipline,
    runTimeMs,
  );
  const gridSection = required(sections[3], 14, "grid definition");
  const { grid, problem } = grids.read(2, gridSection);
  const packing = readPacking(required(sections[5], 12, "packing definition"));
  if (packing.kind === "2.50002") packing.gridSection = copyOf(gridSection);
  const indicator = required(sections[6], 6, "bitmap section")[5];
  const bitmap =
    indicator === BITMAP_FOLLOWS || indicator === BITMAP_AS_BEFORE ? lastBitmap : undefined;
  const bitmapProblem =
    bitmap || indicator === NO_BITMAP ? undefined : "The field's bitmap is not in the file.";
  return {
    edition: 2,
    centre: unsigned(identity, 5, 2),
    subCentre: unsigned(identity, 7, 2),
    runTimeMs,
    local: sections[2],
    product,
    grid,
    packing,
    message,
    bitmap,
    data,
    problem: problem ?? bitmapProblem ?? packingProblem(packing) ?? productProblem(product),
  };
}

function required(section: Uint8Array | undefined, length: number, what: string): Uint8Array {
  if (!section) throw new InputError(`A message has no ${what}.`);
  requireLength(section, length, what);
  return section;
}

function readPacking(section: Uint8Array): PackingHeader {
  const isScaled = section.length >= 20;
  return {
    kind: `2.${unsigned(section, 9, 2)}`,
    count: unsigned(section, 5, 4),
    reference: isScaled ? ieeeFloat(section, 11) : 0,
    binaryScale: isScaled ? signed(section, 15, 2) : 0,
    decimalScale: isScaled ? signed(section, 17, 2) : 0,
    bits: isScaled ? section[19] : 0,
    section: copyOf(section),
  };
}
