import { useSnapshot } from "valtio";

import { chartLibrary, visibleCharts } from "@/charts/library/store";
import { chartCaution } from "@/charts/quilt/caution";
import { quiltState } from "@/charts/quilt/feed";
import { useProjection } from "@/map/hooks/useProjection";
import { Notice } from "@/ui/Notice";

/** More than this would hide the chart. */
const PROBLEMS_SHOWN = 2;

export function QuiltNotices() {
  "use no memo"; // The library's charts are kept outside its proxy.
  const { problems } = useSnapshot(quiltState);
  const { revision } = useSnapshot(chartLibrary);
  const projection = useProjection();
  const centre = projection.toLatLon(projection.size.width / 2, projection.size.height / 2);
  const caution = chartCaution(visibleCharts(), centre, projection.scaleDenominator);
  return (
    <>
      {problems.slice(0, PROBLEMS_SHOWN).map((problem) => (
        <Notice key={problem} tone="danger" text={problem} />
      ))}
      {caution && <Notice key={revision} tone="warning" text={caution} />}
    </>
  );
}
