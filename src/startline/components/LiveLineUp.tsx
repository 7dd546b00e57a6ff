import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { LineUp } from "@/startline/components/LineUp";
import { facingDeg } from "@/startline/engine/bow";
import { lineFrame } from "@/startline/engine/frame";
import { startLine } from "@/startline/line";
import { liveStart } from "@/startline/live";
import type { LineUpScene } from "@/startline/picture/scene";
import { bowWake } from "@/startline/picture/wake";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

export function LiveLineUp() {
  const { pin, committeeBoat } = useSnapshot(startLine);
  const { boat, wind, solution, over } = useSnapshot(liveStart);
  const wake = useSnapshot(bowWake).places;

  const scene = useMemo((): LineUpScene | null => {
    if (!pin || !committeeBoat || !lineFrame({ pin, committeeBoat })) return null;
    const line = { pin, committeeBoat, twdDeg: wind?.twdDeg };
    if (!boat || !solution) return line;
    const { bow, bowAtGun, closeHauled, bias } = solution;
    const tacks = closeHauled && bias?.start === "upwind" ? Object.values(closeHauled) : [];
    return {
      ...line,
      boat: { bow, headingDeg: facingDeg(boat), lengthM: boat.lengthM },
      track: [...wake, bow],
      laylinesDeg: tacks.map(({ laylineDeg }) => laylineDeg),
      bowAtGun,
      started: !over,
    };
  }, [pin, committeeBoat, boat, wind, solution, over, wake]);

  if (scene) return <LineUp scene={scene} />;
  return (
    <View style={styles.empty}>
      <Text tone="secondary" style={styles.words}>
        {pin && !committeeBoat
          ? "Now sail to the committee boat and ping it."
          : committeeBoat && !pin
            ? "Now sail to the pin and ping it."
            : "Sail to each end of the line and ping it as the bow passes."}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, justifyContent: "center", paddingHorizontal: spacing.xl },
  words: { textAlign: "center" },
});
