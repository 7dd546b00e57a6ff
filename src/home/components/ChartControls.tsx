import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";

import { RulerBar } from "@/charts/ruler/components/RulerBar";
import { BUTTON_SIZE, ChartButtons } from "@/home/components/ChartButtons";
import { ChartNotices } from "@/home/components/ChartNotices";
import { DataBar } from "@/home/components/DataBar";
import { openSheet } from "@/home/components/openSheet";
import { barCover } from "@/map/store";
import { LegCard } from "@/routes/components/LegCard";
import { routeLink } from "@/routes/components/links";
import { TideBar } from "@/tides/components/TideBar";
import { DangerNotices } from "@/ui/DangerNotices";
import { Guarded } from "@/ui/Guarded";
import { NoticeStack } from "@/ui/NoticeStack";
import { sheetCover } from "@/ui/sheetCover";
import { spacing } from "@/ui/theme";
import { activeWeather } from "@/weather/active";
import { WeatherBar } from "@/weather/components/WeatherBar";

const GAP = 6;
const GLIDE = { duration: 280, easing: Easing.out(Easing.cubic) };
/** With less chart than this above a sheet, only the slider stays; with less again, nothing. */
const ROOM_FOR_BUTTONS = 560;
const ROOM_FOR_SLIDER = 280;
/** A small phone on its side. */
const LOW_WINDOW = 360;
/** How many notices show before the lesser ones fold, in a tall strip of chart and a short one. */
const NOTICES = { tall: 5, short: 3, from: 600 };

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
  const measureHead = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    barCover.top = insets.top + layout.y - GAP;
  };
  const measureBars = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    barCover.bottom = marginBottom - bottom + spacing.sm + layout.height;
  };
  const isLow = bottom > 0 || height < LOW_WINDOW;
  const hasButtons = room >= ROOM_FOR_BUTTONS;

  return (
    // As a prop, because Reanimated inlines styles on the web, where "box-none" is no CSS value.
    <Animated.View
      pointerEvents="box-none"
      style={[styles.frame, { top: insets.top, right: insets.right }, clear]}
    >
      <View style={[styles.column, styles.uppermost]}>
        <Guarded name="A bar">
          <DataBar />
        </Guarded>
        <DangerNotices on="chart" />
      </View>
      <View style={[styles.column, styles.yielding]}>
        <Guarded name="A bar">
          {hasButtons && <LegCard onOpen={(id) => openSheet(routeLink(id))} />}
        </Guarded>
        <NoticeStack room={height - bottom < NOTICES.from ? NOTICES.short : NOTICES.tall}>
          <ChartNotices />
        </NoticeStack>
      </View>
      <View style={[styles.rest, hasButtons && styles.forButtons]} onLayout={measureHead}>
        {hasButtons && <ChartButtons />}
      </View>
      {room >= ROOM_FOR_SLIDER && (
        <View style={styles.column} onLayout={measureBars}>
          <Guarded name="A bar">
            <RulerBar />
            <WeatherBar compact={isLow} />
            {!hasWeather && <TideBar compact={isLow} />}
          </Guarded>
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", gap: GAP, padding: spacing.sm },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 520,
    gap: GAP,
    pointerEvents: "box-none",
  },
  // Nothing covers a danger.
  uppermost: { zIndex: 1 },
  // What still does not fit spills under the buttons, so that Menu stays on the screen.
  yielding: { flexShrink: 1, minHeight: 0, gap: 2 },
  rest: { flex: 1, pointerEvents: "box-none" },
  forButtons: { minHeight: BUTTON_SIZE },
});
