import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { root } from "./tools";

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const NOTICE_FILE = /^(licen[cs]e|copying|notice)/i;

/** Writes `licences.txt` for the packages that a bundle was made from. Paths are from the root. */
export function writeNotices(folder: string, bundled: string[]): void {
  const folders = bundled.flatMap((file) => PACKAGE_FOLDER.exec(file)?.[0] ?? []);
  const packages = new Set(folders.map((name) => path.join(root, name)));
  const notices = [...packages].sort().map(noticeOf);
  const heading = "Fairlead includes the following packages, under their own licences.";
  const rule = `\n\n${"=".repeat(80)}\n`;
  writeFileSync(path.join(folder, "licences.txt"), `${[heading, ...notices].join(rule)}\n`);
}

function noticeOf(folder: string): string {
  const read = (name: string) => readFileSync(path.join(folder, name), "utf8").trim();
  const { name, version, license, author } = JSON.parse(read("package.json"));
  const texts = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE.test(entry.name))
    .map((entry) => read(entry.name));
  const title = [`${name} ${version}`, license, author?.name ?? author].filter(Boolean).join(", ");
  return [title, ...texts].join("\n\n");
}
