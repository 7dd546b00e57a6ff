import { createHash } from "node:crypto";

import { type ForecastRequest, MAX_FORECAST_BYTES } from "@/api/forecasts";
import type { Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import { Refusal } from "@/server/core/refusal";
import { offerFor, type Shelf } from "@/server/forecasts/catalogue";
import type { CutFile, FileCutter } from "@/server/forecasts/cutFiles";
import { checkSatelliteCap } from "@/server/forecasts/satelliteCap";
import { cutFields } from "@/weather/cut/cut";
import { SizeGauge, spreadOrder } from "@/weather/cut/gauge";
import {
  type CutPlan,
  planCut,
  plannedBytes,
  RequestError,
  tooManyBytes,
} from "@/weather/cut/plan";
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
  const { quantities, steps } = plan;
  // Wild weather packs into more bits than the estimate allowed for, though not twice as many.
  const mayOutgrow = 2 * plannedBytes(plan) > MAX_FORECAST_BYTES;
  const gauge = mayOutgrow ? new SizeGauge(source, plan) : undefined;
  const messages = steps.map((): Uint8Array[] => []);
  let length = 0;
  for (const at of gauge ? spreadOrder(steps.length) : steps.keys()) {
    for (const quantity of quantities) {
      const before = length;
      yield* cutFields(source, { quantities: [quantity], steps: [steps[at]] }, function* (field) {
        yield;
        const message = writeGrib2(field);
        messages[at].push(message);
        length += message.length;
      });
      gauge?.measure(quantity, at, length - before);
      checkSatelliteCap(length, bySatellite);
    }
    if ((gauge?.leastBytes() ?? length) > MAX_FORECAST_BYTES) throw tooManyBytes();
  }
  if (length === 0) {
    throw new RequestError("bbox", "The model has no values for these parameters in this area.");
  }
  const parts = messages.flat();
  const hash = createHash("sha256");
  for (const part of parts) {
    hash.update(part);
    yield;
  }
  return { parts, length, sha256: hash.digest("hex") };
}
