import { proxy } from "valtio/vanilla";

import { persisted } from "@/settings/persisted";

export interface BoatProfile {
  lengthM: number;
  /** Null until the sailor gives it, since a guess would make shallows look safe. */
  draughtM: number | null;
  /** Null is amidships. */
  antennaFromBowM: number | null;
  /** Negative to port. */
  antennaToStarboardM: number;
  /** Positive up to the surface, negative down to the keel. Null takes the sounder's own. */
  sounderOffsetM: number | null;
}

export const PROFILE_LIMITS_M: Record<keyof BoatProfile, [least: number, most: number]> = {
  lengthM: [2, 150],
  draughtM: [0.1, 15],
  antennaFromBowM: [0, 150],
  antennaToStarboardM: [-15, 15],
  sounderOffsetM: [-15, 15],
};

export const boatProfile = proxy<BoatProfile>({
  lengthM: 10,
  draughtM: null,
  antennaFromBowM: null,
  antennaToStarboardM: 0,
  sounderOffsetM: null,
});

function withinLimits(saved: Partial<BoatProfile>): Partial<BoatProfile> {
  const kept = Object.entries(PROFILE_LIMITS_M).flatMap(([key, [least, most]]) => {
    const value = saved[key as keyof BoatProfile];
    return typeof value === "number" && value >= least && value <= most ? [[key, value]] : [];
  });
  return Object.fromEntries(kept);
}

let loading: Promise<void> | undefined;

export function loadBoatProfile(): Promise<void> {
  return (loading ??= persisted("boat", boatProfile, withinLimits));
}
