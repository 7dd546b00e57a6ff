import { proxy, snapshot, subscribe } from "valtio/vanilla";
import { messageOf } from "@/bytes/errors";
import { keyValue } from "@/platform/keyValue";

/** Why a store could not be read or saved, by its key, until its next save succeeds. */
export const storageFaults = proxy<Record<string, string>>({});

const savers = new Map<string, () => void>();

/** Saves each store that has a fault, as it now stands. */
export function saveAgain(): void {
  for (const key of Object.keys(storageFaults)) {
    delete storageFaults[key];
    savers.get(key)?.();
  }
}

/** A value names its `format` from the second on, and this release knows only the first. */
export const isNewerFormat = (value: { format?: unknown }) => Number(value.format) > 1;

/** Whether a saved value has its default's shape. A null default says nothing, and text may be unset. */
function fits(saved: unknown, usual: unknown): boolean {
  if (usual == null || (typeof usual === "string" && saved == null)) return true;
  if (saved === null || typeof saved !== typeof usual) return false;
  if (Array.isArray(usual))
    return Array.isArray(saved) && saved.every((item) => item !== null && fits(item, usual[0]));
  if (typeof usual !== "object") return true;
  const fields = saved as Record<string, unknown>;
  return Object.entries(usual).every(([field, value]) => fits(fields[field], value));
}

/**
 * Fills a proxy from storage and saves each later change. The promise settles once it is filled,
 * and never rejects: a fault goes to `storageFaults`, and the defaults stand. What a newer
 * release saved in another format is neither read nor overwritten.
 *
 * Saved fields replace the proxy's own, except those of the wrong shape, which would break
 * every start, and those changed while the read was under way.
 * `repair` can correct the saved fields first. What `instead` gives is saved in place of the
 * proxy's fields of the same names.
 */
export function persisted<T extends object>(
  key: string,
  store: T,
  repair?: (saved: Partial<T>) => Partial<T>,
  instead?: () => Partial<T>,
): Promise<void> {
  return persistedIn(keyValue, key, store, repair, instead);
}

/** As `persisted`, in the given storage. */
export async function persistedIn<T extends object>(
  storage: typeof keyValue,
  key: string,
  store: T,
  repair: (saved: Partial<T>) => Partial<T> = (saved) => saved,
  instead: () => Partial<T> = () => ({}),
): Promise<void> {
  const report = (error: unknown) => {
    storageFaults[key] = messageOf(error);
  };
  const damaged = `The saved "${key}" settings were damaged, so defaults stand in. Check them.`;
  const defaults = snapshot(store) as T;
  let saved: Partial<T> = {};
  try {
    const stored = { ...JSON.parse((await storage.getItem(key)) ?? "{}") };
    if (isNewerFormat(stored)) {
      const newer = `The "${key}" settings were saved by a newer Fairlead, so defaults stand in and changes are not kept. Update the app.`;
      savers.set(key, () => report(newer));
      return report(newer);
    }
    saved = repair(stored);
  } catch (error) {
    report(error instanceof SyntaxError ? damaged : error);
  }

  const current = snapshot(store) as T;
  for (const field of Object.keys(saved) as (keyof T)[]) {
    // A number field that was left empty takes its default again.
    if (saved[field] === undefined) continue;
    if (saved[field] === null && typeof defaults[field] === "number") continue;
    if (!fits(saved[field], defaults[field])) report(damaged);
    else if (current[field] === defaults[field]) store[field] = saved[field] as T[keyof T];
  }

  // One write at a time, so that an older state never lands last.
  let writing = Promise.resolve();
  const save = () => {
    writing = writing
      .then(() => storage.setItem(key, JSON.stringify({ ...(snapshot(store) as T), ...instead() })))
      .then(() => void delete storageFaults[key], report);
  };
  savers.set(key, save);
  subscribe(store, save);
  if (current !== defaults) save();
}
