import { FORECAST_HEADERS } from "@/api/forecasts";
import { rangeReply } from "@/server/core/ranges";
import type { CutFile } from "@/server/forecasts/cutFiles";

export function fileReply(file: CutFile, type: string, run: string, asked: Headers): Response {
  const read = (start: number, end: number) => streamOf(file.parts, start, end);
  return rangeReply({ ...file, read }, asked, {
    "Content-Type": type,
    [FORECAST_HEADERS.length]: String(file.length),
    [FORECAST_HEADERS.sha256]: file.sha256,
    [FORECAST_HEADERS.run]: run,
  });
}

function streamOf(parts: Uint8Array[], from: number, to: number): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      let at = 0;
      for (const whole of parts) {
        const part = whole.subarray(Math.max(0, from - at), Math.max(0, to - at));
        if (part.length > 0) controller.enqueue(part);
        at += whole.length;
      }
      controller.close();
    },
  });
}
