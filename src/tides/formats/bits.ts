import { InputError } from "@/bytes/errors";

const overrun = () => new InputError("The TCD file is damaged: a record runs past its end.");

/** Reads numbers packed most significant bit first, up to a limit that the caller moves. */
export class PackedBits {
  private at = 0;
  private end = 0;

  constructor(private readonly bytes: Uint8Array) {}

  seek(byte: number, length: number): void {
    if (byte + length > this.bytes.length) throw new InputError("The TCD file is cut short.");
    this.at = byte * 8;
    this.end = (byte + length) * 8;
  }

  unsigned(width: number): number {
    const { bytes, at } = this;
    const end = at + width;
    if (end > this.end) throw overrun();
    this.at = end;
    let byte = at >> 3;
    let value = bytes[byte] & (0xff >> (at & 7));
    const last = (end - 1) >> 3;
    const spare = -end & 7;
    if (byte === last) return value >> spare;
    while (++byte < last) value = (value << 8) | bytes[byte];
    return ((value << (8 - spare)) | (bytes[last] >> spare)) >>> 0;
  }

  signed(width: number): number {
    return (this.unsigned(width) << (32 - width)) >> (32 - width);
  }

  text(): string {
    const codes: number[] = [];
    for (let code; (code = this.unsigned(8));) if (codes.length < 1000) codes.push(code);
    return String.fromCharCode(...codes).trim();
  }

  /** Most of a file is text that is not wanted, so this makes no call for each letter. */
  skipText(): void {
    const { bytes } = this;
    const shift = this.at & 7;
    const head = 0xff >> shift;
    const tail = 0xff - head;
    let byte = this.at >> 3;
    // Past the end of the file a byte is undefined, which masks to zero.
    while (bytes[byte++] & head || bytes[byte] & tail);
    this.at = byte * 8 + shift;
    if (this.at > this.end) throw overrun();
  }
}
