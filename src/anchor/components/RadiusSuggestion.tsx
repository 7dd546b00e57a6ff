import { useState } from "react";
import { useSnapshot } from "valtio";

import { RADIUS_M, suggestedRadiusM } from "@/anchor/rules";
import { LengthField } from "@/boat/components/LengthField";
import { depthReading } from "@/boat/depth";
import { boatProfile } from "@/boat/store";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

/** Any reading is no deeper than the water, which errs towards a wider circle. */
function soundedM(): number | null {
  const depth = depthReading(boatData.readings, boatProfile);
  return depth ? Math.max(0, Math.round(depth.metres)) : null;
}

export function RadiusSuggestion({ onUse }: { onUse: (radiusM: number) => void }) {
  const format = useFormat();
  const { lengthM } = useSnapshot(boatProfile);
  const [rodeM, setRodeM] = useState<number | null>(null);
  const [depthM, setDepthM] = useState(soundedM);
  const [boatM, setBoatM] = useState<number | null>(lengthM);
  const filled = rodeM !== null && depthM !== null && boatM !== null;
  const radiusM = filled ? suggestedRadiusM(rodeM, depthM, boatM) : null;
  return (
    <Section footer="The reach of a taut rode, the boat's length and a margin for GPS.">
      <LengthField
        label="Rode let out"
        limitsM={[1, RADIUS_M.max]}
        metres={rodeM}
        onChange={setRodeM}
      />
      <LengthField label="Depth" limitsM={[0, 200]} metres={depthM} onChange={setDepthM} />
      <LengthField label="Boat length" limitsM={[1, 200]} metres={boatM} onChange={setBoatM} />
      {filled && !radiusM && <Row tone="danger" title="The rode must be longer than the depth." />}
      <Row
        tone="accent"
        title={radiusM ? `Use ${format.height(radiusM, 0)}` : "Use the suggestion"}
        disabled={!radiusM}
        onPress={() => radiusM && onUse(radiusM)}
      />
    </Section>
  );
}
