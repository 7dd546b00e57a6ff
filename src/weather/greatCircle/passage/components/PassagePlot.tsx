import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";

import { useFormat } from "@/settings/hooks/useFormat";
import { GUTTER, nearestIndex, type PlotFrame, scaleOf } from "@/ui/plot/geometry";
import { PlotLine } from "@/ui/plot/marks";
import { Plot, TimeAxis, type TimeFrame, valueScale } from "@/ui/plot/Plot";
import { PlotCursor } from "@/ui/plot/PlotCursor";
import { useAppearance } from "@/ui/useAppearance";
import { toUnit } from "@/units/preferences";
import { quantityTitle } from "@/weather/display";
import { distanceTicks, hatchPath, shadePaths } from "@/weather/greatCircle/passage/cells";
import type { PassageProfile, PassageQuantity } from "@/weather/greatCircle/passage/profile";
import { arrivalMs, type Pace, sailedM } from "@/weather/greatCircle/passage/progress";
import { colourOverSea, type ColourScale } from "@/weather/layers/colourScale";

const HEIGHT = 220;
const RING = 14;

interface Shown {
  profile: PassageProfile;
  quantity: PassageQuantity;
  scale: ColourScale;
  pace: Pace;
  /** The slowest and the fastest that the file was cut for. */
  bounds: readonly Pace[];
}

interface Props extends Shown {
  width: number;
  atMs: number;
  /** The index of the place being read. */
  place: number;
  onTouch: (timeMs: number, place: number) => void;
}

export function PassagePlot({ width, atMs, place, onTouch, ...shown }: Props) {
  const format = useFormat();
  const { colors } = useAppearance();
  const { times, distancesM } = shown.profile;
  const { time, ticks, ys } = useMemo(() => {
    const extent = [times[0], times[times.length - 1]] as const;
    const distances = distancesM.map((metres) => toUnit(metres, format.units.distance));
    const marks = distanceTicks(distances[distances.length - 1]);
    return {
      time: { width, extent, bands: format.days(...extent) },
      ticks: marks,
      ys: distances.map(valueScale(marks, HEIGHT)),
    };
  }, [width, times, distancesM, format]);
  const left = scaleOf(time.extent, [GUTTER, width])(atMs) - RING / 2;
  const touch = (toMs: number, y: number) =>
    onTouch(times[nearestIndex(times, toMs)], nearestIndex(ys, y));
  return (
    <View>
      <PlotCursor time={time} at={atMs} onMove={touch}>
        <Drawing {...shown} time={time} ticks={ticks} />
        {atMs >= time.extent[0] && atMs <= time.extent[1] && (
          <View
            style={[styles.ring, { left, top: ys[place] - RING / 2, borderColor: colors.text }]}
          />
        )}
      </PlotCursor>
      <TimeAxis time={time} />
    </View>
  );
}

/** Not drawn again while only the cursor moves. */
const Drawing = memo(function Drawing(props: Shown & { time: TimeFrame; ticks: number[] }) {
  const { profile, quantity, scale, pace, bounds, time, ticks } = props;
  const { name: theme, colors } = useAppearance();
  const unit = useFormat().units.distance;
  const lengthM = profile.distancesM[profile.distancesM.length - 1];
  const progress = (frame: PlotFrame, of: Pace) => {
    const xs = [of.departureMs, arrivalMs(of, lengthM)].map((timeMs) =>
      Math.max(time.extent[0], Math.min(time.extent[1], timeMs)),
    );
    return { frame, xs, ys: xs.map((timeMs) => sailedM(of, timeMs, lengthM)) };
  };
  const label = `${quantityTitle(quantity)} by distance along the track against time`;
  return (
    <Plot label={label} time={time} height={HEIGHT} ticks={ticks}>
      {({ x, y }) => {
        const frame = { x, y: (metres: number) => y(toUnit(metres, unit)) };
        const shades = shadePaths(profile, profile.values[quantity] ?? [], scale, frame);
        return (
          <>
            <Path
              d={hatchPath(time.width, frame.y(lengthM), frame.y(0))}
              stroke={colors.secondary}
              strokeOpacity={0.3}
            />
            {shades.map(({ fraction, path }) => (
              <Path
                key={fraction}
                d={path}
                fill={`rgb(${colourOverSea(scale, theme, fraction)})`}
              />
            ))}
            {bounds.map((bound, i) => (
              <PlotLine key={i} {...progress(frame, bound)} color={colors.text} thin dashed />
            ))}
            <PlotLine {...progress(frame, pace)} color={colors.text} />
          </>
        );
      }}
    </Plot>
  );
});

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2.5,
    pointerEvents: "none",
  },
});
