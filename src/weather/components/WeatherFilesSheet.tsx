import { useState } from "react";
import { useSnapshot } from "valtio";

import { messageOf } from "@/bytes/errors";
import { ImportBanner } from "@/files/components/ImportBanner";
import { pickAndImport, reportProblem } from "@/files/imports";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { WeatherFileRow } from "@/weather/components/WeatherFileRow";
import { addSampleForecast, gribReader, weatherLibrary } from "@/weather/store";

export function WeatherFilesSheet() {
  const { files, loaded } = useSnapshot(weatherLibrary);
  const [makingSample, setMakingSample] = useState(false);

  const loadSample = async () => {
    setMakingSample(true);
    await addSampleForecast().catch((error) => reportProblem("Sample forecast", messageOf(error)));
    setMakingSample(false);
  };

  return (
    <Sheet
      title="Weather files"
      footer={
        <Button
          title="Import a file"
          icon="import"
          onPress={() => pickAndImport(gribReader.kind)}
        />
      }
    >
      <ImportBanner listedKind={gribReader.kind} />
      {files.length > 0 && (
        <Section>
          {files.map((file) => (
            <WeatherFileRow key={file.id} file={file} />
          ))}
        </Section>
      )}
      {loaded && files.length === 0 && (
        <EmptyState
          title="Import or download a weather file"
          message="GRIB 1 or 2, as it came: zip, gzip and bzip2 open too."
        />
      )}
      <Button
        title="Load sample forecast"
        variant="secondary"
        busy={makingSample}
        onPress={loadSample}
      />
    </Sheet>
  );
}
