import { useState } from "react";
import { useSnapshot } from "valtio";

import { LengthField } from "@/anchor/components/LengthField";
import { RadiusSuggestion } from "@/anchor/components/RadiusSuggestion";
import { RADIUS_M } from "@/anchor/rules";
import { anchorWatch, setWatchRadius } from "@/anchor/store";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

interface AnchorRadiusProps {
  /** Undefined while the field is empty or wrong. */
  typedM: number | undefined;
  onType: (metres: number | undefined) => void;
}

/** An armed watch takes a new radius only on request, since "150" is "15" on the way. */
export function AnchorRadius({ typedM, onType }: AnchorRadiusProps) {
  const { radiusM, state } = useSnapshot(anchorWatch);
  const [suggesting, setSuggesting] = useState(false);
  const type = (metres: number | undefined) => {
    onType(metres);
    if (metres !== undefined && state === "off") setWatchRadius(metres);
  };
  const takeSuggestion = (metres: number) => {
    onType(metres);
    setWatchRadius(metres);
    setSuggesting(false);
  };
  return (
    <>
      <Section>
        <LengthField label="Radius" {...RADIUS_M} metres={typedM} onChange={type} />
        {typedM !== undefined && typedM !== radiusM && (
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
