import { mkdtempSync } from "node:fs";
import { Worker } from "node:worker_threads";

import { storagePath } from "@/platform/nodeStorage";
import { packageRoot } from "@/platform/packageRoot";
import { queryInThread } from "@/platform/sqlFileQueue";
import { MAX_OPEN_FILES, WORKER_OPENING_SQL } from "@/platform/sqlFileTypes";

// As text, so that it runs alike from source and from the bundled command line.
// SQLite puts its lock beside the path it is given, so it gets a link in a folder of ours.
// A file in WAL mode opens only with the exclusive lock.
const THREAD = `
const { parentPort, workerData: { root, folder, opening, most } } = require("node:worker_threads");
const { join, resolve } = require("node:path");
const { Database } = require("node:module").createRequire(join(root, "package.json"))("node-sqlite3-wasm");
const open = new Map();
let links = 0;
parentPort.on("message", ({ file: { key, origin }, sql, values }) => {
  try {
    let database = open.get(key);
    open.delete(key);
    if (!database) {
      const link = join(folder, String(links++));
      require("node:fs").symlinkSync(resolve(origin), link);
      database = new Database(link, { readOnly: true });
      database.exec("PRAGMA locking_mode = EXCLUSIVE;" + opening);
    }
    open.set(key, database);
    if (open.size > most) {
      const [[oldest, unused]] = open;
      open.delete(oldest);
      unused.close();
    }
    parentPort.postMessage({ rows: database.all(sql, values) });
  } catch (error) {
    parentPort.postMessage({ error: error.message });
  }
});`;

export const queryFile = queryInThread((answered) => {
  const folder = mkdtempSync(storagePath("sql-"));
  const workerData = {
    root: packageRoot,
    folder,
    opening: WORKER_OPENING_SQL,
    most: MAX_OPEN_FILES,
  };
  const worker = new Worker(THREAD, { eval: true, workerData, execArgv: [] });
  worker.on("message", answered).on("error", ({ message }) => answered({ error: message }));
  worker.unref();
  return { send: (request) => worker.postMessage(request), end: () => void worker.terminate() };
});
