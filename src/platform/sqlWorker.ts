/** The browser's SQL worker. scripts/webStatic.ts bundles it; the app imports only its types. */
import loadSqlite from "@sqlite.org/sqlite-wasm";

import { messageOf } from "@/bytes/errors";
import { handleAt, namesIn, unlessMissing } from "@/platform/browserStorage";
import { blobDatabases } from "@/platform/sqlBlobs";
import type { FileRequest } from "@/platform/sqlFileQueue";
import type { SqlValue } from "@/platform/types";

export interface SqlRequest {
  sql: string;
  values?: SqlValue[];
}
export type SqlAnswer = { rows: unknown[] } | { error: string };

const POOL_FOLDER = "sql";
/** After a reload, the page before this one takes a moment to let go. */
const HANDOVER_MS = 15_000;
const OTHER_TAB = "Fairlead is open in another tab. Close that tab, then reload this one.";

/** The pool tries to delete its folder if it fails to start, so first see that it will not. */
async function awaitPoolFiles(): Promise<void> {
  const folder = `${POOL_FOLDER}/.opaque`;
  const deadline = Date.now() + HANDOVER_MS;
  for (const name of await unlessMissing(namesIn(folder), [])) {
    const handle = (await handleAt(`${folder}/${name}`)) as unknown as {
      createSyncAccessHandle(): Promise<{ close(): void }>;
    };
    for (;;) {
      const access = await handle.createSyncAccessHandle().catch(() => undefined);
      access?.close();
      if (access) break;
      if (Date.now() > deadline) throw new Error(OTHER_TAB);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

// The other OPFS drivers need cross-origin isolation, and warn without it.
const sqlite3ApiConfig = { disable: { vfs: { opfs: true, "opfs-wl": true } } };
Object.assign(globalThis, { sqlite3ApiConfig });
const loaded = loadSqlite();

async function openPool() {
  if (!navigator.storage) {
    throw new Error("This browser stores files only for pages on localhost or HTTPS.");
  }
  const [sqlite] = await Promise.all([loaded, awaitPoolFiles()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_FOLDER });
  return new pool.OpfsSAHPoolDb("/fairlead.db");
}

let own: ReturnType<typeof openPool> | undefined;
let others: Promise<ReturnType<typeof blobDatabases>> | undefined;

/** The app's own database, unless the request names a file. */
async function databaseFor(request: SqlRequest | FileRequest) {
  if (!("file" in request)) return (own ??= openPool());
  return (await (others ??= loaded.then(blobDatabases)))(request.file);
}

async function answer(request: SqlRequest): Promise<SqlAnswer> {
  const { sql, values } = request;
  try {
    const bind = values?.length ? values : undefined;
    return {
      rows: (await databaseFor(request)).exec(sql, {
        bind,
        rowMode: "object",
        returnValue: "resultRows",
      }),
    };
  } catch (error) {
    return { error: messageOf(error) };
  }
}

self.onmessage = async ({ data }: MessageEvent<SqlRequest>) => self.postMessage(await answer(data));
