import { useSnapshot } from "valtio";

import { chartTime, showPresent } from "@/map/time";
import { tideMarks } from "@/tides/layer";
import { Notice } from "@/ui/Notice";
import { useNow } from "@/ui/useNow";
import { HOUR_MS, MINUTE_MS } from "@/units/measures";

/** An ended forecast takes the slider into the past by itself, and the tide readings go with it. */
export function PastTidesNotice() {
  const { onChart } = useSnapshot(tideMarks);
  const { timeMs, followsClock } = useSnapshot(chartTime);
  const nowMs = useNow(MINUTE_MS);
  if (!onChart || followsClock || nowMs - timeMs < HOUR_MS) return null;
  return (
    <Notice tone="warning" stays text="Past tides: tap for now" onPress={() => showPresent()} />
  );
}
