/** Lets the browser's SQL worker read a stored file where it lies, a page at a time. */
import type { Database, Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import { LRUCache } from "lru-cache";

import { SHARE_BYTES } from "@/bytes/cache";
import type { FileRequest } from "@/platform/sqlFileQueue";
import { MAX_OPEN_FILES, WORKER_OPENING_SQL } from "@/platform/sqlFileTypes";

declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

const VFS = "blob";
/** Each read is a trip to another process, and a tile's pages mostly lie together. */
const BLOCK_BYTES = 65536;
const MAX_BLOCKS = SHARE_BYTES.fileBlocks / BLOCK_BYTES;

export function blobDatabases(sqlite: Sqlite3Static): (file: FileRequest["file"]) => Database {
  const { capi, wasm } = sqlite;
  const reader = new FileReaderSync();
  const files = new Map<number, FileRequest["file"]>();
  const blocks = new LRUCache<string, Uint8Array>({ max: MAX_BLOCKS });
  let opening: FileRequest["file"];
  const blobOf = (handle: number) => files.get(handle)?.origin as Blob;

  function blockAt(handle: number, start: number): Uint8Array {
    const key = `${files.get(handle)?.key} ${start}`;
    let block = blocks.get(key);
    if (block) return block;
    const part = blobOf(handle).slice(start, start + BLOCK_BYTES);
    blocks.set(key, (block = new Uint8Array(reader.readAsArrayBuffer(part))));
    return block;
  }

  const io = Object.assign(new capi.sqlite3_io_methods(), { $iVersion: 1 });
  const ioMethods = {
    xClose: (handle: number) => (files.delete(handle), 0),
    // A page is at most one block, and never lies across two.
    xRead(handle: number, target: number, length: number, offset: bigint) {
      const within = Number(offset) % BLOCK_BYTES;
      try {
        const bytes = blockAt(handle, Number(offset) - within).subarray(within, within + length);
        wasm
          .heap8u()
          .fill(0, target, target + length)
          .set(bytes, target);
        return bytes.length < length ? capi.SQLITE_IOERR_SHORT_READ : 0;
      } catch {
        return capi.SQLITE_IOERR_READ;
      }
    },
    xFileSize: (handle: number, out: number) => (wasm.poke64(out, BigInt(blobOf(handle).size)), 0),
    xLock: () => 0,
    xUnlock: () => 0,
    xFileControl: () => capi.SQLITE_NOTFOUND,
    // So SQLite looks for no lock, journal or write-ahead log.
    xDeviceCharacteristics: () => capi.SQLITE_IOCAP_IMMUTABLE,
  };

  const vfs = Object.assign(new capi.sqlite3_vfs(), {
    $iVersion: 1,
    $szOsFile: new capi.sqlite3_file().structInfo.sizeof,
    $mxPathname: 64,
  });
  const vfsMethods = {
    xOpen(_vfs: number, _name: number, handle: number, flags: number, outFlags: number) {
      if (!(flags & capi.SQLITE_OPEN_MAIN_DB)) return capi.SQLITE_CANTOPEN;
      files.set(handle, opening);
      wasm.pokePtr(handle, io.pointer);
      if (outFlags) wasm.poke32(outFlags, flags);
      return 0;
    },
    xAccess: (_vfs: number, _name: number, _flags: number, out: number) => (wasm.poke32(out, 0), 0),
    xFullPathname: (_vfs: number, name: number, most: number, out: number) => (
      wasm.cstrncpy(out, name, most),
      0
    ),
    xCurrentTime: () => capi.SQLITE_ERROR,
  };
  // The package's types do not describe methods that are written in JavaScript.
  sqlite.vfs.installVfs({
    io: { struct: io, methods: ioMethods },
    vfs: { struct: vfs, methods: vfsMethods, name: VFS },
  } as never);

  const open = new LRUCache<number, Database>({
    max: MAX_OPEN_FILES,
    dispose: (database) => database.close(),
  });
  return (file) => {
    let database = open.get(file.key);
    if (database) return database;
    opening = file;
    open.set(file.key, (database = new sqlite.oo1.DB(`file${file.key}`, "r", VFS)));
    return database.exec(WORKER_OPENING_SQL);
  };
}
