import { useSnapshot } from "valtio";

import { measureFrom, measureFromBoat } from "@/charts/ruler/store";
import type { GeoPoint } from "@/geo/position";
import { boatData } from "@/position/store";
import { closeSheets } from "@/ui/closeSheets";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

export function RulerActions({ at }: { at: GeoPoint }) {
  const hasBoat = useSnapshot(boatData).lastFix !== null;
  const start = (lay: (at: GeoPoint) => void) => {
    lay(at);
    closeSheets();
  };
  return (
    <Section>
      <Row icon="ruler" title="Measure from here" onPress={() => start(measureFrom)} />
      {hasBoat && (
        <Row icon="boat" title="Measure from the boat" onPress={() => start(measureFromBoat)} />
      )}
    </Section>
  );
}
