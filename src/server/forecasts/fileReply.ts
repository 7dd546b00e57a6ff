import parseRange from "range-parser";

import { FORECAST_HEADERS, requestForecast } from "@/api/forecasts";
import { Refusal } from "@/server/core/refusal";
import type { CutFile } from "@/server/forecasts/cutFiles";

/** The file, or the one range of it that was asked for. Other kinds of range get the whole. */
export function fileReply(file: CutFile, run: string, asked: Headers): Response {
  const etag = `"${file.sha256}"`;
  const headers = new Headers({
    "Accept-Ranges": "bytes",
    ETag: etag,
    [FORECAST_HEADERS.length]: String(file.length),
    [FORECAST_HEADERS.sha256]: file.sha256,
    [FORECAST_HEADERS.run]: run,
  });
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
  headers.set("Content-Type", requestForecast.reply);
  headers.set("Content-Length", String(end + 1 - start));
  return new Response(streamOf(file.messages, start, end + 1), {
    status: range ? 206 : 200,
    headers,
  });
}

function streamOf(messages: Uint8Array[], from: number, to: number): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      let at = 0;
      for (const message of messages) {
        const part = message.subarray(Math.max(0, from - at), Math.max(0, to - at));
        if (part.length > 0) controller.enqueue(part);
        at += message.length;
      }
      controller.close();
    },
  });
}
