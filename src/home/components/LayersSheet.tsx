import { useSnapshot } from "valtio";

import { ChartLayerChoices } from "@/charts/components/ChartLayerChoices";
import { RouteLayerChoices } from "@/routes/components/RouteLayerChoices";
import { changeRoutingChoice, routingChoice } from "@/routing/store";
import { TideLayerChoices } from "@/tides/components/TideLayerChoices";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";
import { WeatherLayerChoices } from "@/weather/components/WeatherLayerChoices";

export function LayersSheet() {
  const { showIsochrones } = useSnapshot(routingChoice);
  return (
    <Sheet title="Layers">
      <WeatherLayerChoices />
      <ChartLayerChoices />
      <TideLayerChoices />
      <RouteLayerChoices />
      <Section title="Routing">
        <SwitchRow
          title="Isochrones"
          value={showIsochrones}
          onChange={(on) => changeRoutingChoice({ showIsochrones: on })}
        />
      </Section>
    </Sheet>
  );
}
