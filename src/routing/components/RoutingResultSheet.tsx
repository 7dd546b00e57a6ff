import { Redirect } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { bboxOfTrack } from "@/geo/bbox";
import { showArea } from "@/map/store";
import { SaveRouteButton } from "@/routes/components/SaveRouteButton";
import type { RoutingAnswer } from "@/routing/answer";
import { EtaTable } from "@/routing/components/EtaTable";
import { cornersOf } from "@/routing/corners";
import { distancesToGoM } from "@/routing/etaTable";
import { describeLimits } from "@/routing/limits";
import { clearRouting, noteSavedRoute, routingChoice, routingRun } from "@/routing/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Stat } from "@/ui/Stat";
import { CorridorRow } from "@/weather/greatCircle/ask/components/CorridorRow";
import { CorridorWarningBanner } from "@/weather/greatCircle/passage/components/CorridorWarningBanner";

export function RoutingResultSheet() {
  const { answer, restored } = useSnapshot(routingRun);
  if (answer) return <Result answer={answer as RoutingAnswer} />;
  return restored ? <Redirect href="/routing" /> : null;
}

function Result({ answer }: { answer: RoutingAnswer }) {
  const format = useFormat();
  const { points, etaMs, reason } = answer;
  const { to } = useSnapshot(routingChoice);
  useEffect(() => showArea(bboxOfTrack(points)), [points]);

  const sailedMs = points[points.length - 1].timeMs - points[0].timeMs;
  const kind = `${answer.isSample ? "Sample routing" : "Routing"}${etaMs === null ? " (stops short)" : ""}`;
  const name = `${kind}, ${format.dateTime(points[0].timeMs)}`;
  const limits = describeLimits(answer.limits, format);
  const current =
    answer.currentFrom.length > 0
      ? `Current from ${answer.currentFrom.join(", ")}${answer.currentInPart ? ", on part of the route" : ""}. `
      : "No current. ";
  const basis =
    `${answer.polarName}, in ${answer.fileNames.join(", ")}. ` +
    current +
    (limits && `Limits: ${limits}. `) +
    `Kept off ${answer.avoided.join(" and ")}. Not checked for depths or rocks.`;
  return (
    <Sheet
      title={etaMs === null ? "Route stops short" : "Route"}
      parent="/routing"
      footer={<SaveRouteButton name={name} points={cornersOf(points)} onSaved={noteSavedRoute} />}
    >
      {reason && <Banner tone="warning" message={reason} />}
      {answer.warnings.map((message) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
      {answer.warning && <CorridorWarningBanner warning={answer.warning} />}
      <Section padded footer={basis}>
        {etaMs !== null && (
          <Stat label={answer.isSample ? "ETA (Sample)" : "ETA"} value={format.dateTime(etaMs)} />
        )}
        <View style={styles.figures}>
          <Stat label="Time" value={format.duration(sailedMs)} />
          <Stat label="Sailed" value={format.distance(distancesToGoM(points)[0])} />
          <Stat
            label="Most wind"
            value={format.windSpeed(Math.max(...points.map(({ leg }) => leg?.twsKn ?? 0)), 0)}
          />
        </View>
      </Section>
      <EtaTable points={points} />
      <Section>
        <CorridorRow along={etaMs === null && to ? [...points, to] : points} />
      </Section>
      <Button title="Clear routing" variant="secondary" onPress={clearRouting} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 8 },
});
