import { JobCancelled } from "@/jobs/job";
import { fileStore } from "@/platform/files";
import { storedFile } from "@/platform/phoneStorage";
import type { ChecksumOf } from "@/platform/types";

const COPY_BYTES = 2 << 20;

/** Hermes would take a minute over 100 MB. The system hashes off the thread, but only one file. */
export const checksumOf: ChecksumOf = async (source, scratchPath, signal) => {
  try {
    const writer = await fileStore.create(scratchPath);
    try {
      for (let offset = 0; offset < source.size; offset += COPY_BYTES) {
        if (signal.aborted) throw new JobCancelled();
        await writer.write(await source.read(offset, COPY_BYTES));
      }
    } finally {
      await writer.close();
    }
    const checksum = await storedFile(scratchPath).digest("SHA-256");
    if (signal.aborted) throw new JobCancelled();
    return checksum;
  } finally {
    await fileStore.remove(scratchPath);
  }
};
