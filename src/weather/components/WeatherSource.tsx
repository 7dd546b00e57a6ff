import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import type { GeoPoint } from "@/geo/position";
import { usePlaceInSight } from "@/map/hooks/useProjection";
import { currentProjection } from "@/map/store";
import { chartTime } from "@/map/time";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useJob } from "@/ui/useJob";
import { useNow } from "@/ui/useNow";
import { DAY_MS, MINUTE_MS } from "@/units/measures";
import type { Forecast } from "@/weather/forecast";
import { firstOrigin } from "@/weather/point";
import type { Quantity } from "@/weather/quantities";

/** A file that follows the boat seldom reaches the middle of a view of the whole passage. */
function boatInView(): GeoPoint[] {
  const { lastFix } = boatData;
  const view = currentProjection();
  return lastFix && view.holds(view.toScreen(lastFix), 0) ? [lastFix] : [];
}

/** One line: the file that answers at the middle of the chart or else at the boat, and the age of its run. */
export function WeatherSource({ forecast, quantity }: { forecast: Forecast; quantity: Quantity }) {
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const { timeMs } = useSnapshot(chartTime);
  const { lat, lon } = usePlaceInSight();
  const { value: origin } = useJob(
    useCallback(
      () => firstOrigin(forecast, quantity, [{ lat, lon }, ...boatInView()], timeMs),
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

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.sm },
  name: { flex: 1 },
});
