import { InputError } from "@/bytes/errors";
import { baseName } from "@/bytes/names";
import type { OpenFile } from "@/charts/chart";
import { type Arrival, type Shelf } from "@/charts/library/importer";
import { CHART_IMPORTERS, claimChartFiles, describeCharts } from "@/charts/library/importers";
import { placeCharts } from "@/charts/library/placing";
import { faultsOf, pathsOf, type SetChange, type StoredSet } from "@/charts/library/sets";
import { CHART_KEEPER, chartTables, saveChanges } from "@/charts/library/tables";
import { asOf } from "@/charts/s63/expiry";
import type { FileReader, Outcome } from "@/files/reader";
import { joinNotes } from "@/files/unwrap";
import type { StoredFile } from "@/files/workspace";
import { awaited } from "@/jobs/job";
import { filtered, grouped } from "@/jobs/lists";

interface Library {
  current(): Promise<readonly StoredSet[]>;
  openFile: OpenFile;
  publish(changes: readonly SetChange[]): void;
}

/** Decides the entries of what was read. It may throw, and then nothing changes. */
export type Placing = (
  arrivals: readonly Arrival[],
  sets: readonly StoredSet[],
  told: readonly string[],
) => SetChange[];

/** With `placing`, the files are read by themselves and build on no installed chart. */
export function createChartReader(
  { current, openFile, publish }: Library,
  placing?: Placing,
): FileReader {
  return {
    kind: "charts",
    tables: chartTables,
    buildsOnStored: true,
    tellsNotes: true,
    isNamedLike: (name) => Object.values(CHART_IMPORTERS).some((each) => each.isNamedLike(name)),

    // All are read together, since a cell's updates may come in another archive.
    *claim(files) {
      const own = yield* claimChartFiles(files);
      return own.length > 0 ? [own] : [];
    },

    *read(files, entry) {
      const sets = yield* awaited(current());
      const taken = new Map<string, StoredFile>();
      const problems: { name: string; message: string; kind?: string }[] = [];
      const extras: Pick<Outcome, "save" | "publish">[] = [];
      // A harbour's charts change only with its editions.
      const imported = placing ? [] : sets.filter(({ label }) => label.kind !== "harbour");
      const shelf: Shelf = {
        installed: imported.flatMap(({ charts }) => charts),
        openFile,
        *take(file) {
          const stored = yield* file.extract();
          const path = stored.path as string;
          taken.set(path, stored);
          return { name: baseName(file.name), path, sizeBytes: stored.source.size };
        },
        tell: (name, message) => problems.push({ name, message }),
        alsoSave: (extra) => extras.push(extra),
      };
      const arrivals = yield* describeCharts(files, shelf);
      const noted = yield* filtered(files, ({ delivery }) => delivery.notes.size > 0);
      for (const { name, notes } of (yield* grouped(noted, ({ delivery }) => delivery)).keys()) {
        shelf.tell(name, joinNotes([...notes]));
      }
      if (arrivals.length + problems.length + extras.length === 0) {
        throw new InputError("There is no chart here of a kind that Fairlead reads.");
      }

      const told = problems.map(({ message }) => message);
      const changes = placing ? placing(arrivals, sets, told) : placeCharts(arrivals, sets);
      const charts = arrivals.map(({ chart }) => chart);
      const inUse = pathsOf(charts);
      for (const [path, stored] of taken) if (inUse.has(path)) entry.keep(stored);
      const filled = changes.filter(({ added }) => added.length > 0);
      for (const { label, added } of filled) {
        const faults = faultsOf(added.map((chart) => asOf(chart, Date.now())));
        if (!faults) continue;
        // With the reader's kind, the library leaves it to the set's card, which has the same words.
        const isNew = !sets.some((set) => set.label.id === label.id);
        const isOnCard = isNew && (added.length === 1 || added.every(({ error }) => error));
        const name = added.length === 1 ? added[0].name : label.name;
        problems.push({ name, message: faults, ...(isOnCard && { kind: "charts" }) });
      }
      return {
        async save(tx) {
          for (const extra of extras) await extra.save(tx);
          await saveChanges(tx, sets, changes);
        },
        publish() {
          for (const extra of extras) extra.publish();
          publish(changes);
        },
        keeper: CHART_KEEPER,
        entryIds: filled.map(({ label }) => label.id),
        features: charts.flatMap(({ status, format, protection }) =>
          status === "ready" || protection?.needsIdentity ? [CHART_IMPORTERS[format].feature] : [],
        ),
        problems,
      };
    },
  };
}
