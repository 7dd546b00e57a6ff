import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

/** Starts `fairlead serve` on a free loopback port. `stop` gives its exit code. */
export async function serve(
  flags: string[],
  env: Record<string, string> = {},
  program = ["--import=tsx", "src/cli/main.ts"],
) {
  const dataDir = mkdtempSync(path.join(os.tmpdir(), "fairlead-serve-"));
  const command = [...program, "serve", "--port=0", ...flags];
  const child = spawn(process.execPath, command, {
    cwd: path.resolve(__dirname, "../.."),
    env: { ...process.env, DATABASE_URL: "", FAIRLEAD_DATA_DIR: dataDir, ...env },
  });
  let errors = "";
  child.stderr.on("data", (text) => (errors += text));
  const closed = once(child, "close").then(([code]) => {
    rmSync(dataDir, { recursive: true });
    return code as number;
  });
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      if (line.includes('"listening"')) resolve(JSON.parse(line).url);
    });
    void closed.then((code) => reject(new Error(`Exit ${code}: ${errors}`)));
  });
  const stop = (signal?: NodeJS.Signals) => {
    child.kill(signal);
    return closed;
  };
  return { api: `${url}/api`, dataDir, stop };
}

/** Signs in to a server in local mode, and gives the headers for later calls. */
export async function localHeaders(api: string): Promise<Record<string, string>> {
  const headers = { "Content-Type": "application/json" };
  const body = JSON.stringify({ platformLabel: "Test" });
  const reply = await fetch(`${api}/session/local`, { method: "POST", headers, body });
  if (!reply.ok) throw new Error(`Sign-in failed: ${await reply.text()}`);
  return { ...headers, Authorization: `Bearer ${(await reply.json()).token}` };
}
