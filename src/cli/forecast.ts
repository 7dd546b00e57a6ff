import { join } from "node:path";

import { InputError } from "@/bytes/errors";
import { openInputs } from "@/cli/inputs";
import { printResult } from "@/cli/output";
import { dataDirOf } from "@/server/core/settings";
import { runInFiles } from "@/server/forecasts/ingest/fromFolder";
import { runOnMirror } from "@/server/forecasts/ingest/fromMirror";
import { type IngestRequest, ingestRun } from "@/server/forecasts/ingest/ingest";
import { LAYOUTS } from "@/server/forecasts/ingest/layouts";
import { Mirror } from "@/server/forecasts/ingest/mirror";

const MIRROR_HOURS = 240;

interface IngestOptions {
  from?: string;
  mirror?: string;
  layout?: string;
  run?: number;
  hours?: number;
  name?: string;
  greatCircleOnly?: boolean;
  store?: string;
  json?: boolean;
}

export async function ingest(modelId: string, options: IngestOptions): Promise<void> {
  const { env } = process;
  const { run, isNew, greatCircleOnly } = await ingestRun({
    store: options.store || env.FAIRLEAD_FORECAST_STORE || join(dataDirOf(env), "forecasts"),
    modelId,
    name: options.name,
    greatCircleOnly: options.greatCircleOnly,
    isLengthKnown: options.mirror !== undefined || options.hours !== undefined,
    find: finderFor(modelId, options),
  });
  printResult(options, { isNew, greatCircleOnly, ...run.model }, (model) => [
    `${modelId}: ${isNew ? "added" : "nothing is newer than"} the run of ${model.run}`,
    `Reaches ${model.to}, with ${model.params.join(", ")}`,
    ...(greatCircleOnly ? ["Great-circle only"] : []),
  ]);
}

function finderFor(modelId: string, options: IngestOptions): IngestRequest["find"] {
  const { from, hours, layout: centre = modelId } = options;
  if (from !== undefined) return async () => runInFiles(await openInputs(from), hours);
  if (options.mirror === undefined) throw new InputError("Give --from or --mirror.");
  const mirror = new Mirror(options.mirror);
  const layout = new Map(Object.entries(LAYOUTS)).get(centre);
  if (!layout) throw new InputError(`Give --layout: ${Object.keys(LAYOUTS).join(" or ")}.`);
  return (isHeld) =>
    runOnMirror(mirror, layout, {
      hours: hours ?? MIRROR_HOURS,
      runTimeMs: options.run,
      nowMs: Date.now(),
      isHeld,
      say: (line) => process.stderr.write(`warning: ${line}\n`),
    });
}
