import { useMemo, useState } from "react";
import { View } from "react-native";
import { Circle } from "react-native-svg";

import { showTime } from "@/map/time";
import { useFormat } from "@/settings/hooks/useFormat";
import type { TideEvent } from "@/tides/engine/station";
import { valueAt } from "@/tides/prediction";
import type { Station } from "@/tides/store";
import { axisTicks } from "@/ui/plot/geometry";
import { PlotLine } from "@/ui/plot/marks";
import { Plot, TimeAxis } from "@/ui/plot/Plot";
import { PlotCursor } from "@/ui/plot/PlotCursor";
import { useAppearance } from "@/ui/useAppearance";
import { MINUTE_MS } from "@/units/measures";
import { toUnit } from "@/units/preferences";

const STEPS = 144;
const BANDS = 4;

interface Props {
  station: Station;
  from: number;
  to: number;
  events: readonly TideEvent[];
  atMs: number;
}

/** One day of a station. Its cursor is the chart's time. */
export function TideCurve({ station, from, to, events, atMs }: Props) {
  const format = useFormat();
  const { colors } = useAppearance();
  const [width, setWidth] = useState(0);
  const isHeight = station.kind === "height";
  const unit = isHeight ? format.units.depth : format.units.speed;
  const { xs, ys } = useMemo(() => {
    const times = Array.from({ length: STEPS + 1 }, (_, i) => from + ((to - from) * i) / STEPS);
    return { xs: times, ys: times.map((time) => toUnit(valueAt(station.predictor(), time), unit)) };
  }, [station, from, to, unit]);
  const span = (to - from) / BANDS;
  const bands = Array.from({ length: BANDS }, (_, i) => ({
    from: from + i * span,
    to: from + (i + 1) * span,
    // A label stands at the middle of its band. The zone is named above the plot.
    label: format.time(from + (i + 0.5) * span).replace(/ \w+$/, ""),
  }));
  const time = { width, extent: [from, to] as const, bands };
  const label = isHeight ? "Height of tide" : "Speed of current";
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <>
          <PlotCursor time={time} at={atMs} onMove={(ms) => showTime(Math.min(ms, to - MINUTE_MS))}>
            <Plot label={label} time={time} height={150} ticks={axisTicks([0, ...ys], 1)}>
              {(frame) => (
                <>
                  <PlotLine frame={frame} xs={[from, to]} ys={[0, 0]} color={colors.text} thin />
                  <PlotLine frame={frame} xs={xs} ys={ys} color={colors.accent} />
                  {events.map(({ timeMs, value }) => (
                    <Circle
                      key={timeMs}
                      cx={frame.x(timeMs)}
                      cy={frame.y(toUnit(value, unit))}
                      r={4}
                      fill={colors.accent}
                    />
                  ))}
                </>
              )}
            </Plot>
          </PlotCursor>
          <TimeAxis time={time} />
        </>
      )}
    </View>
  );
}
