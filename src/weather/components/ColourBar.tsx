import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { Text } from "@/ui/Text";
import { useAppearance } from "@/ui/useAppearance";
import type { Unit } from "@/units/preferences";
import { colourOverSea, type ColourScale, ticksOf } from "@/weather/layers/colourScale";

const STOPS = Array.from({ length: 21 }, (_, i) => i / 20);

interface Props {
  title: string;
  scale: ColourScale;
  unit: Unit;
}

export function ColourBar({ title, scale, unit }: Props) {
  const { name: theme } = useAppearance();
  const label = `Colour bar: ${title}${unit.symbol && ` in ${unit.symbol}`}`;
  return (
    <View accessible aria-label={label} style={styles.row}>
      <Text variant="caption" bold numberOfLines={2} style={styles.title}>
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
                <Stop key={at} offset={at} stopColor={`rgb(${colourOverSea(scale, theme, at)})`} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={20} rx={6} fill="url(#colours)" />
        </Svg>
        {ticksOf(scale, unit).map(({ label: figure, at }) => (
          <Text
            key={figure}
            variant="caption"
            tabular
            style={[styles.tick, { left: `${at * 100}%` }, at < 0.01 && styles.firstTick]}
          >
            {figure}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 8 },
  title: { maxWidth: "42%" },
  bar: { flex: 1, height: 20 },
  tick: { position: "absolute", width: 72, marginLeft: -36, textAlign: "center" },
  firstTick: { marginLeft: 5, textAlign: "left" },
});
