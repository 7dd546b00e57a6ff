import { router } from "expo-router";
import { FlatList, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { velocityOf } from "@/ais/approach";
import { TargetRow } from "@/ais/components/TargetRow";
import { useTargets } from "@/ais/hooks/useTargets";
import { aisChoice, ownStation, setCue } from "@/ais/store";
import { boatData } from "@/position/store";
import { Banner } from "@/ui/Banner";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";
import { spacing } from "@/ui/theme";

function BlindBanner() {
  const { fix, readings } = useSnapshot(boatData);
  if (fix && velocityOf(readings.sogKn, readings.cogDeg)) return null;
  const message = `No collision warnings without your own ${fix ? "speed and course" : "position"}.`;
  return <Banner tone="warning" message={message} />;
}

function OwnStationRow({ mmsi }: { mmsi: string }) {
  return (
    <Row
      icon="boat"
      title={`Your boat: MMSI ${mmsi}`}
      subtitle="Tap to treat it as a target again"
      onPress={() => void (ownStation.mmsi = "")}
    />
  );
}

/** Above the targets, since nobody scrolls to the end of thousands. */
function ListHead() {
  const { cue } = useSnapshot(aisChoice);
  const { mmsi } = useSnapshot(ownStation);
  const isEmpty = useTargets().length === 0;
  return (
    <View style={styles.head}>
      {!isEmpty && <BlindBanner />}
      <Section>
        <SwitchRow title="Sound for a new danger" value={cue} onChange={setCue} />
        {!!mmsi && <OwnStationRow mmsi={mmsi} />}
      </Section>
    </View>
  );
}

export function TargetListSheet() {
  const targets = useTargets();
  return (
    <Sheet title="AIS targets" scroll={false}>
      <FlatList
        data={targets}
        keyExtractor={({ mmsi }) => mmsi}
        renderItem={({ item }) => <TargetRow target={item} />}
        windowSize={3}
        ListHeaderComponent={ListHead}
        ListEmptyComponent={
          <EmptyState
            icon="ship"
            title="No targets heard"
            message="Targets come from an AIS receiver on the boat's network."
            action={{ title: "Position source", onPress: () => router.navigate("/position") }}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
