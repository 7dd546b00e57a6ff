import { useState } from "react";

import { messageOf } from "@/bytes/errors";
import { useFormat } from "@/settings/hooks/useFormat";
import type { Sighting } from "@/startline/engine/ends";
import { END_TITLES, type EndName } from "@/startline/line";
import { type North, placeEndByBearings, takeSighting } from "@/startline/sightings";
import { Button } from "@/ui/Button";
import { NumberField } from "@/ui/NumberField";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Segments } from "@/ui/Segments";

const NORTHS = [
  { value: "magnetic", label: "Magnetic" },
  { value: "true", label: "True" },
] as const;

export function EndByBearings({ name }: { name: EndName }) {
  const format = useFormat();
  const [north, setNorth] = useState<North>("magnetic");
  const [bearingDeg, setBearingDeg] = useState<number>();
  const [first, setFirst] = useState<Sighting | null>(null);
  const [fault, setFault] = useState<string>();
  const which = first ? "second" : "first";

  const startWith = (sighting: Sighting | null) => {
    setFirst(sighting);
    setBearingDeg(undefined);
    setFault(undefined);
  };
  const take = () => {
    if (bearingDeg === undefined) return;
    try {
      const sighting = takeSighting(bearingDeg, north);
      if (first) placeEndByBearings(name, first, sighting);
      startWith(first ? null : sighting);
    } catch (error) {
      setFault(messageOf(error));
    }
  };

  return (
    <>
      <Segments title="North" options={NORTHS} value={north} onChange={setNorth} />
      <Section
        title={`Bearings of the ${END_TITLES[name]}`}
        footer="Take one, sail until the end bears well apart, and take another. Each runs from where the boat is when you tap."
      >
        {first && (
          <Row
            title={`First: ${format.bearing(first.bearingDeg)} true`}
            value="Start again"
            onPress={() => startWith(null)}
          />
        )}
        <NumberField
          label={`${first ? "Second" : "First"} bearing (° ${north})`}
          min={0}
          max={360}
          value={bearingDeg}
          error={fault}
          onChange={setBearingDeg}
        />
      </Section>
      <Button
        title={`Take the ${which} bearing`}
        disabled={bearingDeg === undefined}
        onPress={take}
      />
    </>
  );
}
