import { useEffect, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AnchorButton } from "@/anchor/components/AnchorButton";
import { openSheet } from "@/home/components/openSheet";
import { ScaleBar } from "@/map/components/ScaleBar";
import { buttonCover, zoomBy } from "@/map/store";
import { CompassButton } from "@/position/components/CompassButton";
import { FollowButton } from "@/position/components/FollowButton";
import { Guarded } from "@/ui/Guarded";
import { RoundButton } from "@/ui/RoundButton";
import { spacing } from "@/ui/theme";

export const BUTTON_SIZE = 48;
const GAP = 10;
/** Four buttons upright, seven across, and one under the scale bar. */
const NEEDED = {
  column: 4 * BUTTON_SIZE + 3 * GAP,
  row: 7 * (BUTTON_SIZE + GAP) + GAP,
  scale: BUTTON_SIZE + 36,
};

/** The round buttons, in the room that bars and notices leave. In too little they lie in a row. */
export function ChartButtons({ withScale = true }: { withScale?: boolean }) {
  const [inRow, setInRow] = useState(false);
  const [hasZoom, setHasZoom] = useState(true);
  const [hasScale, setHasScale] = useState(true);
  const fit = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setInRow(layout.height < NEEDED.column);
    setHasZoom(layout.height >= NEEDED.column || layout.width >= NEEDED.row);
    setHasScale(layout.height >= NEEDED.scale);
  };
  const insets = useSafeAreaInsets();
  const columnWidth = Math.max(insets.left, insets.right) + spacing.lg + BUTTON_SIZE;
  useEffect(() => {
    buttonCover.width = inRow ? Infinity : columnWidth;
    buttonCover.height = inRow ? NEEDED.scale : NEEDED.column;
    return () => void Object.assign(buttonCover, { width: 0, height: 0 });
  }, [inRow, columnWidth]);
  const group = [styles.stack, inRow && styles.row];
  return (
    <View style={styles.room} onLayout={fit}>
      <View style={styles.buttons}>
        <View style={[styles.stack, inRow && styles.scaleAbove]}>
          <View style={group}>
            <Guarded name="A button">
              <CompassButton />
              <AnchorButton onPress={() => openSheet("/anchor")} />
              <RoundButton icon="layers" label="Layers" onPress={() => openSheet("/layers")} />
            </Guarded>
          </View>
          <Guarded name="The scale bar">{withScale && hasScale && <ScaleBar />}</Guarded>
        </View>
        <View style={group}>
          {hasZoom && <RoundButton icon="plus" label="Zoom in" onPress={() => zoomBy(1)} />}
          {hasZoom && <RoundButton icon="minus" label="Zoom out" onPress={() => zoomBy(-1)} />}
          <Guarded name="A button">
            <FollowButton onNoBoat={() => openSheet("/position")} />
          </Guarded>
          <RoundButton icon="menu" label="Menu" onPress={() => openSheet("/menu")} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, pointerEvents: "box-none" },
  buttons: {
    position: "absolute",
    left: spacing.xs,
    right: spacing.xs,
    bottom: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  stack: { alignItems: "flex-start", gap: GAP, pointerEvents: "box-none" },
  row: { flexDirection: "row" },
  scaleAbove: { flexDirection: "column-reverse" },
});
