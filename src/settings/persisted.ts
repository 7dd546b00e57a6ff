import { proxy, snapshot, subscribe } from "valtio/vanilla";
import { keyValue } from "@/platform/keyValue";

/** Why a store could not be read or saved, by its key, until its next save succeeds. */
export const storageFaults = proxy<Record<string, string>>({});

/**
 * Fills a proxy from storage and saves each later change. The promise settles once it is filled,
 * and never rejects: a fault goes to `storageFaults`, and the defaults stand.
 *
 * Saved fields replace the proxy's own, except those changed while the read was under way.
 * `repair` can correct the saved fields first. What `instead` gives is saved in place of the
 * proxy's fields of the same names.
 */
export async function persisted<T extends object>(
  key: string,
  store: T,
  repair: (saved: Partial<T>) => Partial<T> = (saved) => saved,
  instead: () => Partial<T> = () => ({}),
): Promise<void> {
  const report = (error: unknown) => {
    storageFaults[key] = error instanceof Error ? error.message : String(error);
  };
  const defaults = snapshot(store) as T;
  let saved: Partial<T> = {};
  try {
    saved = repair({ ...JSON.parse((await keyValue.getItem(key)) ?? "{}") });
  } catch (error) {
    report(error);
  }

  const current = snapshot(store) as T;
  for (const field of Object.keys(saved) as (keyof T)[]) {
    if (current[field] === defaults[field]) store[field] = saved[field] as T[keyof T];
  }

  // One write at a time, so that an older state never lands last.
  let writing = Promise.resolve();
  const save = () => {
    writing = writing
      .then(() =>
        keyValue.setItem(key, JSON.stringify({ ...(snapshot(store) as T), ...instead() })),
      )
      .then(() => void delete storageFaults[key], report);
  };
  subscribe(store, save);
  if (current !== defaults) save();
}
