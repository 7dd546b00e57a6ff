import { type ByteSource, viewOf } from "@/bytes/source";
import { checkEntryCount, checkListedCount, marksProtectedSet } from "@/files/archive/limits";
import { findBytes } from "@/files/archive/stream";
import { awaited, type Job } from "@/jobs/job";
import { hasAny } from "@/jobs/lists";

export const LOCAL_HEADER = 0x04034b50;
const CENTRAL_HEADER = 0x02014b50;
const DIRECTORY_END = 0x06054b50;
const ZIP64_END = 0x06064b50;
const ZIP64_LOCATOR = 0x07064b50;
const DESCRIPTOR = [0x50, 0x4b, 0x07, 0x08];
const IN_ZIP64 = 0xffffffff;
const SIZES_FOLLOW = 8;
/** Holds any one header, with its name, extra field and comment. */
const HEADER_BYTES = 46 + 3 * 0xffff;
const BLOCK_BYTES = 1 << 20;
const utf8 = new TextDecoder();

export interface ZipEntry {
  name: string;
  flags: number;
  method: number;
  headerAt: number;
  packedBytes: number;
  /** Both are unknown for the last entry of a zip that was written as a stream and cut off. */
  size?: number;
  crc?: number;
}

const uint64 = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

export function* listZip(
  source: ByteSource,
): Job<{ entries: ZipEntry[]; cutOff: boolean; isProtected: boolean }> {
  const directory = yield* findDirectory(source);
  const listed = directory && (yield* readDirectory(source, directory.start, directory.end));
  const entries = listed ?? (yield* walk(source));
  const isProtected = yield* hasAny(entries, marksProtectedSet);
  if (!isProtected) checkEntryCount(Math.max(entries.length, directory?.count ?? 0));
  return { entries, cutOff: !listed, isProtected };
}

/** Where an entry's data starts, or nothing if no local header stands at that place. */
export function* dataStart(source: ByteSource, headerAt: number): Job<number | undefined> {
  if (headerAt + 30 > source.size) return undefined;
  const view = viewOf(yield* awaited(source.read(headerAt, 30)));
  if (view.getUint32(0, true) !== LOCAL_HEADER) return undefined;
  return headerAt + 30 + view.getUint16(26, true) + view.getUint16(28, true);
}

function* findDirectory(
  source: ByteSource,
): Job<{ start: number; end: number; count: number } | undefined> {
  const tailAt = Math.max(0, source.size - (0xffff + 22 + 76));
  const tail = viewOf(yield* awaited(source.read(tailAt, source.size - tailAt)));
  for (let at = tail.byteLength - 22; at >= 0; at--) {
    if (tail.getUint32(at, true) !== DIRECTORY_END) continue;
    let [end, count] = [tailAt + at, tail.getUint16(at + 10, true)];
    let [length, start] = [tail.getUint32(at + 12, true), tail.getUint32(at + 16, true)];
    if (at >= 20 && tail.getUint32(at - 20, true) === ZIP64_LOCATOR) {
      end = uint64(tail, at - 12);
      if (end + 56 > source.size) continue;
      const record = viewOf(yield* awaited(source.read(end, 56)));
      if (record.getUint32(0, true) !== ZIP64_END) continue;
      [count, length, start] = [uint64(record, 32), uint64(record, 40), uint64(record, 48)];
    }
    // A zip stored inside this one has an end record too, but its offsets do not fit.
    if (start + length !== end) continue;
    checkListedCount(count);
    return { start, end, count };
  }
  return undefined;
}

function* readDirectory(
  source: ByteSource,
  start: number,
  end: number,
): Job<ZipEntry[] | undefined> {
  const entries: ZipEntry[] = [];
  let block: Uint8Array = new Uint8Array(0);
  let [view, blockAt] = [viewOf(block), start];
  for (let at = start; at < end;) {
    if (blockAt + block.length < Math.min(at + HEADER_BYTES, end)) {
      block = yield* awaited(source.read(at, BLOCK_BYTES));
      [view, blockAt] = [viewOf(block), at];
    }
    const i = at - blockAt;
    if (i + 46 > block.length || view.getUint32(i, true) !== CENTRAL_HEADER) return undefined;
    const entry = parseHeader(block, view, i + 8, i + 46, view.getUint32(i + 42, true));
    checkListedCount(entries.push(entry));
    at +=
      46 +
      view.getUint16(i + 28, true) +
      view.getUint16(i + 30, true) +
      view.getUint16(i + 32, true);
    if (entries.length % 128 === 0) yield;
  }
  return entries;
}

/** Local and central headers share their fields, from the flags to the extra field's length. */
function parseHeader(
  bytes: Uint8Array,
  view: DataView,
  flagsAt: number,
  nameAt: number,
  headerAt: number,
): ZipEntry {
  const extraAt = nameAt + view.getUint16(flagsAt + 20, true);
  const extraEnd = Math.min(bytes.length, extraAt + view.getUint16(flagsAt + 22, true));
  const entry = {
    name: utf8.decode(bytes.subarray(nameAt, extraAt)).replace(/\\/g, "/"),
    flags: view.getUint16(flagsAt, true),
    method: view.getUint16(flagsAt + 2, true),
    crc: view.getInt32(flagsAt + 8, true),
    packedBytes: view.getUint32(flagsAt + 12, true),
    size: view.getUint32(flagsAt + 16, true),
    headerAt,
  };
  for (let at = extraAt; at + 4 <= extraEnd; at += 4 + view.getUint16(at + 2, true)) {
    if (view.getUint16(at, true) !== 1) continue;
    let valueAt = at + 4;
    for (const field of ["size", "packedBytes", "headerAt"] as const) {
      if (entry[field] !== IN_ZIP64 || valueAt + 8 > extraEnd) continue;
      entry[field] = uint64(view, valueAt);
      valueAt += 8;
    }
  }
  return entry;
}

/** The directory is at the end, so a cut-off zip has none: go from one local header to the next. */
function* walk(source: ByteSource): Job<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  for (let at = 0; ;) {
    const start = yield* dataStart(source, at);
    if (start === undefined || start > source.size) return entries;
    const header = yield* awaited(source.read(at, start - at));
    const entry = parseHeader(header, viewOf(header), 6, 30, at);
    checkListedCount(entries.push(entry));
    at =
      entry.flags & SIZES_FOLLOW
        ? yield* readDescriptor(source, start, entry)
        : start + entry.packedBytes;
  }
}

/** Fills in an entry from the record after its data, and gives the place of the next header. */
function* readDescriptor(source: ByteSource, start: number, entry: ZipEntry): Job<number> {
  for (let blockAt = start; blockAt < source.size; blockAt += BLOCK_BYTES) {
    const block = yield* awaited(source.read(blockAt, BLOCK_BYTES + 24));
    const view = viewOf(block);
    let at = findBytes(block, DESCRIPTOR);
    for (; at >= 0 && at + 16 <= block.length; at = findBytes(block, DESCRIPTOR, at + 1)) {
      const packedBytes = blockAt + at - start;
      if (view.getUint32(at + 8, true) !== packedBytes % 2 ** 32) continue;
      const next = blockAt + at + 16;
      const isWide =
        at + 24 <= block.length &&
        uint64(view, at + 8) === packedBytes &&
        ![LOCAL_HEADER, CENTRAL_HEADER].includes(view.getUint32(at + 16, true));
      const size = isWide ? uint64(view, at + 16) : view.getUint32(at + 12, true);
      Object.assign(entry, { packedBytes, size, crc: view.getInt32(at + 4, true) });
      return isWide ? next + 8 : next;
    }
  }
  Object.assign(entry, { packedBytes: source.size - start, size: undefined, crc: undefined });
  return source.size;
}
