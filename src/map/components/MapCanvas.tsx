import { Canvas, createPicture, Group, Picture } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import type { Graphics } from "@/map/graphics";
import { useFrames } from "@/map/hooks/useFrames";
import type { LiveCamera } from "@/map/hooks/useLiveCamera";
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
  const transform = useDerivedValue(() => {
    const drawn = frame.get();
    if (!drawn) return [];
    const now = camera.get();
    const offset = offsetInView(now, drawn.camera.x, drawn.camera.y);
    return [
      { translateX: size.width / 2 + offset.x },
      { translateY: size.height / 2 + offset.y },
      { rotate: ((drawn.camera.upDeg - now.upDeg) * Math.PI) / 180 },
      { scale: 2 ** (now.zoom - drawn.camera.zoom) },
      { translateX: -drawn.size.width / 2 },
      { translateY: -drawn.size.height / 2 },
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
