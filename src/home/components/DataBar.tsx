import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useSnapshot } from "valtio";

import { useAllowed } from "@/account/hooks/useAllowed";
import { depthReading } from "@/boat/depth";
import { boatProfile } from "@/boat/store";
import { DataBarDetails } from "@/home/components/DataBarDetails";
import { TILES } from "@/instruments/tiles";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Floating } from "@/ui/Floating";
import { Icon } from "@/ui/Icon";
import { Stat } from "@/ui/Stat";
import { spacing } from "@/ui/theme";

/** Speed, course and, in the full tier, depth over the chart. A tap unfolds more. */
export function DataBar() {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { readings } = useSnapshot(boatData);
  const depth = depthReading(readings, useSnapshot(boatProfile));
  const showsDepth = useAllowed(TILES.depth.feature);
  return (
    <Floating>
      <Pressable
        role="button"
        testID="data-bar"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={({ pressed }) => [styles.figures, pressed && styles.pressed]}
      >
        <Stat label="SOG" value={format.speed(readings.sogKn)} style={styles.speed} />
        <Stat label="COG" value={format.bearing(readings.cogDeg)} style={styles.course} />
        {showsDepth && (
          <Stat
            label={depth ? `Below ${depth.below}` : "Depth"}
            value={format.depth(depth?.metres)}
            style={styles.depth}
          />
        )}
        <Icon name={open ? "collapse" : "expand"} size={16} tone="secondary" />
      </Pressable>
      {open && <DataBarDetails onLeave={() => setOpen(false)} />}
    </Floating>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
  // Room for the usual widths, so that the columns hold still as figures change.
  speed: { flexGrow: 1, minWidth: 80, paddingRight: spacing.xs },
  course: { flexGrow: 1, minWidth: 64, paddingRight: spacing.xs },
  depth: { flexGrow: 1, minWidth: 118 },
  pressed: { opacity: 0.6 },
});
