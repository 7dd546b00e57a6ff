import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { harbourEntrySchema, packCatalogue } from "@/api/harbours";
import { indexCatalogue } from "@/charts/harbour/search";
import { awaited, type Job } from "@/jobs/job";
import { filtered } from "@/jobs/lists";
import { runJob } from "@/jobs/runner";
import type { Listing, SourceContext } from "@/server/harbours/harbourCharts";

/** A list of up to this many is checked and indexed in a few tens of milliseconds. */
export const QUICK_LISTINGS = 1000;

type Listed = readonly Listing[];

interface Packed {
  revision: string;
  json: string;
  zipped: Uint8Array<ArrayBuffer>;
}

/** Readies a source's list to be searched and sent, once for each change, and in steps. */
export function catalogueOffers(log: SourceContext["log"]) {
  let latest: { listed: Listed; entries: Promise<Listed>; packed?: Promise<Packed> } | undefined;
  let searchable: Listed | undefined;

  /** One entry that the app would reject must not cost it the catalogue. */
  function isSound(listing: Listing): boolean {
    const fault = harbourEntrySchema.safeParse(listing).error?.issues[0];
    if (fault)
      log.warn({ id: listing.id, field: fault.path[0], why: fault.message }, "not offered");
    return !fault;
  }

  function* ready(listed: Listed): Job<Listed> {
    const entries = yield* filtered(listed, isSound);
    yield* indexCatalogue(entries);
    if (listed === latest?.listed) searchable = entries;
    return entries;
  }

  function follow(listed: Listed) {
    if (listed !== latest?.listed) latest = { listed, entries: runJob(ready(listed)) };
    return latest;
  }

  return {
    lastListed: () => latest?.listed,
    /** For the moment that a long list takes, the one before it answers. */
    async toSearch(listed: Listed): Promise<Listed> {
      const { entries } = follow(listed);
      return (listed.length > QUICK_LISTINGS && searchable) || entries;
    },
    packed(listed: Listed): Promise<Packed> {
      const current = follow(listed);
      return (current.packed ??= current.entries.then((entries) => runJob(pack(entries))));
    },
  };
}

function* pack(entries: Listed): Job<Packed> {
  const packed = packCatalogue(entries, "");
  yield;
  const revision = hash("sha256", JSON.stringify(packed)).slice(0, 32);
  yield;
  const json = JSON.stringify({ ...packed, revision });
  return { revision, json, zipped: new Uint8Array(yield* awaited(promisify(gzip)(json))) };
}
