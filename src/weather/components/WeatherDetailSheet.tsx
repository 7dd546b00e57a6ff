import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useSnapshot } from "valtio";

import { showArea } from "@/map/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { useActiveForecast } from "@/weather/hooks/useActiveForecast";
import { weatherLibrary } from "@/weather/store";

export function WeatherDetailSheet() {
  const format = useFormat();
  const { id } = useLocalSearchParams();
  const { files, loaded } = useSnapshot(weatherLibrary);
  const forecast = useActiveForecast();
  const file = files.find((each) => each.id === id && each.status === "ready");
  const bbox = file?.bbox;
  useEffect(() => void (bbox && showArea(bbox)), [bbox]);

  if (!file) {
    return (
      <Sheet title="Weather file" parent="/weather">
        {loaded && <EmptyState title="This file is no longer aboard" />}
      </Sheet>
    );
  }
  return (
    <Sheet title={file.name} parent="/weather">
      {file.isSample && !forecast.isSample && (
        <Banner message="The sample stays off the chart while a real forecast is aboard." />
      )}
      <Section>
        <Row title="Model" value={file.model} />
        <Row title="Run" value={format.fullTime(file.runTime)} />
        <Row title="Area" value={format.area(bbox)} />
        <Row title="Layers" value={file.params.join(", ")} />
      </Section>
      <Button title="Plan a route" icon="route" onPress={() => router.push("/routing")} />
    </Sheet>
  );
}
