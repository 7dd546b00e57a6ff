import { useSnapshot } from "valtio";

import { routeDisplay, showOnChart } from "@/routes/onChart";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";

export function RouteLayerChoices() {
  const { waypoints, routes } = useSnapshot(routeDisplay);
  return (
    <Section title="Waypoints and routes" footer="A route that you follow always shows.">
      <SwitchRow
        title="Waypoints"
        value={waypoints}
        onChange={(on) => showOnChart({ waypoints: on })}
      />
      <SwitchRow title="Routes" value={routes} onChange={(on) => showOnChart({ routes: on })} />
    </Section>
  );
}
