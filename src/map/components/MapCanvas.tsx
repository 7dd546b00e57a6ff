import { Canvas, createPicture, Group, Picture, type SkPicture } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { Platform, StyleSheet } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import type { Size } from "@/map/camera";
import type { Graphics } from "@/map/graphics";
import { useFrames } from "@/map/hooks/useFrames";
import { type LiveCamera, OVERSCAN_POINTS } from "@/map/hooks/useLiveCamera";
import type { MapLayer } from "@/map/layer";
import { offsetInView } from "@/map/motion";

interface Props {
  graphics: Graphics;
  layers: readonly MapLayer[];
  live: LiveCamera;
}

/** Shows the newest frame, moved from the camera it was drawn for to the camera of this instant. */
export function MapCanvas({ graphics, layers, live: { camera, size } }: Props) {
  const frame = useFrames(graphics, layers, size);
  const blank = useMemo(() => createPicture(() => {}), []);

  const picture = useDerivedValue(() => frame.get()?.picture ?? blank);
  const shift = useDerivedValue((): Shift => {
    const [now, drawn] = [camera.get(), frame.get()?.camera ?? camera.get()];
    const { x, y } = offsetInView(now, drawn.x, drawn.y);
    const turn = ((drawn.upDeg - now.upDeg) * Math.PI) / 180;
    return { x, y, turn, scale: 2 ** (now.zoom - drawn.zoom) };
  });
  return <Surface picture={picture} shift={shift} size={size} />;
}

/** How the frame's centre has moved, turned and grown since it was drawn. */
interface Shift {
  x: number;
  y: number;
  turn: number;
  scale: number;
}

interface SurfaceProps {
  picture: DerivedValue<SkPicture>;
  shift: DerivedValue<Shift>;
  size: Size;
}

/** On a phone Skia does the moving, since a view's transform and its content can be a frame apart. */
function RedrawnSurface({ picture, shift, size: { width, height } }: SurfaceProps) {
  const transform = useDerivedValue(() => {
    const { x, y, turn, scale } = shift.get();
    return [
      { translateX: width / 2 + x },
      { translateY: height / 2 + y },
      { rotate: turn },
      { scale },
      { translateX: -width / 2 - OVERSCAN_POINTS },
      { translateY: -height / 2 - OVERSCAN_POINTS },
    ];
  });
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
}

/** In a browser Skia shares the page's thread, so the finished canvas is moved instead. */
function MovedSurface({ picture, shift }: SurfaceProps) {
  const moved = useAnimatedStyle(() => {
    const { x, y, turn, scale } = shift.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${turn}rad` }, { scale }],
    };
  });
  return (
    <Animated.View style={[styles.overscan, moved]}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </Animated.View>
  );
}

const Surface = Platform.OS === "web" ? MovedSurface : RedrawnSurface;

const styles = StyleSheet.create({ overscan: { position: "absolute", inset: -OVERSCAN_POINTS } });
