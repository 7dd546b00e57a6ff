import { joinBytes, viewOf } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";
import { type GribIndex, isUsable } from "@/weather/grib/field";
import { hasMark } from "@/weather/grib/marks";
import { unsigned } from "@/weather/grib/octets";
import { ccsds } from "@/weather/grib/packings/ccsds";
import { SPARE_BYTES } from "@/weather/grib/packings/packing";
import { findMessage } from "@/weather/grib/scanner";
import { packIntegers, section } from "@/weather/grib/writer";

const UNSCALED = { reference: 0, binaryScale: 0, decimalScale: 0 };

/**
 * The file with our CCSDS messages in simple packing, which every GRIB program reads. The same
 * integers are written, so no value changes. All else is copied as it is.
 */
export function* inSimplePacking(index: GribIndex): Job<Uint8Array> {
  const file = yield* awaited(index.source.read(0, index.source.size));
  const parts: Uint8Array[] = [];
  let copied = 0;
  let searched = 0;
  for (const field of index.fields) {
    const { packing, bitmap, data } = field;
    const end = data.offset + data.length;
    const start = messageEnding(file, searched, end + 4);
    searched = end;
    const isOurs = isUsable(field) && hasMark(field, "greatCircle") && packing.kind === "2.42";
    if (!isOurs || start < 0) continue;

    const packed = file.subarray(data.offset, end + SPARE_BYTES);
    const integers = yield* ccsds({ ...packing, ...UNSCALED }, packed, packing.count ?? 0);
    const bitmapAt = data.offset - 5 - (bitmap?.length ?? 0) - 6;
    const definition = Array.from(packing.section.subarray(5, 21));
    definition[5] = 0; // Template 5.0 is the start of 5.42.
    const message = joinBytes([
      file.subarray(start, bitmapAt - packing.section.length),
      section(5, definition),
      file.subarray(bitmapAt, data.offset - 5),
      section(7, [], packIntegers(Int32Array.from(integers), packing.bits)),
      file.subarray(end, end + 4),
    ]);
    viewOf(message).setUint32(12, message.length);
    parts.push(file.subarray(copied, start), message);
    copied = end + 4;
    yield copied / file.length;
  }
  return joinBytes([...parts, file.subarray(copied)]);
}

/** The start of the message that lies between two offsets and ends at the second, or -1. */
function messageEnding(file: Uint8Array, from: number, end: number): number {
  const within = file.subarray(0, end);
  let at = findMessage(within, from);
  while (at >= 0 && at + unsigned(file, at + 8, 8) !== end) at = findMessage(within, at + 4);
  return at;
}
