import { type Tags, textOf } from "@/charts/geotiff/directory";

// prettier-ignore
const KEY_NAMES = {
  1024: "modelType", 1025: "rasterType", 2048: "geographic", 2050: "datum", 2051: "primeMeridian",
  2054: "angularUnit", 2056: "ellipsoid", 2057: "semiMajor", 2058: "semiMinor",
  2059: "inverseFlattening", 2061: "primeMeridianLon", 3072: "projected", 3074: "projection",
  3075: "method", 3076: "linearUnit", 3077: "linearUnitM", 3078: "parallel1", 3079: "parallel2",
  3080: "originLon", 3081: "originLat", 3082: "falseEasting", 3083: "falseNorthing",
  3084: "falseOriginLon", 3085: "falseOriginLat", 3086: "falseOriginEasting",
  3087: "falseOriginNorthing", 3088: "centreLon", 3089: "centreLat", 3090: "centreEasting",
  3091: "centreNorthing", 3092: "originScale", 3093: "centreScale", 3095: "poleLon",
} as const;

type KeyName = (typeof KEY_NAMES)[keyof typeof KEY_NAMES];

const TO_WGS84 = 2062;
const [FOOT, US_FOOT] = [9002, 9003];
const NUMBERS_TAG = 34736;
const USER_DEFINED = 32767;

/** A code that says "undefined" or "user-defined" is left out. */
export type GeoKeys = Partial<Record<KeyName, number>> & {
  toWgs84?: number[];
  /** What Esri's programs write in a citation when the keys cannot say it. */
  wkt?: string;
};

export function geoKeysOf({ geoKeys, geoNumbers, geoText }: Tags): GeoKeys {
  const citations = geoText ? textOf(geoText) : "";
  const keys: GeoKeys = { wkt: /ESRI PE String = ([^|\0]+)/.exec(citations)?.[1] };
  // ERDAS IMAGINE gives a metric system's code, and says only in words that the file is in feet.
  const feet = /\nUnits = (\w*)f[eo]+t/i.exec(citations);
  if (feet) keys.linearUnit = /^international/i.test(feet[1]) ? FOOT : US_FOOT;
  if (!geoKeys) return keys;
  for (let at = 4; at + 4 <= geoKeys.length; at += 4) {
    const [id, location, count, value] = geoKeys.subarray(at, at + 4);
    const name = KEY_NAMES[id as keyof typeof KEY_NAMES];
    if (location === NUMBERS_TAG) {
      const numbers = Array.from(geoNumbers?.subarray(value, value + count) ?? []);
      if (id === TO_WGS84 && [3, 7].includes(numbers.length)) keys.toWgs84 = numbers;
      // NaN, so that a lost parameter fails and is not taken for its default.
      else if (name) keys[name] = numbers[0] ?? NaN;
    } else if (name && location === 0 && value !== 0 && value !== USER_DEFINED) keys[name] = value;
  }
  return keys;
}
