import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { toLinkParam } from "@/geo/link";
import type { GeoPoint } from "@/geo/position";
import { useChartTaps } from "@/map/hooks/useChartFocus";
import { useLinkedPlace } from "@/map/hooks/useLinkedPlace";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { EmptyState } from "@/ui/EmptyState";
import { ProgressBar } from "@/ui/ProgressBar";
import { Section } from "@/ui/Section";
import { Segments } from "@/ui/Segments";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { MeteogramPlots } from "@/weather/components/MeteogramPlots";
import { MeteogramTable } from "@/weather/components/MeteogramTable";
import { useActiveForecast } from "@/weather/hooks/useActiveForecast";
import { useFileForecast } from "@/weather/hooks/useFileForecast";
import { usePointSeries } from "@/weather/hooks/usePointSeries";
import { useWeatherFiles } from "@/weather/hooks/useWeatherFiles";
import { describeOrigins } from "@/weather/meteogram/words";
import { isInService } from "@/weather/store";

const VIEWS = [
  { value: "plots", label: "Meteogram" },
  { value: "table", label: "Table" },
  { value: "pressure", label: "Pressure" },
];

const moveTo = (at: GeoPoint) => router.setParams({ at: toLinkParam(at) });

/** The weather through time at the link's place, from the link's file or else the chart's. */
export function MeteogramSheet() {
  const format = useFormat();
  const at = useLinkedPlace();
  const { file, view = "plots" } = useLocalSearchParams<{ file?: string; view?: string }>();
  useChartTaps(moveTo);
  if (!at) return <Redirect href="/weather" />;
  return (
    <Sheet title={`${format.latitude(at.lat)}\n${format.longitude(at.lon)}`} parent="/weather">
      <Segments
        title="View"
        options={VIEWS}
        value={view}
        onChange={(next) => router.setParams({ view: next })}
      />
      <Meteogram at={at} fileId={file} view={view} />
    </Sheet>
  );
}

function Meteogram({ at, fileId, view }: { at: GeoPoint; fileId?: string; view: string }) {
  const format = useFormat();
  const files = useWeatherFiles();
  const active = useActiveForecast();
  const own = useFileForecast(fileId);
  const forecast = fileId ? own.forecast : active;
  const [rivalId, setRivalId] = useState<string>();
  const second = useFileForecast(rivalId);
  const { value, error, progress } = usePointSeries(at, forecast, second.forecast);

  const problem = own.error ?? error;
  const isGone = !!fileId && !files.some(({ id }) => id === fileId);
  const alone = forecast?.files.length === 1 ? forecast.files[0].id : undefined;
  const rivals = files.filter((file) => isInService(file) && file.id !== alone);
  const hasData = !!value && value.series.times.length > 0;
  return (
    <>
      {(forecast?.isSample || (view === "plots" && second.forecast?.isSample)) && (
        <Banner tone="warning" message="The sample is made-up weather, not for navigation." />
      )}
      {isGone ? (
        <EmptyState title="This file is no longer aboard" />
      ) : problem ? (
        <Banner tone="danger" message={problem} />
      ) : !value ? (
        <ProgressBar value={progress} label="Reading the forecast" />
      ) : !hasData ? (
        <EmptyState title="No data" message="Tap the chart inside the forecast's area." />
      ) : view === "table" ? (
        <MeteogramTable series={value.series} />
      ) : (
        <MeteogramPlots {...value} histogram={view === "pressure"} />
      )}
      {view === "plots" && rivals.length > 0 && (
        <Section>
          <ChoiceRow
            title="Compare with"
            options={[
              { value: undefined, label: "None" },
              ...rivals.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={rivalId}
            onChange={setRivalId}
          />
        </Section>
      )}
      {!!second.error && <Banner tone="danger" message={second.error} />}
      {hasData && (
        <Text variant="caption" tone="secondary">
          From {describeOrigins(value.series.origins, format)}
        </Text>
      )}
    </>
  );
}
