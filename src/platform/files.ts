import { existsSync } from "node:fs";
import { mkdir, open, readdir, rename, rm, statfs } from "node:fs/promises";
import { dirname } from "node:path";

import { diskSource, storagePath } from "@/platform/nodeStorage";
import type { FileStore } from "@/platform/types";

async function withFolders(path: string): Promise<string> {
  await mkdir(dirname(storagePath(path)), { recursive: true });
  return storagePath(path);
}

export const fileStore: FileStore = {
  open: async (path) => diskSource(storagePath(path)),
  async create(path) {
    const handle = await open(await withFolders(path), "w");
    return { write: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
  },
  move: async (from, to) => rename(storagePath(from), await withFolders(to)),
  remove: (path) => rm(storagePath(path), { recursive: true, force: true }),
  list: async (folder) => (existsSync(storagePath(folder)) ? readdir(storagePath(folder)) : []),
  async freeBytes() {
    const { bavail, bsize } = await statfs(storagePath(""));
    return bavail * bsize;
  },
};
