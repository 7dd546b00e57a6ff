import { createHash } from "node:crypto";

import { LRUCache } from "lru-cache";
import pLimit from "p-limit";

import { Refusal } from "@/server/core/refusal";
import { RequestError, TooLargeError } from "@/weather/cut/plan";
import { CorridorError } from "@/weather/greatCircle/request";

const CUTS_AT_ONCE = 4;
const MOST_WAITING = 64;
const KEPT_BYTES = 256 * 1024 * 1024;

/** Kept in parts, since joining 100 MB would hold up other requests. */
export interface CutFile {
  parts: Uint8Array[];
  length: number;
  sha256: string;
}

/** `recipe` is all that the file's bytes depend on. */
export type FileCutter = <File extends CutFile>(
  recipe: unknown,
  cut: () => Promise<File>,
) => Promise<File>;

/**
 * Cuts a few files at a time. Recent files are kept, so that a quoted or resumed download is seldom
 * cut twice.
 */
export function fileCutter(): FileCutter {
  const limit = pLimit(CUTS_AT_ONCE);
  const files = new LRUCache<string, CutFile, () => Promise<CutFile>>({
    maxSize: KEPT_BYTES,
    sizeCalculation: (file) => file.length + file.parts.length * 256,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: cut }) {
      if (limit.pendingCount >= MOST_WAITING) {
        throw new Refusal(503, "The server is busy. Try again in a minute.", undefined, {
          "Retry-After": "60",
        });
      }
      return limit(cut);
    },
  });
  return <File extends CutFile>(recipe: unknown, cut: () => Promise<File>) => {
    const key = createHash("sha256").update(JSON.stringify(recipe)).digest("hex");
    return files.forceFetch(key, { context: cut }) as Promise<File>;
  };
}

/** Turns the cutting code's objections into refusals that name the field. */
export async function refusingByField<T>(work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof RequestError || error instanceof CorridorError)) throw error;
    const status = error instanceof TooLargeError ? 413 : 400;
    throw new Refusal(status, `${error.field}: ${error.message}`, error.field);
  }
}
