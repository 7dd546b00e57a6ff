import type { ChartFile, ChartInfo, OpenFile } from "@/charts/chart";
import { failedChart, type Shelf } from "@/charts/library/importer";
import type { Cell } from "@/charts/s57/cell";
import {
  describeCell,
  isBehind,
  newestFirst,
  NO_BASE,
  notesOf,
  sinceCancellation,
  updatesFor,
} from "@/charts/s57/importer";
import { readCell } from "@/charts/s57/read/readCell";
import { type Keyring, NoIdentity } from "@/charts/s63/keyring";
import type { Latest, SealedFile } from "@/charts/s63/protection";
import { type SseCode, SseError, sseMessage } from "@/charts/s63/scheme/sse";
import { isoDate } from "@/charts/s63/store";
import { unseal, type Unsealed } from "@/charts/s63/unseal";
import { causeOf } from "@/files/dispatch";
import type { Job } from "@/jobs/job";

export interface CellOffer {
  name: string;
  old?: ChartInfo;
  offered: SealedFile[];
  latest: Latest | null;
  /** The notes to keep. `wanted` is null while some of the cell cannot be read. */
  takeNotes?(wanted: Set<string> | null, held: ChartFile[]): Job<ChartFile[]>;
}

interface Refused {
  sealed: SealedFile;
  error: unknown;
  message: string;
}

/** No permit or key will ever mend these. */
const DAMAGED: unknown[] = [7, 9, 16, 24];
const NOT_PERMITTED: unknown[] = [10, 11, 12, 13, 21];

const codeOf = ({ error }: Refused) => (error instanceof SseError ? error.code : undefined);
const stateOf = (cell: string, sealed: readonly SealedFile[], keyring: Keyring) =>
  keyring.stateOf(
    cell,
    sealed.map(({ supplier }) => supplier),
  );

/** Whether its permit, or the device's identity, has changed since it was assessed. */
export function isOutdated({ name, protection }: ChartInfo, keyring: Keyring): boolean {
  return !!protection && protection.judgedBy !== stateOf(name, protection.sealed, keyring);
}

/** An installed chart as its own files stand with today's permits. */
export function reassess(old: ChartInfo, keyring: Keyring, openFile: OpenFile): Job<ChartInfo> {
  const offer = { name: old.name, old, offered: [], latest: old.protection?.latest ?? null };
  return assessCell(offer, keyring, { openFile, tell() {} });
}

/** The best chart that the held and offered files make with today's permits. */
export function* assessCell(
  offer: CellOffer,
  keyring: Keyring,
  shelf: Pick<Shelf, "openFile" | "tell">,
): Job<ChartInfo> {
  const { name, old, offered, latest } = offer;
  const opened: Unsealed[] = [];
  const refused: Refused[] = [];
  for (const sealed of [...offered, ...(old?.protection?.sealed ?? [])]) {
    // The offered copy goes first, so importing again mends a damaged one.
    const isSame = (other: { sealed: SealedFile }) =>
      other.sealed.fingerprint === sealed.fingerprint;
    if (opened.some(isSame)) continue;
    try {
      opened.push(yield* unseal(name, sealed, old?.protection, keyring, shelf.openFile));
    } catch (error) {
      const prefix = error instanceof SseError && error.code === 10 ? "Permit required. " : "";
      if (!refused.some(isSame)) refused.push({ sealed, error, message: prefix + causeOf(error) });
    }
  }

  const best = yield* bestOf(opened, refused, old);
  const isOvertaken = ({ sealed }: Refused) =>
    !!best &&
    (opened.some((part) => part.sealed.fingerprint === sealed.fingerprint) ||
      (sealed.version
        ? sealed.version.edition > 0 && !isBehind(best.cell, sealed.version)
        : best.used.some(({ file }) => file.name === sealed.file.name.toUpperCase())));
  const faults = refused.filter((fault) => !isOvertaken(fault));
  for (const fault of refused) {
    if (!faults.includes(fault) && offered.includes(fault.sealed))
      shelf.tell(name, `${fault.message} The installed chart stays.`);
  }
  // A damaged copy is kept only to say why the chart is not there, and not beside a newer try.
  const kept = faults.filter(
    (fault) =>
      offered.includes(fault.sealed) ||
      !DAMAGED.includes(codeOf(fault)) ||
      !offered.some(({ file }) => file.name === fault.sealed.file.name),
  );
  const used = best?.used ?? [];
  const sealed = [...(best ? used : opened), ...kept].map((each) => each.sealed);

  const codes = new Set<SseCode>(kept.flatMap((fault) => codeOf(fault) ?? []));
  const messages = [
    ...new Map([...kept].reverse().map((f) => [codeOf(f) ?? f.message, f.message])).values(),
  ];
  let chart: ChartInfo;
  if (best) {
    const { cell } = best;
    const gaps = cell.warnings.filter((text) => /^Update \d+ is missing/.test(text));
    if (gaps.length > 0) messages.push(sseMessage(23, `update ${cell.updateNumber + 1}`));
    if (gaps.length > 0) codes.add(23);
    if (used.some((part) => part.sealed.verifiedBy === "other")) codes.add(26);
    const warnings = cell.warnings.filter((text) => !gaps.includes(text));
    chart = describeCell({ ...cell, warnings }, [], messages);
  } else chart = failedChart("s63", name, messages.join(" ") || NO_BASE);

  const own = new Set(filesOf(old?.protection?.sealed ?? []).map(({ path }) => path));
  const heldNotes = old?.files.filter(({ path }) => !own.has(path)) ?? [];
  const wanted = best && kept.length === 0 ? notesOf(best.cell) : null;
  const notes = offer.takeNotes ? yield* offer.takeNotes(wanted, heldNotes) : heldNotes;
  const permit = used.at(-1)?.permit;
  return {
    ...chart,
    format: "s63",
    title: old?.title ?? null,
    files: [...filesOf(sealed), ...notes],
    sse: [...codes].sort((a, b) => a - b),
    protection: {
      sealed,
      inUse: used.map((part) => part.sealed.file),
      openedBy: [
        ...new Set(
          opened.length > 0 ? opened.flatMap(({ tried }) => tried) : old?.protection?.openedBy,
        ),
      ],
      latest,
      judgedBy: stateOf(name, sealed, keyring),
      permitValid:
        opened.length > 0 ||
        kept.some((f) => !NOT_PERMITTED.includes(codeOf(f)) && !(f.error instanceof NoIdentity)),
      needsIdentity: kept.some(({ error }) => error instanceof NoIdentity),
      expiry: permit ? isoDate(permit.expiry) : null,
      isSubscription: permit?.isSubscription ?? false,
    },
  };
}

const filesOf = (sealed: readonly SealedFile[]) =>
  sealed.flatMap(({ file, signature }) => (signature ? [file, signature] : [file]));

/** A re-issue may be older than an earlier base with its updates, so each base has a try. */
function* bestOf(opened: Unsealed[], refused: Refused[], old: ChartInfo | undefined) {
  const standing = old?.bbox ? old : undefined;
  const inUse = new Set(old?.protection?.inUse.map(({ path }) => path));
  const held = opened.filter(({ file }) => inUse.has(file.path));
  let best: { cell: Cell; used: Unsealed[] } | undefined;
  const parts = sinceCancellation(opened);
  for (const base of parts.filter(({ isBase }) => isBase).sort(newestFirst)) {
    if (best && base.edition < best.cell.edition) break;
    const updates = updatesFor(base, parts, held, standing) as Unsealed[];
    try {
      const cell = yield* readCell(
        base.plain,
        updates.map(({ plain }) => plain),
      );
      if (!best || isBehind(best.cell, cell)) best = { cell, used: [base, ...updates] };
    } catch (error) {
      const message = `${base.file.name} was not read. ${causeOf(error)}`;
      opened.splice(opened.indexOf(base), 1);
      refused.push({ sealed: base.sealed, error, message });
    }
  }
  return best;
}
