import { model } from "geomagnetism";

import type { GeoPoint } from "@/geo/position";
import { DAY_MS } from "@/units/measures";

/** The model is worked out again for each twentieth of a degree sailed, and each day. */
const CELLS_PER_DEG = 20;

let known: { cell: string; variationDeg: number | undefined } | undefined;

/** From the World Magnetic Model, east positive. Undefined on a date that no model covers. */
export function modelVariationDeg({ lat, lon }: GeoPoint, timeMs: number): number | undefined {
  const cell = [lat * CELLS_PER_DEG, lon * CELLS_PER_DEG, timeMs / DAY_MS].map(Math.round).join();
  if (known?.cell !== cell) {
    known = { cell, variationDeg: undefined };
    try {
      known.variationDeg = model(new Date(timeMs)).point([lat, lon]).decl;
    } catch {
      // The library throws outside its years. A dash is better than a wrong heading.
    }
  }
  return known.variationDeg;
}
