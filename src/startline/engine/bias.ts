import { RADIANS, wrap180 } from "@/geo/position";
import type { LineFrame } from "@/startline/engine/frame";
import type { Bias } from "@/startline/engine/types";

const SQUARE_WITHIN_DEG = 0.5;

/** The end that is further upwind, or further downwind on a downwind start, and by how much. */
export function biasOf(
  line: Pick<LineFrame, "lengthM" | "squareWindDeg">,
  twdDeg: number,
  boatLengthM: number,
): Bias {
  const offSquareDeg = wrap180(twdDeg - line.squareWindDeg);
  const isDownwind = Math.abs(offSquareDeg) > 90;
  const deg = isDownwind ? wrap180(offSquareDeg - 180) : offSquareDeg;
  const metres = line.lengthM * Math.abs(Math.sin(deg * RADIANS));
  return {
    start: isDownwind ? "downwind" : "upwind",
    deg,
    metres,
    boatLengths: metres / boatLengthM,
    favoured: Math.abs(deg) < SQUARE_WITHIN_DEG ? "square" : deg > 0 ? "committeeBoat" : "pin",
  };
}
