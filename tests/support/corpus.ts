import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

const root = process.env.FAIRLEAD_CORPUS ?? path.resolve(__dirname, "../../../shared/corpus");

export const hasCorpus = existsSync(root);
export const corpusPath = (name) => path.join(root, name);
export const corpusBytes = (name) => new Uint8Array(readFileSync(corpusPath(name)));
export const corpusJson = (name) => JSON.parse(readFileSync(corpusPath(name), "utf8"));

/** A suite that needs the corpus. Without it the body never runs and one skip is reported. */
export function describeCorpus(name, body) {
  if (hasCorpus) describe(name, body);
  else test.skip(`${name} (needs the corpus)`, () => {});
}
