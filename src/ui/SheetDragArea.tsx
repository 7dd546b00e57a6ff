import { type ReactNode, use } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { SheetControlsContext } from "@/ui/sheetControls";

/** A finger that rested this long made no flick, whatever its last speed was. */
const RESTED_MS = 120;

/** Lets its children drag the bottom sheet. Taps pass through to them. */
export function SheetDragArea({ children }: { children: ReactNode }) {
  const { drag } = use(SheetControlsContext);
  const { height, maxHeight = 0, release } = drag ?? {};
  const startHeight = useSharedValue(0);
  const movedAtMs = useSharedValue(0);
  const pan = usePanGesture({
    enabled: !!drag,
    activeOffsetY: [-6, 6],
    onActivate: () => {
      "worklet";
      startHeight.set(height?.get() ?? 0);
    },
    onUpdate: ({ translationY }) => {
      "worklet";
      movedAtMs.set(Date.now());
      height?.set(Math.min(maxHeight, Math.max(1, startHeight.get() - translationY)));
    },
    onDeactivate: ({ velocityY }) => {
      "worklet";
      const rested = Date.now() - movedAtMs.get() > RESTED_MS;
      if (height && release) scheduleOnRN(release, height.get(), rested ? 0 : -velocityY);
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
