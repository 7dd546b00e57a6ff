import { LRUCache } from "lru-cache";

import { MB } from "@/bytes/sizes";

const TOTAL_BYTES = 256 * MB;

/** The most that each cache holds. No view fills them all, so they add up to more than the total. */
export const SHARE_BYTES = {
  tiles: 112 * MB,
  weather: 80 * MB,
  charts: 64 * MB,
  weatherParts: 24 * MB,
  vectorTiles: 24 * MB,
  rasterBlocks: 16 * MB,
  baseChart: 8 * MB,
  baseLand: 4 * MB,
  // Their owners trim these, at moments when that is safe.
  routingCoast: 48 * MB,
  symbols: 16 * MB,
  fileBlocks: 4 * MB,
};
type Share = keyof typeof SHARE_BYTES;

interface Held {
  bytes: number;
  drop?(): void;
}

/** What every cache holds, so that past the total the stalest entry goes, whichever cache has it. */
const ledger = new LRUCache<Held | Share, Held>({
  maxSize: TOTAL_BYTES - SHARE_BYTES.symbols - SHARE_BYTES.fileBlocks,
  sizeCalculation: ({ bytes }) => bytes,
  disposeAfter: (held, _key, reason) => reason === "evict" && held.drop?.(),
});

/** Makes the caches leave room for memory that its owner trims. Unless renewed, it goes stale too. */
export function reserve(share: Share, bytes: number): void {
  if (bytes > 0) ledger.set(share, { bytes });
  else ledger.delete(share);
}

/** A least-recently-used cache that holds a whole share. Make one for each share. */
export function boundedCache<V>(
  share: Share,
  bytesOf: (value: V) => number,
  dispose?: (value: V) => void,
) {
  const entries = new LRUCache<string, Held & { value: V }>({
    maxSize: SHARE_BYTES[share],
    sizeCalculation: ({ bytes }) => bytes,
    dispose(entry) {
      ledger.delete(entry);
      dispose?.(entry.value);
    },
  });
  return {
    get(key: string): V | undefined {
      const entry = entries.get(key);
      if (entry) ledger.get(entry);
      return entry?.value;
    },
    /** A value larger than the whole share is not kept. */
    set(key: string, value: V): void {
      const bytes = Math.max(1, Math.ceil(bytesOf(value)));
      const entry = { value, bytes, drop: () => entries.delete(key) };
      if (entries.set(key, entry).has(key)) ledger.set(entry, entry);
    },
    delete: (key: string) => entries.delete(key),
    keys: () => entries.keys(),
  };
}
