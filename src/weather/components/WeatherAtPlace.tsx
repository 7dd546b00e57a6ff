import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import type { GeoPoint } from "@/geo/position";
import { chartTime } from "@/map/time";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { Section } from "@/ui/Section";
import { Stat } from "@/ui/Stat";
import { Text } from "@/ui/Text";
import { useJob } from "@/ui/useJob";
import { useActiveForecast } from "@/weather/hooks/useActiveForecast";
import { readPoint } from "@/weather/point";

/** The wind at a place, at the slider's time. */
export function WeatherAtPlace({ at }: { at: GeoPoint }) {
  const format = useFormat();
  const forecast = useActiveForecast();
  const { timeMs } = useSnapshot(chartTime);
  const { value, error } = useJob(
    useCallback(() => readPoint(forecast, at, timeMs), [forecast, at, timeMs]),
  );
  if (forecast.files.length === 0) return null;
  if (error) return <Banner tone="danger" message={error} />;
  if (!value) return null;
  const { wind, origins } = value;
  const source = origins.wind && `${origins.wind.name}, run ${format.age(origins.wind.runTimeMs)}`;
  return (
    <Section padded footer={source}>
      {wind ? (
        <View style={styles.figures}>
          <Stat label="Wind" value={format.windSpeed(wind.speedKn)} />
          <Stat label="From" value={format.bearing(wind.directionDeg)} />
        </View>
      ) : (
        <Text variant="figure" tone="secondary">
          No data
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: "row", gap: 40 } });
