import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { chartTime, showTime } from "@/map/time";
import { useFormat } from "@/settings/hooks/useFormat";
import { IconButton } from "@/ui/IconButton";
import { nearestIndex } from "@/ui/plot/geometry";
import { Table } from "@/ui/Table";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import type { PointSeries } from "@/weather/meteogram/series";
import { tableOf } from "@/weather/meteogram/words";

/** The files' own steps, a day at a time. The day is the slider's. */
export function MeteogramTable({ series }: { series: PointSeries }) {
  const format = useFormat();
  const { timeMs } = useSnapshot(chartTime);
  const { times } = series;
  const steps = useMemo(
    () =>
      series.times.flatMap((each, i) =>
        series.steps.has(each) ? { i, date: format.date(each) } : [],
      ),
    [series, format],
  );
  const stepTimes = steps.map(({ i }) => times[i]);
  const { date } = steps[nearestIndex(stepTimes, timeMs)] ?? {};
  const first = steps.findIndex((step) => step.date === date);
  const samples = steps.filter((step) => step.date === date).map(({ i }) => i);
  const showStep = (step: number) => step in stepTimes && showTime(stepTimes[step]);
  return (
    <View style={styles.stack}>
      <View style={styles.days}>
        <IconButton icon="back" label="Previous day" onPress={() => showStep(first - 1)} />
        <Text variant="heading">{date}</Text>
        <IconButton
          icon="chevron"
          label="Next day"
          onPress={() => showStep(first + samples.length)}
        />
      </View>
      <Table
        {...tableOf(series, samples, format)}
        selectedRow={samples.findIndex((i) => times[i] === timeMs)}
        onPressRow={(row) => showStep(first + row)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  days: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
