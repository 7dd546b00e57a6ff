import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { Text } from "@/ui/Text";
import { useAppearance } from "@/ui/useAppearance";
import { fromUnit, toUnit, type Unit } from "@/units/preferences";
import { roundTicks } from "@/units/ticks";
import { colourAt, type ColourScale } from "@/weather/layers/colourScale";

const STOPS = Array.from({ length: 21 }, (_, i) => i / 20);

interface Props {
  title: string;
  scale: ColourScale;
  unit: Unit;
}

export function ColourBar({ title, scale, unit }: Props) {
  const { name: theme } = useAppearance();
  const ticks = roundTicks(toUnit(scale.min, unit), toUnit(scale.max, unit), 5)
    .map((value) => ({ value, at: (fromUnit(value, unit) - scale.min) / (scale.max - scale.min) }))
    .filter(({ at }) => at < 0.93);
  return (
    <View accessible aria-label={`Colour bar: ${title} in ${unit.symbol}`} style={styles.row}>
      <Text variant="caption" bold>
        {title}{" "}
        <Text variant="caption" tone="secondary">
          {unit.symbol}
        </Text>
      </Text>
      <View style={styles.bar}>
        <Svg width="100%" height={20} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="colours">
              {STOPS.map((at) => (
                <Stop key={at} offset={at} stopColor={`rgb(${colourAt(scale, theme, at)})`} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={20} rx={6} fill="url(#colours)" />
        </Svg>
        {ticks.map(({ value, at }) => (
          <Text
            key={value}
            variant="caption"
            tabular
            style={[styles.tick, { left: `${at * 100}%` }, at < 0.05 && styles.firstTick]}
          >
            {value}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 8 },
  bar: { flex: 1, height: 20 },
  tick: { position: "absolute", width: 48, marginLeft: -24, textAlign: "center" },
  firstTick: { marginLeft: 5, textAlign: "left" },
});
