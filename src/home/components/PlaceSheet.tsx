import { Redirect, router } from "expo-router";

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
  useChartTaps(moveTo);
  if (!at) return <Redirect href="/" />;
  return (
    <Sheet title={format.position(at)} detent="small">
      <WeatherAtPlace at={at} />
      <PlaceActions at={at} />
    </Sheet>
  );
}
