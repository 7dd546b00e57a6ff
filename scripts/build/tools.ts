import { spawn } from "node:child_process";
import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";

export const root = path.resolve(__dirname, "../..");

/** The files under a folder, as sorted paths from it with forward slashes. */
export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .map((name) => name.replaceAll(path.sep, "/"))
    .sort();
}

/** Changes whenever one of the project's files or folders does. */
export function fingerprint(inputs: string[]): string {
  const hash = createHash("sha256");
  for (const input of inputs.map((name) => path.join(root, name)).filter(existsSync)) {
    for (const name of statSync(input).isDirectory() ? filesUnder(input) : [""]) {
      const stats = statSync(path.join(input, name), { throwIfNoEntry: false });
      hash.update(`${input}/${name} ${stats?.size} ${stats?.mtimeMs}\n`);
    }
  }
  return hash.digest("hex").slice(0, 16);
}

/** Runs Node in the project's root, and shows its output only if it fails. */
export function runNode(args: string[]): Promise<void> {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", FORCE_COLOR: "0" };
  const child = spawn(process.execPath, args, {
    cwd: root,
    env,
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  return new Promise((resolve, reject) => {
    child.on("error", reject);
    child.on("close", (code) => (code === 0 ? resolve() : reject(new Error(output.trim()))));
  });
}

/** Writes a file of generated/ in one step, unless it was made from these same inputs. */
export async function generate(name: string, inputs: string[], make: () => Promise<Uint8Array>) {
  const output = path.join(root, "generated", name);
  const [stampFile, stamp] = [`${output}.inputs`, fingerprint(inputs)];
  const isMade = existsSync(output) && existsSync(stampFile);
  if (isMade && readFileSync(stampFile, "utf8") === stamp) return;
  mkdirSync(path.dirname(output), { recursive: true });
  writeFileSync(`${output}.${process.pid}`, await make());
  renameSync(`${output}.${process.pid}`, output);
  writeFileSync(stampFile, stamp);
}
