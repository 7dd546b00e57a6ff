import { useState } from "react";
import { useSnapshot } from "valtio";

import { LengthField } from "@/anchor/components/LengthField";
import { RadiusSuggestion } from "@/anchor/components/RadiusSuggestion";
import { RADIUS_M } from "@/anchor/rules";
import { anchorWatch, setWatchRadius } from "@/anchor/store";
import { Button } from "@/ui/Button";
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
      <Section padded>
        <LengthField label="Radius" {...RADIUS_M} metres={typedM} onChange={type} />
        {typedM !== undefined && typedM !== radiusM && (
          <Button title="Change the radius" onPress={() => setWatchRadius(typedM)} />
        )}
        <Button
          title={suggesting ? "Hide the suggestion" : "Suggest a radius"}
          variant="secondary"
          onPress={() => setSuggesting(!suggesting)}
        />
      </Section>
      {suggesting && <RadiusSuggestion onUse={takeSuggestion} />}
    </>
  );
}
