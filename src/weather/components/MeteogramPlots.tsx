import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { chartTime, showTime } from "@/map/time";
import { useFormat } from "@/settings/hooks/useFormat";
import { nearestIndex, windowOf } from "@/ui/plot/geometry";
import type { TimeFrame } from "@/ui/plot/Plot";
import { Section } from "@/ui/Section";
import { Segments } from "@/ui/Segments";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { DAY_MS, HOUR_MS } from "@/units/measures";
import { MeteogramPanel } from "@/weather/components/MeteogramPanel";
import { PressureHistogram } from "@/weather/components/PressureHistogram";
import type { Compared } from "@/weather/hooks/usePointSeries";
import { PANELS } from "@/weather/meteogram/panels";
import { describeOrigin } from "@/weather/meteogram/words";

const SPANS = [2, 5, 16].map((days) => ({ value: days * DAY_MS, label: `${days} days` }));

/** The plots, over a stretch of days that follows the slider. */
export function MeteogramPlots({ series, rival, histogram }: Compared & { histogram: boolean }) {
  const format = useFormat();
  const { timeMs } = useSnapshot(chartTime);
  const [width, setWidth] = useState(0);
  const [spanMs, setSpanMs] = useState(SPANS[1].value);
  const { times } = series;
  const [first, last] = [times[0], times[times.length - 1]];
  const [start, setStart] = useState(first);
  const [from, to] = windowOf([first, last], spanMs, start, timeMs);
  if (from !== start) setStart(from);
  const time = useMemo<TimeFrame>(
    () => ({ width, extent: [from, to], bands: format.days(from, to) }),
    [width, from, to, format],
  );

  const nearest = nearestIndex(times, timeMs);
  const isCovered =
    timeMs >= first && timeMs <= last && Math.abs(times[nearest] - timeMs) < HOUR_MS;
  const cursor = {
    sample: isCovered ? nearest : -1,
    atMs: isCovered ? times[nearest] : timeMs,
    onMove: (toMs: number) => showTime(times[nearestIndex(times, toMs)]),
  };
  const spans = SPANS.filter((_, i) => i === 0 || SPANS[i - 1].value < last - first);
  const panels = PANELS.filter(({ quantities }) =>
    quantities.some((each) => series.tracks[each] ?? rival?.tracks[each]),
  );
  return (
    <>
      <Section padded>
        <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.stack}>
          <View>
            <Text variant="heading" tabular>
              {format.dateTime(cursor.atMs)}
            </Text>
            {rival && !histogram && (
              <Text variant="caption" tone="warning">
                {rival.origins.length > 0
                  ? `Dashed: ${describeOrigin(rival.origins[0], format)}`
                  : "The second file has no data for this place and these days."}
              </Text>
            )}
          </View>
          {width > 0 &&
            (histogram ? (
              <PressureHistogram series={series} time={time} cursor={cursor} />
            ) : (
              panels.map((panel) => (
                <MeteogramPanel
                  key={panel.quantities[0]}
                  {...{ panel, series, rival, time, cursor }}
                />
              ))
            ))}
        </View>
      </Section>
      {spans.length > 1 && (
        <Segments title="Days shown" options={spans} value={spanMs} onChange={setSpanMs} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
