import { joinBytes, viewOf } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";
import type { ByteRange, GribIndex, UsableField } from "@/weather/grib/field";
import { complex } from "@/weather/grib/packings/complex";
import { jpeg2000 } from "@/weather/grib/packings/jpeg2000/unpack";
import { type Packing, scaling } from "@/weather/grib/packings/packing";
import { encodeRice } from "@/weather/grib/packings/riceWriter";
import { packingOf } from "@/weather/grib/packings/table";
import { LARGE_FIELD, readPacked } from "@/weather/grib/values";
import { section } from "@/weather/grib/writer";

/** As ECMWF packs. Short intervals let a reader start close to the rows that it wants. */
const LAYOUT = { blockSizes: [32], intervalBlocks: 128 };
const CCSDS_TEMPLATE = 42;
/** In section 5, whose templates all begin alike. */
const [TEMPLATE_AT, BITS_AT, SCALE_END] = [9, 19, 21];
/** Wider integers would be rounded on their way through the reader. */
const MOST_BITS = 24;
const UNSCALED = { reference: 0, binaryScale: 0, decimalScale: 0 };

/** A cut would unpack all of such a field, or all that comes before its own rows. */
function isSlow({ packing, grid }: UsableField): boolean {
  const unpack = packingOf(packing);
  if (unpack === complex) return grid.pointCount >= LARGE_FIELD;
  return unpack === jpeg2000 && packing.bits > 0 && packing.section.length >= SCALE_END;
}

/**
 * A slow message with the same integers packed as CCSDS, of which a cut unpacks only its own rows.
 * Nothing for any other message.
 */
export function* repacked(
  index: GribIndex,
  { offset, length }: ByteRange,
  fields: UsableField[],
): Job<Uint8Array | undefined> {
  if (!fields.every(isSlow)) return undefined;
  const bytes = yield* awaited(index.source.read(offset, length));
  const sections: Uint8Array[] = [];
  let next = 0;
  for (let at = 16, end; at < length - 4; at = end) {
    end = at + viewOf(bytes).getUint32(at);
    if (bytes[at + 4] !== 7) {
      sections.push(bytes.subarray(at, end));
      continue;
    }
    const field = fields[next++];
    // Before a field's data come its own packing and bitmap.
    const made = field && sections.at(-2)?.[4] === 5 && (yield* asCcsds(index, field));
    if (!made) return undefined;
    sections[sections.length - 2] = made.packing;
    sections.push(made.data);
  }
  const message = joinBytes([bytes.subarray(0, 16), ...sections, bytes.subarray(-4)]);
  viewOf(message).setBigUint64(8, BigInt(message.length));
  return message;
}

/** Nothing if the field marks missing values among its integers, or these are too wide. */
function* asCcsds(index: GribIndex, field: UsableField) {
  const { packing } = field;
  // Throws if the scale is damaged, as unpacking the values would.
  scaling(packing);
  const { count, bytes } = yield* readPacked(index, field);
  if (count === 0) return undefined;
  const unpack = packingOf(packing) as Packing;
  const samples = yield* unpack({ ...packing, ...UNSCALED }, bytes, count);
  if (!samples.every((sample) => sample >= 0 && sample < 2 ** MOST_BITS)) return undefined;
  const integers = new Int32Array(samples);
  const bits = 32 - Math.clz32(integers.reduce((all, each) => all | each, 1));
  const { options, data } = encodeRice(integers, bits, LAYOUT);
  const head = Array.from(packing.section.subarray(0, SCALE_END));
  head.splice(TEMPLATE_AT, 2, 0, CCSDS_TEMPLATE);
  head[BITS_AT] = bits;
  return { packing: section(5, [...head.slice(5), ...options]), data: section(7, [], data) };
}
