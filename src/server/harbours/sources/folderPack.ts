import { createHash } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { devNull } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import { type Zippable, zipSync } from "fflate";

import type { FolderItem } from "@/server/harbours/sources/folderScan";

/** The same files give the same zip, so a cut download can resume on any server. */
const ZIP_DATE = new Date(2000, 0, 1);

/** Without the operator's folder names. Files of one name, from two editions, are kept apart. */
async function zipOf(root: string, files: string[]): Promise<Uint8Array> {
  const members: Zippable = {};
  for (const [i, file] of files.entries()) {
    const name = `ENC_ROOT/${path.basename(file).toUpperCase()}`;
    members[name in members ? name.replace("/", `/${i}/`) : name] = await readFile(
      path.join(root, file),
    );
  }
  return zipSync(members, { mtime: ZIP_DATE });
}

/** Gives the SHA-256 of an item as it is delivered, and writes it if told where. */
export async function packItem(
  root: string,
  { files, isCell }: FolderItem,
  to?: string,
  signal?: AbortSignal,
): Promise<string> {
  const hash = createHash("sha256");
  async function* chunks() {
    yield* isCell ? [await zipOf(root, files)] : createReadStream(path.join(root, files[0]));
  }
  async function* hashed(source: AsyncIterable<Uint8Array>) {
    for await (const chunk of source) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(chunks, hashed, createWriteStream(to ?? devNull), { signal });
  return hash.digest("hex");
}
