import { InputError } from "@/bytes/errors";
import { deviceHwId, ensureIdentity } from "@/charts/s63/identity";
import { type CellPermit, cellKeys } from "@/charts/s63/scheme/permits";
import { SseError } from "@/charts/s63/scheme/sse";
import { type CellRecord, cellRecords, type HeldPermit } from "@/charts/s63/store";
import { awaited, type Job } from "@/jobs/job";

export class NoIdentity extends InputError {}

/** What the command line is told in place of a device's identity and clock. */
let standIn: { hwId: string | null; nowMs: number } | undefined;

export const standInForDevice = (given: typeof standIn) => void (standIn = given);

/** The permits and identity as one piece of work sees them. Its changes are saved by the caller. */
export class Keyring {
  readonly changed = new Map<string, CellRecord>();
  readonly nowMs = standIn?.nowMs ?? Date.now();
  private readonly records = cellRecords();
  private suppliers?: Set<string>;

  // A closure, so that logging a keyring cannot show the HW_ID.
  private constructor(private readonly hwId: () => string | null) {}

  static *open({ mayRegister = false } = {}): Job<Keyring> {
    if (mayRegister && !standIn) yield* awaited(ensureIdentity());
    const hwId = standIn ? standIn.hwId : yield* awaited(deviceHwId());
    return new Keyring(() => hwId);
  }

  recordOf(cell: string): CellRecord {
    return this.changed.get(cell) ?? this.records.get(cell) ?? { permits: [] };
  }

  note(cell: string, change: Partial<CellRecord>): void {
    this.changed.set(cell, { ...this.recordOf(cell), ...change });
    this.suppliers = undefined;
  }

  /** False only when it is known not to be this device's. */
  mayFit(permit: Pick<CellPermit, "text">): boolean {
    try {
      this.keysOf(permit);
      return true;
    } catch (error) {
      return error instanceof NoIdentity;
    }
  }

  keysOf(permit: Pick<CellPermit, "text">): Uint8Array[] {
    const hwId = this.hwId();
    if (hwId) return cellKeys(permit, hwId);
    throw new NoIdentity(
      standIn
        ? "Give --hw-id, the identity that the permit was issued for."
        : "This device has no S-63 identity yet. Get its user permit under Permits, in the full tier.",
    );
  }

  /** False if a better one is held: one that fits, then one that lasts longer or came later. */
  merge(permit: HeldPermit): boolean {
    const { permits } = this.recordOf(permit.cell);
    const old = permits.find(({ supplier }) => supplier === permit.supplier);
    if (old && this.rankOf(old) > this.rankOf(permit)) return false;
    const others = permits.filter((other) => other !== old);
    this.note(permit.cell, { permits: [...others, permit], isMalformed: false });
    return true;
  }

  drop(isGone: (permit: HeldPermit) => boolean): void {
    for (const { cell } of this.all().filter(isGone)) {
      const permits = this.recordOf(cell).permits.filter((permit) => !isGone(permit));
      this.note(cell, { permits, isMalformed: false });
    }
  }

  /** Any supplier's will do for a loose file, which names none. */
  permitFor(cell: string, supplier: string | null): HeldPermit | SseError {
    const { permits, isMalformed } = this.recordOf(cell);
    const [best] = permits
      .filter((permit) => supplier === null || permit.supplier === supplier)
      .sort((a, b) => (this.rankOf(a) < this.rankOf(b) ? 1 : -1));
    if (best) return this.mayFit(best) ? best : new SseError(13);
    if (isMalformed) return new SseError(12);
    this.suppliers ??= new Set(this.all().map((permit) => permit.supplier));
    const isStranger = supplier && this.suppliers.size > 0 && !this.suppliers.has(supplier);
    return new SseError(isStranger ? 10 : 11);
  }

  *usable(): Job<HeldPermit[]> {
    const usable: HeldPermit[] = [];
    for (const permit of this.all()) {
      if (this.mayFit(permit)) usable.push(permit);
      yield;
    }
    return usable;
  }

  /** Changes whenever a cell's files might fare differently. */
  stateOf(cell: string, suppliers: readonly (string | null)[]): string {
    const answers = [...new Set(suppliers)].map((supplier) => {
      const permit = this.permitFor(cell, supplier);
      return permit instanceof SseError ? permit.code : `${permit.text}/${permit.isSubscription}`;
    });
    return [this.hwId() !== null, ...answers].join();
  }

  private all(): HeldPermit[] {
    // No copy of the records, since a world-wide set leaves one for each cell it skipped.
    const all: HeldPermit[] = [];
    this.records.forEach((record, cell) => all.push(...(this.changed.get(cell) ?? record).permits));
    this.changed.forEach(({ permits }, cell) => {
      if (permits.length > 0 && !this.records.has(cell)) all.push(...permits);
    });
    return all;
  }

  private rankOf(permit: HeldPermit): string {
    return `${Number(this.mayFit(permit))}${permit.expiry}${permit.issued}`;
  }
}
