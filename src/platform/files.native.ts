import { Directory, FileMode, Paths } from "expo-file-system";

import { closeSqlFiles } from "@/platform/phoneSqlFiles";
import { phoneSource, storedFile, targetFile } from "@/platform/phoneStorage";
import type { FileStore } from "@/platform/types";

export const fileStore: FileStore = {
  async open(path) {
    const file = storedFile(path);
    if (!file.exists) throw new Error(`No such file: ${path}`);
    return phoneSource(file);
  },
  async create(path) {
    const file = targetFile(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  async move(from, to) {
    const file = storedFile(from);
    await closeSqlFiles(file.uri);
    await file.move(targetFile(to), { overwrite: true });
  },
  async remove(path) {
    const file = storedFile(path);
    await closeSqlFiles(file.uri);
    const found = file.exists ? file : new Directory(Paths.document, path);
    if (found.exists) found.delete();
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
