import { useCallback } from "react";
import { Image, StyleSheet, View } from "react-native";

import type { ChartInfo } from "@/charts/chart";
import { LOCATOR_POINTS, locatorPicture } from "@/charts/locator";
import type { Bbox } from "@/geo/bbox";
import { awaited } from "@/jobs/job";
import type { Graphics } from "@/map/graphics";
import { loadGraphics } from "@/map/hooks/loadGraphics";
import { useFormat } from "@/settings/hooks/useFormat";
import { radii } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { useJob } from "@/ui/useJob";

let loading: Promise<Graphics> | undefined;

export function LocatorMap({ box, charts }: { box: Bbox; charts: readonly ChartInfo[] }) {
  const { name: theme, colors } = useAppearance();
  const format = useFormat();
  const draw = useCallback(
    function* () {
      const graphics = yield* awaited((loading ??= loadGraphics()));
      return { theme, uri: yield* locatorPicture(box, charts, { graphics, theme }) };
    },
    [box, charts, theme],
  );
  const { value } = useJob(draw);
  return (
    <View
      role="img"
      aria-label={`Map of ${format.area(box)}`}
      style={[styles.frame, { backgroundColor: colors.fill, borderColor: colors.separator }]}
    >
      {/* The day's picture must not linger into the night. */}
      {value?.theme === theme && <Image source={{ uri: value.uri }} style={styles.picture} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: LOCATOR_POINTS,
    height: LOCATOR_POINTS,
    borderRadius: radii.md,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: "hidden",
  },
  picture: { width: "100%", height: "100%" },
});
