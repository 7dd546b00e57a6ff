import { router, useLocalSearchParams } from "expo-router";

import { useTargets } from "@/ais/hooks/useTargets";
import { ownStation } from "@/ais/store";
import type { Target } from "@/ais/targets";
import { flagOf, isUrgent, natureOf, tcpaWords, titleOf } from "@/ais/words";
import { centreOn } from "@/map/store";
import { monotonicMs } from "@/position/clock";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { DASH } from "@/units/missing";

function TargetFacts({ target }: { target: Target }) {
  const format = useFormat();
  const flag = flagOf(target);
  function markAsOwn() {
    ownStation.mmsi = target.mmsi;
    router.navigate("/ais");
  }
  return (
    <>
      {!!(flag || target.text) && (
        <Banner tone={isUrgent(target) ? "danger" : "info"} title={flag} message={target.text} />
      )}
      <Section>
        <Row title="CPA" value={format.distance(target.cpaM)} />
        <Row title="TCPA" value={tcpaWords(target, format)} />
        <Row title="Range" value={format.distance(target.rangeM)} />
        <Row title="Bearing" value={format.bearing(target.bearingDeg)} />
      </Section>
      <Section>
        <Row title="SOG" value={format.speed(target.sogKn)} />
        <Row title="COG" value={format.bearing(target.cogDeg)} />
        <Row title="Heading" value={format.bearing(target.headingDeg)} />
        <Row title="Position" value={format.position(target.at)} />
        <Row title="Position reported" value={format.age(target.placedMs, monotonicMs())} />
      </Section>
      <Section>
        <Row title="MMSI" value={target.mmsi} />
        <Row title="Call sign" value={target.callSign ?? DASH} />
        {!target.beacon && <Row title="Status" value={natureOf(target)} />}
        <Row title="Destination" value={target.destination ?? DASH} />
      </Section>
      {target.kind === "vessel" && !target.beacon && (
        <Section>
          <Row
            icon="boat"
            title="This is my boat"
            subtitle="Hides it, with its warnings"
            onPress={markAsOwn}
          />
        </Section>
      )}
    </>
  );
}

export function TargetSheet() {
  const { mmsi } = useLocalSearchParams();
  const target = useTargets().find((one) => one.mmsi === mmsi);
  const at = target?.at;
  return (
    <Sheet
      title={target ? titleOf(target) : "AIS target"}
      parent="/ais"
      footer={at && <Button title="Show on chart" onPress={() => centreOn(at)} />}
    >
      {target ? (
        <TargetFacts target={target} />
      ) : (
        <EmptyState
          icon="ship"
          title="Not heard"
          message="A target goes after 10 minutes of silence."
        />
      )}
    </Sheet>
  );
}
