import { copyFile, mkdir } from "node:fs/promises";
import path from "node:path";

import { build } from "esbuild";

/** Adds what Metro does not bundle to an exported web folder. Run from the project's root. */
export async function writeWebStatic(dir: string): Promise<void> {
  await mkdir(path.join(dir, "sql"), { recursive: true });
  await Promise.all([
    build({
      entryPoints: ["src/platform/sqlWorker.ts"],
      outfile: path.join(dir, "sql/worker.js"),
      bundle: true,
      format: "esm",
      minify: true,
      logLevel: "error",
    }),
    copyFile(
      "node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm",
      path.join(dir, "sql/sqlite3.wasm"),
    ),
    copyFile(
      "node_modules/canvaskit-wasm/bin/full/canvaskit.wasm",
      path.join(dir, "canvaskit.wasm"),
    ),
  ]);
}
