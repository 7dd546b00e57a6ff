import { useSnapshot } from "valtio";

import type { GeoPoint } from "@/geo/position";
import { boatData } from "@/position/store";
import { legsOf } from "@/routes/legs";
import { useFormat } from "@/settings/hooks/useFormat";

/** Gives the true bearing and distance from the boat to a place, as dashes with no fresh fix. */
export function useFromBoat() {
  const format = useFormat();
  const { fix } = useSnapshot(boatData);
  return (to: GeoPoint) => {
    const leg = fix ? legsOf([fix, to])[0] : undefined;
    const [bearing, distance] = [format.bearing(leg?.bearingDeg), format.distance(leg?.distanceM)];
    return { known: !!leg, bearing, distance };
  };
}
