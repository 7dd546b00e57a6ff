import { useState } from "react";
import { useSnapshot } from "valtio";

import { RadiusSuggestion } from "@/anchor/components/RadiusSuggestion";
import { RADIUS_M } from "@/anchor/rules";
import { anchorWatch, setWatchRadius } from "@/anchor/store";
import { LengthField } from "@/boat/components/LengthField";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

interface AnchorRadiusProps {
  /** Null while the field is empty or wrong. */
  typedM: number | null;
  onType: (metres: number | null) => void;
}

/** An armed watch takes a new radius only on request, since "150" is "15" on the way. */
export function AnchorRadius({ typedM, onType }: AnchorRadiusProps) {
  const { radiusM, state } = useSnapshot(anchorWatch);
  const [suggesting, setSuggesting] = useState(false);
  const type = (metres: number | null) => {
    onType(metres);
    if (metres !== null && state === "off") setWatchRadius(metres);
  };
  const takeSuggestion = (metres: number) => {
    onType(metres);
    setWatchRadius(metres);
    setSuggesting(false);
  };
  return (
    <>
      <Section>
        <LengthField
          label="Radius"
          limitsM={[RADIUS_M.min, RADIUS_M.max]}
          metres={typedM}
          onChange={type}
        />
        {typedM !== null && typedM !== radiusM && (
          <Row tone="accent" title="Change the radius" onPress={() => setWatchRadius(typedM)} />
        )}
        <Row
          tone="accent"
          title={suggesting ? "Hide the suggestion" : "Suggest a radius"}
          onPress={() => setSuggesting(!suggesting)}
        />
      </Section>
      {suggesting && <RadiusSuggestion onUse={takeSuggestion} />}
    </>
  );
}
