import { Redirect, router } from "expo-router";

import { ChartAtPlace } from "@/charts/components/pick/ChartAtPlace";
import { useChartAnswer } from "@/charts/components/pick/useChartAnswer";
import { isOnMark } from "@/charts/pick/ask";
import { toLinkParam } from "@/geo/link";
import type { GeoPoint } from "@/geo/position";
import { PlaceActions } from "@/home/components/PlaceActions";
import { useLinkedPlace } from "@/map/hooks/useLinkedPlace";
import { useChartTaps } from "@/map/hooks/useChartFocus";
import { useFormat } from "@/settings/hooks/useFormat";
import { Sheet } from "@/ui/Sheet";
import { WeatherAtPlace } from "@/weather/components/WeatherAtPlace";

const moveTo = (at: GeoPoint) => router.setParams({ at: toLinkParam(at) });

/** What is at a tapped place. */
export function PlaceSheet() {
  const format = useFormat();
  const at = useLinkedPlace();
  const answer = useChartAnswer(at);
  useChartTaps(moveTo);
  if (!at) return <Redirect href="/" />;
  const charted = <ChartAtPlace at={at} {...answer} />;
  const isChartFirst = isOnMark(answer.value);
  return (
    <Sheet title={format.position(at)} detent="small">
      {isChartFirst && charted}
      <WeatherAtPlace at={at} />
      {!isChartFirst && charted}
      <PlaceActions at={at} />
    </Sheet>
  );
}
