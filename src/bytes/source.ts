/** Random access to a file of any size, so that no reader needs it whole in memory. */
export interface ByteSource {
  readonly size: number;
  /** A whole file's path, URI or blob, for a library that must open it by itself. */
  readonly origin?: string | Blob;
  /** Gives fewer bytes than asked only at the end. The caller must not change them. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export function memorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** Several files read as one. */
export function endToEnd(sources: ByteSource[]): ByteSource {
  if (sources.length === 1) return sources[0];
  return {
    size: sources.reduce((sum, source) => sum + source.size, 0),
    async read(offset, length) {
      const parts: Uint8Array[] = [];
      let start = 0;
      for (const source of sources) {
        const from = Math.max(offset - start, 0);
        const to = Math.min(offset + length - start, source.size);
        if (to > from) parts.push(await source.read(from, to - from));
        start += source.size;
      }
      return parts.length === 1 ? parts[0] : joinBytes(parts);
    },
  };
}

/** Node's buffers are a subclass, which is slow to slice and makes hot loops polymorphic. */
export function plainBytes(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}
