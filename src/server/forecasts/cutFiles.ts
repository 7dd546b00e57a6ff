import { createHash } from "node:crypto";

import { LRUCache } from "lru-cache";
import pLimit from "p-limit";

import { MAX_FORECAST_BYTES } from "@/api/forecasts";
import type { Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import { Refusal } from "@/server/core/refusal";
import type { Offer } from "@/server/forecasts/catalogue";
import { cutFields } from "@/weather/cut/cut";
import { type CutPlan, RequestError, tooManyBytes } from "@/weather/cut/plan";
import type { CutSource } from "@/weather/cut/source";
import { writeGrib2 } from "@/weather/grib/writer";

const CUTS_AT_ONCE = 4;
const MOST_WAITING = 64;
const KEPT_BYTES = 256 * 1024 * 1024;

/** Kept as its messages, since joining 100 MB would hold up other requests. */
export interface CutFile {
  messages: Uint8Array[];
  length: number;
  sha256: string;
}

/**
 * Cuts a few files at a time, in slices between which other requests are answered. Recent files are
 * kept, so that a resumed download is seldom cut twice.
 */
export function fileCutter(): (offer: Offer, plan: CutPlan) => Promise<CutFile> {
  const limit = pLimit(CUTS_AT_ONCE);
  const files = new LRUCache<string, CutFile, { offer: Offer; plan: CutPlan }>({
    maxSize: KEPT_BYTES,
    sizeCalculation: (file) => file.length + file.messages.length * 256,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { offer, plan } }) {
      if (limit.pendingCount >= MOST_WAITING) {
        throw new Refusal(503, "The server is busy. Try again in a minute.", undefined, {
          "Retry-After": "60",
        });
      }
      return limit(async () => runJob(cutFile(await offer.open(), plan)));
    },
  });
  return (offer, plan) => {
    const key = createHash("sha256").update(offer.key).update(JSON.stringify(plan)).digest("hex");
    return files.forceFetch(key, { context: { offer, plan } });
  };
}

function* cutFile(source: CutSource, plan: CutPlan): Job<CutFile> {
  const messages: Uint8Array[] = [];
  const hash = createHash("sha256");
  let length = 0;
  yield* cutFields(source, plan, function* (field) {
    yield;
    const message = writeGrib2(field);
    length += message.length;
    // Wild weather packs into more bits than the estimate allowed for.
    if (length > MAX_FORECAST_BYTES) throw tooManyBytes();
    messages.push(message);
    hash.update(message);
  });
  if (length === 0) {
    throw new RequestError("bbox", "The model has no values for these parameters in this area.");
  }
  return { messages, length, sha256: hash.digest("hex") };
}
