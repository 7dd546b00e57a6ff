import { damagedValues } from "@/weather/grib/packings/packing";

/** Reads big-endian numbers and bit-stuffed packet headers. Running off the end is damage. */
export class Cursor {
  at = 0;
  private byte = 0;
  private held = 0;

  constructor(readonly bytes: Uint8Array) {}

  get left(): number {
    return this.bytes.length - this.at;
  }

  uint(size: number): number {
    if (size > this.left) throw damagedValues();
    let value = 0;
    for (let i = 0; i < size; i++) value = value * 256 + this.bytes[this.at++];
    return value;
  }

  take(size: number): Uint8Array {
    if (!(size >= 0 && size <= this.left)) throw damagedValues();
    return this.bytes.subarray(this.at, (this.at += size));
  }

  /** Steps over a marker if it comes next. */
  accept(marker: number): boolean {
    const found = ((this.bytes[this.at] << 8) | this.bytes[this.at + 1]) === marker;
    if (found) this.at += 2;
    return found;
  }

  bits(count: number): number {
    let value = 0;
    for (let i = 0; i < count; i++) {
      if (this.held === 0) {
        this.held = this.byte === 0xff ? 7 : 8;
        this.byte = this.uint(1);
      }
      value = value * 2 + ((this.byte >> --this.held) & 1);
    }
    return value;
  }

  endBits(): void {
    if (this.byte === 0xff) this.uint(1);
    this.byte = this.held = 0;
  }
}
