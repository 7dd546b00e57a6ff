import { InputError } from "@/bytes/errors";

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
    if (end > this.end)
      throw new InputError("The TCD file is damaged: a record runs past its end.");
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

  skipText(): void {
    while (this.unsigned(8));
  }
}
