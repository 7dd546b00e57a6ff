import type { GpxContent } from "@/routes/gpx/write";
import { sampleAt } from "@/startline/starts/result";
import type { Sample, SavedStart } from "@/startline/starts/types";
import { kindOf } from "@/startline/starts/words";

/** It also names the file, so it has no colon. */
export function exportName(start: SavedStart): string {
  const [day, time] = new Date(start.gunMs).toISOString().split("T");
  return `${kindOf(start)} ${day} ${time.slice(0, 5).replace(":", "")} UTC`;
}

export function gpxOfStart(start: SavedStart, track: readonly Sample[]): GpxContent {
  const atGun = sampleAt(track, start.gunMs);
  return {
    waypoints: [
      { ...start.pin, name: "Pin" },
      { ...start.committeeBoat, name: "Committee boat" },
      ...(atGun ? [{ ...atGun, name: "Bow at the gun" }] : []),
    ],
    tracks: [{ name: exportName(start), points: track }],
  };
}
