import { joinBytes, viewOf } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";
import type { ByteRange, GribIndex, UsableField } from "@/weather/grib/field";
import { jpeg2000 } from "@/weather/grib/packings/jpeg2000/unpack";
import { scaling } from "@/weather/grib/packings/packing";
import { encodeRice } from "@/weather/grib/packings/riceWriter";
import { packingOf } from "@/weather/grib/packings/table";
import { readPacked } from "@/weather/grib/values";
import { section } from "@/weather/grib/writer";

/** As ECMWF packs. Short intervals let a reader start close to the rows that it wants. */
const LAYOUT = { blockSizes: [32], intervalBlocks: 128 };
const CCSDS_TEMPLATE = 42;
/** Wider integers would be rounded on their way through the reader. */
const MOST_BITS = 24;
const UNSCALED = { reference: 0, binaryScale: 0, decimalScale: 0 };

/**
 * A JPEG 2000 message with the same integers packed as CCSDS, of which a cut unpacks only its own
 * rows, and many times as fast. Nothing for any other message.
 */
export function* repacked(
  index: GribIndex,
  { offset, length }: ByteRange,
  fields: UsableField[],
): Job<Uint8Array | undefined> {
  const isPicture = ({ packing }: UsableField) =>
    packingOf(packing) === jpeg2000 && packing.bits > 0 && packing.bits <= MOST_BITS;
  if (!fields.every(isPicture)) return undefined;
  const bytes = yield* awaited(index.source.read(offset, length));
  const sections: Uint8Array[] = [];
  let [packingAt, next] = [0, 0];
  for (let at = 16, end; at < length - 4; at = end) {
    end = at + viewOf(bytes).getUint32(at);
    if (bytes[at + 4] === 5) packingAt = sections.length;
    if (bytes[at + 4] !== 7) {
      sections.push(bytes.subarray(at, end));
      continue;
    }
    const field = fields[next++];
    const rice = field && (yield* riceOf(index, field));
    if (!rice) return undefined;
    const { section: old } = field.packing;
    const [count, scale] = [old.subarray(5, 9), old.subarray(11, 21)];
    sections[packingAt] = section(5, [...count, 0, CCSDS_TEMPLATE, ...scale, ...rice.options]);
    sections.push(section(7, [], rice.data));
  }
  const message = joinBytes([bytes.subarray(0, 16), ...sections, bytes.subarray(-4)]);
  viewOf(message).setBigUint64(8, BigInt(message.length));
  return message;
}

/** Nothing if the picture's samples are wider than the header says. */
function* riceOf(index: GribIndex, field: UsableField) {
  const { packing } = field;
  // Throws if the scale is damaged, as unpacking the values would.
  scaling(packing);
  const { count, bytes } = yield* readPacked(index, field);
  if (count === 0 || packing.section.length < 21) return undefined;
  const samples = yield* jpeg2000({ ...packing, ...UNSCALED }, bytes, count);
  const limit = 2 ** packing.bits;
  if (!samples.every((sample) => sample >= 0 && sample < limit)) return undefined;
  return encodeRice(new Int32Array(samples), packing.bits, LAYOUT);
}
