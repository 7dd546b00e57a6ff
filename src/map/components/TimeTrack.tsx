import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { radii, TOUCH_SIZE } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

const THUMB = 22;

interface Props {
  /** Where the thumb stands, from 0 to 1. */
  fraction: number;
  /** Marks on the rail, such as where days begin, from 0 to 1. */
  ticks: readonly number[];
  /** Read by screen readers. */
  label?: string;
  valueText: string;
  onSlide: (fraction: number) => void;
  onStep: (direction: 1 | -1) => void;
}

/** The thumb follows the finger on the UI thread, however long the layers take to catch up. */
export function TimeTrack(props: Props) {
  const { fraction, ticks, label = "Forecast time", valueText, onSlide, onStep } = props;
  const { colors } = useAppearance();
  const [length, setLength] = useState(0);
  const thumb = useSharedValue(fraction);
  const held = useSharedValue(false);
  useEffect(() => {
    if (!held.get()) thumb.set(fraction);
  }, [fraction, held, thumb]);

  const slide = ({ x }: { x: number }) => {
    "worklet";
    held.set(true);
    thumb.set(Math.max(0, Math.min(1, (x - THUMB / 2) / length)));
    scheduleOnRN(onSlide, thumb.get());
  };
  const drag = usePanGesture({
    minDistance: 0,
    onBegin: slide,
    onUpdate: slide,
    onFinalize: () => {
      held.set(false);
    },
  });
  const thumbPlace = useAnimatedStyle(() => ({
    transform: [{ translateX: thumb.get() * length }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={(event) =>
          onStep(event.nativeEvent.actionName === "increment" ? 1 : -1)
        }
        onLayout={(event) => setLength(event.nativeEvent.layout.width - THUMB)}
        style={styles.target}
      >
        <View style={[styles.rail, { backgroundColor: colors.separator }]} />
        {ticks.map((tick) => (
          <View
            key={tick}
            style={[
              styles.tick,
              { left: THUMB / 2 + tick * length, backgroundColor: colors.secondary },
            ]}
          />
        ))}
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.accent, borderColor: colors.floating },
            thumbPlace,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_SIZE, justifyContent: "center" },
  rail: { height: 4, marginHorizontal: THUMB / 2, borderRadius: radii.round },
  tick: { position: "absolute", width: 1, height: 10, opacity: 0.6 },
  thumb: { position: "absolute", width: THUMB, height: THUMB, borderRadius: THUMB, borderWidth: 3 },
});
