import { useSnapshot } from "valtio";

import { chartLibrary, visibleCharts } from "@/charts/library/store";
import { chartCaution } from "@/charts/quilt/caution";
import { chartLegend, creditsOf, soundingWords } from "@/charts/quilt/facts";
import { quiltState } from "@/charts/quilt/feed";
import { chartsInView, lineupOf } from "@/charts/quilt/lineup";
import { chartsAt } from "@/charts/quilt/order";
import { chartChoice } from "@/charts/style";
import { dotted } from "@/charts/summary";
import { usePlaceInSight, useProjection } from "@/map/hooks/useProjection";
import { tileZoomOf } from "@/map/tiles";
import { Notice } from "@/ui/Notice";

/** More than this would hide the chart. */
const PROBLEMS_SHOWN = 2;
const CREDIT_LETTERS = 80;

export function QuiltNotices({ onOpen }: { onOpen: () => void }) {
  "use no memo"; // The library's charts are kept outside its proxy.
  const { problems } = useSnapshot(quiltState);
  const { revision } = useSnapshot(chartLibrary);
  const projection = useProjection();
  const centre = usePlaceInSight();
  const { pinnedId, margins, prefer } = useSnapshot(chartChoice);
  const charts = visibleCharts();
  const scale = projection.scaleDenominator;
  const caution = chartCaution(charts, centre, scale);
  const [top] = chartsAt(charts, centre, scale, { pinnedId, margins, prefer });
  const inView = chartsInView(lineupOf(charts, tileZoomOf(projection)), { projection }, margins);
  // A raster beside the centre has soundings on the screen too.
  const units = new Set(inView.map(soundingWords).filter(Boolean));
  const isMixed = units.size > (top && soundingWords(top) ? 1 : 0);
  const legend = dotted(
    top && chartLegend(top),
    isMixed && "Charts in view may differ in depth units",
  );
  const credits = creditsOf(inView);
  const pinned = charts.find(({ id }) => id === pinnedId);
  return (
    <>
      {problems.slice(0, PROBLEMS_SHOWN).map((problem) => (
        <Notice key={problem} tone="danger" text={problem} />
      ))}
      {caution && <Notice key={revision} tone="warning" text={caution} />}
      {pinned && <Notice tone="warning" text={`Pinned to ${pinned.name}`} onPress={onOpen} />}
      {!!legend && (
        <Notice
          tone={top?.warnings.length ? "warning" : "info"}
          stays={!!top?.warnings.length}
          text={legend}
          onPress={onOpen}
        />
      )}
      {!!credits && (
        <Notice
          text={credits.length > CREDIT_LETTERS ? `${credits.slice(0, CREDIT_LETTERS)}…` : credits}
          onPress={onOpen}
        />
      )}
    </>
  );
}
