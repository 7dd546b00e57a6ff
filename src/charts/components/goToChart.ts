import type { Bbox } from "@/geo/bbox";
import { showArea } from "@/map/store";
import { closeSheets } from "@/ui/closeSheets";
import { sheetCover } from "@/ui/sheetCover";
import { subscribeKey } from "valtio/vanilla/utils";

/** A side panel leaves the chart in sight. A bottom sheet goes first, so that the fit has the whole screen. */
export function goToChart(box: Bbox): void {
  if (sheetCover.bottom === 0) return showArea(box);
  const stop = subscribeKey(sheetCover, "bottom", (covered) => {
    if (covered > 0) return;
    stop();
    showArea(box);
  });
  closeSheets();
}
