import type { BoatProfile } from "@/boat/store";

export interface Depth {
  metres: number;
  below: "transducer" | "keel" | "surface";
}

/** The sounder's depth with its offset applied. The profile's offset replaces the sounder's own. */
export function depthReading(
  readings: { depthBelowTransducerM?: number; depthOffsetM?: number },
  profile: Pick<BoatProfile, "sounderOffsetM">,
): Depth | null {
  if (readings.depthBelowTransducerM === undefined) return null;
  const offsetM = profile.sounderOffsetM ?? readings.depthOffsetM ?? 0;
  return {
    metres: readings.depthBelowTransducerM + offsetM,
    below: offsetM > 0 ? "surface" : offsetM < 0 ? "keel" : "transducer",
  };
}
