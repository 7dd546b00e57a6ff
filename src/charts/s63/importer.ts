import type { ChartInfo } from "@/charts/chart";
import type { Arrival, ChartImporter, Shelf } from "@/charts/library/importer";
import { assessCell, type CellOffer, isOutdated } from "@/charts/s63/assess";
import { claimProtectedFiles, isNamedLikePermits, isPermitFile } from "@/charts/s63/claim";
import { laterOf, ProtectedSets } from "@/charts/s63/delivery";
import { Keyring } from "@/charts/s63/keyring";
import { fewOf, mergePermitFile } from "@/charts/s63/permitFiles";
import { SseError, sseMessage } from "@/charts/s63/scheme/sse";
import { saveRecords } from "@/charts/s63/store";
import { MOST_ENTRIES, OverLimit } from "@/files/archive/limits";
import { causeOf } from "@/files/dispatch";
import { outermost } from "@/files/unwrap";
import { type Job, stage } from "@/jobs/job";
import { filtered, hasAny, visitAll } from "@/jobs/lists";
import { countOf } from "@/units/count";

/** A set of up to this many cells is copied whole, since its permits are likely on their way. */
const SMALL_SET_CELLS = 20;
const TOO_MANY =
  "The cells to copy come to more than the limit of 100,000 entries. " +
  "Import your PERMIT.TXT first, so that only its cells are copied, or import the set in parts.";

export const s63Importer: ChartImporter = {
  label: "S-63",
  feature: "s63Charts",
  isNamedLike: isNamedLikePermits,
  claim: claimProtectedFiles,

  *describe(files, shelf) {
    const keyring = yield* Keyring.open({ mayRegister: true });
    for (const found of yield* filtered(files, isPermitFile))
      yield* mergePermitFile(found, keyring, shelf);
    const sets = new ProtectedSets(files, shelf);
    yield* sets.survey();
    const installed = new Map(
      shelf.installed.filter(({ protection }) => protection).map((chart) => [chart.name, chart]),
    );
    askForSkipped(sets, keyring, shelf);
    const chosen = yield* chooseCells(sets, installed, keyring, shelf);
    if ((yield* sets.fileCount(chosen)) > MOST_ENTRIES) throw new OverLimit(TOO_MANY);

    const names = [...new Set([...chosen, ...installed.keys()])];
    const arrivals: Arrival[] = [];
    for (const [i, name] of names.entries()) {
      const replaces = installed.get(name);
      const work = bringIn(name, replaces, sets, keyring, shelf);
      const chart = yield* stage(i / names.length, (i + 1) / names.length, work);
      if (chart) arrivals.push({ chart, from: sets.cells.get(name)?.[0] ?? files[0], replaces });
      yield (i + 1) / names.length;
    }
    const isOtherKey = (chart?: ChartInfo) => chart?.sse?.includes(26);
    const first = arrivals.find(
      ({ chart, replaces }) => isOtherKey(chart) && !isOtherKey(replaces),
    );
    if (first) shelf.tell(outermost(first.from.name), sseMessage(26));
    yield* saveRecords(shelf, keyring.changed, yield* keyring.usable());
    return arrivals;
  },
};

/** Suppliers send their whole catalogue, of which a sailor has bought a few cells. */
function* chooseCells(
  sets: ProtectedSets,
  installed: ReadonlyMap<string, ChartInfo>,
  keyring: Keyring,
  shelf: Shelf,
): Job<string[]> {
  const filesOf = (cell: string) => sets.cells.get(cell) ?? [];
  const isPermitted = (cell: string) =>
    keyring.recordOf(cell).permits.length > 0 &&
    filesOf(cell).some(
      (file) => !(keyring.permitFor(cell, sets.supplierOf(file)) instanceof SseError),
    );
  const cells = [...sets.cells.keys()];
  const isChoosy = cells.length > SMALL_SET_CELLS && (yield* hasAny(cells, isPermitted));
  const chosen: string[] = [];
  let setName = "";
  yield* visitAll(cells, (cell) => {
    const { permits, isMalformed, skippedIn } = keyring.recordOf(cell);
    // A cell that was paid for is taken even if its permit is bad, so that it says why.
    if (!isChoosy || installed.has(cell) || permits.length > 0 || isMalformed) {
      chosen.push(cell);
      if (skippedIn) keyring.note(cell, { skippedIn: undefined });
    } else keyring.note(cell, { skippedIn: (setName = outermost(filesOf(cell)[0].name)) });
  });
  if (setName) {
    const rest = countOf(cells.length - chosen.length, "other cell");
    shelf.tell(
      setName,
      `Copied ${countOf(chosen.length, "cell")}. Left out ${rest} with no permit.`,
    );
  }
  return chosen;
}

function askForSkipped(sets: ProtectedSets, keyring: Keyring, shelf: Shelf): void {
  const cellsBySet = new Map<string, string[]>();
  for (const [cell, { skippedIn, permits }] of keyring.changed) {
    if (!skippedIn || permits.length === 0 || sets.cells.has(cell)) continue;
    cellsBySet.set(skippedIn, [...(cellsBySet.get(skippedIn) ?? []), cell]);
  }
  for (const [name, cells] of cellsBySet) {
    shelf.tell(name, `Import this set again for ${fewOf(cells)}, which had no permit before.`);
  }
}

/** Nothing if the installed chart stands as it is. */
function* bringIn(
  name: string,
  old: ChartInfo | undefined,
  sets: ProtectedSets,
  keyring: Keyring,
  shelf: Shelf,
): Job<ChartInfo | undefined> {
  const files = sets.cells.get(name) ?? [];
  const latest = laterOf(old?.protection?.latest, sets.latest.get(name));
  const offer: CellOffer = { name, old, offered: [], latest };
  for (const found of files) {
    try {
      offer.offered.push(yield* sets.take(found));
    } catch (error) {
      shelf.tell(found.name, causeOf(error));
    }
  }
  if (offer.offered.length > 0) {
    offer.takeNotes = (wanted, held) => sets.takeNotes(files, wanted, held);
    const chart = yield* assessCell(offer, keyring, shelf);
    return { ...chart, title: sets.titleOf(files[0]) ?? chart.title };
  }
  if (!old?.protection) return undefined;
  if (isOutdated(old, keyring)) return yield* assessCell(offer, keyring, shelf);
  const isSame = JSON.stringify(latest) === JSON.stringify(old.protection.latest);
  return isSame ? undefined : { ...old, protection: { ...old.protection, latest } };
}
