import { directionOf } from "@/geo/position";
import type { Conversion } from "@/weather/grib/recipes";
import type { Reader } from "@/weather/sampling/interpolate";

/** Opposite directions cancel, and what is left of them is rounding. */
const SHORTEST = 1e-6;

/** Does what a conversion asks for after interpolation. Most ask for nothing. */
export function finished(reader: Reader, { offset, result }: Conversion): Reader {
  if (offset) {
    return (lat, lon, along, out) => {
      if (!reader(lat, lon, along, out)) return false;
      out[0] += offset;
      return true;
    };
  }
  if (!result) return reader;
  const vector = new Float64Array(2);
  return (lat, lon, along, out) => {
    if (!reader(lat, lon, along, vector)) return false;
    const east = vector[0];
    const north = vector[1];
    const length = Math.sqrt(east * east + north * north);
    if (result === "length") out[0] = length;
    else if (length < SHORTEST) return false;
    else if (result === "degrees") out[0] = directionOf(east, north);
    else {
      out[0] = east / length;
      out[1] = north / length;
    }
    return true;
  };
}
