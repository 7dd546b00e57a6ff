import { Canvas, createPicture, Picture } from "@shopify/react-native-skia";
import { useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import type { Graphics } from "@/map/graphics";
import { loadGraphics } from "@/map/hooks/loadGraphics";
import { drawLineUp } from "@/startline/picture/draw";
import type { LineUpScene } from "@/startline/picture/scene";
import { Text } from "@/ui/Text";
import { radii } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

/** The UI thread may still be drawing a picture for a moment after it has been replaced. */
const DISPOSE_AFTER_MS = 2000;
/** Any lower, and the ends, their names and the boat fall on one another. */
const LEAST_HEIGHT = 72;

let loading: Promise<Graphics> | undefined;

/** The line-up picture. It fills its parent unless `style` gives it a size. */
export function LineUp({ scene, style }: { scene: LineUpScene; style?: ViewProps["style"] }) {
  const { colors } = useAppearance();
  const [graphics, setGraphics] = useState<Graphics>();
  const [fault, setFault] = useState<string>();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  useEffect(() => {
    (loading ??= loadGraphics()).then(setGraphics, (error: Error) => {
      loading = undefined;
      setFault(error.message);
    });
  }, []);

  // The numbers beside the picture go first.
  const shown = useDeferredValue(scene);
  const picture = useMemo(() => {
    if (!graphics || width === 0 || height < LEAST_HEIGHT) return null;
    return createPicture((canvas) =>
      drawLineUp(canvas, graphics, { ...shown, size: { width, height }, colors }),
    );
  }, [graphics, shown, width, height, colors]);
  const drawn = useRef(picture);
  useEffect(() => {
    const replaced = drawn.current;
    drawn.current = picture;
    if (replaced !== picture) setTimeout(() => replaced?.dispose(), DISPOSE_AFTER_MS);
  }, [picture]);

  return (
    <View
      role="img"
      aria-label="Line-up"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.frame,
        height >= LEAST_HEIGHT && { backgroundColor: colors.card },
        style ?? styles.fill,
      ]}
    >
      {!!fault && <Text tone="danger">{fault}</Text>}
      {picture && (
        <Canvas style={StyleSheet.absoluteFill}>
          <Picture picture={picture} />
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.lg, overflow: "hidden" },
  fill: { flex: 1 },
});
