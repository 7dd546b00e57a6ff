import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { usePlaceInSight } from "@/map/hooks/useProjection";
import { chartTime } from "@/map/time";
import { useFormat } from "@/settings/hooks/useFormat";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useJob } from "@/ui/useJob";
import { useNow } from "@/ui/useNow";
import { DAY_MS, MINUTE_MS } from "@/units/measures";
import type { Forecast } from "@/weather/forecast";
import type { Quantity } from "@/weather/quantities";

/** One line: the file that answers at the middle of the chart, and the age of its run. */
export function WeatherSource({ forecast, quantity }: { forecast: Forecast; quantity: Quantity }) {
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const { timeMs } = useSnapshot(chartTime);
  const { lat, lon } = usePlaceInSight();
  const { value: origin } = useJob(
    useCallback(
      () => originAt(forecast, quantity, lat, lon, timeMs),
      [forecast, quantity, lat, lon, timeMs],
    ),
  );
  return (
    <View testID="weather-source" style={styles.row}>
      <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.name}>
        {origin === null ? "No forecast at the chart's centre" : (origin?.name ?? " ")}
      </Text>
      {origin && (
        <Text variant="caption" tone={nowMs - origin.runTimeMs > DAY_MS ? "warning" : "secondary"}>
          Run {format.age(origin.runTimeMs, nowMs)}
        </Text>
      )}
    </View>
  );
}

function* originAt(
  forecast: Forecast,
  quantity: Quantity,
  lat: number,
  lon: number,
  timeMs: number,
) {
  const sampler = yield* forecast.sampler(quantity, timeMs, timeMs);
  const origin = sampler.trace(lat, lon, timeMs, new Float64Array(2));
  // With one file there is no doubt, even when the centre is on land or outside it.
  return origin ?? forecast.onlyOrigin(quantity) ?? null;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.sm },
  name: { flex: 1 },
});
