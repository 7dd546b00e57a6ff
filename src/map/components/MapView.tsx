import { type ReactNode, useRef, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View, type ViewInstance } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSnapshot } from "valtio";

import type { Size } from "@/map/camera";
import { MapCanvas } from "@/map/components/MapCanvas";
import type { Graphics } from "@/map/graphics";
import { LiveCameraContext, useLiveCamera } from "@/map/hooks/useLiveCamera";
import { type MapPresses, useMapGestures } from "@/map/hooks/useMapGestures";
import { useMouse } from "@/map/hooks/useMouse";
import type { MapLayer } from "@/map/layer";
import { mapActivity, mapView } from "@/map/store";

interface Props extends MapPresses {
  graphics: Graphics;
  /** From the bottom up. Keep the array the same between renders. */
  layers: readonly MapLayer[];
  /** `MapPin`s. */
  children?: ReactNode;
}

export function MapView({ graphics, layers, onTap, onLongPress, children }: Props) {
  const view = useRef<ViewInstance>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const live = useLiveCamera(size);
  const gestures = useMapGestures(live, { onTap, onLongPress });
  useMouse(view, live, onLongPress);

  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    mapView.size = { width: layout.width, height: layout.height };
    setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View ref={view} style={[StyleSheet.absoluteFill, styles.clipped]} onLayout={measure}>
      <GestureDetector gesture={gestures}>
        <View style={StyleSheet.absoluteFill} collapsable={false}>
          {size.width > 0 && <MapCanvas graphics={graphics} layers={layers} live={live} />}
          <ChartLabel />
        </View>
      </GestureDetector>
      <LiveCameraContext value={live}>{children}</LiveCameraContext>
    </View>
  );
}

/** Names the chart for screen readers, and says when it is still being drawn. */
function ChartLabel() {
  const { drawing } = useSnapshot(mapActivity);
  const { move } = useSnapshot(mapView);
  const busy = drawing || move !== null;
  return <View role="img" aria-label="Chart" aria-busy={busy} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({ clipped: { overflow: "hidden" } });
