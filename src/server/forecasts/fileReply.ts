import { FORECAST_HEADERS, requestForecast } from "@/api/forecasts";
import { rangeReply } from "@/server/core/ranges";
import type { CutFile } from "@/server/forecasts/cutFiles";

export function fileReply(file: CutFile, run: string, asked: Headers): Response {
  const read = (start: number, end: number) => streamOf(file.messages, start, end);
  return rangeReply({ ...file, read }, asked, {
    "Content-Type": requestForecast.reply,
    [FORECAST_HEADERS.length]: String(file.length),
    [FORECAST_HEADERS.sha256]: file.sha256,
    [FORECAST_HEADERS.run]: run,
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
