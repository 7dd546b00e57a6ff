import { useCallback, useState } from "react";
import { useSnapshot } from "valtio";

import { bboxOfTrack } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";
import { useChartTaps } from "@/map/hooks/useChartFocus";
import { showArea } from "@/map/store";
import { boatData } from "@/position/store";
import { END_LABELS } from "@/routing/components/RoutingPins";
import { placeEnd, type RouteEnd, routingChoice } from "@/routing/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { useWeatherFiles } from "@/weather/hooks/useWeatherFiles";
import { isInService } from "@/weather/store";

/** Off Falmouth to off A Coruña, inside the sample forecast. */
const SAMPLE_PASSAGE = { from: { lat: 50.1, lon: -5.0 }, to: { lat: 43.43, lon: -8.38 } };

function placeSamplePassage(): void {
  placeEnd("from", SAMPLE_PASSAGE.from);
  placeEnd("to", SAMPLE_PASSAGE.to);
  showArea(bboxOfTrack([SAMPLE_PASSAGE.from, SAMPLE_PASSAGE.to]));
}

/** A tap on the chart places the end that was chosen here, or else the first one missing. */
export function RoutingEnds() {
  const format = useFormat();
  const ends = useSnapshot(routingChoice);
  const weather = useWeatherFiles().filter(isInService);
  const isSample = weather.length > 0 && weather.every((file) => file.isSample);
  const [chosen, setChosen] = useState<RouteEnd>();
  const placing = chosen ?? (!ends.from ? "from" : !ends.to ? "to" : undefined);
  const hasFix = !!useSnapshot(boatData).fix;
  const startAtBoat = () => {
    const { fix } = boatData;
    if (fix) placeEnd("from", { lat: fix.lat, lon: fix.lon });
    setChosen(undefined);
  };
  useChartTaps(
    useCallback(
      (at: GeoPoint) => {
        if (placing) placeEnd(placing, at);
        setChosen(undefined);
      },
      [placing],
    ),
  );

  return (
    <Section>
      {(["from", "to"] as const).map((end) => (
        <Row
          key={end}
          title={END_LABELS[end]}
          tone={end === placing ? "accent" : undefined}
          subtitle={end === placing ? "Tap the chart" : format.position(ends[end])}
          onPress={() => setChosen(end)}
        />
      ))}
      {hasFix && placing === "from" && (
        <Row icon="boat" title="Start at the boat" tone="accent" onPress={startAtBoat} />
      )}
      {isSample && !ends.to && (
        <Row title="Try a sample passage" tone="accent" onPress={placeSamplePassage} />
      )}
    </Section>
  );
}
