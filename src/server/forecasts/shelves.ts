import { statSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { join, parse } from "node:path";

import { LRUCache } from "lru-cache";

import { InputError } from "@/bytes/errors";
import { type ByteSource, endToEnd, memorySource } from "@/bytes/source";
import { isClutter } from "@/files/unwrap";
import { runJob } from "@/jobs/runner";
import { diskSource } from "@/platform/nodeStorage";
import type { ModuleContext } from "@/server/core/module";
import type { Offer, Shelf } from "@/server/forecasts/catalogue";
import { greatCircleStore } from "@/server/forecasts/ingest/greatCircle";
import { findRun, indexRun, KEPT_MS, latestRun, storedModelIds } from "@/server/forecasts/store";
import { type CutSource, cutSourceOf } from "@/weather/cut/source";
import { indexGrib } from "@/weather/grib/gribIndex";
import { sampleForecast, sampleRunTimeMs } from "@/weather/sample";

const opened = new LRUCache<string, CutSource, () => Promise<CutSource>>({
  max: 64,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: open }) => open(),
});

function openOnce(key: string, open: () => Promise<CutSource>): Promise<CutSource> {
  return opened.forceFetch(key, { context: open });
}

async function offerOf(key: string, id: string, bytes: () => Promise<ByteSource>): Promise<Offer> {
  const source = await openOnce(key, async () =>
    cutSourceOf(await runJob(indexGrib(await bytes())), id),
  );
  return { key, model: source.model, open: async () => source };
}

function storeShelf(store: string): Shelf {
  return {
    modelIds: () => storedModelIds(store),
    async find(id, runTimeMs) {
      const run = await (runTimeMs === undefined
        ? latestRun(store, id)
        : findRun(store, id, runTimeMs));
      if (!run) return undefined;
      const key = `${run.folder} ${JSON.stringify(run.model)}`;
      const open = async () => cutSourceOf(await indexRun(run.folder), id);
      return { key, model: run.model, open: () => openOnce(key, open) };
    },
  };
}

/** The models that may leave the server only as corridors. */
export function greatCircleShelf(store: string): Shelf {
  const shelf = storeShelf(greatCircleStore(store));
  return {
    ...shelf,
    async find(id, runTimeMs) {
      const offer = await shelf.find(id, runTimeMs);
      return offer && { ...offer, model: { ...offer.model, isGreatCircle: true } };
    },
  };
}

/** Made-up weather. A run follows from its time alone, so any process can make it again. */
const sampleShelf: Shelf = {
  modelIds: async () => ["sample"],
  async find(id, runTimeMs) {
    const latestMs = sampleRunTimeMs(Date.now());
    const runMs = sampleRunTimeMs(runTimeMs ?? latestMs);
    if (id !== "sample" || runMs > latestMs || runMs < latestMs - KEPT_MS) return undefined;
    return offerOf(`sample ${runMs}`, id, async () =>
      memorySource(await runJob(sampleForecast(runMs))),
    );
  },
};

/** Each GRIB file of a folder is a model, and so is each folder of them within it. */
function folderShelf(folder: string, onSkip: (name: string, why: string) => void): Shelf {
  const skipped = new Set<string>();

  async function entries(): Promise<Map<string, string>> {
    const names = new Map<string, string>();
    for (const name of await namesIn(folder)) {
      const words =
        parse(name)
          .name.toLowerCase()
          .match(/[a-z0-9]+/g) ?? [];
      const stem = ["file", ...words].join("-").slice(0, 58);
      let id = stem;
      for (let twin = 2; names.has(id); twin++) id = `${stem}-${twin}`;
      names.set(id, name);
    }
    return names;
  }

  return {
    modelIds: async () => Array.from((await entries()).keys()),
    async find(id) {
      const name = (await entries()).get(id);
      if (name === undefined) return undefined;
      const files = await filesAt(join(folder, name));
      const key = JSON.stringify([id, files]);
      if (skipped.has(key)) return undefined;
      try {
        const offer = await offerOf(key, id, async () =>
          endToEnd(files.map(({ path }) => diskSource(path))),
        );
        return { ...offer, model: { ...offer.model, name: `${offer.model.name} (${name})` } };
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        skipped.add(key);
        onSkip(name, error.message);
        return undefined;
      }
    },
  };
}

async function namesIn(folder: string): Promise<string[]> {
  return (await readdir(folder)).filter((name) => !name.startsWith(".") && !isClutter(name)).sort();
}

async function filesAt(path: string): Promise<{ path: string; size: number; mtimeMs: number }[]> {
  // A link to nothing, or a file deleted just now, must not cost the other models.
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found) return [];
  if (!found.isDirectory()) return [{ path, size: found.size, mtimeMs: found.mtimeMs }];
  const names = await namesIn(path);
  return (await Promise.all(names.map((name) => filesAt(join(path, name))))).flat();
}

type ShelfContext = ModuleContext<{ FAIRLEAD_FORECAST_STORE?: string; FAIRLEAD_GRIB_DIR?: string }>;

export const storeOf = ({ settings, dataDir }: ShelfContext) =>
  settings.FAIRLEAD_FORECAST_STORE ?? join(dataDir, "forecasts");

/** The shelves whose models anyone may have. */
export function openShelves(context: ShelfContext): Shelf[] {
  const { settings, mode, log } = context;
  const open = [storeShelf(storeOf(context))];
  if (settings.FAIRLEAD_GRIB_DIR) {
    const onSkip = (file: string, why: string) => log.warn({ file, why }, "not offered");
    open.push(folderShelf(settings.FAIRLEAD_GRIB_DIR, onSkip));
  }
  if (mode === "local") open.push(sampleShelf);
  return open;
}
