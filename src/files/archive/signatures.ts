import { isBzip2 } from "@/files/archive/bzip2/stream";

export const isGzip = (head: Uint8Array) => head[0] === 0x1f && head[1] === 0x8b && head[2] === 8;

export const isZip = (head: Uint8Array) =>
  head[0] === 0x50 &&
  head[1] === 0x4b &&
  (head[2] === 3 || head[2] === 5) &&
  head[3] === head[2] + 1;

export const isArchive = (head: Uint8Array) => isZip(head) || isGzip(head) || isBzip2(head);
