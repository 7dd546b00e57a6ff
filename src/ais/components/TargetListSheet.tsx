import { router } from "expo-router";
import { FlatList } from "react-native";
import { useSnapshot } from "valtio";

import { targetLink } from "@/ais/components/links";
import { useTargets } from "@/ais/hooks/useTargets";
import { ownStation } from "@/ais/store";
import type { Target } from "@/ais/targets";
import { approachWords, flagOf, isUrgent, titleOf } from "@/ais/words";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { spacing } from "@/ui/theme";
import { velocityOf } from "@/ais/approach";

function TargetRow({ target }: { target: Target }) {
  const format = useFormat();
  const urgent = isUrgent(target);
  return (
    <Row
      icon={urgent ? "danger" : target.kind === "vessel" && !target.beacon ? "ship" : "pin"}
      tone={urgent ? "danger" : undefined}
      title={[flagOf(target), titleOf(target)].filter(Boolean).join(": ")}
      subtitle={approachWords(target, format)}
      value={format.distance(target.rangeM)}
      chevron
      onPress={() => router.navigate(targetLink(target.mmsi))}
    />
  );
}

function BlindBanner() {
  const { fix, readings } = useSnapshot(boatData);
  if (fix && velocityOf(readings.sogKn, readings.cogDeg)) return null;
  const message = `No collision warnings without your own ${fix ? "speed and course" : "position"}.`;
  return <Banner tone="warning" message={message} style={{ marginHorizontal: spacing.lg }} />;
}

function OwnStationRow() {
  const { mmsi } = useSnapshot(ownStation);
  if (!mmsi) return null;
  return (
    <Row
      icon="boat"
      title={`Your boat: MMSI ${mmsi}`}
      subtitle="Tap to treat it as a target again"
      onPress={() => void (ownStation.mmsi = "")}
    />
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
        windowSize={5}
        ListHeaderComponent={targets.length > 0 ? BlindBanner : undefined}
        ListFooterComponent={OwnStationRow}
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
