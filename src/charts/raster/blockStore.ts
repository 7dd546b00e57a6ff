import { unzlibSync, zlibSync } from "fflate";

import { fileStore } from "@/platform/files";

const ROOT = "overviews";

/** One chart's overview blocks on disk. */
export interface BlockStore {
  /** Aborts when the chart is deleted. */
  signal: AbortSignal;
  names(): Promise<string[]>;
  /** Rejects for a damaged block. */
  read(name: string): Promise<Uint8Array>;
  write(name: string, bytes: Uint8Array): Promise<void>;
}

const inUse = new Map<string, { life: AbortController; writing: Promise<unknown> }>();
let isKeeping = false;

/** Null until `keepOverviewsOf` is called, so the command line leaves nothing on disk. */
export function blockStoreOf(chartId: string): BlockStore | null {
  if (!isKeeping) return null;
  const use = inUse.get(chartId) ?? { life: new AbortController(), writing: Promise.resolve() };
  inUse.set(chartId, use);
  const folder = `${ROOT}/${chartId}`;

  // A block gets its name only when whole, so a kill leaves no half of one.
  async function put(name: string, bytes: Uint8Array): Promise<void> {
    if (use.life.signal.aborted) return;
    const file = await fileStore.create(`${folder}/part`);
    await file.write(zlibSync(bytes, { level: 1 })).finally(() => file.close());
    await fileStore.move(`${folder}/part`, `${folder}/${name}`);
  }

  return {
    signal: use.life.signal,
    names: () => fileStore.list(folder),
    async read(name) {
      const source = await fileStore.open(`${folder}/${name}`);
      return unzlibSync(await source.read(0, source.size));
    },
    write(name, bytes) {
      const written = use.writing.then(() => put(name, bytes));
      use.writing = written.catch(() => {});
      return written;
    },
  };
}

/** Stops and removes the overviews of every chart that is not installed. */
export async function keepOverviewsOf(isInstalled: (chartId: string) => boolean): Promise<void> {
  isKeeping = true;
  for (const id of new Set([...(await fileStore.list(ROOT)), ...inUse.keys()])) {
    if (isInstalled(id)) continue;
    const use = inUse.get(id);
    inUse.delete(id);
    use?.life.abort();
    await use?.writing;
    await fileStore.remove(`${ROOT}/${id}`);
  }
}
