import { router } from "expo-router";

import { AnchorAction } from "@/anchor/components/AnchorAction";
import type { GeoPoint } from "@/geo/position";
import { placeEnd, type RouteEnd } from "@/routing/store";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

export function PlaceActions({ at }: { at: GeoPoint }) {
  const route = (end: RouteEnd) => {
    placeEnd(end, at);
    router.replace("/routing");
  };
  return (
    <Section>
      <Row icon="route" title="Route from here" onPress={() => route("from")} />
      <Row icon="flag" title="Route to here" onPress={() => route("to")} />
      <AnchorAction at={at} />
    </Section>
  );
}
