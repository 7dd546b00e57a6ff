/** The browser's SQL worker. scripts/webStatic.ts bundles it; the app imports only its types. */
import loadSqlite from "@sqlite.org/sqlite-wasm";

import { messageOf } from "@/bytes/errors";
import { blobAt, folderAt, handleAt, namesIn, unlessMissing } from "@/platform/browserStorage";
import { blobDatabases } from "@/platform/sqlBlobs";
import type { FileRequest } from "@/platform/sqlFileQueue";
import type { SqlValue } from "@/platform/types";

export interface SqlRequest {
  sql: string;
  values?: SqlValue[];
  /** On the first request only: erases the database before it is opened. */
  isErasing?: boolean;
}
export type SqlAnswer = { rows: unknown[] } | { error: string };

const POOL_FOLDER = "sql";
const POOL_FILES = `${POOL_FOLDER}/.opaque`;
/** The pool starts each file with a header that holds the file's name. */
const HEADER_BYTES = 4096;
const NAME = "/fairlead.db";
/** After a reload, the page before this one takes a moment to let go. */
const HANDOVER_MS = 15_000;
const OTHER_TAB = "Fairlead is open in another tab. Close that tab, then reload this one.";

/** The pool starts only once the page before this one has let go of its files. */
async function awaitPoolFiles(): Promise<void> {
  const deadline = Date.now() + HANDOVER_MS;
  for (const name of await unlessMissing(namesIn(POOL_FILES), [])) {
    const handle = (await handleAt(`${POOL_FILES}/${name}`)) as unknown as {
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

/** The pool would wipe a file whose header is damaged, and start an empty database. */
async function checkPoolHeaders(): Promise<void> {
  let hasData = false;
  for (const name of await unlessMissing(namesIn(POOL_FILES), [])) {
    const file = await blobAt(`${POOL_FILES}/${name}`);
    if ((await file.slice(0, NAME.length + 1).text()) === `${NAME}\0`) return;
    hasData ||= file.size > HEADER_BYTES;
  }
  if (hasData) throw new Error("The stored file is not a database");
}

// The other OPFS drivers need cross-origin isolation, and warn without it.
const sqlite3ApiConfig = { disable: { vfs: { opfs: true, "opfs-wl": true } } };
Object.assign(globalThis, { sqlite3ApiConfig });
const loaded = loadSqlite();

/**
 * The pool's first act is to test the browser by making a file. On a full disk that fails, and
 * nothing stored could be read, so the test is given a folder that makes none.
 */
function skipPoolProbe(): void {
  const file = { createSyncAccessHandle: () => ({ close() {} }) };
  const folder = { getFileHandle: () => file, removeEntry() {} };
  navigator.storage.getDirectory = async () => {
    Reflect.deleteProperty(navigator.storage, "getDirectory");
    return folder as unknown as FileSystemDirectoryHandle;
  };
}

async function openPool(isErasing = false) {
  if (!navigator.storage) {
    throw new Error("This browser stores files only for pages on localhost or HTTPS.");
  }
  const [sqlite] = await Promise.all([loaded, awaitPoolFiles()]);
  if (isErasing) {
    const root = await folderAt("");
    await unlessMissing(root.removeEntry(POOL_FOLDER, { recursive: true }), undefined);
  }
  await checkPoolHeaders();
  // By default, a pool that fails to start deletes its folder.
  const options = { directory: POOL_FOLDER, preserveOnInitFailure: true };
  skipPoolProbe();
  const pool = await sqlite.installOpfsSAHPoolVfs(options);
  return new pool.OpfsSAHPoolDb(NAME);
}

let own: ReturnType<typeof openPool> | undefined;
let others: Promise<ReturnType<typeof blobDatabases>> | undefined;

/** The app's own database, unless the request names a file. */
async function databaseFor(request: SqlRequest | FileRequest) {
  if (!("file" in request)) return (own ??= openPool(request.isErasing));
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
