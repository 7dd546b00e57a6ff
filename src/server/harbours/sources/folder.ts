import { setTimeout as sleep } from "node:timers/promises";

import { InputError, messageOf } from "@/bytes/errors";
import type { HarbourCharts, Listing, SourceContext } from "@/server/harbours/harbourCharts";
import {
  loadReadings,
  type Reading,
  readItem,
  saveReadings,
} from "@/server/harbours/sources/folderIndex";
import { packItem } from "@/server/harbours/sources/folderPack";
import { type FolderItem, scanFolder } from "@/server/harbours/sources/folderScan";

export interface FolderSettings {
  dir: string;
  /** Shown with every entry. The attribution takes the place of a chart's own. */
  country?: string;
  attribution?: string;
  licence?: string;
  /** How long one look at the folder stands. At 0, every call waits for a new one. */
  rescanMs?: number;
}

/** How long the first request waits before it is told that the index is not ready. */
const FIRST_WAIT_MS = 10_000;
/** Enough for a small folder. A large one is looked at behind the answer. */
const LATER_WAIT_MS = 25;

/** The charts in a folder and its subfolders. */
export function folderCharts(
  { dir, rescanMs = 2000, country, attribution, licence }: FolderSettings,
  { stateDir, log }: SourceContext,
): HarbourCharts {
  const closing = new AbortController();
  /** Kept for a file that has broken or gone too, so that its next edition is dated after it. */
  let readings: Map<string, Reading> | undefined;
  let offered = new Map<string, { item: FolderItem; listing: Listing }>();
  let listings: Listing[] | undefined;
  let [broken, faults] = [new Set<string>(), new Set<string>()];
  let looking: Promise<void> | undefined;
  let lookedAt = -Infinity;

  /** Remembered, so that an unchanged chart keeps its object. */
  const credited = new WeakMap<Listing, Listing>();
  function withCredits(own: Listing): Listing {
    const listing = credited.get(own) ?? {
      ...own,
      country: country ?? null,
      attribution: attribution ?? own.attribution,
      licence: licence ?? null,
    };
    credited.set(own, listing);
    return listing;
  }

  async function look() {
    readings ??= new Map((await loadReadings(stateDir)).map((each) => [each.listing.id, each]));
    const [stillBroken, stillFaults] = [new Set<string>(), new Set<string>()];
    const onFault = (file: string, error: unknown) => {
      const cause = messageOf(error);
      if (!faults.has(file + cause)) log.warn({ file, cause }, "harbour chart left out");
      stillFaults.add(file + cause);
    };
    const found: typeof offered = new Map();
    let hasRead = false;
    for (const item of await scanFolder(dir, onFault)) {
      if (closing.signal.aborted) break;
      if (broken.has(item.stamp)) {
        stillBroken.add(item.stamp);
        continue;
      }
      try {
        let reading = readings.get(item.id);
        if (reading?.stamp !== item.stamp) {
          reading = await readItem(dir, item, stateDir, reading, closing.signal);
          readings.set(item.id, reading);
          hasRead = true;
        }
        found.set(item.id, { item, listing: withCredits(reading.listing) });
      } catch (error) {
        if (closing.signal.aborted) break;
        onFault(item.files[0], error);
        // A bad file waits until it changes. A fault of the system, such as a full disk, may pass.
        if (!(error as NodeJS.ErrnoException).syscall) stillBroken.add(item.stamp);
      }
    }
    if (hasRead) {
      await saveReadings(stateDir, [...readings.values()]).catch((error) =>
        log.warn({ cause: messageOf(error) }, "harbour folder's index not saved"),
      );
    }
    if (closing.signal.aborted) return;
    const next = [...found.values()].map(({ listing }) => listing);
    if (next.length !== listings?.length || next.some((each, i) => each !== listings?.[i]))
      listings = next;
    [offered, broken, faults] = [found, stillBroken, stillFaults];
  }

  /** A folder that has gone, as an unmounted disk does, keeps its last list. */
  function onUnreadable(error: unknown) {
    const cause = messageOf(error);
    if (!faults.has(cause)) log.warn({ cause }, "harbour folder not read");
    faults.add(cause);
  }

  async function list() {
    if (!looking && performance.now() - lookedAt >= rescanMs) {
      looking = look()
        .catch(onUnreadable)
        .finally(() => ([looking, lookedAt] = [undefined, performance.now()]));
    }
    if (looking) {
      const waitMs = listings && rescanMs > 0 ? LATER_WAIT_MS : FIRST_WAIT_MS;
      await Promise.race([looking, sleep(waitMs, undefined, { ref: false })]);
    }
    if (listings) return listings;
    throw new InputError(
      looking
        ? "The server is still reading its charts. Try again in a minute."
        : "The server cannot read its folder of charts.",
    );
  }

  /** An id is only ever a key of the index, never part of a path. */
  const find = (id: string) => list().then(() => offered.get(id));

  return {
    list,
    describe: async (id) => (await find(id))?.listing,
    async deliver(id, { to, signal }) {
      const found = await find(id);
      if (!found) throw new InputError("This harbour chart is no longer offered.");
      const sha256 = await packItem(dir, found.item, to, signal).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code !== "ENOENT") throw error;
        },
      );
      if (!sha256 || sha256 !== found.listing.revision) {
        lookedAt = -Infinity;
        throw new InputError(
          "This chart has just been changed or removed on the server. Try again.",
        );
      }
      return { fileName: found.item.fileName, sha256 };
    },
    close() {
      closing.abort();
      return looking;
    },
  };
}
