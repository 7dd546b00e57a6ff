import type { Job } from "@/jobs/job";
import { ensembleOfEdition1 } from "@/weather/grib/ensembles";
import type { ByteRange, Interval, Product } from "@/weather/grib/field";
import type { GridReader } from "@/weather/grib/grids/table";
import { badSection, type Message, requireEndMark } from "@/weather/grib/message";
import { copyOf, ibmFloat, requireLength, signed, unsigned } from "@/weather/grib/octets";
import type { PackingHeader } from "@/weather/grib/packings/packing";
import { packingProblem } from "@/weather/grib/packings/table";
import type { Scanner } from "@/weather/grib/scanner";
import { addTime, dateAt, requireRunTime } from "@/weather/grib/times";

const HAS_GRID = 0x80;
const HAS_BITMAP = 0x40;
const DATA_HEADER_BYTES = 11;

/** Code table 5: the time ranges that run from P1 to P2. */
const STATISTICS: Record<number, Interval["statistic"] | undefined> = {
  2: "unstated",
  3: "average",
  4: "accumulation",
  5: "other",
};

/** ECMWF's own use of two more. */
const ECMWF_STATISTICS: typeof STATISTICS = { ...STATISTICS, 118: "maximum", 119: "minimum" };

/** Level types of code table 3 whose two octets are the top and bottom of a layer. */
const LAYER_TYPES = new Set([101, 104, 106, 108, 110, 112, 114, 116, 120, 121, 128, 141]);

const NO_GRID = {
  grid: undefined,
  problem: "The field names a grid from its centre's catalogue and does not describe it.",
};

export function* readEdition1(scanner: Scanner, grids: GridReader, start: number): Job<Message> {
  const head = scanner.held(start, 16) ?? (yield* scanner.load(start, 16));
  let at = start + 8;
  let length = unsigned(head, 8, 3);
  const product = scanner.held(at, length) ?? (yield* scanner.load(at, length));
  requireLength(product, 28, "product definition");
  at += length;

  let gridSection: Uint8Array | undefined;
  if (product[7] & HAS_GRID) {
    length = unsigned(scanner.held(at, 3) ?? (yield* scanner.load(at, 3)), 0, 3);
    gridSection = scanner.held(at, length) ?? (yield* scanner.load(at, length));
    at += length;
  }

  let bitmap: ByteRange | undefined;
  let bitmapProblem: string | undefined;
  if (product[7] & HAS_BITMAP) {
    const section = scanner.held(at, 6) ?? (yield* scanner.load(at, 6));
    length = unsigned(section, 0, 3);
    if (length < 6) throw badSection();
    if (unsigned(section, 4, 2) !== 0) bitmapProblem = "The field's bitmap is not in the file.";
    bitmap = { offset: at + 6, length: length - 6 };
    at += length;
  }

  const header = scanner.held(at, 14) ?? (yield* scanner.load(at, 14));
  let total = unsigned(head, 4, 3);
  length = unsigned(header, 0, 3);
  if (total & 0x800000 && length < 120) {
    // ECMWF counts a message over 8 MB in units of 120, with the excess in the data's length.
    total = (total & 0x7fffff) * 120 - length + 4;
    length = start + total - 4 - at;
  }
  const end = start + total;
  if (length < DATA_HEADER_BYTES || at + length > end - 4) throw badSection();
  yield* requireEndMark(scanner, end);

  const runTimeMs = requireRunTime(dateAt(product, 13, (product[24] - 1) * 100 + product[12]));
  const { grid, problem } = gridSection ? grids.read(1, gridSection) : NO_GRID;
  const packing = readPacking(header, signed(product, 26, 2));
  if (gridSection && packing.kind === "1.second-order") packing.gridSection = copyOf(gridSection);
  const field = {
    edition: 1 as const,
    centre: product[4],
    subCentre: product[25],
    runTimeMs,
    local: product.length > 40 ? copyOf(product, 40) : undefined,
    product: readProduct(product, runTimeMs),
    grid,
    packing,
    bitmap,
    data: { offset: at + DATA_HEADER_BYTES, length: length - DATA_HEADER_BYTES },
    problem: problem ?? bitmapProblem ?? packingProblem(packing),
  };
  return { fields: [field], end };
}

function readProduct(section: Uint8Array, runTimeMs: number): Product {
  const unit = section[17];
  const range = section[20];
  const statistic = (section[4] === 98 ? ECMWF_STATISTICS : STATISTICS)[range];
  const step = range === 10 ? unsigned(section, 18, 2) : section[statistic ? 19 : 18];
  return {
    code: [section[3], section[8]],
    levelType: section[9],
    level: LAYER_TYPES.has(section[9]) ? section[10] : unsigned(section, 10, 2),
    process: section[5],
    validTimeMs: addTime(runTimeMs, step, unit, 1),
    interval: statistic && { statistic, startMs: addTime(runTimeMs, section[18], unit, 1) },
    ...(section.length > 40 && ensembleOfEdition1(section)),
  };
}

function readPacking(header: Uint8Array, decimalScale: number): PackingHeader {
  const flags = header[3];
  const isMatrix = flags & 0x10 && header[13] & 0x40;
  // ECMWF marks plain floats with the flags for integers and for more flags.
  const plainKind = (flags & 0x30) === 0x30 ? "ieee" : isMatrix ? "matrix" : "simple";
  const gridKind = flags & 0x40 ? "second-order" : plainKind;
  // ECMWF's archive fills the scale and reference with ones for a field that it does not have.
  const isAbsent = header.subarray(4, 10).every((octet) => octet === 0xff);
  return {
    kind: isAbsent ? "1.absent" : flags & 0x80 ? "1.spectral" : `1.${gridKind}`,
    reference: ibmFloat(header, 6),
    binaryScale: signed(header, 4, 2),
    decimalScale,
    bits: header[10],
    section: copyOf(header),
  };
}
