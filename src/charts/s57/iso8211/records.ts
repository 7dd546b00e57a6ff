import { InputError } from "@/bytes/errors";

const LEADER_BYTES = 24;
const FIELD_END = 0x1e;

/** A four-letter tag as the number that `RecordCursor.tags` holds. */
export function tagOf(name: string): number {
  return [...name].reduce((tag, letter) => (tag << 8) | letter.charCodeAt(0), 0);
}

/** Whether the bytes begin with the leader of an ISO 8211 file. */
export function isIso8211(bytes: Uint8Array): boolean {
  return (
    bytes[6] === 0x4c && /^\d{5}[\d ]L.{5}\d{5}/.test(String.fromCharCode(...bytes.subarray(0, 17)))
  );
}

/** Steps through the data records of an ISO 8211 file, and allocates nothing for each. */
export class RecordCursor {
  /** How many fields the current record has. The three lists hold them in file order. */
  count = 0;
  readonly tags: number[] = [];
  readonly starts: number[] = [];
  /** Where each field's terminator is. */
  readonly ends: number[] = [];
  /** Where the next record begins. */
  offset = 0;
  readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    // A Node Buffer's subarrays are slower to make.
    this.bytes = new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
    // The first record describes the fields, which S-57 fixes anyway.
    this.next();
  }

  /** Moves to the next record, or gives false at the end of the file. */
  next(): boolean {
    const { bytes, offset, tags, starts, ends } = this;
    if (this.onlyPaddingLeft()) return false;
    if (offset + LEADER_BYTES > bytes.length) throw cutShort();
    const area = offset + this.digits(offset + 12, 5);
    if (area > bytes.length) throw cutShort();
    const lengthWidth = this.digits(offset + 20, 1);
    const positionWidth = this.digits(offset + 21, 1);
    const entryWidth = 4 + lengthWidth + positionWidth;
    const count = (area - 1 - offset - LEADER_BYTES) / entryWidth;
    if (count < 1 || count % 1 !== 0 || bytes[area - 1] !== FIELD_END) throw this.damaged();

    // The directory gives the length, since the leader's cannot go above 99,999.
    let recordEnd = area;
    for (let field = 0, at = offset + LEADER_BYTES; field < count; field++, at += entryWidth) {
      const start = area + this.digits(at + 4 + lengthWidth, positionWidth);
      const end = start + this.digits(at + 4, lengthWidth);
      if (end > bytes.length) throw cutShort();
      const last = bytes[end - 1] === 0 ? end - 2 : end - 1;
      if (last < start || bytes[last] !== FIELD_END) throw this.damaged();
      tags[field] =
        (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];
      starts[field] = start;
      ends[field] = last;
      if (end > recordEnd) recordEnd = end;
    }
    this.count = count;
    this.offset = recordEnd;
    return true;
  }

  /** The bytes of one field of the current record. */
  field(index: number): Uint8Array {
    return this.bytes.subarray(this.starts[index], this.ends[index]);
  }

  find(tag: number): Uint8Array | undefined {
    const index = this.tags.indexOf(tag);
    return index >= 0 && index < this.count ? this.field(index) : undefined;
  }

  private onlyPaddingLeft(): boolean {
    const { bytes } = this;
    for (let at = this.offset; at < bytes.length; at++) if (bytes[at] > 0x20) return false;
    return true;
  }

  private digits(start: number, width: number): number {
    const { bytes } = this;
    let value = 0;
    for (let at = start, end = start + width; at < end; at++) {
      const digit = bytes[at] - 0x30;
      if (digit >= 0 && digit <= 9) value = value * 10 + digit;
      else if (bytes[at] !== 0x20) throw this.damaged();
    }
    return value;
  }

  private damaged(): InputError {
    return new InputError(`The file is damaged at byte ${this.offset}.`);
  }
}

export function cutShort(): InputError {
  return new InputError("The file is cut short. Download it again.");
}
