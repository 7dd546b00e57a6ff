import { type ReactNode, use } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { SheetControlsContext } from "@/ui/sheetControls";

/** Lets its children drag the bottom sheet. Taps pass through to them. */
export function SheetDragArea({ children }: { children: ReactNode }) {
  const { drag } = use(SheetControlsContext);
  const { height, maxHeight = 0, release } = drag ?? {};
  const startHeight = useSharedValue(0);
  const pan = usePanGesture({
    enabled: !!drag,
    activeOffsetY: [-6, 6],
    onActivate: () => {
      "worklet";
      startHeight.set(height?.get() ?? 0);
    },
    onUpdate: ({ translationY }) => {
      "worklet";
      height?.set(Math.min(maxHeight, Math.max(1, startHeight.get() - translationY)));
    },
    onDeactivate: ({ velocityY }) => {
      "worklet";
      if (height && release) scheduleOnRN(release, height.get(), -velocityY);
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
