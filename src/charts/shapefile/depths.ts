import { numberIn, type Value } from "@/charts/shapefile/dbf";
import type { ShpHeader } from "@/charts/shapefile/shp";
import { METRES_PER_FOOT } from "@/units/preferences";

export const DEPTH_UNITS = {
  m: { title: "Metres", metres: 1 },
  ft: { title: "Feet", metres: METRES_PER_FOOT },
  fathom: { title: "Fathoms", metres: 6 * METRES_PER_FOOT },
};

/** How a layer's numbers become depths. */
export interface DepthReading {
  /** One field, an area's two limits, or none when the depth is each point's Z. */
  fields: string[];
  unit: keyof typeof DEPTH_UNITS;
  /** -1 where the file holds heights, so that water is negative. */
  sign: 1 | -1;
  /** It has S-57's names, which fix the unit and the sign. */
  isStandard: boolean;
}

const named = (stems: string) => new RegExp(`^(${stems})(_?(m|ft|feet|fm|fath\\w*))?$`, "i");
const DEPTH = named("depth|sounding|profondeur|tiefe|diepte|dybde|djup");
const LEAST = named("min_?depth|depth_?min");
const MOST = named("max_?depth|depth_?max");
/** These mean a depth only in a layer whose name speaks of depths. */
const LEVEL = named("z|elev|elevation|contour");
const DEPTH_LAYER = /soundg|sounding|depth|bathy|isobath|depcnt/i;
/** Deeper than any sea, or how files write "no data". */
const isMissing = (value: number) => !(Math.abs(value) < 40_000) || /^-?9999$/.test(`${value}`);

export function recogniseDepths(
  layerName: string,
  { kind, hasZ }: ShpHeader,
  names: string[],
): DepthReading | null {
  const find = (...patterns: RegExp[]) =>
    patterns.flatMap((pattern) => names.find((name) => pattern.test(name)) ?? []);
  const reading = (fields: string[], isStandard = false): DepthReading => {
    const words = isStandard ? "" : `${fields[0] ?? ""} ${layerName}`;
    const isFeet = /(ft|feet) |[\W_](ft|feet)\b/i.test(words);
    const unit = isFeet ? "ft" : /(fm|fath\w*) |[\W_]fathoms?\b/i.test(words) ? "fathom" : "m";
    return { fields, unit, sign: 1, isStandard };
  };
  if (kind === "area") {
    if (find(/^DRVAL1$/i).length > 0) return reading(find(/^DRVAL1$/i, /^DRVAL2$/i), true);
    const limits = find(LEAST, MOST);
    return limits.length === 2 ? reading(limits) : null;
  }
  const standard = find(kind === "line" ? /^VALDCO$/i : /^VALSOU$/i);
  if (standard.length > 0) return reading(standard, true);
  const isOfDepths = DEPTH_LAYER.test(layerName);
  const isSoundg = /soundg/i.test(layerName);
  const [field] = isOfDepths ? find(DEPTH, LEVEL) : find(DEPTH);
  if (field) return reading([field]);
  return kind === "point" && hasZ && isOfDepths ? reading([], isSoundg) : null;
}

/** NaN where there is none. */
export function depthInMetres(value: Value | undefined, { unit, sign }: DepthReading): number {
  const number = typeof value === "string" ? numberIn(value) : value;
  if (typeof number !== "number" || isMissing(number)) return NaN;
  return sign * number * DEPTH_UNITS[unit].metres || 0;
}
