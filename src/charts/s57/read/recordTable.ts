import { type CellRecord, keyOf } from "@/charts/s57/read/records";

/** A record of an ordinary cell takes about 150 bytes, and each id has a slot for all four kinds. */
const FILE_BYTES_PER_SLOT = 32;

/**
 * A cell's records in the order of their arrival, found by kind and id. Producers number records
 * in sequence, so an id picks its own slot, which is much quicker than hashing it.
 */
export class RecordTable {
  private constructor(
    /** A deleted record leaves a gap. */
    readonly list: (CellRecord | undefined)[],
    /** Places in `list`. */
    private readonly slots: Int32Array,
    /** The same by `keyOf`, for records whose slot was taken. */
    private readonly overflow: Map<number, number>,
  ) {}

  static forFileOf(bytes: number): RecordTable {
    return new RecordTable(
      [],
      new Int32Array(Math.ceil(bytes / FILE_BYTES_PER_SLOT)).fill(-1),
      new Map(),
    );
  }

  copy(): RecordTable {
    return new RecordTable(this.list.slice(), this.slots.slice(), new Map(this.overflow));
  }

  /** A record's place in `list`. One that is not there gives -1 or a gap. */
  placeOf(kind: number, id: number): number {
    const place = this.slots[this.slotOf(kind, id)];
    if (place < 0) return place;
    const record = this.list[place];
    return record && record.id === id && record.kind === kind
      ? place
      : (this.overflow.get(keyOf(kind, id)) ?? -1);
  }

  get(kind: number, id: number): CellRecord | undefined {
    const place = this.placeOf(kind, id);
    return place < 0 ? undefined : this.list[place];
  }

  /** Adds a record, or replaces the one of its kind and id. */
  put(record: CellRecord): void {
    const { kind, id } = record;
    const { list, slots } = this;
    const slot = this.slotOf(kind, id);
    let place = list.length;
    if (slots[slot] < 0) slots[slot] = place;
    else if (this.get(kind, id)) place = this.placeOf(kind, id);
    else this.overflow.set(keyOf(kind, id), place);
    list[place] = record;
  }

  delete(kind: number, id: number): void {
    const place = this.placeOf(kind, id);
    if (place >= 0) this.list[place] = undefined;
  }

  /** The kinds 100, 110, 120 and 130 differ in their second and third bits. */
  private slotOf(kind: number, id: number): number {
    return (((id << 2) | ((kind >> 1) & 3)) & 0x7fffffff) % this.slots.length;
  }
}
