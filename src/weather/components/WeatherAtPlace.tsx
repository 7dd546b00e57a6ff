import { router } from "expo-router";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { toLinkParam } from "@/geo/link";
import type { GeoPoint } from "@/geo/position";
import { chartTime } from "@/map/time";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Stat } from "@/ui/Stat";
import { Text } from "@/ui/Text";
import { useJob } from "@/ui/useJob";
import type { Forecast } from "@/weather/forecast";
import { useActiveForecast } from "@/weather/hooks/useActiveForecast";
import { describeOrigin, readingRows } from "@/weather/meteogram/words";
import { readPoint } from "@/weather/point";

interface Props {
  at: GeoPoint;
  /** One file to read, in place of the chart's forecast. */
  only?: Forecast;
}

/** The weather at a place at the slider's time, wind first, and the way to its plots. */
export function WeatherAtPlace({ at, only }: Props) {
  const format = useFormat();
  const active = useActiveForecast();
  const forecast = only ?? active;
  const { timeMs } = useSnapshot(chartTime);
  const { lat, lon } = at;
  const { value, error } = useJob(
    useCallback(
      function* () {
        return { lat, lon, timeMs, reading: yield* readPoint(forecast, { lat, lon }, timeMs) };
      },
      [forecast, lat, lon, timeMs],
    ),
  );
  if (forecast.files.length === 0) return null;
  if (error) return <Banner tone="danger" message={error} />;
  // The last answer stays while the next is read: under its own time, and never for another place.
  if (value?.lat !== lat || value.lon !== lon) return null;

  const { wind, origins } = value.reading;
  const rows = readingRows(value.reading, format);
  const source = origins.wind ? describeOrigin(origins.wind, format) : rows[0]?.source;
  const open = (view: string) => {
    const params = { at: toLinkParam(at), view, ...(only && { file: only.files[0].id }) };
    router.push({ pathname: "/weather/meteogram", params });
  };
  return (
    <>
      <Section footer={source && `${format.dateTime(value.timeMs)} · ${source}`}>
        {wind && (
          <View style={styles.figures}>
            <Stat label="Wind" value={format.windSpeed(wind.speedKn)} />
            <Stat label="From" value={format.bearing(wind.directionDeg)} />
          </View>
        )}
        {!source && (
          <Text variant="figure" tone="secondary" style={styles.figures}>
            No data
          </Text>
        )}
        {rows.map((row) => (
          <Row
            key={row.title}
            title={row.title}
            value={row.value}
            subtitle={row.source === source ? undefined : row.source}
          />
        ))}
      </Section>
      <Section>
        <Row title="Meteogram" icon="plot" chevron onPress={() => open("plots")} />
        {forecast.timeRange("pressure") && (
          <Row title="Pressure histogram" icon="weather" chevron onPress={() => open("pressure")} />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: "row", gap: 40, padding: 16 } });
