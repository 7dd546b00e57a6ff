import { router } from "expo-router";

import type { GeoPoint } from "@/geo/position";
import { boatData } from "@/position/store";
import { placeEnd } from "@/routing/store";
import { WeatherDetailSheet } from "@/weather/components/WeatherDetailSheet";
import { passageEnds } from "@/weather/greatCircle/ask/track";

function planRoute(via?: readonly GeoPoint[]): void {
  if (via) {
    const { from, to } = passageEnds(via, boatData.simulated ? null : boatData.fix);
    placeEnd("from", from);
    placeEnd("to", to);
  }
  router.push("/routing");
}

export default function WeatherDetailRoute() {
  return <WeatherDetailSheet onPlanRoute={planRoute} />;
}
