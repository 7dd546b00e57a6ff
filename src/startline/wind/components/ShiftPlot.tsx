import { useState } from "react";
import { View } from "react-native";
import { Circle } from "react-native-svg";
import { useSnapshot } from "valtio";
import { monotonicMs } from "@/position/clock";
import { useFormat } from "@/settings/hooks/useFormat";
import { SHIFTS_SPAN_MS, shiftsAboutMean, windShifts } from "@/startline/wind/shifts";
import { axisTicks } from "@/ui/plot/geometry";
import { PlotLine } from "@/ui/plot/marks";
import { Plot, TimeAxis, type TimeFrame } from "@/ui/plot/Plot";
import { Section } from "@/ui/Section";
import { useAppearance } from "@/ui/useAppearance";
import { useNow } from "@/ui/useNow";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";

const BAND_MIN = 5;
const BANDS = Array.from({ length: SHIFTS_SPAN_MS / MINUTE_MS / BAND_MIN }, (_, i) => {
  const agoMin = SHIFTS_SPAN_MS / MINUTE_MS - i * BAND_MIN;
  const [from, to] = [-agoMin * MINUTE_MS, (BAND_MIN - agoMin) * MINUTE_MS];
  return { from, to, label: `${agoMin}–${agoMin - BAND_MIN}` };
});

export function ShiftPlot() {
  const format = useFormat();
  const { colors } = useAppearance();
  const [width, setWidth] = useState(0);
  useNow(5 * SECOND_MS);
  const nowMs = monotonicMs();
  const samples = useSnapshot(windShifts).samples.filter(
    ({ atMs }) => nowMs - atMs <= SHIFTS_SPAN_MS,
  );
  if (samples.length < 2) return null;

  const { meanDeg, shiftsDeg } = shiftsAboutMean(samples);
  const points = samples.map(({ atMs, joined }, i) => ({
    x: atMs - nowMs,
    y: shiftsDeg[i],
    joined,
  }));
  const line = points.flatMap((point) => (point.joined ? point : [{ ...point, y: NaN }, point]));
  const dots = points.filter(({ joined }, i) => !joined && !points[i + 1]?.joined);
  const latest = Math.round(shiftsDeg[shiftsDeg.length - 1]);
  const side = latest === 0 ? "on" : `${Math.abs(latest)}° ${latest > 0 ? "right" : "left"} of`;
  const summary = `${side} the mean of ${format.bearing(meanDeg)}`;
  // The margin keeps the newest dot whole.
  const time: TimeFrame = { width, extent: [-SHIFTS_SPAN_MS, 20 * SECOND_MS], bands: BANDS };
  return (
    <Section
      title={`Shifts: ${summary}`}
      footer="Degrees against minutes ago. Up is a shift to the right."
      padded
    >
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Plot
            label={`Wind shifts, latest ${summary}`}
            time={time}
            height={110}
            ticks={axisTicks([-5, 5, ...shiftsDeg], 10)}
          >
            {(frame) => (
              <>
                <PlotLine
                  frame={frame}
                  color={colors.accent}
                  xs={line.map(({ x }) => x)}
                  ys={line.map(({ y }) => y)}
                />
                {dots.map(({ x, y }, i) => (
                  <Circle key={i} cx={frame.x(x)} cy={frame.y(y)} r={4} fill={colors.accent} />
                ))}
              </>
            )}
          </Plot>
        )}
        {width > 0 && <TimeAxis time={time} />}
      </View>
    </Section>
  );
}
