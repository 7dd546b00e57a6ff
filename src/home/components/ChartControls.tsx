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
import { activeLeg } from "@/routes/following";
import { TideBar } from "@/tides/components/TideBar";
import { DangerNotices } from "@/ui/DangerNotices";
import { PANEL_FROM_WIDTH } from "@/ui/detents";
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
/** A lower window than this is a phone on its side, and a lower strip of chart is short. */
const HEIGHTS = { smallOnSide: 360, onSide: 440, short: 600 };
/** In less, the scale bar of a phone on its side would run into the slider. */
const WIDTH_FOR_SCALE = 760;
/** How many notices show before the lesser ones fold. */
const NOTICES = { short: 3, tall: 5, wide: 8 };

/** Everything that floats over the chart. It keeps to the part that no sheet covers. */
export function ChartControls() {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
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
  const hasButtons = room >= ROOM_FOR_BUTTONS;
  const isOnSide = height < HEIGHTS.onSide;
  const isShort = height - bottom < HEIGHTS.short;
  const hasLeg = !!useSnapshot(activeLeg).routeId;
  const isLow = bottom > 0 || height < HEIGHTS.smallOnSide || (isShort && hasLeg);
  const shape = isShort ? "short" : width >= PANEL_FROM_WIDTH ? "wide" : "tall";
  const leg = hasButtons && (
    <Guarded name="A bar">
      <LegCard compact={isOnSide} onOpen={(id) => openSheet(routeLink(id))} />
    </Guarded>
  );

  return (
    // As a prop, because Reanimated inlines styles on the web, where "box-none" is no CSS value.
    <Animated.View
      pointerEvents="box-none"
      style={[
        styles.frame,
        hasButtons && isOnSide && styles.between,
        { top: insets.top, right: insets.right },
        clear,
      ]}
    >
      <View style={[styles.column, styles.uppermost]}>
        <Guarded name="A bar">
          <DataBar />
        </Guarded>
        <DangerNotices on="chart" />
      </View>
      <View style={[styles.column, styles.yielding]}>
        {!isOnSide && leg}
        <NoticeStack room={NOTICES[shape]}>
          <ChartNotices />
        </NoticeStack>
      </View>
      <View
        style={[styles.rest, hasButtons && !isOnSide && styles.forButtons]}
        onLayout={measureHead}
      >
        {hasButtons && !isOnSide && <ChartButtons />}
      </View>
      {hasButtons && isOnSide && (
        <View style={styles.flanks}>
          <ChartButtons withScale={width - marginLeft >= WIDTH_FOR_SCALE} />
        </View>
      )}
      {room >= ROOM_FOR_SLIDER && (
        <View style={styles.column} onLayout={measureBars}>
          {isOnSide && leg}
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
  // On its side, a phone has the buttons beside the bars instead of between them.
  between: { paddingHorizontal: BUTTON_SIZE + spacing.lg + spacing.xs },
  flanks: { position: "absolute", inset: spacing.sm, pointerEvents: "box-none" },
  forButtons: { minHeight: BUTTON_SIZE },
});
