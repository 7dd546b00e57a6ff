import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text, type Tone } from "@/ui/Text";

/** A generous width for one bold digit, as a part of its height. */
const DIGIT_WIDTH = 0.66;

interface BigFigureProps {
  value: string;
  /** The type size, unless the value would not fit. */
  size: number;
  tone?: Tone;
  testID: string;
}

/** A number that is read at a glance from across the cockpit. */
export function BigFigure({ value, size, tone, testID }: BigFigureProps) {
  const [width, setWidth] = useState(Infinity);
  // Colons, points and spaces take half a digit's width.
  const digits = (value.length + value.replace(/[:. ]/g, "").length) / 2;
  const fontSize = Math.min(size, Math.max(1, width / (DIGIT_WIDTH * digits)));
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text
        testID={testID}
        variant="figure"
        tone={tone}
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.figure, { fontSize, lineHeight: size * 1.05 }]}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { textAlign: "center" } });
