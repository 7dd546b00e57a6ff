import { useCallback, useEffect, useState } from "react";
import { useSnapshot } from "valtio";

import type { GeoPoint } from "@/geo/position";
import { useChartTaps } from "@/map/hooks/useChartFocus";
import { useFormat } from "@/settings/hooks/useFormat";
import { EndByBearings } from "@/startline/components/EndByBearings";
import { EndFromWaypoint } from "@/startline/components/EndFromWaypoint";
import { EndNudge } from "@/startline/components/EndNudge";
import { LineNotices } from "@/startline/components/LineNotices";
import { PingButtons } from "@/startline/components/PingButtons";
import { END_LABELS } from "@/startline/endWords";
import {
  clearLine,
  END_NAMES,
  END_TITLES,
  type EndName,
  placeEnd,
  startLine,
  swapEnds,
} from "@/startline/line";
import { showLineOnChart } from "@/startline/onChart";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Segments } from "@/ui/Segments";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

const ENDS = END_NAMES.map((value) => ({ value, label: END_LABELS[value] }));
const WAYS = [
  { value: "chart", label: "Chart" },
  { value: "waypoint", label: "Waypoint" },
  { value: "nudge", label: "Nudge" },
  { value: "bearings", label: "Bearings" },
] as const;

export function LineSheet() {
  const format = useFormat();
  const line = useSnapshot(startLine);
  const [name, setName] = useState<EndName>("pin");
  // With a line already set, a stray tap on the chart must not move it.
  const [way, setWay] = useState<(typeof WAYS)[number]["value"]>(
    line.pin && line.committeeBoat ? "nudge" : "chart",
  );
  useEffect(showLineOnChart, []);
  useChartTaps(
    useCallback(
      (at: GeoPoint) => {
        if (way !== "chart") return;
        placeEnd(name, at);
        if (name === "pin" && !startLine.committeeBoat) setName("committeeBoat");
      },
      [name, way],
    ),
  );

  const end = line[name];
  const empty = !line.pin && !line.committeeBoat;
  return (
    <Sheet title={line.practice ? "Practice line" : "Line ends"} parent="/startline">
      <LineNotices />
      <Section padded footer={end ? `${END_LABELS[name]} at ${format.position(end)}` : undefined}>
        <Segments title="End to set" options={ENDS} value={name} onChange={setName} />
        <Segments title="Way to set it" options={WAYS} value={way} onChange={setWay} />
        {way === "chart" && (
          <Text variant="caption" tone="secondary">
            Tap the chart to place the {END_TITLES[name]}, or drag either end.
          </Text>
        )}
      </Section>
      {way === "waypoint" && <EndFromWaypoint name={name} />}
      {way === "nudge" && <EndNudge name={name} />}
      {way === "bearings" && <EndByBearings key={name} name={name} />}
      <PingButtons />
      <Section footer="Facing the course, the pin is on the left and the committee boat on the right.">
        <Row icon="chart" title="Show on the chart" disabled={empty} onPress={showLineOnChart} />
        <Row icon="reverse" title="Swap the ends" disabled={empty} onPress={swapEnds} />
        <Row icon="delete" title="Clear the line" disabled={empty} onPress={clearLine} />
      </Section>
    </Sheet>
  );
}
