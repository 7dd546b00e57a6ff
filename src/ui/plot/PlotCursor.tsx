import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";

import { GUTTER, scaleOf } from "@/ui/plot/geometry";
import type { TimeFrame } from "@/ui/plot/Plot";
import { useAppearance } from "@/ui/useAppearance";

interface PlotCursorProps {
  time: TimeFrame;
  at: number;
  /** `y` is in points from the top. */
  onMove: (to: number, y: number) => void;
  children: ReactNode;
}

/** A line over a plot. A tap or a sideways drag moves it, and an upward drag still scrolls. */
export function PlotCursor({ time, at, onMove, children }: PlotCursorProps) {
  const { colors } = useAppearance();
  const [from, to] = time.extent;
  const move = ({ x, y }: { x: number; y: number }) =>
    onMove(Math.max(from, Math.min(to, scaleOf([GUTTER, time.width], time.extent)(x))), y);
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onUpdate: move,
  });
  const tap = useTapGesture({ runOnJS: true, maxDistance: 10, onActivate: move });
  const gesture = useCompetingGestures(drag, tap);
  const left = scaleOf(time.extent, [GUTTER, time.width])(at) - 1;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {children}
        {at >= from && at <= to && (
          <View testID="cursor" style={[styles.line, { left, backgroundColor: colors.text }]} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: "absolute", top: 0, bottom: 0, width: 1.5, pointerEvents: "none" },
});
