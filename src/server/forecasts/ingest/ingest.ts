import { join } from "node:path";

import { modelIdSchema } from "@/api/forecasts";
import { InputError } from "@/bytes/errors";
import {
  greatCircleStore,
  isGreatCircleOnly,
  setGreatCircleOnly,
} from "@/server/forecasts/ingest/greatCircle";
import type { IncomingRun } from "@/server/forecasts/ingest/incoming";
import { saveRunFile } from "@/server/forecasts/ingest/save";
import { timeWords } from "@/server/forecasts/ingest/verify";
import {
  abandonRun,
  beginRun,
  commitRun,
  dropOldRuns,
  latestRun,
  type StoredRun,
} from "@/server/forecasts/store";
import { DAY_MS } from "@/units/measures";

export interface IngestRequest {
  store: string;
  modelId: string;
  /** What the app shows, in place of the source's own title. */
  name?: string;
  /** Absent to leave the model as it is. */
  greatCircleOnly?: boolean;
  /** Whether the source vouches for the run's length. If not, it is held against the stored run. */
  isLengthKnown: boolean;
  find(isHeld: (runTimeMs: number) => boolean): Promise<IncomingRun>;
}

export interface Ingested {
  /** The model's latest run, whether new or not. */
  run: StoredRun;
  isNew: boolean;
  greatCircleOnly: boolean;
}

/** Brings a model up to date. On any failure the store keeps the runs that it had. */
export async function ingestRun(request: IngestRequest): Promise<Ingested> {
  const { modelId } = request;
  const { error } = modelIdSchema.safeParse(modelId);
  if (error) throw new InputError(`The model's id is not valid. ${error.issues[0].message}`);
  if (request.greatCircleOnly !== undefined) {
    await setGreatCircleOnly(request.store, modelId, request.greatCircleOnly);
  }
  const greatCircleOnly = isGreatCircleOnly(request.store, modelId);
  const store = greatCircleOnly ? greatCircleStore(request.store) : request.store;
  await dropOldRuns(store, modelId);

  const held = await latestRun(store, modelId);
  const isHeld = (runTimeMs: number) => held !== undefined && runTimeMs <= held.runTimeMs;
  const incoming = await request.find(isHeld);
  if (held && isHeld(incoming.runTimeMs)) return { run: held, isNew: false, greatCircleOnly };
  checkTimes(incoming, request.isLengthKnown ? undefined : held);

  const draft = await beginRun(store, modelId);
  try {
    let count = 0;
    await incoming.deliver((file) =>
      saveRunFile(file, join(draft.folder, `${String(count++).padStart(4, "0")}.grib`)),
    );
    if (isGreatCircleOnly(request.store, modelId) !== greatCircleOnly) {
      throw new InputError("The model's great-circle mark changed meanwhile. Run this again.");
    }
    const run = await commitRun(draft, request.name ?? incoming.title);
    return { run, isNew: true, greatCircleOnly };
  } finally {
    await abandonRun(draft);
  }
}

function checkTimes({ runTimeMs, endMs }: IncomingRun, held?: StoredRun): void {
  const run = `The run of ${timeWords(runTimeMs)}`;
  // It would stay the latest, and shut out every true run until that day.
  if (runTimeMs > Date.now() + DAY_MS) throw new InputError(`${run} lies in the future.`);
  if (held && endMs - runTimeMs < Date.parse(held.model.to) - held.runTimeMs) {
    throw new InputError(
      `${run} is shorter than the stored one, so it may still be arriving. ` +
        "Give --hours to say how far a complete run reaches.",
    );
  }
}
