import { router } from "expo-router";

import { FeatureRow } from "@/account/components/FeatureRow";
import type { GeoPoint } from "@/geo/position";
import { viaText } from "@/weather/greatCircle/ask/track";

/** Leads to the request sheet, with a route's points if it is given them. */
export function CorridorRow({ along }: { along?: readonly GeoPoint[] }) {
  const open = () =>
    router.push({ pathname: "/weather/corridor", params: along && { via: viaText(along) } });
  return (
    <FeatureRow
      feature="greatCircle"
      icon="weather"
      title={along ? "Weather along this route" : "Great-circle file"}
      subtitle={along ? undefined : "Only the water that you will sail"}
      chevron
      onPress={open}
    />
  );
}
