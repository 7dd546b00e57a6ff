import { useState } from "react";
import { useSnapshot } from "valtio";

import type { GeoPoint } from "@/geo/position";
import { useChartTaps } from "@/map/hooks/useChartFocus";
import { keepInSight } from "@/map/store";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { IconButton } from "@/ui/IconButton";
import { NumberField } from "@/ui/NumberField";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import {
  changeDraft,
  corridorDraft,
  HALF_WIDTH_NM,
  spliceVia,
} from "@/weather/greatCircle/ask/draft";
import { placeFor, trackAhead } from "@/weather/greatCircle/ask/track";

/** More points than this fold away, so that a routing's do not bury the rest of the form. */
const MOST_LISTED = 4;

const addPoint = (at: GeoPoint) => spliceVia(placeFor(corridorDraft.via, at), 0, at);

function startAtBoat(): void {
  const { fix } = boatData;
  const { via } = corridorDraft;
  if (!fix) return;
  if (via.length < 2) spliceVia(0, 0, fix);
  else changeDraft({ via: trackAhead(via, fix, fix.cogDeg) });
  keepInSight(fix);
}

export function TrackSection() {
  const format = useFormat();
  const { via, halfWidthNm } = useSnapshot(corridorDraft);
  const [unfolded, setUnfolded] = useState(false);
  useChartTaps(addPoint);
  const isFolded = via.length > MOST_LISTED && !unfolded;
  return (
    <Section footer="Tap the chart to add a point, and drag a point to move it.">
      <BoatRow />
      {isFolded ? (
        <Row title={`Show all ${via.length} points`} onPress={() => setUnfolded(true)} />
      ) : (
        via.map((at, index) => (
          <Row key={index} title={`${index + 1}. ${format.position(at)}`}>
            <IconButton
              icon="close"
              label={`Remove point ${index + 1}`}
              onPress={() => spliceVia(index, 1)}
            />
          </Row>
        ))
      )}
      {via.length > 2 && (
        <Row title="Clear points" tone="accent" onPress={() => changeDraft({ via: [] })} />
      )}
      <NumberField
        label="Width either side (nm)"
        {...HALF_WIDTH_NM}
        value={halfWidthNm ?? undefined}
        onChange={(nm) => changeDraft({ halfWidthNm: nm ?? null })}
      />
    </Section>
  );
}

/** Apart, so that each fix redraws this row alone. */
function BoatRow() {
  const boat = useSnapshot(boatData);
  const hasFix = boat.fix !== null && !boat.simulated;
  return (
    <Row
      icon="boat"
      title="Start at the boat"
      subtitle={hasFix ? undefined : "No position"}
      disabled={!hasFix}
      onPress={startAtBoat}
    />
  );
}
