import { modelVariationDeg } from "@/position/variation";
import { expectBetween } from "../expect";

/** The magnetic model runs, and covers 2027. */
export default function checkVariation(): void {
  const variationDeg = modelVariationDeg({ lat: 37.8, lon: -122.5 }, Date.UTC(2027, 11, 31));
  expectBetween("variation off San Francisco", variationDeg ?? NaN, 12.3, 13.1);
}
