import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

/** Starts `fairlead` as a user would, on a free port and with an empty data folder. */
export async function launch({ port = 0, env = {} } = {}) {
  const dataFolder = mkdtempSync(path.join(os.tmpdir(), "fairlead-data-"));
  const child = spawn(process.execPath, ["--import=tsx", "src/cli/main.ts", `--port=${port}`], {
    cwd: path.resolve(__dirname, "../.."),
    env: { ...process.env, FAIRLEAD_DATA_DIR: dataFolder, ...env },
  });
  const closed = once(child, "close").then(([code]) => {
    rmSync(dataFolder, { recursive: true });
    return code as number | null;
  });
  let output = "";
  child.stderr.on("data", (text) => (output += text));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", (text) => resolve(/http:\S+/.exec(text)?.[0]));
    closed.then(() => reject(new Error(output.trim())));
  });
  const stop = () => {
    child.kill();
    return closed;
  };
  return { url, dataFolder, stop };
}
