import { memorySource } from "@/bytes/source";
import { unwrap } from "@/files/unwrap";
import { Workspace } from "@/files/workspace";
import { runJob } from "@/jobs/runner";
import { newId } from "@/platform/ids";

export const text = (words) => new Uint8Array(Buffer.from(words));
export const outside = (name, bytes) => ({ name, source: memorySource(bytes) });

/** Repeatable bytes that compress to about half. */
export function noise(length, seed = 1) {
  return Uint8Array.from(
    { length },
    () => (seed = (Math.imul(seed, 1664525) + 1013904223) | 0) >>> 28,
  );
}

export async function list(bytes, name = "given") {
  const delivery = { name, size: bytes.length, notes: new Set() };
  const workspace = new Workspace(`test/${newId()}`);
  const found = await runJob(unwrap(delivery, { source: memorySource(bytes) }, workspace));
  return { found, notes: delivery.notes };
}

export async function contentOf(file) {
  const { source } = await runJob(file.extract());
  return Buffer.from(await source.read(0, source.size));
}

/** Every plain file in some bytes, by name. */
export async function unpack(bytes, name) {
  const { found, notes } = await list(bytes, name);
  const files = {};
  for (const file of found) files[file.name] = await contentOf(file);
  return { files, notes: [...notes] };
}
