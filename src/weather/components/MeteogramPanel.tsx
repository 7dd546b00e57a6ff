import { Fragment, memo } from "react";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/settings/hooks/useFormat";
import { axisTicks } from "@/ui/plot/geometry";
import { PlotArrows, PlotBars, PlotLine } from "@/ui/plot/marks";
import { Plot, TimeAxis, type TimeFrame } from "@/ui/plot/Plot";
import { PlotCursor } from "@/ui/plot/PlotCursor";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { toUnit } from "@/units/preferences";
import { quantityTitle, quantityUnit } from "@/weather/display";
import type { Compared } from "@/weather/hooks/usePointSeries";
import type { Panel } from "@/weather/meteogram/panels";
import type { PointSeries } from "@/weather/meteogram/series";
import { describeSample } from "@/weather/meteogram/words";
import type { Quantity } from "@/weather/quantities";

const ARROW_ROW = 18;

export interface SeriesCursor {
  /** The index of the time under the cursor, or -1 where the series has none. */
  sample: number;
  atMs: number;
  onMove: (toMs: number) => void;
}

interface DrawingProps extends Compared {
  panel: Panel;
  time: TimeFrame;
}

/** One plot under its values at the cursor, which are also its key. */
export function MeteogramPanel({ cursor, ...drawing }: DrawingProps & { cursor: SeriesCursor }) {
  const format = useFormat();
  const { panel, series, rival, time } = drawing;
  const values = (of: PointSeries, isRival: boolean) => (
    <View style={styles.values}>
      {panel.quantities.map(
        (quantity, i) =>
          of.tracks[quantity] && (
            <Text key={quantity} variant="caption" tone="secondary" tabular>
              {isRival
                ? `Dashed ${quantityTitle(quantity).toLowerCase()}`
                : quantityTitle(quantity)}{" "}
              <Text
                variant="caption"
                bold
                tone={isRival ? "warning" : i === 0 ? "accent" : "secondary"}
              >
                {describeSample(of, quantity, cursor.sample, format)}
              </Text>
            </Text>
          ),
      )}
    </View>
  );
  return (
    <View>
      {values(series, false)}
      {rival && values(rival, true)}
      <PlotCursor time={time} at={cursor.atMs} onMove={cursor.onMove}>
        <Drawing {...drawing} />
      </PlotCursor>
      <TimeAxis time={time} />
    </View>
  );
}

/** Not drawn again while only the cursor moves. */
const Drawing = memo(function Drawing({ panel, series, rival, time }: DrawingProps) {
  const { colors } = useAppearance();
  const unit = quantityUnit(panel.quantities[0], useFormat().units);
  const xs = series.times;
  const shown = (of: PointSeries | undefined, quantity: Quantity) =>
    of?.tracks[quantity]?.values.map((value) => toUnit(value, unit)) ?? [];
  const lines = panel.quantities.map((each) => ({
    own: shown(series, each),
    other: shown(rival, each),
  }));
  const all = lines.flatMap(({ own, other }) => own.concat(other));
  const ticks = axisTicks(all, panel.leastSpan * unit.scale, panel.fromZero ? 0 : undefined);
  const arrowRows = [
    { bearings: panel.arrows && series.tracks[panel.arrows]?.towardsDeg, color: colors.accent },
    { bearings: panel.arrows && rival?.tracks[panel.arrows]?.towardsDeg, color: colors.warning },
  ].flatMap(({ bearings, color }) => (bearings ? { ys: bearings, color } : []));
  return (
    <Plot
      label={`${quantityTitle(panel.quantities[0])} plot in ${unit.symbol}`}
      time={time}
      height={panel.height}
      ticks={ticks}
      headroom={arrowRows.length * ARROW_ROW}
    >
      {(frame) => (
        <>
          {lines.map(({ own, other }, i) => (
            <Fragment key={i}>
              {panel.bars ? (
                // A rate holds for the time that leads up to it.
                <PlotBars
                  frame={frame}
                  base={0}
                  color={colors.accent}
                  bars={own.map((value, at) => ({
                    from: Number.isFinite(own[at - 1]) ? xs[at - 1] : xs[at],
                    to: xs[at],
                    value,
                  }))}
                />
              ) : (
                <PlotLine
                  {...{ frame, xs }}
                  ys={own}
                  thin={i > 0}
                  color={i > 0 ? colors.secondary : colors.accent}
                />
              )}
              <PlotLine {...{ frame, xs }} ys={other} thin={i > 0} color={colors.warning} dashed />
            </Fragment>
          ))}
          {arrowRows.map((row, i) => (
            <PlotArrows key={i} {...{ frame, xs, ...row }} top={(i + 0.6) * ARROW_ROW} />
          ))}
        </>
      )}
    </Plot>
  );
});

const styles = StyleSheet.create({
  values: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
});
