import { router, useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";

import { useTargets } from "@/ais/hooks/useTargets";
import { ownStation } from "@/ais/store";
import type { Target } from "@/ais/targets";
import { flagOf, isUrgent, natureOf, tcpaWords, titleOf } from "@/ais/words";
import { bboxOfTrack } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";
import { travel } from "@/geo/sphere";
import { useMarkedPlace } from "@/map/hooks/useChartFocus";
import { centreOn, showArea } from "@/map/store";
import { monotonicMs } from "@/position/clock";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Stat } from "@/ui/Stat";
import { spacing } from "@/ui/theme";
import { DASH } from "@/units/missing";

/** Nearer than this, a view that just held both would show nothing else. */
const CLOSE_M = 1000;
const CLOSE_ZOOM = 13;

/** With your own boat, so that the picture shows how the two stand. */
function showOnChart(at: GeoPoint, rangeM: number | null): void {
  const { fix } = boatData;
  if (!fix || !rangeM || rangeM < CLOSE_M) return centreOn(at, { zoom: CLOSE_ZOOM });
  // Room above and below, for the notices that a closer view brings.
  const ends = [fix, at].flatMap((end) => [0, 180].map((deg) => travel(end, deg, rangeM / 3)));
  showArea(bboxOfTrack(ends));
}

function TargetFacts({ target }: { target: Target }) {
  const format = useFormat();
  const flag = flagOf(target);
  const tone = target.dangerous ? "danger" : undefined;
  function markAsOwn() {
    ownStation.mmsi = target.mmsi;
    router.navigate("/ais");
  }
  return (
    <>
      {!!(flag || target.text) && (
        <Banner tone={isUrgent(target) ? "danger" : "info"} title={flag} message={target.text} />
      )}
      <Section padded>
        <View style={styles.figures}>
          <Stat label="CPA" value={format.range(target.cpaM)} tone={tone} style={styles.figure} />
          <Stat label="Range" value={format.range(target.rangeM)} style={styles.figure} />
          <Stat label="SOG" value={format.speed(target.sogKn)} style={styles.figure} />
        </View>
        <View style={styles.figures}>
          <Stat label="TCPA" value={tcpaWords(target, format)} tone={tone} style={styles.figure} />
          <Stat label="Bearing" value={format.bearing(target.bearingDeg)} style={styles.figure} />
          <Stat label="COG" value={format.bearing(target.cogDeg)} style={styles.figure} />
        </View>
      </Section>
      <Section>
        <Row title="Heading" value={format.bearing(target.headingDeg)} />
        <Row title="Position" subtitle={format.position(target.at)} />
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
  useMarkedPlace(at ?? null, { chartStays: true });
  return (
    <Sheet
      title={target ? titleOf(target) : "AIS target"}
      parent="/ais"
      footer={at && <Button title="Show on chart" onPress={() => showOnChart(at, target.rangeM)} />}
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

const styles = StyleSheet.create({
  figures: { flexDirection: "row", gap: spacing.sm },
  figure: { flex: 1 },
});
