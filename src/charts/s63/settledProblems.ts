import { subscribeKey } from "valtio/vanilla/utils";

import { chartLibrary, chartsOf } from "@/charts/library/store";
import { type SseCode, sseLabel } from "@/charts/s63/scheme/sse";
import { dismissProblem, importQueue } from "@/files/imports";

/** Takes down an import's banner, such as "Permit required", once no chart has its codes. */
export function dismissSettledProblems(): void {
  const labelsInLibrary = () => {
    const codes = chartLibrary.sets.flatMap(({ id }) =>
      chartsOf(id).flatMap(({ sse }) => sse ?? []),
    );
    return new Set([...new Set(codes as SseCode[])].map(sseLabel));
  };
  let before = labelsInLibrary();
  const review = () => {
    const now = labelsInLibrary();
    for (const { id, message } of importQueue.problems) {
      const labels = message.match(/SSE \d\d/g);
      if (labels?.every((label) => before.has(label) && !now.has(label))) dismissProblem(id);
    }
    before = now;
  };
  subscribeKey(chartLibrary, "revision", review, true);
}
