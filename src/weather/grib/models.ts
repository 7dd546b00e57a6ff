import type { GribField } from "@/weather/grib/field";

/** A centre, its process numbers from first to last, and the model's name. */
const MODELS: [centre: number, first: number, last: number, name: string][] = [
  [7, 0, 0, "NOAA"],
  [7, 10, 10, "WW3"],
  [7, 11, 11, "GFS-Wave"],
  [7, 81, 82, "GFS"],
  [7, 83, 83, "HRRR"],
  [7, 84, 84, "NAM"],
  [7, 85, 85, "RTOFS"],
  [7, 88, 88, "WW3"],
  [7, 96, 96, "GFS"],
  [7, 107, 107, "GEFS"],
  [8, 0, 255, "NDFD"],
  [54, 0, 255, "Environment Canada"],
  [58, 0, 255, "FNMOC"],
  [74, 0, 255, "Met Office"],
  [78, 0, 255, "DWD"],
  [85, 204, 204, "AROME"],
  [85, 211, 211, "ARPEGE"],
  [85, 0, 255, "Météo-France"],
  [94, 0, 255, "DMI"],
  // Other services leave ECMWF's number, with process 128, in files made from ecCodes' template.
  [98, 1, 127, "ECMWF"],
  [98, 129, 254, "ECMWF"],
  [99, 0, 255, "KNMI"],
];

/** The model that made most of the fields. */
export function modelName(fields: readonly GribField[]): string {
  const counts = new Map<number, number>();
  for (const { centre, product } of fields) {
    const key = centre * 256 + product.process;
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  const [[key]] = Array.from(counts).sort((a, b) => b[1] - a[1]);
  const process = key % 256;
  const model = MODELS.find(
    ([centre, first, last]) => centre === key >> 8 && process >= first && process <= last,
  );
  return model?.[3] ?? "Unknown model";
}
