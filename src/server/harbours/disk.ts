import { randomUUID } from "node:crypto";
import { mkdir, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { DAY_MS } from "@/units/measures";

const SCRATCH = ".part";

/** Lends a file name in a folder, and removes the file afterwards. */
export async function withScratch<T>(folder: string, work: (file: string) => Promise<T>) {
  await mkdir(folder, { recursive: true });
  const file = join(folder, randomUUID() + SCRATCH);
  return work(file).finally(() => rm(file, { force: true }));
}

/** Removes what a killed process left. A newer file may be another process's work. */
export async function sweepScratch(folder: string): Promise<void> {
  for (const name of await readdir(folder).catch(() => [])) {
    const file = join(folder, name);
    const found = name.endsWith(SCRATCH) && (await stat(file).catch(() => undefined));
    if (found && Date.now() - found.mtimeMs > DAY_MS) await rm(file, { force: true });
  }
}

/** Readers in other processes see the old file or the new one, never a part. */
export function writeWhole(path: string, content: string | Uint8Array, mode?: number) {
  return withScratch(dirname(path), async (part) => {
    await writeFile(part, content, { flush: true, mode });
    await rename(part, path);
  });
}
