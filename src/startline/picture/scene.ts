import type { GeoPoint } from "@/geo/position";

/** What the line-up picture shows, live or in a replay. Whatever is unknown is left out. */
export interface LineUpScene {
  pin: GeoPoint;
  committeeBoat: GeoPoint;
  boat?: { bow: GeoPoint; headingDeg: number | null; lengthM: number } | null;
  /** The bow's past places, oldest first. */
  track?: readonly GeoPoint[];
  twdDeg?: number | null;
  /** The ground track of each tack, close-hauled. */
  laylinesDeg?: readonly number[];
  bowAtGun?: GeoPoint | null;
  /** The boat is on the course side by right, so she is not drawn as over. */
  started?: boolean;
}
