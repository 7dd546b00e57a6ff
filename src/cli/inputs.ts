import { readdir, stat } from "node:fs/promises";
import { basename, join, relative, resolve, sep } from "node:path";

import { InputError, messageOf } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import type { FileReader } from "@/files/reader";
import { type Delivery, type FoundFile, isClutter, noteFault, unwrap } from "@/files/unwrap";
import { Workspace } from "@/files/workspace";
import { runJob } from "@/jobs/runner";
import { newId } from "@/platform/ids";
import { diskSource } from "@/platform/nodeStorage";

/**
 * The plain files of a file, folder or archive, unwrapped as the app does it. What could not be
 * recovered is reported on stderr. Unpacked files are temporary and go when the process ends.
 */
export async function openInputs(
  path: string,
  checkSize?: FileReader["checkSize"],
): Promise<{ name: string; source: ByteSource }[]> {
  const inputs: { name: string; source: ByteSource }[] = [];
  const problems: string[] = [];
  await findInputs(path, problems, async (found) => {
    checkSize?.(found.head, found.size ?? 0);
    await runJob(found.extract()).then(
      (stored) => inputs.push({ name: found.name, source: stored.source }),
      (error) => noteFault(found, error),
    );
  });
  if (inputs.length === 0) throw new InputError(problems[0] ?? `${basename(path)} holds no files.`);
  for (const problem of problems) process.stderr.write(`warning: ${problem}\n`);
  return inputs;
}

/** The same files, not yet extracted. What could not be recovered is added to `problems`. */
export async function findInputs(
  path: string,
  problems: string[],
  onFound?: (file: FoundFile) => Promise<void>,
): Promise<FoundFile[]> {
  const workspace = new Workspace(`inputs/${newId()}`);
  const files: FoundFile[] = [];
  for (const file of await filesAt(path)) {
    const name = relative(resolve(path, ".."), file).split(sep).join("/");
    const source = diskSource(file);
    const delivery: Delivery = { name, size: source.size, notes: new Set() };
    try {
      for (const found of await runJob(unwrap(delivery, { source }, workspace))) {
        await onFound?.(found);
        files.push(found);
      }
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      delivery.notes.add(error.message);
    }
    for (const note of delivery.notes) problems.push(`${name}: ${note}`);
  }
  return files;
}

async function filesAt(path: string, isNamed = true): Promise<string[]> {
  const found = await stat(path).catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === "ENOENT" ? "no such file or folder" : messageOf(error);
    throw new InputError(`Cannot read ${path}: ${cause}.`);
  });
  if (!found.isDirectory()) return isNamed ? withSideFiles(path) : [path];
  const files: string[] = [];
  for (const name of (await readdir(path)).sort()) {
    if (!isClutter(name) && name !== "__MACOSX")
      files.push(...(await filesAt(join(path, name), false)));
  }
  return files;
}

const SIDE_FILES: Record<string, RegExp | undefined> = {
  ".shp": /^(shx|dbf|prj|cpg)$/,
  ".000": /^(?!000)\d{3}$/,
};

/** A shapefile is named by its .shp and a cell by its .000, and their other files lie beside. */
async function withSideFiles(path: string): Promise<string[]> {
  const sides = SIDE_FILES[path.slice(-4).toLowerCase()];
  if (!sides) return [path];
  const [folder, stem] = [resolve(path, ".."), basename(path).slice(0, -3).toLowerCase()];
  const names = (await readdir(folder)).filter(
    (name) =>
      name.toLowerCase().startsWith(stem) && sides.test(name.slice(stem.length).toLowerCase()),
  );
  return [path, ...names.map((name) => join(folder, name))];
}
