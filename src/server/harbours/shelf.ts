import { createHash, randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, stat, utimes } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { lock } from "proper-lockfile";

import { writeWhole } from "@/server/harbours/disk";
import type { Listing } from "@/server/harbours/harbourCharts";

/** A lock that is not renewed for this long belongs to a process that has died. */
const STALE_LOCK_MS = 10_000;
const LOCK_POLL_MS = 100;
/** A copy used this lately may be about to be opened. */
const IN_USE_MS = 60_000;
const RECORD = "copy.json";
const INCOMING = "incoming-";

/** A checked file, and the entry as it stood when the file came. */
export interface Copy {
  listing: Listing;
  fileName: string;
  length: number;
  sha256: string;
  validator?: string;
  /** When the source was last asked, for which edition, and whether that failed. */
  asked: { atMs: number; edition: string; failed: boolean };
}

const unlessMissing = (error: NodeJS.ErrnoException) => {
  if (error.code !== "ENOENT") throw error;
  return undefined;
};

/** The cache on disk: a folder for each chart. Processes share it, and lock a chart to change it. */
export class CopyShelf {
  constructor(
    private readonly root: string,
    private readonly mostBytes: number,
  ) {}

  /** Named by a hash, so that no id is a path. */
  folderOf(id: string): string {
    return join(this.root, createHash("sha256").update(id).digest("hex").slice(0, 32));
  }

  pathOf({ listing, sha256 }: Copy, kind: "chart" | "png"): string {
    return join(this.folderOf(listing.id), `${sha256}.${kind}`);
  }

  /** Nothing if the copy is missing or damaged, so that it is fetched again. */
  find(id: string): Promise<Copy | undefined> {
    return this.copyIn(this.folderOf(id));
  }

  private async copyIn(folder: string): Promise<Copy | undefined> {
    try {
      const copy: Copy = JSON.parse(await readFile(join(folder, RECORD), "utf8"));
      if ((await stat(this.pathOf(copy, "chart"))).size !== copy.length) return undefined;
      await utimes(folder, new Date(), new Date());
      return copy;
    } catch {
      return undefined;
    }
  }

  /** Takes in the file at `from`, if there is a new one. Call it under the chart's lock. */
  async keep(copy: Copy, from?: string): Promise<void> {
    const folder = this.folderOf(copy.listing.id);
    if (from) await rename(from, this.pathOf(copy, "chart"));
    await writeWhole(join(folder, RECORD), JSON.stringify(copy));
  }

  /** Runs `work` while no other process changes the chart, with an empty folder to fetch into. */
  alone<T>(id: string, signal: AbortSignal, work: (scratch: string) => Promise<T>) {
    const folder = this.folderOf(id);
    return this.locked(folder, signal, async () => {
      const scratch = join(folder, INCOMING + randomUUID());
      await mkdir(scratch, { recursive: true });
      return work(scratch);
    });
  }

  /** Removes what killed processes were fetching, each part once its lock has lapsed. */
  async sweep(signal: AbortSignal): Promise<void> {
    for (const folder of await this.folders()) {
      signal.throwIfAborted();
      const names = (await readdir(folder).catch(unlessMissing)) ?? [];
      if (names.some((name) => name.startsWith(INCOMING)))
        await this.locked(folder, signal, async () => {});
    }
  }

  private async folders(): Promise<string[]> {
    const names = (await readdir(this.root).catch(unlessMissing)) ?? [];
    return names.filter((name) => /^[0-9a-f]{32}$/.test(name)).map((name) => join(this.root, name));
  }

  private async locked<T>(folder: string, signal: AbortSignal, work: () => Promise<T>) {
    await mkdir(this.root, { recursive: true });
    let release = await tryLock(folder);
    while (!release) {
      await sleep(LOCK_POLL_MS, undefined, { signal });
      release = await tryLock(folder);
    }
    try {
      return await work();
    } finally {
      await this.tidy(folder).finally(release);
    }
  }

  /** Removes earlier editions and whatever a failure or a dead process left. */
  private async tidy(folder: string): Promise<void> {
    const copy = await this.copyIn(folder);
    if (!copy) return rm(folder, { recursive: true, force: true });
    for (const name of await readdir(folder)) {
      if (name === RECORD || name.startsWith(copy.sha256)) continue;
      await rm(join(folder, name), { recursive: true, force: true });
    }
  }

  /** Drops the copies that were used longest ago until the rest fit. */
  async trim(): Promise<void> {
    const folders: { path: string; usedMs: number; bytes: number }[] = [];
    for (const path of await this.folders()) {
      const found = await stat(path).catch(unlessMissing);
      if (!found) continue;
      let bytes = 0;
      for (const file of (await readdir(path).catch(unlessMissing)) ?? []) {
        bytes += (await stat(join(path, file)).catch(unlessMissing))?.size ?? 0;
      }
      folders.push({ path, usedMs: found.mtimeMs, bytes });
    }
    let total = folders.reduce((sum, { bytes }) => sum + bytes, 0);
    for (const { path, usedMs, bytes } of folders.sort((a, b) => a.usedMs - b.usedMs)) {
      if (total <= this.mostBytes || Date.now() - usedMs < IN_USE_MS) return;
      const release = await tryLock(path);
      if (!release) continue;
      await rm(path, { recursive: true, force: true }).finally(release);
      total -= bytes;
    }
  }
}

async function tryLock(path: string): Promise<(() => Promise<void>) | undefined> {
  try {
    // Losing the lock costs a second fetch at worst, since files only change by renaming.
    const release = await lock(path, { realpath: false, stale: STALE_LOCK_MS, onCompromised() {} });
    return () => release().catch(() => {});
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ELOCKED") return undefined;
    throw error;
  }
}
