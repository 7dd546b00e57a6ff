import { basename } from "node:path";

import pLimit from "p-limit";

import type { HarbourEntry } from "@/api/harbours";
import { InputError } from "@/bytes/errors";
import { baseName } from "@/bytes/names";
import type { ByteSource } from "@/bytes/source";
import { type ChartInfo, FACT_LABELS, type OpenFile } from "@/charts/chart";
import { type Shelf } from "@/charts/library/importer";
import { describeCharts } from "@/charts/library/importers";
import { isDrawable } from "@/charts/quilt/order";
import { describeStranger } from "@/files/strangers";
import { type Delivery, unwrap } from "@/files/unwrap";
import { Workspace } from "@/files/workspace";
import { type Bbox, bboxUnion } from "@/geo/bbox";
import { runJob } from "@/jobs/runner";
import { fileStore } from "@/platform/files";
import { newId } from "@/platform/ids";
import { diskSource } from "@/platform/nodeStorage";

/** What a file says of itself. For an archive, of all its charts together. */
export interface ChartFileFacts extends Pick<
  HarbourEntry,
  "name" | "scale" | "editionDate" | "attribution"
> {
  bbox: Bbox;
  sizeBytes: number;
  format: string;
}

const fewAtOnce = pLimit(2);

/**
 * Reads a file or an archive as the app will, and lends its sound charts to `work`. Throws an
 * `InputError` that names the cause if it has none. `fileName` stands in for the name on disk.
 */
export function withChartFile<T>(
  path: string,
  fileName: string,
  work: (charts: ChartInfo[], openFile: OpenFile) => T | Promise<T>,
): Promise<T> {
  return fewAtOnce(async () => {
    const folder = `harbours/${newId()}`;
    const source = diskSource(path);
    const delivery: Delivery = { name: fileName, size: source.size, notes: new Set() };
    const sources = new Map<string, ByteSource>();
    const told: string[] = [];
    const shelf: Shelf = {
      installed: [],
      openFile: async (file) => sources.get(file.path) as ByteSource,
      *take(file) {
        const [stored, key] = [yield* file.extract(), newId()];
        sources.set(key, stored.source);
        return { name: baseName(file.name), path: key, sizeBytes: stored.source.size };
      },
      tell: (_name, message) => told.push(message),
      alsoSave() {},
    };
    try {
      const files = await runJob(unwrap(delivery, { source }, new Workspace(folder)));
      const charts = (await runJob(describeCharts(files, shelf))).map(({ chart }) => chart);
      // A damaged archive must not take the place of a whole one.
      const [damage] = delivery.notes;
      if (!damage && charts.some(isDrawable)) {
        return await work(charts.filter(isDrawable), shelf.openFile);
      }
      const stranger = files.map(({ head }) => describeStranger(head)).find(Boolean);
      const cause = files.length === 1 ? (stranger ?? charts[0]?.error) : charts[0]?.error;
      throw new InputError(
        damage ??
          cause ??
          told[0] ??
          stranger ??
          "It holds no chart of a kind that Fairlead reads.",
      );
    } finally {
      await fileStore.remove(folder);
    }
  });
}

export const boundsOf = (charts: ChartInfo[]) =>
  charts.flatMap(({ bbox }) => (bbox ? [bbox] : [])).reduce(bboxUnion);

export function describeChartFile(
  path: string,
  fileName = basename(path),
): Promise<ChartFileFacts> {
  return withChartFile(path, fileName, (charts) => {
    const [first] = charts;
    const scales = charts.flatMap(({ scale }) => scale || []);
    const dates = charts.flatMap(({ date }) => date ?? []).sort();
    const facts = charts.flatMap((chart) => chart.facts ?? []);
    const ownName = charts.length === 1 && (first.title || first.name);
    return {
      name: ownName || fileName.replace(/(.)\.\w+$/, "$1"),
      bbox: boundsOf(charts),
      scale: scales.length > 0 ? Math.round(Math.min(...scales)) : null,
      editionDate: dates.at(-1) ?? null,
      sizeBytes: diskSource(path).size,
      format: first.format,
      attribution: facts.find(({ label }) => label === FACT_LABELS.attribution)?.value ?? null,
    };
  });
}
