import {
  blobAt,
  blobSource,
  folderAt,
  handleAt,
  namesIn,
  folderAndName,
  unlessMissing,
} from "@/platform/browserStorage";
import type { FileStore } from "@/platform/types";

let persistence: Promise<boolean> | undefined;

async function writableAt(path: string): Promise<FileSystemWritableFileStream> {
  // Otherwise the browser may clear charts to make room. Not awaited, since Firefox asks the user.
  persistence ??= navigator.storage.persist().catch(() => false);
  return (await handleAt(path, true)).createWritable();
}

export const fileStore: FileStore = {
  open: async (path) => blobSource(await blobAt(path)),
  async create(path) {
    const stream = await writableAt(path);
    return {
      write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => stream.close(),
    };
  },
  async move(from, to) {
    await (await blobAt(from)).stream().pipeTo(await writableAt(to));
    await fileStore.remove(from);
  },
  remove(path) {
    const [folder, name] = folderAndName(path);
    const removal = folderAt(folder).then((found) => found.removeEntry(name, { recursive: true }));
    return unlessMissing(removal, undefined);
  },
  list: (folder) => unlessMissing(namesIn(folder), []),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
