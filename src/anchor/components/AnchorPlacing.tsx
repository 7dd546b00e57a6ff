import { useCallback, useState } from "react";
import { useSnapshot } from "valtio";

import { useBoatAtAnchor } from "@/anchor/hooks/useBoatAtAnchor";
import { RADIUS_M } from "@/anchor/rules";
import { anchorWatch, placeAnchor } from "@/anchor/store";
import { LengthField } from "@/boat/components/LengthField";
import type { GeoPoint } from "@/geo/position";
import { travel } from "@/geo/sphere";
import { useChartTaps } from "@/map/hooks/useChartFocus";
import { useFormat } from "@/settings/hooks/useFormat";
import { NumberField } from "@/ui/NumberField";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

export function AnchorPlacing() {
  const format = useFormat();
  const { anchor, state } = useSnapshot(anchorWatch);
  const { fix } = useBoatAtAnchor();
  const [measuring, setMeasuring] = useState(false);
  const [bearing, setBearing] = useState<number>();
  const [awayM, setAwayM] = useState<number | null>(null);
  const off = state === "off";
  // Once armed, a stray tap must not move the circle.
  useChartTaps(useCallback((at: GeoPoint) => void (off && placeAnchor(at)), [off]));

  const measured = fix && bearing !== undefined && awayM !== null;
  const hint = off
    ? "Or tap the chart. Drag the anchor to adjust it."
    : "Drag the anchor to adjust it.";
  return (
    <>
      <Section title={anchor ? `Anchor at ${format.position(anchor)}` : "Anchor"} footer={hint}>
        {off && (
          <Row
            icon="anchor"
            title="Drop at the boat"
            tone="accent"
            disabled={!fix}
            onPress={() => placeAnchor(fix)}
          />
        )}
        <Row
          icon="compass"
          title="By bearing and distance"
          tone="accent"
          aria-expanded={measuring}
          disabled={!fix}
          onPress={() => setMeasuring(!measuring)}
        />
        {off && anchor && (
          <Row icon="delete" title="Remove the anchor" onPress={() => placeAnchor(null)} />
        )}
      </Section>
      {measuring && (
        <Section title="From the boat to the anchor">
          <NumberField
            label="Bearing (° true)"
            min={0}
            max={360}
            value={bearing}
            onChange={setBearing}
          />
          <LengthField
            label="Distance"
            limitsM={[0, RADIUS_M.max]}
            metres={awayM}
            onChange={setAwayM}
          />
          <Row
            tone="accent"
            title="Place the anchor"
            disabled={!measured}
            onPress={() => {
              if (measured) placeAnchor(travel(fix, bearing, awayM));
              setMeasuring(false);
            }}
          />
        </Section>
      )}
    </>
  );
}
