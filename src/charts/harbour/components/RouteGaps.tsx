import { router } from "expo-router";
import { useMemo, useState } from "react";

import { goToChart } from "@/charts/components/goToChart";
import { uncoveredPorts, uncoveredStretches } from "@/charts/harbour/coverage";
import { useChosenRoute } from "@/charts/harbour/hooks/useChosenRoute";
import { useHarbourMarks } from "@/charts/harbour/hooks/useHarbourMarks";
import { useChartsOf } from "@/charts/hooks/useChartsOf";
import { scaleWords } from "@/charts/summary";
import { bboxOfTrack } from "@/geo/bbox";
import { useFormat } from "@/settings/hooks/useFormat";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

/** The stretches and ports of a route that no chart aboard covers. */
export function RouteGaps({ firstRouteId }: { firstRouteId?: string }) {
  const [wanted, setWanted] = useState(firstRouteId);
  const { routeId, points, options } = useChosenRoute(wanted);
  const charts = useChartsOf();
  const format = useFormat();
  const stretches = useMemo(() => uncoveredStretches(points, charts), [points, charts]);
  const ports = useMemo(() => uncoveredPorts(points, charts), [points, charts]);
  useHarbourMarks({ gaps: useMemo(() => stretches.map((each) => each.points), [stretches]) });

  if (!routeId) {
    return (
      <Section title="For a route">
        <Row
          icon="route"
          title="Make a route"
          subtitle="To see where it has no chart aboard"
          chevron
          onPress={() => router.push("/routes")}
        />
      </Section>
    );
  }
  const find = () => router.push({ pathname: "/charts/harbours", params: { route: routeId } });
  return (
    <Section
      title="For a route"
      footer="Every chart in the library that is shown counts. The base map does not."
    >
      <ChoiceRow title="Route" options={options} value={routeId} onChange={setWanted} />
      {ports.map(({ end, best }) => (
        <Row
          key={end}
          icon="anchor"
          title={`No harbour chart at the ${end}`}
          subtitle={`${points.at(end === "start" ? 0 : -1)?.name}: ${best ? `only ${scaleWords([best]) || "a chart of unknown scale"}` : "nothing"} aboard`}
        />
      ))}
      {stretches.map(({ startM, lengthM, points: line }) => (
        <Row
          key={startM}
          icon="warning"
          title={`${format.distance(lengthM)} with no chart`}
          subtitle={
            startM > 0 ? `From ${format.distance(startM)} along the route` : "From the start"
          }
          chevron
          onPress={() => goToChart(bboxOfTrack(line))}
        />
      ))}
      {points.length > 1 && stretches.length + ports.length === 0 && (
        <Row icon="check" title="Charted from start to finish" />
      )}
      <Row title="Find charts along this route" tone="accent" chevron onPress={find} />
    </Section>
  );
}
