import { writeFile } from "node:fs/promises";

import { InputError } from "@/bytes/errors";
import type { HarbourCharts, Listing } from "@/server/harbours/harbourCharts";
import {
  SAMPLE_BBOX,
  SAMPLE_CELL,
  SAMPLE_DATE,
  SAMPLE_SCALE,
  sampleCell,
} from "@/server/harbours/sources/sampleChart";
import { createHash } from "node:crypto";

/** For a production server that has no source, whose sailors must not meet a made-up harbour. */
export function noCharts(): HarbourCharts {
  const listings: Listing[] = [];
  return {
    list: async () => listings,
    describe: async () => undefined,
    deliver: () => Promise.reject(new InputError("There is no such harbour chart.")),
  };
}

/** One made-up harbour, for a local server that has no source. */
export function sampleCharts(): HarbourCharts {
  const bytes = sampleCell();
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  const sample: Listing = {
    id: "sample",
    name: "Sample Harbour",
    country: null,
    bbox: SAMPLE_BBOX,
    scale: SAMPLE_SCALE,
    editionDate: SAMPLE_DATE,
    sizeBytes: bytes.length,
    format: "s57",
    attribution: "Sample made by Fairlead. This island does not exist.",
    licence: "Sample only. Not for navigation.",
    revision: sha256,
  };
  const listings = [sample];
  return {
    list: async () => listings,
    describe: async (id) => (id === sample.id ? sample : undefined),
    async deliver(id, { to }) {
      if (id !== sample.id) throw new InputError("There is no such harbour chart.");
      await writeFile(to, bytes);
      return { fileName: `${SAMPLE_CELL}.000`, sha256 };
    },
  };
}
