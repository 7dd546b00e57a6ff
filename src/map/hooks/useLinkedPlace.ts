import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { fromLinkParam } from "@/geo/link";
import type { GeoPoint } from "@/geo/position";
import { useMarkedPlace } from "@/map/hooks/useChartFocus";

/** The place in this sheet's link, marked on the chart. Null if the link has none. */
export function useLinkedPlace(): GeoPoint | null {
  const { at } = useLocalSearchParams();
  const place = useMemo(() => fromLinkParam(at), [at]);
  useMarkedPlace(place);
  return place;
}
