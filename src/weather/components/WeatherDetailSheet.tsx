import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { useSnapshot } from "valtio";

import { FullTier } from "@/account/components/FullTier";
import { messageOf } from "@/bytes/errors";
import { bboxWidthDeg } from "@/geo/bbox";
import { type GeoPoint, wrap180 } from "@/geo/position";
import { useChartTaps, useMarkedPlace } from "@/map/hooks/useChartFocus";
import { showArea } from "@/map/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { activeWeather, changeWeatherChoice, reveal, weatherChoice } from "@/weather/active";
import { WeatherAtPlace } from "@/weather/components/WeatherAtPlace";
import { WeatherFileActions } from "@/weather/components/WeatherFileActions";
import { WeatherFileFacts } from "@/weather/components/WeatherFileFacts";
import { WeatherLayerChoices } from "@/weather/components/WeatherLayerChoices";
import { corridorOf } from "@/weather/greatCircle/section";
import type { GribFile } from "@/weather/gribFiles";
import { useFileForecast } from "@/weather/hooks/useFileForecast";
import { setEnsembleChoice, weatherLibrary } from "@/weather/store";

interface Props {
  /** Opens routing, with the points of a corridor file's track. */
  onPlanRoute(via?: readonly GeoPoint[]): void;
}

export function WeatherDetailSheet(props: Props) {
  const { id } = useLocalSearchParams();
  const { files, loaded } = useSnapshot(weatherLibrary);
  const file = files.find((each) => each.id === id && each.status === "ready");
  return (
    <Sheet title={file?.name ?? "Weather file"} parent="/weather">
      {file ? (
        <FullTier feature={file.isGreatCircle ? "greatCircle" : "weather"}>
          <FileDetail key={file.id} file={file} {...props} />
        </FullTier>
      ) : (
        loaded && <EmptyState title="This file is no longer aboard" />
      )}
    </Sheet>
  );
}

function FileDetail({ file, onPlanRoute }: Props & { file: GribFile }) {
  const format = useFormat();
  const { forecast, error } = useFileForecast(file.id);
  const isInUse = useSnapshot(activeWeather).forecast.files.some(({ id }) => id === file.id);
  const { pinnedFileId } = useSnapshot(weatherChoice);
  const [tapped, setTapped] = useState<GeoPoint | null>(null);
  const [problem, setProblem] = useState<string>();
  const { bbox } = file;
  const middle = useMemo(
    () => bbox && { lat: (bbox[0] + bbox[2]) / 2, lon: wrap180(bbox[1] + bboxWidthDeg(bbox) / 2) },
    [bbox],
  );
  const via = forecast && corridorOf(forecast)?.via;
  // The middle of a corridor's box is often outside it.
  const at = tapped ?? via?.[0] ?? middle;
  useChartTaps(setTapped);
  useMarkedPlace(at);
  useEffect(() => void (bbox && showArea(bbox)), [bbox]);
  useEffect(() => void (forecast && isInUse && reveal(forecast)), [forecast, isInUse]);
  const [ensemble] = forecast?.members() ?? [];
  // Or the rows below would jump down under a finger when the layers arrive.
  if (!forecast && !error) return <Text tone="secondary">Reading the forecast…</Text>;

  return (
    <>
      {!!(error ?? problem) && <Banner tone="danger" message={error ?? problem} />}
      {!!file.message && <Banner tone="warning" message={file.message} />}
      {file.isSample && !isInUse && !pinnedFileId && (
        <Banner message="The sample stays off the chart while a real forecast is aboard." />
      )}
      {via && (
        <Section>
          <Row
            icon="plot"
            title="Passage view"
            chevron
            onPress={() => router.push(`/weather/passage?file=${file.id}`)}
          />
          <Row icon="route" title="Route this passage" chevron onPress={() => onPlanRoute(via)} />
        </Section>
      )}
      {forecast && at && (
        <>
          <WeatherLayerChoices forecast={forecast} />
          <Section title="Point query">
            <Row
              icon="pin"
              title={format.position(at)}
              subtitle="Tap the chart to move the point."
            />
          </Section>
          <WeatherAtPlace at={at} only={forecast} />
        </>
      )}
      <WeatherFileFacts file={file} forecast={forecast} />
      <Section>
        <SwitchRow
          title="Use only this file"
          subtitle="Otherwise the newest, finest file is used at each place."
          value={pinnedFileId === file.id}
          onChange={(on) => changeWeatherChoice({ pinnedFileId: on ? file.id : null })}
        />
        {ensemble && (
          <ChoiceRow
            title="Ensemble"
            options={ensemble.choices.map((value) => ({
              value,
              label: value === "mean" ? "Mean" : `Member ${value}`,
            }))}
            value={ensemble.chosen}
            onChange={(choice) =>
              setEnsembleChoice(file.id, choice).catch((cause) => setProblem(messageOf(cause)))
            }
          />
        )}
      </Section>
      {!via && <Button title="Plan a route" icon="route" onPress={() => onPlanRoute()} />}
      <WeatherFileActions file={file} />
    </>
  );
}
