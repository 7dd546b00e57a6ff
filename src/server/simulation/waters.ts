import { baseLand } from "@/charts/base/land";
import { bboxOfTrack } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";
import { travel } from "@/geo/sphere";
import { runJob } from "@/jobs/runner";
import { openAsset } from "@/platform/assets";
import { Refusal } from "@/server/core/refusal";
import { findOffer, type Offer, offeredModels, type Shelf } from "@/server/forecasts/catalogue";
import { isAshore, type Sea, windAt } from "@/server/simulation/sailing";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";

/** More than any bundled polar gives. */
const FASTEST_MPS = 8;

const coast = baseLand(() => openAsset("baseChart"));

/** The wind and land within the boat's reach. */
export async function seaAround(
  offer: Offer,
  at: GeoPoint,
  timeMs: number,
  spanMs: number,
): Promise<Sea> {
  const aheadMs = spanMs + MINUTE_MS;
  const reachM = (FASTEST_MPS * aheadMs) / SECOND_MS;
  const box = bboxOfTrack([0, 90, 180, 270].map((deg) => travel(at, deg, reachM)));
  const { forecast } = await offer.open();
  return {
    wind: await runJob(forecast.sampler("wind", timeMs, timeMs + aheadMs)),
    land: await runJob(coast.shapesIn(box)),
  };
}

/** Real weather before the sample, a current run before an old one, then the longest. */
export async function departureFrom(shelves: Shelf[], at: GeoPoint, nowMs: number) {
  const models = (await offeredModels(shelves))
    .filter(({ params }) => params.includes("wind"))
    .sort((a, b) => +a.isSample - +b.isSample || Date.parse(b.to) - Date.parse(a.to));
  for (const { id, from, to } of models) {
    const offer = await findOffer(shelves, id);
    if (!offer) continue;
    const timeMs = nowMs < Date.parse(to) ? Math.max(nowMs, Date.parse(from)) : Date.parse(from);
    const sea = await seaAround(offer, at, timeMs, 0);
    if (isAshore(sea.land, at)) throw new Refusal(400, "The start is on land. Move it to sea.");
    if (windAt(sea.wind, at, timeMs)) return { offer, timeMs };
  }
  throw new Refusal(400, "The server has no wind forecast for this place. Try another start.");
}
