import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { closeSheets } from "@/ui/closeSheets";
import { DangerNotices } from "@/ui/DangerNotices";
import {
  type Detent,
  detentHeights,
  PANEL_FROM_WIDTH,
  PANEL_WIDTH,
  restingDetent,
} from "@/ui/detents";
import { dangerPlace } from "@/ui/noticeBoard";
import { SheetControlsContext } from "@/ui/sheetControls";
import { sheetCover } from "@/ui/sheetCover";
import { SheetGrabber } from "@/ui/SheetGrabber";
import { radii, spacing } from "@/ui/theme";
import { useKeyboardHeight } from "@/ui/useKeyboardHeight";
import { usePageColors } from "@/ui/usePageColors";
import { useSunClock } from "@/ui/useSunClock";
import { useAppearance } from "@/ui/useAppearance";

/** A browser ends a mouse drag with a click, which is no tap on the grabber. */
const CLICK_AFTER_DRAG_MS = 250;
/** The data bar and two dangers. */
const ROOM_FOR_DANGERS = 180;
const GLIDE = { duration: 280, easing: Easing.out(Easing.cubic) };

/**
 * Holds the router's stack over the chart: a bottom sheet, a side panel in a wide window, or a
 * whole `Screen`. All are the same tree, so turning a tablet loses nothing that was typed.
 */
export function SheetHost({ open, children }: { open: boolean; children: ReactNode }) {
  useSunClock();
  usePageColors();
  const { dark, colors } = useAppearance();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const [asked, setDetent] = useState<Detent | "screen">("half");
  const screen = open && asked === "screen";
  const detent = asked === "screen" ? "half" : asked;

  const wide = window.width >= PANEL_FROM_WIDTH;
  const heights = detentHeights(window.height, insets);
  const smallHeight = heights.small;
  const panelRight = insets.left + spacing.md + PANEL_WIDTH;
  const bottomCover = open && !wide ? heights[keyboard > 0 ? "full" : detent] : 0;
  const leftCover = open && wide ? panelRight : 0;

  const height = useSharedValue(0);
  const reach = useSharedValue(0);
  useEffect(() => {
    height.set(withTiming(bottomCover, GLIDE));
    reach.set(withTiming(leftCover, GLIDE));
    Object.assign(sheetCover, { bottom: bottomCover, left: leftCover });
  }, [bottomCover, leftCover, height, reach]);

  const hidesDangers = window.height - insets.top - bottomCover < ROOM_FOR_DANGERS;
  useEffect(() => {
    dangerPlace.on = screen ? "screen" : hidesDangers ? "sheet" : "chart";
  }, [screen, hidesDangers]);

  const releasedAtMs = useRef(0);
  const toggle = () => {
    if (Date.now() - releasedAtMs.current < CLICK_AFTER_DRAG_MS) return;
    setDetent(detent === "half" ? "full" : "half");
  };
  const release = (at: number, upwardSpeed: number) => {
    releasedAtMs.current = Date.now();
    const rest = restingDetent(heights, at, upwardSpeed);
    if (rest === "closed") return closeSheets();
    setDetent(rest);
    height.set(withTiming(heights[keyboard > 0 ? "full" : rest], GLIDE));
  };

  const panelBottom = Math.max(keyboard, insets.bottom) + spacing.md;
  const panelHeight = window.height - insets.top - spacing.md - panelBottom;
  const fixedHeight = screen ? window.height : wide ? panelHeight : null;
  // The sheet is resized, not slid, so its body scrolls to the end at every detent.
  const motion = useAnimatedStyle(() => ({
    height: fixedHeight ?? Math.max(height.get(), smallHeight),
    opacity: screen || (wide ? reach.get() : height.get()) > 0 ? 1 : 0,
    transform: [
      { translateX: wide && !screen ? reach.get() - panelRight : 0 },
      { translateY: wide || screen ? 0 : Math.max(0, smallHeight - height.get()) },
    ],
  }));

  const place = wide
    ? [styles.panel, { left: insets.left + spacing.md, bottom: panelBottom }]
    : [styles.sheet, { left: insets.left, right: insets.right, paddingBottom: keyboard }];
  const paint = {
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    boxShadow: `0 0 24px ${colors.shadow}`,
  };
  const routerTheme = useMemo(() => {
    const stock = dark ? DarkTheme : DefaultTheme;
    return { ...stock, colors: { ...stock.colors, background: colors.surface } };
  }, [dark, colors.surface]);
  const controls = {
    bottomInset: wide || keyboard > 0 ? 0 : insets.bottom,
    setDetent,
    drag: wide ? undefined : { height, maxHeight: heights.full, release },
  };

  return (
    <View style={styles.window}>
      <Animated.View
        testID="sheet"
        aria-hidden={!open}
        style={[
          styles.frame,
          screen ? styles.screen : place,
          paint,
          { pointerEvents: open ? "auto" : "none" },
          motion,
        ]}
      >
        <SheetControlsContext value={controls}>
          {open && !wide && !screen && <SheetGrabber raised={detent === "full"} onPress={toggle} />}
          <DangerNotices on="sheet" style={styles.dangers} />
          <ThemeProvider value={routerTheme}>{children}</ThemeProvider>
        </SheetControlsContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "box-none" },
  frame: { position: "absolute", overflow: "hidden", borderWidth: StyleSheet.hairlineWidth },
  dangers: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  screen: { left: 0, right: 0, bottom: 0, borderWidth: 0 },
  sheet: { bottom: 0, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  panel: { width: PANEL_WIDTH, borderRadius: radii.sheet, paddingTop: spacing.md },
});
