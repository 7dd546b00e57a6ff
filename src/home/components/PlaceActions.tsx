import { router } from "expo-router";

import { FeatureRow } from "@/account/components/FeatureRow";
import { AnchorAction } from "@/anchor/components/AnchorAction";
import { RulerActions } from "@/charts/ruler/components/RulerActions";
import type { GeoPoint } from "@/geo/position";
import { WaypointAction } from "@/routes/components/WaypointAction";
import { placeEnd, type RouteEnd } from "@/routing/store";
import { Section } from "@/ui/Section";

export function PlaceActions({ at }: { at: GeoPoint }) {
  const route = (end: RouteEnd) => {
    placeEnd(end, at);
    router.replace("/routing");
  };
  return (
    <>
      <Section>
        <WaypointAction at={at} />
        <FeatureRow
          feature="routing"
          icon="route"
          title="Route from here"
          onPress={() => route("from")}
        />
        <AnchorAction at={at} />
        <FeatureRow
          feature="routing"
          icon="flag"
          title="Route to here"
          onPress={() => route("to")}
        />
      </Section>
      <RulerActions at={at} />
    </>
  );
}
