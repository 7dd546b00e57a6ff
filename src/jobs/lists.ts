// Passes over a list too long for one step, such as the files of a world-wide chart set.
import type { Job } from "@/jobs/job";

const ITEMS_A_STEP = 128;

function visitSome<T>(items: readonly T[], from: number, visit: (item: T) => unknown): void {
  const end = Math.min(items.length, from + ITEMS_A_STEP);
  for (let i = from; i < end; i++) visit(items[i]);
}

export function* visitAll<T>(items: readonly T[], visit: (item: T) => unknown): Job<void> {
  for (let from = 0; from < items.length; from += ITEMS_A_STEP) {
    visitSome(items, from, visit);
    yield;
  }
}

export function* filtered<T>(items: readonly T[], isWanted: (item: T) => unknown): Job<T[]> {
  const wanted: T[] = [];
  yield* visitAll(items, (item) => isWanted(item) && wanted.push(item));
  return wanted;
}

/** The items that are not in `taken`, which holds some of them, each once. */
export function* without<T>(items: readonly T[], taken: readonly T[]): Job<readonly T[]> {
  if (taken.length === 0) return items;
  if (taken.length === items.length) return [];
  const gone = new Set<T>();
  yield* visitAll(taken, (item) => gone.add(item));
  return yield* filtered(items, (item) => !gone.has(item));
}

export function* grouped<T, K>(items: readonly T[], keyOf: (item: T) => K): Job<Map<K, T[]>> {
  const groups = new Map<K, T[]>();
  yield* visitAll(items, (item) => {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

export function* hasAny<T>(items: readonly T[], isWanted: (item: T) => boolean): Job<boolean> {
  for (let from = 0; from < items.length; from += ITEMS_A_STEP) {
    if (items.slice(from, from + ITEMS_A_STEP).some(isWanted)) return true;
    yield;
  }
  return false;
}
