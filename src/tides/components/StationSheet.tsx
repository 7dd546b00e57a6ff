import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { messageOf } from "@/bytes/errors";
import { useMarkedPlace } from "@/map/hooks/useChartFocus";
import { chartTime, showTime } from "@/map/time";
import { useFormat } from "@/settings/hooks/useFormat";
import { TideCurve } from "@/tides/components/TideCurve";
import { EVENT_TITLES, setOf } from "@/tides/engine/station";
import { useTideSources } from "@/tides/hooks/useTideSources";
import { valueAt } from "@/tides/prediction";
import { saveStation, type Station, type TideSource } from "@/tides/store";
import { Banner } from "@/ui/Banner";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { DAY_MS, MINUTE_MS } from "@/units/measures";

export function StationSheet() {
  const { id } = useLocalSearchParams();
  const { sources, loaded } = useTideSources();
  const station = sources.flatMap(({ stations }) => stations).find((one) => one.id === id);
  const source = sources.find((one) => one.id === station?.sourceId);
  useMarkedPlace(station ?? null);
  return (
    <Sheet title={station?.name.split(",")[0] ?? "Tide station"}>
      {station && source ? (
        <>
          <StationDay station={station} />
          <StationFacts key={station.id} station={station} source={source} />
        </>
      ) : (
        <EmptyState
          icon="waves"
          title={loaded ? "This station is not on this device" : "Reading tide data"}
          action={{ title: "Open Tides", onPress: () => router.navigate("/tides") }}
        />
      )}
    </Sheet>
  );
}

function StationDay({ station }: { station: Station }) {
  const format = useFormat();
  const { timeMs } = useSnapshot(chartTime);
  const days = format.days(timeMs - 2 * DAY_MS, timeMs + 2 * DAY_MS);
  const { from, to } = days.find((day) => day.to > timeMs) ?? days[0];
  const { events, problem } = useMemo(() => {
    try {
      station.predictor().at(timeMs);
      return { events: station.predictor().events(from, to) };
    } catch (error) {
      return { events: [], problem: messageOf(error) };
    }
  }, [station, from, to, timeMs]);
  const reading = (value: number) => {
    if (station.kind === "height") return format.depth(value);
    const setDeg = Math.abs(value) >= 0.05 ? setOf(station, value) : null;
    return format.speed(Math.abs(value)) + (setDeg === null ? "" : ` to ${format.bearing(setDeg)}`);
  };
  const value = valueAt(station.predictor(), timeMs);
  const change = valueAt(station.predictor(), timeMs + MINUTE_MS) - value;
  const trend = change > 0 ? ", rising" : change < 0 ? ", falling" : "";
  const side = station.kind === "height" ? undefined : "Flood is above the line, and ebb below.";
  return (
    <>
      <Section padded footer={side}>
        <View style={styles.row}>
          <IconButton
            icon="previous"
            label="Day before"
            onPress={() => showTime(timeMs - DAY_MS)}
          />
          <View style={styles.reading}>
            <Text variant="heading" tabular testID="tide-reading">
              {reading(value)}
              {station.kind === "height" && trend}
            </Text>
            <Text variant="caption" tone="secondary" tabular>
              {format.dateTime(timeMs)}
            </Text>
          </View>
          <IconButton icon="next" label="Day after" onPress={() => showTime(timeMs + DAY_MS)} />
        </View>
        {problem ? (
          <Banner tone="warning" message={problem} />
        ) : (
          <TideCurve station={station} from={from} to={to} events={events} atMs={timeMs} />
        )}
      </Section>
      {events.length > 0 && (
        <Section footer="Wind, pressure and rivers change the real tide.">
          {events.map((event) => (
            <Row
              key={event.timeMs}
              title={EVENT_TITLES[event.kind]}
              subtitle={format.dayTime(event.timeMs)}
              value={event.kind === "slack" ? undefined : reading(event.value)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function StationFacts({ station, source }: { station: Station; source: TideSource }) {
  const format = useFormat();
  const [problem, setProblem] = useState<string>();
  const update = () => {
    setProblem(undefined);
    saveStation(station.id).catch((error) => setProblem(messageOf(error)));
  };
  return (
    <>
      <Section>
        <Row title={station.name} subtitle={format.position(station)} />
        {station.kind === "height" && <Row title="Datum" subtitle={station.datum ?? "Not given"} />}
        <Row title="Station's time zone" subtitle={station.timeZone ?? "Not given"} />
        {source.endMs === undefined ? (
          <Row title="Source" subtitle={source.name} />
        ) : (
          <Row
            title="Update predictions"
            subtitle={`Saved until ${format.fullTime(source.endMs)}`}
            tone="accent"
            onPress={update}
          />
        )}
      </Section>
      {problem && <Banner tone="danger" message={problem} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  reading: { flex: 1, alignItems: "center" },
});
