// The chart library as the S-63 tests fill it, read it and empty it.
import { readdirSync, statSync } from "node:fs";

import { zipSync } from "fflate";

import { chartLibrary, chartsOf, deleteChartSet, loadChartLibrary } from "@/charts/library/store";
import { chartTables } from "@/charts/library/tables";
import { importFiles } from "@/files/imports";
import { outside } from "@tests/support/archives";
import { corpusBytes, corpusPath } from "@tests/support/corpus";

export const TODAY = Date.parse("2026-07-01");

export const filesIn = (root) =>
  readdirSync(root, { recursive: true }).filter((name) => statSync(`${root}/${name}`).isFile());

/** The files of a folder of the corpus, by name. */
export const contents = (path, prefix = "") =>
  Object.fromEntries(
    filesIn(corpusPath(path)).map((n) => [prefix + n, corpusBytes(`${path}/${n}`)]),
  );

export const zip = (files, name = "set.zip") => outside(name, zipSync(files, { level: 0 }));
export const charts = () => chartLibrary.sets.flatMap(({ id }) => chartsOf(id));
export const updates = () => charts().map(({ updateNumber }) => updateNumber);

/** Imports the files, and gives the problems that the sailor is shown. */
export const told = async (...files) =>
  (await importFiles(files)).problems.map(({ name, message }) => `${name}: ${message}`).join("\n");

export async function clear() {
  for (const { id } of [...chartLibrary.sets]) await deleteChartSet(id);
  await chartTables.query("DELETE FROM s63_records");
  await loadChartLibrary();
}
