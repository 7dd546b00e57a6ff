import { useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";

import { Banner } from "@/ui/Banner";
import { EmptyState } from "@/ui/EmptyState";
import { ProgressBar } from "@/ui/ProgressBar";
import { Sheet } from "@/ui/Sheet";
import { useJob } from "@/ui/useJob";
import type { Forecast } from "@/weather/forecast";
import type { Corridor } from "@/weather/greatCircle/corridor";
import { PassageView } from "@/weather/greatCircle/passage/components/PassageView";
import { readPassage } from "@/weather/greatCircle/passage/profile";
import { corridorOf } from "@/weather/greatCircle/section";
import { useFileForecast } from "@/weather/hooks/useFileForecast";
import { useWeatherFiles } from "@/weather/hooks/useWeatherFiles";

/** The weather along the track of the link's file. */
export function PassageSheet() {
  const { file: id } = useLocalSearchParams<{ file?: string }>();
  const isAboard = useWeatherFiles().some((file) => file.id === id);
  const { forecast, error } = useFileForecast(id);
  const corridor = forecast && corridorOf(forecast.files[0].index);
  return (
    <Sheet title="Passage view" parent={isAboard ? `/weather/${id}` : "/weather"}>
      {!isAboard ? (
        <EmptyState title="This file is no longer aboard" />
      ) : error ? (
        <Banner tone="danger" message={error} />
      ) : !forecast ? null : corridor ? (
        <Passage key={id} forecast={forecast} corridor={corridor} />
      ) : (
        <EmptyState title="This file has no track" message="Open a great-circle file." />
      )}
    </Sheet>
  );
}

function Passage({ forecast, corridor }: { forecast: Forecast; corridor: Corridor }) {
  const [progress, setProgress] = useState(0);
  const { value, error } = useJob(
    useCallback(() => readPassage(forecast, corridor), [forecast, corridor]),
    setProgress,
  );
  if (error) return <Banner tone="danger" message={error} />;
  if (!value) return <ProgressBar value={progress} label="Reading the forecast" />;
  if (Object.keys(value.values).length === 0) {
    return <EmptyState title="No data" message="Ask for a file with wind, waves or pressure." />;
  }
  return <PassageView profile={value} corridor={corridor} />;
}
