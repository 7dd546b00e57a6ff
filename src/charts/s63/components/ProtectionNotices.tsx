import { useSnapshot } from "valtio";

import { useChartsOf } from "@/charts/hooks/useChartsOf";
import { identityHistory } from "@/charts/s63/identity";
import { clockCheck, s63Notices } from "@/charts/s63/notices";
import { type SseCode, sseLabel } from "@/charts/s63/scheme/sse";
import { bboxesMeet } from "@/geo/bbox";
import { useProjection } from "@/map/hooks/useProjection";
import { Notice } from "@/ui/Notice";
import { useNow } from "@/ui/useNow";
import { MINUTE_MS } from "@/units/measures";

/** The library has the full words, which would hide the chart. */
const BRIEFLY: Record<number, string> = {
  14: "This device's date disagrees with the GPS. Correct it",
  20: "Chart subscription ends within 30 days. Renew it",
  23: "A chart update is missing. Import the latest set",
  25: "Permit expired. Chart may be out of date: not for primary navigation",
  27: "Chart out of date. Not for primary navigation",
};

const FOR_RENEWAL: SseCode[] = [20, 25];

/** What S-63 demands while a chart is in view. None can be dismissed. */
export function ProtectionNotices({
  onOpen,
}: {
  onOpen(path: "/charts" | "/charts/permits"): void;
}) {
  "use no memo"; // s63Notices reads the clock check itself.
  const { disagrees } = useSnapshot(clockCheck);
  const { wasLost } = useSnapshot(identityHistory);
  const nowMs = useNow(MINUTE_MS);
  const view = useProjection().bbox;
  const inView = useChartsOf().filter(
    ({ protection, bbox }) => protection && bbox && bboxesMeet(bbox, view),
  );
  return (
    <>
      {wasLost && (
        <Notice
          tone="warning"
          text="This device needs new chart permits"
          onPress={() => onOpen("/charts/permits")}
        />
      )}
      {s63Notices(inView, nowMs).map(({ code, message }) => (
        <Notice
          key={`${code} ${disagrees}`}
          stays
          tone="warning"
          text={code in BRIEFLY ? `${sseLabel(code as SseCode)}: ${BRIEFLY[code]}` : message}
          onPress={() => onOpen(FOR_RENEWAL.includes(code) ? "/charts/permits" : "/charts")}
        />
      ))}
    </>
  );
}
