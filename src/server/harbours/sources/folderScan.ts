import { createHash } from "node:crypto";
import { lstat, readdir } from "node:fs/promises";
import path from "node:path";

import { isNamedLikeCell } from "@/charts/s57/exchangeSet";
import { isClutter } from "@/files/unwrap";

/** The files that make one entry. */
export interface FolderItem {
  /** A hash, which tells nothing of where the files are. */
  id: string;
  /** What it is delivered as. */
  fileName: string;
  /** From the folder, with forward slashes. A cell's notes come last. */
  files: string[];
  isCell: boolean;
  /** The `CATALOG.031` above a cell, which may give its title. */
  catalogue?: string;
  /** Changes when any of its files does. */
  stamp: string;
  modifiedMs: number;
}

const WHOLE_CHART = /\.(kap|mbtiles|(geo|g)?tiff?|zip|gz|bz2)$/i;
/** Taken up only so that the log says why they are not offered. */
const UNREAD_ARCHIVE = /\.(rar|7z|xz|tar|tgz)$/i;
const NOTE = /^\w{8}\.(txt|tif|jpg)$/i;

const { basename, dirname, parse } = path.posix;
const hashOf = (text: string) => createHash("sha256").update(text).digest("hex").slice(0, 24);
const isCellPart = (file: string) => isNamedLikeCell(file) && !/^catalog\./i.test(basename(file));
/** A cell's notes lie beside it, and start with the same two letters for their producer. */
const noteKey = (file: string) => `${dirname(file)}/${basename(file).slice(0, 2).toUpperCase()}`;

type OnFault = (file: string, error: unknown) => void;

/** Links are not followed, so nothing outside the folder is ever offered. */
async function filesUnder(root: string, folder: string, onFault: OnFault): Promise<string[]> {
  const found: string[][] = [];
  for (const entry of await readdir(path.join(root, folder), { withFileTypes: true })) {
    const file = path.posix.join(folder, entry.name);
    if (entry.name.startsWith(".") || isClutter(file)) continue;
    if (entry.isFile()) found.push([file]);
    else if (!entry.isDirectory()) onFault(file, "Links and devices are not followed.");
    else {
      await filesUnder(root, file, onFault).then(
        (inside) => found.push(inside),
        (error) => onFault(file, error),
      );
    }
  }
  return found.flat();
}

function grouped(files: string[], keyOf: (file: string) => string): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const file of files) groups.set(keyOf(file), [...(groups.get(keyOf(file)) ?? []), file]);
  return groups;
}

/** What the folder holds now. Rejects only if the folder itself cannot be read. */
export async function scanFolder(root: string, onFault: OnFault): Promise<FolderItem[]> {
  const all = (await filesUnder(root, "", onFault)).sort();
  const notes = grouped(
    all.filter((file) => NOTE.test(basename(file))),
    noteKey,
  );
  // By name alone, since exchange sets keep each update in a folder of its own.
  const byCell = grouped(all.filter(isCellPart), (file) => parse(file).name.toUpperCase());
  const catalogues = all.filter((file) => /^catalog\.031$/i.test(basename(file)));
  const cells = [...byCell].map(([cell, parts]) => ({
    id: hashOf(`cell:${cell}`),
    fileName: `${cell}.zip`,
    files: [...new Set([...parts, ...parts.flatMap((part) => notes.get(noteKey(part)) ?? [])])],
    isCell: true,
    catalogue: catalogues.find((file) =>
      parts[0].startsWith(file.slice(0, -basename(file).length)),
    ),
  }));
  const taken = new Set(cells.flatMap(({ files }) => files));
  const others = all
    .filter((file) => !taken.has(file) && (WHOLE_CHART.test(file) || UNREAD_ARCHIVE.test(file)))
    .map((file) => ({
      id: hashOf(`file:${file}`),
      fileName: basename(file),
      files: [file],
      isCell: false,
    }));

  const items: FolderItem[] = [];
  for (const item of [...cells, ...others]) {
    try {
      const stats = await Promise.all(item.files.map((file) => lstat(path.join(root, file))));
      // The change time also catches a copy that kept the old size and date.
      const marks = stats.map(({ size, mtimeMs, ctimeMs }, i) => [
        item.files[i],
        size,
        mtimeMs,
        ctimeMs,
      ]);
      const modifiedMs = Math.max(...stats.map(({ mtimeMs }) => mtimeMs));
      items.push({ ...item, stamp: hashOf(JSON.stringify(marks)), modifiedMs });
    } catch (error) {
      onFault(item.files[0], error);
    }
  }
  return items;
}
