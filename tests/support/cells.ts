import { readdirSync } from "node:fs";
import path from "node:path";

import { readCell } from "@/charts/s57/read/readCell";
import { corpusBytes, corpusPath } from "@tests/support/corpus";

/** Reads a cell at once. The result may also be awaited. */
export function cellOf(base, updates = []) {
  const job = readCell(base, updates);
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}

/** The files of a corpus cell, by its folder ("chesapeake/US5MD1MC") or its base file. */
export function corpusCellFiles(place) {
  const root = place.startsWith("s57/") ? place : `s57/${place}`;
  const isFolder = !root.endsWith(".000");
  const inside = () => readdirSync(corpusPath(root), { recursive: true }).sort();
  const base = isFolder
    ? path.join(
        root,
        inside().find((name) => name.endsWith(".000")),
      )
    : root;
  const { dir, name: stem } = path.parse(base);
  const updates = readdirSync(corpusPath(dir))
    .filter((name) => name.startsWith(stem) && /\.(?!000)\d{3}$/.test(name))
    .sort();
  return { base: corpusBytes(base), updates: updates.map((name) => corpusBytes(`${dir}/${name}`)) };
}

/** A corpus cell with its updates applied. */
export function corpusCell(place) {
  const { base, updates } = corpusCellFiles(place);
  return cellOf(base, updates);
}
