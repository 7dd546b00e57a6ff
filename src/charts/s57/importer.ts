import { baseName } from "@/bytes/names";
import type { ChartFile, ChartInfo } from "@/charts/chart";
import {
  type Arrival,
  type ChartImporter,
  failedChart,
  type Shelf,
} from "@/charts/library/importer";
import type { Cell } from "@/charts/s57/cell";
import { claimCellFiles, ExchangeSet, isCellFile, isNamedLikeCell } from "@/charts/s57/exchangeSet";
import { type CellPart, openCell, partsOf } from "@/charts/s57/parts";
import { causeOf } from "@/files/dispatch";
import type { FoundFile } from "@/files/unwrap";
import { type Job, stage } from "@/jobs/job";
import { filtered } from "@/jobs/lists";
import { newId } from "@/platform/ids";

const NOTE_ATTRIBUTES = ["TXTDSC", "NTXTDS", "PICREP"];
export const NO_BASE =
  "These are only updates. Import the cell's .000 file, and they will be applied.";
const CANCELLED = "This cell has been cancelled by its producer, and is no longer drawn.";

/** All that one import holds for one cell. */
interface Offer {
  name: string;
  title: string | null;
  from: FoundFile;
  parts: CellPart[];
  /** Files that could not be read. `update` is the number that ends the name. */
  faults: { message: string; update: number }[];
}

export const s57Importer: ChartImporter = {
  label: "S-57",
  feature: "s57Charts",
  isNamedLike: isNamedLikeCell,
  claim: claimCellFiles,

  *describe(files, shelf) {
    const exchange = new ExchangeSet(files, shelf);
    yield* exchange.survey();
    const offers = yield* stage(0, 0.3, gather(exchange, yield* filtered(files, isCellFile)));
    const installed = new Map(
      shelf.installed.filter(({ format }) => format === "s57").map((chart) => [chart.name, chart]),
    );
    const arrivals: Arrival[] = [];
    for (const [i, offer] of offers.entries()) {
      const [from, to] = [i, i + 1].map((done) => 0.3 + (0.7 * done) / offers.length);
      const replaces = installed.get(offer.name);
      const chart = yield* stage(from, to, merge(offer, replaces, exchange, shelf));
      if (chart) arrivals.push({ chart, from: offer.from, replaces });
    }
    return arrivals;
  },
};

/** By the name inside each file, since downloads and phones rename them. */
function* gather(exchange: ExchangeSet, cellFiles: FoundFile[]): Job<Offer[]> {
  const offers = new Map<string, Offer>();
  const offerFor = (name: string, from: FoundFile) => {
    const offer = offers.get(name) ?? { name, title: null, from, parts: [], faults: [] };
    offers.set(name, offer);
    return offer;
  };
  for (const [i, found] of cellFiles.entries()) {
    const [from, to] = [i, i + 1].map((done) => done / cellFiles.length);
    try {
      const part = yield* stage(from, to, exchange.takeCellFile(found));
      const offer = offerFor(part.cell, found);
      offer.parts.push(part);
      offer.title ??= exchange.titleOf(found);
    } catch (error) {
      const name = baseName(found.name);
      const fault = {
        message: `${name} was not read. ${causeOf(error)}`,
        update: Number(name.slice(-3)),
      };
      offerFor(name.replace(/\.[^.]*$/, "").toUpperCase(), found).faults.push(fault);
    }
    yield to;
  }
  return [...offers.values()];
}

/** The cell with what is offered for it, or nothing if the installed one stands as it is. */
function* merge(
  offer: Offer,
  old: ChartInfo | undefined,
  exchange: ExchangeSet,
  shelf: Shelf,
): Job<ChartInfo | undefined> {
  const faults = offer.faults.map(({ message }) => message);
  const held = yield* partsOf(old?.files ?? [], shelf.openFile);
  // Where two are equal the offered one goes first, so importing again mends a damaged copy.
  const parts = sinceCancellation([...offer.parts, ...held]);
  const bases = parts.filter(({ isBase }) => isBase).sort(newestFirst);
  const standing = old?.bbox && bases.some((base) => held.includes(base)) ? old : undefined;

  for (const base of bases) {
    const used = [base, ...updatesFor(base, parts, held, standing)];
    if (standing && used.every((part) => held.includes(part))) break;
    try {
      const cell = yield* openCell(
        used.map(({ file }) => file),
        shelf.openFile,
      );
      // A re-issue may be older than the installed cell with its updates.
      if (standing && isBehind(cell, standing)) continue;
      const notes = yield* exchange.takeNotes(notesOf(cell), offer.from, old?.files ?? []);
      const files = [...used.map(({ file }) => file), ...notes];
      const title = offer.title ?? old?.title ?? null;
      return { ...describeCell(cell, files, faults), title };
    } catch (error) {
      faults.push(`${base.file.name} was not read. ${causeOf(error)}`);
    }
  }

  if (standing) {
    // The chart is now known to be behind, which must outlast the import's message.
    const lost = offer.faults.filter(({ update }) => update > (standing.updateNumber ?? 0));
    if (lost.length > 0) {
      const warnings = new Set([...standing.warnings, ...lost.map(({ message }) => message)]);
      return { ...standing, warnings: [...warnings] };
    }
    const kept = `Edition ${standing.edition}, update ${standing.updateNumber}, stays installed.`;
    shelf.tell(offer.name, `${faults.join(" ") || "Nothing newer was in these files."} ${kept}`);
    return undefined;
  }
  // Updates wait for a base that reads.
  const files = onePerNumber(parts.filter(({ isBase }) => !isBase)).map(({ file }) => file);
  return { ...failedChart("s57", offer.name, faults.join(" ") || NO_BASE), files };
}

/** A cancelled cell's name may be given to a new one, which counts its editions afresh. */
export function sinceCancellation<Part extends CellPart>(parts: readonly Part[]): Part[] {
  const isSucceeded = ({ date }: Part) => parts.some((part) => part.isBase && part.date > date);
  const ends = parts.filter((part) => part.edition === 0 && part.date && isSucceeded(part));
  return parts.filter(({ date }) => ends.every((end) => date > end.date));
}

export const newestFirst = (a: CellPart, b: CellPart) =>
  b.edition - a.edition || b.update - a.update;

export function isBehind(
  { edition, updateNumber }: Cell,
  old: Pick<ChartInfo, "edition" | "updateNumber">,
): boolean {
  return (edition - (old.edition ?? 0) || updateNumber - (old.updateNumber ?? 0)) < 0;
}

/** In order, with those beyond a gap or of a later edition, which wait for what is missing. */
export function updatesFor(
  base: CellPart,
  parts: readonly CellPart[],
  held: readonly CellPart[],
  standing: ChartInfo | undefined,
): CellPart[] {
  const isSameEdition = base.edition === standing?.edition;
  const wasApplied = (part: CellPart) =>
    isSameEdition && held.includes(part) && part.update <= (standing.updateNumber ?? 0);
  const updates = parts.filter((part) => {
    if (part.isBase) return false;
    if (part.edition !== 0) return newestFirst(part, base) < 0;
    // A cancellation names no edition, so only its date says that a later one overtook it.
    return part.date >= base.date && (isSameEdition || !standing || !held.includes(part));
  });
  return onePerNumber([...updates.filter(wasApplied), ...updates]);
}

function onePerNumber(updates: readonly CellPart[]): CellPart[] {
  const firsts = new Map<string, CellPart>();
  for (const part of updates) {
    const key = `${part.edition}.${part.update}`;
    if (!firsts.has(key)) firsts.set(key, part);
  }
  return [...firsts.values()].sort((a, b) => a.update - b.update);
}

export function notesOf({ features }: Cell): Set<string> {
  const names = new Set<string>();
  for (const { attributes } of features) {
    for (const key of NOTE_ATTRIBUTES)
      if (attributes[key]) names.add(attributes[key].toUpperCase());
  }
  return names;
}

export function describeCell(cell: Cell, files: ChartFile[], faults: string[]): ChartInfo {
  return {
    id: newId(),
    format: "s57",
    name: cell.name,
    title: null,
    status: cell.cancelled ? "error" : "ready",
    error: cell.cancelled ? CANCELLED : null,
    warnings: [...faults, ...cell.warnings],
    bbox: cell.bbox,
    scale: cell.scale,
    coverage: cell.coverage.map((ring) => Array.from(ring)),
    edition: cell.edition,
    updateNumber: cell.updateNumber,
    date: cell.date,
    files,
  };
}
