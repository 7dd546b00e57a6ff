import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { type Extent, GUTTER, type PlotFrame, type Scale, scaleOf } from "@/ui/plot/geometry";
import { Text } from "@/ui/Text";
import { useAppearance } from "@/ui/useAppearance";

const MARGIN = 8;

/** What the plots of one stack share. */
export interface TimeFrame {
  width: number;
  extent: Extent;
  /** The stretches of the time axis, such as days. Every second one is shaded. */
  bands: readonly { from: number; to: number; label: string }[];
}

interface PlotProps {
  label: string;
  time: TimeFrame;
  height: number;
  /** The first and the last bound the value axis. */
  ticks: readonly number[];
  /** Room above the values, as for a row of arrows. */
  headroom?: number;
  children: (frame: PlotFrame) => ReactNode;
}

export function valueScale(ticks: readonly number[], height: number, headroom = 0): Scale {
  return scaleOf([ticks[0], ticks[ticks.length - 1]], [height - MARGIN, MARGIN + headroom]);
}

/** The axes and the grid of values against time. */
export function Plot({ label, time, height, ticks, headroom = 0, children }: PlotProps) {
  const { colors } = useAppearance();
  const x = scaleOf(time.extent, [0, time.width - GUTTER]);
  const y = valueScale(ticks, height, headroom);
  const crowded = y(ticks[0]) - y(ticks[1]) < 16;
  return (
    <View accessible role="img" aria-label={label} style={{ height, paddingLeft: GUTTER }}>
      <Svg width={time.width - GUTTER} height={height}>
        {time.bands.map(
          ({ from, to }, i) =>
            i % 2 === 1 && (
              <Rect
                key={from}
                x={x(from)}
                width={x(to) - x(from)}
                height={height}
                fill={colors.surface}
              />
            ),
        )}
        <Path
          d={ticks.map((tick) => `M0 ${y(tick)}H${time.width}`).join("")}
          stroke={colors.separator}
        />
        {children({ x, y })}
      </Svg>
      {ticks
        .filter((_, i) => !crowded || i % 2 === 0)
        .map((tick) => (
          <AxisLabel key={tick} text={String(tick)} place={{ ...styles.value, top: y(tick) - 8 }} />
        ))}
    </View>
  );
}

/** The names of the bands, as many as fit. */
export function TimeAxis({ time }: { time: TimeFrame }) {
  const x = scaleOf(time.extent, [GUTTER, time.width]);
  const placed: { left: number; label: string }[] = [];
  for (const [i, { from, to, label }] of time.bands.entries()) {
    // The stub of a first band would crowd out the name of the whole one after it.
    if (i === 0 && time.bands.length > 1 && x(to) - x(from) < LABEL_WIDTH * 0.8) continue;
    const left = (x(from) + x(to) - LABEL_WIDTH) / 2;
    const isFree = left >= (placed.at(-1)?.left ?? -Infinity) + LABEL_WIDTH;
    const fits = left >= GUTTER - 12 && left + LABEL_WIDTH <= time.width + 8;
    if (isFree && fits) placed.push({ left, label });
  }
  return (
    <View aria-hidden style={styles.axis}>
      {placed.map(({ left, label }) => (
        <AxisLabel key={left} text={label} place={{ ...styles.band, left }} />
      ))}
    </View>
  );
}

function AxisLabel({ text, place }: { text: string; place: object }) {
  return (
    <Text tone="secondary" tabular allowFontScaling={false} style={[styles.label, place]}>
      {text}
    </Text>
  );
}

const LABEL_WIDTH = 48;

const styles = StyleSheet.create({
  label: { position: "absolute", fontSize: 12, lineHeight: 16, userSelect: "none" },
  value: { left: 0, width: GUTTER - 5, textAlign: "right" },
  band: { width: LABEL_WIDTH, textAlign: "center" },
  axis: { height: 16 },
});
