import type { ByteSource } from "@/bytes/source";
import type { OutsideFile } from "@/platform/types";

/** A read is a trip to another process, which costs as much for a zip's 30-byte header as for this. */
const READ_AHEAD_BYTES = 64 * 1024;
/** One for all files, since a folder may have thousands open. */
let kept: { blob: Blob; at: number; bytes: Uint8Array } | undefined;

export function blobSource(blob: Blob): ByteSource {
  const bytesAt = async (offset: number, length: number) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  return {
    size: blob.size,
    origin: blob,
    async read(offset, length) {
      if (length >= READ_AHEAD_BYTES) return bytesAt(offset, length);
      if (kept?.blob !== blob || offset < kept.at || offset + length > kept.at + READ_AHEAD_BYTES) {
        kept = { blob, at: offset, bytes: await bytesAt(offset, READ_AHEAD_BYTES) };
      }
      return kept.bytes.slice(offset - kept.at, offset - kept.at + length);
    },
  };
}

export function outsideFile(file: File): OutsideFile {
  return { name: file.webkitRelativePath || file.name, source: blobSource(file) };
}

export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split("/").filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

export function folderAndName(path: string): [folder: string, name: string] {
  const nameAt = path.lastIndexOf("/") + 1;
  return [path.slice(0, nameAt), path.slice(nameAt)];
}

export async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = folderAndName(path);
  return (await folderAt(folder, create)).getFileHandle(name, { create });
}

export async function blobAt(path: string): Promise<Blob> {
  return (await handleAt(path)).getFile();
}

export async function namesIn(path: string): Promise<string[]> {
  const names: string[] = [];
  const folder = (await folderAt(path)) as unknown as { keys(): AsyncIterable<string> };
  for await (const name of folder.keys()) names.push(name);
  return names;
}

export async function unlessMissing<T>(work: Promise<T>, otherwise: T): Promise<T> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof DOMException && error.name === "NotFoundError") return otherwise;
    throw error;
  }
}
