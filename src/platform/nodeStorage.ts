import { closeSync, mkdirSync, mkdtempSync, openSync, readSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { ByteSource } from "@/bytes/source";
import { clamp } from "@/geo/clamp";

let root: string | undefined;

/** Node's stand-in for a device's storage. It ends with the process unless a folder is named. */
export function storagePath(relative: string): string {
  root ??= makeRoot(process.env.FAIRLEAD_DEVICE_DIR);
  return path.join(root, relative);
}

function makeRoot(named: string | undefined): string {
  if (named) {
    mkdirSync(named, { recursive: true });
    return named;
  }
  const folder = mkdtempSync(path.join(tmpdir(), "fairlead-"));
  process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function diskSource(file: string): ByteSource {
  const { size } = statSync(file);
  return {
    size,
    origin: file,
    async read(offset, length) {
      const bytes = new Uint8Array(clamp(length, 0, size - offset));
      const handle = openSync(file, "r");
      try {
        return bytes.subarray(0, readSync(handle, bytes, 0, bytes.length, offset));
      } finally {
        closeSync(handle);
      }
    },
  };
}
