import { type ReactNode, use, useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { latAtY, lonAtX, worldX, worldY } from "@/geo/mercator";
import { type GeoPoint, wrap180 } from "@/geo/position";
import { LiveCameraContext } from "@/map/hooks/useLiveCamera";
import { dragged, offsetInView } from "@/map/motion";

const GRIP_POINTS = 44;

interface Props {
  at: GeoPoint;
  label: string;
  /** Makes the pin draggable, and is told where it was dropped. */
  onDrop?: (at: GeoPoint) => void;
  /** Told where the pin is while it is dragged. */
  onDrag?: (at: GeoPoint) => void;
  children: ReactNode;
}

/** A view that stays centred on a place while the chart moves. Use it inside `MapView`. */
export function MapPin({ at, label, onDrop, onDrag, children }: Props) {
  const live = use(LiveCameraContext);
  if (!live) throw new Error("A MapPin belongs inside a MapView");
  const { camera, size } = live;
  const [x, y] = [worldX(at.lon), worldY(at.lat)];
  const place = useSharedValue({ x, y });
  const held = useSharedValue(false);
  useEffect(() => {
    if (!held.get()) place.set({ x, y });
  }, [held, place, x, y]);

  const tell = (to: { x: number; y: number }, dropped: boolean) =>
    (dropped ? onDrop : onDrag)?.({ lat: latAtY(to.y), lon: wrap180(lonAtX(to.x)) });
  const drag = usePanGesture({
    enabled: onDrop !== undefined,
    minDistance: 2,
    onUpdate: ({ changeX, changeY }) => {
      const moved = dragged({ ...camera.get(), ...place.get() }, -changeX, -changeY);
      held.set(true);
      place.set({ x: moved.x, y: moved.y });
      scheduleOnRN(tell, place.get(), false);
    },
    onDeactivate: () => {
      held.set(false);
      scheduleOnRN(tell, place.get(), true);
    },
  });

  const position = useAnimatedStyle(() => {
    const offset = offsetInView(camera.get(), place.get().x, place.get().y);
    return {
      transform: [
        { translateX: size.width / 2 + offset.x },
        { translateY: size.height / 2 + offset.y },
      ],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        role="img"
        aria-label={label}
        style={[styles.grip, position, { pointerEvents: onDrop ? "auto" : "none" }]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: {
    position: "absolute",
    left: -GRIP_POINTS / 2,
    top: -GRIP_POINTS / 2,
    width: GRIP_POINTS,
    height: GRIP_POINTS,
    alignItems: "center",
    justifyContent: "center",
  },
});
