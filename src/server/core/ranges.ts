import parseRange from "range-parser";

import { Refusal } from "@/server/core/refusal";

interface WholeFile {
  length: number;
  sha256: string;
  /** From `start` up to, but without, `end`. */
  read(start: number, end: number): ReadableStream<Uint8Array>;
}

/** The file, or the one range of it that was asked for. Other kinds of range get the whole. */
export function rangeReply(file: WholeFile, asked: Headers, own: Record<string, string>): Response {
  const etag = `"${file.sha256}"`;
  const headers = new Headers({ "Accept-Ranges": "bytes", ETag: etag, ...own });
  const isSameFile = (asked.get("If-Range") ?? etag) === etag;
  const header = (isSameFile && asked.get("Range")) || "";
  const ranges = header.startsWith("bytes=") ? parseRange(file.length, header) : -2;
  if (ranges === -1) {
    throw new Refusal(416, `range: The file has only ${file.length} bytes.`, "range", {
      "Content-Range": `bytes */${file.length}`,
    });
  }
  const range = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: file.length - 1 };
  if (range) headers.set("Content-Range", `bytes ${start}-${end}/${file.length}`);
  headers.set("Content-Length", String(end + 1 - start));
  return new Response(file.read(start, end + 1), { status: range ? 206 : 200, headers });
}
