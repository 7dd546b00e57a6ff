import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";

import { AnchorButton } from "@/anchor/components/AnchorButton";
import { RulerBar } from "@/charts/ruler/components/RulerBar";
import { ChartNotices } from "@/home/components/ChartNotices";
import { DataBar } from "@/home/components/DataBar";
import { openSheet } from "@/home/components/openSheet";
import { ScaleBar } from "@/map/components/ScaleBar";
import { barCover, zoomBy } from "@/map/store";
import { CompassButton } from "@/position/components/CompassButton";
import { FollowButton } from "@/position/components/FollowButton";
import { LegCard } from "@/routes/components/LegCard";
import { routeLink } from "@/routes/components/links";
import { TideBar } from "@/tides/components/TideBar";
import { Guarded } from "@/ui/Guarded";
import { NoticeStack } from "@/ui/NoticeStack";
import { RoundButton } from "@/ui/RoundButton";
import { sheetCover } from "@/ui/sheetCover";
import { spacing } from "@/ui/theme";
import { activeWeather } from "@/weather/active";
import { WeatherBar } from "@/weather/components/WeatherBar";

const GLIDE = { duration: 280, easing: Easing.out(Easing.cubic) };
/** With less chart than this above a sheet, only the slider stays; with less again, nothing. */
const ROOM_FOR_BUTTONS = 560;
const ROOM_FOR_SLIDER = 280;

const measure = (edge: keyof typeof barCover, inset: number) => (event: LayoutChangeEvent) => {
  barCover[edge] = inset + spacing.sm + event.nativeEvent.layout.height;
};

/** Everything that floats over the chart. It keeps to the part that no sheet covers. */
export function ChartControls() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { bottom, left } = useSnapshot(sheetCover);
  const hasWeather = useSnapshot(activeWeather).times.length > 0;
  const room = bottom > 0 ? height - bottom : Infinity;
  const [marginBottom, marginLeft] = [Math.max(bottom, insets.bottom), Math.max(left, insets.left)];
  const clear = useAnimatedStyle(() => ({
    bottom: withTiming(marginBottom, GLIDE),
    left: withTiming(marginLeft, GLIDE),
  }));

  return (
    // As a prop, because Reanimated inlines styles on the web, where "box-none" is no CSS value.
    <Animated.View
      pointerEvents="box-none"
      style={[styles.frame, { top: insets.top, right: insets.right }, clear]}
    >
      <View style={[styles.column, styles.head]} onLayout={measure("top", insets.top)}>
        <Guarded name="A bar">
          <DataBar />
          {room >= ROOM_FOR_SLIDER && <LegCard onOpen={(id) => openSheet(routeLink(id))} />}
        </Guarded>
        <NoticeStack>
          <ChartNotices />
        </NoticeStack>
      </View>
      <View style={styles.foot}>
        {room >= ROOM_FOR_BUTTONS && (
          <View style={styles.buttons}>
            <View style={styles.stack}>
              <Guarded name="A button">
                <CompassButton />
                <AnchorButton onPress={() => openSheet("/anchor")} />
                <RoundButton icon="layers" label="Layers" onPress={() => openSheet("/layers")} />
                <ScaleBar />
              </Guarded>
            </View>
            <View style={styles.stack}>
              <RoundButton icon="plus" label="Zoom in" onPress={() => zoomBy(1)} />
              <RoundButton icon="minus" label="Zoom out" onPress={() => zoomBy(-1)} />
              <Guarded name="A button">
                <FollowButton onNoBoat={() => openSheet("/position")} />
              </Guarded>
              <RoundButton icon="menu" label="Menu" onPress={() => openSheet("/menu")} />
            </View>
          </View>
        )}
        {room >= ROOM_FOR_SLIDER && (
          <View style={styles.column} onLayout={measure("bottom", marginBottom - bottom)}>
            <Guarded name="A bar">
              <RulerBar />
              <WeatherBar compact={bottom > 0} />
              {!hasWeather && <TideBar compact={bottom > 0} />}
            </Guarded>
          </View>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    justifyContent: "space-between",
    padding: spacing.sm,
  },
  column: { alignSelf: "center", width: "100%", maxWidth: 520, gap: 6, pointerEvents: "box-none" },
  // Many notices spill under the buttons, so that they never push Menu off a small screen.
  head: { flexShrink: 1, minHeight: 0 },
  foot: { gap: spacing.sm, pointerEvents: "box-none" },
  buttons: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
    pointerEvents: "box-none",
  },
  stack: { alignItems: "flex-start", gap: 10, pointerEvents: "box-none" },
});
