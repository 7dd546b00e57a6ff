import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/settings/hooks/useFormat";
import { EmptyState } from "@/ui/EmptyState";
import { axisTicks } from "@/ui/plot/geometry";
import { PlotBars } from "@/ui/plot/marks";
import { Plot, TimeAxis, type TimeFrame } from "@/ui/plot/Plot";
import { PlotCursor } from "@/ui/plot/PlotCursor";
import { Stat } from "@/ui/Stat";
import { Text, type Tone } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { toUnit } from "@/units/preferences";
import type { SeriesCursor } from "@/weather/components/MeteogramPanel";
import type { PointSeries } from "@/weather/meteogram/series";
import {
  describeTendency,
  pressureBars,
  pressureTendencies,
  type Trend,
  trendOf,
} from "@/weather/meteogram/tendency";

const LEAST_SPAN_HPA = 10;

const TRENDS: Record<Trend, { title: string; tone: Tone }> = {
  rising: { title: "Rising", tone: "accent" },
  steady: { title: "Steady", tone: "secondary" },
  falling: { title: "Falling", tone: "warning" },
  fallingFast: { title: "Falling quickly", tone: "danger" },
};

interface Props {
  series: PointSeries;
  time: TimeFrame;
  cursor: SeriesCursor;
}

/** Bars of pressure, and under them its change in 3 hours. */
export function PressureHistogram({ series, time, cursor }: Props) {
  const format = useFormat();
  const { colors } = useAppearance();
  const unit = format.units.pressure;
  const changes = useMemo(() => pressureTendencies(series), [series]);
  const plots = useMemo(() => {
    const bars = pressureBars(series);
    const plot = (label: string, key: "hpa" | "changeHpa", height: number) => {
      const shown = bars.map((bar) => ({ ...bar, value: toUnit(bar[key], unit) }));
      // Room under the lowest bar, so that it does not read as a gap.
      const held = shown.flatMap(({ value }) => [
        value,
        key === "hpa" ? value - unit.scale : -value,
      ]);
      const ticks = axisTicks(held, (key === "hpa" ? LEAST_SPAN_HPA : 4) * unit.scale);
      return (
        <Plot {...{ label, time, height, ticks }}>
          {(frame) =>
            Object.entries(TRENDS).map(([trend, { tone }]) => (
              <PlotBars
                key={trend}
                frame={frame}
                bars={shown.filter(({ changeHpa }) => trendOf(changeHpa) === trend)}
                base={key === "hpa" ? ticks[0] : 0}
                gap={1.5}
                color={colors[tone]}
              />
            ))
          }
        </Plot>
      );
    };
    return [plot("Pressure histogram", "hpa", 150), plot("Change in 3 hours", "changeHpa", 90)];
  }, [series, time, unit, colors]);

  const values = series.tracks.pressure?.values;
  if (!values)
    return (
      <EmptyState title="No pressure here" message="Use a file that has sea-level pressure." />
    );
  const change = changes[cursor.sample] ?? NaN;
  const trend = trendOf(change);
  return (
    <>
      <View style={styles.figures}>
        <Stat label="Pressure" value={format.pressure(values[cursor.sample])} />
        <Stat
          label={describeTendency(change)}
          value={`${trend === "rising" ? "+" : ""}${format.number(toUnit(change, unit), unit.decimals)}`}
          unit={`${unit.symbol} in 3 h`}
          tone={TRENDS[trend].tone}
        />
      </View>
      <PlotCursor time={time} at={cursor.atMs} onMove={cursor.onMove}>
        {plots[0]}
        <TimeAxis time={time} />
        {plots[1]}
      </PlotCursor>
      <Text variant="caption" tone="secondary">
        Change in 3 h:
        {Object.values(TRENDS).map(({ title, tone }) => (
          <Text key={title} variant="caption" tone={tone}>
            {`  ■\u00a0${title.replace(" ", "\u00a0")}`}
          </Text>
        ))}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl },
});
