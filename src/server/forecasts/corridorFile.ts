import { createHash } from "node:crypto";

import type { CorridorOrder } from "@/api/corridors";
import { runJob } from "@/jobs/runner";
import { Refusal } from "@/server/core/refusal";
import { type Offer, offerFor, type Shelf } from "@/server/forecasts/catalogue";
import type { FileCutter } from "@/server/forecasts/cutFiles";
import { checkSatelliteCap } from "@/server/forecasts/satelliteCap";
import { cutCorridor } from "@/weather/greatCircle/cutCorridor";
import { estimateCorridor } from "@/weather/greatCircle/estimate";
import type { CorridorRequest } from "@/weather/greatCircle/request";

/** The file for an order, with the runs that give the same bytes again. */
export async function corridorFile(shelves: Shelf[], cut: FileCutter, order: CorridorOrder) {
  const { run, newerThan, bySatellite, ...request } = order;
  const offers: Offer[] = [];
  for (const [at, id] of request.models.entries()) {
    offers.push(await offerFor(shelves, "models", id, run?.split(",")[at]));
  }
  const runs = offers.map(({ model }) => model.run);
  const held = newerThan?.split(",");
  if (held && runs.every((each, at) => Date.parse(each) <= Date.parse(held[at]))) {
    throw new Refusal(409, "There is no newer run than the one on board.", "newerThan");
  }
  const recipe = [offers.map(({ key }) => key), request];
  const file = await cut(recipe, () => cutFrom(offers, request));
  checkSatelliteCap(file.length, bySatellite);
  return { file, run: runs.join(",") };
}

async function cutFrom(offers: Offer[], request: CorridorRequest) {
  // The offer's description has the name that the operator gave.
  const sources = await Promise.all(
    offers.map(async ({ open, model }) => ({ ...(await open()), model })),
  );
  const { bytes, chosen } = await runJob(cutCorridor(request, sources));
  const { boxBytes } = await runJob(
    estimateCorridor(
      { ...request, maxBytes: undefined, resolution: chosen.resolution, step: chosen.stepHours },
      offers.map(({ model }) => model),
    ),
  );
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  return { parts: [bytes], length: bytes.length, sha256, boxBytes, chosen };
}
