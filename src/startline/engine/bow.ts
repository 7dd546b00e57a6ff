import type { GeoPoint } from "@/geo/position";
import { localPlane, ORIGIN, stepped } from "@/startline/engine/plane";
import type { BoatFix } from "@/startline/engine/types";
import { KNOTS_PER_MPS } from "@/units/measures";
import { isKnown } from "@/units/missing";

/** Where the bow is now: the antenna, run on for the age of its fix, plus the way to the bow. */
export function bowOf(fix: BoatFix): GeoPoint {
  let at = ORIGIN;
  if (isKnown(fix.cogDeg) && isKnown(fix.sogKn))
    at = stepped(at, fix.cogDeg, (fix.sogKn / KNOTS_PER_MPS) * fix.fixAgeS);
  const forwardDeg = facingDeg(fix);
  if (forwardDeg !== null) {
    at = stepped(at, forwardDeg, fix.antennaToBowM);
    at = stepped(at, forwardDeg - 90, fix.antennaToStarboardM);
  }
  return localPlane(fix.antenna).toGeo(at);
}

/** The heading, or COG on a boat with no compass. */
export function facingDeg(fix: Pick<BoatFix, "headingDeg" | "cogDeg">): number | null {
  return [fix.headingDeg, fix.cogDeg].find(isKnown) ?? null;
}
