import type { DeviceLocation } from "@/platform/boatTypes";

/** The shape that browsers and expo-location share. */
interface SystemPosition {
  timestamp: number;
  coords: Record<"latitude" | "longitude", number> &
    Record<"speed" | "heading" | "accuracy", number | null>;
}

/** iOS gives -1 for an unknown value, and browsers null or NaN. */
const measured = (value: number | null) => (value !== null && value >= 0 ? value : null);

export function deviceLocationOf({ coords, timestamp }: SystemPosition): DeviceLocation {
  const speedMps = measured(coords.speed);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: timestamp,
    speedMps,
    // Android reports a course of 0 when it has none.
    courseDeg: speedMps ? measured(coords.heading) : null,
    accuracyM: measured(coords.accuracy),
  };
}
