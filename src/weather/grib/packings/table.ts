import { ccsds } from "@/weather/grib/packings/ccsds";
import { complex } from "@/weather/grib/packings/complex";
import { ieee } from "@/weather/grib/packings/ieee";
import { jpeg2000 } from "@/weather/grib/packings/jpeg2000/unpack";
import type { Packing, PackingHeader } from "@/weather/grib/packings/packing";
import { png } from "@/weather/grib/packings/png";
import { secondOrder, secondOrder2 } from "@/weather/grib/packings/secondOrder";
import { simple } from "@/weather/grib/packings/simple";

const absent: Packing = function* (_header, _data, count) {
  yield;
  return new Float32Array(count).fill(NaN);
};

/** By edition, then GRIB 1's flags in words or the number in GRIB 2 code table 5.0. */
const PACKINGS: Record<string, { name: string; unpack?: Packing } | undefined> = {
  "1.simple": { name: "Simple", unpack: simple },
  "1.second-order": { name: "Second-order", unpack: secondOrder },
  "1.ieee": { name: "IEEE", unpack: ieee },
  "1.absent": { name: "Absent", unpack: absent },
  "1.matrix": { name: "Matrix" },
  "1.spectral": { name: "Spectral" },
  "2.0": { name: "Simple", unpack: simple },
  "2.2": { name: "Complex", unpack: complex },
  "2.3": { name: "Spatial differencing", unpack: complex },
  "2.4": { name: "IEEE", unpack: ieee },
  "2.40": { name: "JPEG 2000", unpack: jpeg2000 },
  "2.40000": { name: "JPEG 2000", unpack: jpeg2000 },
  "2.41": { name: "PNG", unpack: png },
  "2.42": { name: "CCSDS", unpack: ccsds },
  "2.40010": { name: "PNG", unpack: png },
  "2.50001": { name: "Second-order", unpack: secondOrder2 },
  "2.50002": { name: "Second-order", unpack: secondOrder2 },
  "2.200": { name: "Run-length" },
  "2.50": { name: "Spectral" },
  "2.51": { name: "Spectral" },
};

export function packingOf({ kind }: PackingHeader): Packing | undefined {
  return PACKINGS[kind]?.unpack;
}

export function packingProblem(header: PackingHeader): string | undefined {
  if (packingOf(header)) return undefined;
  const name = PACKINGS[header.kind]?.name ?? `Template 5.${header.kind.slice(2)}`;
  return `${name} packing is not supported.`;
}
