/** Reads high bits first. Past the end it gives zeros, so that hot loops need no check. */
export class BitInput {
  bytes: Uint8Array = new Uint8Array(0);
  /** In bits. */
  position = 0;

  get hasRunOut(): boolean {
    return this.position > this.bytes.length * 8;
  }

  /** Up to 24 bits. */
  take(count: number): number {
    const { bytes, position } = this;
    const at = position >> 3;
    const word = (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];
    this.position += count;
    return (word << (position & 7)) >>> (32 - count);
  }

  takeInt32(): number {
    return (this.take(16) << 16) | this.take(16);
  }
}
