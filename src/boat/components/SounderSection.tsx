import { useState } from "react";
import { useSnapshot } from "valtio";

import { LengthField } from "@/boat/components/LengthField";
import { boatProfile, PROFILE_LIMITS_M } from "@/boat/store";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Section } from "@/ui/Section";

/** The value is the offset's sign. */
const DATUMS = [
  { value: null, label: "As the sounder sends it" },
  { value: 0, label: "Below the transducer" },
  { value: -1, label: "Below the keel" },
  { value: 1, label: "Below the surface" },
];

/** Asks for a datum and a plain distance, since a signed offset is easily given backwards. */
export function SounderSection() {
  const { sounderOffsetM } = useSnapshot(boatProfile, { sync: true });
  const [sign, setSign] = useState(sounderOffsetM === null ? null : Math.sign(sounderOffsetM));
  const [gapM, setGapM] = useState(sounderOffsetM ? Math.abs(sounderOffsetM) : null);
  const change = (nextSign: number | null, nextGapM: number | null) => {
    setSign(nextSign);
    setGapM(nextGapM);
    boatProfile.sounderOffsetM = nextSign === null ? null : nextSign * (nextGapM ?? 0);
  };
  const footer =
    sign && !gapM
      ? "Until you give this distance, depth is shown below the transducer."
      : "A choice here replaces any offset that the sounder sends.";
  return (
    <Section title="Sounder" footer={footer}>
      {/* The distance up to the surface is not the distance down to the keel. */}
      <ChoiceRow
        title="Depth"
        options={DATUMS}
        value={sign}
        onChange={(next) => next !== sign && change(next, null)}
      />
      {!!sign && (
        <LengthField
          key={sign}
          label={sign < 0 ? "Transducer to keel" : "Transducer to surface"}
          metres={gapM}
          limitsM={[0, PROFILE_LIMITS_M.sounderOffsetM[1]]}
          onChange={(metres) => change(sign, metres)}
        />
      )}
    </Section>
  );
}
