import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import type { ChartInfo } from "@/charts/chart";
import { ChartFacts } from "@/charts/components/ChartFacts";
import { useChartsOf } from "@/charts/hooks/useChartsOf";
import { factLines } from "@/charts/quilt/facts";
import { chartsAt, chartsCovering } from "@/charts/quilt/order";
import { overlaysAt } from "@/charts/quilt/overlays";
import { chartChoice } from "@/charts/style";
import { dotted, scaleWords } from "@/charts/summary";
import { usePlaceInSight, useProjection } from "@/map/hooks/useProjection";
import { centreOn } from "@/map/store";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { spacing } from "@/ui/theme";

/** The charts at the centre of the view, what each says of itself, and a pin for each. */
export function ChartsHereSheet() {
  const charts = useChartsOf();
  const choice = useSnapshot(chartChoice);
  const projection = useProjection();
  const centre = usePlaceInSight();
  // The place whose notice was tapped stays the one meant, as the sheet takes part of the chart.
  const [opening] = useState(projection.size.width > 0 && centre);
  useEffect(() => void (opening && centreOn(opening)), [opening]);
  const scale = projection.scaleDenominator;
  const [top] = chartsAt(charts, centre, scale, choice);
  const here = chartsCovering(charts, centre, choice.margins).sort(
    (a, b) => (a.scale ?? 0) - (b.scale ?? 0),
  );
  const left = charts.filter((chart) => chart.id === choice.pinnedId && !here.includes(chart));
  const overlays = overlaysAt(charts, centre, scale);
  const rowOf = (chart: ChartInfo) => (
    <PinnableChart
      key={chart.id}
      chart={chart}
      isOnTop={chart === top}
      isPinned={chart.id === choice.pinnedId}
    />
  );
  return (
    <Sheet title="Charts here">
      {left.length > 0 && <Section title="Pinned elsewhere">{left.map(rowOf)}</Section>}
      {here.length > 0 && (
        <Section footer="A pinned chart stays on top at every zoom, even over a more detailed one.">
          {here.map(rowOf)}
        </Section>
      )}
      {overlays.length > 0 && <Section title="Overlays">{overlays.map(rowOf)}</Section>}
      {here.length + overlays.length === 0 && (
        <EmptyState
          icon="chart"
          title="No chart here"
          message="Move the view onto a chart, or import one in the chart library."
        />
      )}
    </Sheet>
  );
}

function PinnableChart({
  chart,
  isOnTop,
  isPinned,
}: {
  chart: ChartInfo;
  isOnTop: boolean;
  isPinned: boolean;
}) {
  const kind = chart.isRaster ? "Raster" : "Vector";
  const facts = [
    chart.title ?? "",
    dotted(isOnTop && "On top", kind, scaleWords([chart])),
    chart.date ?? "",
    ...factLines(chart),
  ];
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <ChartFacts name={chart.name} facts={facts} warning={chart.warnings.join("\n")} />
      </View>
      {!chart.isOverlay && (
        <Button
          title={isPinned ? "Unpin" : "Pin"}
          variant={isPinned ? "primary" : "secondary"}
          onPress={() => (chartChoice.pinnedId = isPinned ? null : chart.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  words: { flex: 1, gap: 1 },
});
