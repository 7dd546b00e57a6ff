import { InputError } from "@/bytes/errors";
import { wrap360 } from "@/geo/position";
import { boatData } from "@/position/store";
import { modelVariationDeg } from "@/position/variation";
import { boatNow } from "@/startline/boat";
import { crossingOf, LEAST_CUT_DEG, type Sighting } from "@/startline/engine/ends";
import { bowOf } from "@/startline/engine/bow";
import { type EndName, placeEnd } from "@/startline/line";

export type North = "true" | "magnetic";

/** A bearing taken now, made true. It runs from the antenna, since nobody takes one at the bow. */
export function takeSighting(bearingDeg: number, north: North): Sighting {
  const boat = boatNow();
  if (!boat) throw new InputError("The bearing was not taken: no fix in the last 2 s.");
  const variationDeg =
    north === "true" ? 0 : (boatData.readings.variationDeg ?? modelVariationDeg(boat, Date.now()));
  if (variationDeg === undefined) {
    throw new InputError("The magnetic variation is not known here. Give a true bearing.");
  }
  const from = bowOf({ ...boat, antenna: boat, antennaToBowM: 0, antennaToStarboardM: 0 });
  return { from, bearingDeg: wrap360(bearingDeg + variationDeg) };
}

export function placeEndByBearings(name: EndName, first: Sighting, second: Sighting): void {
  const crossing = crossingOf(first, second);
  if (!crossing) {
    throw new InputError(
      `The bearings do not cross ahead at ${LEAST_CUT_DEG}° or more. Sail on and take the second again.`,
    );
  }
  placeEnd(name, crossing, "bearings");
}
