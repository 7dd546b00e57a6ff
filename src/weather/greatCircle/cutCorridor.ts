import { gzip } from "pako";

import { joinBytes } from "@/bytes/source";
import { type Job, stage } from "@/jobs/job";
import { cutFields } from "@/weather/cut/cut";
import type { CutSource } from "@/weather/cut/source";
import { type FieldToWrite, writeGrib2 } from "@/weather/grib/writer";
import { bestWithin, ladderOf } from "@/weather/greatCircle/budget";
import { choiceOf, looseness } from "@/weather/greatCircle/choice";
import { checkParts, likelyBytes } from "@/weather/greatCircle/estimate";
import {
  type Part,
  type Passage,
  passageOf,
  planParts,
  type Quality,
} from "@/weather/greatCircle/plan";
import {
  type CorridorChoice,
  CorridorError,
  type CorridorRequest,
} from "@/weather/greatCircle/request";
import { writeCorridorSection } from "@/weather/greatCircle/section";
import { maskedStep } from "@/weather/greatCircle/steps";
import type { NamedQuantity } from "@/weather/quantities";

/** Strategy 1, "filtered", passes over the short chance matches in packed values. */
const SMALLEST = { level: 9, memLevel: 9, strategy: 1 } as const;

export interface CorridorFile {
  /** Gzipped GRIB 2. The same request and runs always give the same bytes. */
  bytes: Uint8Array;
  chosen: CorridorChoice;
}

/** Throws `CorridorError`. */
export function* cutCorridor(
  request: CorridorRequest,
  sources: readonly CutSource[],
): Job<CorridorFile> {
  const passage = passageOf(
    request,
    sources.map(({ model }) => model),
  );
  if (request.maxBytes === undefined) return yield* cutAt(passage, passage.asked, sources);
  const ladder = ladderOf(passage);
  const estimates: number[] = [];
  for (const quality of ladder) {
    estimates.push(yield* likelyBytes(passage, planParts(passage, quality), quality.coarseness));
  }
  return yield* bestWithin(request.maxBytes, estimates, (rung) =>
    cutAt(passage, ladder[rung], sources),
  );
}

function* cutAt(
  passage: Passage,
  quality: Quality,
  sources: readonly CutSource[],
): Job<CorridorFile> {
  const { coarseness } = quality;
  const { corridor, params } = passage.request;
  const planned = planParts(passage, quality);
  checkParts(passage, planned, yield* likelyBytes(passage, planned, coarseness));

  const { isSample } = passage.models[0];
  const mark = writeCorridorSection({ isSample });
  const messages: Uint8Array[] = [];
  const parts: Part[] = [];
  const held = new Set<NamedQuantity>();
  let first: FieldToWrite | undefined;
  for (const [at, part] of planned.entries()) {
    const source = sources.find(({ model }) => model.id === part.model.id) as CutSource;
    const filled = new Set<number>();
    const fields = cutPart(source, part, coarseness, (field, quantity) => {
      first ??= field;
      messages.push(writeGrib2({ ...field, local: mark }));
      filled.add(field.validTimeMs);
      if (part.role !== "outer") held.add(quantity);
    });
    yield* stage(at / planned.length, (at + 1) / planned.length, fields);
    const steps = part.steps.filter(({ timeMs }) => filled.has(timeMs));
    if (steps.length > 0) parts.push({ ...part, steps });
  }

  const empty = params.filter((param) => !held.has(param));
  if (empty.length > 0 || !first) {
    throw new CorridorError(
      "params",
      `There is no ${empty.join(" or ")} anywhere in this corridor.`,
    );
  }
  // Only now is it known which models had anything to give.
  const models = Array.from(new Set(parts.map(({ model }) => model.name)));
  messages[0] = writeGrib2({
    ...first,
    local: writeCorridorSection({ corridor, models, isSample }),
  });
  return {
    bytes: gzip(joinBytes(messages), SMALLEST),
    chosen: choiceOf(passage, parts, coarseness),
  };
}

function* cutPart(
  source: CutSource,
  { steps, quantities }: Part,
  coarseness: number,
  take: (field: FieldToWrite, quantity: NamedQuantity) => void,
): Job<void> {
  for (const [at, step] of steps.entries()) {
    const masked = [maskedStep(step)];
    const done = at / steps.length;
    for (const quantity of quantities) {
      const fields = cutFields(
        source,
        { quantities: [quantity], steps: masked },
        function* (field) {
          const precision = field.precision * looseness(quantity) * coarseness;
          take({ ...field, precision, packing: "ccsds" }, quantity);
          yield;
        },
      );
      yield* stage(done, done, fields);
    }
  }
}
