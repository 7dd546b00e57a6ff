import { anchorWatch } from "@/anchor/store";
import { bboxOfTrack } from "@/geo/bbox";
import { distanceM, travel } from "@/geo/sphere";
import { showArea } from "@/map/store";
import { boatData } from "@/position/store";

/** In radii. A boat farther off is still on her way in, and would shrink the circle to a dot. */
const BOAT_REACH = 10;

/** Fits the circle and the boat into the chart, with `radii` of room round the anchor. */
export function showAnchorage(radii = 1): void {
  const { anchor, radiusM, state } = anchorWatch;
  if (!anchor) return;
  const { fix } = boatData;
  const rim = [0, 90, 180, 270].map((deg) => travel(anchor, deg, radii * radiusM));
  const hasBoat = fix && (state !== "off" || distanceM(fix, anchor) < BOAT_REACH * radiusM);
  showArea(bboxOfTrack(hasBoat ? [...rim, fix] : rim));
}

/** With no sheet open there is room for the water round the circle too. */
export const showWholeAnchorage = () => showAnchorage(2);
