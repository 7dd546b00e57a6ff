import { File, FileMode, Paths } from "expo-file-system";

import type { ByteSource } from "@/bytes/source";

export function storedFile(path: string): File {
  return new File(Paths.document, path);
}

/** The same, with its folders made, as the target of a write, move or copy. */
export function targetFile(path: string): File {
  const file = storedFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function phoneSource(file: File): ByteSource {
  const { size } = file;
  return {
    size,
    origin: file.uri,
    async read(offset, length) {
      const count = Math.min(length, size - offset);
      if (count <= 0) return new Uint8Array(0);
      // A handle has one position, so reads that overlap in time each need their own.
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(count);
      } finally {
        handle.close();
      }
    },
  };
}
