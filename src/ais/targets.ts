import {
  type Approach,
  approachOf,
  type Mover,
  NO_APPROACH,
  STILL,
  velocityOf,
} from "@/ais/approach";
import type { Station } from "@/ais/receiver";
import type { GeoPoint } from "@/geo/position";
import { distanceM } from "@/geo/sphere";
import { MINUTE_MS } from "@/units/measures";

export const MOST_TARGETS = 5000;
const UNSEEN_MS = 10 * MINUTE_MS;
/** Search and rescue transmitters, man overboard devices and EPIRBs. */
const BEACON_MMSI = /^97[024]/;
const BEACON_ACTIVE = 14;
const BEACON_TESTING = 15;

export interface Target extends Station, Approach {
  beacon: "distress" | "test" | null;
}

/** A beacon is in distress unless it says that it is a test, and nothing says otherwise. */
function beaconOf({ mmsi, status, text = "" }: Station): Target["beacon"] {
  if (mmsi[0] !== "9" || !BEACON_MMSI.test(mmsi)) return null;
  if (status === BEACON_ACTIVE) return "distress";
  const testing = text ? text.includes("TEST") : status === BEACON_TESTING;
  return testing ? "test" : "distress";
}

function assess(station: Station, own: Mover | null, nowMs: number): Target {
  const ageMs = nowMs - (station.placedMs ?? nowMs);
  // A station that still sends its name is not where it was long ago.
  const at = ageMs < UNSEEN_MS ? station.at : undefined;
  const velocity = station.kind === "vessel" ? velocityOf(station.sogKn, station.cogDeg) : STILL;
  const approach = own && at ? approachOf(own, { at, velocity, ageMs }) : NO_APPROACH;
  // Field by field, because spreading thousands of objects a second is far slower.
  return {
    mmsi: station.mmsi,
    kind: station.kind,
    sogKn: station.sogKn,
    cogDeg: station.cogDeg,
    headingDeg: station.headingDeg,
    status: station.status,
    name: station.name,
    callSign: station.callSign,
    destination: station.destination,
    text: station.text,
    heardMs: station.heardMs,
    placedMs: station.placedMs,
    rangeM: approach.rangeM,
    bearingDeg: approach.bearingDeg,
    cpaM: approach.cpaM,
    tcpaMs: approach.tcpaMs,
    // A mast ashore or a buoy is passed close by on purpose.
    dangerous: approach.dangerous && station.kind === "vessel",
    at,
    beacon: beaconOf(station),
  };
}

/**
 * The live targets: distress first, then dangers by time, then by distance from `centre`.
 * Stations that are long unseen, or over the limit, are removed from `stations`.
 */
export function reviewTargets(
  stations: Map<string, Station>,
  own: Mover | null,
  centre: GeoPoint,
  nowMs: number,
): Target[] {
  const ranked: { target: Target; tier: number; measure: number }[] = [];
  for (const station of stations.values()) {
    if (nowMs - station.heardMs >= UNSEEN_MS) {
      stations.delete(station.mmsi);
      continue;
    }
    const target = assess(station, own, nowMs);
    const { at, beacon, dangerous, rangeM, tcpaMs } = target;
    const tier = beacon === "distress" ? 0 : dangerous ? 1 : 2;
    const measure =
      (tier === 1 ? tcpaMs : rangeM) ?? (at ? distanceM(centre, at) : Number.MAX_VALUE);
    ranked.push({ target, tier, measure });
  }
  ranked.sort((a, b) => a.tier - b.tier || a.measure - b.measure);
  for (const { target } of ranked.splice(MOST_TARGETS)) stations.delete(target.mmsi);
  return ranked.map(({ target }) => target);
}
