import { createHash } from "node:crypto";

import { type ForecastRequest, MAX_FORECAST_BYTES } from "@/api/forecasts";
import type { Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import { Refusal } from "@/server/core/refusal";
import { offerFor, type Shelf } from "@/server/forecasts/catalogue";
import type { CutFile, FileCutter } from "@/server/forecasts/cutFiles";
import { checkSatelliteCap } from "@/server/forecasts/satelliteCap";
import { cutFields } from "@/weather/cut/cut";
import { type CutPlan, planCut, RequestError, tooManyBytes } from "@/weather/cut/plan";
import type { CutSource } from "@/weather/cut/source";
import { writeGrib2 } from "@/weather/grib/writer";

/** Cuts from the open shelves only. The licensed one is asked just to explain a refusal. */
export async function areaFile(
  open: Shelf[],
  licensed: Shelf,
  cut: FileCutter,
  request: ForecastRequest,
) {
  if (await licensed.find(request.model)) {
    throw new Refusal(403, "model: This model comes only as a great-circle file.", "model");
  }
  const offer = await offerFor(open, "model", request.model, request.run);
  const plan = planCut(request, offer.model);
  const { bySatellite = false } = request;
  const file = await cut([offer.key, plan, bySatellite], async () =>
    runJob(cutArea(await offer.open(), plan, bySatellite)),
  );
  return { file, run: offer.model.run };
}

function* cutArea(source: CutSource, plan: CutPlan, bySatellite: boolean): Job<CutFile> {
  const parts: Uint8Array[] = [];
  const hash = createHash("sha256");
  let length = 0;
  yield* cutFields(source, plan, function* (field) {
    yield;
    const message = writeGrib2(field);
    length += message.length;
    checkSatelliteCap(length, bySatellite);
    // Wild weather packs into more bits than the estimate allowed for.
    if (length > MAX_FORECAST_BYTES) throw tooManyBytes();
    parts.push(message);
    hash.update(message);
  });
  if (length === 0) {
    throw new RequestError("bbox", "The model has no values for these parameters in this area.");
  }
  return { parts, length, sha256: hash.digest("hex") };
}
