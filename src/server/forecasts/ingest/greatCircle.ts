import { existsSync } from "node:fs";
import { mkdir, rename } from "node:fs/promises";
import { join } from "node:path";

/**
 * Great-circle-only models are a store of their own inside the main one, under a name that no model
 * can have. So code that serves area downloads cannot give a licensed feed away by missing a flag.
 */
export function greatCircleStore(store: string): string {
  return join(store, ".great-circle");
}

export function isGreatCircleOnly(store: string, modelId: string): boolean {
  return existsSync(join(greatCircleStore(store), modelId));
}

/** Marks or unmarks a model, with all the runs that it has. */
export async function setGreatCircleOnly(store: string, modelId: string, isOnly: boolean) {
  const [open, closed] = [store, greatCircleStore(store)].map((each) => join(each, modelId));
  const [from, to] = isOnly ? [open, closed] : [closed, open];
  if (isOnly) await mkdir(closed, { recursive: true });
  if (existsSync(from)) await rename(from, to);
}
