import { FullTier } from "@/account/components/FullTier";
import { RouteSheet } from "@/routes/components/RouteSheet";
import { CorridorRow } from "@/weather/greatCircle/ask/components/CorridorRow";

export default function GatedRouteSheet() {
  return (
    <FullTier feature="routes">
      <RouteSheet WeatherRow={CorridorRow} />
    </FullTier>
  );
}
