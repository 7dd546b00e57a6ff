/**
 * A transfer's bytes are kept as pieces, each named by its offset. A browser keeps nothing of a file
 * that was not closed, so one growing file would lose everything to a restart.
 */
import { InputError, messageOf } from "@/bytes/errors";
import { type ByteSource, joinBytes } from "@/bytes/source";
import { TRANSFERS_FOLDER } from "@/files/folders";
import { fileStore } from "@/platform/files";

export const discardPieces = (id: string) => fileStore.remove(`${TRANSFERS_FOLDER}/${id}`);

export async function storePiece(id: string, offset: number, bytes: Uint8Array): Promise<void> {
  try {
    const writer = await fileStore.create(`${TRANSFERS_FOLDER}/${id}/${offset}`);
    await writer.write(bytes).finally(() => writer.close());
  } catch (error) {
    throw new InputError(`It could not be saved. ${messageOf(error)}`);
  }
}

/** What has arrived, as one file. A piece that a kill left short still counts as far as it goes. */
export async function openPieces(id: string): Promise<ByteSource> {
  const folder = `${TRANSFERS_FOLDER}/${id}`;
  const names = new Set(await fileStore.list(folder));
  const pieces: { start: number; source: ByteSource }[] = [];
  let size = 0;
  while (names.delete(String(size))) {
    const source = await fileStore.open(`${folder}/${size}`);
    pieces.push({ start: size, source });
    size += source.size;
  }
  return {
    size,
    async read(offset, length) {
      const parts: Uint8Array[] = [];
      for (const { start, source } of pieces) {
        const from = Math.max(0, offset - start);
        const to = Math.min(source.size, offset + length - start);
        if (from < to) parts.push(await source.read(from, to - from));
      }
      return parts.length === 1 ? parts[0] : joinBytes(parts);
    },
  };
}
