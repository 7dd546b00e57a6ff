import { MAX_SATELLITE_BYTES } from "@/api/forecasts";
import { Refusal } from "@/server/core/refusal";

/** The cap is on the whole file, so asking for it in ranges does not get round it. */
export function checkSatelliteCap(fileBytes: number, bySatellite?: boolean): void {
  if (!bySatellite || fileBytes <= MAX_SATELLITE_BYTES) return;
  throw new Refusal(
    413,
    `bySatellite: This forecast is over ${MAX_SATELLITE_BYTES / 1000} kB, the most that goes by satellite. ` +
      "Choose a coarser resolution, a longer step or fewer parameters.",
    "bySatellite",
  );
}
