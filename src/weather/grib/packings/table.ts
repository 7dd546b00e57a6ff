import { complex } from "@/weather/grib/packings/complex";
import type { Packing, PackingHeader } from "@/weather/grib/packings/packing";
import { simple } from "@/weather/grib/packings/simple";

/** By edition, then GRIB 1's flags in words or the number in GRIB 2 code table 5.0. */
const PACKINGS: Record<string, { name: string; unpack?: Packing } | undefined> = {
  "1.simple": { name: "Simple", unpack: simple },
  "1.second-order": { name: "Second-order" },
  "1.matrix": { name: "Matrix" },
  "1.spectral": { name: "Spectral" },
  "2.0": { name: "Simple", unpack: simple },
  "2.2": { name: "Complex", unpack: complex },
  "2.3": { name: "Spatial differencing", unpack: complex },
  "2.4": { name: "IEEE" },
  "2.40": { name: "JPEG 2000" },
  "2.41": { name: "PNG" },
  "2.42": { name: "CCSDS" },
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
