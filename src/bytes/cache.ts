import { LRUCache } from "lru-cache";

const MB = 1024 * 1024;

/** Everything decoded lives in one of these shares, 256 MB in all. */
const SHARE_BYTES = { weather: 80 * MB, charts: 64 * MB, tiles: 112 * MB };

/** A least-recently-used cache that holds a whole share. Make one for each share. */
export function boundedCache<V extends object>(
  share: keyof typeof SHARE_BYTES,
  bytesOf: (value: V) => number,
  dispose?: (value: V) => void,
): LRUCache<string, V> {
  return new LRUCache<string, V>({
    maxSize: SHARE_BYTES[share],
    sizeCalculation: (value) => Math.max(1, Math.ceil(bytesOf(value))),
    dispose,
  });
}
