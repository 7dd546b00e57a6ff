import { open } from "node:fs/promises";

import { MB } from "@/bytes/sizes";
import { grouped } from "@/jobs/lists";
import { runJob } from "@/jobs/runner";
import { repacked } from "@/server/forecasts/ingest/repack";
import { type GribIndex, isUsable } from "@/weather/grib/field";
import { unpackField } from "@/weather/grib/values";

const COPY_BYTES = 8 * MB;

/** Writes a file of a run. Every field is unpacked, since only that shows damage to its values. */
export async function saveRunFile(index: GribIndex, path: string): Promise<void> {
  const file = await open(path, "wx");
  let done = 0;
  const copyUpTo = async (end: number) => {
    for (; done < end; done = Math.min(end, done + COPY_BYTES)) {
      await file.appendFile(await index.source.read(done, Math.min(COPY_BYTES, end - done)));
    }
  };
  try {
    const messages = await runJob(grouped(index.fields.filter(isUsable), (field) => field.message));
    for (const [message, fields] of messages) {
      const quicker = message && (await runJob(repacked(index, message, fields)));
      if (quicker) {
        await copyUpTo(message.offset);
        await file.appendFile(quicker);
        done += message.length;
      } else for (const field of fields) await runJob(unpackField(index, field));
    }
    await copyUpTo(index.source.size);
    // So that a power cut cannot leave a published run with empty files.
    await file.sync();
  } finally {
    await file.close();
  }
}
