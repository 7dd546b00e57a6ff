import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { useBoatAtAnchor } from "@/anchor/hooks/useBoatAtAnchor";
import { anchorWatch } from "@/anchor/store";
import { depthReading } from "@/boat/depth";
import { boatProfile } from "@/boat/store";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Section } from "@/ui/Section";
import { Stat } from "@/ui/Stat";
import { spacing } from "@/ui/theme";

export function AnchorFigures() {
  const format = useFormat();
  const { radiusM } = useSnapshot(anchorWatch);
  const { fix, awayM, towardDeg, length } = useBoatAtAnchor();
  const depth = depthReading(useSnapshot(boatData).readings, useSnapshot(boatProfile));
  return (
    <Section padded>
      <View style={styles.grid}>
        <Stat
          label={`Distance, of ${length(radiusM)}`}
          value={length(awayM)}
          tone={(awayM ?? 0) > radiusM ? "danger" : undefined}
          style={styles.cell}
        />
        <Stat label="To anchor, true" value={format.bearing(towardDeg)} style={styles.cell} />
        <Stat
          label={depth ? `Depth below ${depth.below}` : "Depth"}
          value={format.depth(depth?.metres)}
          style={styles.cell}
        />
        <Stat label="GPS accuracy" value={length(fix?.accuracyM)} style={styles.cell} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  cell: { width: "50%" },
});
