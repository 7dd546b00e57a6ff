import { useEffect } from "react";
import { useSnapshot } from "valtio";

import { anchorWatch } from "@/anchor/store";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import type { GeoPoint } from "@/geo/position";
import { useChartTaps, useMarkedPlace } from "@/map/hooks/useChartFocus";
import { useFormat } from "@/settings/hooks/useFormat";
import { SpeedFactorRow } from "@/simulation/components/SpeedFactorRow";
import {
  checkConnection,
  simulation,
  simulationChoice,
  USUAL_START,
  WATCH_IS_ARMED,
} from "@/simulation/store";
import { Banner } from "@/ui/Banner";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

const BOATS = GENERIC_POLARS.map(({ id, name }) => ({ value: id, label: name }));

function choose(change: Partial<typeof simulationChoice>): void {
  Object.assign(simulationChoice, change);
  simulation.problem = null;
}

const placeStart = (from: GeoPoint) => choose({ from });

export function VoyageSetup() {
  const { polarId, from, speedFactor } = useSnapshot(simulationChoice);
  const { state } = useSnapshot(anchorWatch);
  const format = useFormat();
  useChartTaps(placeStart);
  useMarkedPlace(from);
  useEffect(() => void checkConnection(), []);
  return (
    <>
      {state !== "off" && <Banner tone="warning" message={WATCH_IS_ARMED} />}
      <Section footer="The server sails one of its own boats through its own forecast. Your real position is ignored until you end the simulation.">
        <Row
          title="Start point"
          subtitle={from ? format.position(from) : `Tap the sea, or start ${USUAL_START.name}`}
        >
          {from && (
            <IconButton
              icon="close"
              label="Clear the start point"
              onPress={() => choose({ from: null })}
            />
          )}
        </Row>
        <ChoiceRow
          title="Boat"
          options={BOATS}
          value={polarId}
          onChange={(id) => choose({ polarId: id })}
        />
        <SpeedFactorRow value={speedFactor} onChange={(next) => choose({ speedFactor: next })} />
      </Section>
    </>
  );
}
